import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, HStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { CrisisLineCard } from '../lines/CrisisLineCard';
import { GuideFrame } from './GuideFrame';

interface GuideCompletionProps {
  skillTitle: string;
  onRepeat: () => void;
}

export function GuideCompletion({ skillTitle, onRepeat }: GuideCompletionProps): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const navigation = useAppNavigation();
  return (
    <GuideFrame
      skillTitle={skillTitle}
      footer={
        <HStack gap="sm">
          <Button variant="card" label={t('guide.repeat')} style={{ flex: 1 }} onPress={onRepeat} />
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
        title={t('guide.finishTitle')}
        message={t('guide.finishMessage')}
      />
      <CrisisLineCard />
    </GuideFrame>
  );
}
