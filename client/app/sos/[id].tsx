export { IncomingAlertScreen as default } from '../../src/features/sos/screens/IncomingAlertScreen';
