export { RoadsideScreen as default } from '../../../src/features/roadside/screens/RoadsideScreen';
