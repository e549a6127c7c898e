export * from './CrisisFirstRow';
export * from './LoadState';
export * from './MergedTextNotice';
export * from './UpdateNotice';
