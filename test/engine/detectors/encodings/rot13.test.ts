import { getDecodedText } from '@/test/engine/support/decodedOutput';
import { getKindChain, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['a greeting', 'Uryyb, Jbeyq!', 'Hello, World!'],
  ['upper case', 'NGGNPX NG QNJA', 'ATTACK AT DAWN'],
  [
    'text with digits and accents',
    'Gur pnsé bcraf ng 9 va gur zbeavat',
    'The café opens at 9 in the morning',
  ],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'rot13')).toBe(expected);
});

test('inspects a rotated URL', () => {
  expect(getKindChain('uggcf://rknzcyr.pbz/ybtva')).toEqual(['rot13', 'url']);
});

test.each(['The build is green', 'Szczęśliwego nowego roku', 'kubectl get svc', 'qwerty', 'JVYEQyqeBgg'])(
  'does not read %j as ROT13',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('rot13');
  },
);

test('decodes words joined by underscores after a mixed-case prefix', () => {
  expect(getDecodedText('qrzbPGS{guvf_vf_gur_nafjre}', 'rot13')).toBe('demoCTF{this_is_the_answer}');
});
