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
