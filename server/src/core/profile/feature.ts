import type { profileEndpoints } from '@ghatline/domain/profile/endpoints';
import type { Feature } from '../common/Feature';
import { addBike, listBikes } from './bikes';
import { getCurrentUser, updateProfile } from './currentUser';
import { deleteProfilePhoto, getPhoto, setProfilePhoto } from './photos';

export const profileFeature: Feature<typeof profileEndpoints> = {
  useCases: {
    getCurrentUser,
    updateProfile,
    setProfilePhoto,
    deleteProfilePhoto,
    getPhoto,
    listBikes,
    addBike,
  },
};
