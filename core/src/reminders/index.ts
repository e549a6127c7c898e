export * from './callables';
export * from './finishedCards';
export * from './notificationContent';
export * from './notificationPlan';
export * from './occurrences';
export * from './schemas';
