import type { ChainLink, WorksheetAnswer } from './answers';
import type { ItemAppearance, LinksStep, WorksheetOption, WorksheetStep } from './definition';
import { getChosenOptionIds, listTypedTexts, MAX_WORKSHEET_RATING } from './steps';

/** An answer, or one link of a chain, as plain text under a label. */
export interface AnswerItem extends ItemAppearance {
  stepId: string;
  label: string;
  /** More than one is shown as a bulleted list. */
  texts: string[];
  isQuote?: boolean;
  /** The alternative skill of a link, with its lead-in. */
  skillNote?: string;
}

export function formatWorksheetRating(rating: number): string {
  return `${rating}/${MAX_WORKSHEET_RATING}`;
}

export function listChosenOptions(
  step: WorksheetStep,
  answer: WorksheetAnswer | undefined,
): WorksheetOption[] {
  const optionIds = getChosenOptionIds(answer);
  return step.type === 'choice' ? step.options.filter(({ id }) => optionIds.includes(id)) : [];
}

export function buildLinkItem(step: LinksStep, { kind, text, skill }: ChainLink): AnswerItem {
  const option = step.options.find(({ id }) => id === kind);
  return {
    stepId: step.id,
    label: option?.label ?? step.linkLabel,
    icon: option?.icon,
    tone: option?.tone,
    texts: [text],
    skillNote: skill ? `${step.skillLabel}: ${skill.name}` : undefined,
  };
}

/** Returns one item for a normalized answer, one for each link of a links answer, and none if skipped. */
export function listAnswerItems(
  step: WorksheetStep,
  answer: WorksheetAnswer | undefined,
): AnswerItem[] {
  if (!answer) return [];
  if (step.type === 'links' && answer.type === 'links')
    return answer.links.map((link) => buildLinkItem(step, link));

  const item = { stepId: step.id, label: step.label };
  if (answer.type === 'rating') return [{ ...item, texts: [formatWorksheetRating(answer.rating)] }];
  if (answer.type === 'choice')
    return [{ ...item, texts: listChosenOptions(step, answer).map(({ label }) => label) }];
  return [
    { ...item, texts: listTypedTexts(answer), isQuote: step.type === 'text' && step.isQuote },
  ];
}
