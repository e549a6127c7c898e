import { VOICE_ASSISTANTS } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import {
  Artwork,
  Button,
  Card,
  HStack,
  Icon,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
  VStack,
} from '@/components/ui';
import { useAppNavigation, useRefresh } from '@/hooks';
import { ON_ARTWORK_COLOR, useIsLargeText } from '@/theme';
import { UnlinkDialog } from './UnlinkDialog';
import { LINK_COLLECTIONS, useVoiceLink } from './useVoiceLink';

const ASSISTANT_ROWS = {
  alexa: { icon: 'radio-outline', route: 'AlexaSetup' },
  shortcut: { icon: 'phone-portrait-outline', route: 'ShortcutSetup' },
} as const;

const FACT_ICONS = {
  merge: 'trending-up-outline',
  privacy: 'lock-closed-outline',
  provider: 'ear-outline',
} as const;

export function VoiceAssistantScreen(): ReactElement {
  const { t } = useTranslation('voice');
  const navigation = useAppNavigation();
  const pullLink = useRefresh(LINK_COLLECTIONS);
  const isLargeText = useIsLargeText();
  const { isLinked, assistants } = useVoiceLink();
  const [isUnlinking, setIsUnlinking] = useState(false);

  return (
    <StackScreen title={t('title')} subtitle={t('subtitle')} onRefresh={pullLink}>
      <Card>
        <HStack gap="md">
          <VStack fill gap="sm">
            <Text variant="overline" tone="secondary">
              {t('exampleLabel')}
            </Text>
            <Text variant="quote">{t('example')}</Text>
          </VStack>
          {!isLargeText && (
            <Artwork size={96} palette="sky">
              <Icon name="mic-outline" size={30} color={ON_ARTWORK_COLOR} />
            </Artwork>
          )}
        </HStack>
      </Card>
      <RowGroup>
        {VOICE_ASSISTANTS.map((assistant) => (
          <ListRow
            key={assistant}
            icon={assistants.includes(assistant) ? 'checkmark' : ASSISTANT_ROWS[assistant].icon}
            tone={assistants.includes(assistant) ? 'success' : 'info'}
            title={t(`${assistant}.name`)}
            subtitle={assistants.includes(assistant) ? t('linked') : t('notLinked')}
            onPress={() => navigation.navigate(ASSISTANT_ROWS[assistant].route)}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('facts.title')} />
      <Card>
        {(['merge', 'privacy', 'provider'] as const).map((fact) => (
          <HStack key={fact} gap="md" align="flex-start">
            <Icon name={FACT_ICONS[fact]} tone="secondary" />
            <Text variant="label" font="regular">
              {t(`facts.${fact}`)}
            </Text>
          </HStack>
        ))}
      </Card>
      {isLinked && (
        <Button
          variant="tinted"
          tone="danger"
          label={t('unlink.action')}
          onPress={() => setIsUnlinking(true)}
        />
      )}
      {isUnlinking && <UnlinkDialog onClose={() => setIsUnlinking(false)} />}
    </StackScreen>
  );
}
