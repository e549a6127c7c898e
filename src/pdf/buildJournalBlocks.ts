import { convertHtmlToText, type JournalEntry } from '@midpath/core';
import { formatDate } from '@/i18n';
import type { PdfBlock } from './paginateBlocks';
import { buildTextBlocks, keepWithNext } from './textBlocks';

const HEADING_PATTERN = /<h3>(.*?)<\/h3>/s;

/** Prints a journal entry, worksheet or chain analysis from its `body`, with the headings in bold. */
export function buildJournalBlocks({
  title,
  date,
  body,
}: Pick<JournalEntry, 'title' | 'date' | 'body'>): PdfBlock[] {
  // `split` puts each captured heading at an odd index.
  const bodyBlocks = body.split(HEADING_PATTERN).flatMap((html, index) => {
    const text = convertHtmlToText(html);
    return text === '' ? [] : buildTextBlocks(index % 2 === 1 ? 'label' : 'body', text);
  });
  return [
    ...buildTextBlocks('title', title),
    ...keepWithNext(buildTextBlocks('caption', formatDate(date, 'monthDayYear'))),
    ...bodyBlocks,
  ];
}
