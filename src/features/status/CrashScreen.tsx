import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['status', 'common']);
  return (
    <MessageScreen actions={<Button label={t('common:retry')} onPress={onRetry} />}>
      <EmptyState
        icon="cloudy-outline"
        palette="sky"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </MessageScreen>
  );
}
