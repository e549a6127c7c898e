import type { Backend } from '@/services/backend/Backend';
import type { SharingServices } from '@/services/sharing';

export const createFakeSharingServices: (backend: Backend) => SharingServices = () => ({});
