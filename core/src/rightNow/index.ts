export * from './ratingRaises';
export * from './subjects';
export * from './suggestSkills';
