import { beforeEach, expect, jest, test } from '@jest/globals';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { openFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {},
  File: class {
    uri = 'file:///ride.ics';
    contentUri = 'content://ride.ics';
    create() {}
    write() {}
  },
}));

const content = { bytes: new Uint8Array(), contentType: 'text/calendar; charset=utf-8' };

beforeEach(() => void jest.clearAllMocks());

test('Android opens a calendar file in its viewer, and iOS shares it', async () => {
  startActivityAsync.mockResolvedValue({});
  await openFile('ride.ics', content);

  const intent = { data: 'content://ride.ics', type: 'text/calendar', flags: 1 };
  const isAndroid = Platform.OS === 'android';
  expect(startActivityAsync.mock.calls).toEqual(
    isAndroid ? [['android.intent.action.VIEW', intent]] : [],
  );
  expect(shareAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('a file that no app opens is shared', async () => {
  startActivityAsync.mockRejectedValue(new Error('no activity found'));
  await openFile('ride.ics', content);
  expect(shareAsync).toHaveBeenCalledWith('file:///ride.ics', { mimeType: 'text/calendar' });
});
