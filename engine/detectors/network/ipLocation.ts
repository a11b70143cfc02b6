import type { Detection } from '@/engine/detector';
import { findCountry, formatCountry } from '@/engine/shared/countries';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { formatAddressAsHex, type IpAddress } from './ipAddress';
import { findFloorRow, type PackedTable } from './packedTable';
import { findSpecialRange } from './specialRanges';

type AddressDescription = Required<Pick<Detection, 'headline' | 'details' | 'fields' | 'lookups'>>;

/** The license of the country table requires this credit wherever a result is shown. */
const DATA_CREDIT = 'IP geolocation by DB-IP (DB-IP.com, CC BY 4.0)';

function loadCountryTable(address: IpAddress): PackedTable {
  return address.kind() === 'ipv4'
    ? (require('@/assets/data/ipv4Countries.json') as PackedTable)
    : (require('@/assets/data/ipv6Countries.json') as PackedTable);
}

/** Looks up the country of the public addresses from `first` to `last`. Null unless one table row covers all. */
export function locateRange(
  first: IpAddress,
  last: IpAddress,
): Pick<Detection, 'headline' | 'fields'> | null {
  const [rowStart = '', countryCode = ''] =
    findFloorRow(loadCountryTable(last), formatAddressAsHex(last)) ?? [];
  const country = findCountry(countryCode);
  if (!country || rowStart > formatAddressAsHex(first)) return null;
  return {
    headline: formatCountry(country),
    fields: compact([
      createField('Country', country.name),
      createField('Country code', country.code),
      createField('Location data', DATA_CREDIT),
    ]),
  };
}

/** Describes `address` by its special-purpose range or, if it is public, by its country. */
export function describeAddress(address: IpAddress): AddressDescription {
  const target = address.toString();
  const range = findSpecialRange(address);
  if (range) {
    return {
      headline: `${range.name} address`,
      details: [target],
      fields: compact([createField('Range', range.cidr), createField('Defined in', `RFC ${range.rfc}`)]),
      lookups: [{ action: 'reverseDns', target }],
    };
  }
  const location = locateRange(address, address);
  return {
    headline: location?.headline ?? 'Unknown country',
    details: ['Public address', target],
    fields: location?.fields ?? [],
    lookups: [
      { action: 'reverseDns', target },
      { action: 'rdap', target },
    ],
  };
}
