import { SKILL_MODULES, type BuiltInSkill } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionRow, SectionHeader, VStack } from '@/components/ui';
import { toggleId } from '@/features/cardItems';
import { BUILT_IN_SKILLS } from '@content/skills';

const SUGGESTED_SKILL_IDS = [
  'wise-mind',
  'stop',
  'self-soothe',
  'check-the-facts',
  'opposite-action',
  'dear-man',
];
const SUGGESTED_SKILLS = BUILT_IN_SKILLS.filter(({ id }) => SUGGESTED_SKILL_IDS.includes(id));
const OTHER_SKILLS = BUILT_IN_SKILLS.filter(({ id }) => !SUGGESTED_SKILL_IDS.includes(id));

export function SkillsStep({
  skillIds,
  onChange,
}: {
  skillIds: string[];
  onChange: (skillIds: string[]) => void;
}): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [isExpanded, setIsExpanded] = useState(() =>
    OTHER_SKILLS.some(({ id }) => skillIds.includes(id)),
  );

  function renderGroup(title: string, skills: BuiltInSkill[]): ReactElement {
    return (
      <VStack key={title} gap="sm">
        <SectionHeader title={title} />
        {skills.map(({ id, name, summary }) => (
          <OptionRow
            key={id}
            isCard
            role="checkbox"
            tone="success"
            label={name}
            description={summary}
            isSelected={skillIds.includes(id)}
            onPress={() => onChange(toggleId(skillIds, id))}
          />
        ))}
      </VStack>
    );
  }

  return (
    <>
      {renderGroup(t('skills.suggested'), SUGGESTED_SKILLS)}
      {isExpanded ? (
        SKILL_MODULES.map((module) =>
          renderGroup(
            t(`common:modules.${module}`),
            OTHER_SKILLS.filter((skill) => skill.module === module),
          ),
        )
      ) : (
        <Button
          isCompact
          variant="plain"
          tone="info"
          label={t('skills.showAll', { count: BUILT_IN_SKILLS.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
