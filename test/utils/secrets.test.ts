import { createMaskedExcerpt, SECRET_MASK } from '@/utils/secrets';

test('masks every occurrence of a secret', () => {
  expect(createMaskedExcerpt('a=hunter2 b=hunter2', ['hunter2'], 100)).toBe(
    `a=${SECRET_MASK} b=${SECRET_MASK}`,
  );
});

test('masks a secret that crosses the end of the excerpt', () => {
  expect(createMaskedExcerpt('a=hunter2 and more', ['hunter2'], 5)).toBe(`a=${SECRET_MASK}…`);
});

test('masks overlapping secrets as one', () => {
  expect(createMaskedExcerpt('[abcdefgh]', ['abcde', 'defgh'], 100)).toBe(`[${SECRET_MASK}]`);
});

test('masks a short secret that is the whole text', () => {
  expect(createMaskedExcerpt('a', ['a'], 100)).toBe(SECRET_MASK);
});

test('does not mask a short secret inside other text', () => {
  expect(createMaskedExcerpt('database', ['a'], 100)).toBe('database');
});

test('does not split a surrogate pair', () => {
  expect(createMaskedExcerpt('ab🎉cd', [], 3)).toBe('ab…');
});
