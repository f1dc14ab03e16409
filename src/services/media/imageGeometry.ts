import type { JpegOptions } from './platformTypes';

export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

interface ImageGeometry {
  readonly crop: ImageSize & { readonly originX: number; readonly originY: number };
  readonly output: ImageSize;
}

function roundToPixels(length: number): number {
  return Math.max(1, Math.round(length));
}

export function getImageGeometry(source: ImageSize, options: JpegOptions): ImageGeometry {
  const aspectRatio = options.aspectRatio ?? source.width / source.height;
  const width = roundToPixels(Math.min(source.width, source.height * aspectRatio));
  const height = roundToPixels(Math.min(source.height, source.width / aspectRatio));
  const scale = Math.min(1, options.maxEdge / Math.max(width, height));
  return {
    crop: {
      originX: Math.floor((source.width - width) / 2),
      originY: Math.floor((source.height - height) / 2),
      width,
      height,
    },
    output: { width: roundToPixels(width * scale), height: roundToPixels(height * scale) },
  };
}
