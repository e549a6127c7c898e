import type { Analytics, ModuleAnalytics } from '@midpath/core';
import { useState, type ReactElement } from 'react';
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

export function SkillsCard({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation('analytics');
  const navigation = useAppNavigation();
  const [isByModule, setIsByModule] = useState(false);
  const usedSkills = analytics.skills.filter(({ usedDayCount }) => usedDayCount > 0);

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
        <ModuleRows modules={analytics.modules} />
      ) : (
        <ExpandableRows
          collapsedCount={COLLAPSED_SKILL_COUNT}
          expandLabel={t('skills.showAll', { totalCount: usedSkills.length })}
        >
          {usedSkills.map(({ skillId, label, usedDayCount, helpedDayCount }) => (
            <FrequencyRow
              key={skillId}
              label={label}
              detail={t('skills.skillDetail', { count: usedDayCount, helpedDayCount })}
              proportion={usedDayCount / analytics.dayCount}
              tone="success"
              onPress={() => navigation.navigate('SkillDetail', { skillId })}
            />
          ))}
        </ExpandableRows>
      )}
    </Card>
  );
}
