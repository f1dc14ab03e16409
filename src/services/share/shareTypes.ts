/** Android chooses share targets by MIME type, and iOS by uniform type identifier. */
export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  mov: { mimeType: 'video/quicktime', UTI: 'com.apple.quicktime-movie' },
  mp4: { mimeType: 'video/mp4', UTI: 'public.mpeg-4' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
} as const;

/** The name that the recipient sees. */
export interface SharedFileName {
  /** May hold user text; characters that are unsafe in a file name are replaced. */
  readonly baseName: string;
  readonly extension: keyof typeof FILE_TYPES;
}

/** A temporary file that is written in chunks, so that it is never in memory as a whole. */
export interface SharedFileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Valid after `close`, until the next file is created or shared. */
  share(): Promise<void>;
  /** Deletes the file, closed or not. */
  discard(): Promise<void>;
}

/**
 * Hands files to the share sheet; a browser downloads them. Sharing resolves whether or not the user chose a target.
 * A recipient can read a file after the sheet has closed, so the latest file stays until the next replaces it.
 */
export interface FileSharing {
  /** Shares a copy of the local file at `uri`, which the caller may release afterwards. */
  shareFile(uri: string, name: SharedFileName): Promise<void>;
  createFile(name: SharedFileName): Promise<SharedFileWriter>;
  removeSharedFiles(): Promise<void>;
}
