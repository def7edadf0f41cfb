export { PrivacyScreen as default } from '../../src/features/privacy/screens/PrivacyScreen';
