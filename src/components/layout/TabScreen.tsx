import type { ReactElement, ReactNode } from 'react';
import { spacing, useIsLargeText, useIsNarrowScreen } from '@/theme';
import { HStack, VStack } from '../ui';
import { Background } from './Background';
import { CrisisButton } from './CrisisButton';
import { HeaderFade } from './EdgeFade';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

/** A longer title at full size would wrap beside an action. */
const MAX_FULL_SIZE_TITLE_LENGTH = 12;

interface TabScreenProps
  extends Pick<ScreenTitleProps, 'title' | 'overline'>, Omit<ScreenBodyProps, 'footer'> {
  /** At most one `IconButton`, before the Crisis button. */
  action?: ReactNode;
}

/** The frame of a tab. The header with the Crisis button is pinned; a title that does not fit in it scrolls. */
export function TabScreen({ title, overline, action, ...bodyProps }: TabScreenProps): ReactElement {
  const isHeaderCrowded = useIsNarrowScreen() && Boolean(action);
  const isTitleBelowHeader = useIsLargeText() || isHeaderCrowded;
  const isCompact =
    !isTitleBelowHeader && Boolean(action) && title.length > MAX_FULL_SIZE_TITLE_LENGTH;
  const heading = <ScreenTitle title={title} overline={overline} isCompact={isCompact} />;
  return (
    <Background>
      <HStack gap="sm" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
        <VStack fill>{!isTitleBelowHeader && heading}</VStack>
        {action}
        <CrisisButton />
      </HStack>
      <HeaderFade />
      <ScreenBody heading={isTitleBelowHeader && heading} {...bodyProps} />
    </Background>
  );
}
