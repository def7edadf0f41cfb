export { SosScreen as default } from '../../src/features/sos/screens/SosScreen';
