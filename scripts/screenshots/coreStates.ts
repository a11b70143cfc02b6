import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { createLargeJson, createLayeredSample, createSampleJwt, encodeBase64 } from '@/dev/sampleValues';
import { pasteValue, pressControl, waitForText } from '@/scripts/preview/page';
import type { ScreenState } from './screenState';

const LOOK_ALIKE_URL = 'https://xn--exmple-4nf.com/login?next=aHR0cHM6Ly9leGFtcGxlLm9yZw&t=1799755200';
const CONNECTION_STRING = 'postgres://app:correct-horse-7@db.example.com:5432/orders?sslmode=require';
const RIGHT_TO_LEFT_JSON = JSON.stringify({
  שם: encodeBase64('مرحبا بالعالم، هذه رسالة'),
  file: 'invoice\u202Efdp.exe',
});

function encodeRepeatedly(text: string, layerCount: number): string {
  return layerCount === 0 ? text : encodeRepeatedly(encodeBase64(text), layerCount - 1);
}

/** Pastes `value`, then presses each of `controlNames`. */
function createState(name: string, value: string, ...controlNames: (string | RegExp)[]): ScreenState {
  async function preparePage(page: Page): Promise<void> {
    await pasteValue(page, value);
    await waitForText(page, /^Pasted/);
    for (const controlName of controlNames) await pressControl(page, controlName);
  }
  return { name, preparePage };
}

export const CORE_STATES: ScreenState[] = [
  { name: 'home-empty' },
  { name: 'home-typing', preparePage: (page) => page.getByLabel('Type a value').fill('#ff6b35') },
  {
    name: 'home-clipboard-refused',
    scenarios: ['clipboard-refused'],
    preparePage: (page) => pressControl(page, 'Paste'),
  },
  { name: 'home-too-large', preparePage: (page) => pasteValue(page, 'a'.repeat(1_100_000)) },
  createState('inspect-one-card', '8.8.8.8'),
  createState('inspect-jwt', createSampleJwt(-3)),
  createState('inspect-several', LOOK_ALIKE_URL),
  createState('inspect-layers', createLayeredSample()),
  createState('inspect-raw-expanded', createLayeredSample(), /^Raw input/),
  createState('inspect-plain-text', 'Nothing to decode in this sentence.'),
  createState('inspect-invalid-json', '{\n  "port": 8080\n  "debug": false\n}'),
  createState('inspect-depth-limit', encodeRepeatedly('{"a":1}', 9)),
  createState('inspect-long-list', createLargeJson(9000)),
  createState('inspect-right-to-left', RIGHT_TO_LEFT_JSON),
  createState('inspect-child', createSampleJwt(-3), /^JWT/, /^Inspect this: Subject/),
  createState('inspect-child-secret', CONNECTION_STRING, /^Connection/, 'Inspect this: Password'),
  {
    name: 'inspect-decoding',
    scenarios: ['paint-stalled'],
    preparePage: (page) => pasteValue(page, createLargeJson(500)),
  },
  { name: 'inspect-deleted', path: '/inspect/deleted' },
  createState('card-jwt-expired', createSampleJwt(-3), /^JWT/),
  createState('card-jwt-valid', createSampleJwt(2), /^JWT/, 'Copy Algorithm (alg)'),
  createState('card-ipv4', '8.8.8.8', /^IPv4/),
  createState('card-colour', '#ff6b35', /^Colour/),
  createState('card-gtin', '4006381333931', /^GTIN/),
  createState('card-secret-masked', CONNECTION_STRING, /^Connection/),
  createState('card-secret-revealed', CONNECTION_STRING, /^Connection/, 'Reveal Password'),
  createState('card-long-value', createLargeJson(200), /^JSON/),
  createState('card-bytes', createLayeredSample(), /^Base64/),
  createState('card-xml', '<order id="7"><item sku="A-1">Tea</item><paid/></order>', /^XML/),
  createState('card-image', readFileSync('assets/images/icon.png', 'base64'), /^File/),
  createState('value-large', createLargeJson(9000), /^JSON/, /^Show all/),
  createState('value-short', LOOK_ALIKE_URL, /^Raw input/, 'Open full input'),
  createState('value-qr-code', LOOK_ALIKE_URL, /^Raw input/, 'Open full input', 'Show as QR code'),
  { name: 'unknown-route', path: '/no-such-screen' },
  { name: 'error-boundary', scenarios: ['render-error'] },
];
