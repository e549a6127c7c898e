import { MAX_NOTE_LENGTH } from '@midpath/core';
import { screen } from '@testing-library/react-native';
import {
  navigateTo,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';
import { openRightNow, rateSubject } from '@tests/support/rightNow';

const NOTE_LABEL = 'What’s going on?';

async function typeNoteLine(text) {
  await pressControl('Add a line to my note');
  await typeText(NOTE_LABEL, text);
}

it('appends the line with the time', async () => {
  const app = await openRightNow({ days: [{ note: 'Slept badly.' }] });
  await rateSubject('Anger', 4);
  await typeNoteLine(' Call with Dad ');

  await pressControl('Add to my note');

  await waitForServerRows(app, 'diaryEntries', [
    { note: 'Slept badly.\n2:14 PM · Anger 4: Call with Dad' },
  ]);
});

it('appends the line once when a failed save is retried', async () => {
  const app = await openRightNow();
  await rateSubject('Anger', 4);
  await typeNoteLine('Call with Dad');
  app.services.plainStorage.beforeWrite = () => Promise.reject(new Error('disk full'));
  await pressControl('Add to my note');
  app.services.plainStorage.beforeWrite = undefined;

  await pressControl('Add to my note');

  await waitForServerRows(app, 'diaryEntries', [{ note: '2:14 PM · Anger 4: Call with Dad' }]);
});

it('keeps the text if the note would be too long', async () => {
  await openRightNow({ days: [{ note: 'a'.repeat(MAX_NOTE_LENGTH) }] });
  await rateSubject('Anger', 4);
  await typeNoteLine('Call with Dad');

  await pressControl('Add to my note');

  expect(screen.getByRole('alert')).toHaveTextContent(/The most is 5000/);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Call with Dad');
});

it('restores unsaved text after the app is killed', async () => {
  const { services } = await openRightNow();
  await rateSubject('Anger', 4);
  await typeNoteLine('Call with Dad');

  await restartApp(services);
  await navigateTo('RightNow');
  await rateSubject('Anger', 3);
  await pressControl('Add a line to my note');

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Call with Dad');
});

it('appends a line that repeats an earlier one', async () => {
  const earlierLine = '9:00 AM · Anger 4: Dad';
  const app = await openRightNow({ days: [{ note: earlierLine }] });
  await rateSubject('Anger', 4);
  await typeNoteLine('Dad');

  await pressControl('Add to my note');

  await waitForServerRows(app, 'diaryEntries', [
    { note: `${earlierLine}\n2:14 PM · Anger 4: Dad` },
  ]);
});

it('does not report an unfinished line as backed up', async () => {
  const { services } = await openRightNow();
  await rateSubject('A conflict', 2);
  await typeNoteLine('Call with Dad');

  await restartApp(services);
  await openTab('You');

  expect(await screen.findByText(/^Only on this phone: an unfinished line/)).toBeOnTheScreen();
});
