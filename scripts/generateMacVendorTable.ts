import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { TableRow } from '@/engine/detectors/network/packedTable';
import { writeDataSource, writePackedTable } from './writePackedTable';

const PACKAGE_DIRECTORY = dirname(require.resolve('oui-data'));

function readJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(`${PACKAGE_DIRECTORY}/${fileName}`, 'utf8')) as Content;
}

/** Maps each hex prefix to the first line of its registration. The other lines are a postal address. */
function readRows(): TableRow[] {
  return Object.entries(readJson<Record<string, string>>('index.json')).map(([prefix, registration]) => [
    prefix.toLowerCase(),
    registration.replace(/\n.*/s, '').replace(/\s+/g, ' ').trim(),
  ]);
}

/** The package does not date its data, so this asks the npm registry when the version was published. */
function fetchPublicationDate(): string {
  const { version } = readJson<{ version: string }>('package.json');
  const output = execFileSync('npm', ['view', 'oui-data', 'time', '--json'], { encoding: 'utf8' });
  const publicationTime = (JSON.parse(output) as Record<string, string>)[version];
  if (!publicationTime) throw new Error(`the registry has no publication time for oui-data ${version}`);
  return publicationTime.slice(0, 'YYYY-MM-DD'.length);
}

writePackedTable('macVendors', readRows());
writeDataSource('macVendors', {
  name: 'MAC address vendors from the IEEE registry',
  source: 'https://github.com/silverwind/oui-data',
  license: 'BSD-2-Clause',
  date: fetchPublicationDate(),
});
