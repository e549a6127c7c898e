import { MAX_ACTIVITY_MINUTES } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError, HStack, IconButton, Text, TextField, VStack } from '@/components/ui';
import { createStyleHook, fontFamilies, sizes, useIsLargeText } from '@/theme';

const STEP_MINUTES = 5;

interface MinutesStepperProps {
  label: string;
  minutes: number | null;
  onChange: (minutes: number | null) => void;
}

export function MinutesStepper({ label, minutes, onChange }: MinutesStepperProps): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function setMinutes(value: number | null): void {
    setInvalidText(null);
    onChange(value);
  }

  function addMinutes(offset: number): void {
    setMinutes(Math.min(MAX_ACTIVITY_MINUTES, Math.max(0, (minutes ?? 0) + offset)));
  }

  function handleChangeText(text: string): void {
    const digits = text.trim();
    if (digits === '') setMinutes(null);
    else if (/^\d+$/.test(digits) && Number(digits) <= MAX_ACTIVITY_MINUTES)
      setMinutes(Number(digits));
    else setInvalidText(text);
  }

  return (
    <VStack gap="sm">
      <HStack gap="sm" wrap>
        <VStack style={isLargeText ? styles.stackedLabel : styles.label}>
          <Text>{label}</Text>
          <Text variant="caption" tone="secondary">
            {t('activities.minutesUnit')}
          </Text>
        </VStack>
        <HStack gap="xs">
          <IconButton
            isRepeatable
            icon="remove"
            tone="neutral"
            label={t('activities.decrease', { label })}
            onPress={() => (minutes === 0 ? setMinutes(null) : addMinutes(-STEP_MINUTES))}
          />
          <TextField
            isLabelHidden
            label={t('activities.minutes', { label })}
            value={invalidText ?? minutes?.toString() ?? ''}
            onChangeText={handleChangeText}
            placeholder="–"
            inputMode="numeric"
            returnKeyType="done"
            style={[styles.input, isLargeText && styles.wideInput]}
          />
          <IconButton
            isRepeatable
            icon="add"
            tone="neutral"
            label={t('activities.increase', { label })}
            onPress={() => addMinutes(STEP_MINUTES)}
          />
        </HStack>
      </HStack>
      {invalidText !== null && (
        <FieldError message={t('activities.invalidMinutes', { limit: MAX_ACTIVITY_MINUTES })} />
      )}
    </VStack>
  );
}

const useStyles = createStyleHook(() => ({
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  input: {
    width: 60,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: fontFamilies.semibold,
  },
  wideInput: { width: 100 },
}));
