export { useAnnouncement } from './useAnnouncement';
export {
  SLIDE_UP_OPTIONS,
  useAppNavigation,
  type AppRoutes,
  type ScreenDefinitions,
  type ScreenProps,
} from './useAppNavigation';
export { useCardDate, useEveningDate } from './useCardDate';
export { useClockValue, useToday } from './useClockValue';
export { useCloseScreen } from './useCloseScreen';
export { useConfigurationRows } from './useConfigurationRows';
export { useDeleteRow } from './useDeleteRow';
export { useHardwareBack } from './useHardwareBack';
export { useHomework, useRecentHomework } from './useHomework';
export { useLeaveGuard } from './useLeaveGuard';
export { useLifecycle } from './useLifecycle';
export { useMayHaveEarlierRows } from './useMayHaveEarlierRows';
export { usePaidFeature } from './usePaidFeature';
export { usePolling, useRefresh } from './useRefresh';
export { useRequest, type Request } from './useRequest';
export { useResumeAfter } from './useResumeAfter';
export { useRowEditor, type RowEditor } from './useRowEditor';
export { useSaveAnswer } from './useSaveAnswer';
export { useSaveEdits } from './useSaveEdits';
export { useServerChange } from './useServerChange';
export { useSignUpDate } from './useSignUpDate';
export { useSkillsById } from './useSkillsById';
export { useSubscription } from './useSubscription';
export { useSystemPrompt } from './useSystemPrompt';
export { ToastContext, useToast, type ToastOptions } from './useToast';
export { useLastWeekday, useWeekRange } from './useWeekRange';
