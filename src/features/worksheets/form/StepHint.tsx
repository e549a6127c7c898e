import type { WorksheetStep } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Notice, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/theme';

const ROW_STYLE = {
  minHeight: sizes.touchTarget,
  flexDirection: 'row',
  alignItems: 'flex-start',
  gap: spacing.sm,
  paddingHorizontal: spacing.sm,
} as const;

export function StepHint({ step: { hint, example } }: { step: WorksheetStep }): ReactElement {
  const { t } = useTranslation('worksheets');
  const [isExampleVisible, setIsExampleVisible] = useState(false);
  const content = (
    <>
      <Icon name="bulb-outline" tone="secondary" size={18} />
      <Text variant="caption" tone="secondary">
        {hint}{' '}
        {example && (
          <Text variant="caption" font="semibold" tone="info">
            {isExampleVisible ? t('form.hideExample') : t('form.showExample')}
          </Text>
        )}
      </Text>
    </>
  );

  if (!example) return <View style={ROW_STYLE}>{content}</View>;
  return (
    <>
      <Touchable
        aria-expanded={isExampleVisible}
        style={ROW_STYLE}
        onPress={() => setIsExampleVisible(!isExampleVisible)}
      >
        {content}
      </Touchable>
      {isExampleVisible && (
        <Notice icon="chatbox-ellipses-outline" title={t('form.example')} message={example} />
      )}
    </>
  );
}
