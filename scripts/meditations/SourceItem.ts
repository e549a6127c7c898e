/** An item as its feed or manifest gives it, before validation. A missing field is an empty string. */
export interface SourceItem {
  /** A feed mixes meditations with talks; a manifest is already a selection. */
  format: 'feed' | 'manifest';
  /** Unique within the publisher. */
  id: string;
  title: string;
  description: string;
  teacher: string;
  theme: string;
  /** Seconds, `mm:ss` or `h:mm:ss`. */
  duration: string;
  audioUrl: string;
  sourceUrl: string;
  publisher: string;
  license: string;
}

/** Returns a string or number as one trimmed line, and any other value as an empty string. */
export function readText(value: unknown): string {
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return String(value)
    .normalize('NFC')
    .replace(/[\u00ad\u200b]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
