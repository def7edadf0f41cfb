import type { UseCase } from '../common/UseCase';
import { loadAlertView, toGroupView } from './alertAccess';

export const listSosAlerts: UseCase<'listSosAlerts'> = async (
  { database, timeSource },
  _input,
  { userId },
) => {
  const now = timeSource.getCurrentTime();
  const alerts = await database.sos.listLiveAlerts(userId, now);
  return { items: alerts.map((alert) => toGroupView(alert, now)), nextCursor: null };
};

export const getSosAlert: UseCase<'getSosAlert'> = (
  { database, timeSource },
  { alertId },
  { userId },
) => loadAlertView(database, alertId, userId, timeSource.getCurrentTime());
