import { getImageGeometry, type ImageSize } from './imageGeometry';
import { readBlob, registerObjectUrl } from './objectUrls';
import type { JpegOptions, MediaCodec } from './platformTypes';

async function drawJpeg(source: CanvasImageSource, size: ImageSize, options: JpegOptions): Promise<string> {
  const { crop, output } = getImageGeometry(size, options);
  const canvas = new OffscreenCanvas(output.width, output.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No canvas context for width=${output.width}, height=${output.height}`);
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, output.width, output.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, crop.originX, crop.originY, crop.width, crop.height, 0, 0, output.width, output.height);
  return registerObjectUrl(await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality }));
}

function loadFirstFrame(video: HTMLVideoElement, uri: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    // Only a completed seek guarantees a frame that can be drawn.
    video.onloadeddata = () => {
      video.currentTime = 0;
    };
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`The video did not load: code=${video.error?.code}`));
    video.muted = true;
    video.preload = 'auto';
    video.src = uri;
    video.load();
  });
}

export const mediaCodec: MediaCodec = {
  async encodeJpeg(uri, options) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    return drawJpeg(bitmap, bitmap, options).finally(() => bitmap.close());
  },
  async createPoster(uri, options) {
    const video = document.createElement('video');
    try {
      await loadFirstFrame(video, uri);
      if (video.videoWidth === 0) throw new Error('The file has no video track that this browser decodes');
      const size = { width: video.videoWidth, height: video.videoHeight };
      return { uri: await drawJpeg(video, size, options), durationSec: video.duration };
    } finally {
      video.removeAttribute('src');
      video.load();
    }
  },
};
