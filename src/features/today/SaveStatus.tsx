import { MAX_NOTE_LENGTH, type NoteDraft } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Text } from '@/components/ui';
import { getNoteDraftKey, selectRow, useAppSelector, useDraft, type Draft } from '@/store';
import { useInvalidFields } from './fields/InvalidFields';

/** The date and status must fit on one line, or the first answer would move the whole card. */
export const OVERLINE_MAX_SCALE = 1.5;

/** Returns the status of a note that is not on its card yet, or null if there is none. */
function getDraftStatus({ value, isUnsaved }: Draft<NoteDraft>): 'draft' | 'failed' | null {
  if (!value || value.text === value.baseNote) return null;
  return isUnsaved || value.text.length > MAX_NOTE_LENGTH ? 'failed' : 'draft';
}

/** Follows the date in a card's overline. It is absent until the day has an entry or a draft. */
export function SaveStatus({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation('status');
  const draftStatus = getDraftStatus(useDraft(getNoteDraftKey(date)));
  const entryStatus = useAppSelector((state) =>
    selectRow(state, 'diaryEntries', date)?.deletedAt === null ? state.account.saveStatus : null,
  );
  const hasInvalidField = useInvalidFields().length > 0;
  const status =
    entryStatus === 'failed' || hasInvalidField ? 'failed' : (draftStatus ?? entryStatus);
  if (status === null) return null;
  return (
    <HStack gap="xs">
      <Text aria-hidden variant="overline" maxScale={OVERLINE_MAX_SCALE} tone="secondary">
        ·
      </Text>
      <Text
        variant="overline"
        maxScale={OVERLINE_MAX_SCALE}
        tone={status === 'failed' ? 'danger' : 'secondary'}
      >
        {t(`saveStatus.${status}`)}
      </Text>
    </HStack>
  );
}
