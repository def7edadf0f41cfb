export { ParticipantsScreen as default } from '../../../src/features/rides/screens/ParticipantsScreen';
