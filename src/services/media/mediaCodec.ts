import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { getImageGeometry } from './imageGeometry';
import type { JpegOptions, MediaCodec } from './platformTypes';

const VIDEO_LOAD_TIMEOUT_MS = 30_000;

async function encodeJpeg(source: string | VideoThumbnail, options: JpegOptions): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  // A decoded photo takes tens of megabytes of native memory, which the garbage collector frees too late.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const { crop, output } = getImageGeometry(original, options);
    if (crop.width < original.width || crop.height < original.height) context.crop(crop);
    if (output.width < crop.width) context.resize(output);
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: options.quality })).uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

/** A player that has not loaded its source generates no thumbnails and has no duration. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(settlePromise, VIDEO_LOAD_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', checkStatus);

    function settlePromise(): void {
      clearTimeout(timer);
      subscription.remove();
      if (player.status === 'readyToPlay') resolve();
      else reject(new Error(`The video did not load: status=${player.status}`));
    }

    function checkStatus(): void {
      if (player.status === 'readyToPlay' || player.status === 'error') settlePromise();
    }

    checkStatus();
  });
}

export const mediaCodec: MediaCodec = {
  encodeJpeg,
  async createPoster(uri, options) {
    const player = createVideoPlayer(uri);
    try {
      await waitUntilLoaded(player);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) throw new Error('The video has no frame at time=0');
      return { uri: await encodeJpeg(frame, options).finally(() => frame.release()), durationSec: player.duration };
    } finally {
      player.release();
    }
  },
};
