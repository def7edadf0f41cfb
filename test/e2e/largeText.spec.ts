import type { Locator } from '@playwright/test';
import { doubleTextSize } from '../screenshots/support/capture';
import { createTestClub } from '../support/clubs';
import { expect, test } from './support/fixtures';

function listClippedTexts(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .filter(
        (element) =>
          element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 1,
      )
      .map(({ textContent }) => textContent),
  );
}

test('tab labels and a header title stay whole at 200% text on a narrow phone', async ({
  server,
  openApp,
}) => {
  const admin = await server.createTestUser();
  const { id: clubId } = await createTestClub(admin, { privacy: 'approval' });
  for (const rider of [await server.createTestUser(), await server.createTestUser()]) {
    await rider.api.joinClub({ clubId });
  }
  const page = await openApp(admin, '/', { viewport: { width: 320, height: 568 } });
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await doubleTextSize(page);
  expect(await listClippedTexts(page.getByRole('tab').locator('[dir]'))).toEqual([]);

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('button', { name: 'Select all' })).toBeVisible();
  await doubleTextSize(page);
  expect(await listClippedTexts(page.getByRole('heading', { name: 'Join requests' }))).toEqual([]);
});
