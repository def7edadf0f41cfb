import { getExpiryCutoff } from '@ghatline/domain/rides/schedule';
import type { SosAudience } from '@ghatline/domain/sos/schemas';
import type { Repositories } from '../../ports/Database';
import type { SosGroup } from '../../ports/repositories/SosRepository';
import type { UseCase } from '../common/UseCase';
import { getRideDetail } from '../rides/rideQueries';

/** A rider who is alone on their ride alerts their clubs, like one who is on no ride. */
export async function getSosGroup(
  { sos }: Repositories,
  userId: string,
  now: Date,
): Promise<SosGroup> {
  const rideGroup = await sos.getRideGroup(userId, getExpiryCutoff(now));
  return rideGroup.userIds.length > 0 ? rideGroup : sos.getClubGroup(userId);
}

async function listReachableLeads(
  repositories: Repositories,
  rideId: string,
  userId: string,
): Promise<SosAudience['leads']> {
  const { participants } = await getRideDetail(repositories, rideId, userId);
  return participants.flatMap(({ role, phone, ...rider }) =>
    role !== 'rider' && phone && rider.userId !== userId ? [{ ...rider, role, phone }] : [],
  );
}

export const getSosAudience: UseCase<'getSosAudience'> = async (
  { database, timeSource },
  _input,
  { userId },
) => {
  const { rideIds, names, userIds } = await getSosGroup(
    database,
    userId,
    timeSource.getCurrentTime(),
  );
  return {
    group: { names, riderCount: userIds.length },
    contacts: await database.emergencyContacts.listContacts(userId),
    leads: rideIds[0] ? await listReachableLeads(database, rideIds[0], userId) : [],
  };
};
