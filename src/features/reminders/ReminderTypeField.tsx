import { getReminderFeature, REMINDER_TYPES, type ReminderType } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, FieldLabel, HStack, VStack } from '@/components/ui';
import { usePaidFeature } from '@/hooks';
import { REMINDER_ICONS } from './reminderIcons';

interface ReminderTypeFieldProps {
  value: ReminderType;
  /** A reminder keeps its saved type after the subscription ends. */
  savedType: ReminderType | undefined;
  onChange: (type: ReminderType) => void;
}

export function ReminderTypeField(props: ReminderTypeFieldProps): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <VStack gap="sm">
      <FieldLabel>{t('editor.type')}</FieldLabel>
      <HStack role="radiogroup" aria-label={t('editor.type')} gap="sm" wrap>
        {REMINDER_TYPES.map((type) => (
          <TypeChip key={type} type={type} {...props} />
        ))}
      </HStack>
    </VStack>
  );
}

function TypeChip({
  type,
  value,
  savedType,
  onChange,
}: ReminderTypeFieldProps & { type: ReminderType }): ReactElement {
  const { t } = useTranslation('reminders');
  const { isUnlocked, runIfUnlocked } = usePaidFeature(getReminderFeature(type));
  const isAvailable = isUnlocked || type === savedType;
  const label = t(`types.${type}`);
  const selectType = (): void => onChange(type);
  return (
    <Chip
      role="radio"
      label={label}
      aria-label={isAvailable ? label : t('editor.lockedType', { label })}
      icon={isAvailable ? REMINDER_ICONS[type] : 'lock-closed-outline'}
      isSelected={type === value}
      onPress={isAvailable ? selectType : () => runIfUnlocked(selectType)}
    />
  );
}
