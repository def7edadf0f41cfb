import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@ghatline/domain/profile/schemas';
import sharp from 'sharp';
import { setUpApiTest } from '../support/apiTest';
import { assertRefused } from '../support/assertions';

const server = await setUpApiTest();

function createSidewaysPhoto() {
  return sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

test('a photo is turned upright, resized and stripped of metadata', async () => {
  const rider = await server.createTestUser();
  const { photoUrl } = await rider.api.setProfilePhoto({ file: await createSidewaysPhoto() });

  assert.ok(!photoUrl.includes(rider.id));
  const response = await fetch(server.url + photoUrl);
  const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  assert.deepEqual({ width, height, exif }, { width: 256, height: 512, exif: undefined });
});

test('a replaced or deleted photo is no longer served', async () => {
  const rider = await server.createTestUser();
  const file = await createSidewaysPhoto();
  const versions = [
    await rider.api.setProfilePhoto({ file }),
    await rider.api.setProfilePhoto({ file }),
  ];

  assert.equal((await rider.api.deleteProfilePhoto({})).photoUrl, null);
  for (const { photoUrl } of versions)
    assert.equal((await fetch(server.url + photoUrl)).status, 404);
});

test('a file that is empty, too large or not a photo is refused, and the photo is kept', async () => {
  const { api } = await server.createTestUser();
  const { photoUrl } = await api.setProfilePhoto({ file: await createSidewaysPhoto() });
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';

  await assertRefused(api.setProfilePhoto({ file: Buffer.alloc(0) }), 'INVALID_INPUT', 'file');
  await assertRefused(api.setProfilePhoto({ file: Buffer.from('text') }), 'INVALID_IMAGE');
  await assertRefused(api.setProfilePhoto({ file: Buffer.from(svg) }), 'INVALID_IMAGE');
  const oversizedFile = Buffer.alloc(MAX_PHOTO_BYTES + 1);
  await assertRefused(api.setProfilePhoto({ file: oversizedFile }), 'PAYLOAD_TOO_LARGE');
  assert.equal((await api.getCurrentUser({})).photoUrl, photoUrl);
});
