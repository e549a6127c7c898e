export * from './subjects';
export * from './suggestSkills';
