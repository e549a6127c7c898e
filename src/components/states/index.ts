export { CrisisFirstRow } from './CrisisFirstRow';
export { LoadState } from './LoadState';
export { MergedTextNotice } from './MergedTextNotice';
export { UpdateNotice } from './UpdateNotice';
