import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Text, TextButton } from '@/components/ui';
import { useServices } from '@/services';
import { ValueBox } from './ValueBox';

/** A value with a button that opens the share sheet, which offers Copy. */
export function ShareableValue({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation('voice');
  const { links, crashReporter } = useServices();
  return (
    <ValueBox>
      <HStack justify="space-between" gap="md">
        <Text variant="overline" tone="secondary">
          {label}
        </Text>
        <TextButton
          label={t('shortcut.copy')}
          aria-label={t('shortcut.copyValue', { label })}
          onPress={() => links.shareText(value).catch(crashReporter.reportError)}
        />
      </HStack>
      <Text selectable variant="label">
        {value}
      </Text>
    </ValueBox>
  );
}
