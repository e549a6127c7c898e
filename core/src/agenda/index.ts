export * from './buildAgenda';
export * from './schemas';
export * from './targetLines';
export * from './topics';
export * from './upcomingSession';
