import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { EmptyState } from '@/components/ui';

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <StackScreen>
      <EmptyState
        icon="arrow-up-circle-outline"
        palette="sky"
        title={t('update.title')}
        message={t('update.unnamed', { count: 1 })}
      />
    </StackScreen>
  );
}
