export { CreateRideScreen as default } from '../../src/features/rides/screens/CreateRideScreen';
