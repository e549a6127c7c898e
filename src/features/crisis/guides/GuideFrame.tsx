import type { ComponentProps, ReactElement } from 'react';
import { StackScreen } from '@/components/layout';
import { Text } from '@/components/ui';
import { sizes, spacing } from '@/theme';

/** Matches the back button, so that the title is centred on the screen. */
const TITLE_MARGIN = sizes.touchTarget + spacing.sm;

/** The frame of a guided guide. Its name stays small, so that the instruction is the only large text. */
export function GuideFrame({
  skillTitle,
  ...props
}: ComponentProps<typeof StackScreen> & { skillTitle: string }): ReactElement {
  return (
    <StackScreen
      hasCrisisButton={false}
      headerCenter={
        <Text variant="heading" align="center" maxScale={1.4} style={{ marginRight: TITLE_MARGIN }}>
          {skillTitle}
        </Text>
      }
      {...props}
    />
  );
}
