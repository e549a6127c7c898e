import {
  convertDaylioEntries,
  findDaylioColumn,
  listDaylioNames,
  readDaylioEntries,
  suggestDaylioChoices,
  type CsvTable,
  type KnownItems,
} from '@midpath/core';
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityChoices } from './ActivityChoices';
import { MoodChoices } from './MoodChoices';
import { StepSequence, type FileProps } from './StepSequence';
import { useDateOrderStep } from './useDateOrderStep';

export function DaylioSteps({
  table,
  knownItems,
  ...fileProps
}: FileProps & { table: CsvTable; knownItems: KnownItems }): ReactElement {
  const { dateOrder, dateStep } = useDateOrderStep(table, findDaylioColumn(table, 'full date'));
  const entries = useMemo(() => readDaylioEntries(table, dateOrder), [table, dateOrder]);
  const { moods, activities } = useMemo(() => listDaylioNames(entries.entries), [entries]);
  const [initialChoices] = useState(suggestDaylioChoices);
  const [choices, setChoices] = useState(initialChoices);

  const moodChoices = (
    <MoodChoices
      names={moods}
      moodsByKey={choices.moodsByKey}
      onChange={(moodsByKey) => setChoices({ ...choices, moodsByKey })}
    />
  );
  const activityChoices = (
    <ActivityChoices
      names={activities}
      excludedKeys={choices.excludedActivityKeys}
      onChange={(excludedActivityKeys) => setChoices({ ...choices, excludedActivityKeys })}
    />
  );
  return (
    <StepSequence
      steps={[
        dateStep,
        moods.length > 0 && { name: 'moods', isComplete: true, content: moodChoices },
        activities.length > 0 && { name: 'activities', isComplete: true, content: activityChoices },
      ]}
      hasChanges={choices !== initialChoices}
      buildContent={() => convertDaylioEntries(entries, choices, knownItems)}
      {...fileProps}
    />
  );
}
