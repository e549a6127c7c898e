import type { AnySchema } from 'yup';
import { ROW_SCHEMAS, type EditableCollection } from './collections';

/**
 * Returns a check of rows against the schema of `collection`, for many rows at once. yup is slow on
 * Hermes, and rows repeat their values, so it sees each distinct value of a field once.
 */
export function createRowValidator(
  collection: EditableCollection,
): (row: Record<string, unknown>) => boolean {
  const fields = Object.entries(ROW_SCHEMAS[collection].fields).map(([name, schema]) => ({
    name,
    schema: schema as AnySchema,
    validValues: new Set<unknown>(),
  }));
  return (row) =>
    fields.every(({ name, schema, validValues }) => {
      const value = row[name];
      if (validValues.has(value)) return true;
      const isValid = schema.isValidSync(value, { strict: true });
      if (isValid) validValues.add(value);
      return isValid;
    });
}
