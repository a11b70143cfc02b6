/** A GS1 application identifier. `length` is set if the data needs no separator after it. */
export type ApplicationIdentifier = {
  code: string;
  label: string;
  length?: number;
  /** A `key` ends in a check digit. A `decimal` has as many decimals as the last digit of `code` says. */
  type?: 'key' | 'date' | 'decimal';
};

type Definition = Omit<ApplicationIdentifier, 'code'>;

/** By the whole code, or by its first three digits for a `decimal`. */
const DEFINITIONS: Record<string, Definition> = {
  '00': { label: 'Shipping container', length: 18, type: 'key' },
  '01': { label: 'GTIN', length: 14, type: 'key' },
  '02': { label: 'GTIN of contents', length: 14, type: 'key' },
  '10': { label: 'Batch' },
  '11': { label: 'Produced', length: 6, type: 'date' },
  '12': { label: 'Due', length: 6, type: 'date' },
  '13': { label: 'Packed', length: 6, type: 'date' },
  '15': { label: 'Best before', length: 6, type: 'date' },
  '16': { label: 'Sell by', length: 6, type: 'date' },
  '17': { label: 'Expiry', length: 6, type: 'date' },
  '20': { label: 'Variant', length: 2 },
  '21': { label: 'Serial number' },
  '22': { label: 'Consumer product variant' },
  '30': { label: 'Count' },
  '37': { label: 'Count of contents' },
  '240': { label: 'Additional product ID' },
  '241': { label: 'Customer part number' },
  '250': { label: 'Secondary serial number' },
  '253': { label: 'Document type' },
  '255': { label: 'Coupon' },
  '310': { label: 'Net weight in kg', length: 6, type: 'decimal' },
  '311': { label: 'Length in m', length: 6, type: 'decimal' },
  '312': { label: 'Width in m', length: 6, type: 'decimal' },
  '313': { label: 'Height in m', length: 6, type: 'decimal' },
  '314': { label: 'Area in m²', length: 6, type: 'decimal' },
  '315': { label: 'Net volume in litres', length: 6, type: 'decimal' },
  '320': { label: 'Net weight in lb', length: 6, type: 'decimal' },
  '330': { label: 'Gross weight in kg', length: 6, type: 'decimal' },
  '340': { label: 'Gross weight in lb', length: 6, type: 'decimal' },
  '390': { label: 'Amount', type: 'decimal' },
  '392': { label: 'Price', type: 'decimal' },
  '400': { label: 'Order number' },
  '401': { label: 'Consignment' },
  '402': { label: 'Shipment', type: 'key' },
  '403': { label: 'Route' },
  '410': { label: 'Ship to', length: 13, type: 'key' },
  '411': { label: 'Bill to', length: 13, type: 'key' },
  '412': { label: 'Purchased from', length: 13, type: 'key' },
  '414': { label: 'Location', length: 13, type: 'key' },
  '420': { label: 'Ship-to postcode' },
  '421': { label: 'Ship-to country and postcode' },
  '422': { label: 'Country of origin' },
  '710': { label: 'German PZN' },
  '711': { label: 'French CIP' },
  '7003': { label: 'Expiry time' },
  '8003': { label: 'Returnable asset' },
  '8004': { label: 'Individual asset' },
  '8005': { label: 'Price per unit' },
};

/** The first two digits of an identifier determine its length. */
const CODE_PATTERN =
  /^(?:0[0-3]|1[0-35-7]|2[0-2]|3[07]|9\d|(?:2[3-5]|4[0-2]|71)\d|(?:3[1-69]|43|7[02]|8[0-2])\d\d)/;

/** The data lengths that GS1 predefines for identifiers without an entry in `DEFINITIONS`. */
function getPredefinedLength(code: string): number | undefined {
  if (code === '03') return 14;
  if (/^3[1-6]/.test(code)) return 6;
  return code.startsWith('41') ? 13 : undefined;
}

/** Reads the application identifier at the start of `text`. Null if none starts with those digits. */
export function readApplicationIdentifier(text: string): ApplicationIdentifier | null {
  const code = CODE_PATTERN.exec(text)?.[0];
  if (code === undefined) return null;
  const definition = DEFINITIONS[code.startsWith('3') ? code.slice(0, 3) : code];
  const label = code.startsWith('9') ? 'Internal data' : 'Other data';
  return { code, ...(definition ?? { label, length: getPredefinedLength(code) }) };
}
