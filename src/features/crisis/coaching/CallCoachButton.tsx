import { isTherapistLine, type CoachingContact } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useContactActions } from '../contacts/useContactActions';

export function CallCoachButton({ coach }: { coach: CoachingContact }): ReactElement {
  const { t } = useTranslation('crisis');
  const { startCall, fallbackDialog } = useContactActions();
  return (
    <>
      <Button
        tone="info"
        icon="call"
        label={
          isTherapistLine(coach)
            ? t('coaching.call')
            : t('contact.callName', { name: coach.contact })
        }
        onPress={() => startCall(coach.contact)}
      />
      {fallbackDialog}
    </>
  );
}
