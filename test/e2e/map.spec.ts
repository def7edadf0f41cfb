import type { Locator } from '@playwright/test';
import { MAP_COLORS } from '@ghatline/domain/maps/mapColors';
import { measureColorShare } from '../support/images';
import { createTestRide } from '../support/rides';
import { expectAccessible } from './support/accessibility';
import { getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { waitForMap } from './support/map';

const TILE_URL_PATTERN = '**/map/tiles/**';

async function expectColorOnMap(map: Locator, color: string, minShare: number) {
  await expect
    .poll(async () => measureColorShare(await map.screenshot(), color))
    .toBeGreaterThan(minShare);
}

test('a list mounts no map, and Ride detail draws the route in the system theme', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const ride = await createTestRide(rider);
  const page = await openApp(rider, '/rides', { colorScheme: 'dark' });

  await expect(page.locator('img[src*="/map/thumbnails/"]').first()).toHaveJSProperty(
    'naturalWidth',
    1074,
  );
  await expect(page.locator('script[src*="maplibre"]')).toHaveCount(0);

  await getVisibleText(page, ride.title).click();
  const map = await waitForMap(page);
  await expect(
    page.getByRole('region', { name: 'Map of the route from Bengaluru to Mysuru' }),
  ).toBeVisible();
  await expect(map.getByText('Mysuru')).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(page, '© GeoNames · Natural Earth')).toBeVisible();
  await expectColorOnMap(map, MAP_COLORS.dark.routeLine, 0.005);

  await page.emulateMedia({ colorScheme: 'light' });
  await expectColorOnMap(map, MAP_COLORS.light.routeLine, 0.005);
  await expectColorOnMap(map, MAP_COLORS.light.water, 0.001);

  await page.getByRole('button', { name: 'Open the map full screen' }).click();
  const fullScreenMap = await waitForMap(page.getByRole('dialog', { name: ride.title }));
  await expectAccessible(page);
  await fullScreenMap.dblclick();
  await expect(fullScreenMap.getByText('Mysuru')).not.toBeInViewport();
  await page.getByRole('button', { name: 'Close map' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('without tiles the route is still drawn, and the tiles follow by themselves', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const ride = await createTestRide(rider);
  const page = await openApp(rider, '/rides', { colorScheme: 'light' });
  await page.context().route(TILE_URL_PATTERN, (route) => route.abort());

  await getVisibleText(page, ride.title).click();
  const map = await waitForMap(page);
  await expect(getVisibleText(page, 'The map is waiting for a connection')).toBeVisible();
  await expectColorOnMap(map, MAP_COLORS.light.routeLine, 0.005);

  await page.context().unroute(TILE_URL_PATTERN);
  await expectColorOnMap(map, MAP_COLORS.light.water, 0.001);
  await expect(getVisibleText(page, '© GeoNames · Natural Earth')).toBeVisible();
});

test('without WebGL the map says so, and the ride can still be read', async ({
  server,
  openApp,
}) => {
  const rider = await server.createTestUser();
  const ride = await createTestRide(rider);
  const page = await openApp(rider, '/rides');
  await page.evaluate('HTMLCanvasElement.prototype.getContext = () => null');

  await getVisibleText(page, ride.title).click();
  await expect(getVisibleText(page, 'This browser can’t draw maps')).toBeVisible();
  await expect(page.getByRole('heading', { name: ride.title })).toBeVisible();
});
