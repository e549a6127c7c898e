import { findCaption } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Switch, Text, VStack } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { updatePreferences, useAppDispatch, useAppSelector } from '@/store';
import { typography } from '@/theme';
import { usePlayback } from '../state/hooks';

/** Reserved, so that the artwork keeps its size from one caption to the next. */
const CAPTION_LINE_COUNT = 3;

export function CurrentCaption(): ReactElement | null {
  const { t } = useTranslation('meditations');
  const readsCaptionsAloud = useAppSelector((state) => state.preferences.readsCaptionsAloud);
  const caption = usePlayback(({ meditation, positionSec }) =>
    findCaption(meditation, positionSec),
  );
  const isStopped = usePlayback(({ status }) => status === 'finished' || status === 'failed');
  useAnnouncement(readsCaptionsAloud || isStopped ? undefined : caption?.text);
  if (isStopped) return null;
  return (
    <VStack
      justify="center"
      style={{ minHeight: CAPTION_LINE_COUNT * typography.quote.lineHeight }}
    >
      <Text variant="quote" align="center">
        {caption?.text ?? t('player.openingCaption')}
      </Text>
    </VStack>
  );
}

export function ReadAloudSwitch(): ReactElement {
  const { t } = useTranslation('meditations');
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.preferences.readsCaptionsAloud);
  return (
    <HStack gap="md">
      <Text aria-hidden variant="label" tone="secondary">
        {t('player.readAloud')}
      </Text>
      <Switch
        label={t('player.readAloud')}
        isOn={isOn}
        onChange={(readsCaptionsAloud) => dispatch(updatePreferences({ readsCaptionsAloud }))}
      />
    </HStack>
  );
}
