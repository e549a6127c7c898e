import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, HStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { CrisisLineCard } from '../lines/CrisisLineCard';
import { GuideScreen } from './GuideScreen';

interface SkillCompletionProps {
  skillTitle: string;
  onRepeat: () => void;
}

export function SkillCompletion({ skillTitle, onRepeat }: SkillCompletionProps): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const navigation = useAppNavigation();
  return (
    <GuideScreen
      skillTitle={skillTitle}
      footer={
        <HStack gap="sm">
          <Button variant="card" label={t('skill.repeat')} style={{ flex: 1 }} onPress={onRepeat} />
          <Button
            label={t('common:done')}
            style={{ flex: 1 }}
            onPress={() => navigation.goBack()}
          />
        </HStack>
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
