import { getRequestErrorMessage, i18n } from '@/i18n';
import { getErrorReason } from '@/services';

export function getSignInErrorMessage(error: unknown): string {
  const reason = getErrorReason(error);
  switch (reason) {
    case 'wrongCode':
    case 'expiredCode':
    case 'tooManyAttempts':
    case 'mailFailed':
      return i18n.t(`auth:errors.${reason}`);
    default:
      return getRequestErrorMessage(error);
  }
}

/** True if sending the same request again can succeed. */
export function isConnectionError(error: unknown): boolean {
  return ['timeout', 'unreachable'].includes(getErrorReason(error));
}
