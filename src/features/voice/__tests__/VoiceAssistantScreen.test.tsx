import { SINGLETON_ROW_ID, VOICE_LINK_CODE_LIFETIME_MS } from '@midpath/core';
import { act, screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { launchApp, navigateTo, pressControl } from '@tests/support/launchApp';

function buildLinkRow(context, assistant) {
  return buildSeedRow(context, 'voiceLinks', SINGLETON_ROW_ID, {
    status: 'linked',
    linkedAt: context.now,
    assistants: [assistant],
  });
}

async function openVoiceAssistant(linkedAssistant) {
  const buildExtraRows = (context) =>
    linkedAssistant ? [buildLinkRow(context, linkedAssistant)] : [];
  const app = await launchApp({ account: { buildExtraRows } });
  app.server.callables.createVoiceLinkCode = async () => ({
    code: 'ABCD2345',
    expiresAt: Date.now() + VOICE_LINK_CODE_LIFETIME_MS,
  });
  app.server.callables.createVoiceShortcutToken = async () => ({ token: 'abc123' });
  await navigateTo('VoiceAssistant');
  return app;
}

async function showAlexaCode() {
  const app = await openVoiceAssistant();
  await pressControl('Alexa, Not linked');
  await pressControl('Get a code');
  await screen.findByText('ABCD 2345');
  return app;
}

it('confirms the link once Alexa has used the code', async () => {
  const app = await showAlexaCode();

  await app.server.seedRows([buildLinkRow(app, 'alexa')]);

  expect(await screen.findByText(/^Alexa is linked/)).toBeOnTheScreen();
  expect(screen.queryByText('ABCD 2345')).toBeNull();
});

it('says when the code has expired', async () => {
  const { services } = await showAlexaCode();

  act(() => services.network.setOnline(false));
  services.clock.offsetMs += 2 * VOICE_LINK_CODE_LIFETIME_MS;
  await act(async () => services.lifecycle.setState('active'));

  expect(await screen.findByText('That code has expired.')).toBeOnTheScreen();
});

it('offers the shortcut’s key as a complete header value', async () => {
  const { services } = await openVoiceAssistant();

  await pressControl('Siri Shortcut, Not linked');
  await pressControl('Create my key');
  await pressControl('Copy Key');

  expect(services.links.shareText).toHaveBeenCalledWith('Bearer abc123');
});

it('asks before it replaces a working key', async () => {
  await openVoiceAssistant('shortcut');

  await pressControl('Siri Shortcut, Linked');
  await pressControl('Create a new key');

  expect(await screen.findByText('Replace your key?')).toBeOnTheScreen();
  expect(screen.queryByText('Bearer abc123')).toBeNull();
});

it('says that the link remains when unlinking fails offline', async () => {
  const { services } = await openVoiceAssistant('alexa');
  act(() => services.network.setOnline(false));

  await pressControl('Unlink');
  await pressControl('Unlink now');

  expect(await screen.findByText('Still linked')).toBeOnTheScreen();
});
