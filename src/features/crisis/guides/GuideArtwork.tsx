import type { CrisisGuideId } from '@midpath/core';
import type { ReactElement } from 'react';
import { Artwork, Icon } from '@/components/ui';
import { ON_ARTWORK_COLOR } from '@/theme';
import { GUIDE_APPEARANCE } from './guideAppearance';
import { useStepArtworkSize } from './StepContent';

export function GuideArtwork({ guideId }: { guideId: CrisisGuideId }): ReactElement {
  const size = useStepArtworkSize();
  const { icon, palette } = GUIDE_APPEARANCE[guideId];
  return (
    <Artwork size={size} palette={palette}>
      <Icon name={icon} size={size / 4} color={ON_ARTWORK_COLOR} />
    </Artwork>
  );
}
