import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useServices } from '@/services';
import { useNotificationPermission } from './useNotificationPermission';
import { useRequestPermission } from './useRequestPermission';

/** Explains why nothing can arrive. A phone that was never asked is prompted only if `hasSchedule`. */
export function PermissionNotice({ hasSchedule }: { hasSchedule: boolean }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { links, crashReporter } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();

  if (permission === 'denied') {
    return (
      <Notice
        tone="accent"
        icon="notifications-off-outline"
        title={t('permission.deniedTitle')}
        message={t('permission.deniedMessage')}
        actions={[
          {
            label: t('permission.openSettings'),
            onPress: () => links.openSystemSettings().catch(crashReporter.reportError),
          },
        ]}
      />
    );
  }
  if (permission === 'undetermined' && hasSchedule) {
    return (
      <Notice
        icon="notifications-outline"
        message={t('permission.undeterminedMessage')}
        actions={[{ label: t('permission.allow'), onPress: requestPermission }]}
      />
    );
  }
  return null;
}
