import type { ReactElement } from 'react';
import { Button, HStack, type ButtonProps } from '@/components/ui';
import { spacing } from '@/theme';

/** The narrow padding leaves room for a label in large text on a small phone. */
const BUTTON_STYLE = { flex: 1, paddingHorizontal: spacing.sm };

interface GuideButtonsProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

export function GuideButtons({ primary, secondary }: GuideButtonsProps): ReactElement {
  return (
    <HStack gap="sm">
      {secondary && <Button variant="card" style={BUTTON_STYLE} {...secondary} />}
      <Button style={BUTTON_STYLE} {...primary} />
    </HStack>
  );
}
