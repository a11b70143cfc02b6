import { decodeBase64 } from '@/engine/shared/base64';

test.each(['+/8=', '+/8', '-_8', '+/\n8 ='])('decodes %j', (input) => {
  expect(decodeBase64(input)).toEqual(Uint8Array.of(0xfb, 0xff));
});

test.each(['A', '!!!!', 'AA==AA==', '+_8='])('returns null for %j', (input) => {
  expect(decodeBase64(input)).toBeNull();
});
