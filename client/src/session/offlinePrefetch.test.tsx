import { MINUTE_MS, SECOND_MS } from '@ghatline/domain/common/time';
import { ApiError } from '@ghatline/domain/contract/errors';
import { expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { createFakeRealtimeChannel } from '../../test/fakeRealtimeChannel';
import { renderScreen } from '../../test/renderScreen';
import { useOfflinePrefetch } from './useOfflinePrefetch';

function OfflinePrefetch() {
  useOfflinePrefetch();
  return null;
}

const createPage = (items) => ({ items, nextCursor: null });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function startPrefetch(rideIds) {
  const realtimeChannel = createFakeRealtimeChannel();
  const rides = rideIds.map((id) => ({
    id,
    startAt: new Date().toISOString(),
    viewer: { status: 'joined' },
  }));
  const apiClient = {
    listRides: async ({ scope }) => createPage(scope === 'history' ? rides : []),
    listClubs: async () => createPage([]),
    listOwnBalances: async () => createPage([]),
    async getRide({ rideId }) {
      if (rideId === 'hidden') throw new ApiError('NOT_FOUND', 'ride hidden does not exist');
      return { state: 'cancelled' };
    },
    getLedger: jest.fn().mockResolvedValue({}),
  };
  renderScreen(<OfflinePrefetch />, { apiClient, ports: { realtimeChannel } });
  await advanceTime(10 * SECOND_MS);
  return { getLedger: apiClient.getLedger, realtimeChannel };
}

test('a ledger is fetched again, once, after short disconnections', async () => {
  const { getLedger, realtimeChannel } = await startPrefetch(['coorg']);
  for (let count = 0; count < 3; count++) {
    realtimeChannel.setStatus('connected');
    await advanceTime(10 * SECOND_MS);
  }
  expect(getLedger).toHaveBeenCalledTimes(1);
  await advanceTime(10 * MINUTE_MS);
  expect(getLedger).toHaveBeenCalledTimes(2);
});

test('an inaccessible ride does not stop the prefetch of later rides', async () => {
  const { getLedger } = await startPrefetch(['hidden', 'coorg']);
  expect(getLedger.mock.calls).toEqual([[{ rideId: 'coorg' }]]);
});
