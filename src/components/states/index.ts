export * from './CrisisFirstRow';
export * from './LoadState';
export * from './UpdateNotice';
