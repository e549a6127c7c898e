export * from './catalogue';
export * from './history';
export * from './playback';
export * from './schemas';
export * from './search';
