import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@ghatline/domain/common/time';
import type { RideSummary } from '@ghatline/domain/rides/schemas';
import { type DemoContext, getDemoRider } from './demoContext';

const MEERA = 'Meera Hegde';
const FARHAN = 'Farhan Ali';
const DIVYA = 'Divya Menon';
const KIRAN = 'Kiran Shetty';
const ROHAN = 'Rohan D’Souza';

interface DemoExpense {
  description: string;
  rupees: number;
  payer: string;
  /** Rupees by rider. Without it, everyone shares equally. */
  shares?: Record<string, number>;
}

const COORG_EXPENSES: DemoExpense[] = [
  { description: 'Breakfast at Maddur', rupees: 1150, payer: KIRAN },
  {
    description: 'Fuel at Mysuru',
    rupees: 4200,
    payer: FARHAN,
    shares: { [MEERA]: 850, [FARHAN]: 1050, [DIVYA]: 700, [KIRAN]: 800, [ROHAN]: 800 },
  },
  { description: 'Chai at Hunsur', rupees: 250, payer: ROHAN },
  { description: 'Puncture repair', rupees: 280, payer: KIRAN, shares: { [ROHAN]: 280 } },
  { description: 'Lunch at Kushalnagar', rupees: 1850, payer: DIVYA },
  { description: 'Homestay in Madikeri', rupees: 7500, payer: MEERA },
];

const COFFEE_RUN_EXPENSES: DemoExpense[] = [
  { description: 'Estate tour tickets', rupees: 5400, payer: KIRAN },
  { description: 'Puncture kit and spares', rupees: 1249.5, payer: FARHAN },
  { description: 'Advance for lunch', rupees: 2000, payer: KIRAN },
];

async function addExpenses(
  context: DemoContext,
  rideId: string,
  expenses: DemoExpense[],
): Promise<void> {
  for (const { description, rupees, payer, shares } of expenses) {
    const { id: payerId, api } = getDemoRider(context, payer);
    context.timeSource.advanceTime(1.3 * HOUR_MS);
    await api.saveExpense({
      rideId,
      expenseId: randomUUID(),
      description,
      amountMinor: rupees * 100,
      payerId,
      split: shares ? 'custom' : 'equal',
      shares:
        shares &&
        Object.entries(shares).map(([name, shareRupees]) => ({
          userId: getDemoRider(context, name).id,
          amountMinor: shareRupees * 100,
        })),
    });
  }
}

async function getRide(
  context: DemoContext,
  scope: 'mine' | 'history',
  title: string,
): Promise<RideSummary> {
  const { items } = await getDemoRider(context, MEERA).api.listRides({ scope });
  const ride = items.find((candidate) => candidate.title === title);
  if (!ride) throw new Error(`no demo ride in scope ${scope} has title ${title}`);
  return ride;
}

export async function createDemoExpenses(context: DemoContext): Promise<void> {
  const { timeSource } = context;
  const coffeeRun = await getRide(context, 'mine', 'Coffee country run');
  const { id: rideId, startAt } = await getRide(context, 'history', 'New Year in Coorg');

  timeSource.setTime(addMilliseconds(timeSource.getCurrentTime(), -DAY_MS));
  await addExpenses(context, coffeeRun.id, COFFEE_RUN_EXPENSES);
  timeSource.setTime(startAt);
  await addExpenses(context, rideId, COORG_EXPENSES);

  const { id: debtorId, api } = getDemoRider(context, DIVYA);
  const { items } = await api.listSettlements({ rideId });
  for (const { id } of items.filter(({ fromUserId }) => fromUserId === debtorId)) {
    await api.updateSettlement({ rideId, settlementId: id, paid: true });
  }
}
