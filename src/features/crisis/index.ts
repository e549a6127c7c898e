import type { ScreenDefinitions } from '@/hooks';
import type { FC } from 'react';
import type { Services } from '@/services';

export type CrisisRoutes = { Crisis: undefined };

export const crisisScreens = {} as ScreenDefinitions<CrisisRoutes>;

export type CrisisEditorRoutes = { CrisisItemEditor: { itemId?: string } | undefined };

export const crisisEditorScreens = {} as ScreenDefinitions<CrisisEditorRoutes>;

export const CrisisCopySync: FC = () => null;
export const CrisisCountryRow: FC = () => null;
export const useHasPersonalCrisisContent: () => boolean = () => false;
export const removeCrisisCopy: (services: Services) => Promise<void> = async () => undefined;
