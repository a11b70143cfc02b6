import { once } from 'node:events';
import { listFields, runLookup } from './support/lookups';
import {
  createCertificate,
  createLoopbackFetch,
  startServer,
  writeEndlessBody,
} from './support/loopbackServer';

const SHORT_TIMEOUT = { timeoutMilliseconds: 300 };

const certificate = createCertificate();

/** Sends the requests of `action` to a loopback server, while the messages name the lookup's own destination. */
async function lookUpAgainst(
  action,
  target,
  handleRequest,
  { serverCertificate, trustedCertificate, ...options },
) {
  const server = await startServer(handleRequest, serverCertificate);
  const fetchFunction = createLoopbackFetch({ origin: server.origin, trustedCertificate });
  return { ...(await runLookup(fetchFunction, action, target, options)), server };
}

describe.each([
  ['HTTP', undefined],
  ['HTTPS', certificate],
])('over %s', (_, serverCertificate) => {
  const transport = { serverCertificate, trustedCertificate: serverCertificate };

  describe.each([
    ['dns', 'example.com', 'resolver.test'],
    ['rdap', 'example.com', 'rdap.verisign.com'],
  ])('a %s lookup', (action, target, host) => {
    test.each([
      ['malformed JSON', (response) => response.end('{"Status": 0, "Ans'), `${host} sent malformed JSON`],
      [
        'a web page',
        (response) => response.end('\n<html>Sign in</html>'),
        `${host} sent a web page instead of JSON`,
      ],
      ['an empty body', (response) => response.end(), `${host} sent an empty answer`],
      ['unrelated JSON', (response) => response.end('{"ok":true}'), `${host} sent JSON that is not`],
      ['an endless body', writeEndlessBody, `The answer from ${host} is too large`],
    ])('names %s as the cause', async (_name, writeResponse, expectedMessage) => {
      const outcome = await lookUpAgainst(
        action,
        target,
        (_request, response) => writeResponse(response),
        transport,
      );

      expect(outcome.errorMessage).toContain(expectedMessage);
    });
  });

  describe.each([
    ['dns', 'example.com', 'resolver.test'],
    ['rdap', 'example.com', 'rdap.verisign.com'],
    ['httpFetch', 'https://site.test/', 'site.test'],
  ])('a %s lookup', (action, target, host) => {
    test.each([
      [404, {}, '404 Not Found'],
      [429, { 'retry-after': '30' }, `${host} answered 429 Too Many Requests. Try again in 30 seconds.`],
      [502, { 'content-type': 'text/html' }, `${host} answered 502 Bad Gateway`],
    ])('names the status of a %i error page', async (status, headers, expectedMessage) => {
      const sendErrorPage = (_request, response) =>
        response.writeHead(status, headers).end('<html>Error</html>');

      const outcome = await lookUpAgainst(action, target, sendErrorPage, transport);

      expect(outcome.errorMessage).toContain(expectedMessage);
    });

    test('times out if the server never answers', async () => {
      const outcome = await lookUpAgainst(action, target, () => {}, { ...transport, ...SHORT_TIMEOUT });

      expect(outcome.errorMessage).toBe(`No response from ${host}`);
    });

    test('times out if the body stalls', async () => {
      const stallBody = ({ method }, response) =>
        method === 'HEAD' ? response.writeHead(405).end() : response.write('{');

      const outcome = await lookUpAgainst(action, target, stallBody, { ...transport, ...SHORT_TIMEOUT });

      expect(outcome.errorMessage).toBe(`No response from ${host}`);
    });

    test('reports a connection that closes in mid-body', async () => {
      const closeInBody = ({ method }, response) =>
        method === 'HEAD' ? response.writeHead(405).end() : response.write('{', () => response.destroy());

      const outcome = await lookUpAgainst(action, target, closeInBody, transport);

      expect(outcome.errorMessage).toContain(`The connection to ${host} failed`);
    });
  });

  test.each([
    ['dns', 'example.com', 'resolver.test answered 302 Found'],
    ['rdap', 'example.com', 'Stopped: rdap.verisign.com redirects in a loop'],
    ['httpFetch', 'https://site.test/', 'Stopped: site.test redirects in a loop'],
  ])('a %s lookup stops in a redirect loop', async (action, target, expectedMessage) => {
    const sendRedirect = ({ url }, response) =>
      response.writeHead(302, { location: url === '/a' ? '/b' : '/a' }).end();

    const outcome = await lookUpAgainst(action, target, sendRedirect, transport);

    expect(outcome.errorMessage).toBe(expectedMessage);
  });

  test('closes the connection of an endless body', async () => {
    let pendingClose;
    const sendEndlessBody = (_request, response) => {
      pendingClose = once(response, 'close');
      writeEndlessBody(response);
    };

    await lookUpAgainst('rdap', 'example.com', sendEndlessBody, transport);

    await expect(pendingClose).resolves.toEqual([]);
  });
});

describe.each([
  ['an untrusted', certificate, false],
  ['an expired', createCertificate({ remainingDayCount: -1 }), true],
  ["another host's", createCertificate({ address: '192.0.2.1' }), true],
])('%s certificate', (_, serverCertificate, isTrusted) => {
  const transport = { serverCertificate, trustedCertificate: isTrusted ? serverCertificate : undefined };
  const sendEmptyResponse = (_request, response) => response.end();

  test.each([
    ['dns', 'example.com', 'resolver.test'],
    ['rdap', 'example.com', 'rdap.verisign.com'],
    ['httpFetch', 'https://site.test/', 'site.test'],
  ])('fails a %s lookup', async (action, target, host) => {
    const outcome = await lookUpAgainst(action, target, sendEmptyResponse, transport);

    expect(outcome.errorMessage).toBe(`The TLS certificate of ${host} was rejected by this device`);
  });

  test('is shown as the TLS validity', async () => {
    const outcome = await lookUpAgainst('httpFetch', 'https://site.test/', sendEmptyResponse, transport);

    expect(listFields(outcome)).toEqual([['TLS', 'Certificate rejected by this device']]);
  });
});
