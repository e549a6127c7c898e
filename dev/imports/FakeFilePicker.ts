import type { FilePicker, PickedFile } from '@/services/filePicker/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** The file that the user picks. Null cancels. */
  file: { name: string; content: string | Uint8Array } | null = null;

  async pickFile(maxByteCount: number): Promise<PickedFile | null> {
    if (!this.file) return null;
    const { name, content } = this.file;
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return { name, bytes: bytes.length > maxByteCount ? null : bytes };
  }
}
