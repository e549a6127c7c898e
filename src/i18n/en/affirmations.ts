export const affirmations = {};
