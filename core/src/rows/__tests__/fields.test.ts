import { buildValidRow, OWNER_UID, ROW_TIME } from '@tests/support/validRows';
import { buildRowWrite } from '../../sync/operation';
import { buildCreateEdit, buildUpdateEdit } from '../edits';
import { idField, labelField } from '../fields';

const ZERO_WIDTH_SPACE = '\u200b';
const WRITE_CONTEXT = { userId: OWNER_UID, now: ROW_TIME, baseUpdatedAt: 0 };

it.each([
  ['zero-width characters', '\u200b\u200d \u2060'],
  ['control characters', '\u0000\u0007\u007f'],
  ['direction marks', '\u202e\u200f'],
  ['a soft hyphen and a variation selector', '\u00ad\ufe0f'],
  ['fillers and tags', '\u3164\u2800\u{e0041}'],
])('treats a label of only %s as empty', (_description, label) => {
  expect(() => labelField.validateSync(label)).toThrow(
    expect.objectContaining({ type: 'required' }),
  );
});

it.each(['a', '👩🏽‍🦱', 'می‌خواهم', '怒', `${ZERO_WIDTH_SPACE}.`])(
  'keeps the label %p as typed',
  (label) => {
    expect(labelField.validateSync(label)).toBe(label);
  },
);

it('still edits a stored target whose label is invisible', () => {
  const currentRow = buildValidRow('targets', { label: ZERO_WIDTH_SPACE });
  const edit = buildUpdateEdit('targets', currentRow, { active: false });

  expect(buildRowWrite(edit, { ...WRITE_CONTEXT, currentRow }).row.active).toBe(false);
});

it.each(['entryTargets', 'entrySkills', 'entryActivities'])(
  'still saves a row of %s for an item whose label is invisible',
  (collection) => {
    const row = buildValidRow(collection, { label: ZERO_WIDTH_SPACE });
    const edit = buildCreateEdit(collection, row.id, row);

    expect(buildRowWrite(edit, WRITE_CONTEXT).row.label).toBe(ZERO_WIDTH_SPACE);
  },
);

it('refuses an id that Firestore reserves', () => {
  expect(idField.isValidSync('__name__')).toBe(false);
});
