import { addMilliseconds, DAY_MS, HOUR_MS } from '@ghatline/domain/common/time';
import { DEMO_CLUBS, type DemoClub, getDemoClub } from './clubCatalog';
import { type DemoContext, getDemoRider } from './demoContext';

const ANNOUNCEMENTS = [
  {
    author: 'Meera Hegde',
    ageMs: 24 * DAY_MS,
    text: 'Club patches have arrived. Collect yours from Divya at the next breakfast stop.',
  },
  {
    author: 'Kiran Shetty',
    ageMs: 9 * DAY_MS,
    text: 'Roadworks after Kunigal: one lane for 6 km, with loose gravel. Keep your distance there.',
  },
  {
    author: 'Vikram Pai',
    ageMs: 2 * DAY_MS,
    text: 'Tank up on Saturday night. Full gear on Sunday, and we roll at 6:00 sharp.',
    pinned: true,
  },
];

const JOIN_REQUESTS = [
  {
    rider: 'Sameer Joshi',
    ageMs: 3 * DAY_MS,
    answers: ['Training for Spiti in June.', 'A few tours with Monsoon Mile.'],
  },
  {
    rider: 'Pooja Nair',
    ageMs: DAY_MS,
    answers: ['Divya says you find the best dosa.', 'Twice, with Third Gear Sisters.'],
  },
  {
    rider: 'Aditya Rao',
    ageMs: 2 * HOUR_MS,
    answers: [
      'Just moved from Pune. Looking for early starts, good ghats and a steady pace.',
      'Yes, about ten weekend rides. I rode sweep on two of them.',
    ],
    sharePhone: true,
  },
];

function rewindTime({ timeSource }: DemoContext, ageMs: number): void {
  timeSource.resetTime();
  timeSource.setTime(addMilliseconds(timeSource.getCurrentTime(), -ageMs));
}

async function createDemoClub(context: DemoContext, club: DemoClub): Promise<void> {
  const { id: clubId, admins, leads, members } = club;
  const { api: founderApi } = getDemoRider(context, club.founder);
  rewindTime(context, club.ageDays * DAY_MS);
  await founderApi.createClub(club);

  const names = [...admins, ...leads, ...members];
  for (const [index, name] of names.entries()) {
    // Most riders join early, so that the club's past rides have participants.
    const elapsedFraction = 0.8 * ((index + 1) / names.length) ** 2;
    rewindTime(context, club.ageDays * DAY_MS * (1 - elapsedFraction));
    const { id: userId, api } = getDemoRider(context, name);
    const { status } = await api.joinClub({ clubId, sharePhone: index % 2 === 0 });
    if (status === 'pending') await founderApi.approveMembers({ clubId, userIds: [userId] });
    if (members.includes(name)) continue;
    await founderApi.changeMemberRole({
      clubId,
      userId,
      role: leads.includes(name) ? 'lead' : 'admin',
    });
  }
}

export async function createDemoClubs(context: DemoContext): Promise<void> {
  for (const club of DEMO_CLUBS) await createDemoClub(context, club);
  await Promise.all(context.riders.map(({ api }) => api.markNotificationsRead({})));

  const clubId = getDemoClub('Kaapi & Corners').id;
  for (const { author, ageMs, ...announcement } of ANNOUNCEMENTS) {
    rewindTime(context, ageMs);
    await getDemoRider(context, author).api.createAnnouncement({ clubId, ...announcement });
  }
  for (const { rider, ageMs, ...request } of JOIN_REQUESTS) {
    rewindTime(context, ageMs);
    await getDemoRider(context, rider).api.joinClub({ clubId, ...request });
  }
}
