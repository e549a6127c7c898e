import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { SignOutDialog } from '@/features/session';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="card"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
