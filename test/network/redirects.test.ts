import { listFields, runFakeLookup } from './support/lookups';

function redirectOnce(location, firstUrl = 'https://site.test/') {
  return runFakeLookup('httpFetch', firstUrl, (url) =>
    url.href === firstUrl ? { status: 302, headers: { location } } : {},
  );
}

test.each([
  'http://localhost:8080/',
  'http://LOCALHOST./',
  'http://app.localhost/',
  'http://ｌｏｃａｌｈｏｓｔ/',
  'http://127.0.0.1/',
  'http://2130706433/',
  'http://0x7f.1/',
  'http://0.0.0.0/',
  'http://10.0.0.1/',
  '//192.168.1.1/admin',
  'http://site.test@172.16.0.1/',
  'http://169.254.1.1/',
  'http://[::1]/',
  'http://[fd00::1]/',
  'http://[::ffff:127.0.0.1]/',
])('does not follow a public host to %s', async (location) => {
  const { errorMessage, urls } = await redirectOnce(location);

  expect(errorMessage).toContain('Stopped: site.test redirects to the private address');
  expect(urls).toHaveLength(1);
});

test('shows the redirect that it did not follow', async () => {
  const outcome = await redirectOnce('http://10.0.0.1/admin');

  expect(listFields(outcome)).toEqual([['Redirect 1 · 302 Found', 'http://10.0.0.1/admin']]);
});

test('follows a private host to another private host', async () => {
  const { errorMessage } = await redirectOnce('http://192.168.1.2/', 'http://192.168.1.1/');

  expect(errorMessage).toBeNull();
});

test.each([
  ['file:///data/notes.txt', 'Stopped at a file: link'],
  ['legible://inspect', 'Stopped at a legible: link'],
  ['http://user@filesystem.local/notes.txt', 'Stopped at filesystem.local'],
  ['http://[', 'Not a valid URL'],
])('does not follow a redirect to %s', async (location, expectedMessage) => {
  const { errorMessage, urls } = await redirectOnce(location);

  expect(errorMessage).toContain(expectedMessage);
  expect(urls).toHaveLength(1);
});

test.each(['file:///data/notes.txt', 'http://filesystem.local.test/'])(
  'does not request %s',
  async (target) => {
    const { urls } = await runFakeLookup('httpFetch', target, () => ({}));

    expect(urls).toEqual([]);
  },
);

test('removes credentials and the fragment from a redirect, and converts its host to ASCII', async () => {
  const { urls } = await redirectOnce('https://user:secret@bücher.test/a#token');

  expect(urls[1].href).toBe('https://xn--bcher-kva.test/a');
});

test('warns about a redirect from https to http', async () => {
  const { report } = await redirectOnce('http://site.test/');

  expect(report.notices).toEqual([
    { severity: 'warning', message: 'Redirects from https to unencrypted http' },
  ]);
});
