export interface AccountCallables {
  getServerTime: { request: null; response: { now: number } };
  /** The token gives the recent sign-in that Firebase Auth's `deleteUser` requires. */
  deleteAccount: { request: null; response: { customToken: string } };
  requestSignInCode: { request: { email: string }; response: null };
  verifySignInCode: { request: { email: string; code: string }; response: { customToken: string } };
}
