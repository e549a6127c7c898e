import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Card, Notice, Separated } from '@/components/ui';
import { LinkCode } from './LinkCode';
import { SetupStep } from './SetupStep';
import { useVoiceLink } from './useVoiceLink';

export function AlexaSetupScreen(): ReactElement {
  const { t } = useTranslation('voice');
  const { assistants, linkedAt } = useVoiceLink();
  const steps = t('alexa.steps', { returnObjects: true });

  return (
    <StackScreen title={t('alexa.title')}>
      {assistants.includes('alexa') && (
        <Notice tone="success" icon="checkmark-circle-outline" message={t('alexa.linked')} />
      )}
      <Card>
        <Separated>
          <SetupStep stepNumber={1} {...steps.code}>
            {/* A new link has used up the code, so the key discards it. */}
            <LinkCode key={linkedAt} />
          </SetupStep>
          <SetupStep stepNumber={2} {...steps.enable} />
          <SetupStep stepNumber={3} {...steps.speak} />
        </Separated>
      </Card>
    </StackScreen>
  );
}
