import type { ReactElement } from 'react';
import { StackScreen } from '@/components/layout';
import { Card, Text } from '@/components/ui';
import { CREDITS, PRIVACY_NOTICE, TERMS_OF_USE } from '@content/legal';

const DOCUMENTS = { PrivacyNotice: PRIVACY_NOTICE, Terms: TERMS_OF_USE, Credits: CREDITS };

export function LegalScreen({ route }: { route: { name: keyof typeof DOCUMENTS } }): ReactElement {
  const { title, summary, sections } = DOCUMENTS[route.name];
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
