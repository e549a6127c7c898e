import type { RowFields } from '../rows/collections';

const MAX_EXCERPT_LENGTH = 120;

export interface TopicSource {
  /** Plain text: a note, an entry's title or a result's summary. */
  text: string;
  sourceDate: string;
  /** Without either id, the source is the note on the card of `sourceDate`. */
  journalEntryId?: string;
  assessmentResponseId?: string;
}

/** The id follows from the source, so two phones cannot bring one note or entry twice. */
export function getTopicId(source: TopicSource): string {
  return source.journalEntryId ?? source.assessmentResponseId ?? `note-${source.sourceDate}`;
}

/** The topic holds only the start of the source's text, on one line. */
export function buildTopicFields(source: TopicSource): RowFields<'sessionTopics'> {
  const characters = [...source.text.trim().replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return {
    text: characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt,
    // A stored date links to a card or an entry, so a result's topic has none.
    sourceDate: source.assessmentResponseId === undefined ? source.sourceDate : null,
    journalEntryId: source.journalEntryId ?? null,
  };
}
