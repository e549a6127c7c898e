/** Lengths are in points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfDocument {
  /** The file name without its extension. */
  baseName: string;
  /** It must repeat `page.margin` in an `@page` rule, which is what Android reads. */
  html: string;
  page: PageLayout;
}

export interface TextDocument {
  /** The file name without its extension. */
  baseName: string;
  format: 'json' | 'csv';
  content: string;
}

/** Hands documents to other apps through the share sheet, by way of unencrypted temporary files. */
export interface Documents {
  /** Resolves when the share sheet closes, whether or not the user sent the file. */
  sharePdf(document: PdfDocument): Promise<void>;
  shareTextFile(document: TextDocument): Promise<void>;
  /** Makes a share sheet that is open above the app unable to send its file. */
  cancelPendingShare(): Promise<void>;
  /** Removes the temporary files that a receiving app has had time to read. */
  removeExpiredFiles(): Promise<void>;
  removeAllFiles(): Promise<void>;
}
