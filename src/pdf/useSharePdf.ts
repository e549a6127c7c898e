import { useSystemPrompt } from '@/hooks';
import { useServices } from '@/services';
import { selectUser, useAppStore } from '@/store';
import { getPageLayout } from './paper';
import { renderPdfHtml, type PdfContent } from './renderPdfHtml';

/**
 * Returns a function that prints `content` on the region's paper, and opens the share sheet for a file
 * named `baseName`. It needs no account, and rejects if the file cannot be made.
 */
export function useSharePdf(): (baseName: string, content: PdfContent) => Promise<void> {
  const { documents, locale } = useServices();
  const runSystemPrompt = useSystemPrompt();
  const store = useAppStore();
  return (baseName, content) => {
    const page = getPageLayout(locale.getRegionCode());
    const displayName = selectUser(store.getState())?.displayName ?? null;
    const html = renderPdfHtml(content, { page, displayName });
    return runSystemPrompt(() => documents.sharePdf({ baseName, html, page }));
  };
}
