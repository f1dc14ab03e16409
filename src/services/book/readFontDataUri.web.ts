import { Asset } from 'expo-asset';

export async function readFontDataUri(fontModule: number): Promise<string> {
  // The font was loaded at start-up, so the HTTP cache serves it offline.
  const response = await fetch(Asset.fromModule(fontModule).uri, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`Fetching a font failed with status=${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return `data:font/ttf;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}
