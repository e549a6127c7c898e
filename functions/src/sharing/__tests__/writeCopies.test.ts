import { MAX_JOURNAL_BODY_LENGTH } from '@midpath/core';
import { splitIntoCommits } from '../writeCopies';

it.each([
  ['short copies by count', 'a', 250, [100, 100, 50]],
  ['the longest copies by UTF-8 bytes', '雨'.repeat(MAX_JOURNAL_BODY_LENGTH), 7, [3, 3, 1]],
])('splits %s', (_description, body, copyCount, expectedCommitSizes) => {
  const commits = splitIntoCommits(Array(copyCount).fill({ entry: { body } }));

  expect(commits.map((commit) => commit.length)).toEqual(expectedCommitSizes);
});
