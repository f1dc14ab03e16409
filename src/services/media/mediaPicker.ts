import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { MAX_VIDEO_SECONDS } from '../../../domain/limits';
import type { MediaPicker, PickedFile } from './pickerTypes';

/** Before Android 10 the camera also needs storage access, which it requests itself. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function getPickedFiles({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE;
}

export const mediaPicker: MediaPicker = {
  // The system gallery needs no permission, so none is requested first.
  async pickFromGallery({ isPhotoOnly, maxCount }) {
    try {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: isPhotoOnly ? ['images'] : ['images', 'videos'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        // Without it, an item that is only in iCloud fails the whole pick.
        shouldDownloadFromNetwork: true,
      });
      return { files: getPickedFiles(result) };
    } catch (error) {
      const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
      return {
        files: [],
        failure: isPermissionError(error) || status === 'denied' ? 'galleryDenied' : 'galleryFailed',
      };
    }
  },
  async capture(kind) {
    try {
      if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { files: [], failure: 'cameraDenied' };
      const result = await ImagePicker.launchCameraAsync({
        mediaTypes: kind === 'photo' ? ['images'] : ['videos'],
        videoMaxDuration: MAX_VIDEO_SECONDS,
      });
      return { files: getPickedFiles(result) };
    } catch (error) {
      return { files: [], failure: isPermissionError(error) ? 'cameraDenied' : 'cameraFailed' };
    }
  },
  async getPendingCapture() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (getPickedFiles(result)[0] ?? null) : null;
  },
  openSettings: () => Linking.openSettings(),
};
