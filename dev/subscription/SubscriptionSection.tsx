import type { FC } from 'react';
import type { DevSectionProps } from '../panel/DevAction';

export const SubscriptionSection: FC<DevSectionProps> = () => null;
