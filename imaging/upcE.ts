/** UPC-E, which the reader in @zxing/library 0.21 fails to decode. */

/** The widths, in modules, of each digit's space, bar, space and bar with odd parity. Even parity reverses them. */
const DIGIT_WIDTHS = ['3211', '2221', '2122', '1411', '1132', '1231', '1114', '1312', '1213', '3112'];
/** The parities of the six digits for each check digit, in number system 0. */
const PARITIES = [
  'EEEOOO',
  'EEOEOO',
  'EEOOEO',
  'EEOOOE',
  'EOEEOO',
  'EOOEEO',
  'EOOOEE',
  'EOEOEO',
  'EOEOOE',
  'EOOEOE',
];
const DIGIT_COUNT = 6;
const RUNS_PER_DIGIT = 4;
const MODULES_PER_DIGIT = 7;
const START_GUARD_RUN_COUNT = 3;
const END_GUARD_INDEX = START_GUARD_RUN_COUNT + DIGIT_COUNT * RUNS_PER_DIGIT;
const SYMBOL_RUN_COUNT = END_GUARD_INDEX + 6;
const SYMBOL_MODULE_COUNT = 51;
const MIN_QUIET_ZONE_MODULES = 5;
const MAX_GUARD_ERROR_MODULES = 0.6;

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, value) => sum + value, 0);
}

/** Returns the 12-digit UPC-A number that 8-digit `upcE` abbreviates. Its check digit is that of the long form. */
export function expandUpcE(upcE: string): string {
  const [mode, checkDigit] = [upcE.charAt(6), upcE.charAt(7)];
  if (mode <= '2') return `${upcE.slice(0, 3)}${mode}0000${upcE.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${upcE.slice(0, 5)}00000${upcE.slice(5, 6)}${checkDigit}`;
  return `${upcE.slice(0, 6)}0000${mode}${checkDigit}`;
}

function hasValidCheckDigit(upcA: string): boolean {
  return sumNumbers([...upcA].map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1))) % 10 === 0;
}

function readDigit(runs: number[]): { digit: number; parity: string } | null {
  const moduleWidth = sumNumbers(runs) / MODULES_PER_DIGIT;
  const widths = runs.map((run) => Math.round(run / moduleWidth));
  const oddDigit = DIGIT_WIDTHS.indexOf(widths.join(''));
  if (oddDigit >= 0) return { digit: oddDigit, parity: 'O' };
  const evenDigit = DIGIT_WIDTHS.indexOf(widths.reverse().join(''));
  return evenDigit >= 0 ? { digit: evenDigit, parity: 'E' } : null;
}

function readSymbol(runs: number[], quietZoneWidth: number): string | null {
  const moduleWidth = sumNumbers(runs) / SYMBOL_MODULE_COUNT;
  if (quietZoneWidth < MIN_QUIET_ZONE_MODULES * moduleWidth) return null;
  const guardRuns = [...runs.slice(0, START_GUARD_RUN_COUNT), ...runs.slice(END_GUARD_INDEX)];
  if (guardRuns.some((run) => Math.abs(run / moduleWidth - 1) > MAX_GUARD_ERROR_MODULES)) return null;

  let digits = '';
  let parities = '';
  for (let index = START_GUARD_RUN_COUNT; index < END_GUARD_INDEX; index += RUNS_PER_DIGIT) {
    const result = readDigit(runs.slice(index, index + RUNS_PER_DIGIT));
    if (!result) return null;
    digits += result.digit;
    parities += result.parity;
  }
  const checkDigit = PARITIES.indexOf(parities);
  if (checkDigit < 0) return null;
  const upcA = expandUpcE(`0${digits}${checkDigit}`);
  return hasValidCheckDigit(upcA) ? upcA : null;
}

/** Finds a UPC-E symbol in `runs`, the alternating widths of spaces and bars, and returns its UPC-A number. */
export function readUpcE(runs: number[]): string | null {
  for (let start = 1; start + SYMBOL_RUN_COUNT < runs.length; start += 2) {
    const end = start + SYMBOL_RUN_COUNT;
    const upcA = readSymbol(runs.slice(start, end), Math.min(runs[start - 1] ?? 0, runs[end] ?? 0));
    if (upcA !== null) return upcA;
  }
  return null;
}
