import type { AnySchema } from 'yup';
import type { EditableCollection } from './collections';
import { ROW_SCHEMAS } from './rowSchemas';

/** Ids, dates and labels repeat. Longer text does not. */
const MAX_CACHED_TEXT_LENGTH = 64;
const MAX_CACHED_VALUE_COUNT = 4000;

const validValuesBySchema = new Map<AnySchema, Set<unknown>>();

function isCacheable(value: unknown): boolean {
  if (typeof value === 'string') return value.length <= MAX_CACHED_TEXT_LENGTH;
  return value === null || typeof value !== 'object';
}

function isValidValue(schema: AnySchema, value: unknown): boolean {
  const validValues = validValuesBySchema.get(schema) ?? new Set();
  if (validValues.has(value)) return true;
  if (!schema.isValidSync(value, { strict: true })) return false;
  if (validValues.size >= MAX_CACHED_VALUE_COUNT) validValues.clear();
  if (isCacheable(value)) validValuesBySchema.set(schema, validValues.add(value));
  return true;
}

/**
 * Returns the first of `fieldNames`, by default all, whose value in `row` breaks the schema. yup is
 * slow on Hermes and an import has thousands of rows, so a value that has passed is not checked again.
 */
export function findInvalidField(
  collection: EditableCollection,
  row: Record<string, unknown>,
  fieldNames: readonly string[] = Object.keys(ROW_SCHEMAS[collection].fields),
): string | undefined {
  const schemas: Record<string, unknown> = ROW_SCHEMAS[collection].fields;
  return fieldNames.find((name) => {
    const schema = schemas[name] as AnySchema | undefined;
    return !schema || !isValidValue(schema, row[name]);
  });
}
