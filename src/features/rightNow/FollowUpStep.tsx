import type { RightNowSubject } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { BeforeAfterRow, Button, Card, HStack, Separator, Text } from '@/components/ui';
import { UsedSkillButton } from '@/features/skillRating';
import { useAppNavigation } from '@/hooks';
import { CardStatus } from './CardStatus';
import { CrisisHelp } from './CrisisHelp';
import { NoteLineButton } from './NoteLineButton';
import { StrengthRow, SUBJECT_TONES } from './StrengthRow';
import type { Suggestion } from './useBuildSuggestion';
import type { CardRatings } from './useCardRatings';

interface FollowUpStepProps {
  subject: RightNowSubject;
  /** Null if a crisis skill was started before a strength was chosen. */
  previousStrength: number | null;
  suggestion: Suggestion;
  card: CardRatings;
  onTryAnother: (strength: number | null) => void;
}

export function FollowUpStep({
  subject,
  previousStrength,
  suggestion,
  card,
  onTryAnother,
}: FollowUpStepProps): ReactElement {
  const { t } = useTranslation(['rightNow', 'common']);
  const navigation = useAppNavigation();
  const [strength, setStrength] = useState<number | null>(null);
  const strengths = [previousStrength, strength].filter((value) => value !== null);

  function selectStrength(value: number): void {
    setStrength(value);
    if (subject.target) void card.raiseRating(subject.target, value);
  }

  function getMessage(): string {
    if (strength === null) return t('followUp.prompt');
    if (subject.builtInId === 'joy') return t('followUp.joy');
    return t(strength < (previousStrength ?? 0) ? 'followUp.lower' : 'followUp.notLower');
  }

  return (
    <StackScreen
      backIcon="close"
      overline={t('followUp.overline', { title: suggestion.title })}
      title={t('followUp.title')}
      footer={
        <>
          <CardStatus card={card} target={subject.target} />
          <HStack align="stretch" gap="sm">
            <Button
              variant="card"
              label={t('followUp.tryAnother')}
              style={{ flex: 1 }}
              onPress={() => onTryAnother(strength ?? previousStrength)}
            />
            <Button
              label={t('common:done')}
              style={{ flex: 1 }}
              onPress={() => navigation.goBack()}
            />
          </HStack>
        </>
      }
    >
      <Card>
        <BeforeAfterRow
          isLarge
          title={subject.label}
          subtitle={t('followUp.comparison')}
          before={String(previousStrength ?? '–')}
          after={String(strength ?? '–')}
          tone={SUBJECT_TONES[subject.group]}
        />
        <Separator />
        <StrengthRow subject={subject} strength={strength} onChange={selectStrength} />
        <Text variant="label" font="regular" tone="secondary">
          {getMessage()}
        </Text>
      </Card>
      {subject.isLifeThreatening && <CrisisHelp />}
      {!card.isCardDeleted && (
        <>
          <UsedSkillButton
            skillId={suggestion.option.skillId}
            label={t('followUp.rateSkill', { name: suggestion.skillName })}
          />
          <NoteLineButton
            date={card.date}
            context={`${subject.label} ${strengths.join(' → ')}`.trim()}
          />
        </>
      )}
    </StackScreen>
  );
}
