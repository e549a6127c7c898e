import { BUILT_IN_TARGETS } from '@content/cardItems';
import {
  buildItemAddEdits,
  createOwnItem,
  getItemAllowance,
  listMissingStandardItems,
} from '../itemEdits';

const DETAILS = {
  label: 'Checking my phone',
  kind: 'urge',
  isSafetyRelated: false,
  isTherapyInterfering: false,
};

function buildRow(fields) {
  return { ...DETAILS, id: 'row', active: true, order: 0, ...fields };
}

function buildState({ rows = [], starterTargetIds = [], subscriptionStatus = 'free' } = {}) {
  const user = { id: 'client', starterTargetIds };
  return { section: 'targets', builtInItems: BUILT_IN_TARGETS, rows, user, subscriptionStatus };
}

function listMissingIds(rows) {
  return listMissingStandardItems(buildState({ rows })).map(({ id }) => id);
}

function findTarget(id) {
  return BUILT_IN_TARGETS.find((target) => target.id === id);
}

describe('the missing standard items', () => {
  it.each([
    ['its id', { id: 'suicide', label: 'SI' }],
    ['its label', { label: 'suicide ' }],
    ['an alias', { label: 'Suicidal thoughts' }],
    ['an inactive row with an unknown kind', { id: 'suicide', kind: 'sensation', active: false }],
  ])('leave out an item that is matched by %s', (_name, fields) => {
    const ids = listMissingIds([buildRow(fields)]);

    expect(ids).toEqual(listMissingIds([]).filter((id) => id !== 'suicide'));
  });

  it('have an inactive row in place of the item that it matches', () => {
    const [firstId] = listMissingIds([buildRow({ label: 'Suicidal thoughts', active: false })]);

    expect(firstId).toBe('row');
  });
});

describe('an own item', () => {
  it('gets the same id on two phones', () => {
    const { id } = createOwnItem(DETAILS, buildState(), []);

    expect(createOwnItem({ ...DETAILS, label: 'checking my  PHONE' }, buildState(), []).id).toBe(
      id,
    );
  });

  it('does not reuse the id of a renamed row', () => {
    const { id } = createOwnItem(DETAILS, buildState(), []);
    const state = buildState({ rows: [buildRow({ id, label: 'Renamed' })] });

    expect(createOwnItem(DETAILS, state, []).id).not.toBe(id);
  });

  it('takes the id and safety flag of the built-in item that it matches', () => {
    expect(createOwnItem({ ...DETAILS, label: 'Suicidal urges' }, buildState(), [])).toMatchObject({
      id: 'suicide',
      label: 'Suicidal urges',
      isSafetyRelated: true,
    });
  });
});

it.each([
  [{ starterTargetIds: ['a', 'b'] }, 3],
  [{ subscriptionStatus: 'renewing' }, Infinity],
  [{ subscriptionStatus: 'expired', rows: [buildRow()] }, 0],
  [{ subscriptionStatus: 'expired' }, 5],
])('gives the account %j an allowance of %d', (options, expectedAllowance) => {
  expect(getItemAllowance(buildState(options))).toBe(expectedAllowance);
});

describe('adding items', () => {
  it('lists only the non-standard ones as a free account’s starter items', () => {
    const [userEdit] = buildItemAddEdits(buildState(), [findTarget('joy'), findTarget('envy')]);

    expect(userEdit).toMatchObject({
      collection: 'users',
      changes: { starterTargetIds: ['envy'] },
    });
  });

  it('uses none of a subscriber’s starter items', () => {
    const edits = buildItemAddEdits(buildState({ subscriptionStatus: 'renewing' }), [
      findTarget('envy'),
    ]);

    expect(edits).toMatchObject([{ collection: 'targets', id: 'envy' }]);
  });

  it('only activates an item that has a row', () => {
    const row = buildRow({ active: false });

    const edits = buildItemAddEdits(buildState({ rows: [row] }), [row]);

    expect(edits.map(({ changes }) => changes)).toEqual([{ active: true, order: 1 }]);
  });
});
