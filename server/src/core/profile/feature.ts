import type { profileEndpoints } from '@ghatline/domain/profile/endpoints';
import type { Feature } from '../common/Feature';
import { addBike, deleteBike, deleteBikePhoto, listBikes, setBikePhoto, updateBike } from './bikes';
import { getCurrentUser, updateProfile } from './currentUser';
import { deleteProfilePhoto, getPhoto, setProfilePhoto } from './photos';
import { getRiderProfile, listNearbyRiders, listRiderRides } from './riders';

export const profileFeature: Feature<typeof profileEndpoints> = {
  useCases: {
    getCurrentUser,
    updateProfile,
    setProfilePhoto,
    deleteProfilePhoto,
    getPhoto,
    listBikes,
    addBike,
    updateBike,
    deleteBike,
    setBikePhoto,
    deleteBikePhoto,
    listNearbyRiders,
    getRiderProfile,
    listRiderRides,
  },
};
