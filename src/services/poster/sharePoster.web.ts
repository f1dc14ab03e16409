import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { fileSharing } from '../share/fileSharing';

export async function sharePoster(view: View, baseName: string): Promise<void> {
  const uri = await captureRef(view, { format: 'png', result: 'data-uri' });
  await fileSharing.shareFile(uri, { baseName, extension: 'png' });
}
