import { useState, type ReactElement } from 'react';
import { Card, TextField } from '@/components/ui';
import { DevAction, type DevSectionProps } from '../panel/DevAction';
import { postDictation } from './postDictation';

export function VoiceSection({ services: { backend, network } }: DevSectionProps): ReactElement {
  const [text, setText] = useState('Wise Mind was a six, and 4 for check the facts');
  const [token, setToken] = useState<string | null>(null);

  async function linkShortcut(): Promise<string> {
    const response = await backend.callFunction('createVoiceShortcutToken', null);
    setToken(response.token);
    // A connectivity event makes the app pull, so it learns of a link that it did not make.
    network.setOnline(network.isOnline);
    return response.token;
  }

  async function sendUtterance(): Promise<string> {
    const reply = await postDictation(backend.functionsUrl, token ?? (await linkShortcut()), {
      text,
    });
    return reply.speech;
  }

  return (
    <Card title="Voice assistant">
      <TextField label="Utterance" value={text} onChangeText={setText} />
      <DevAction label="Send utterance" action={sendUtterance} />
      <DevAction label="Link again" action={linkShortcut} />
    </Card>
  );
}
