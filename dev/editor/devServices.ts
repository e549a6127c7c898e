import type { EditorServices } from '@/services/editor';

export const createDevEditorServices: () => EditorServices = () => ({});
