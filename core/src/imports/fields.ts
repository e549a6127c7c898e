import { isEqualValue } from '../rows/row';

type Fields = Record<string, unknown>;

export function pickFields(row: object, names: readonly string[]): Fields {
  return Object.fromEntries(names.map((name) => [name, (row as Fields)[name]]));
}

export function filterFields(
  fields: Fields,
  predicate: (name: string, value: unknown) => boolean,
): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => predicate(name, value)),
  );
}

export function hasAnyField(fields: Fields): boolean {
  return Object.keys(fields).length > 0;
}

/** True if `row` has every value of `fields`. Its position in a list is not content. */
export function hasSameContent(row: object, fields: Fields): boolean {
  return Object.keys(fields).every(
    (name) => name === 'order' || isEqualValue((row as Fields)[name], fields[name]),
  );
}
