import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Text } from '@/components/ui';
import { selectRow, useAppSelector } from '@/store';

/** Follows the date in a card's overline. It is absent until the day has an entry. */
export function SaveStatus({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation('today');
  const status = useAppSelector((state) =>
    selectRow(state, 'diaryEntries', date)?.deletedAt === null ? state.account.saveStatus : null,
  );
  if (status === null) return null;
  return (
    <HStack gap="xs">
      <Text aria-hidden variant="overline" tone="secondary">
        ·
      </Text>
      <Text variant="overline" tone={status === 'failed' ? 'danger' : 'secondary'}>
        {t(`saveStatus.${status}`)}
      </Text>
    </HStack>
  );
}
