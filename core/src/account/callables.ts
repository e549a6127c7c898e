export interface AccountCallables {
  getServerTime: { request: null; response: { now: number } };
  /** The token gives the recent sign-in that Firebase Auth's `deleteUser` requires. */
  deleteAccount: { request: null; response: { customToken: string } };
  /** Needs no sign-in, because a deleted account has none. A uid is random, so it cannot be guessed. */
  isAccountDeleted: { request: { uid: string }; response: boolean };
  requestSignInCode: { request: { email: string }; response: { challengeId: string } };
  /** With `challengeId`, nobody else's attempts count against the code. */
  verifySignInCode: {
    request: { email: string; code: string; challengeId: string | null };
    response: { customToken: string };
  };
}
