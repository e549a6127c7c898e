import { type ActivityDetails, type TargetDetails } from '@midpath/core';
import type { ReactElement } from 'react';
import {
  ActivityFormSheet,
  describeActivity,
  describeTarget,
  TargetFormSheet,
} from '@/features/cardItems';
import type { ScreenProps } from '@/hooks';
import { useRows } from '@/store';
import { LabeledItemSection } from './LabeledItemSection';
import { SkillSection } from './SkillSection';

export function CustomizeCardScreen({ route }: ScreenProps<'CustomizeCard'>): ReactElement {
  const targets = useRows('targets');
  const activities = useRows('activities');

  switch (route.params?.section ?? 'targets') {
    case 'targets':
      return (
        <LabeledItemSection<TargetDetails>
          key="targets"
          section="targets"
          rows={targets}
          describeItem={describeTarget}
          FormComponent={TargetFormSheet}
        />
      );
    case 'skills':
      return <SkillSection />;
    case 'activities':
      return (
        <LabeledItemSection<ActivityDetails>
          key="activities"
          section="activities"
          rows={activities}
          describeItem={describeActivity}
          FormComponent={ActivityFormSheet}
        />
      );
  }
}
