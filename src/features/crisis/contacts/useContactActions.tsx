import { buildCallUrl, buildSmsUrl, parsePhoneNumber } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Dialog, Text } from '@/components/ui';
import { useServices } from '@/services';

interface Fallback {
  reason: 'callFailed' | 'textFailed' | 'webFailed';
  /** What the user enters by hand. */
  address: string;
}

export interface ContactActions {
  startCall: (contact: string) => void;
  startText: (contact: string, keyword?: string | null) => void;
  /** Opens the messages app with `body` filled in. */
  sendMessage: (contact: string, body: string) => void;
  openWebsite: (host: string) => void;
  /** Shows the number or address when no app could open it. The caller renders it. */
  fallbackDialog: ReactElement | null;
}

export function useContactActions(): ContactActions {
  const { t } = useTranslation(['crisis', 'common']);
  const { links } = useServices();
  const [fallback, setFallback] = useState<Fallback | null>(null);

  function openUrl(url: string | null, fallbackOnFailure: Fallback): void {
    if (url === null) setFallback(fallbackOnFailure);
    else links.openUrl(url).catch(() => setFallback(fallbackOnFailure));
  }

  function openMessagesApp(contact: string, body: string | null, address: string): void {
    const phoneNumber = parsePhoneNumber(contact);
    const url = phoneNumber && buildSmsUrl(phoneNumber, body, Platform.OS);
    openUrl(url, { reason: 'textFailed', address });
  }

  return {
    startCall(contact) {
      const phoneNumber = parsePhoneNumber(contact);
      openUrl(phoneNumber && buildCallUrl(phoneNumber), { reason: 'callFailed', address: contact });
    },
    startText(contact, keyword = null) {
      const address = keyword
        ? t('contact.keywordToNumber', { keyword, number: contact })
        : contact;
      openMessagesApp(contact, keyword, address);
    },
    sendMessage: (contact, body) => openMessagesApp(contact, body, contact),
    openWebsite: (host) => openUrl(`https://${host}`, { reason: 'webFailed', address: host }),
    fallbackDialog: fallback && (
      <Dialog
        title={t(`contact.${fallback.reason}.title`)}
        message={t(`contact.${fallback.reason}.message`)}
        closeLabel={t('common:done')}
        onClose={() => setFallback(null)}
      >
        <Text selectable variant="title" align="center">
          {fallback.address}
        </Text>
      </Dialog>
    ),
  };
}
