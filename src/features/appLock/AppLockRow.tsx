import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui';
import { useRequest, useToast } from '@/hooks';
import { useServices } from '@/services';
import { useAppSelector, useSessionManager } from '@/store';

/** The setting. Turning it on or off needs the same check as unlocking. */
export function AppLockRow(): ReactElement {
  const { t } = useTranslation(['appLock', 'common']);
  const { deviceLock } = useServices();
  const sessionManager = useSessionManager();
  const showToast = useToast();
  const isLockEnabled = useAppSelector((state) => state.session.isLockEnabled);

  const change = useRequest(async (isEnabled: boolean) => {
    const result = await deviceLock.authenticateUser(t('confirmPrompt'));
    if (result === 'unavailable' && isEnabled) showToast({ message: t('unavailable') });
    else if (result !== 'refused') await sessionManager.setLockEnabled(isEnabled);
  });

  return (
    <SwitchRow
      icon="lock-closed-outline"
      tone="success"
      title={t('setting')}
      subtitle={change.error ? t('common:saveFailed') : t('settingHint')}
      isOn={isLockEnabled}
      onChange={change.run}
    />
  );
}
