import type { MediaItem } from '../records';
import { createDataView, readFourCharacterCode } from './bytes';

type PhotoFormat = 'JPEG' | 'PNG' | 'WebP' | 'HEIC';
type VideoFormat = 'MP4' | 'MOV';
export type FileType =
  { readonly kind: 'photo'; readonly format: PhotoFormat } | { readonly kind: 'video'; readonly format: VideoFormat };

export const STORED_MIME_TYPES = ['image/jpeg', 'video/mp4', 'video/quicktime'] as const;
export type StoredMimeType = (typeof STORED_MIME_TYPES)[number];

/** How many leading bytes `detectFileType` needs. */
export const FILE_HEADER_BYTES = 64;
const MIN_HEADER_BYTES = 12;

const HEIC_BRAND_PATTERN = /^he[iv][cxms]$/;
/** AVIF, Canon raw, audio and 3GPP files list an MP4 brand as compatible. */
const FOREIGN_BRAND_PATTERN = /^(avi[fs]|m[is]f1|crx |M4[ABP] |3g)/;
const MP4_BRAND_PATTERN = /^(iso[m2-9]|mp4[12]|avc1|M4V)/;
/** A QuickTime file needs no `ftyp` box. */
const QUICKTIME_FIRST_BOX_TYPES = ['moov', 'mdat', 'wide'];

function detectBrandedType(header: Uint8Array): FileType | null {
  const majorBrand = readFourCharacterCode(header, 8);
  const brands = [majorBrand];
  const boxEnd = Math.min(createDataView(header).getUint32(0), header.length);
  for (let offset = 16; offset < boxEnd; offset += 4) brands.push(readFourCharacterCode(header, offset));

  if (brands.some((brand) => HEIC_BRAND_PATTERN.test(brand))) return { kind: 'photo', format: 'HEIC' };
  if (majorBrand === 'qt  ') return { kind: 'video', format: 'MOV' };
  if (FOREIGN_BRAND_PATTERN.test(majorBrand)) return null;
  return brands.some((brand) => MP4_BRAND_PATTERN.test(brand)) ? { kind: 'video', format: 'MP4' } : null;
}

/** Identifies a file by its leading bytes. Returns null for a type that is not accepted. */
export function detectFileType(header: Uint8Array): FileType | null {
  if (header.length < MIN_HEADER_BYTES) return null;
  const signature = readFourCharacterCode(header, 0);
  if (signature.startsWith('\xff\xd8\xff')) return { kind: 'photo', format: 'JPEG' };
  if (signature === '\x89PNG') return { kind: 'photo', format: 'PNG' };
  if (signature === 'RIFF' && readFourCharacterCode(header, 8) === 'WEBP') return { kind: 'photo', format: 'WebP' };

  const firstBoxType = readFourCharacterCode(header, 4);
  if (firstBoxType === 'ftyp') return detectBrandedType(header);
  return QUICKTIME_FIRST_BOX_TYPES.includes(firstBoxType) ? { kind: 'video', format: 'MOV' } : null;
}

export function getStoredMimeType({ kind, format }: FileType): StoredMimeType {
  if (kind === 'photo') return 'image/jpeg';
  return format === 'MOV' ? 'video/quicktime' : 'video/mp4';
}

export function getFileExtension({ kind, mimeType }: Pick<MediaItem, 'kind' | 'mimeType'>): 'jpg' | 'mp4' | 'mov' {
  if (kind === 'photo') return 'jpg';
  return mimeType === 'video/quicktime' ? 'mov' : 'mp4';
}
