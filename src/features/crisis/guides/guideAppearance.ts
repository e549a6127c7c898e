import type { CrisisGuideId } from '@midpath/core';
import type { IconName } from '@/components/ui';
import type { ArtworkPalette } from '@/theme';

export const GUIDE_APPEARANCE: Record<CrisisGuideId, { icon: IconName; palette: ArtworkPalette }> =
  {
    'paced-breathing': { icon: 'radio-button-on', palette: 'sky' },
    grounding: { icon: 'hand-left-outline', palette: 'meadow' },
    stop: { icon: 'stop-circle-outline', palette: 'sunrise' },
    'cold-water': { icon: 'water-outline', palette: 'sky' },
    'intense-exercise': { icon: 'walk-outline', palette: 'meadow' },
    'muscle-relaxation': { icon: 'body-outline', palette: 'sunrise' },
    'urge-surfing': { icon: 'boat-outline', palette: 'sky' },
    'self-soothe': { icon: 'flower-outline', palette: 'meadow' },
    distraction: { icon: 'extension-puzzle-outline', palette: 'sunrise' },
    'pros-and-cons': { icon: 'trail-sign-outline', palette: 'dusk' },
  };
