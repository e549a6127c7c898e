export * from './deliveryTimes';
export * from './schemas';
export * from './selectAffirmation';
