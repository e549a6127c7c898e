import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, IconButton, VStack } from '@/components/ui';
import { useContactActions } from './useContactActions';

interface ContactRowProps {
  /** Completes the buttons' accessible names. */
  name: string;
  contact: string | null;
  children: ReactNode;
}

/** Puts call and text buttons beside `children`, if there is a `contact`. */
export function ContactRow({ name, contact, children }: ContactRowProps): ReactElement {
  const { t } = useTranslation('crisis');
  const { startCall, startText, fallbackDialog } = useContactActions();
  return (
    <HStack gap="sm">
      <VStack fill>{children}</VStack>
      {contact !== null && (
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
      )}
      {fallbackDialog}
    </HStack>
  );
}
