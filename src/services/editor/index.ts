export type EditorServices = Record<never, never>;

export const createPhoneEditorServices: () => EditorServices = () => ({});
