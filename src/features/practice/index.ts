import type { FC } from 'react';

export const PracticeScreen: FC = () => null;
