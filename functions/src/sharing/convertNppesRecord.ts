import { normalizeText, type DirectoryProvider, type ProviderSearch } from '@midpath/core';

type OptionalText = string | null | undefined;

interface NppesAddress {
  address_purpose?: string;
  city: OptionalText;
  state: OptionalText;
}

export interface NppesRecord {
  number: string | number;
  enumeration_type: 'NPI-1' | 'NPI-2';
  basic: Record<'first_name' | 'last_name' | 'credential' | 'organization_name', OptionalText>;
  addresses: NppesAddress[];
  /** The secondary practice addresses. */
  practiceLocations?: NppesAddress[];
  taxonomies: { primary: boolean; desc: OptionalText }[];
}

const EMPTY_VALUE_PLACEHOLDER = '--';
const ACRONYMS = ['CBT', 'DBT', 'LLC', 'LLP', 'PA', 'PC', 'PLLC', 'VA'];

/** The registry stores names in upper case. */
function convertToTitleCase(text: string): string {
  return text
    .replace(/[A-Z]+/g, (word) =>
      ACRONYMS.includes(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
    )
    .replace(/'S\b/g, "'s");
}

function joinValues(values: OptionalText[], separator = ' '): string {
  return values.filter((value) => value && value !== EMPTY_VALUE_PLACEHOLDER).join(separator);
}

/** The registry matches a city or state against every address, so the primary one can be elsewhere. */
function findMatchingAddress(
  { addresses, practiceLocations = [] }: NppesRecord,
  search: ProviderSearch,
): NppesAddress | undefined {
  const primaryAddresses = addresses.filter(
    ({ address_purpose }) => address_purpose === 'LOCATION',
  );
  const matchingAddress = [...primaryAddresses, ...practiceLocations, ...addresses].find(
    (address) =>
      (['city', 'state'] as const).every(
        (field) => search[field] === '' || search[field] === normalizeText(address[field] ?? ''),
      ),
  );
  return matchingAddress ?? primaryAddresses[0];
}

export function convertNppesRecord(record: NppesRecord, search: ProviderSearch): DirectoryProvider {
  const { basic, taxonomies } = record;
  const npi = String(record.number);
  const isOrganization = record.enumeration_type === 'NPI-2';
  const nameParts = isOrganization
    ? [basic.organization_name]
    : [basic.first_name, basic.last_name];
  const address = findMatchingAddress(record, search);
  return {
    id: npi,
    npi,
    isOrganization,
    name: joinValues([convertToTitleCase(joinValues(nameParts)), basic.credential], ', '),
    role: joinValues([taxonomies.find(({ primary }) => primary)?.desc]),
    location: joinValues([convertToTitleCase(address?.city ?? ''), address?.state], ', '),
  };
}
