import { convertHtmlToText, type JournalEntry } from '@midpath/core';
import { i18n } from '@/i18n';

const MAX_NAME_LENGTH = 60;

/** Names an entry in one row: by its title, or else by its first line. */
export function getEntryName({ title, body }: Pick<JournalEntry, 'title' | 'body'>): string {
  const name = title.trim() || convertHtmlToText(body).split('\n')[0] || i18n.t('journal:untitled');
  return name.length > MAX_NAME_LENGTH
    ? `${name.slice(0, MAX_NAME_LENGTH).replace(/ \S*$/, '')}…`
    : name;
}
