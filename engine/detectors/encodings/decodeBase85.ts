const DIGITS = '0123456789';
const UPPER_CASE = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LOWER_CASE = UPPER_CASE.toLowerCase();
const RADIX = 85;
const GROUP_LENGTH = 5;
const GROUP_SIZE = 4;
const MAX_GROUP_VALUE = 0xffffffff;

/** `digitValues` holds the value of each ASCII code, or -1. */
export type Base85Alphabet = { name: string; digitValues: Int8Array };

function createAlphabet(name: string, characters: string): Base85Alphabet {
  const digitValues = new Int8Array(0x80).fill(-1);
  for (let index = 0; index < RADIX; index += 1) digitValues[characters.charCodeAt(index)] = index;
  return { name, digitValues };
}

export const ASCII85 = createAlphabet(
  'Ascii85',
  `!"#$%&'()*+,-./${DIGITS}:;<=>?@${UPPER_CASE}[\\]^_\`${LOWER_CASE}`,
);

export const BASE85_ALPHABETS = [
  ASCII85,
  createAlphabet('RFC 1924', `${DIGITS}${UPPER_CASE}${LOWER_CASE}!#$%&()*+-;<=>?@^_\`{|}~`),
  createAlphabet('Z85', `${DIGITS}${LOWER_CASE}${UPPER_CASE}.-:+=^!/*?&<>()[]{}@%$#`),
];

/** Decodes `text`, which has no white space. Returns null on a foreign character or a group above 32 bits. */
export function decodeBase85(text: string, { digitValues }: Base85Alphabet): Uint8Array | null {
  const groupCount = Math.ceil(text.length / GROUP_LENGTH);
  const paddingLength = groupCount * GROUP_LENGTH - text.length;
  const view = new DataView(new ArrayBuffer(groupCount * GROUP_SIZE));
  for (let groupIndex = 0; groupIndex < groupCount; groupIndex += 1) {
    let groupValue = 0;
    for (let index = groupIndex * GROUP_LENGTH; index < (groupIndex + 1) * GROUP_LENGTH; index += 1) {
      const digit = index < text.length ? (digitValues[text.charCodeAt(index)] ?? -1) : RADIX - 1;
      if (digit === -1) return null;
      groupValue = groupValue * RADIX + digit;
    }
    if (groupValue > MAX_GROUP_VALUE) return null;
    view.setUint32(groupIndex * GROUP_SIZE, groupValue);
  }
  return new Uint8Array(view.buffer, 0, view.byteLength - paddingLength);
}
