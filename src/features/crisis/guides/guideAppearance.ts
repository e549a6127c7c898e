import type { CrisisGuideId } from '@midpath/core';
import type { IconName } from '@/components/ui';
import type { ArtworkPalette, Tone } from '@/theme';

export const GUIDE_APPEARANCE: Record<
  CrisisGuideId,
  { icon: IconName; tone: Tone; palette: ArtworkPalette }
> = {
  'paced-breathing': { icon: 'radio-button-on', tone: 'info', palette: 'sky' },
  grounding: { icon: 'hand-left-outline', tone: 'success', palette: 'meadow' },
  stop: { icon: 'stop-circle-outline', tone: 'accent', palette: 'sunrise' },
  'cold-water': { icon: 'water-outline', tone: 'info', palette: 'sky' },
  'intense-exercise': { icon: 'walk-outline', tone: 'success', palette: 'meadow' },
  'muscle-relaxation': { icon: 'body-outline', tone: 'accent', palette: 'sunrise' },
  'urge-surfing': { icon: 'boat-outline', tone: 'info', palette: 'sky' },
  'self-soothe': { icon: 'flower-outline', tone: 'success', palette: 'meadow' },
  distraction: { icon: 'extension-puzzle-outline', tone: 'accent', palette: 'sunrise' },
  'pros-and-cons': { icon: 'trail-sign-outline', tone: 'info', palette: 'dusk' },
};
