import type { ReactElement, ReactNode } from 'react';
import { VStack } from '../ui';
import { Background } from './Background';
import { HelpNowButton } from './CrisisButton';
import { ScreenBody } from './ScreenBody';

interface MessageScreenProps {
  /** Buttons above "I need help now". */
  actions?: ReactNode;
  footnote?: ReactNode;
  children: ReactNode;
}

/** A screen without a header, with centred content. Crisis stays one tap away. */
export function MessageScreen({ actions, footnote, children }: MessageScreenProps): ReactElement {
  return (
    <Background>
      <ScreenBody
        heading={null}
        footer={
          <VStack gap="md">
            {actions}
            <HelpNowButton />
            {footnote}
          </VStack>
        }
      >
        <VStack align="center" justify="center" gap="sm" style={{ flexGrow: 1 }}>
          {children}
        </VStack>
      </ScreenBody>
    </Background>
  );
}
