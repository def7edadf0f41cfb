export { ClubsScreen as default } from '../../src/features/clubs/screens/ClubsScreen';
