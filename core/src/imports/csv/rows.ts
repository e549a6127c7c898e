import Papa from 'papaparse';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

interface ParsedRows {
  rows: CsvRow[];
  /** True if the text goes on past `maxRowCount` rows. */
  isTruncated: boolean;
  /** The line of the first row whose quotes do not pair up. */
  malformedLineNumber: number | undefined;
}

/** Papa reads `a, "b, c"` as three cells, because it expects a quote directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

function countLineBreaks(cells: readonly string[]): number {
  const text = cells.join('');
  return text.includes('\n') ? text.split('\n').length - 1 : 0;
}

/** Returns the rows of `text` that are not empty. Its line ends must be `\n`. */
export function parseCsvRows(text: string, delimiter: string, maxRowCount: number): ParsedRows {
  const { data, errors } = Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: maxRowCount + 1,
    // The fast mode splits the whole text before it applies `preview`.
    fastMode: false,
  });
  let nextLineNumber = 1;
  const rows = data.map((cells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += 1 + countLineBreaks(cells);
    return { lineNumber, cells };
  });
  return {
    rows: rows.filter(({ cells }) => cells.some((cell) => cell.trim() !== '')),
    isTruncated: data.length > maxRowCount,
    malformedLineNumber: errors[0] && rows[errors[0].row ?? 0]?.lineNumber,
  };
}
