import { MAX_JOURNAL_BODY_LENGTH } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

interface BodyNoticesProps {
  bodyLength: number;
  hasDraftWriteFailed: boolean;
}

/** Says when a body is too long to save, and when its draft is not stored. */
export function BodyNotices({ bodyLength, hasDraftWriteFailed }: BodyNoticesProps): ReactElement {
  const { t } = useTranslation('journal');
  return (
    <>
      {bodyLength > MAX_JOURNAL_BODY_LENGTH && (
        <Notice
          tone="danger"
          message={t('editor.bodyTooLong', { length: bodyLength, limit: MAX_JOURNAL_BODY_LENGTH })}
        />
      )}
      {hasDraftWriteFailed && <Notice tone="danger" message={t('editor.draftNotStored')} />}
    </>
  );
}
