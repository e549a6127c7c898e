import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, IconBadge, Text, VStack } from '@/components/ui';
import { useAppNavigation, type ScreenProps } from '@/hooks';
import { getCrisisSkill } from '@content/crisis';
import { CrisisLineCard } from '../lines/CrisisLineCard';
import { BreathingGuide } from './BreathingGuide';
import { GuideScreen } from './GuideScreen';
import { StepGuide } from './StepGuide';

export function CrisisSkillScreen({ route }: ScreenProps<'CrisisSkill'>): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const navigation = useAppNavigation();
  const skill = getCrisisSkill(route.params.skillId);
  const [stage, setStage] = useState<'caution' | 'guide' | 'finished'>(
    skill.caution === null ? 'guide' : 'caution',
  );

  if (stage === 'caution') {
    return (
      <GuideScreen
        skillTitle={skill.title}
        title={t('skill.cautionTitle')}
        footer={
          <VStack gap="sm">
            <Button label={t('skill.acceptCaution')} onPress={() => setStage('guide')} />
            <Button
              variant="card"
              label={t('skill.breatheInstead')}
              onPress={() => navigation.replace('CrisisSkill', { skillId: 'paced-breathing' })}
            />
          </VStack>
        }
      >
        <Card>
          <IconBadge name="heart-outline" tone="accent" />
          <Text variant="lead">{skill.caution}</Text>
        </Card>
      </GuideScreen>
    );
  }

  if (stage === 'guide') {
    const Guide = skill.id === 'paced-breathing' ? BreathingGuide : StepGuide;
    return <Guide skill={skill} onFinish={() => setStage('finished')} />;
  }

  return (
    <GuideScreen
      skillTitle={skill.title}
      footer={
        <VStack gap="sm">
          <Button variant="card" label={t('skill.repeat')} onPress={() => setStage('guide')} />
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        </VStack>
      }
    >
      <EmptyState
        icon="leaf-outline"
        palette="meadow"
        title={t('skill.finishTitle')}
        message={t('skill.finishMessage')}
      />
      <CrisisLineCard />
    </GuideScreen>
  );
}
