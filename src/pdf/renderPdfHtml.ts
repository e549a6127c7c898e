import { escapeHtml } from '@midpath/core';
import { i18n } from '@/i18n';
import type { PageLayout } from '@/services/documents/Documents';
import { paginateBlocks, type PdfBlock } from './paginateBlocks';
import { getPrintableHeight } from './paper';
import { buildTextCss } from './textBlocks';

const HEADER_HEIGHT = 32;
const HEADER_GAP = 6;
/** Left free on each page, since a fallback font can make a line slightly taller. */
const HEIGHT_TOLERANCE = 12;

/** A part of a PDF that starts on a new page. */
export interface PdfSection {
  /** Follows the title in the header of each of its pages, such as a week's dates. */
  subtitle: string;
  blocks: PdfBlock[];
}

export interface PdfContent {
  title: string;
  sections: PdfSection[];
  /** Rules for blocks other than those of `buildTextBlocks`. */
  css?: string;
}

function buildPageCss({ width, height, margin }: PageLayout): string {
  return `
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      color: #111;
      font-family: Helvetica, Arial, Roboto, sans-serif;
      overflow-wrap: anywhere;
      tab-size: 1;
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    .page + .page { break-before: page; }
    header {
      display: grid;
      grid-template-columns: minmax(0, 1fr) auto;
      align-content: start;
      column-gap: 16pt;
      height: ${HEADER_HEIGHT}pt;
      border-bottom: 1pt solid #111;
      font-size: 9pt;
      line-height: 13pt;
    }
    header + p.body { margin-top: ${HEADER_GAP}pt; }
    header > * { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
    header > :nth-child(even) { text-align: right; }`;
}

/**
 * Returns a self-contained HTML document with a header on every page. Pages are laid out here, because
 * WebKit prints no `@page` margin boxes and expo-print's Android WebView runs no scripts.
 */
export function renderPdfHtml(
  { title, sections, css = '' }: PdfContent,
  { page, displayName }: { page: PageLayout; displayName: string | null },
): string {
  const pageHeight = getPrintableHeight(page) - HEADER_HEIGHT - HEADER_GAP - HEIGHT_TOLERANCE;
  const pages = sections.flatMap(({ subtitle, blocks }) =>
    paginateBlocks(blocks, pageHeight).map((html) => ({ subtitle, html })),
  );
  const name = displayName || i18n.t('dataExport:document.blankName');
  const pageElements = pages.map(
    ({ subtitle, html }, index) => `<section class="page">
      <header>
        <b>${escapeHtml(title)}</b>
        <b>${escapeHtml(name)}</b>
        <span>${escapeHtml(subtitle)}</span>
        <span>${i18n.t('dataExport:document.pageNumber', { number: index + 1, total: pages.length })}</span>
      </header>
      ${html}
    </section>`,
  );
  return `<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <title>${escapeHtml(title)}</title>
        <style>${buildPageCss(page)}${buildTextCss()}${css}</style>
      </head>
      <body>${pageElements.join('')}</body>
    </html>`;
}
