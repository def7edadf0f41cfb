export { EditRideScreen as default } from '../../../src/features/rides/screens/EditRideScreen';
