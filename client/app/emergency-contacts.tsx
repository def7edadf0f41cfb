export { EmergencyContactsScreen as default } from '../src/features/sos/screens/EmergencyContactsScreen';
