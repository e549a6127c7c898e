import type { RowFields } from '../rows/collections';

const MAX_EXCERPT_LENGTH = 120;

export interface TopicSource {
  /** Plain text: a note, or an entry's title. */
  text: string;
  sourceDate: string;
  /** Undefined for the note on the card of `sourceDate`. */
  journalEntryId?: string;
}

/** The id follows from the source, so two phones cannot bring one note or entry twice. */
export function getTopicId({ sourceDate, journalEntryId }: TopicSource): string {
  return journalEntryId ?? `note-${sourceDate}`;
}

/** The topic holds only the start of the source's text, on one line. */
export function buildTopicFields(source: TopicSource): RowFields<'sessionTopics'> {
  const characters = [...source.text.trim().replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return {
    text: characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt,
    sourceDate: source.sourceDate,
    journalEntryId: source.journalEntryId ?? null,
  };
}
