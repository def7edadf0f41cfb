import type { Page } from '@playwright/test';
import { addTestMember, createTestClub } from '../../support/clubs';
import { type AppServer, getButton } from './app';

/** Kaapi & Corners, with Meera as its only admin and Kiran as a member. */
export async function createClubScenario(server: AppServer, clubFields = {}) {
  const admin = await server.createTestUser({ name: 'Meera Hegde' });
  const { id: clubId } = await createTestClub(admin, clubFields);
  const member = await server.createTestUser({ name: 'Kiran Shetty' });
  await addTestMember(admin, clubId, member);
  return { admin, member, clubId, path: `/club/${clubId}` };
}

export async function chooseClubOption(page: Page, name: string | RegExp) {
  await getButton(page, 'Club options').click();
  await getButton(page.getByRole('dialog'), name).click();
}
