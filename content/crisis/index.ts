export const BUILT_IN_CRISIS_ITEMS: { id: string }[] = [];
