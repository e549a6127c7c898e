export interface AccountCallables {
  getServerTime: { request: null; response: { now: number } };
  requestSignInCode: { request: { email: string }; response: null };
  verifySignInCode: { request: { email: string; code: string }; response: { customToken: string } };
}
