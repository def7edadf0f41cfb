import { expect, jest, test } from '@jest/globals';
import { renderHookAsync } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useWakeLock } from './useWakeLock';

jest.mock('expo-keep-awake');

test('a tag that a destroyed activity left is released before the next lock is set', async () => {
  const activeTags = new Set();
  const tagCountsAtActivation = [];
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    tagCountsAtActivation.push(activeTags.size);
    activeTags.add(tag);
  });
  deactivateKeepAwake
    .mockImplementation(async (tag) => activeTags.delete(tag))
    .mockRejectedValueOnce(new Error('activity is missing'));

  await (await renderHookAsync(useWakeLock)).unmountAsync();
  await (await renderHookAsync(useWakeLock)).unmountAsync();
  expect(tagCountsAtActivation).toEqual([0, 0]);
  expect(activeTags.size).toBe(0);
});
