import type { ClubRole } from '@ghatline/domain/clubs/membership';
import type { RequestInput } from '@ghatline/domain/contract/endpoints';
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
  const [admin, lead, member, pending, removed, banned, outsider] = await Promise.all(
    Array.from({ length: 7 }, () => server.createTestUser()),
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
