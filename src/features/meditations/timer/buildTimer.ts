import { DEFAULT_MEDITATION_THEME, TIMER_MEDITATION_ID, type Meditation } from '@midpath/core';
import { i18n } from '@/i18n';
import { TIMER_FILE_NAME } from '@content/meditations/tracks';

export function buildTimer(durationSec: number): Meditation {
  return {
    id: TIMER_MEDITATION_ID,
    title: i18n.t('timer.title', { ns: 'meditations' }),
    theme: DEFAULT_MEDITATION_THEME,
    teacher: 'Midpath',
    durationSec,
    audioPath: TIMER_FILE_NAME,
  };
}
