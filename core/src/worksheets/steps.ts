import type { ChainLink, WorksheetAnswer, WorksheetAnswers } from './answers';
import type { Conditions, Worksheet, WorksheetStep } from './definition';

export const MAX_WORKSHEET_RATING = 5;
/** Characters in one step, over all of its items or links. */
export const MAX_WORKSHEET_ANSWER_LENGTH = 5_000;
export const MAX_WORKSHEET_ITEM_COUNT = 40;

/** The last step of every worksheet. It holds what was typed into the entry's body in a text editor. */
export const ADDED_TEXT_STEP_ID = 'addedText';

export function getChosenOptionIds(answer: WorksheetAnswer | undefined): string[] {
  return answer?.type === 'choice' ? answer.optionIds : [];
}

export function getChainLinks(answer: WorksheetAnswer | undefined): ChainLink[] {
  return answer?.type === 'links' ? answer.links : [];
}

export function areConditionsMet(
  { when = {}, unless = {} }: Conditions,
  answers: WorksheetAnswers,
): boolean {
  const isMatch = ([stepId, optionIds]: [string, string[]]): boolean =>
    getChosenOptionIds(answers[stepId]).some((optionId) => optionIds.includes(optionId));
  return Object.entries(when).every(isMatch) && !Object.entries(unless).some(isMatch);
}

/** Returns the steps on the branch that `answers` select. An answer off that branch selects nothing. */
export function listActiveSteps(worksheet: Worksheet, answers: WorksheetAnswers): WorksheetStep[] {
  const activeSteps: WorksheetStep[] = [];
  const activeAnswers: WorksheetAnswers = {};
  for (const step of worksheet.steps) {
    const answer = answers[step.id];
    const isActive =
      step.id === ADDED_TEXT_STEP_ID ? answer !== undefined : areConditionsMet(step, activeAnswers);
    if (!isActive) continue;
    activeSteps.push(step);
    if (answer) activeAnswers[step.id] = answer;
  }
  return activeSteps;
}

export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Trims `answer` and drops its blank items. Returns undefined if nothing remains. */
export function normalizeWorksheetAnswer(
  answer: WorksheetAnswer | undefined,
): WorksheetAnswer | undefined {
  switch (answer?.type) {
    case 'text': {
      const text = answer.text.trim();
      return text === '' ? undefined : { ...answer, text };
    }
    case 'list': {
      const items = answer.items.flatMap(splitLines);
      return items.length === 0 ? undefined : { ...answer, items };
    }
    case 'links': {
      const links = answer.links
        .map((link) => ({ ...link, text: link.text.trim() }))
        .filter((link) => link.text !== '');
      return links.length === 0 ? undefined : { ...answer, links };
    }
    case 'choice':
      return answer.optionIds.length === 0 ? undefined : answer;
    default:
      return answer;
  }
}

/** Returns what finishing saves: the normalized answers of the active steps, in step order. */
export function pickFinalAnswers(
  worksheet: Worksheet,
  answers: WorksheetAnswers,
): WorksheetAnswers {
  return Object.fromEntries(
    listActiveSteps(worksheet, answers).flatMap((step) => {
      const answer = normalizeWorksheetAnswer(answers[step.id]);
      return answer ? [[step.id, answer]] : [];
    }),
  );
}

/** Returns the texts that the user typed into `answer`. */
export function listTypedTexts(answer: WorksheetAnswer | undefined): string[] {
  switch (answer?.type) {
    case 'text':
      return [answer.text];
    case 'list':
      return answer.items;
    case 'links':
      return answer.links.map((link) => link.text);
    default:
      return [];
  }
}

export function getAnswerLength(answer: WorksheetAnswer | undefined): number {
  return listTypedTexts(normalizeWorksheetAnswer(answer)).join('').length;
}

/** Returns the steps with typed text that finishing leaves out, because they are on another branch. */
export function listAbandonedSteps(
  worksheet: Worksheet,
  answers: WorksheetAnswers,
): WorksheetStep[] {
  const activeSteps = listActiveSteps(worksheet, answers);
  return worksheet.steps.filter(
    (step) => !activeSteps.includes(step) && getAnswerLength(answers[step.id]) > 0,
  );
}
