import { decodePercentEncoding } from '@/engine/shared/percentEncoding';

test.each([
  ['a+b%20c', 'a+b c'],
  ['100% %zz', '100% %zz'],
  ['%E2%82%AC %F0%9F%9A%80 %', '€ 🚀 %'],
  ['%80%E9', '€é'],
  ['%ED%A0%80', 'í\u00a0€'],
])('decodes %j as %j', (input, expected) => {
  expect(decodePercentEncoding(input)).toBe(expected);
});
