export * from './schemas';
export * from './topics';
export * from './upcomingSession';
