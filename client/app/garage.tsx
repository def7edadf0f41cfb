export { GarageScreen as default } from '../src/features/profile/screens/GarageScreen';
