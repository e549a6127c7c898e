import { once } from 'node:events';
import { createServer } from 'node:http';
import { createIsolatedContext } from '@tests/support/serverContext';
import { importCatalogue } from '../importCatalogue';
import { buildFeed, buildFeedItem, buildManifestEntry } from './fixtures';

let database;
let outputLines;

beforeEach(() => {
  ({ database } = createIsolatedContext());
  outputLines = [];
});

/** Serves `sources` on loopback and imports them. An array is a manifest, and null is an HTTP error. */
async function importSources(sources, options) {
  const server = createServer((request, response) => {
    const source = sources[Number(request.url.slice(1))];
    outputLines.push(`GET ${request.url}`);
    response
      .writeHead(source === null ? 503 : 200)
      .end(Array.isArray(source) ? JSON.stringify(source) : source);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    await importCatalogue({
      database,
      projectId: 'demo-import',
      locations: sources.map((_, index) => `http://127.0.0.1:${server.address().port}/${index}`),
      permissions: [],
      isDryRun: false,
      shouldPrune: false,
      writeLine: (line) => outputLines.push(line),
      ...options,
    });
  } finally {
    server.close().closeAllConnections();
  }
}

async function readDocuments() {
  return (await database.collection('meditations').orderBy('title').get()).docs.map((document) =>
    document.data(),
  );
}

async function readLiveTitles() {
  return (await readDocuments()).filter(({ isRemoved }) => !isRemoved).map(({ title }) => title);
}

it('imports a feed with a byte order mark, and a manifest', async () => {
  await importSources([`\ufeff${buildFeed(buildFeedItem('a'))}`, [buildManifestEntry('b')]]);

  expect(await readLiveTitles()).toEqual(['Breath a', 'Breath b']);
});

it('finishes and reports each source before it requests the next', async () => {
  await importSources([[buildManifestEntry('a')], [buildManifestEntry('b')]]);

  expect(outputLines.slice(0, 4)).toEqual([
    'GET /0',
    expect.stringContaining('[1/2]'),
    'GET /1',
    expect.stringContaining('[2/2]'),
  ]);
});

it('reports the reason for a skipped item', async () => {
  await importSources([
    buildFeed(buildFeedItem('a'), buildFeedItem('b', { title: 'Evening Talk' })),
  ]);

  expect(outputLines).toContain('Skipped "Sample Teacher: Evening Talk": not a guided meditation');
});

it('writes nothing when a source is imported again', async () => {
  await importSources([[buildManifestEntry('a')]]);
  const documents = await readDocuments();

  await importSources([[buildManifestEntry('a')]]);

  expect(await readDocuments()).toEqual(documents);
});

it('keeps the id of a stored recording that another source lists under a new title', async () => {
  await importSources([[buildManifestEntry('a')]]);
  const [{ id }] = await readDocuments();

  await importSources([buildFeed(buildFeedItem('a', { title: 'Guided Meditation: Renamed' }))]);

  expect(await readDocuments()).toMatchObject([{ id, title: 'Renamed' }]);
});

it.each([
  ['an HTTP error', null, 'HTTP status 503'],
  [
    'a truncated feed',
    buildFeed(buildFeedItem('b'), buildFeedItem('c')).slice(0, -150),
    'invalid XML',
  ],
  ['a web page', '<html><body>Closed</body></html>', 'a feed must be RSS'],
  ['a manifest that is not an array', '{}', 'must be a JSON array'],
  ['an empty feed', buildFeed(), 'No meditation to import'],
])('changes nothing after %s', async (_description, source, expectedMessage) => {
  await importSources([[buildManifestEntry('a')]]);
  const documents = await readDocuments();

  await expect(importSources([source], { shouldPrune: true })).rejects.toThrow(expectedMessage);

  expect(await readDocuments()).toEqual(documents);
});

it('imports the readable sources, without pruning, when another is broken', async () => {
  await importSources([[buildManifestEntry('a')]]);

  await expect(
    importSources([null, [buildManifestEntry('b')]], { shouldPrune: true }),
  ).rejects.toThrow('HTTP status 503');

  expect(await readLiveTitles()).toEqual(['Breath a', 'Breath b']);
});

it.each([
  [false, ['Breath a', 'Breath b', 'Breath c']],
  [true, ['Breath b', 'Breath c']],
])('with shouldPrune=%s, leaves %j', async (shouldPrune, expectedTitles) => {
  await importSources([
    [buildManifestEntry('a'), buildManifestEntry('b', { publisher: 'Other Publisher' })],
  ]);

  await importSources([[buildManifestEntry('c')]], { shouldPrune });

  expect(await readLiveTitles()).toEqual(expectedTitles);
});

it('removes a stored recording that now fails screening', async () => {
  await importSources([[buildManifestEntry('a')]]);

  await importSources([buildFeed(buildFeedItem('a', { description: 'On dying.' }))]);

  expect(await readLiveTitles()).toEqual([]);
});

it('writes nothing in a dry run', async () => {
  await importSources([[buildManifestEntry('a')]], { isDryRun: true });

  expect(await readDocuments()).toEqual([]);
});

describe('into a real project', () => {
  const projectId = 'midpath-production';

  it.each(['CC-BY-NC-ND-4.0', 'All rights reserved'])(
    'refuses the license %j without a permission',
    async (license) => {
      await expect(
        importSources([[buildManifestEntry('a', { license })]], { projectId }),
      ).rejects.toThrow('needs written permission from: Sample Publisher');

      expect(await readDocuments()).toEqual([]);
    },
  );

  it('accepts a NonCommercial license with a recorded permission', async () => {
    const permissions = [{ publisher: 'Sample Publisher', evidence: 'Letter of 2026-01-05' }];

    await importSources([[buildManifestEntry('a')]], { projectId, permissions });

    expect(await readLiveTitles()).toEqual(['Breath a']);
  });

  it('accepts a license that allows commercial use', async () => {
    await importSources([[buildManifestEntry('a', { license: 'CC-BY-4.0' })]], { projectId });

    expect(await readLiveTitles()).toEqual(['Breath a']);
  });
});
