import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MessageScreen } from '@/components/layout';
import { Artwork, BrandMark, Button, SerifText, Text, TextButton, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { spacing, useIsLargeText } from '@/theme';

const MIN_ARTWORK_SIZE = 140;
const TEXT_AND_BUTTONS_HEIGHT = 450;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const artworkSize = useIsLargeText()
    ? MIN_ARTWORK_SIZE
    : Math.min(
        width - 2 * spacing.lg,
        Math.max(MIN_ARTWORK_SIZE, height - TEXT_AND_BUTTONS_HEIGHT),
      );

  return (
    <MessageScreen
      actions={
        <Button
          label={t('welcome.continueWithEmail')}
          onPress={() => navigation.navigate('SignInEmail')}
        />
      }
      footnote={
        <VStack align="center">
          <Text variant="caption" tone="secondary" align="center">
            {t('welcome.privacySummary')}
          </Text>
          <TextButton
            isFootnote
            label={t('welcome.privacyNotice')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </VStack>
      }
    >
      <Artwork size={artworkSize}>
        <BrandMark width={artworkSize * 0.53} />
      </Artwork>
      <Text variant="display" role="heading">
        {t('welcome.nameStart')}
        <SerifText variant="display">{t('welcome.nameEnd')}</SerifText>
      </Text>
      <Text
        variant="lead"
        tone="secondary"
        align="center"
        style={{ paddingHorizontal: spacing.xl }}
      >
        {t('welcome.tagline')}
      </Text>
    </MessageScreen>
  );
}
