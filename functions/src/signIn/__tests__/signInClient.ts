import { getLastMailedCode } from '@tests/support/signInContext';
import { createSignInFunctions } from '..';

export const EMAIL = 'person@example.test';

/** Returns a caller of the sign-in functions at `ipAddress`. */
export function createSignInClient(context, ipAddress) {
  const functions = createSignInFunctions(context, context);
  const rawRequest = { header: () => `203.0.113.9, ${ipAddress}` };
  return {
    /** Returns a valid request for `verifyCode`. */
    async requestCode(email = EMAIL) {
      const { challengeId } = await functions.requestSignInCode.run({
        data: { email },
        rawRequest,
      });
      return { email, challengeId, code: getLastMailedCode(context) };
    },
    verifyCode: (data) => functions.verifySignInCode.run({ data, rawRequest }),
  };
}

export function getFailureReason(request) {
  return request.then(
    () => 'none',
    (error) => error.details.reason,
  );
}
