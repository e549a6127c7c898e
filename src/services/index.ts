export { BackendError, getErrorReason, isOutcomeUnknown } from './backend/Backend';
export type { Services } from './Services';
export { ServicesContext, useServices } from './ServicesContext';
