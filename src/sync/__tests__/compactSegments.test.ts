import { COMPACTION_INTERVAL, compactSegments } from '../queueSegments';

const SEGMENTS = [1, 2].map((sequence) => ({
  partition: 'all',
  operations: [{ sequence, writes: [] }],
  isStored: true,
}));

it('combines the single operations of a partition that has a recent edit', () => {
  expect(compactSegments(SEGMENTS, COMPACTION_INTERVAL)).toHaveLength(1);
});

it('leaves a partition that has no recent edit unchanged', () => {
  expect(compactSegments(SEGMENTS, 2 * COMPACTION_INTERVAL)).toEqual(SEGMENTS);
});
