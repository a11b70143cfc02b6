import { mkdirSync, writeFileSync } from 'node:fs';
import { deflateRawSync } from 'node:zlib';
import type { PackedTable, TableRow } from '@/engine/detectors/network/packedTable';

type DataSource = { name: string; source: string; license: string; date: string };

const OUTPUT_DIRECTORY = 'assets/data';

/** Larger blocks compress better, and smaller blocks inflate faster. */
const ROWS_PER_BLOCK = 128;

function writeJson(fileName: string, content: object): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, `${JSON.stringify(content, null, 1)}\n`);
}

/** Writes `rows` to `assets/data/<tableName>.json` in the format that `findFloorRow` reads. */
export function writePackedTable(tableName: string, rows: TableRow[]): void {
  const sortedRows = [...rows].sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1));
  const table: PackedTable = { firstKeys: [], blocks: [] };
  for (let start = 0; start < sortedRows.length; start += ROWS_PER_BLOCK) {
    const blockRows = sortedRows.slice(start, start + ROWS_PER_BLOCK);
    const text = blockRows.map((row) => row.join('\t')).join('\n');
    table.firstKeys.push(text.slice(0, text.indexOf('\t')));
    table.blocks.push(deflateRawSync(text, { level: 9 }).toString('base64'));
  }
  writeJson(`${tableName}.json`, table);
  console.log(`${tableName}: ${rows.length} rows in ${table.blocks.length} blocks`);
}

/** Writes the credit that the licences screen shows to `assets/data/<dataName>.meta.json`. */
export function writeDataSource(dataName: string, dataSource: DataSource): void {
  writeJson(`${dataName}.meta.json`, dataSource);
}
