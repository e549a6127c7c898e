import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';
import type { ShareScope } from '@midpath/core';

export type SharingRoutes = { Sharing: undefined };

export const sharingScreens = {} as ScreenDefinitions<SharingRoutes>;

export const SharingRow: FC = () => null;
export const SharedWithNotice: FC<{ scope: ShareScope; date: string }> = () => null;
