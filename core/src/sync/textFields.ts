import type { EditableCollection } from '../rows/collections';
import { splitLines } from '../worksheets/steps';
import { mapVersions, mergeParagraphs, mergeSequences, type Versions } from './mergeSequences';
import { mergeWorksheetAnswers } from './mergeWorksheetAnswers';

/** How two versions of a text field are merged. A value of null or undefined counts as empty. */
export interface TextFormat {
  /** Returns the lines, blocks or items that a merge keeps whole. */
  listParts(value: unknown): string[];
  mergeVersions(versions: Versions<unknown>): unknown;
}

const BLOCK_TAG_PATTERN = /<(\/?)(?:div|p|h\d|ul|ol|blockquote)\b[^>]*>/g;

function readText(value: unknown): string {
  return (value ?? '') as string;
}

/** Splits sanitised HTML into its top-level blocks, so that a merge never unbalances a tag. */
function splitHtmlBlocks(html: string): string[] {
  const blocks: string[] = [];
  let depth = 0;
  let startIndex = 0;
  function endBlock(endIndex: number, isInline: boolean): void {
    const block = html.slice(startIndex, endIndex);
    if (block.trim() !== '') blocks.push(isInline ? `<div>${block}</div>` : block);
    startIndex = endIndex;
  }
  for (const { 0: tag, 1: slash, index } of html.matchAll(BLOCK_TAG_PATTERN)) {
    if (!slash && depth === 0) endBlock(index, true);
    depth = Math.max(0, depth + (slash ? -1 : 1));
    if (depth === 0) endBlock(index + tag.length, false);
  }
  endBlock(html.length, depth === 0);
  return blocks;
}

function defineFormat(
  listParts: TextFormat['listParts'],
  joinParts: (parts: string[]) => unknown,
): TextFormat {
  return {
    listParts,
    mergeVersions: (versions) => joinParts(mergeSequences(mapVersions(versions, listParts))),
  };
}

const PARAGRAPHS: TextFormat = {
  listParts: (value) => splitLines(readText(value)),
  mergeVersions: (versions) => mergeParagraphs(mapVersions(versions, readText)),
};
const SINGLE_LINE = defineFormat(PARAGRAPHS.listParts, (lines) => lines.join(' / '));
const LIST = defineFormat(
  (value) => (value ?? []) as string[],
  (items) => items,
);
const HTML = defineFormat(
  (value) => splitHtmlBlocks(readText(value)),
  (blocks) => blocks.join(''),
);
/** It lists no parts, because the entry's `body` repeats its text. */
const WORKSHEET_ANSWERS: TextFormat = {
  listParts: () => [],
  mergeVersions: (versions) =>
    mergeWorksheetAnswers(mapVersions(versions, (value) => readText(value) || null)),
};

/** The fields that hold the user's writing. A label, name or phone number is a value, whose latest edit wins. */
export const TEXT_FIELDS: Partial<Record<EditableCollection, Record<string, TextFormat>>> = {
  diaryEntries: { note: PARAGRAPHS },
  journalEntries: { title: SINGLE_LINE, body: HTML, worksheetAnswers: WORKSHEET_ANSWERS },
  crisisItems: { title: SINGLE_LINE, steps: PARAGRAPHS },
  safetyPlanItems: { text: PARAGRAPHS, coachingHours: SINGLE_LINE },
  skills: { explanation: PARAGRAPHS, practiceIdeas: LIST },
  reminders: { message: PARAGRAPHS },
  homeworkItems: { title: SINGLE_LINE },
  sessionTopics: { text: PARAGRAPHS },
};

export function isTextField(collection: EditableCollection, field: string): boolean {
  return TEXT_FIELDS[collection]?.[field] !== undefined;
}
