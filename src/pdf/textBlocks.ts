import { escapeHtml } from '@midpath/core';
import type { PdfBlock } from './paginateBlocks';
import { CONTENT_WIDTH } from './paper';
import { wrapText } from './wrapText';

const BOLD_WIDTH_RATIO = 1.1;
const BULLET_INDENT = 14;

/** Lengths are in CSS points. */
const TEXT_STYLES = {
  title: { fontSize: 16, lineHeight: 20, marginTop: 16, isBold: true, keepsWithNext: true },
  heading: { fontSize: 11, lineHeight: 15, marginTop: 11, isBold: true, keepsWithNext: true },
  overline: { fontSize: 8, lineHeight: 14, marginTop: 13, isBold: true, keepsWithNext: true },
  label: { fontSize: 10, lineHeight: 14, marginTop: 6, isBold: true, keepsWithNext: true },
  body: { fontSize: 10, lineHeight: 14, marginTop: 1, isBold: false, keepsWithNext: false },
  bullet: { fontSize: 10, lineHeight: 14, marginTop: 2, isBold: false, keepsWithNext: false },
  caption: { fontSize: 8, lineHeight: 11, marginTop: 3, isBold: false, keepsWithNext: false },
};

export type PdfTextStyle = keyof typeof TEXT_STYLES;

export function buildTextCss(): string {
  const rules = Object.entries(TEXT_STYLES).map(
    ([name, { fontSize, lineHeight, marginTop, isBold }]) => `p.${name} {
      margin-top: ${marginTop}pt;
      font-size: ${fontSize}pt;
      font-weight: ${isBold ? 700 : 400};
      line-height: ${lineHeight}pt;
      white-space: pre-wrap;
    }`,
  );
  return `${rules.join('')}
    p.bullet { display: list-item; margin-inline-start: ${BULLET_INDENT}pt; }
    p.overline { padding-left: 4pt; background: #e8e8e8; letter-spacing: 0.5pt; }
    p.caption { color: #444; }`;
}

/** Returns a block for each paragraph of the plain `text`. */
export function buildTextBlocks(style: PdfTextStyle, text: string): PdfBlock[] {
  const { fontSize, lineHeight, marginTop, isBold, keepsWithNext } = TEXT_STYLES[style];
  const width = CONTENT_WIDTH - (style === 'bullet' ? BULLET_INDENT : 0);
  const maxWidth = width / fontSize / (isBold ? BOLD_WIDTH_RATIO : 1);
  return text.split(/\r?\n/).map((paragraph) => ({
    openingHtml: `<p class="${style}" dir="auto">`,
    closingHtml: '</p>',
    frameHeight: marginTop,
    lines: wrapText(paragraph, maxWidth).map((line) => ({
      html: escapeHtml(line) || '<br>',
      height: lineHeight,
    })),
    keepsWithNext,
  }));
}

/** Keeps `blocks` on one page with the block that follows them. */
export function keepWithNext(blocks: readonly PdfBlock[]): PdfBlock[] {
  return blocks.map((block) => ({ ...block, keepsWithNext: true }));
}
