import type { Fix } from '@ghatline/domain/tracking/pings';
import * as Location from 'expo-location';
import { resolveWithin } from '../platform/resolveWithin';
import {
  type LocationPermission,
  type LocationProvider,
  POSITION_TIMEOUT_MS,
} from '../ports/LocationProvider';
import { toLocationFix } from './locationFix';

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

/** expo-location rejects without permission or with location services off, and has no timeout. */
async function readFix(request: Promise<Location.LocationObject | null>): Promise<Fix | null> {
  const location = await resolveWithin(request, POSITION_TIMEOUT_MS).catch(() => null);
  return location ? toLocationFix(location) : null;
}

export const locationProvider: LocationProvider = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getCurrentPosition: () =>
    readFix(
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }),
    ),
  getLastKnownPosition: () => readFix(Location.getLastKnownPositionAsync()),
};
