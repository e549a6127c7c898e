import { MINUTE_MS, type CallableErrorDetails } from '@midpath/core';
import { account } from '@/i18n/en/account';
import { auth } from '@/i18n/en/auth';
import { escapeText, renderCard, renderError, renderPage } from './renderPage';

const { deletion } = account;

const START_AGAIN_LINK = '<a href="?">Start again</a>';

const ERROR_MESSAGES: Record<string, string> = {
  ...auth.errors,
  invalidEmail: auth.email.invalid,
  // A second click sends the used code again, and the browser shows only that response.
  expiredCode:
    'That code has expired or was already used. Start again with a new one, and we’ll tell you if the account is already gone.',
};

function describeError({ reason, retryAfterMs = 0 }: CallableErrorDetails): string {
  if (reason !== 'rateLimited')
    return ERROR_MESSAGES[reason] ?? `${deletion.failedTitle}. Please start again.`;
  const minuteCount = Math.ceil(retryAfterMs / MINUTE_MS);
  const format = new Intl.RelativeTimeFormat('en');
  const delay =
    minuteCount > 90
      ? format.format(Math.ceil(minuteCount / 60), 'hour')
      : format.format(minuteCount, 'minute');
  return `We haven’t sent a new code. Use one you already have, or start again ${delay}.`;
}

export function renderEmailForm(email = '', error?: CallableErrorDetails): string {
  const effects = [deletion.providers, deletion.entries, deletion.billing].map(
    ({ title, subtitle }) => ({ heading: title, body: subtitle }),
  );
  return renderPage(
    {
      title: deletion.title,
      summary: `${deletion.subtitle} To keep a copy, first export your data in the app.`,
    },
    `${renderCard(...effects)}<form method="post">
<label>${auth.email.label}<input name="email" type="email" required autocomplete="email" value="${escapeText(email)}"${error ? ' autofocus' : ''}></label>
${error ? renderError(describeError(error)) : '<small>The address you sign in with. We’ll send it a code, to check that it’s you.</small>'}
<button>${auth.email.send}</button></form>`,
  );
}

export function renderCodeForm(
  email: string,
  challengeId: string,
  error?: CallableErrorDetails,
): string {
  return renderPage(
    {
      title: deletion.confirmTitle,
      summary: `To confirm, enter the code from our email to ${email}.`,
    },
    `<form method="post">
<input type="hidden" name="email" value="${escapeText(email)}">
<input type="hidden" name="challengeId" value="${escapeText(challengeId)}">
<label>${auth.code.label}<input name="code" required autofocus inputmode="numeric" autocomplete="one-time-code"></label>
${renderError(error && describeError(error))}<p>${deletion.confirmMessage}</p>
<button class="danger">${deletion.confirm}</button></form>${START_AGAIN_LINK}`,
  );
}

export function renderDeletedPage(): string {
  return renderPage(
    { title: 'Account deleted', summary: deletion.done },
    renderCard({ heading: deletion.billing.title, body: deletion.billing.subtitle }),
  );
}

export function renderNoAccountPage(email: string): string {
  const summary = `Midpath has no account for ${email}. Either it’s already deleted, or you sign in with another address.`;
  return renderPage({ title: 'Nothing to delete', summary }, START_AGAIN_LINK);
}
