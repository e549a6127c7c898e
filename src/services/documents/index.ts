export type DocumentServices = Record<never, never>;

export const createPhoneDocumentServices: () => DocumentServices = () => ({});
