import type { Input } from '@ghatline/domain/contract/endpoints';
import { isPlaceholderCoordinate } from '@ghatline/domain/tracking/pings';
import type { Transaction } from '../../ports/Database';
import type { SosPosition } from '../../ports/repositories/SosRepository';
import type { UseCase } from '../common/UseCase';
import { labelCoordinate } from '../maps/places/labels';
import { assertAlertLive, getVisibleAlert, loadAlertView } from './alertAccess';

/** Returns null for a report without a usable fix. */
export async function resolvePosition(
  { places, now }: Pick<Transaction, 'places' | 'now'>,
  { lat, lng, fixAt }: Input<'sendSosAlert'>,
): Promise<SosPosition | null> {
  const coordinate = { lat: lat ?? 0, lng: lng ?? 0 };
  if (isPlaceholderCoordinate(coordinate)) return null;
  const currentTime = now.toISOString();
  return {
    ...coordinate,
    // A fix from the future, by a phone's wrong clock, would block every later one.
    fixAt: fixAt && fixAt < currentTime ? fixAt : currentTime,
    placeLabel: await labelCoordinate(places, coordinate),
  };
}

export const updateSosLocation: UseCase<'updateSosLocation'> = (
  { database },
  { alertId, ...fix },
  { userId },
) =>
  database.runInTransaction(async (transaction) => {
    const { sos, now } = transaction;
    assertAlertLive(await getVisibleAlert(transaction, alertId, userId, 'sender'), now);
    const position = await resolvePosition(transaction, fix);
    // The link of an earlier alert that is still active keeps following the rider too.
    const movedAlertIds = position ? await sos.updatePositions(userId, position, now) : [];
    for (const id of movedAlertIds) transaction.publishEvent({ type: 'sos_changed', alertId: id });
    return loadAlertView(transaction, alertId, userId, now);
  });
