import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Icon, OptionRow, Text, VStack } from '@/components/ui';
import { useHasPersonalCrisisContent } from '@/features/crisis';
import { useServices } from '@/services';
import { selectLockDelayMs, useAppSelector, useSessionManager } from '@/store';
import { endSession } from './endSession';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const services = useServices();
  const sessionManager = useSessionManager();
  const hasUnsyncedEdits = useAppSelector((state) => state.account.pendingOperationCount > 0);
  const hasConfiguration = useAppSelector((state) => state.account.hasConfiguration);
  const isLockEnabled = useAppSelector(selectLockDelayMs) !== null;
  // Before the first sync, the phone can still hold the copy from an earlier session.
  const mayHaveCrisisCopy = useHasPersonalCrisisContent() || !hasConfiguration;
  const [keepsCrisisCopy, setKeepsCrisisCopy] = useState<boolean>();
  const keepHint = isLockEnabled ? t('crisisCopy.keepLockedHint') : t('crisisCopy.keepHint');
  const options = [
    { value: true, label: t('crisisCopy.keep'), description: keepHint },
    { value: false, label: t('crisisCopy.remove'), description: t('crisisCopy.removeHint') },
  ];

  return (
    <ConfirmDialog
      title={t('title')}
      message={hasUnsyncedEdits ? t('unsyncedMessage') : t('message')}
      confirmLabel={t('confirm')}
      tone="neutral"
      isConfirmDisabled={mayHaveCrisisCopy && keepsCrisisCopy === undefined}
      onConfirm={() =>
        endSession(services, sessionManager, {
          reason: 'signOut',
          keepsCrisisCopy: keepsCrisisCopy === true,
        })
      }
      onClose={onClose}
    >
      {mayHaveCrisisCopy && (
        <VStack role="radiogroup" aria-label={t('crisisCopy.question')} gap="sm">
          <Text variant="label" font="semibold" align="center">
            {t('crisisCopy.question')}
          </Text>
          {options.map(({ value, ...option }) => (
            <OptionRow
              key={option.label}
              {...option}
              isSelected={keepsCrisisCopy === value}
              trailing={
                keepsCrisisCopy === value ? undefined : (
                  <Icon name="ellipse-outline" size={22} tone="secondary" />
                )
              }
              onPress={() => setKeepsCrisisCopy(value)}
            />
          ))}
        </VStack>
      )}
    </ConfirmDialog>
  );
}
