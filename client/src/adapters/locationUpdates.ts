import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { LocationUpdates } from '../ports/LocationUpdates';
import { toLocationFix } from './locationFix';

const TASK_NAME = 'ghatline.locationUpdates';

/**
 * With a foreground service on Android and the indicator on iOS, updates that start in the
 * foreground continue with the screen locked, so the app never asks for location "all the time".
 */
const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.AutomotiveNavigation,
  timeInterval: 1000,
  // Without these two, a parked rider sends nothing and appears offline.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Ghatline is using your location',
    notificationBody: 'It stops when your ride or SOS ends.',
  },
};

export const locationUpdates: LocationUpdates = {
  setHandler(handleFixes) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      async ({ data, error }) => {
        if (!error) await handleFixes(data.locations.map(toLocationFix));
      },
    );
  },

  async start() {
    // Android would register the task without an error, and never request any updates for it.
    if (!(await Location.hasServicesEnabledAsync()))
      throw new Error('location services are disabled');
    await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
