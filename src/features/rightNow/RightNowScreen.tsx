import { HOUR_MS, type RightNowOption, type RightNowSubject } from '@midpath/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Card, EmptyState, Separator } from '@/components/ui';
import { useClockValue, useRefresh, useResumeAfter } from '@/hooks';
import { useServices } from '@/services';
import { CardStatus } from './CardStatus';
import { FollowUpStep } from './FollowUpStep';
import { formatCurrentTime } from './formatCurrentTime';
import { NoteLineButton } from './NoteLineButton';
import { StrengthRow } from './StrengthRow';
import { SubjectPicker } from './SubjectPicker';
import { SuggestionList } from './SuggestionList';
import type { Suggestion } from './useBuildSuggestion';
import { useCardRatings } from './useCardRatings';

const COLLECTIONS = [
  'users',
  'diaryEntries',
  'entryTargets',
  'entrySkills',
  'journalEntries',
] as const;

/** After an hour in the background, the earlier answers are no longer about now, so it starts again. */
export function RightNowScreen(): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  useResumeAfter(HOUR_MS, () => setRestartCount(restartCount + 1));
  return <RightNowSteps key={restartCount} />;
}

function RightNowSteps(): ReactElement {
  const { t } = useTranslation('rightNow');
  const services = useServices();
  const time = useClockValue(() => formatCurrentTime(services));
  const card = useCardRatings();
  const [subject, setSubject] = useState<RightNowSubject | null>(null);
  const [strength, setStrength] = useState<number | null>(null);
  const [triedOptions, setTriedOptions] = useState<RightNowOption[]>([]);
  const [finishedSuggestion, setFinishedSuggestion] = useState<Suggestion | null>(null);
  const runningSuggestion = useRef<Suggestion>(null);
  useRefresh(COLLECTIONS);

  // An exercise opens above this screen, so regaining focus means that it has ended.
  useFocusEffect(
    useCallback(() => {
      if (runningSuggestion.current) setFinishedSuggestion(runningSuggestion.current);
      runningSuggestion.current = null;
    }, []),
  );

  function selectSubject(value: RightNowSubject | null): void {
    setSubject(value);
    setStrength(null);
  }

  function selectStrength(value: number): void {
    setStrength(value);
    if (subject?.target) void card.raiseRating(subject.target, value);
  }

  function startSuggestion(suggestion: Suggestion): void {
    runningSuggestion.current = suggestion;
    suggestion.startExercise();
  }

  if (subject && finishedSuggestion) {
    return (
      <FollowUpStep
        subject={subject}
        previousStrength={strength}
        suggestion={finishedSuggestion}
        card={card}
        onTryAnother={(currentStrength) => {
          setStrength(currentStrength);
          setTriedOptions([...triedOptions, finishedSuggestion.option]);
          setFinishedSuggestion(null);
        }}
      />
    );
  }

  const promptName = subject ? 'strength' : 'subject';
  return (
    <StackScreen
      backIcon="close"
      overline={t('overline', { time })}
      title={t('title')}
      footer={<CardStatus card={card} target={subject?.target ?? null} />}
    >
      <Card>
        <SubjectPicker subject={subject} onChange={selectSubject} />
        {subject && <Separator />}
        {subject && <StrengthRow subject={subject} strength={strength} onChange={selectStrength} />}
      </Card>
      {subject && (
        <SuggestionList {...{ subject, strength, triedOptions }} onStart={startSuggestion} />
      )}
      {strength === null && !subject?.isLifeThreatening && (
        <EmptyState
          icon="compass-outline"
          palette="sky"
          title={t(`prompts.${promptName}.title`)}
          message={t(`prompts.${promptName}.message`)}
        />
      )}
      {subject && strength !== null && !card.isCardDeleted && (
        <NoteLineButton date={card.date} context={`${subject.label} ${strength}`} />
      )}
    </StackScreen>
  );
}
