import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, `downloadAsync` copies the font out of the app's bundle and uses no network. */
export async function readFontDataUri(fontModule: number): Promise<string> {
  const { name, localUri } = await Asset.fromModule(fontModule).downloadAsync();
  if (localUri === null) throw new Error(`The font asset has no localUri: name=${name}`);
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}
