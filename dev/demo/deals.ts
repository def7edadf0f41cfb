import { fromIndiaTime, toIndiaTime } from '@ghatline/domain/common/time';
import type { DealCategory } from '@ghatline/domain/deals/schemas';
import { buildInsertion } from '@ghatline/server/adapters/postgres/fragments';
import sql from 'sql-template-tag';
import type { DemoContext } from './demoContext';

type DemoDeal = [
  partner: string,
  category: DealCategory,
  text: string,
  code: string,
  dayCount: number,
];

/** Every partner is invented. */
const DEALS_BY_CITY: Record<string, DemoDeal[]> = {
  Bengaluru: [
    ['Ninth Bend Tiffin Room', 'food', '20% off breakfast for 4 or more', 'TIFFIN20', 3],
    ['Tappet & Torque Garage', 'service', '₹400 off a general service', 'TORQUE400', 24],
    ['Mistpass Riding Gear', 'brand', '15% off jackets and gloves', 'MIST15', 52],
    ['Kickstand Kaapi Bar', 'food', 'Free filter coffee before 7 am', 'DAWNKAAPI', 75],
    ['Slack Chain Workshop', 'service', 'Chain clean and lube for ₹99', 'CHAIN99', 120],
  ],
  Mysuru: [
    ['Halfway Dosa Camp', 'food', 'A free dosa with every five', 'HALFWAY6', 40],
    ['Round Rubber Tyres', 'service', 'Free balancing with new tyres', 'BALANCE0', 90],
  ],
  Pune: [
    ['Hairpin Misal House', 'food', '₹50 off misal pav for riders', 'HAIRPIN50', 6],
    ['Basalt Trail Luggage', 'brand', '₹750 off saddle bags', 'BASALT750', 60],
  ],
  Mumbai: [['Dry Visor Rainwear', 'brand', '25% off rain suits', 'DRYVISOR25', 100]],
  Chennai: [['Salt Air Bike Spa', 'service', '30% off an anti-rust coat', 'SALTAIR30', 45]],
  Hyderabad: [['Idle Rev Irani Cafe', 'food', 'Free biscuits with a group’s chai', 'IDLECHAI', 30]],
  Delhi: [['Thin Air Moto Works', 'service', '₹600 off a pre-tour check', 'THINAIR600', 150]],
};

/** In SQL, as the operator adds them. */
export async function createDemoDeals({ db, timeSource }: DemoContext): Promise<void> {
  const endOfToday = toIndiaTime(timeSource.getCurrentTime()).endOf('day');
  for (const [city, deals] of Object.entries(DEALS_BY_CITY)) {
    for (const [partner, category, text, code, dayCount] of deals) {
      const expiresAt = fromIndiaTime(endOfToday.add(dayCount, 'day'));
      const deal = { partner, category, city, text, code, expiresAt };
      await db.executeStatement(sql`INSERT INTO deals ${buildInsertion(deal)}`);
    }
  }
}
