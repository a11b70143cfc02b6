import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DARK_THEME, LIGHT_THEME } from '@/utils/theme';

extend([a11yPlugin]);

describe.each([DARK_THEME, LIGHT_THEME])('the $scheme theme', ({ colors }) => {
  test.each(['text', 'secondary', 'error', 'warning', 'success', 'syntaxKey'])(
    'gives %s text a contrast of 4.5:1',
    (name) => {
      expect(colord(colors[name]).contrast(colors.background)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('gives an inactive icon a contrast of 3:1', () => {
    expect(colord(colors.inactive).contrast(colors.background)).toBeGreaterThanOrEqual(3);
  });
});
