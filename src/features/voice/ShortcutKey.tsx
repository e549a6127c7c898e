import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Notice } from '@/components/ui';
import { useRequest } from '@/hooks';
import { getRequestErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { useAccount } from '@/store';
import { ShareableValue } from './ShareableValue';
import { useVoiceLink } from './useVoiceLink';

/** Creates the shortcut's link token and shows it. The phone never stores it. */
export function ShortcutKey(): ReactElement {
  const { t } = useTranslation('voice');
  const { backend } = useServices();
  const account = useAccount();
  const hasToken = useVoiceLink().assistants.includes('shortcut');
  const [token, setToken] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useRequest(async () => {
    setIsConfirming(false);
    setToken((await backend.callFunction('createVoiceShortcutToken', null)).token);
    await account.syncNow(['voiceLinks']);
  });

  if (token !== null) return <ShareableValue label={t('shortcut.key')} value={`Bearer ${token}`} />;
  return (
    <>
      {request.error && <Notice tone="danger" message={getRequestErrorMessage(request.error)} />}
      <Button
        isCompact
        label={hasToken ? t('shortcut.createNewKey') : t('shortcut.createKey')}
        isLoading={request.isPending}
        onPress={() => (hasToken ? setIsConfirming(true) : request.run())}
      />
      {isConfirming && (
        <Dialog
          title={t('shortcut.replaceTitle')}
          message={t('shortcut.replaceMessage')}
          actions={[{ label: t('shortcut.replace'), onPress: () => request.run() }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
