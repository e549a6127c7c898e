import { getLocalDate, getLocalTime, type CollectionName } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatDateWithContext, formatTime } from '@/i18n';
import { useServices } from '@/services';
import { useAccount } from '@/store';

interface StaleDataDialogProps {
  collections: readonly CollectionName[];
  onConfirm: () => void;
  onClose: () => void;
}

/** Says when the least current of `collections` was last pulled, and offers to export all the same. */
export function StaleDataDialog({ collections, ...handlers }: StaleDataDialogProps): ReactElement {
  const { t } = useTranslation('dataExport');
  const { clock, locale } = useServices();
  const today = useToday();
  const account = useAccount();
  const pulledAt = Math.min(
    ...collections.map((collection) => account.getPulledAt(collection) ?? 0),
  );

  function describeAge(): string {
    if (pulledAt === 0) return t('stale.unknownAge');
    const instant = new Date(pulledAt);
    return t('stale.age', {
      date: formatDateWithContext(getLocalDate(instant, clock.getTimeZone()), today),
      time: formatTime(getLocalTime(instant, clock.getTimeZone()), locale.uses24HourClock()),
    });
  }

  return (
    <ConfirmDialog
      tone="neutral"
      title={t('stale.title')}
      message={`${describeAge()} ${t('stale.consequence')}`}
      confirmLabel={t('stale.confirm')}
      {...handlers}
    />
  );
}
