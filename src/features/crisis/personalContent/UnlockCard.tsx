import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components/ui';
import { useUnlock } from '@/features/appLock';

export function UnlockCard(): ReactElement {
  const { t } = useTranslation(['crisis', 'appLock']);
  const unlock = useUnlock();
  return (
    <Card>
      <Text tone="secondary">{t('locked')}</Text>
      <Button icon="lock-open-outline" label={t('appLock:unlock')} onPress={() => unlock.run()} />
    </Card>
  );
}
