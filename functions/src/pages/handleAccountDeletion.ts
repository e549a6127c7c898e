import { emailField, extractSignInCode, type CallableErrorDetails } from '@midpath/core';
import type { Response } from 'express';
import { HttpsError, type Request } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';
import { requestAccountDeletion } from '../account/requestAccountDeletion';
import { getClientNetwork } from '../shared/getClientNetwork';
import { consumeCode, type CodeAttempt } from '../signIn/consumeCode';
import { findAccountUid } from '../signIn/identities';
import { sendCode } from '../signIn/sendCode';
import type { CodeRequest, SignInContext } from '../signIn/SignInContext';
import {
  renderCodeForm,
  renderDeletedPage,
  renderEmailForm,
  renderNoAccountPage,
} from './deletionPages';

function getFormField(request: Request, name: string): string {
  const value: unknown = request.body?.[name];
  return typeof value === 'string' ? value : '';
}

function convertError(error: unknown): CallableErrorDetails & { status: number } {
  if (error instanceof HttpsError) {
    return { ...(error.details as CallableErrorDetails), status: error.httpErrorCode.status };
  }
  logger.error('accountDeletion failed', { code: (error as NodeJS.ErrnoException).code });
  return { reason: 'unexpected', status: 500 };
}

/** Only the holder of the code learns whether the address had an account. */
async function deleteAccountByCode(context: SignInContext, attempt: CodeAttempt): Promise<string> {
  await consumeCode(context, attempt);
  const uid = await findAccountUid(context, attempt.email);
  if (uid === null) return renderNoAccountPage(attempt.email);
  await requestAccountDeletion(context, uid);
  return renderDeletedPage();
}

/** Deletes an account without the app. The first form mails a code, and the second takes it. */
export async function handleAccountDeletion(
  context: SignInContext,
  request: Request,
  response: Response,
): Promise<void> {
  if (request.method !== 'POST') {
    response.send(renderEmailForm());
    return;
  }
  const typedEmail = getFormField(request, 'email');
  if (!emailField.isValidSync(typedEmail)) {
    response.status(400).send(renderEmailForm(typedEmail, { reason: 'invalidEmail' }));
    return;
  }

  const email = emailField.cast(typedEmail);
  const codeRequest: CodeRequest = {
    action: 'deleteAccount',
    email,
    network: getClientNetwork(request),
  };
  const typedCode = getFormField(request, 'code');
  const challengeId = getFormField(request, 'challengeId');
  try {
    response.send(
      typedCode === ''
        ? renderCodeForm(email, (await sendCode(context, codeRequest)).challengeId)
        : await deleteAccountByCode(context, {
            ...codeRequest,
            code: extractSignInCode(typedCode),
            challengeId: challengeId || null,
          }),
    );
  } catch (error) {
    const failure = convertError(error);
    const html =
      failure.reason === 'mailFailed'
        ? renderEmailForm(email, failure)
        : renderCodeForm(email, challengeId, failure);
    response.status(failure.status).send(html);
  }
}
