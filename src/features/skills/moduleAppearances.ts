import type { SkillModule } from '@midpath/core';
import type { IconName } from '@/components/ui';
import type { ArtworkPalette, Tone } from '@/theme';

interface ModuleAppearance {
  icon: IconName;
  tone: Tone;
  palette: ArtworkPalette;
}

export const MODULE_APPEARANCES: Record<SkillModule, ModuleAppearance> = {
  mindfulness: { icon: 'eye-outline', tone: 'info', palette: 'sky' },
  distressTolerance: { icon: 'umbrella-outline', tone: 'accent', palette: 'sunrise' },
  emotionRegulation: { icon: 'pulse-outline', tone: 'emotion', palette: 'dusk' },
  interpersonalEffectiveness: { icon: 'chatbubbles-outline', tone: 'success', palette: 'meadow' },
};
