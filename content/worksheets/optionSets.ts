import type { WorksheetOption } from '@midpath/core';
import { EMOTIONS } from '../lessons';

/** Options that several worksheets share. A choice step's `options` can be one of these names. */
export const OPTION_SETS: Record<string, WorksheetOption[]> = {
  yesNo: [
    { id: 'yes', label: 'Yes' },
    { id: 'no', label: 'No' },
  ],
  emotions: EMOTIONS.map(({ id, name, fitsWhen, urge, opposite, effectiveAction }) => ({
    id,
    label: name,
    notes: {
      fitsWhen: `When it fits: ${fitsWhen}`,
      urge: `Its usual urge: ${urge}`,
      opposite: opposite
        ? `Its usual opposite: ${opposite.action}`
        : `It needs no opposite. ${effectiveAction}`,
    },
  })),
};
