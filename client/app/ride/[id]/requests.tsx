export { RideRequestsScreen as default } from '../../../src/features/rides/screens/RideRequestsScreen';
