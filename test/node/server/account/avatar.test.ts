import {
  AVATAR_MESSAGES,
  deleteAvatarRoute,
  getAccountRoute,
  MAX_AVATAR_BYTES,
  uploadAvatarRoute,
} from '@tracker/core/account';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { createImage } from '../../../support/images.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const RED_PNG = await createImage('red').png().toBuffer();

async function uploadAvatar(member: TestMember, image: Buffer) {
  const body = { image_base64: image.toString('base64') };
  return (await member.api.callRoute(uploadAvatarRoute, { body })).avatar_url;
}

async function uploadAndDownload(image: Buffer) {
  const avatarPath = await uploadAvatar(await server.createMember(), image);
  return sharp(await (await fetch(server.url + avatarPath)).arrayBuffer());
}

/** A small JPEG whose frame header declares `sizePx` × `sizePx` pixels. */
async function createJpegDeclaringSize(sizePx: number) {
  const jpeg = await createImage('red').jpeg().toBuffer();
  const frameHeaderOffset = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(sizePx, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(sizePx, frameHeaderOffset + 7);
  return jpeg;
}

test.each(['jpeg', 'png', 'webp', 'gif'] as const)('a %s becomes a square JPEG', async (format) => {
  const avatar = await uploadAndDownload(await createImage('red').toFormat(format).toBuffer());
  expect(await avatar.metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
});

test('EXIF metadata is removed', async () => {
  const photo = await createImage('red')
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toHaveProperty('exif');
  expect(await (await uploadAndDownload(photo)).metadata()).not.toHaveProperty('exif');
});

test('the EXIF orientation is applied to the pixels', async () => {
  const blackAboveWhite = await createImage('black')
    .extend({ bottom: 30, background: 'white' })
    .png()
    .toBuffer();
  const upsideDown = await sharp(blackAboveWhite)
    .withMetadata({ orientation: 3 })
    .jpeg()
    .toBuffer();
  const [topLeftRed] = await (await uploadAndDownload(upsideDown)).raw().toBuffer();
  expect(topLeftRed).toBeGreaterThan(240);
});

test('avatar_url is a versioned path that needs no token', async () => {
  const member = await server.createMember();
  const avatarPath = await uploadAvatar(member, RED_PNG);
  expect(avatarPath).toMatch(new RegExp(`^/avatars/${member.id}\\.jpg\\?v=\\w+$`));
  const { headers } = await fetch(server.url + avatarPath);
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(headers.get('cache-control')).toContain('immutable');
});

test('a new photo gets a new URL', async () => {
  const member = await server.createMember();
  const firstPath = await uploadAvatar(member, RED_PNG);
  expect(await uploadAvatar(member, await createImage('blue').png().toBuffer())).not.toBe(
    firstPath,
  );
});

test.each([
  ['text', Buffer.from('not an image'), AVATAR_MESSAGES.unreadable],
  ['an empty file', Buffer.alloc(0), AVATAR_MESSAGES.unreadable],
  ['an SVG', Buffer.from('<svg width="9" height="9"/>'), AVATAR_MESSAGES.unreadable],
  ['a truncated PNG', RED_PNG.subarray(0, -40), AVATAR_MESSAGES.unreadable],
  ['a file over the size limit', Buffer.alloc(MAX_AVATAR_BYTES + 3), AVATAR_MESSAGES.tooManyBytes],
  [
    'an image over the pixel limit',
    await createJpegDeclaringSize(7100),
    AVATAR_MESSAGES.tooManyPixels,
  ],
])('%s is refused and the old avatar stays', async (_name, upload, expectedMessage) => {
  const member = await server.createMember();
  const avatarPath = await uploadAvatar(member, RED_PNG);
  await expect(uploadAvatar(member, upload)).rejects.toThrow(expectedMessage);
  expect((await member.api.callRoute(getAccountRoute, {})).profile?.avatar_url).toBe(avatarPath);
});

test('a removed avatar is no longer served', async () => {
  const member = await server.createMember();
  const avatarPath = await uploadAvatar(member, RED_PNG);
  expect(await member.api.callRoute(deleteAvatarRoute, {})).toMatchObject({ avatar_url: null });
  expect((await fetch(server.url + avatarPath)).status).toBe(404);
});
