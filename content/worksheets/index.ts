import { ADDED_TEXT_STEP_ID, type TextStep, type Worksheet } from '@midpath/core';
import analyses from './analyses.json';
import distressTolerance from './distressTolerance.json';
import emotionRegulation from './emotionRegulation.json';
import interpersonalEffectiveness from './interpersonalEffectiveness.json';
import mindfulness from './mindfulness.json';
import { OPTION_SETS } from './optionSets';

const ADDED_TEXT_STEP: TextStep = {
  id: ADDED_TEXT_STEP_ID,
  type: 'text',
  question: 'What else did you write?',
  label: 'Also written',
  hint: 'This was typed into the entry on another phone. You can keep it, change it or clear it.',
};

// A test validates the files, so the app does not.
export const WORKSHEETS = [
  ...mindfulness,
  ...distressTolerance,
  ...emotionRegulation,
  ...interpersonalEffectiveness,
  ...analyses,
].map((worksheet) => ({
  ...worksheet,
  steps: [
    ...worksheet.steps.map((step) =>
      'options' in step && typeof step.options === 'string'
        ? { ...step, options: OPTION_SETS[step.options] }
        : step,
    ),
    ADDED_TEXT_STEP,
  ],
})) as Worksheet[];

export function findWorksheet(worksheetId: string | null): Worksheet | undefined {
  return WORKSHEETS.find(({ id }) => id === worksheetId);
}

/** Returns the worksheets that a lesson offers, starting with those written for its skill. */
export function listSkillWorksheets(skillId: string): Worksheet[] {
  return WORKSHEETS.filter(({ skillIds }) => skillIds.includes(skillId)).sort(
    (left, right) => left.skillIds.indexOf(skillId) - right.skillIds.indexOf(skillId),
  );
}

/** For an id that the app itself supplies. A stored id can be unknown, and needs `findWorksheet`. */
export function getWorksheet(worksheetId: string): Worksheet {
  const worksheet = findWorksheet(worksheetId);
  if (!worksheet) throw new RangeError(`no worksheet has worksheetId=${worksheetId}`);
  return worksheet;
}
