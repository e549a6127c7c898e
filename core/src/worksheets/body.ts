import { convertHtmlToText, convertTextToHtml } from '../journal/html';
import type { WorksheetAnswers } from './answers';
import type { Worksheet, WorksheetStep } from './definition';
import { formatWorksheetRating, listAnswerItems } from './items';
import { MAX_WORKSHEET_RATING, splitLines } from './steps';

const BULLET = '• ';

function listBodyLines(step: WorksheetStep, answers: WorksheetAnswers): string[] {
  const hasBullets = step.type === 'list' || (step.type === 'choice' && step.isMultiple);
  return listAnswerItems(step, answers[step.id]).flatMap(({ label, texts, skillNote }) => {
    if (step.type === 'links') return [`${label}: ${texts[0]}`, ...(skillNote ? [skillNote] : [])];
    return hasBullets ? texts.map((text) => BULLET + text) : texts;
  });
}

/** Returns a journal body with a heading per answer and a block per line, which is the unit of a merge. */
export function renderWorksheetBody(worksheet: Worksheet, answers: WorksheetAnswers): string {
  return worksheet.steps
    .filter((step) => step.id in answers)
    .map(
      (step) =>
        convertTextToHtml(step.label, 'h3') +
        convertTextToHtml(listBodyLines(step, answers).join('\n')),
    )
    .join('');
}

/** Returns the lines of `step` that nobody typed. A merged body can keep one whose answer lost. */
function listGeneratedLines(step: WorksheetStep): string[] {
  if (step.type === 'choice') return [step.label, ...step.options.map(({ label }) => label)];
  if (step.type !== 'rating') return [step.label];
  const ratings = Array.from({ length: MAX_WORKSHEET_RATING + 1 }, (_, rating) => rating);
  return [step.label, ...ratings.map(formatWorksheetRating)];
}

/** The rich text editor rewrites white space, even in lines that the user did not touch. */
function normalizeLine(line: string): string {
  return line.replaceAll(BULLET, '').replace(/\s+/g, ' ');
}

/** Returns the lines of `body` that `answers` do not account for: those typed in a text editor. */
export function listAddedLines(
  worksheet: Worksheet,
  answers: WorksheetAnswers,
  body: string,
): string[] {
  const knownLines = new Set(
    worksheet.steps
      .flatMap((step) => [...listGeneratedLines(step), ...listBodyLines(step, answers)])
      .flatMap(splitLines)
      .map(normalizeLine),
  );
  return splitLines(convertHtmlToText(body)).filter((line) => !knownLines.has(normalizeLine(line)));
}
