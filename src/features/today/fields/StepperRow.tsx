import { getNextStep } from '@midpath/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { FieldError, HStack, IconButton, TextField, VStack } from '@/components/ui';
import { formatNumber } from '@/i18n';
import { createStyleHook, fontFamilies, sizes, spacing, useIsLargeText } from '@/theme';
import { AnswerRow } from './AnswerRow';
import { useReportInvalidField } from './InvalidFields';
import { QUANTITY_FORMATS, type Quantity } from './quantityFormats';

/** Text that the next keystroke can make valid, such as `6:3` or `.`. */
const INCOMPLETE_TEXT = /:\d$|^[.,]$/;

/** The length of `120 min`. Longer text, such as `6 h 20 min`, gets a wider field. */
const MAX_SHORT_TEXT_LENGTH = 7;

interface StepperRowProps {
  title: string;
  caption?: ReactNode;
  /** The item's name, for the buttons' accessible names. */
  itemLabel: string;
  fieldLabel: string;
  quantity: Quantity;
  value: number | null;
  /** What the buttons step from while `value` is null. */
  startValue?: number;
  onChange: (value: number | null, options: { isTyped: boolean }) => void;
  onBlur?: () => void;
}

interface TypedInput {
  text: string;
  isInvalid: boolean;
  hasFocus: boolean;
  /** The value before the typing began. */
  initialValue: number | null;
}

/**
 * A number that is stepped or typed. Each valid keystroke is saved. Invalid text restores the value from
 * before the typing, so that its valid prefix, such as the 150 of 1500, is not kept.
 */
export function StepperRow(props: StepperRowProps): ReactElement {
  const {
    title,
    caption,
    itemLabel,
    fieldLabel,
    quantity,
    value,
    startValue = 0,
    onChange,
  } = props;
  const { minimum, maximum, step, keyboardType, parseText, formatValue } =
    QUANTITY_FORMATS[quantity];
  const { t } = useTranslation('today');
  const styles = useStyles();
  const textScale = useIsLargeText() ? 1.8 : 1;
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState<TypedInput | null>(null);
  const text = input?.text ?? (value === null ? '' : formatValue(value));
  const width = (text.length > MAX_SHORT_TEXT_LENGTH ? 96 : 72) * textScale;
  const showsError = input?.isInvalid && !(input.hasFocus && INCOMPLETE_TEXT.test(input.text));
  useReportInvalidField(input?.isInvalid ?? false, { label: itemLabel, inputRef });

  function stepValue(direction: 1 | -1): void {
    const nextValue = getNextStep(value ?? startValue, step, direction);
    const isCleared = value === minimum && direction === -1;
    setInput(null);
    onChange(isCleared ? null : Math.min(maximum, Math.max(minimum, nextValue)), {
      isTyped: false,
    });
  }

  function handleChangeText(newText: string): void {
    const initialValue = input ? input.initialValue : value;
    const typedValue = parseText(newText);
    const isInvalid =
      typedValue === null ? newText.trim() !== '' : typedValue < minimum || typedValue > maximum;
    const newValue = isInvalid ? initialValue : typedValue;
    setInput({ text: newText, isInvalid, hasFocus: true, initialValue });
    if (newValue !== value) onChange(newValue, { isTyped: true });
  }

  function handleBlur(): void {
    setInput(input?.isInvalid ? { ...input, hasFocus: false } : null);
    props.onBlur?.();
  }

  function renderStepButton(direction: 1 | -1): ReactElement {
    return (
      <IconButton
        isRepeatable
        icon={direction === 1 ? 'add' : 'remove'}
        tone="neutral"
        label={t(`stepper.${quantity}.${direction === 1 ? 'increase' : 'decrease'}`, {
          label: itemLabel,
        })}
        hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
        style={styles.button}
        onPress={() => stepValue(direction)}
      />
    );
  }

  return (
    <VStack gap="xs">
      <AnswerRow label={title} caption={caption}>
        <HStack gap="xs">
          {renderStepButton(-1)}
          <TextField
            ref={inputRef}
            isLabelHidden
            selectTextOnFocus
            label={fieldLabel}
            value={text}
            placeholder={t(`stepper.${quantity}.placeholder`)}
            keyboardType={keyboardType}
            autoCorrect={false}
            returnKeyType="done"
            style={[styles.input, { width }, text !== '' && styles.filledInput]}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
          />
          {renderStepButton(1)}
        </HStack>
      </AnswerRow>
      {showsError && (
        <FieldError
          message={t('stepper.notSaved', {
            instruction: t(`stepper.${quantity}.instruction`, { example: formatNumber(6.5) }),
          })}
        />
      )}
    </VStack>
  );
}

const useStyles = createStyleHook(() => ({
  button: { height: sizes.chip },
  input: {
    // What the buttons leave of a card at 320 points.
    maxWidth: 158,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    backgroundColor: 'transparent',
  },
  filledInput: { fontFamily: fontFamilies.semibold },
}));
