import type { TCountryCode } from 'countries-list';

type CountryRecord = { code: string; name: string; flag: string };

/** Looks up an ISO 3166-1 alpha-2 `code`. The table loads on first use. */
export function findCountry(code: string): CountryRecord | null {
  const { countries, getEmojiFlag } = require('countries-list') as typeof import('countries-list');
  if (code.length !== 2 || !(code in countries)) return null;
  const countryCode = code as TCountryCode;
  return { code, name: countries[countryCode].name, flag: getEmojiFlag(countryCode) };
}

/** "🇩🇪 Germany". */
export function formatCountry({ flag, name }: CountryRecord): string {
  return `${flag} ${name}`;
}
