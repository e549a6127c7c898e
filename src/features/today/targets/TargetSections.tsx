import {
  getTargetGroup,
  MAX_TARGET_RATING,
  TARGET_GROUPS,
  type DayItem,
  type TargetGroup,
  type TargetItem,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RatingRow, Separator, useIsRowStacked, VStack } from '@/components/ui';
import { useSaveAnswer } from '@/hooks';
import { useAppSelector } from '@/store';
import { TARGET_GROUP_TONES } from '@/theme';
import { ChangedItemNote } from '../fields/ChangedItemNote';
import { StarterSection } from '../sections/StarterSection';
import { ROW_CARD_STYLE } from '../sections/styles';
import { selectTargetAnswer, selectTargetItems } from '../selectors';
import { useDayItems } from '../useDayItems';
import { ActedQuestion } from './ActedQuestion';
import { RestAreZeroButton } from './RestAreZeroButton';

/** One card per group that has targets: urges and behaviors, emotions, and thoughts. */
export function TargetSections({ date }: { date: string }): ReactElement {
  const dayItems = useDayItems(['targets', 'entryTargets'], selectTargetItems, date);
  if (dayItems.length === 0) return <StarterSection section="targets" />;
  return (
    <>
      {TARGET_GROUPS.map((group) => (
        <TargetGroupCard
          key={group}
          date={date}
          group={group}
          dayItems={dayItems.filter(({ item }) => getTargetGroup(item) === group)}
        />
      ))}
    </>
  );
}

interface TargetGroupCardProps {
  date: string;
  group: TargetGroup;
  dayItems: DayItem<TargetItem>[];
}

function TargetGroupCard({ date, group, dayItems }: TargetGroupCardProps): ReactElement | null {
  const { t } = useTranslation(['today', 'cardItems']);
  // Where rows are stacked, only the shortest title leaves room for the suffix.
  const hasTitleSuffix = !useIsRowStacked() || group === 'urges';
  if (dayItems.length === 0) return null;

  const title = t(`cardItems:groups.${group}`);
  const targets = dayItems.map(({ item }) => item);
  const behaviors = targets.filter(({ kind }) => kind === 'behaviour');
  return (
    <Card
      title={title}
      titleSuffix={hasTitleSuffix ? t('targets.titleSuffix') : undefined}
      accessory={<RestAreZeroButton date={date} groupName={title} targets={targets} />}
      style={ROW_CARD_STYLE}
    >
      <VStack>
        {dayItems.map((dayItem) => (
          <TargetRow key={dayItem.item.id} date={date} {...dayItem} />
        ))}
      </VStack>
      {behaviors.length > 0 && (
        <>
          <Separator />
          <ActedQuestion date={date} behaviors={behaviors} />
        </>
      )}
    </Card>
  );
}

function TargetRow({
  date,
  item: target,
  changedItem,
}: DayItem<TargetItem> & { date: string }): ReactElement {
  const { t } = useTranslation('today');
  const saveAnswer = useSaveAnswer(date);
  const rating = useAppSelector(
    (state) => selectTargetAnswer(state, date, target.id)?.rating ?? null,
  );
  const { label } = target;
  return (
    <>
      <RatingRow
        label={label}
        tone={TARGET_GROUP_TONES[getTargetGroup(target)]}
        maxRating={MAX_TARGET_RATING}
        value={rating}
        getRatingLabel={(value) => t('targets.rating', { label, rating: value })}
        onChange={(value) => saveAnswer({ type: 'target', target, changes: { rating: value } })}
      />
      {changedItem && <ChangedTargetNote date={date} target={target} changedItem={changedItem} />}
    </>
  );
}

function ChangedTargetNote({
  target,
  ...props
}: {
  date: string;
  target: TargetItem;
  changedItem: TargetItem;
}): ReactElement | null {
  const answer = useAppSelector((state) => selectTargetAnswer(state, props.date, target.id));
  if (!answer) return null;
  const { rating, acted, count } = answer;
  return (
    <ChangedItemNote
      {...props}
      recordedLabel={target.label}
      recordedAnswer={{ type: 'target', target, changes: { rating, acted, count } }}
      emptyAnswer={{ type: 'target', target, changes: { rating: null, acted: null, count: null } }}
    />
  );
}
