import type { BuiltInCrisisItem } from '@midpath/core';

export interface GuideProps {
  guide: BuiltInCrisisItem;
  onFinish: () => void;
}
