import { mergeNoteDraft } from '../noteDraft';

it('replaces a note that has not changed since the typing began', () => {
  expect(mergeNoteDraft({ text: 'Hard', baseNote: 'Hard day' }, 'Hard day')).toBe('Hard');
});

it('keeps both texts when another phone changed the note', () => {
  expect(mergeNoteDraft({ text: 'Mine', baseNote: '' }, 'Theirs')).toBe('Theirs\n\nMine');
});

it('keeps only the other phone’s note when it contains the draft', () => {
  expect(mergeNoteDraft({ text: 'Half a thou', baseNote: '' }, 'Half a thought')).toBe(
    'Half a thought',
  );
});
