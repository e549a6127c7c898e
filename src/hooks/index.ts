export * from './useAppNavigation';
export * from './useClockValue';
export * from './useCloseScreen';
export * from './useDeleteRow';
export * from './useHardwareBack';
export * from './useLifecycle';
export * from './useRequest';
export * from './useSaveEdits';
