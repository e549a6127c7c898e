export const AFFIRMATIONS: { id: string }[] = [];
