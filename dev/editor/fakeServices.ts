import type { EditorServices } from '@/services/editor';

export const createFakeEditorServices: () => EditorServices = () => ({});
