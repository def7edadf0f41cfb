import { randomUUID } from 'node:crypto';
import { createTestRide, joinTestRide } from './rides';

const RIDER_NAMES = ['Asha Kamath', 'Bala Nair', 'Chitra Rao', 'Dev Shah', 'Esha Paul'];

/** A ride whose first rider is its lead. */
export async function createExpenseRide(server, riderCount = 3, overrides = {}) {
  const riders = await Promise.all(
    RIDER_NAMES.slice(0, riderCount).map((name) => server.createTestUser({ name })),
  );
  const ride = await createTestRide(riders[0], overrides);
  await joinTestRide(ride, riders.slice(1));
  return { rideId: ride.id, riders };
}

/** An equal split among all riders. */
export function createExpenseInput(rideId, payer, amountMinor, overrides = {}) {
  return {
    rideId,
    expenseId: randomUUID(),
    description: 'Fuel',
    amountMinor,
    payerId: payer.id,
    split: 'equal',
    ...overrides,
  };
}

export function addTestExpense(rideId, payer, amountMinor, overrides = {}) {
  return payer.api.saveExpense(createExpenseInput(rideId, payer, amountMinor, overrides));
}
