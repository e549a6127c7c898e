import type { DocumentServices } from '@/services/documents';

export const createDevDocumentServices: () => DocumentServices = () => ({});
