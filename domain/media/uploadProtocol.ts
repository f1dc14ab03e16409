import * as z from 'zod';
import { idSchema } from '../fieldSchemas';

const MAX_REMOTE_ID_LENGTH = 512;
const MAX_URL_LENGTH = 4096;

function createAsciiSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^[\x20-\x7e]+$/);
}

/** What a `MediaStore` returns for an upload. */
export const storedFileSchema = z.object({
  remoteId: createAsciiSchema(MAX_REMOTE_ID_LENGTH),
  url: createAsciiSchema(MAX_URL_LENGTH),
  thumbUrl: createAsciiSchema(MAX_URL_LENGTH),
});

export type StoredFile = Readonly<z.infer<typeof storedFileSchema>>;

export const startUploadRequestSchema = z.object({ mediaId: idSchema });

/** `stored` is null when the transfer failed. */
export const finishUploadRequestSchema = startUploadRequestSchema.extend({ stored: storedFileSchema.nullable() });
