import type { DocumentServices } from '@/services/documents';

export const createFakeDocumentServices: () => DocumentServices = () => ({});
