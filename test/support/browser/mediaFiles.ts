import { expect, test, type FileChooser, type Page } from '@playwright/test';
import { truncateSync, writeFileSync } from 'node:fs';
import { buildVideo } from '../data/videoFiles';

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Draws a JPEG in the browser. Each name gives a different picture. */
export async function createPhotoFile(page: Page, name: string) {
  const dataUrl = await page.evaluate((text) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 800 });
    const context = canvas.getContext('2d')!;
    const hue = [...text].reduce((sum, character) => sum + character.charCodeAt(0) * 47, 0);
    context.fillStyle = `hsl(${hue % 360} 50% 35%)`;
    context.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(context, { fillStyle: 'white', font: '96px sans-serif', textAlign: 'center' });
    context.fillText(text, canvas.width / 2, canvas.height / 2);
    return canvas.toDataURL('image/jpeg');
  }, name);
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64') };
}

/** Presses a source such as "Take photo", and answers the file chooser that it opens. */
export async function chooseFiles(page: Page, sourceName: string, files: ChosenFiles) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: sourceName, exact: true }).click();
  await (await chooser).setFiles(files);
  await expect(page.getByText(/^Preparing/)).toHaveCount(0, { timeout: 30_000 });
}

/** Opens a field's source sheet by its button, and picks `files` from the gallery. */
export async function pickFiles(page: Page, buttonName: string, files: ChosenFiles) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await chooseFiles(page, 'Choose from gallery', files);
}

/** Writes a sparse MP4 of `sizeBytes`, which passes every check that comes before decoding. */
export function writeLargeVideo(name: string, sizeBytes: number) {
  const filePath = test.info().outputPath(name);
  writeFileSync(filePath, buildVideo());
  truncateSync(filePath, sizeBytes);
  return filePath;
}

/** Reads the bytes that the local store holds for `remoteId`. */
export async function readStoredFile(page: Page, remoteId: string) {
  const dataUrl = await page.evaluate(async (name) => {
    const store = await (await navigator.storage.getDirectory()).getDirectoryHandle('media-store');
    const handle = await (await store.getDirectoryHandle('original')).getFileHandle(name);
    const reader = new FileReader();
    reader.readAsDataURL(await handle.getFile());
    return new Promise<string>((resolve) => (reader.onload = () => resolve(reader.result as string)));
  }, remoteId);
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}
