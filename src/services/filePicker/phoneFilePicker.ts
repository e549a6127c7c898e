import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from './FilePicker';

export const phoneFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    // Any type is offered: apps give CSV files several MIME types, and a workbook needs its explanation.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    try {
      const isTooLarge = (asset.size ?? file.size) > maxByteCount;
      return { name: asset.name, bytes: isTooLarge ? null : await file.bytes() };
    } finally {
      // iOS always hands over a copy in the app's temporary directory. Android's URI is the original.
      if (Platform.OS === 'ios') file.delete();
    }
  },
};
