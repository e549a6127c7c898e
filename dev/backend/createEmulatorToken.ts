/** The Auth emulator accepts unsigned JSON as a custom token. */
export function createEmulatorToken(uid: string, claims?: Record<string, unknown>): string {
  return JSON.stringify({ uid, claims });
}
