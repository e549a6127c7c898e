import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useRemovedRows } from './useRemovedRows';

/** Renders nothing unless something can be restored. It requires an account. */
export function RemovedRowsButton(): ReactElement | null {
  const { t } = useTranslation('crisis');
  const navigation = useAppNavigation();
  if (useRemovedRows().length === 0) return null;
  return (
    <Button
      isCompact
      variant="plain"
      tone="info"
      icon="time-outline"
      label={t('removed.title')}
      onPress={() => navigation.navigate('CrisisRemovedRows')}
    />
  );
}
