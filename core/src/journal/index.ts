export {
  findChainEntry,
  getChainEntryId,
  isChainDraftForTarget,
  migrateChainDraft,
  type ChainReference,
  type TextChainDraft,
} from './chainAnalysis';
export {
  buildJournalEdit,
  getEntryCategory,
  getEntryPreview,
  getEntrySummary,
  isBlankJournalEntry,
  journalFormSchema,
  sortJournalEntries,
  summarizeText,
  type EntryCategory,
  type JournalFormValues,
} from './entries';
export { convertHtmlToText, convertTextToHtml, escapeHtml, sanitizeJournalHtml } from './html';
export {
  JOURNAL_ENTRY_KINDS,
  journalEntrySchema,
  MAX_JOURNAL_BODY_LENGTH,
  MAX_JOURNAL_TITLE_LENGTH,
  MAX_WORKSHEET_ANSWERS_LENGTH,
  type JournalEntry,
} from './schemas';
export {
  buildSearchExcerpt,
  continueSearch,
  matchesSearchQuery,
  type SearchDocument,
  type SearchProgress,
  type TextSegment,
} from './search';
export { listSavedDocuments, type SavedDocument } from './searchDocuments';
