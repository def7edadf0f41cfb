import sql from 'sql-template-tag';
import { getDemoClub } from './clubCatalog';
import { type DemoContext, getDemoRider } from './demoContext';

export async function createDemoSafetyData(context: DemoContext): Promise<void> {
  const { api } = getDemoRider(context, 'Meera Hegde');
  await api.addEmergencyContact({ name: 'Lakshmi Hegde', phone: '98450 23456' });
  await api.addEmergencyContact({ name: 'Nikhil Hegde', phone: '98450 34567' });
  await context.db.executeStatement(sql`
    UPDATE clubs SET roadside_eligible = true WHERE id = ${getDemoClub('Kaapi & Corners').id}`);
}
