import type { BuiltInCrisisItem } from '@midpath/core';

export interface GuideProps {
  skill: BuiltInCrisisItem;
  onFinish: () => void;
}
