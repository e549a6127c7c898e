import { act, screen } from '@testing-library/react-native';
import { fontFamilies } from '@/theme';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { buildCardRows } from '@tests/support/cardRows';
import {
  getCurrentRoute,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  typeText,
} from '@tests/support/launchApp';

const DRAFT = {
  kind: 'freeText',
  entryId: 'draft',
  date: '2026-01-05',
  name: 'Unfinished',
  changes: { body: '<div>Another heron</div>' },
};

function buildWritingRows(context) {
  const entry = { kind: 'freeText', mood: null, body: '<div>Saw a heron.</div>' };
  return [
    ...buildCardRows(context, '2012-05-13', { note: 'A Heron on the canal' }),
    ...buildCardRows(context, '2026-01-02', { note: 'A deleted heron', deletedAt: context.now }),
    buildSeedRow(context, 'journalEntries', 'walk', {
      ...entry,
      date: '2026-01-03',
      title: 'Walk',
    }),
    buildSeedRow(context, 'journalEntries', 'facts', {
      ...entry,
      date: '2026-01-04',
      title: 'Check the Facts',
      worksheetId: 'check-the-facts',
      worksheetAnswers: '{}',
    }),
  ];
}

async function searchWriting(query) {
  const { services, uid } = await launchApp({ account: { buildExtraRows: buildWritingRows } });
  await act(() =>
    services.encryptedStorage.writeValue(
      `accounts/${uid}/local/journalDrafts/entries/draft`,
      DRAFT,
    ),
  );
  await restartApp(services);
  await openTab('Journal');
  await pressControl('Search all you’ve written');
  await typeText('Search', query);
}

it('finds a draft, a worksheet, an entry and an old card note, in that order', async () => {
  await searchWriting('heron');

  await screen.findByText('4 matches');
  expect(
    screen
      .getAllByRole('button', { name: /heron/i })
      .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).replace(/\s/g, ' ')),
  ).toEqual([
    'Draft. Jan 5, 2026. Unfinished. Another heron',
    'Worksheet. Jan 4, 2026. Check the Facts. Saw a heron.',
    'Journal. Jan 3, 2026. Walk. Saw a heron.',
    'Card note. May 13, 2012. A Heron on the canal',
  ]);
});

it('highlights the match', async () => {
  await searchWriting('CANAL');

  expect(await screen.findByText('canal')).toHaveStyle({ fontFamily: fontFamilies.bold });
});

it.each([
  [/^Card note/, { name: 'Card', params: { date: '2012-05-13' } }],
  [/^Journal\./, { name: 'JournalEditor', params: { entryId: 'walk' } }],
  [/^Worksheet/, { name: 'JournalEditor', params: { entryId: 'facts' } }],
  [/^Draft/, { name: 'JournalEditor', params: { entryId: 'draft' } }],
])('opens the source of the result %s', async (name, expectedRoute) => {
  await searchWriting('heron');

  await pressControl(name);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

it('says when nothing matches', async () => {
  await searchWriting('otter');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});
