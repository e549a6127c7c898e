import { suggestSkills, type RightNowOption, type RightNowSubject } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader, Text, type IconName } from '@/components/ui';
import { useSkillRecords } from '@/features/skills';
import { RIGHT_NOW_RULES } from '@content/rightNow';
import { CrisisHelp } from './CrisisHelp';
import { LeadSuggestionCard } from './LeadSuggestionCard';
import { useBuildSuggestion, type Suggestion } from './useBuildSuggestion';

/** Above this strength, the rules offer only skills for the body. */
const MAX_MODERATE_STRENGTH = 3;

interface SuggestionListProps {
  subject: RightNowSubject;
  /** Crisis help does not wait for a strength. */
  strength: number | null;
  triedOptions: RightNowOption[];
  onStart: (suggestion: Suggestion) => void;
}

/** Mount it before a strength is chosen, so that the history has loaded and the order does not change. */
export function SuggestionList({
  subject,
  strength,
  triedOptions,
  onStart,
}: SuggestionListProps): ReactElement | null {
  const { t } = useTranslation('rightNow');
  const { getRecord } = useSkillRecords();
  const buildSuggestion = useBuildSuggestion();
  const request = { subject, strength: strength ?? 0, triedOptions, getRecord };
  const { heading, leadsWithCrisisHelp, options } = suggestSkills(RIGHT_NOW_RULES, request);
  const [lead, ...alternatives] = options.map(buildSuggestion);
  if (!lead || (strength === null && !leadsWithCrisisHelp)) return null;

  const [moderateOption] = suggestSkills(RIGHT_NOW_RULES, {
    ...request,
    strength: MAX_MODERATE_STRENGTH,
  }).options;

  function describeRecord({ option }: Suggestion): string | undefined {
    const { helpedDayCount, usedDayCount } = getRecord(option.skillId);
    if (helpedDayCount === 0) return undefined;
    return t('suggestion.helped', { helpedDayCount, count: usedDayCount });
  }

  return (
    <>
      {leadsWithCrisisHelp && <CrisisHelp />}
      <SectionHeader title={heading} />
      <LeadSuggestionCard
        suggestion={lead}
        record={describeRecord(lead)}
        onStart={() => onStart(lead)}
      />
      <RowGroup>
        {alternatives.map((suggestion) => (
          <ListRow
            key={suggestion.option.skillId}
            icon={suggestion.option.icon as IconName}
            tone="success"
            title={suggestion.title}
            subtitle={[suggestion.hint, describeRecord(suggestion)].filter(Boolean).join('\n')}
            onPress={() => onStart(suggestion)}
          />
        ))}
      </RowGroup>
      {moderateOption && !options.includes(moderateOption) && (
        <Text variant="caption" tone="secondary" align="center">
          {t('suggestion.later', { title: buildSuggestion(moderateOption).skillName })}
        </Text>
      )}
    </>
  );
}
