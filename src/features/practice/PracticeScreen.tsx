import { DAY_MS, SKILL_MODULES, type SkillModule } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/layout';
import {
  Card,
  HStack,
  IconBadge,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
  VStack,
} from '@/components/ui';
import { AffirmationCard } from '@/features/affirmations';
import { AssessmentsRow, AssignmentSection } from '@/features/assessments';
import { HomeworkSection } from '@/features/homework';
import { MeditationsRow } from '@/features/meditations';
import { QuizRow } from '@/features/quiz';
import { RightNowCard } from '@/features/rightNow';
import { EmotionGuideRow, MODULE_APPEARANCES, OrientationRow } from '@/features/skills';
import { WorksheetsRow } from '@/features/worksheets';
import { useAppNavigation } from '@/hooks';
import { useAccount, useUser } from '@/store';
import { useIsLargeText, useIsNarrowScreen } from '@/theme';

/** For this long after sign-up, "New to DBT" comes before the modules. */
const NEW_USER_DURATION_MS = 14 * DAY_MS;

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useAppNavigation();
  const account = useAccount();
  const isNewUser = account.getServerNow() - useUser().createdAt < NEW_USER_DURATION_MS;
  return (
    <TabScreen overline={t('overline')} title={t('title')} onRefresh={() => account.syncNow()}>
      <RightNowCard />
      <AssignmentSection />
      <HomeworkSection />
      <SectionHeader title={t('library')} />
      {isNewUser && (
        <RowGroup>
          <OrientationRow />
        </RowGroup>
      )}
      <HStack align="stretch" gap="md" wrap>
        {SKILL_MODULES.map((module) => (
          <ModuleTile key={module} module={module} />
        ))}
      </HStack>
      <RowGroup>
        <ListRow
          icon="search-outline"
          tone="neutral"
          title={t('allSkills')}
          subtitle={t('allSkillsHint')}
          onPress={() => navigation.navigate('SkillLibrary')}
        />
        <EmotionGuideRow />
        {!isNewUser && <OrientationRow />}
      </RowGroup>
      <SectionHeader title={t('exercises')} />
      <RowGroup>
        <WorksheetsRow />
        <MeditationsRow />
        <QuizRow />
        <AssessmentsRow />
      </RowGroup>
      <AffirmationCard />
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
