import type { WorksheetAnswer, WorksheetAnswers } from './answers';
import type {
  AdviceSection,
  AnswerLayout,
  ChangeSection,
  ScoreSection,
  Worksheet,
  WorksheetSection,
} from './definition';
import { listAnswerItems, type AnswerItem } from './items';
import { areConditionsMet, getChosenOptionIds, pickFinalAnswers } from './steps';

export interface AnswersBlock {
  layout: AnswerLayout;
  title?: string;
  /** Only `boxes` keeps a skipped step, as an item without texts, so that each box stays in position. */
  items: AnswerItem[];
}

export interface ChangeBlock {
  layout: 'change';
  title: string;
  before: number;
  after: number;
  stepIds: string[];
}

export interface ScoreBlock {
  layout: 'score';
  yesCount: number;
  answeredCount: number;
  questionCount: number;
  /** Undefined until every question is answered, because a skipped one is not a "no". */
  band: { title: string; text: string } | undefined;
}

/** One part of a result, in plain text. The screen and the PDF draw the same blocks. */
export type ResultBlock = AnswersBlock | AdviceSection | ChangeBlock | ScoreBlock;

function getRating(answer: WorksheetAnswer | undefined): number | undefined {
  return answer?.type === 'rating' ? answer.rating : undefined;
}

function buildChangeBlock(
  { title, titleStepId, beforeStepId, afterStepId }: ChangeSection,
  answers: WorksheetAnswers,
  items: readonly AnswerItem[],
): ChangeBlock | undefined {
  const before = getRating(answers[beforeStepId]);
  const after = getRating(answers[afterStepId]);
  if (before === undefined || after === undefined) return undefined;
  return {
    layout: 'change',
    title: items.find(({ stepId }) => stepId === titleStepId)?.texts.join(', ') ?? title,
    before,
    after,
    stepIds: [beforeStepId, afterStepId, ...(titleStepId ? [titleStepId] : [])],
  };
}

function buildScoreBlock({ stepIds, bands }: ScoreSection, answers: WorksheetAnswers): ScoreBlock {
  const optionIds = stepIds.flatMap((stepId) => getChosenOptionIds(answers[stepId]).slice(0, 1));
  const yesCount = optionIds.filter((optionId) => optionId === 'yes').length;
  const isComplete = optionIds.length === stepIds.length;
  return {
    layout: 'score',
    yesCount,
    answeredCount: optionIds.length,
    questionCount: stepIds.length,
    band: isComplete ? bands.filter(({ minCount }) => yesCount >= minCount).pop() : undefined,
  };
}

function listShownStepIds(block: ResultBlock): string[] {
  if (block.layout === 'change') return block.stepIds;
  return 'items' in block ? block.items.map(({ stepId }) => stepId) : [];
}

/** Lays out `answers` by the worksheet's sections. Every answer is in at least one block. */
export function buildResultBlocks(worksheet: Worksheet, answers: WorksheetAnswers): ResultBlock[] {
  const items = worksheet.steps.flatMap((step) => listAnswerItems(step, answers[step.id]));

  function listStepItems(stepId: string, layout: AnswerLayout): AnswerItem[] {
    if (stepId in answers || layout !== 'boxes')
      return items.filter((item) => item.stepId === stepId);
    const step = worksheet.steps.find(({ id }) => id === stepId);
    return step ? [{ stepId, label: step.label, texts: [] }] : [];
  }

  function buildBlock(section: WorksheetSection): ResultBlock | undefined {
    if (section.layout === 'advice') return section;
    if (section.layout === 'change') return buildChangeBlock(section, answers, items);
    if (section.layout === 'score') return buildScoreBlock(section, answers);
    const { layout, title } = section;
    const sectionItems = section.items.flatMap((appearance) =>
      listStepItems(appearance.stepId, layout).map((item) => ({ ...item, ...appearance })),
    );
    const hasAnswer = sectionItems.some(({ texts }) => texts.length > 0);
    return hasAnswer ? { layout, title, items: sectionItems } : undefined;
  }

  // A merge of two phones' edits can leave answers on two branches. Only the active one selects advice.
  const activeAnswers = pickFinalAnswers(worksheet, answers);
  const blocks = worksheet.resultSections
    .filter((section) => areConditionsMet(section, activeAnswers))
    .flatMap((section) => buildBlock(section) ?? []);
  const shownStepIds = blocks.flatMap(listShownStepIds);
  const otherItems = items.filter(({ stepId }) => !shownStepIds.includes(stepId));
  return otherItems.length > 0 ? [...blocks, { layout: 'answers', items: otherItems }] : blocks;
}

/** Returns the rows of a `boxes` block, which has two columns. */
export function pairItems(items: readonly AnswerItem[]): AnswerItem[][] {
  return items.flatMap((_, index) => (index % 2 === 0 ? [items.slice(index, index + 2)] : []));
}
