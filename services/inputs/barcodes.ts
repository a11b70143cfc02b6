import type { BarcodeType } from 'expo-camera';
import { expandUpcE } from '@/imaging/upcE';

export const BARCODE_TYPES: BarcodeType[] = [
  'aztec',
  'codabar',
  'code39',
  'code93',
  'code128',
  'datamatrix',
  'ean8',
  'ean13',
  'itf14',
  'pdf417',
  'qr',
  'upc_a',
  'upc_e',
];

/** What native code really sends, which is looser than expo-camera's own type. */
type NativeBarcode = { type: string | number; data?: string | null; raw?: string | null };

/** ML Kit's `Barcode.FORMAT_UPC_E`, which Android reports for a photo instead of the name. */
const ML_KIT_UPC_E = 1024;

/** Returns the text that `barcode` encodes, or null if the platform could not turn it into text. */
export function getBarcodeText({ type, data, raw }: NativeBarcode): string | null {
  // Android's `data` is a display value without the WIFI: or vCard structure, and a missing value is "null".
  const text = raw ?? data;
  if (!text || raw === 'null') return null;
  // Eight UPC-E digits would be taken for an EAN-8 number with a wrong check digit.
  const isUpcE = (type === 'upc_e' || type === ML_KIT_UPC_E) && text.length === 8;
  return isUpcE ? expandUpcE(text) : text;
}
