import { drawingSVG, ean13, ean8, itf14, qrcode, upca } from '@bwip-js/react-native';

const ENCODERS = { ean8, ean13, upca, itf14, qrcode };

export type Symbology = keyof typeof ENCODERS;

/** Draws `text` as an SVG document in black. bwip-js is large, so screens load this module on first use. */
export function createBarcodeSvg(symbology: Symbology, text: string): string {
  const linearOptions = symbology === 'qrcode' ? {} : { includetext: true, height: 18 };
  return ENCODERS[symbology]({ bcid: symbology, text, ...linearOptions }, drawingSVG());
}
