import type { AnswerItem } from '@midpath/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui';
import { spacing } from '@/theme';

export interface EditProps {
  /** Without it, the result is read-only. */
  onEditStep?: (stepId: string) => void;
}

interface EditableAnswerProps extends EditProps {
  item: AnswerItem;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the form at the step of `item` when pressed. */
export function EditableAnswer({ item, onEditStep, ...props }: EditableAnswerProps): ReactElement {
  const { t } = useTranslation('worksheets');
  if (!onEditStep) return <View accessible {...props} />;
  return (
    <Touchable
      aria-label={[item.label, ...item.texts, item.skillNote].filter(Boolean).join(', ')}
      accessibilityHint={t('result.editHint')}
      hitSlop={spacing.xs}
      onPress={() => onEditStep(item.stepId)}
      {...props}
    />
  );
}
