import { MEDITATION_THEMES } from '@midpath/core';
import { parseFeed } from '../parseFeed';
import { parseManifest } from '../parseManifest';
import { selectRecordings } from '../selectRecordings';
import { buildFeed, buildFeedItem, buildManifestEntry } from './fixtures';

function selectFromFeed(fields) {
  return selectRecordings(parseFeed(buildFeed(buildFeedItem('a', fields))), []);
}

function selectFromManifest(...entries) {
  return selectRecordings(parseManifest(JSON.stringify(entries)), []);
}

function listReasons({ skippedItems }) {
  return skippedItems.map(({ reason }) => reason);
}

it('builds a recording with its attribution from a feed item', () => {
  const { recordings } = selectFromFeed({
    title: 'Guided Meditation: Mettā &amp;amp; Ease',
    duration: '0:24:02',
  });

  expect(recordings).toEqual([
    {
      id: expect.stringMatching(/^[\da-f]{20}$/),
      title: 'Mettā & Ease',
      theme: 'kindness',
      teacher: 'Sample Teacher',
      durationSec: 1442,
      audioPath: 'https://www.audio.invalid/a.mp3',
      publisher: 'Sample Publisher',
      license: 'CC BY-NC-ND 4.0',
      sourceUrl: 'https://audio.invalid/a',
    },
  ]);
});

it.each([
  'The Value of Patience',
  'Why Meditation Is Hard',
  'Guided by Wisdom',
  'Guided Meditation and Dharma Talk',
  'Guided Sitting with Q&amp;amp;A',
  'Guided Chanting',
])('skips the feed title %j as not a guided meditation', (title) => {
  expect(listReasons(selectFromFeed({ title }))).toEqual(['not a guided meditation']);
});

it.each([
  'Guided Meditation: Embodied and Steadying',
  'Guided Meditation: Skillful Non-Harming',
  'Guided Meditation: Kinder Self-Talk',
  '03 meditation: arriving',
  'Evening Body Scan',
])('keeps the feed title %j', (title) => {
  expect(selectFromFeed({ title }).recordings).toHaveLength(1);
});

it.each([
  [{ title: 'Guided Maraṇasati' }, 'death contemplation'],
  [{ title: 'Guided Meditation: The Five Daily Remembrances' }, 'death contemplation'],
  [
    { description: '<![CDATA[<p>Imagine your <b>last</b>&nbsp;breath.</p>]]>' },
    'death contemplation',
  ],
  [{ title: 'Guided Meditation: Thirty-Two Parts of the Body' }, 'body parts'],
  [{ title: 'Guided ASUBHA practice' }, 'body repulsion'],
  [{ description: 'Mentions self-harm.' }, 'self-harm'],
  [{ description: 'For suicidal thoughts.' }, 'self-harm'],
])('screens %j for %s', (fields, topic) => {
  expect(listReasons(selectFromFeed(fields))).toEqual([`screened for ${topic}`]);
});

it('screens a topic that only the file name mentions', () => {
  const entry = buildManifestEntry('a', { audioUrl: 'https://audio.invalid/on_dying.mp3' });

  expect(listReasons(selectFromManifest(entry))).toEqual(['screened for death contemplation']);
});

it.each([
  [{ teacher: ' ' }, 'teacher is a required field'],
  [{ durationSec: 'ten' }, 'duration must be 60 to 3600 seconds, received "ten"'],
  [{ durationSec: '67:31' }, 'duration must be 60 to 3600 seconds, received "67:31"'],
  [{ sourceUrl: 'tel:123' }, 'sourceUrl must be an HTTP or HTTPS URL'],
  [
    { audioUrl: 'https://audio.invalid/a.mp3?access_key=1' },
    'audioUrl is private: it has an access_key',
  ],
])('skips an entry with %j and names the cause', (fields, expectedReason) => {
  expect(listReasons(selectFromManifest(buildManifestEntry('a', fields)))).toEqual([
    expectedReason,
  ]);
});

it('removes markup and control characters from a manifest title', () => {
  const entry = buildManifestEntry('a', { title: '<b>Rest</b> &amp;\nEase\0' });

  expect(selectFromManifest(entry).recordings[0].title).toBe('Rest & Ease');
});

it('keeps the valid entries beside a null one', () => {
  expect(selectFromManifest(null, buildManifestEntry('a')).recordings).toHaveLength(1);
});

it.each([
  ['audio URL', { audioUrl: 'http://www.audio.invalid/a.mp3?rss=' }],
  ['teacher, title and duration', { title: 'BREATH A - Guided Meditation' }],
])('skips an entry that repeats the %s of another', (_description, fields) => {
  const selection = selectFromManifest(buildManifestEntry('a'), buildManifestEntry('b', fields));

  expect(listReasons(selection)).toEqual(['duplicate']);
});

it.each([
  ...MEDITATION_THEMES.map((theme) => [theme, theme]),
  ['Walking and movement', 'movement'],
  ['Unknown', 'breath'],
])('reads the manifest theme %j of a breath title as %s', (theme, expectedTheme) => {
  expect(selectFromManifest(buildManifestEntry('a', { theme })).recordings[0].theme).toBe(
    expectedTheme,
  );
});
