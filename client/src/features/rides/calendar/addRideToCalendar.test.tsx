import { beforeEach, expect, jest, test } from '@jest/globals';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { useToastStore } from '../../../components/feedback/toastStore';
import { addRideToCalendar } from './addRideToCalendar';

jest.mock('expo-linking', () => ({ createURL: (path) => `ghatline://${path}` }));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const ride = {
  id: 'ride',
  title: 'Mysuru breakfast run',
  meetAt: '2027-01-10T05:30+05:30',
  startAt: '2027-01-10T06:00+05:30',
  durationMinutes: 180,
  plannedKm: 140,
  meetingPoint: 'Cubbon Park',
  waypoints: [{ label: 'Cubbon Park' }, { label: 'Mysuru' }],
  notes: 'Fill up first.',
};

function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('the event dialog opens from the meeting time, without a permission request', async () => {
  setSystemVersion('17.0');
  await addRideToCalendar(ride);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Mysuru breakfast run',
    startDate: new Date('2027-01-10T05:30+05:30'),
    endDate: new Date('2027-01-10T09:00+05:30'),
    location: 'Cubbon Park',
    notes: expect.stringMatching(/^Starts at 6:00\sam\.\nCubbon Park – Mysuru.*\nFill up first\.$/),
    url: 'ghatline://ride/ride',
  });
});

test('only iOS 16 needs calendar access, and a refusal is explained', async () => {
  setSystemVersion('16.7');
  requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await addRideToCalendar(ride);
  requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: true });
  await addRideToCalendar(ride);

  const isIos = Platform.OS === 'ios';
  expect(createEventInCalendarAsync).toHaveBeenCalledTimes(isIos ? 1 : 2);
  expect(useToastStore.getState().toast?.message).toEqual(
    isIos ? expect.stringContaining('in Settings') : undefined,
  );
});
