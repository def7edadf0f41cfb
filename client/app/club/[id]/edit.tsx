export { EditClubScreen as default } from '../../../src/features/clubs/screens/EditClubScreen';
