import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, VStack } from '@/components/ui';
import { RowWithActions } from '../RowWithActions';
import { useContactActions } from './useContactActions';

interface ContactRowProps {
  /** Completes the buttons' accessible names. */
  name: string;
  contact: string | null;
  children: ReactNode;
}

/** Adds call and text buttons to `children`, if there is a `contact`. */
export function ContactRow({ name, contact, children }: ContactRowProps): ReactElement {
  const { t } = useTranslation('crisis');
  const { startCall, startText, fallbackDialog } = useContactActions();
  if (contact === null) return <VStack>{children}</VStack>;
  return (
    <RowWithActions
      actions={
        <>
          <IconButton
            icon="call-outline"
            tone="info"
            label={t('contact.callName', { name })}
            onPress={() => startCall(contact)}
          />
          <IconButton
            icon="chatbubble-outline"
            tone="info"
            label={t('contact.textName', { name })}
            onPress={() => startText(contact)}
          />
        </>
      }
    >
      {children}
      {fallbackDialog}
    </RowWithActions>
  );
}
