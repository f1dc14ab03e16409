import type { MediaKind } from '../../../domain/schemas';

/** Android's camera takes only photos when it is asked for both kinds, so each kind is a source of its own. */
export type MediaSource = 'gallery' | `${MediaKind}Camera`;

export interface PickedFile {
  readonly uri: string;
  readonly name: string | null;
}

export interface GalleryOptions {
  readonly isPhotoOnly: boolean;
  readonly maxCount: number;
}

export type PickFailure = 'cameraDenied' | 'galleryDenied' | 'cameraFailed' | 'galleryFailed';

/** A cancelled pick has no files and no failure. */
export interface PickResult {
  readonly files: readonly PickedFile[];
  readonly failure?: PickFailure;
}

export interface MediaPicker {
  pickFromGallery(options: GalleryOptions): Promise<PickResult>;
  capture(kind: MediaKind): Promise<PickResult>;
  /** The result of a camera that returned after Android killed the app. It can be read once. */
  getPendingCapture(): Promise<PickedFile | null>;
  /** Null where the app has no page in the system settings. */
  readonly openSettings: (() => Promise<void>) | null;
}
