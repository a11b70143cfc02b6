import { readFileSync } from 'node:fs';
import { parseIpAddress } from '@/engine/detectors/network/ipAddress';
import { locateRange } from '@/engine/detectors/network/ipLocation';

const SAMPLE_INTERVAL = 997;

function findCountryCode(address: string) {
  const parsedAddress = parseIpAddress(address);
  const fields = locateRange(parsedAddress, parsedAddress)?.fields;
  return fields?.find((field) => field.label === 'Country code')?.value;
}

test.each(['ipv4', 'ipv6'])('agrees with the source data at both ends of sampled %s ranges', (family) => {
  const sourceRows = readFileSync(
    `node_modules/@ip-location-db/dbip-country/dbip-country-${family}.csv`,
    'utf8',
  )
    .trim()
    .split('\n')
    .filter((_line, index) => index % SAMPLE_INTERVAL === 0)
    .map((line) => line.split(','));

  const actualCodes = sourceRows.map(([first, last]) => [findCountryCode(first), findCountryCode(last)]);

  expect(actualCodes).toEqual(sourceRows.map(([, , countryCode]) => [countryCode, countryCode]));
});

test.each(['0.0.0.1', '10.0.0.1', '240.0.0.1', '3000::1'])(
  'finds no country for the unlisted address %s',
  (address) => {
    expect(findCountryCode(address)).toBeUndefined();
  },
);

test('does not load the country table for a private address', () => {
  const loadTable = jest.fn();

  jest.isolateModules(() => {
    jest.doMock('@/assets/data/ipv4Countries.json', loadTable);
    require('@/test/engine/support/inspect').inspectInput('192.168.0.1');
    jest.dontMock('@/assets/data/ipv4Countries.json');
  });

  expect(loadTable).not.toHaveBeenCalled();
});
