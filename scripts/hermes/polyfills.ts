/**
 * Globals that the app's Hermes has and hermes-engine-cli 0.12 lacks. `TextDecoder` and `URL` are the
 * implementations that Expo installs on a phone.
 */
export {};

declare function print(message: string): void;

const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

function atob(encodedText: string): string {
  const digits = encodedText.replace(/[\t\n\f\r ]/g, '').replace(/={1,2}$/, '');
  if (digits.length % 4 === 1 || /[^A-Za-z\d+/]/.test(digits))
    throw new Error('Not a valid base64 encoded string');
  const characters: string[] = [];
  let bits = 0;
  for (let index = 0; index < digits.length; index += 1) {
    bits = (bits << 6) | BASE64_ALPHABET.indexOf(digits.charAt(index));
    if (index % 4 !== 0) characters.push(String.fromCharCode((bits >> (6 - 2 * (index % 4))) & 0xff));
  }
  return characters.join('');
}

function btoa(binaryText: string): string {
  const digits: string[] = [];
  for (let index = 0; index < binaryText.length; index += 3) {
    const bits =
      (binaryText.charCodeAt(index) << 16) |
      (binaryText.charCodeAt(index + 1) << 8) |
      binaryText.charCodeAt(index + 2);
    const digitCount = Math.min(3, binaryText.length - index) + 1;
    for (let offset = 0; offset < 4; offset += 1) {
      digits.push(offset < digitCount ? BASE64_ALPHABET.charAt((bits >> (18 - 6 * offset)) & 0x3f) : '=');
    }
  }
  return digits.join('');
}

class TextEncoder {
  encode(text = ''): Uint8Array {
    const wellFormedText = text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (match) =>
      match.length === 2 ? match : '\ufffd',
    );
    return Uint8Array.from(unescape(encodeURIComponent(wellFormedText)), (character) =>
      character.charCodeAt(0),
    );
  }
}

function at(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

function printValues(...values: unknown[]): void {
  print(values.map((value) => (typeof value === 'string' ? value : JSON.stringify(value))).join(' '));
}

for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
  Object.defineProperty(prototype, 'at', { value: at, writable: true, configurable: true });
}

Object.assign(globalThis, {
  atob,
  btoa,
  console: { log: printValues, warn: printValues, error: printValues },
  global: globalThis,
  TextEncoder,
});

// Expo's URL module uses TextEncoder and TextDecoder while it loads, so the order matters.
Object.assign(globalThis, { TextDecoder: require('expo/src/winter/TextDecoder').TextDecoder });
const expoUrl = require('expo/src/winter/url');
Object.assign(globalThis, { URL: expoUrl.URL, URLSearchParams: expoUrl.URLSearchParams });
