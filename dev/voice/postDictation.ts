/** Sends `body` as the Siri Shortcut does, and returns the reply. */
export async function postDictation(
  functionsUrl: string,
  token: string,
  body: { text: string; requestId?: string },
): Promise<{ status: string; speech: string }> {
  const response = await fetch(`${functionsUrl}/voiceCheckIn`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}
