import type { BuiltInCrisisItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { GUIDE_APPEARANCE } from './guideAppearance';

export function CrisisGuideRow({ guide }: { guide: BuiltInCrisisItem }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={GUIDE_APPEARANCE[guide.id].icon}
      tone="success"
      title={guide.title}
      subtitle={
        guide.skillName === guide.title ? guide.summary : `${guide.skillName} · ${guide.summary}`
      }
      onPress={() => navigation.navigate('CrisisGuide', { guideId: guide.id })}
    />
  );
}
