import { ApiError } from '@ghatline/domain/contract/errors';
import { getSosRole, isAlertLive, type SosRole } from '@ghatline/domain/sos/policy';
import { type SosAlert, sosAlertSchema } from '@ghatline/domain/sos/schemas';
import type { Repositories } from '../../ports/Database';
import type { SosAlertRecord } from '../../ports/repositories/SosRepository';
import { awaitInOrder } from '../common/awaitInOrder';

const HIDDEN_POSITION = { lat: null, lng: null, fixAt: null, placeLabel: null };

/** Throws NOT_FOUND unless the rider may see the alert, and FORBIDDEN without `requiredRole`. */
export async function getVisibleAlert(
  { sos }: Repositories,
  alertId: string,
  userId: string,
  requiredRole?: SosRole,
): Promise<SosAlertRecord> {
  const alert = await sos.findAlert(alertId);
  const role = alert && getSosRole(alert, userId);
  if (!alert || !role) throw new ApiError('NOT_FOUND', `alert ${alertId} does not exist`);
  if (requiredRole && role !== requiredRole) {
    throw new ApiError('FORBIDDEN', `caller has role ${role}, expected ${requiredRole}`);
  }
  return alert;
}

export function assertAlertLive(alert: SosAlertRecord, now: Date): void {
  if (isAlertLive(alert, now)) return;
  throw new ApiError(
    'SOS_ENDED',
    `alert ${alert.id} has state ${alert.state} and expiresAt ${alert.expiresAt}`,
  );
}

/** What the group sees. Parsing removes the token and the ids, since no socket has an output schema. */
export function toGroupView(alert: SosAlertRecord, now: Date): SosAlert {
  return sosAlertSchema.parse(isAlertLive(alert, now) ? alert : { ...alert, ...HIDDEN_POSITION });
}

export async function loadAlertView(
  repositories: Repositories,
  alertId: string,
  userId: string,
  now: Date,
): Promise<SosAlert> {
  const alert = await getVisibleAlert(repositories, alertId, userId);
  const groupView = toGroupView(alert, now);
  if (getSosRole(alert, userId) !== 'sender') return groupView;
  const [recipients, confirmedCount] = await awaitInOrder(
    repositories.sos.listRecipients(alertId),
    repositories.sos.countConfirmations(alertId),
  );
  const group = { names: alert.groupNames, riderCount: alert.groupUserIds.length, confirmedCount };
  return { ...groupView, recipients, group };
}
