import { screen } from '@testing-library/react-native';
import { buildHomeworkRow } from '@dev/sampleData/sampleWorksheets';
import {
  launchApp,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';

/** Launches on Monday 11 March. */
function launchWithHomework(fields) {
  return launchApp({
    configure: ({ clock }) => clock.setNow('2024-03-11T12:00:00Z'),
    account: {
      buildExtraRows: fields && ((context) => [buildHomeworkRow(context, 'item', fields)]),
    },
  });
}

describe('adding', () => {
  async function openNewHomework() {
    const app = await launchWithHomework();
    await openTab('Practice');
    await pressControl(/^Add homework/);
    return app;
  }

  it('sets a worksheet that is due by the next group day', async () => {
    const app = await openNewHomework();
    await pressControl('Choose a worksheet');
    await pressControl(/^Cope Ahead/);
    await pressControl('Thursday', 'radio');

    await pressControl('Set homework');

    await waitForServerRows(app, 'homeworkItems', [
      { kind: 'worksheet', contentId: 'cope-ahead', title: 'Cope Ahead', dueDate: '2024-03-14' },
    ]);
  });

  it('sets the user’s own line for a chosen day', async () => {
    const app = await openNewHomework();
    await pressControl('My own', 'radio');
    await typeText('What will you do?', ' Breathe at lunch ');
    await pressControl(/^Due by/);
    await pressControl(/March 20/);

    await pressControl('Set homework');

    await waitForServerRows(app, 'homeworkItems', [
      { kind: 'custom', contentId: null, title: 'Breathe at lunch', dueDate: '2024-03-20' },
    ]);
  });

  it.each([
    ['Lesson', 'Choose one first.'],
    ['My own', 'Please fill this in.'],
  ])('refuses an empty "%s"', async (kindName, expectedMessage) => {
    await openNewHomework();
    await pressControl(kindName, 'radio');

    await pressControl('Set homework');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

it('marks a lesson as done from Today', async () => {
  const app = await launchWithHomework({ kind: 'lesson', contentId: 'tipp', title: 'TIPP' });

  await pressControl('Homework: TIPP, by Thursday');
  await pressControl('Mark as done');

  await waitForServerRows(app, 'homeworkItems', [{ completedDate: '2024-03-11' }]);
});

it('lists open homework from a year ago in Practice', async () => {
  const { services } = await launchWithHomework({ date: '2023-03-01', dueDate: '2023-03-08' });
  await restartApp(services);

  await openTab('Practice');

  expect(await screen.findByText('Worksheet · still open')).toBeOnTheScreen();
});

describe('overdue homework', () => {
  async function openOverdueHomework() {
    const app = await launchWithHomework({ dueDate: '2024-03-07' });
    await pressControl('Homework: Check the Facts, still open');
    return app;
  }

  it('moves to another day', async () => {
    const app = await openOverdueHomework();

    await pressControl('Move to another day');
    await pressControl(/March 14/);

    await waitForServerRows(app, 'homeworkItems', [{ dueDate: '2024-03-14' }]);
  });

  it('comes back on Undo after it is dropped', async () => {
    const app = await openOverdueHomework();
    await pressControl('Drop it');
    await waitForServerRows(app, 'homeworkItems', [{ deletedAt: expect.any(Number) }]);

    await pressControl('Undo');

    expect(
      await screen.findByRole('button', { name: /^Homework: Check the Facts/ }),
    ).toBeOnTheScreen();
  });

  it('starts a missing-links analysis with its title', async () => {
    await openOverdueHomework();

    await pressControl(/^Look at what got in the way/);

    expect(await screen.findByLabelText('What I meant to do')).toHaveDisplayValue(
      'Check the Facts',
    );
  });
});
