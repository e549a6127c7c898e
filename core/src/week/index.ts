export * from './addBlankSeries';
export * from './cardTable';
export * from './sortCardTable';
export * from './targetSeries';
export * from './weeks';
