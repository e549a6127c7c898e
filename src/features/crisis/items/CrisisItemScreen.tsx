import { splitCrisisSteps } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  SectionHeader,
  Separated,
  Text,
  VStack,
} from '@/components/ui';
import { useAppNavigation, type ScreenProps } from '@/hooks';
import { useContactActions } from '../contacts/useContactActions';
import { CrisisLineCard } from '../lines/CrisisLineCard';
import { NumberedRow } from '../NumberedRow';
import { getContentLoad, usePersonalContent } from '../personalContent/usePersonalContent';

export function CrisisItemScreen({ route }: ScreenProps<'CrisisItem'>): ReactElement {
  const { t } = useTranslation('crisis');
  const navigation = useAppNavigation();
  const { itemId } = route.params;
  const content = usePersonalContent();
  const { items, canEdit } = content;
  const item = items.find(({ id }) => id === itemId);

  if (!item) {
    return (
      <StackScreen hasCrisisButton={false}>
        <LoadState load={getContentLoad(content)} skeletonHeights={[160]}>
          <EmptyState
            icon="leaf-outline"
            palette="meadow"
            title={t('items.missingTitle')}
            message={t('items.missingMessage')}
          />
        </LoadState>
      </StackScreen>
    );
  }

  const steps = splitCrisisSteps(item.steps);
  return (
    <StackScreen
      overline={t('items.heading')}
      title={item.title}
      hasCrisisButton={false}
      actions={
        canEdit && (
          <IconButton
            icon="create-outline"
            label={t('items.editTitle')}
            onPress={() => navigation.navigate('CrisisItemEditor', { itemId })}
          />
        )
      }
    >
      {steps.length > 0 && (
        <Card>
          <Separated>
            {steps.map((step, index) => (
              <NumberedRow key={index} number={index + 1}>
                <Text variant="lead">{step}</Text>
              </NumberedRow>
            ))}
          </Separated>
        </Card>
      )}
      {item.contact !== null && <ContactButtons contact={item.contact} />}
      <SectionHeader title={t('moreHelp')} />
      <CrisisLineCard />
    </StackScreen>
  );
}

function ContactButtons({ contact }: { contact: string }): ReactElement {
  const { t } = useTranslation('crisis');
  const { startCall, startText, fallbackDialog } = useContactActions();
  return (
    <VStack gap="sm">
      <Button
        tone="info"
        icon="call"
        label={t('contact.callName', { name: contact })}
        onPress={() => startCall(contact)}
      />
      <Button
        variant="card"
        tone="info"
        icon="chatbubble"
        label={t('contact.sendText')}
        onPress={() => startText(contact)}
      />
      {fallbackDialog}
    </VStack>
  );
}
