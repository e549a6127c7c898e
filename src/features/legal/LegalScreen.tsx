import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Card, Text } from '@/components/ui';

const DOCUMENTS = { PrivacyNotice: 'privacy', Terms: 'terms', Credits: 'credits' } as const;

export function LegalScreen({ route }: { route: { name: keyof typeof DOCUMENTS } }): ReactElement {
  const { t } = useTranslation('legal');
  const { title, summary, sections } = t(DOCUMENTS[route.name], { returnObjects: true });
  return (
    <StackScreen title={title} subtitle={summary}>
      {sections.map(({ heading, body }) => (
        <Card key={heading} title={heading}>
          <Text tone="secondary">{body}</Text>
        </Card>
      ))}
    </StackScreen>
  );
}
