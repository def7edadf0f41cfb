import { DAY_MS } from '@ghatline/domain/common/time';
import { expect, jest, test } from '@jest/globals';
import { getServerTimeMs, synchronizeClock } from './serverClock';

test('a clock that is a day wrong is corrected, and a slow response does not disturb it', () => {
  const serverTimeMs = Date.UTC(2027, 0, 8);
  for (const errorMs of [DAY_MS, -DAY_MS]) {
    jest.useFakeTimers({ now: serverTimeMs + errorMs });
    synchronizeClock(serverTimeMs, Date.now() - 100);
    const correctedMs = getServerTimeMs();
    expect(Math.abs(correctedMs - serverTimeMs)).toBeLessThanOrEqual(1100);
    synchronizeClock(serverTimeMs - 10_000, Date.now() - 12_000);
    expect(getServerTimeMs()).toBe(correctedMs);
  }
});
