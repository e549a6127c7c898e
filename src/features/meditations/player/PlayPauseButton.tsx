import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { radii, useTheme } from '@/theme';
import { useMeditationStores, usePlayback } from '../state/hooks';

const DEFAULT_SIZE = 78;

const CONTROLS_BY_STATUS = {
  loading: { action: 'pause', icon: null },
  playing: { action: 'pause', icon: 'pause' },
  paused: { action: 'play', icon: 'play' },
  failed: { action: 'play', icon: 'play' },
  finished: { action: 'playAgain', icon: 'refresh' },
} as const;

export function PlayPauseButton({ size = DEFAULT_SIZE }: { size?: number }): ReactElement {
  const { t } = useTranslation('meditations');
  const { player } = useMeditationStores();
  const { fill, onFill } = useTheme().colors.neutral;
  const status = usePlayback((playback) => playback.status) ?? 'paused';
  const { action, icon } = CONTROLS_BY_STATUS[status];
  return (
    <Touchable
      aria-label={t(`player.${action}`)}
      aria-busy={status === 'loading'}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: fill,
      }}
      onPress={() => (action === 'pause' ? player.pause() : player.play())}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.44} color={onFill} />
      ) : (
        <ActivityIndicator color={onFill} />
      )}
    </Touchable>
  );
}
