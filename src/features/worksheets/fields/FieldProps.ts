import type { ChainLink, LinksStep, WorksheetAnswer, WorksheetStep } from '@midpath/core';

export interface FieldProps<Step extends WorksheetStep> {
  step: Step;
  answer: WorksheetAnswer | undefined;
  onChange: (answer: WorksheetAnswer | undefined) => void;
}

export interface LinksFieldProps {
  step: LinksStep;
  links: ChainLink[];
  /** `computeLinks` gets the latest links, so that Undo keeps what was typed since. */
  updateLinks: (computeLinks: (links: ChainLink[]) => ChainLink[]) => void;
  updateLink: (linkId: string, changes: Partial<ChainLink>) => void;
}
