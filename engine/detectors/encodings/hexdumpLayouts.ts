import { convertCellRows } from './hexdumpCells';
import { formatHexGroup } from './hexdumpRow';

const BIT_ROW = /^[\da-f]+:(?: [01]{8}){5}/;
const WIDE_WORD_ROW = /^[\da-f]+(?: {4}[\da-f]{4}){2}/;
const GDB_ROW = /^0x[\da-f]+(?: <[^>\n]{1,200}>)?:\s+0x[\da-f]{2}\s/;
const OCTAL_WORD_ROW = /^[0-7]{7}(?: [01][0-7]{5}){1,8}\n/;

/** Rewrites the less common layouts of dump tools as rows of an offset and hex groups. */
export function normalizeLayout(text: string): string {
  if (BIT_ROW.test(text))
    return text.replace(/ [01]{8}(?= |$)/gm, (bits) => formatHexGroup(parseInt(bits, 2), 2));
  if (WIDE_WORD_ROW.test(text)) return text.replaceAll('    ', ' ');
  if (GDB_ROW.test(text)) return text.replace(/ <[^>\n]{1,200}>/g, '').replace(/[ \t]{1,8}0x/g, ' ');
  if (OCTAL_WORD_ROW.test(text))
    return text.replace(/ [0-7]{6}/g, (word) => formatHexGroup(parseInt(word, 8), 4));
  return convertCellRows(text);
}
