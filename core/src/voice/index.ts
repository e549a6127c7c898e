export * from './callables';
export * from './hasCrisisWords';
export * from './linkCode';
export * from './mergeVoiceCheckIn';
export * from './parser/spokenNames';
export * from './parseVoiceCheckIn';
export * from './schemas';
