import sql, { raw } from 'sql-template-tag';
import type { TestInstance } from '../../support/testInstance';

const NAME = ' Venkatanarasimharajuvaripeta Lakshminarayanan';
const TITLE = ' of Thiruvananthapuram and the Southern Western Ghats';
const SENTENCE = ' Carry rain gear, a puncture kit and enough cash for the forest check post.';

/** Each `maxLength` is the limit of its field. */
const TEXT_COLUMNS: [table: string, column: string, suffix: string, maxLength: number][] = [
  ['users', 'name', NAME, 60],
  ['emergency_contacts', 'name', NAME, 60],
  ['sos_recipients', 'contact_name', NAME, 60],
  ['bikes', 'model', ' Adventure Tourer Anniversary Edition', 60],
  ['clubs', 'name', TITLE, 60],
  ['clubs', 'description', SENTENCE, 500],
  ['clubs', 'rules', SENTENCE, 1000],
  ['announcements', 'text', SENTENCE, 1000],
  ['rides', 'title', TITLE, 100],
  ['rides', 'notes', SENTENCE, 2000],
  ['expenses', 'description', TITLE, 80],
  ['notifications', 'title', TITLE, 120],
  ['notifications', 'body', SENTENCE, 300],
  ['roadside_requests', 'place_label', TITLE, 100],
  ['deals', 'partner', TITLE, 80],
  ['deals', 'text', SENTENCE, 300],
  ['deals', 'code', '-MONSOON', 64],
];

/** Pads every text that riders or the operator wrote to its maximum length. */
export async function lengthenTexts({ db }: Pick<TestInstance, 'db'>) {
  for (const [table, column, suffix, maxLength] of TEXT_COLUMNS) {
    await db.executeStatement(sql`
      UPDATE ${raw(table)} SET ${raw(column)} = trim(rpad(${raw(column)}, ${maxLength}, ${suffix}))
      WHERE ${raw(column)} <> ''`);
  }
}
