import { isDuplicateLabel } from '../text';

it('treats labels that differ only in case, accents and spacing as duplicates', () => {
  expect(isDuplicateLabel('  CAFE   visit ', ['Café visit'])).toBe(true);
});

it('does not treat a longer label as a duplicate', () => {
  expect(isDuplicateLabel('Walk', ['Walk the dog'])).toBe(false);
});
