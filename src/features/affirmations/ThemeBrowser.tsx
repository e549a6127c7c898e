import { AFFIRMATION_THEMES, type AffirmationTheme } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, HStack, Separated, Sheet, Text } from '@/components/ui';
import { AFFIRMATIONS } from '@content/affirmations';

export function ThemeBrowser(): ReactElement {
  const { t } = useTranslation('affirmations');
  const [openTheme, setOpenTheme] = useState<AffirmationTheme | null>(null);
  const affirmations = AFFIRMATIONS.filter(({ theme }) => theme === openTheme);

  return (
    <Card title={t('browse')} accessory={t('count', { count: AFFIRMATIONS.length })}>
      <HStack gap="sm" wrap>
        {AFFIRMATION_THEMES.map((theme) => (
          <Chip key={theme} label={t(`themes.${theme}`)} onPress={() => setOpenTheme(theme)} />
        ))}
      </HStack>
      {openTheme && (
        <Sheet
          overline={t('count', { count: affirmations.length })}
          title={t(`themes.${openTheme}`)}
          onClose={() => setOpenTheme(null)}
        >
          <Separated>
            {affirmations.map(({ id, text }) => (
              <Text key={id} variant="quote">
                {text}
              </Text>
            ))}
          </Separated>
        </Sheet>
      )}
    </Card>
  );
}
