import { formatPhone } from '@ghatline/domain/auth/phone';
import type { ClubMember } from '@ghatline/domain/clubs/membership';
import { CLUB_ROLE_TEXTS } from '@ghatline/domain/clubs/roles';
import { toIndiaTime } from '@ghatline/domain/common/time';
import { stringify } from 'csv-stringify/sync';

const HEADINGS = ['Name', 'Role', 'City', 'Phone', 'Bikes', 'Joined', 'Club rides', 'Last ride'];

function formatDateCell(instant: string | null): string {
  return instant ? toIndiaTime(instant).format('YYYY-MM-DD') : '';
}

/** "98450 12345": Excel reads a leading plus as a formula, and bare digits as a number. */
function formatPhoneCell(phone: string | undefined): string {
  return phone ? formatPhone(phone).replace(/^\+91\s/, '') : '';
}

/** One row per member, and one further column for each question that any of them answered. */
export function formatRosterCsv(members: ClubMember[]): string {
  const questions = [
    ...new Set(members.flatMap(({ answers = [] }) => answers.map(({ question }) => question))),
  ];
  const rows = members.map(({ answers = [], ...member }) => [
    member.name,
    CLUB_ROLE_TEXTS[member.role].label,
    member.city,
    formatPhoneCell(member.phone),
    member.bikes.join(', '),
    formatDateCell(member.joinedAt),
    member.completedRideCount,
    formatDateCell(member.lastRideAt),
    ...questions.map((question) =>
      answers.flatMap((item) => (item.question === question ? item.answer : [])).join('\n'),
    ),
  ]);
  // Without the byte order mark, Excel decodes the file with the system's legacy code page.
  return stringify([[...HEADINGS, ...questions], ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
  });
}
