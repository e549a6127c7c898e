import { object, string, type InferType, type StringSchema } from 'yup';
import { defineEnum } from '../rows/fields';
import { normalizeText } from '../text';
import { npiField } from './npi';
import type { ProviderProfile } from './schemas';

export const PROVIDER_SEARCH_KINDS = ['person', 'organization', 'npi'] as const;
export const MAX_SEARCH_TERM_LENGTH = 100;

export type ProviderSearchKind = (typeof PROVIDER_SEARCH_KINDS)[number];

/** The registry stores names without accents, and reads `*` as a wildcard. */
const searchTermField = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeText(value.replace(/\*/g, '')) : value,
  )
  .defined()
  .default('')
  .max(MAX_SEARCH_TERM_LENGTH)
  .test('min', '${path} must be empty or at least 2 characters', (term) => term.length !== 1);

/** Applies `field` to searches of `kinds`, and empties the value for the others. */
function restrictToKinds(
  kinds: ProviderSearchKind[],
  field: StringSchema<string, object, unknown, '' | 'd'>,
): StringSchema<string, object, '', 'd'> {
  return string()
    .defined()
    .default('')
    .when('kind', ([kind], schema) => (kinds.includes(kind) ? field : schema.transform(() => '')));
}

export const providerSearchSchema = object({
  kind: defineEnum(PROVIDER_SEARCH_KINDS),
  firstName: restrictToKinds(['person'], searchTermField),
  lastName: restrictToKinds(['person'], searchTermField.required()),
  organizationName: restrictToKinds(['organization'], searchTermField.required()),
  city: restrictToKinds(['person', 'organization'], searchTermField),
  state: restrictToKinds(['person', 'organization'], searchTermField.matches(/^([a-z]{2})?$/)),
  npi: restrictToKinds(['npi'], npiField),
});

/** A term that the search does not use is empty. */
export type ProviderSearch = InferType<typeof providerSearchSchema>;

/** `role` and `location` are empty where the registry has none. */
export interface DirectoryProvider extends ProviderProfile {
  npi: string;
  isOrganization: boolean;
  location: string;
}

export interface ProviderSearchResult {
  providers: DirectoryProvider[];
  hasMore: boolean;
}
