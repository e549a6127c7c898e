import { SKILL_MODULES, type SkillModule } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/layout';
import { Card, HStack, IconBadge, ListRow, RowGroup, Text, VStack } from '@/components/ui';
import { AffirmationCard } from '@/features/affirmations';
import { AssessmentsRow } from '@/features/assessments';
import { MeditationsRow } from '@/features/meditations';
import { QuizRow } from '@/features/quiz';
import { MODULE_APPEARANCES } from '@/features/skills';
import { useAppNavigation } from '@/hooks';
import { useAccount } from '@/store';
import { useIsLargeText, useIsNarrowScreen } from '@/theme';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useAppNavigation();
  const account = useAccount();
  return (
    <TabScreen overline={t('overline')} title={t('title')} onRefresh={() => account.syncNow()}>
      <AffirmationCard />
      <HStack align="stretch" gap="md" wrap>
        {SKILL_MODULES.map((module) => (
          <ModuleTile key={module} module={module} />
        ))}
      </HStack>
      <RowGroup>
        <MeditationsRow />
        <QuizRow />
        <AssessmentsRow />
        <ListRow
          icon="search-outline"
          tone="neutral"
          title={t('allSkills')}
          subtitle={t('allSkillsHint')}
          onPress={() => navigation.navigate('SkillLibrary')}
        />
      </RowGroup>
    </TabScreen>
  );
}

function ModuleTile({ module }: { module: SkillModule }): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const { icon, tone } = MODULE_APPEARANCES[module];
  const name = t(`common:modules.${module}`);
  return (
    <Card
      aria-label={name}
      onPress={() => navigation.navigate('SkillLibrary', { module })}
      style={{
        flexGrow: 1,
        flexBasis: isLargeText ? '100%' : '40%',
        justifyContent: 'space-between',
      }}
    >
      <IconBadge name={icon} tone={tone} />
      <VStack>
        <Text variant={isNarrowScreen ? 'label' : 'heading'} font="semibold">
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {t(`moduleTaglines.${module}`)}
        </Text>
      </VStack>
    </Card>
  );
}
