import type { CrisisLine } from '@midpath/core';
import { useServices } from '@/services';
import { useAppSelector } from '@/store';
import { CRISIS_LINES } from '@content/crisis';

/** Returns undefined for a country without a listed line: another country's number is never shown. */
export function useCrisisLine(): CrisisLine | undefined {
  const { locale } = useServices();
  const selectedCountry = useAppSelector((state) => state.preferences.crisisCountry);
  const countryCode = selectedCountry ?? locale.getRegionCode();
  return CRISIS_LINES.find((line) => line.countryCode === countryCode);
}
