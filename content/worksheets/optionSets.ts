import type { WorksheetOption } from '@midpath/core';

/** Options that several worksheets share. A choice step's `options` can be one of these names. */
export const OPTION_SETS: Record<string, WorksheetOption[]> = {
  yesNo: [
    { id: 'yes', label: 'Yes' },
    { id: 'no', label: 'No' },
  ],
  emotions: [
    { id: 'fear', label: 'Fear' },
    { id: 'anger', label: 'Anger' },
    { id: 'sadness', label: 'Sadness' },
    { id: 'shame', label: 'Shame' },
    { id: 'guilt', label: 'Guilt' },
    { id: 'envy', label: 'Envy' },
    { id: 'jealousy', label: 'Jealousy' },
    { id: 'disgust', label: 'Disgust' },
    { id: 'love', label: 'Love' },
    { id: 'happiness', label: 'Happiness' },
  ],
};
