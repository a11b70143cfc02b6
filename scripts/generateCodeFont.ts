/**
 * Writes a copy of JetBrains Mono without ligatures, which would draw `==` and `--` as single glyphs. React
 * Native cannot turn them off: its renderer rejects the `no-contextual` font variant.
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

const INPUT_PATH =
  require.resolve('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
const OUTPUT_PATH = resolve(__dirname, '../assets/fonts/JetBrainsMonoNoLigatures.ttf');

/** The OpenType feature (contextual alternates) that holds the font's ligatures. */
const LIGATURE_FEATURE_TAG = 'calt';
const FILE_CHECKSUM_TOTAL = 0xb1b0afba;

type Table = { recordOffset: number; start: number; end: number };

/** The table directory is the start of the file, so the first occurrence of `tag` is its record. */
function findTable(font: Buffer, tag: string): Table {
  const recordOffset = font.indexOf(tag);
  const start = font.readUInt32BE(recordOffset + 8);
  const paddedLength = Math.ceil(font.readUInt32BE(recordOffset + 12) / 4) * 4;
  return { recordOffset, start, end: start + paddedLength };
}

function computeChecksum(bytes: Buffer): number {
  let sum = 0;
  for (let offset = 0; offset < bytes.length; offset += 4) sum = (sum + bytes.readUInt32BE(offset)) >>> 0;
  return sum;
}

/** Sets the lookup count of each ligature feature to zero. */
function removeLigatures(font: Buffer): void {
  const { recordOffset, start, end } = findTable(font, 'GSUB');
  const featureList = font.subarray(start + font.readUInt16BE(start + 6));
  for (let index = 0; index < featureList.readUInt16BE(0); index += 1) {
    const record = featureList.subarray(2 + 6 * index);
    if (record.toString('latin1', 0, 4) === LIGATURE_FEATURE_TAG)
      featureList.writeUInt16BE(0, record.readUInt16BE(4) + 2);
  }
  font.writeUInt32BE(computeChecksum(font.subarray(start, end)), recordOffset + 4);
}

function updateFileChecksum(font: Buffer): void {
  const adjustmentOffset = findTable(font, 'head').start + 8;
  font.writeUInt32BE(0, adjustmentOffset);
  font.writeUInt32BE((FILE_CHECKSUM_TOTAL - computeChecksum(font)) >>> 0, adjustmentOffset);
}

const codeFont = readFileSync(INPUT_PATH);
removeLigatures(codeFont);
updateFileChecksum(codeFont);
writeFileSync(OUTPUT_PATH, codeFont);
