import type { BuiltInCrisisItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { UsedSkillButton } from '@/features/skillRating';
import { useAppNavigation } from '@/hooks';
import { CrisisContacts } from '../CrisisContacts';
import { GuideButtons } from './GuideButtons';
import { GuideFrame } from './GuideFrame';

interface GuideCompletionProps {
  guide: BuiltInCrisisItem;
  hidesUsedButton: boolean;
  onRepeat: () => void;
}

export function GuideCompletion({
  guide,
  hidesUsedButton,
  onRepeat,
}: GuideCompletionProps): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const navigation = useAppNavigation();
  return (
    <GuideFrame
      guide={guide}
      footer={
        <GuideButtons
          primary={{ label: t('common:done'), onPress: () => navigation.goBack() }}
          secondary={{ label: t('guide.repeat'), onPress: onRepeat }}
        />
      }
    >
      <EmptyState
        icon="leaf-outline"
        palette="meadow"
        title={t('guide.finishTitle')}
        message={t('guide.finishMessage')}
      />
      {!hidesUsedButton && (
        <UsedSkillButton skillId={guide.skillId} variant="card" tone="success" />
      )}
      <CrisisContacts />
    </GuideFrame>
  );
}
