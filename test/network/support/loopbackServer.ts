import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import forge from 'node-forge';

const LOOPBACK_ADDRESS = '127.0.0.1';
const ONE_DAY_MILLISECONDS = 86_400_000;

const servers: http.Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** Generates a key and a self-signed certificate for `address`. */
export function createCertificate({ address = LOOPBACK_ADDRESS, remainingDayCount = 1 } = {}) {
  const { privateKey: key, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date(Date.now() - 7 * ONE_DAY_MILLISECONDS);
  certificate.validity.notAfter = new Date(Date.now() + remainingDayCount * ONE_DAY_MILLISECONDS);
  certificate.setSubject([{ name: 'commonName', value: 'Loopback test server' }]);
  certificate.setIssuer(certificate.subject.attributes);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: address }] }]);
  certificate.sign(forge.pki.privateKeyFromPem(key), forge.md.sha256.create());
  return { key, cert: forge.pki.certificateToPem(certificate) };
}

/** Starts a server on a free loopback port until the test ends. With `certificate`, it serves HTTPS. */
export async function startServer(handleRequest: http.RequestListener, certificate?) {
  const requests: http.IncomingMessage[] = [];
  const server = certificate ? https.createServer(certificate) : http.createServer();
  server.on('request', (request) => requests.push(request)).on('request', handleRequest);
  servers.push(server);
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const host = `${LOOPBACK_ADDRESS}:${server.address().port}`;
  return { host, origin: `${certificate ? 'https' : 'http'}://${host}`, requests };
}

/**
 * A transport that reaches only the servers that `startServer` started. Node's `fetch` cannot be told to trust
 * one certificate, so this uses `http.request`. With `origin`, every request goes there, whatever its URL says.
 */
export function createLoopbackFetch({ trustedCertificate, origin } = {}) {
  return async (urlText, { method, headers, signal }) => {
    const requestedUrl = new URL(urlText);
    const url = origin ? new URL(requestedUrl.pathname + requestedUrl.search, origin) : requestedUrl;
    if (!servers.some((server) => url.host === `${LOOPBACK_ADDRESS}:${server.address().port}`)) {
      throw new Error(`host ${url.host} is not a server of this test`);
    }
    const client = url.protocol === 'https:' ? https : http;
    const request = client.request(url, {
      method,
      headers,
      signal,
      agent: false,
      ca: trustedCertificate?.cert,
    });
    // The abort after a complete response emits an error that no caller waits for.
    request.on('error', () => {});
    const [response] = await once(request.end(), 'response');
    return {
      status: response.statusCode,
      headers: new Headers(
        Object.entries(response.headersDistinct).flatMap(([name, values]) =>
          values.map((value) => [name, value]),
        ),
      ),
      body: Readable.toWeb(response),
    };
  };
}

/** Writes to `response` until the client disconnects. */
export function writeEndlessBody(response: http.ServerResponse) {
  const chunk = 'x'.repeat(16_384);
  new Readable({
    read() {
      this.push(chunk);
    },
  }).pipe(response);
}
