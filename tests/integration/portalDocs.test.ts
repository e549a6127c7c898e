import { readFileSync } from 'node:fs';
import { createPortalCallables } from '../../functions/src/sharing/portalCallables';

const DOCUMENTATION_PATH = 'docs/portal-api.md';

/** Returns the `query(…)` expressions of a file, without white space. */
function listQueries(path) {
  const expressions = readFileSync(path, 'utf8').match(/\bquery\([^;]+;/g);
  return expressions.map((expression) => expression.replace(/\s/g, ''));
}

it('documents exactly the queries that the portal tests run', () => {
  expect(listQueries(DOCUMENTATION_PATH)).toEqual(listQueries('dev/sharing/portalQueries.ts'));
});

it('documents the query that the listener tests run', () => {
  const [listenerQuery] = listQueries('dev/sharing/listenToLiveRows.ts');

  expect(listQueries(DOCUMENTATION_PATH)).toContain(listenerQuery);
});

it.each(Object.keys(createPortalCallables({})))('documents the callable %s', (name) => {
  expect(readFileSync(DOCUMENTATION_PATH, 'utf8')).toContain(`| \`${name}\``);
});
