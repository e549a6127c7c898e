import {
  getSkillKey,
  summarizeModules,
  summarizeSkills,
  type CardTable,
  type ModuleAnalytics,
} from '@midpath/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text, TextButton } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { ExpandableRows } from './ExpandableRows';
import { FrequencyRow } from './FrequencyRow';

const COLLAPSED_SKILL_COUNT = 4;

/** Each bar is the module's share of all skill uses. */
function ModuleRows({ modules }: { modules: ModuleAnalytics[] }): ReactElement[] {
  const { t } = useTranslation(['analytics', 'common']);
  const totalUseCount = modules.reduce((sum, { useCount }) => sum + useCount, 0);
  return modules.map(({ module, useCount, helpedCount }) => (
    <FrequencyRow
      key={module}
      label={t(`common:modules.${module}`)}
      detail={t('skills.moduleDetail', { count: useCount, helpedCount })}
      proportion={useCount / totalUseCount}
      tone="success"
    />
  ));
}

export function SkillsCard({ table }: { table: CardTable }): ReactElement {
  const { t } = useTranslation('analytics');
  const navigation = useAppNavigation();
  const [isByModule, setIsByModule] = useState(false);
  const usedSkills = useMemo(
    () => summarizeSkills(table).filter(({ usedDayCount }) => usedDayCount > 0),
    [table],
  );

  if (usedSkills.length === 0) {
    return (
      <Card title={t('skills.title')}>
        <Text tone="secondary">{t('skills.empty')}</Text>
      </Card>
    );
  }
  return (
    <Card
      title={t('skills.title')}
      accessory={
        <TextButton
          label={isByModule ? t('skills.bySkill') : t('skills.byModule')}
          onPress={() => setIsByModule(!isByModule)}
        />
      }
    >
      {isByModule ? (
        <ModuleRows modules={summarizeModules(usedSkills)} />
      ) : (
        <ExpandableRows
          collapsedCount={COLLAPSED_SKILL_COUNT}
          expandLabel={t('skills.showAll', { totalCount: usedSkills.length })}
        >
          {usedSkills.map(({ usedDayCount, helpedDayCount, ...skill }) => (
            <FrequencyRow
              key={getSkillKey(skill)}
              label={skill.label}
              detail={t('skills.skillDetail', { count: usedDayCount, helpedDayCount })}
              proportion={usedDayCount / table.filledDayCount}
              tone="success"
              onPress={() => navigation.navigate('SkillDetail', { skillId: skill.skillId })}
            />
          ))}
        </ExpandableRows>
      )}
    </Card>
  );
}
