export { RideScreen as default } from '../../../src/features/rides/screens/RideScreen';
