import { getDocumentAsync } from 'expo-document-picker';
import { assertImportSize } from '../../../domain/import/fileErrors';
import { readSheet } from '../../../domain/import/readSheet';
import type { Sheet } from '../../../domain/import/types';
import { createId } from '../../utils/createId';
import { deviceFiles } from '../media/deviceFiles';

export interface PickedSheet {
  readonly id: string;
  readonly fileName: string;
  readonly sheet: Sheet;
}

async function readFileBytes(uri: string): Promise<Uint8Array> {
  const file = await deviceFiles.openFile(uri);
  try {
    assertImportSize(file.sizeBytes);
    return await file.read(0, file.sizeBytes);
  } finally {
    file.close();
  }
}

/** Resolves to null when the picker is dismissed. */
export async function pickSheet(): Promise<PickedSheet | null> {
  // No type filter: Android providers label CSV files inconsistently, and a workbook must reach its own message.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  try {
    assertImportSize(asset.size ?? 0);
    return { id: createId(), fileName: asset.name, sheet: readSheet(await readFileBytes(asset.uri)) };
  } finally {
    deviceFiles.releaseTemporaryFile(asset.uri);
  }
}
