import bwip from '@bwip-js/react-native';

const BAR_HEIGHT_MODULES = 36;

/** Encodes `text` with bwip-js, which shares no code with the readers under test. */
export function encodeModules(symbology: string, text: string, options = {}): boolean[][] {
  const [symbol] = bwip.raw(symbology, text, options);
  if ('sbs' in symbol) {
    const row = symbol.sbs.flatMap((width, index) => Array(width).fill(index % 2 === 0));
    return Array(BAR_HEIGHT_MODULES).fill(row);
  }
  const storedRowCount = symbol.pixs.length / symbol.pixx;
  const rowHeight = symbology === 'pdf417' ? 3 : 1;
  return Array.from({ length: storedRowCount * rowHeight }, (_, y) => {
    const start = Math.floor(y / rowHeight) * symbol.pixx;
    return symbol.pixs.slice(start, start + symbol.pixx).map(Boolean);
  });
}
