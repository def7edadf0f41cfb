export { BannedRidersScreen as default } from '../../../src/features/clubs/screens/BannedRidersScreen';
