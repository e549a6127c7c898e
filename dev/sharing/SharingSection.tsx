import type { FC } from 'react';
import type { DevSectionProps } from '../panel/DevAction';

export const SharingSection: FC<DevSectionProps> = () => null;
