import type { CrisisGuideId } from '@midpath/core';
import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '@/hooks';
import { CrisisScreen } from './CrisisScreen';
import { CrisisItemEditorScreen } from './items/CrisisItemEditorScreen';
import { CrisisItemOrderScreen } from './items/CrisisItemOrderScreen';
import { CrisisItemScreen } from './items/CrisisItemScreen';
import { SafetyPlanEditorScreen } from './safetyPlan/SafetyPlanEditorScreen';
import { SafetyPlanScreen } from './safetyPlan/SafetyPlanScreen';
import { CrisisGuideScreen } from './guides/CrisisGuideScreen';

export type CrisisRoutes = {
  Crisis: undefined;
  /** `hidesUsedButton` is for a caller that asks about the skill itself afterwards. */
  CrisisGuide: { guideId: CrisisGuideId; hidesUsedButton?: boolean };
  CrisisItem: { itemId: string };
  SafetyPlan: undefined;
};

/** These also open signed out, locked and after a crash, so none may require an account. */
export const crisisScreens: ScreenDefinitions<CrisisRoutes> = {
  Crisis: { getComponent: () => CrisisScreen, options: SLIDE_UP_OPTIONS },
  CrisisGuide: { getComponent: () => CrisisGuideScreen },
  CrisisItem: { getComponent: () => CrisisItemScreen },
  SafetyPlan: { getComponent: () => SafetyPlanScreen },
};

export type CrisisEditorRoutes = {
  CrisisItemEditor: { itemId?: string } | undefined;
  CrisisItemOrder: undefined;
  SafetyPlanEditor: undefined;
};

export const crisisEditorScreens: ScreenDefinitions<CrisisEditorRoutes> = {
  CrisisItemEditor: { getComponent: () => CrisisItemEditorScreen },
  CrisisItemOrder: { getComponent: () => CrisisItemOrderScreen },
  SafetyPlanEditor: { getComponent: () => SafetyPlanEditorScreen },
};

export { CrisisContacts } from './CrisisContacts';
export { CrisisGuideRow } from './guides/CrisisGuideRow';
export { GUIDE_APPEARANCE } from './guides/guideAppearance';
export { CrisisCountryRow } from './lines/CrisisCountry';
export { CrisisLineCard } from './lines/CrisisLineCard';
export { removeCrisisCopy } from './personalContent/crisisCopy';
export { CrisisCopySync } from './personalContent/CrisisCopySync';
export { useHasPersonalCrisisContent } from './personalContent/useAccountContent';
