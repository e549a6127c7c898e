import type { Documents } from '@/services/documents/Documents';

const PRINT_FRAME_ID = 'print-frame';

async function removePrintFrame(): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Opens the browser's print dialog for a PDF, and downloads a text file. */
export const browserDocuments: Documents = {
  async sharePdf({ html }) {
    await removePrintFrame();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      hidden: true,
      srcdoc: html,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  async shareTextFile({ baseName, format, content }) {
    const href = URL.createObjectURL(new Blob([content]));
    Object.assign(document.createElement('a'), { href, download: `${baseName}.${format}` }).click();
    URL.revokeObjectURL(href);
  },
  cancelPendingShare: removePrintFrame,
  removeExpiredFiles: async () => undefined,
  removeAllFiles: removePrintFrame,
};
