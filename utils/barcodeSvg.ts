import { countUtf8Bytes } from './inputSize';

export type Symbology = 'ean8' | 'ean13' | 'upca' | 'itf14' | 'qrcode';

/** A larger QR code has modules too small for another phone to read from this screen. */
const MAX_QR_CODE_BYTES = 1200;

export function fitsInQrCode(text: string): boolean {
  return text.length <= MAX_QR_CODE_BYTES && countUtf8Bytes(text) <= MAX_QR_CODE_BYTES;
}

/** Draws `text` as an SVG document in black. bwip-js is large, so it loads on first use. */
export function createBarcodeSvg(symbology: Symbology, text: string): string {
  const bwip = require('@bwip-js/react-native') as typeof import('@bwip-js/react-native');
  const linearOptions = symbology === 'qrcode' ? {} : { includetext: true, height: 18 };
  return bwip[symbology]({ bcid: symbology, text, ...linearOptions }, bwip.drawingSVG());
}
