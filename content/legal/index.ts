export { CREDITS } from './credits';
export type { LegalDocument } from './LegalDocument';
export { PRIVACY_NOTICE } from './privacyNotice';
export { TERMS_OF_USE } from './terms';
