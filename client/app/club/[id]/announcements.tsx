export { AnnouncementsScreen as default } from '../../../src/features/clubs/screens/AnnouncementsScreen';
