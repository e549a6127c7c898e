import { getEntryItemId, type ActivityItem, type DayItem } from '@midpath/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui';
import { useSaveAnswer } from '@/hooks';
import { formatActivityValue } from '@/i18n';
import { selectRow, useAppSelector } from '@/store';
import { ChangedItemNote } from '../fields/ChangedItemNote';
import { StepperRow } from '../fields/StepperRow';
import { YesNoRow } from '../fields/YesNoRow';
import { useLastDuration } from './useLastDuration';

/** Where an activity's stepper starts before it has any answer, in minutes, if not at 0. */
const START_VALUES: Record<string, number> = { sleep: 7 * 60 };

export function ActivityRow({
  date,
  item,
  changedItem,
}: DayItem<ActivityItem> & { date: string }): ReactElement {
  const { t } = useTranslation('today');
  const saveAnswer = useSaveAnswer(date);
  const value = useAppSelector(
    (state) => selectRow(state, 'entryActivities', getEntryItemId(date, item.id))?.value ?? null,
  );
  // Emptying the field clears the answer, which would otherwise replace the row with `changedItem` mid-edit.
  const [typedActivity, setTypedActivity] = useState<ActivityItem | null>(null);
  const activity = typedActivity ?? item;
  const { label } = activity;

  function saveValue(newValue: number | null, { isTyped = false } = {}): void {
    setTypedActivity(isTyped && (changedItem || typedActivity) ? activity : null);
    void saveAnswer({ type: 'activity', activity, value: newValue });
  }

  return (
    <>
      {activity.unit === 'toggle' ? (
        <YesNoRow
          label={label}
          yesLabel={t('activities.yes', { label })}
          noLabel={t('activities.no', { label })}
          value={value === null ? null : value > 0}
          onChange={(answer) => saveValue(answer === null ? null : Number(answer))}
        />
      ) : (
        <DurationRow
          date={date}
          activity={activity}
          value={value}
          onChange={saveValue}
          onBlur={() => setTypedActivity(null)}
        />
      )}
      {changedItem && !typedActivity && (
        <ChangedItemNote
          date={date}
          recordedLabel={label}
          changedItem={changedItem}
          recordedAnswer={{ type: 'activity', activity, value }}
          emptyAnswer={{ type: 'activity', activity, value: null }}
        />
      )}
    </>
  );
}

interface DurationRowProps extends Pick<
  ComponentProps<typeof StepperRow>,
  'value' | 'onChange' | 'onBlur'
> {
  date: string;
  activity: ActivityItem;
}

function DurationRow({ date, activity, ...stepperProps }: DurationRowProps): ReactElement {
  const { t } = useTranslation('today');
  const lastValue = useLastDuration(date, activity.id);
  const quantity = activity.displayUnit ?? 'minutes';
  const names = {
    label: activity.label,
    value: formatActivityValue({ ...activity, value: lastValue }),
  };
  return (
    <StepperRow
      title={activity.label}
      caption={
        stepperProps.value === null &&
        lastValue !== null && (
          <TextButton
            label={t('activities.repeat', names)}
            aria-label={t('activities.repeatLabel', names)}
            onPress={() => stepperProps.onChange(lastValue, { isTyped: false })}
          />
        )
      }
      itemLabel={activity.label}
      fieldLabel={t(`activities.${quantity}`, names)}
      quantity={quantity}
      startValue={quantity === 'hours' ? (lastValue ?? START_VALUES[activity.id]) : 0}
      {...stepperProps}
    />
  );
}
