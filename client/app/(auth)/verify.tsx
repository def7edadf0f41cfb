export { VerifyScreen as default } from '../../src/features/auth/screens/VerifyScreen';
