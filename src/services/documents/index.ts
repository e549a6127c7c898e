import type { Documents } from './Documents';
import { phoneDocuments } from './phoneDocuments';

export type * from './Documents';

export interface DocumentServices {
  documents: Documents;
}

export function createPhoneDocumentServices(): DocumentServices {
  return { documents: phoneDocuments };
}
