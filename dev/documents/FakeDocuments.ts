import type { Documents, PdfDocument, TextDocument } from '@/services/documents/Documents';

/** Keeps shared documents in memory until they are removed, as Android keeps their files. */
export class FakeDocuments implements Documents {
  files: (PdfDocument | TextDocument)[] = [];

  async sharePdf(document: PdfDocument): Promise<void> {
    this.files.push(document);
  }

  async shareTextFile(document: TextDocument): Promise<void> {
    this.files.push(document);
  }

  cancelPendingShare(): Promise<void> {
    return this.removeAllFiles();
  }

  async removeExpiredFiles(): Promise<void> {}

  async removeAllFiles(): Promise<void> {
    this.files = [];
  }
}
