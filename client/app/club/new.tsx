export { ClubForm as default } from '../../src/features/clubs/form/ClubForm';
