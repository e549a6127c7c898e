import type { CollectionName } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useAppNavigation, useRequest } from '@/hooks';
import { useAccount, useAppStore } from '@/store';
import { StaleDataDialog } from './StaleDataDialog';

interface ExportAccess {
  isUnlocked: boolean;
  runIfUnlocked: (action: () => void) => void;
}

const FREE_ACCESS: ExportAccess = { isUnlocked: true, runIfUnlocked: (action) => action() };

interface ExportButtonProps {
  label: string;
  /** The collections that the file reads. */
  collections: readonly CollectionName[];
  access?: ExportAccess;
  disabled: boolean;
  /** Makes the file from the store's current rows, and shares it. */
  onExport: () => Promise<void>;
}

/** Pulls `collections`, then exports. If the pull fails, it first says how old this phone's data is. */
export function ExportButton({
  label,
  collections,
  access = FREE_ACCESS,
  disabled,
  onExport,
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation('dataExport');
  const account = useAccount();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const [hasPullFailed, setHasPullFailed] = useState(false);

  const request = useRequest(async ({ allowsStaleData }: { allowsStaleData: boolean }) => {
    setHasPullFailed(false);
    const canExport = allowsStaleData || (await account.syncNow(collections));
    // After a slow pull, the share sheet must not open over another screen or the app lock.
    if (!navigation.isFocused() || store.getState().session.isLocked) return;
    if (canExport) await onExport();
    else setHasPullFailed(true);
  });

  return (
    <>
      {request.error && <Notice tone="danger" message={t('failed')} />}
      <Button
        icon={access.isUnlocked ? 'share-outline' : 'lock-closed-outline'}
        label={label}
        disabled={disabled}
        isLoading={request.isPending}
        onPress={() => access.runIfUnlocked(() => void request.run({ allowsStaleData: false }))}
      />
      {hasPullFailed && (
        <StaleDataDialog
          collections={collections}
          onConfirm={() => void request.run({ allowsStaleData: true })}
          onClose={() => setHasPullFailed(false)}
        />
      )}
    </>
  );
}
