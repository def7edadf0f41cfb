import { addTestExpense, createExpenseInput, createExpenseRide } from '../../support/expenses';
import { createTestRiders, joinTestRide } from '../../support/rides';
import { definePermissionTable } from './permissionTable';

/** `removedDebtor` owes `payer` for an expense that `author` added. */
async function createScenario(server, visibility) {
  const { rideId, riders } = await createExpenseRide(server, 5);
  const [lead, author, payer, participant, removedDebtor] = riders;
  const [outsider, formerParticipant, pending] = await createTestRiders(server, 3);
  const { id: expenseId } = await addTestExpense(rideId, author, 500, {
    payerId: payer.id,
    participantIds: [removedDebtor.id],
  });
  await joinTestRide({ id: rideId }, [formerParticipant]);
  await formerParticipant.api.leaveRide({ rideId });
  await lead.api.removeParticipant({ rideId, userId: removedDebtor.id });
  await lead.api.updateRide({ rideId, requiresApproval: true });
  await pending.api.joinRide({ rideId });
  await lead.api.updateRide({ rideId, visibility });
  const { items } = await lead.api.listSettlements({ rideId });
  return {
    rideId,
    expenseId,
    settlementId: items[0].id,
    callers: {
      outsider,
      formerParticipant,
      pending,
      participant,
      removedDebtor,
      author,
      payer,
      lead,
    },
  };
}

const MEMBERS = { lead: 200, author: 200, payer: 200, participant: 200, removedDebtor: 200 };
const PRIVATE_READERS = { ...MEMBERS, pending: 403, others: 404 };
const EDITORS = { ...PRIVATE_READERS, participant: 403, removedDebtor: 403 };
const SETTLERS = { ...PRIVATE_READERS, participant: 403, author: 403 };

function createReadRows(expected) {
  const row = { getInput: ({ rideId }) => ({ rideId }), expected };
  return { listExpenses: row, getLedger: row, listSettlements: row };
}

export const publicLedgerTable = definePermissionTable({
  name: 'expenses of a public ride',
  createScenario: (server) => createScenario(server, 'public'),
  rows: createReadRows({ ...MEMBERS, others: 403 }),
});

export const privateLedgerTable = definePermissionTable({
  name: 'expenses of a private ride',
  createScenario: (server) => createScenario(server, 'private'),
  rows: {
    listOwnBalances: { expected: { others: 200 } },
    ...createReadRows(PRIVATE_READERS),
    saveExpense: {
      getInput: ({ rideId, expenseId, callers }) =>
        createExpenseInput(rideId, callers.payer, 900, { expenseId }),
      expected: EDITORS,
    },
    deleteExpense: {
      getInput: ({ rideId, expenseId }) => ({ rideId, expenseId }),
      expected: EDITORS,
    },
    updateSettlement: {
      getInput: ({ rideId, settlementId }) => ({ rideId, settlementId, paid: true }),
      expected: SETTLERS,
    },
    recordPayment: {
      getInput: ({ rideId, callers }) => ({
        rideId,
        fromUserId: callers.removedDebtor.id,
        toUserId: callers.payer.id,
        amountMinor: 100,
      }),
      expected: SETTLERS,
    },
  },
});
