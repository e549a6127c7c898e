import type { JournalEntry } from '@midpath/core';
import { i18n } from '@/i18n';

/** A chain's `title` is only its target's label. This one also says that it is a chain analysis. */
export function getFullTitle({ title, targetId }: JournalEntry): string {
  return targetId === null ? title : i18n.t('worksheets:chain.topic', { target: title });
}
