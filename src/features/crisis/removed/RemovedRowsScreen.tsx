import {
  buildRestoreEdit,
  countRestoreDaysLeft,
  type CrisisItem,
  type SafetyPlanItem,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, EmptyState, ListRow, RowGroup } from '@/components/ui';
import { useRefresh, useSaveEdits, useToast } from '@/hooks';
import { useAccount } from '@/store';
import { RowWithActions } from '../RowWithActions';
import { useRemovedRows } from './useRemovedRows';

const COLLECTIONS = ['safetyPlanItems', 'crisisItems'] as const;

export function RemovedRowsScreen(): ReactElement {
  const { t } = useTranslation('crisis');
  const rows = useRemovedRows();
  useRefresh(COLLECTIONS);
  return (
    <StackScreen title={t('removed.title')} subtitle={t('removed.subtitle')}>
      {rows.length === 0 ? (
        <EmptyState
          icon="time-outline"
          palette="sky"
          title={t('removed.emptyTitle')}
          message={t('removed.emptyMessage')}
        />
      ) : (
        <RowGroup>
          {rows.map((row) => (
            <RemovedRow key={row.id} row={row} />
          ))}
        </RowGroup>
      )}
    </StackScreen>
  );
}

function RemovedRow({ row }: { row: SafetyPlanItem | CrisisItem }): ReactElement {
  const { t } = useTranslation('crisis');
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const count = countRestoreDaysLeft(row, useAccount().getServerNow());
  const isPlanLine = 'step' in row;
  const name = isPlanLine ? row.text : row.title;
  const section = isPlanLine ? t(`plan.steps.${row.step}.title`) : t('items.heading');

  async function restoreRow(): Promise<void> {
    const edit = buildRestoreEdit(isPlanLine ? 'safetyPlanItems' : 'crisisItems', row);
    if (await saveEdits([edit])) showToast({ message: t('removed.restored', { section }) });
  }

  return (
    <RowWithActions
      actions={
        <Button
          isCompact
          variant="tinted"
          tone="info"
          label={t('removed.restore')}
          aria-label={t('removed.restoreName', { name })}
          onPress={restoreRow}
        />
      }
    >
      <ListRow title={name} subtitle={t('removed.daysLeft', { section, count })} />
    </RowWithActions>
  );
}
