import * as z from 'zod';
import { idSchema } from '../../../domain/fieldSchemas';
import { getFileExtension, STORED_MIME_TYPES } from '../../../domain/media/fileTypes';
import { storedFileSchema } from '../../../domain/media/uploadProtocol';
import { MEDIA_KINDS, mediaFieldsSchema } from '../../../domain/schemas';
import { parseStoredJson, readPrefix, type KeyValueStorage } from '../sync/keyValueStorage';
import { getAccountPrefix } from '../sync/storageKeys';
import type { FileVariant } from './mediaStore';

const localFileSchema = z.object({
  /** The id that the media item has, or will have. */
  id: idSchema,
  name: z.string().nullable(),
  isFromCamera: z.boolean(),
  addedAt: z.number(),
  kind: z.enum(MEDIA_KINDS),
  mimeType: z.enum(STORED_MIME_TYPES),
  sizeBytes: z.int(),
  durationSec: z.int().nullable(),
  /** Creates the item if the app starts and finds none. Null for a gallery file whose form is not saved yet. */
  recoveryFields: mediaFieldsSchema.nullable(),
  /** Set once the store has the file, so that an unanswered `finishUpload` repeats no transfer. */
  stored: storedFileSchema.nullable(),
  failure: z.enum(['transferFailed', 'storageFull']).nullable(),
});

/** A prepared file on this device, from the pick until the server reports its item as ready or deleted. */
export type LocalFile = Readonly<z.infer<typeof localFileSchema>>;

const captureSchema = z.object({
  id: idSchema,
  kind: z.enum(MEDIA_KINDS),
  fields: mediaFieldsSchema,
  /** Null until the camera returns. */
  picked: z.object({ uri: z.string(), name: z.string().nullable() }).nullable(),
});

/** A use of the camera. It is stored before the camera opens, and removed once its result is a `LocalFile`. */
export type Capture = Readonly<z.infer<typeof captureSchema>>;

/** Values stored one to a key, so that each write is atomic. */
export interface StoredCollection<Value> {
  /** Leaves out any value that is damaged. */
  load(): Promise<Value[]>;
  save(value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

function createCollection<Value extends { id: string }>(
  storage: KeyValueStorage,
  prefix: string,
  schema: z.ZodType<Value>,
): StoredCollection<Value> {
  return {
    async load() {
      const texts = [...(await readPrefix(storage, prefix)).values()];
      return texts.flatMap((text) => schema.safeParse(parseStoredJson(text)).data ?? []);
    },
    save: (value) => storage.setItem(prefix + value.id, JSON.stringify(value)),
    remove: (id) => storage.multiRemove([prefix + id]),
  };
}

export function getStoredFiles(storage: KeyValueStorage, uid: string): StoredCollection<LocalFile> {
  return createCollection(storage, `${getAccountPrefix(uid)}media/files/`, localFileSchema);
}

export function getStoredCaptures(storage: KeyValueStorage, uid: string): StoredCollection<Capture> {
  return createCollection(storage, `${getAccountPrefix(uid)}media/captures/`, captureSchema);
}

export function getAccountDirectory(uid: string): string {
  return `uploads/${uid}`;
}

export function getLocalPath(uid: string, file: LocalFile, variant: FileVariant): string {
  const extension = variant === 'thumbnail' ? 'thumbnail.jpg' : getFileExtension(file);
  return `${getAccountDirectory(uid)}/${file.id}.${extension}`;
}
