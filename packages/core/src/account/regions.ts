import { normalizeText } from '../common/index.ts';
import regionNames from './region-names.json' with { type: 'json' };

export interface Region {
  code: string;
  name: string;
}

const DEFAULT_REGION_CODE = 'US';

// English names from Unicode CLDR, in name order. Hermes has no Intl.DisplayNames.
const NAMES_BY_CODE: Record<string, string> = regionNames;
const ALIASES_BY_CODE: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America',
};

export function getRegionName(code: string): string {
  return NAMES_BY_CODE[code] ?? code;
}

/** The first of `localeRegionCodes` that is a country. A locale can have none, or one like `419`. */
export function chooseDefaultRegion(localeRegionCodes: (string | null)[]): string {
  return localeRegionCodes.find((code) => code && code in NAMES_BY_CODE) ?? DEFAULT_REGION_CODE;
}

/** Regions with a code, or a word of their name, that starts with `query`. In name order. */
export function searchRegions(query: string): Region[] {
  const wordPrefix = ` ${normalizeText(query)}`;
  return Object.entries(NAMES_BY_CODE)
    .map(([code, name]) => ({ code, name }))
    .filter(({ code, name }) => {
      const searchText = normalizeText(`${code} ${name} ${ALIASES_BY_CODE[code] ?? ''}`);
      return ` ${searchText}`.includes(wordPrefix);
    });
}
