import { convertHtmlToText, summarizeText, type JournalEntry } from '@midpath/core';
import { i18n } from '@/i18n';

/** Names an entry in one row: by its title, or else by its first line. */
export function getEntryName({ title, body }: Pick<JournalEntry, 'title' | 'body'>): string {
  return summarizeText(title.trim() || convertHtmlToText(body)) || i18n.t('journal:untitled');
}
