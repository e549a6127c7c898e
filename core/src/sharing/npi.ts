import { string } from 'yup';

/** The ISO card issuer prefix of United States health identifiers, which the check digit covers. */
const NPI_PREFIX = '80840';

/** The digit sum of twice each digit, by digit. */
const DOUBLED_DIGIT_SUMS = '0246813579';

/** True if `npi` is ten digits that pass the Luhn check. */
export function isValidNpi(npi: string): boolean {
  if (!/^\d{10}$/.test(npi)) return false;
  const checksum = [...`${NPI_PREFIX}${npi}`]
    .reverse()
    .map((digit, index) => Number(index % 2 === 1 ? DOUBLED_DIGIT_SUMS[Number(digit)] : digit))
    .reduce((sum, value) => sum + value);
  return checksum % 10 === 0;
}

/** Accepts an NPI as it is printed, such as "NPI 123-456-7893". */
export const npiField = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/\D/g, '') : value))
  .required()
  .test({
    name: 'npi',
    message: '${path} must be ten digits that pass the Luhn check',
    skipAbsent: true,
    test: isValidNpi,
  });
