import { runFakeLookup } from './support/lookups';

test.each([
  ['java.net.UnknownHostException: Unable to resolve host "certificate.test"', 'Could not find site.test'],
  ['java.net.ConnectException: Failed to connect to site.test', 'Could not connect to site.test'],
  ['javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException', 'was rejected'],
  ['javax.net.ssl.SSLPeerUnverifiedException: Hostname site.test not verified', 'was rejected'],
  ['UnexpectedException: The certificate for this server is invalid.', 'was rejected'],
  [
    'UnexpectedException: A TLS error caused the secure connection to fail.',
    'Could not make a secure connection',
  ],
  ['UnexpectedException: Netzwerkfehler (at ExpoModulesCore/Promise.swift:56)', /failed: Netzwerkfehler$/],
])('explains the platform error "%s"', async (platformMessage, expectedMessage) => {
  const rejectRequest = () => Promise.reject(new Error(`fetch failed: ${platformMessage}`));

  const { errorMessage } = await runFakeLookup('httpFetch', 'https://site.test/', rejectRequest);

  expect(errorMessage).toMatch(expectedMessage);
});

test('does not take a word in the host name for the cause of a failure', async () => {
  const message = 'java.io.IOException: unexpected end of stream on https://certificates.test/...';

  const { errorMessage } = await runFakeLookup('httpFetch', 'https://certificates.test/', () =>
    Promise.reject(new Error(message)),
  );

  expect(errorMessage).toBe(`The connection to certificates.test failed: ${message}`);
});

describe('with fake timers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('times out 10 s after the first request, even if the transport ignores the abort', async () => {
    const redirectAfterSixSeconds = (url) =>
      new Promise((resolve) =>
        setTimeout(resolve, 6000, { status: 302, headers: { location: `//a.${url.host}` } }),
      );
    const onOutcome = jest.fn();
    void runFakeLookup('httpFetch', 'https://site.test/', redirectAfterSixSeconds).then(onOutcome);

    await jest.advanceTimersByTimeAsync(9999);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onOutcome).toHaveBeenCalledWith(
      expect.objectContaining({ errorMessage: 'No response from a.site.test' }),
    );
  });
});
