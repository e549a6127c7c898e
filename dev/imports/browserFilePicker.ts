import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '@/services/filePicker/FilePicker';

/** Opens the browser's file dialog. */
export const browserFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const bytes = file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer());
    return { name: file.name, bytes };
  },
};
