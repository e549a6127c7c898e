import type { AssessmentId } from '@midpath/core';
import type { IconName } from '@/components/ui';
import type { ArtworkPalette, Tone } from '@/theme';

export const ASSESSMENT_APPEARANCE: Record<
  AssessmentId,
  { icon: IconName; tone: Tone; palette: ArtworkPalette }
> = {
  'phq-9': { icon: 'partly-sunny-outline', tone: 'info', palette: 'sky' },
  'gad-7': { icon: 'pulse-outline', tone: 'emotion', palette: 'dusk' },
  'pcl-5': { icon: 'umbrella-outline', tone: 'emotion', palette: 'dusk' },
};
