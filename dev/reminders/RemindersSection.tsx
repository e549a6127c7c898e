import type { FC } from 'react';
import type { DevSectionProps } from '../panel/DevAction';

export const RemindersSection: FC<DevSectionProps> = () => null;
