import type { CrisisGuideId } from '@midpath/core';
import { SLIDE_UP_OPTIONS, type ScreenDefinitions } from '@/hooks';
import { CoachingCallScreen } from './coaching/CoachingCallScreen';
import { CrisisScreen } from './CrisisScreen';
import { CrisisItemEditorScreen } from './items/CrisisItemEditorScreen';
import { CrisisItemOrderScreen } from './items/CrisisItemOrderScreen';
import { CrisisItemScreen } from './items/CrisisItemScreen';
import { RemovedRowsScreen } from './removed/RemovedRowsScreen';
import { SafetyPlanEditorScreen } from './safetyPlan/SafetyPlanEditorScreen';
import { SafetyPlanScreen } from './safetyPlan/SafetyPlanScreen';
import { CrisisGuideScreen } from './guides/CrisisGuideScreen';

export type CrisisRoutes = {
  Crisis: undefined;
  /** `hidesUsedButton` is for a caller that asks about the skill itself afterwards. */
  CrisisGuide: { guideId: CrisisGuideId; hidesUsedButton?: boolean };
  CrisisItem: { itemId: string };
  SafetyPlan: undefined;
  CoachingCall: { planItemId: string };
};

/** These also open signed out, locked and after a crash, so none may require an account. */
export const crisisScreens: ScreenDefinitions<CrisisRoutes> = {
  Crisis: { getComponent: () => CrisisScreen, options: SLIDE_UP_OPTIONS },
  CrisisGuide: { getComponent: () => CrisisGuideScreen },
  CrisisItem: { getComponent: () => CrisisItemScreen },
  SafetyPlan: { getComponent: () => SafetyPlanScreen },
  CoachingCall: { getComponent: () => CoachingCallScreen },
};

export type CrisisEditorRoutes = {
  CrisisItemEditor: { itemId?: string } | undefined;
  CrisisItemOrder: undefined;
  CrisisRemovedRows: undefined;
  SafetyPlanEditor: undefined;
};

export const crisisEditorScreens: ScreenDefinitions<CrisisEditorRoutes> = {
  CrisisItemEditor: { getComponent: () => CrisisItemEditorScreen },
  CrisisItemOrder: { getComponent: () => CrisisItemOrderScreen },
  CrisisRemovedRows: { getComponent: () => RemovedRowsScreen },
  SafetyPlanEditor: { getComponent: () => SafetyPlanEditorScreen },
};

export { CrisisContacts } from './CrisisContacts';
export { useContactActions } from './contacts/useContactActions';
export { CrisisGuideRow } from './guides/CrisisGuideRow';
export { GUIDE_APPEARANCE } from './guides/guideAppearance';
export { CrisisCountryRow } from './lines/CrisisCountry';
export { CrisisLineCard } from './lines/CrisisLineCard';
export { useCrisisLine } from './lines/useCrisisLine';
export { removeCrisisCopy } from './personalContent/crisisCopy';
export { CrisisCopySync } from './personalContent/CrisisCopySync';
export { useHasPersonalCrisisContent } from './personalContent/useAccountContent';
export { PlanAndContacts } from './PlanAndContacts';
