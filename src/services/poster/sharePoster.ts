import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { fileSharing } from '../share/fileSharing';

/** Captures `view` at the screen's pixel density, and hands the image to the share sheet. */
export async function sharePoster(view: View, baseName: string): Promise<void> {
  const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // Android returns a URI, and iOS a path.
  const uri = location.startsWith('/') ? `file://${location}` : location;
  await fileSharing.shareFile(uri, { baseName, extension: 'png' }).finally(() => releaseCapture(location));
}
