import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import { registerObjectUrl } from './objectUrls';
import type { MediaPicker, PickResult } from './pickerTypes';

function createPickResult(assets: readonly { uri: string; file?: File }[] | null): PickResult {
  return {
    files: (assets ?? []).flatMap(({ uri, file }) =>
      file ? { uri: registerObjectUrl(file, uri), name: file.name } : [],
    ),
  };
}

export const mediaPicker: MediaPicker = {
  // In a browser, expo-image-picker rejects the whole pick when one file has an unknown MIME type.
  async pickFromGallery({ isPhotoOnly, maxCount }) {
    const type = isPhotoOnly ? ['image/*'] : ['image/*', 'video/*'];
    return createPickResult((await getDocumentAsync({ type, multiple: maxCount > 1, base64: false })).assets);
  },
  async capture(kind) {
    try {
      return createPickResult((await launchCameraAsync({ mediaTypes: kind === 'photo' ? 'images' : 'videos' })).assets);
    } catch {
      return { files: [], failure: 'cameraFailed' };
    }
  },
  getPendingCapture: async () => null,
  openSettings: null,
};
