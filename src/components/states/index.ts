export * from './LoadState';
export * from './UpdateNotice';
