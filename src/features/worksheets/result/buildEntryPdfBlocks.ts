import {
  buildResultBlocks,
  escapeHtml,
  formatWorksheetRating,
  pairItems,
  type AnswerItem,
  type JournalEntry,
  type ResultBlock,
} from '@midpath/core';
import { i18n } from '@/i18n';
import { buildJournalBlocks, buildTextBlocks, CONTENT_WIDTH, wrapText, type PdfBlock } from '@/pdf';
import { describeScore } from '../blocks/describeScore';
import { getFullTitle } from './getFullTitle';
import { readResult } from './readResult';

// Lengths are in CSS points.
const BOX = { fontSize: 10, lineHeight: 14, padding: 6, marginTop: 10, borderWidth: 1 };
/** In ems, with room for a bold label. */
const BOX_TEXT_WIDTH = (CONTENT_WIDTH / 2 - 2 * BOX.padding) / BOX.fontSize / 1.1;
const TABLE_STYLE = `width:100%;table-layout:fixed;border-collapse:collapse;border:${BOX.borderWidth}pt solid #111;margin-top:${BOX.marginTop}pt;font-size:${BOX.fontSize}pt;line-height:${BOX.lineHeight}pt`;
const CELL_STYLE = `padding:0 ${BOX.padding}pt;border-left:${BOX.borderWidth}pt solid #111`;

function listBoxLines({ label, texts }: AnswerItem): string[] {
  const wrapLines = (text: string): string[] =>
    text
      .split('\n')
      .flatMap((paragraph) => wrapText(paragraph, BOX_TEXT_WIDTH))
      .map(escapeHtml);
  return [
    ...wrapLines(label).map((line) => `<b>${line}</b>`),
    ...texts.flatMap((text) => wrapLines(texts.length > 1 ? `• ${text}` : text)),
  ];
}

/** Prints boxes side by side, a table row per line of text, so that a page can end at any line. */
function buildBoxRowBlock(items: readonly AnswerItem[]): PdfBlock {
  const columns = items.map(listBoxLines);
  const lineCount = Math.max(...columns.map((lines) => lines.length));
  const renderRow = (cells: string[], height: number): string =>
    `<tr style="height:${height}pt">${cells.map((html) => `<td dir="auto" style="${CELL_STYLE}">${html}</td>`).join('')}</tr>`;
  const paddingRow = renderRow(
    columns.map(() => ''),
    BOX.padding,
  );
  return {
    openingHtml: `<table style="${TABLE_STYLE}">${paddingRow}`,
    closingHtml: `${paddingRow}</table>`,
    frameHeight: BOX.marginTop + 2 * (BOX.padding + BOX.borderWidth),
    lines: Array.from({ length: lineCount }, (_, index) => ({
      html: renderRow(
        columns.map((lines) => lines[index] ?? ''),
        BOX.lineHeight,
      ),
      height: BOX.lineHeight,
    })),
    keepsWithNext: false,
  };
}

function buildItemBlocks({ label, texts, skillNote }: AnswerItem): PdfBlock[] {
  return [
    ...buildTextBlocks('label', label),
    ...buildTextBlocks(texts.length > 1 ? 'bullet' : 'body', texts.join('\n')),
    ...(skillNote ? buildTextBlocks('bullet', skillNote) : []),
  ];
}

function buildHeadedBlocks(heading: string, text: string): PdfBlock[] {
  return [...buildTextBlocks('heading', heading), ...buildTextBlocks('body', text)];
}

function convertResultBlock(block: ResultBlock): PdfBlock[] {
  switch (block.layout) {
    case 'advice': {
      const prefix = block.skillId ? `${i18n.t('worksheets:result.nextSkill')}: ` : '';
      return buildHeadedBlocks(prefix + block.title, block.text);
    }
    case 'change': {
      const [before, after] = [block.before, block.after].map(formatWorksheetRating);
      return buildHeadedBlocks(
        block.title,
        i18n.t('worksheets:result.changeText', { before, after }),
      );
    }
    case 'score': {
      const { count, title, text } = describeScore(block);
      return buildHeadedBlocks(title, `${count}. ${text}`);
    }
    case 'boxes':
      return pairItems(block.items).map(buildBoxRowBlock);
    case 'timeline':
      return block.items.flatMap((item, index) =>
        buildItemBlocks({ ...item, label: `${index + 1}. ${item.label}` }),
      );
    default:
      return [
        ...(block.title ? buildTextBlocks('heading', block.title) : []),
        ...block.items.flatMap(buildItemBlocks),
      ];
  }
}

/** Prints a worksheet or chain in its result's layout, and any other journal entry from its body. */
export function buildEntryPdfBlocks(entry: JournalEntry): PdfBlock[] {
  const result = readResult(entry);
  const title = getFullTitle(entry);
  if (!result) return buildJournalBlocks({ ...entry, title });
  return [
    ...buildJournalBlocks({ ...entry, title, body: '' }),
    ...buildResultBlocks(result.worksheet, result.answers).flatMap(convertResultBlock),
  ];
}
