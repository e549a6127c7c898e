import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Notice } from '@/components/ui';
import { useRequest, useServerChange } from '@/hooks';
import { getRequestErrorMessage } from '@/i18n';
import { useServices } from '@/services';
import { ShareableValue } from './ShareableValue';
import { LINK_COLLECTIONS, useVoiceLink } from './useVoiceLink';

/** Creates the shortcut's link token and shows it. The phone never stores it. */
export function ShortcutKey(): ReactElement {
  const { t } = useTranslation('voice');
  const { backend } = useServices();
  const sendChange = useServerChange(LINK_COLLECTIONS);
  const hasToken = useVoiceLink().assistants.includes('shortcut');
  const [token, setToken] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useRequest(async () => {
    const response = await sendChange(() => backend.callFunction('createVoiceShortcutToken', null));
    setToken(response.token);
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
        <ConfirmDialog
          title={t('shortcut.replaceTitle')}
          message={t('shortcut.replaceMessage')}
          confirmLabel={t('shortcut.replace')}
          tone="neutral"
          onConfirm={request.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
