import { inviteCodeField, isValidNpi, providerSearchSchema } from '@midpath/core';

describe('isValidNpi', () => {
  it('accepts ten digits with the correct check digit', () => {
    expect(isValidNpi('1234567893')).toBe(true);
  });

  it.each([
    ['a wrong check digit', '1234567890'],
    ['two transposed digits', '2134567893'],
    ['nine digits', '123456789'],
    ['eleven digits', '12345678930'],
    ['a letter', '12345678A3'],
    ['empty text', ''],
  ])('rejects %s', (_description, npi) => {
    expect(isValidNpi(npi)).toBe(false);
  });
});

describe('inviteCodeField', () => {
  it.each(['AB0CD-1EFGH', 'ab0cd1efgh', ' ab0 cd – 1ef gh\n', 'ABOCD-lEFGH', 'aboCD IEFGH'])(
    'reads %j as AB0CD1EFGH',
    (text) => {
      expect(inviteCodeField.validateSync(text)).toBe('AB0CD1EFGH');
    },
  );

  it.each(['AB0CD-1EFG', 'AB0CD-1EFGHJ', '-----', null])('rejects %j', (text) => {
    expect(inviteCodeField.isValidSync(text)).toBe(false);
  });
});

describe('providerSearchSchema', () => {
  it('removes accents, wildcards and extra spaces from a name', () => {
    const search = providerSearchSchema.validateSync({ kind: 'person', lastName: ' De  León* ' });

    expect(search.lastName).toBe('de leon');
  });

  it('empties the terms that the kind of search does not use', () => {
    const search = providerSearchSchema.validateSync({
      kind: 'npi',
      npi: 'NPI 123-456-7893',
      lastName: 'x',
      state: 'New York',
    });

    expect(search).toMatchObject({ npi: '1234567893', lastName: '', state: '' });
  });

  it.each([
    ['lastName', 'required', { kind: 'person', state: 'NY' }],
    ['lastName', 'min', { kind: 'person', lastName: 'x' }],
    ['lastName', 'max', { kind: 'person', lastName: 'x'.repeat(101) }],
    ['state', 'matches', { kind: 'person', lastName: 'Sample', state: 'New York' }],
    ['organizationName', 'required', { kind: 'organization', lastName: 'Sample' }],
    ['npi', 'npi', { kind: 'npi', npi: '1234567890' }],
  ])('reports that %s fails the %s check', async (path, type, search) => {
    await expect(providerSearchSchema.validate(search)).rejects.toMatchObject({ path, type });
  });
});
