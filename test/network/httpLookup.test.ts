import { listFields, runFakeLookup, runLookup } from './support/lookups';
import {
  createCertificate,
  createLoopbackFetch,
  startServer,
  writeEndlessBody,
} from './support/loopbackServer';

async function fetchFromServer(handleRequest, { path = '/', certificate, userInfo = '' } = {}) {
  const server = await startServer(handleRequest, certificate);
  const url = server.origin.replace('//', `//${userInfo}`) + path;
  const outcome = await runLookup(createLoopbackFetch({ trustedCertificate: certificate }), 'httpFetch', url);
  return { ...outcome, ...server, methods: server.requests.map(({ method }) => method) };
}

function refuseHead(handleGet) {
  return ({ method }, response) => (method === 'HEAD' ? response.writeHead(405).end() : handleGet(response));
}

/** `/3` redirects to `/2`, and so on until `/0` answers. */
function countDownRedirects({ url }, response) {
  const remainingCount = Number(url.slice(1));
  if (remainingCount > 0)
    response.writeHead(302, { location: `/${remainingCount - 1}`, 'set-cookie': 'id=1' });
  response.end();
}

describe('against a loopback server', () => {
  test('sends only HEAD if the server answers it', async () => {
    const { methods, report } = await fetchFromServer((_, response) => response.end());

    expect(methods).toEqual(['HEAD']);
    expect(report.headline).toBe('200 OK');
  });

  test('falls back to GET if the server refuses HEAD', async () => {
    const outcome = await fetchFromServer(refuseHead((response) => response.end('Grüße')));

    expect(outcome.methods).toEqual(['HEAD', 'GET']);
    expect(listFields(outcome)).toContainEqual(['Body', 'Grüße']);
  });

  test('falls back to GET if the server closes the connection on HEAD', async () => {
    const { report } = await fetchFromServer(({ method }, response) =>
      method === 'HEAD' ? response.destroy() : response.end(),
    );

    expect(report.headline).toBe('200 OK');
  });

  test('sends nothing more after a 429', async () => {
    const { methods } = await fetchFromServer((_, response) => response.writeHead(429).end());

    expect(methods).toEqual(['HEAD']);
  });

  test('keeps the headers of an error response', async () => {
    const outcome = await fetchFromServer((_, response) => response.writeHead(404, { server: 'edge' }).end());

    expect(listFields(outcome)).toContainEqual(['server', 'edge']);
  });

  test('reads only the first 64 KB of an endless body', async () => {
    const outcome = await fetchFromServer(refuseHead(writeEndlessBody));

    expect(listFields(outcome)).toContainEqual(['Body · first 64 KB', 'x'.repeat(65_536)]);
  });

  test('gives the size of a body that is not text', async () => {
    const outcome = await fetchFromServer(refuseHead((response) => response.end(Buffer.from([0, 1, 255]))));

    expect(listFields(outcome)).toContainEqual(['Body', '3 bytes, not text']);
  });

  test('lists each redirect with its status and target', async () => {
    const outcome = await fetchFromServer(countDownRedirects, { path: '/2' });

    expect(listFields(outcome).slice(0, 2)).toEqual([
      ['Redirect 1 · 302 Found', `${outcome.origin}/1`],
      ['Redirect 2 · 302 Found', `${outcome.origin}/0`],
    ]);
  });

  test('follows five redirects', async () => {
    const { errorMessage } = await fetchFromServer(countDownRedirects, { path: '/5' });

    expect(errorMessage).toBeNull();
  });

  test('does not follow a sixth redirect', async () => {
    const { errorMessage, requests } = await fetchFromServer(countDownRedirects, { path: '/6' });

    expect(errorMessage).toBe('Stopped after 5 redirects');
    expect(requests).toHaveLength(6);
  });

  test('sends no cookie and no URL credentials', async () => {
    const { requests } = await fetchFromServer(countDownRedirects, { path: '/1', userInfo: 'user:secret@' });

    const expectedNames = ['accept', 'accept-encoding', 'cache-control', 'connection', 'host', 'user-agent'];
    expect(requests.map(({ headers }) => Object.keys(headers).sort())).toEqual([
      expectedNames,
      expectedNames,
    ]);
  });

  test('lists each cookie separately, despite the comma in its date', async () => {
    const cookies = ['a=1; Expires=Wed, 21 Oct 2026 07:28:00 GMT', 'b=2'];

    const outcome = await fetchFromServer((_, response) =>
      response.writeHead(200, { 'set-cookie': cookies }).end(),
    );

    expect(listFields(outcome).filter(([label]) => label === 'set-cookie')).toEqual(
      cookies.map((cookie) => ['set-cookie', cookie]),
    );
  });

  test('reports an accepted certificate', async () => {
    const outcome = await fetchFromServer((_, response) => response.end(), {
      certificate: createCertificate(),
    });

    expect(listFields(outcome)).toContainEqual(['TLS', 'Certificate accepted by this device']);
  });

  test('reports that http has no TLS', async () => {
    const outcome = await fetchFromServer((_, response) => response.end());

    expect(listFields(outcome)).toContainEqual(['TLS', 'None: http is not encrypted']);
  });
});

describe('over a fake transport', () => {
  test('keeps a report with huge headers small enough to store', async () => {
    const headers = Object.fromEntries(
      Array.from({ length: 500 }, (_, index) => [`x-${index}`, '\u0001'.repeat(5000)]),
    );

    const { report } = await runFakeLookup('httpFetch', 'https://site.test/', () => ({ headers }));

    expect(Buffer.byteLength(JSON.stringify(report))).toBeLessThan(310_000);
    expect(report.notices[0].message).toContain('Left out');
  });
});
