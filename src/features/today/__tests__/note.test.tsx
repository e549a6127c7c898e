import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  launchApp,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';
import { relaunchOffline } from '@tests/support/phoneStates';
import { startPhone, syncPhones } from '@tests/support/startPhone';

const OVER_LONG_NOTE = 'a'.repeat(5001);

it('keeps an unfinished note on the phone, however long the pause', async () => {
  const { server, uid } = await launchApp();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  await typeText('Note', 'Unfinished');

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  jest.useRealTimers();

  expect(await server.listRows(uid, 'diaryEntries')).toEqual([]);
});

it.each([
  ['the field', () => fireEvent(screen.getByLabelText('Note'), 'blur')],
  ['the tab', () => openTab('You')],
  ['the app', ({ lifecycle }) => act(async () => lifecycle.setState('background'))],
])('sends the note on leaving %s', async (_scope, leaveScope) => {
  const app = await launchApp();
  await typeText('Note', 'Finished');

  await leaveScope(app.services);

  await waitForServerRows(app, 'diaryEntries', [{ note: 'Finished' }]);
});

it('sends the draft of an app that was killed offline, on reconnecting', async () => {
  const app = await launchApp();
  await typeText('Note', 'Drafted');
  await relaunchOffline(app.services);

  act(() => app.services.network.setOnline(true));

  await waitForServerRows(app, 'diaryEntries', [{ note: 'Drafted' }]);
});

it('says when a note has two phones’ texts', async () => {
  const { server, services, uid, today } = await launchApp();
  await typeText('Note', 'This phone');
  const otherPhone = await startPhone(server, uid);
  await otherPhone.saveAnswer(today, { type: 'note', note: 'Other phone' });
  await syncPhones(otherPhone);

  await restartApp(services);

  expect(await screen.findByText(/^This was also written on another phone/)).toBeOnTheScreen();
});

describe('an over-long note', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('Mood 3, Okay', 'radio');
    await typeText('Note', OVER_LONG_NOTE);
  });

  it('shows Not saved in the header', () => {
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('is discarded with its card', async () => {
    await pressControl('Delete this card');
    await pressControl('Start a new card');
    await pressControl('Discard it and start again');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });
});
