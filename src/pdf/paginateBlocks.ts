export interface PdfLine {
  html: string;
  /** An upper bound, in CSS points. */
  height: number;
}

/** A paragraph or a table. Its opening and closing HTML repeat on each page that holds one of its lines. */
export interface PdfBlock {
  openingHtml: string;
  closingHtml: string;
  /** The height of the block without its lines: margins, and a table's header row. */
  frameHeight: number;
  lines: PdfLine[];
  /** True for a heading, which must not end a page. */
  keepsWithNext: boolean;
}

/** A group that needs several pages starts on the current one only if this much of it is free. */
const MIN_FREE_HEIGHT_RATIO = 0.25;

function groupBlocks(blocks: readonly PdfBlock[]): PdfBlock[][] {
  const groups: PdfBlock[][] = [];
  blocks.forEach((block, index) => {
    if (blocks[index - 1]?.keepsWithNext) groups[groups.length - 1]?.push(block);
    else groups.push([block]);
  });
  return groups;
}

function computeHeight(blocks: readonly PdfBlock[]): number {
  return blocks
    .flatMap(({ frameHeight, lines }) => [frameHeight, ...lines.map(({ height }) => height)])
    .reduce((sum, height) => sum + height, 0);
}

/** Returns the HTML of each page. A block is split only if it cannot fit on a page of its own. */
export function paginateBlocks(blocks: readonly PdfBlock[], pageHeight: number): string[] {
  const pages: string[] = [];
  let pageHtml = '';
  let freeHeight = pageHeight;

  function appendHtml(html: string, height: number): void {
    pageHtml += html;
    freeHeight -= height;
  }

  function startPage(): void {
    pages.push(pageHtml);
    pageHtml = '';
    freeHeight = pageHeight;
  }

  function appendBlock({ openingHtml, closingHtml, frameHeight, lines }: PdfBlock): void {
    appendHtml(openingHtml, frameHeight);
    for (const { html, height } of lines) {
      if (height > freeHeight) {
        appendHtml(closingHtml, 0);
        startPage();
        appendHtml(openingHtml, frameHeight);
      }
      appendHtml(html, height);
    }
    appendHtml(closingHtml, 0);
  }

  for (const group of groupBlocks(blocks)) {
    const height = computeHeight(group);
    const requiredHeight = height <= pageHeight ? height : pageHeight * MIN_FREE_HEIGHT_RATIO;
    if (requiredHeight > freeHeight) startPage();
    group.forEach(appendBlock);
  }
  return [...pages, pageHtml];
}
