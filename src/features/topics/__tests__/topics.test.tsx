import { screen } from '@testing-library/react-native';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import {
  doubleTapControl,
  getCurrentRoute,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';
import { launchOnSaturday } from '@tests/support/launchOnSaturday';
import { relaunchOffline } from '@tests/support/phoneStates';
import { buildTopicRow } from '@tests/support/therapyWeek';

describe('a typed topic', () => {
  async function typeTopic(text) {
    await navigateTo('WeekGrid');
    await pressControl('Add a topic');
    await typeText('What do you want to bring up?', text);
  }

  it('added offline is still on the agenda weeks later', async () => {
    const { services } = await launchOnSaturday();
    await relaunchOffline(services);
    await typeTopic('Sunday evenings');
    await pressControl('Save');

    services.clock.setNow('2020-04-02T09:00Z');
    await relaunchOffline(services);
    await navigateTo('WeekGrid');

    expect(await screen.findByText('Sunday evenings')).toBeOnTheScreen();
  });

  it('is refused with the limit when it is too long', async () => {
    await launchOnSaturday();
    await typeTopic('a'.repeat(501));

    await pressControl('Save');

    expect(await screen.findByText('That’s 501 characters. The most is 500.')).toBeOnTheScreen();
  });
});

describe('a topic marked as discussed', () => {
  async function markTopicDiscussed() {
    await launchOnSaturday({ buildOtherRows: (context) => [buildTopicRow(context, 'Work')] });
    await navigateTo('WeekGrid');
    await pressControl('Mark as discussed: Work');
  }

  it('leaves the agenda', async () => {
    await markTopicDiscussed();

    expect(screen.queryByText('Work')).toBeNull();
  });

  it('returns on Undo', async () => {
    await markTopicDiscussed();

    await pressControl('Undo');

    expect(await screen.findByText('Work')).toBeOnTheScreen();
  });
});

describe('a journal entry brought to the session', () => {
  const ENTRY = {
    date: '2020-01-10',
    kind: 'freeText',
    title: 'The argument',
    body: '',
    mood: null,
  };

  async function addEntryAsTopic() {
    const app = await launchOnSaturday({
      buildOtherRows: (context) => [buildSeedRow(context, 'journalEntries', 'entry', ENTRY)],
    });
    await navigateTo('JournalEditor', { entryId: 'entry', date: ENTRY.date });
    await doubleTapControl('Bring to my session', 'On your agenda');
    return app;
  }

  it('is one topic after a double tap', async () => {
    const app = await addEntryAsTopic();

    await waitForServerRows(app, 'sessionTopics', [{ text: 'The argument', deletedAt: null }]);
  });

  it('opens from the agenda after a restart', async () => {
    await relaunchOffline((await addEntryAsTopic()).services);
    await navigateTo('WeekGrid');

    await pressControl('The argument, From your journal on Fri, Jan 10');
    await pressControl('Open the entry');

    expect(getCurrentRoute()).toMatchObject({
      name: 'JournalEditor',
      params: { entryId: 'entry' },
    });
  });
});

it('gives the year of a source from an earlier year', async () => {
  const fields = { text: 'Work', sourceDate: '2019-12-30', journalEntryId: null };
  await launchOnSaturday({
    buildOtherRows: (context) => [buildSeedRow(context, 'sessionTopics', 'topic', fields)],
  });

  await navigateTo('WeekGrid');

  expect(await screen.findByText('From your note on Dec 30, 2019')).toBeOnTheScreen();
});
