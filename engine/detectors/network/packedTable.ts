import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

/**
 * Rows sorted by key and compressed in blocks, so that a search inflates one block and not the whole table.
 * A block is the base64 of raw DEFLATE data that holds one `key<tab>value` line for each row.
 */
export type PackedTable = { firstKeys: string[]; blocks: string[] };

export type TableRow = [key: string, value: string];

/** Returns the index of the last item whose key is at most `key`, or -1. */
function findFloorIndex(items: string[], key: string, getKey = (item: string): string => item): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getKey(items[middle] ?? '') <= key) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

function parseRow(line: string): TableRow {
  const [key = '', value = ''] = line.split('\t');
  return [key, value];
}

/** Returns the last row of `table` whose key is at most `key`, or null if there is none. */
export function findFloorRow(table: PackedTable, key: string): TableRow | null {
  const block = table.blocks[findFloorIndex(table.firstKeys, key)];
  if (block === undefined) return null;
  const { inflateSync } = require('fflate') as typeof import('fflate');
  const lines = utf8toString(inflateSync(fromBase64(block))).split('\n');
  return parseRow(lines[findFloorIndex(lines, key, (line) => parseRow(line)[0])] ?? '');
}
