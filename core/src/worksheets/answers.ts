export const CHAIN_LINK_KINDS = ['thought', 'feeling', 'body', 'urge', 'action', 'event'] as const;

export type ChainLinkKind = (typeof CHAIN_LINK_KINDS)[number];

export interface ChainLink {
  id: string;
  /** Null for a link from a draft of release 1.0, where links had no kind. */
  kind: ChainLinkKind | null;
  text: string;
  /** The skill to use at this link next time, with the name that it had when chosen. */
  skill: { id: string; name: string } | null;
}

export type WorksheetAnswer =
  | { type: 'text'; text: string }
  | { type: 'list'; items: string[] }
  | { type: 'choice'; optionIds: string[] }
  | { type: 'rating'; rating: number }
  | { type: 'links'; links: ChainLink[] };

/** Answers by step id. A skipped step has no key. */
export type WorksheetAnswers = Record<string, WorksheetAnswer>;

/** Reads a journal entry's `worksheetAnswers` field. */
export function parseWorksheetAnswers(json: string | null): WorksheetAnswers {
  return JSON.parse(json ?? '{}') as WorksheetAnswers;
}
