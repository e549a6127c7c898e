import type { TargetGroup } from '@midpath/core';
import type { Tone } from './colors';

export const TARGET_GROUP_TONES: Record<TargetGroup, Tone> = {
  urges: 'accent',
  emotions: 'emotion',
  thoughts: 'emotion',
};
