/** Option ids by the id of a choice step. A step matches if its answer has one of them. */
export type OptionPattern = Record<string, string[]>;

export interface Conditions {
  /** Every one of these steps must match. */
  when?: OptionPattern;
  /** None of these steps may match. Unlike `when`, it holds for a skipped step. */
  unless?: OptionPattern;
}

export interface ItemAppearance {
  /** An Ionicons name. */
  icon?: string;
  /** A letter of the skill's acronym, shown instead of `icon`. */
  letter?: string;
  tone?: 'accent' | 'emotion' | 'info' | 'success';
}

export interface WorksheetOption extends ItemAppearance {
  id: string;
  label: string;
  description?: string;
  /** Texts that a later step can show for this option, by its `noteName`. */
  notes?: Record<string, string>;
}

interface StepBase extends Conditions {
  id: string;
  question: string;
  /** The answer's heading in the form, the result and the journal body. */
  label: string;
  hint: string;
  example?: string;
  /** The earlier answers that the question builds on. */
  recallStepIds?: string[];
  /** Selects one of the `notes` of a recalled option. */
  noteName?: string;
}

export interface TextStep extends StepBase {
  type: 'text';
  /** The answer is words to say or think, and is set as a quotation. */
  isQuote?: boolean;
  /** A links step whose links can each take a skill on this step. */
  linksStepId?: string;
}

export interface ListStep extends StepBase {
  type: 'list';
}

export interface ChoiceStep extends StepBase {
  type: 'choice';
  options: WorksheetOption[];
  isMultiple?: boolean;
}

export interface RatingStep extends StepBase {
  type: 'rating';
  lowLabel: string;
  highLabel: string;
}

export interface LinksStep extends StepBase {
  type: 'links';
  /** One option for each of `CHAIN_LINK_KINDS`. */
  options: WorksheetOption[];
  /** Names a link without a kind. */
  linkLabel: string;
  /** Precedes the name of a link's skill. */
  skillLabel: string;
}

export type WorksheetStep = TextStep | ListStep | ChoiceStep | RatingStep | LinksStep;

export type AnswerLayout = 'answers' | 'boxes' | 'checklist' | 'rows' | 'statement' | 'timeline';

export interface AnswersSection extends Conditions {
  layout: AnswerLayout;
  title?: string;
  items: (ItemAppearance & { stepId: string })[];
}

/** Fixed text. With `skillId`, it recommends that skill. */
export interface AdviceSection extends Conditions {
  layout: 'advice';
  icon: string;
  title: string;
  text: string;
  skillId?: string;
}

export interface ChangeSection extends Conditions {
  layout: 'change';
  title: string;
  /** A choice step whose answer replaces `title`. */
  titleStepId?: string;
  beforeStepId: string;
  afterStepId: string;
}

/** Counts the steps answered with option `yes`, and shows the last band that the count reaches. */
export interface ScoreSection extends Conditions {
  layout: 'score';
  stepIds: string[];
  bands: { minCount: number; title: string; text: string }[];
}

export type WorksheetSection = AnswersSection | AdviceSection | ChangeSection | ScoreSection;

export interface Worksheet {
  id: string;
  title: string;
  summary: string;
  /** The lessons that offer it. Finishing offers to rate the first. */
  skillIds: string[];
  durationMinutes: number;
  /** Shown on the first step, and with the result in Crisis. */
  caution?: string;
  canPinToCrisis?: boolean;
  steps: WorksheetStep[];
  resultTitle: string;
  /** An answer that no section shows is listed after them. */
  resultSections: WorksheetSection[];
}
