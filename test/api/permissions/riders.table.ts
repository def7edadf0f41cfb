import { createClubWithCallers } from '../../support/clubs';
import { definePermissionTable } from './permissionTable';

/** The profile belongs to the club's plain member. */
function defineProfileTable(visibility, expected) {
  const row = { getInput: ({ callers }) => ({ userId: callers.member.id }), expected };
  return definePermissionTable({
    name: `profile with visibility ${visibility}`,
    async createScenario(server) {
      const scenario = await createClubWithCallers(server);
      await scenario.callers.member.api.updateProfile({ visibility });
      return scenario;
    },
    rows: {
      getRiderProfile: row,
      listRiderRides: row,
      listNearbyRiders: { expected: { others: 200 } },
    },
  });
}

export const publicProfileTable = defineProfileTable('public', { others: 200 });
export const clubsProfileTable = defineProfileTable('clubs', {
  member: 200,
  admin: 200,
  lead: 200,
  others: 404,
});
export const privateProfileTable = defineProfileTable('private', { member: 200, others: 404 });
