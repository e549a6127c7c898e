export interface VoiceCallables {
  /** Returns the single-use code that the user types on Alexa's account-linking page. */
  createVoiceLinkCode: { request: null; response: { code: string; expiresAt: number } };
  /** Returns the link token of the Siri Shortcut, and revokes the previous one. */
  createVoiceShortcutToken: { request: null; response: { token: string } };
  unlinkVoiceAssistants: { request: null; response: null };
}
