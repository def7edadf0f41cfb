import type { ClubRole } from '@ghatline/domain/clubs/membership';
import type { RequestInput } from '@ghatline/domain/contract/endpoints';
import sql from 'sql-template-tag';
import { createTestRiders } from './rides';
import type { TestInstance, TestUser } from './testInstance';

type UserFactory = Pick<TestInstance, 'createTestUser'>;

export const TEST_CLUB_INPUT = {
  name: 'Kaapi & Corners',
  city: 'Bengaluru',
  lat: 12.9716,
  lng: 77.5946,
  description: 'Early starts and filter coffee.',
  privacy: 'open',
} as const;

/** Creates an open club in Bengaluru, unless `overrides` says otherwise. */
export function createTestClub(admin: TestUser, overrides?: Partial<RequestInput<'createClub'>>) {
  return admin.api.createClub({ ...TEST_CLUB_INPUT, ...overrides });
}

/** Makes `rider` an active member with `role`, and returns `rider`. */
export async function addTestMember(
  admin: TestUser,
  clubId: string,
  rider: TestUser,
  role: ClubRole = 'member',
) {
  const { status } = await rider.api.joinClub({ clubId });
  if (status === 'pending') await admin.api.approveMembers({ clubId, userIds: [rider.id] });
  if (role !== 'member') await admin.api.changeMemberRole({ clubId, userId: rider.id, role });
  return rider;
}

/** Creates an approval club, and one rider for each relation that a rider can have to it. */
export async function createClubWithCallers(server: UserFactory) {
  const [admin, lead, member, pending, removed, banned, outsider] = await createTestRiders(
    server,
    7,
  );
  const { id: clubId } = await createTestClub(admin, { privacy: 'approval' });
  for (const rider of [lead, member, pending, removed, banned])
    await rider.api.joinClub({ clubId });
  await admin.api.approveMembers({ clubId, userIds: [lead.id, member.id, removed.id] });
  await admin.api.changeMemberRole({ clubId, userId: lead.id, role: 'lead' });
  await admin.api.removeMember({ clubId, userId: removed.id });
  await admin.api.removeMember({ clubId, userId: banned.id, ban: true });
  return { clubId, callers: { admin, lead, member, pending, removed, banned, outsider } };
}

/** Inserts members named "Member 1" to "Member N" in SQL, which is quick for a large roster. */
export async function insertTestMembers(
  { db }: Pick<TestInstance, 'db'>,
  clubId: string,
  count: number,
) {
  await db.executeStatement(sql`
    WITH riders AS (
      INSERT INTO users (phone, name, city, created_at)
      SELECT gen_random_uuid(), 'Member ' || n, 'Bengaluru', now() + n * interval '1 ms'
      FROM generate_series(1, ${count}::integer) AS n
      RETURNING id, created_at
    ), members AS (
      INSERT INTO memberships (club_id, user_id, status, joined_at)
      SELECT ${clubId}, id, 'active', created_at FROM riders
    )
    UPDATE clubs SET member_count = member_count + ${count} WHERE id = ${clubId}`);
}
