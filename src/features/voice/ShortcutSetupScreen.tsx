import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Card, Separated } from '@/components/ui';
import { useServices } from '@/services';
import { SetupStep } from './SetupStep';
import { ShareableValue } from './ShareableValue';
import { ShortcutKey } from './ShortcutKey';
import { useVoiceLink } from './useVoiceLink';

export function ShortcutSetupScreen(): ReactElement {
  const { t } = useTranslation('voice');
  const { backend } = useServices();
  const isLinked = useVoiceLink().assistants.includes('shortcut');
  const steps = t('shortcut.steps', { returnObjects: true });

  return (
    <StackScreen
      overline={isLinked ? t('linked') : t('notLinked')}
      title={t('shortcut.name')}
      subtitle={t('shortcut.subtitle')}
    >
      <Card>
        <Separated>
          <SetupStep stepNumber={1} {...steps.dictate} />
          <SetupStep stepNumber={2} {...steps.send}>
            <ShareableValue
              label={t('shortcut.address')}
              value={`${backend.functionsUrl}/voiceCheckIn`}
            />
          </SetupStep>
          <SetupStep stepNumber={3} {...steps.key}>
            <ShortcutKey />
          </SetupStep>
          <SetupStep stepNumber={4} {...steps.reply} />
          <SetupStep stepNumber={5} {...steps.speak} />
        </Separated>
      </Card>
    </StackScreen>
  );
}
