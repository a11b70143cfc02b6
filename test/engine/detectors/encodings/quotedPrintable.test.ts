import { encodeBase64 } from '@/test/engine/support/base64';
import { getDecodedText, SENTENCE } from '@/test/engine/support/decodedOutput';
import { getKindChain, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['UTF-8', 'It=E2=80=99s 100% fine', 'It’s 100% fine'],
  ['lower-case digits', 'Un caf=c3=a9 noir', 'Un café noir'],
  ['Latin-1', 'De la cr=E8me anglaise', 'De la crème anglaise'],
  ['a soft line break', `${'word '.repeat(14)}split=\r\nting`, `${'word '.repeat(14)}splitting`],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'quoted-printable')).toBe(expected);
});

test.each(['a=20 b=30', 'x=1', 'mode=3D'])('does not read %j as quoted-printable', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('quoted-printable');
});

test('decodes a MIME part in its declared character set', () => {
  const part =
    'Content-Type: text/plain; charset=koi8-r\nContent-Transfer-Encoding: quoted-printable\n\n=E4=C1';

  expect(getDecodedText(part, 'quoted-printable')).toBe('Да');
});

test('leaves out a last character that is cut off', () => {
  expect(getDecodedText('Un caf=C3=A9 cr=C3=A', 'quoted-printable')).toBe('Un café cr');
});

test('decodes Base64 whose only escape is its padding', () => {
  expect(getKindChain(encodeBase64(SENTENCE).replace('=', '=3D'))).toEqual(['quoted-printable', 'base64']);
});
