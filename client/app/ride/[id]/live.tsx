export { LiveRideScreen as default } from '../../../src/features/live/screens/LiveRideScreen';
