import { getDecodedText } from '@/test/engine/support/decodedOutput';
import { getTopLevelKinds } from '@/test/engine/support/inspect';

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
