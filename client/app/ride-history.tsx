export { RideHistoryScreen as default } from '../src/features/rides/screens/RideHistoryScreen';
