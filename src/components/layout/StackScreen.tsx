import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks';
import { spacing } from '@/theme';
import { HStack, IconButton, VStack } from '../ui';
import { Background } from './Background';
import { CrisisButton } from './CrisisButton';
import { HeaderFade } from './EdgeFade';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

interface StackScreenProps extends Partial<ScreenTitleProps>, ScreenBodyProps {
  backIcon?: 'chevron-back' | 'chevron-down' | 'close' | null;
  /** Replaces going back one screen. */
  onBack?: () => void;
  /** Fills the header between the back button and the actions, such as a progress bar. */
  headerCenter?: ReactNode;
  actions?: ReactNode;
  hasCrisisButton?: boolean;
}

/** The frame of a pushed screen: a pinned header, then the title and content, then an optional footer. */
export function StackScreen({
  title,
  serifWordCount,
  overline,
  subtitle,
  backIcon = 'chevron-back',
  onBack,
  headerCenter,
  actions,
  hasCrisisButton = true,
  ...bodyProps
}: StackScreenProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  return (
    <Background>
      <HStack gap="sm" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
        {backIcon && (
          <IconButton
            icon={backIcon}
            label={backIcon === 'chevron-back' ? t('back') : t('close')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <VStack fill>{headerCenter}</VStack>
        {actions}
        {hasCrisisButton && <CrisisButton />}
      </HStack>
      <HeaderFade />
      <ScreenBody
        heading={
          title !== undefined && <ScreenTitle {...{ title, serifWordCount, overline, subtitle }} />
        }
        {...bodyProps}
      />
    </Background>
  );
}
