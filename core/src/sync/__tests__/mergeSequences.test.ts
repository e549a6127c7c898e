import { assert, property, shuffledSubarray } from 'fast-check';
import { mergeSequences } from '../mergeSequences';

const BASE = ['a', 'b', 'c', 'd', 'e'];

function createReorderArbitrary(addedItem) {
  return shuffledSubarray([...BASE, addedItem], { minLength: BASE.length + 1 });
}

it('keeps each item once, however the two sides reorder them', () => {
  assert(
    property(createReorderArbitrary('x'), createReorderArbitrary('y'), (earlier, later) => {
      expect(mergeSequences({ base: BASE, earlier, later }).sort()).toEqual([...BASE, 'x', 'y']);
    }),
    { numRuns: 2000 },
  );
});

it('keeps an item that one side repeated on purpose', () => {
  const versions = { base: ['a', 'b'], earlier: ['x', 'a', 'b'], later: ['a', 'b', 'a'] };

  expect(mergeSequences(versions)).toEqual(['x', 'a', 'b', 'a']);
});

it('keeps equal items that the two sides added at different indexes', () => {
  const versions = { base: ['a', 'b'], earlier: ['x', 'a', 'b'], later: ['a', 'b', 'x'] };

  expect(mergeSequences(versions)).toEqual(['x', 'a', 'b', 'x']);
});

it('keeps the order of a side that contains the other side’s additions', () => {
  const versions = { base: ['a'], earlier: ['a', 'c'], later: ['a', 'b', 'c'] };

  expect(mergeSequences(versions)).toEqual(['a', 'b', 'c']);
});
