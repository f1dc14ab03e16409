import type { Page } from '@playwright/test';
import exifr from 'exifr';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { compareText } from '../../domain/ordering';
import { getButton, openTab } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { chooseFiles, readStoredFile } from '../support/browser/mediaFiles';
import { HAS_SAMPLES } from '../support/data/sampleSeasons';
import { readServerAccount, readServerRecords } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';

/** ISO 6709 text, or the binary `loci` box. */
const COORDINATES_PATTERN = /loci|[+-]\d{2}\.\d{3,}[+-]\d{2,3}\.\d{3,}/;

/** Decodes a JPEG, and returns its size and its pixels at 16 × 16, row by row. */
function decodePhoto(page: Page, bytes: Buffer) {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(16, 16).getContext('2d')!;
    context.drawImage(bitmap, 0, 0, 16, 16);
    const { data } = context.getImageData(0, 0, 16, 16);
    const pixels = Array.from({ length: 256 }, (_, index) => ({ red: data[index * 4]!, blue: data[index * 4 + 2]! }));
    return { isPortrait: bitmap.height > bitmap.width, pixels };
  }, bytes.toString('base64'));
}

async function readVideo(bytes: Buffer) {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const track = (await input.getPrimaryVideoTrack())!;
  return {
    tagNames: Object.keys((await input.getMetadataTags()).raw ?? {}),
    hasCoordinates: COORDINATES_PATTERN.test(bytes.toString('latin1')),
    isPortrait: track.displayHeight > track.displayWidth,
    audioCodec: (await input.getPrimaryAudioTrack())?.codec,
    durationSec: await input.computeDuration(),
    sizeBytes: bytes.length,
  };
}

test.skip(!HAS_SAMPLES, 'SAMPLES_DIR is not set');

test('files as cameras save them are stored upright and with no location, or refused by name', async ({
  page,
  email,
  client,
}) => {
  const directory = path.join(process.env.SAMPLES_DIR!, 'media');
  const names = readdirSync(directory);
  const readOriginal = (name: string) => readFileSync(path.join(directory, name));
  await signIn(page, email);
  await page.goto('/add-media');
  await chooseFiles(
    page,
    'Choose from gallery',
    names.map((name) => path.join(directory, name)),
  );

  const getRefusal = (name: string) => page.getByRole('alert').filter({ hasText: name });
  await expect(getRefusal('gif-animated.gif')).toContainText('JPEG, PNG, WebP or HEIC photo, or an MP4 or MOV video');
  await expect(getRefusal('heic-gps-iphone8.heic')).toContainText('can’t open this HEIC photo');
  await getButton(page, 'Upload').click();
  await expect(page.getByText('7 of 7 uploaded')).toBeVisible({ timeout: 60_000 });

  // Ids follow the order of the pick.
  const items = (await readServerRecords(client.uid, 'media')).sort((left, right) => compareText(left.id, right.id));
  const acceptedNames = names.filter((name) => !/^(gif|heic)/.test(name));
  const storedFiles = await Promise.all(items.map((item) => readStoredFile(page, item.remoteId!)));
  const getStored = (name: string) => storedFiles[acceptedNames.indexOf(name)]!;

  await test.step('storage counts the stored bytes', async () => {
    expect(items.map((item) => item.sizeBytes)).toEqual(storedFiles.map((bytes) => bytes.length));
    expect((await readServerAccount(client.uid)).storageUsedBytes).toBe(Buffer.concat(storedFiles).length);
  });

  await test.step('each photo is a JPEG with no EXIF, XMP or IPTC data', async () => {
    expect(await exifr.gps(readOriginal('jpeg-gps-iphone4.jpg'))).toHaveProperty('latitude');
    for (const name of acceptedNames.filter((candidate) => /^(jpeg|png)/.test(candidate))) {
      expect(getStored(name).toString('hex', 0, 3), name).toBe('ffd8ff');
      expect(await exifr.parse(getStored(name), { tiff: true, xmp: true, iptc: true }), name).toBeUndefined();
    }
  });

  await test.step('rotated photos are upright', async () => {
    const building = await decodePhoto(page, getStored('jpeg-orientation-6-samsung.jpg'));
    expect(building.isPortrait).toBe(true);
    expect(building.pixels.slice(0, 16).every(({ red, blue }) => blue > red + 30)).toBe(true);
    expect((await decodePhoto(page, getStored('jpeg-orientation-6-labelled.jpg'))).isPortrait).toBe(false);
  });

  await test.step('the CMYK photo has red letters on black', async () => {
    const { pixels } = await decodePhoto(page, getStored('jpeg-cmyk.jpg'));
    expect(pixels.filter(({ red, blue }) => red < 50 && blue < 50).length).toBeGreaterThan(128);
    expect(pixels.some(({ red, blue }) => red > 120 && blue < 60)).toBe(true);
  });

  await test.step('videos lose their location, and keep their size, rotation, length and sound', async () => {
    for (const name of ['mp4-h264-location.mp4', 'mov-h264-rotated-location-iphone6s.mov']) {
      const original = await readVideo(readOriginal(name));
      expect(original).toMatchObject({ hasCoordinates: true, isPortrait: name.includes('rotated'), audioCodec: 'aac' });
      expect(original.tagNames).not.toEqual([]);
      expect(await readVideo(getStored(name))).toEqual({ ...original, tagNames: [], hasCoordinates: false });
    }
  });

  await test.step('the viewer plays a stored video with sound', async () => {
    await getButton(page, 'Done').click();
    await openTab(page, 'Media');
    await getButton(page, /^Video, /)
      .first()
      .click();
    await page.waitForFunction(() => {
      const video = document.querySelector<HTMLVideoElement & { webkitAudioDecodedByteCount: number }>('video');
      return video && video.currentTime > 0.6 && video.webkitAudioDecodedByteCount > 0;
    });
  });
});
