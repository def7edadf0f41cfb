export { RiderScreen as default } from '../../src/features/profile/screens/RiderScreen';
