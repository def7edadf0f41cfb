export { ClubRequestsScreen as default } from '../../../src/features/clubs/screens/ClubRequestsScreen';
