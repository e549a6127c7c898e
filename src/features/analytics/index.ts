import type { FC } from 'react';

export const AnalyticsScreen: FC = () => null;
