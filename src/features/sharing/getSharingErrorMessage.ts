import { MAX_GRANT_COUNT } from '@midpath/core';
import { getRequestErrorMessage, i18n } from '@/i18n';
import { getErrorReason } from '@/services';

export function getSharingErrorMessage(error: unknown): string {
  const messages: Record<string, string> = i18n.t('sharing:errors', {
    returnObjects: true,
    limit: MAX_GRANT_COUNT,
  });
  return messages[getErrorReason(error)] ?? getRequestErrorMessage(error);
}
