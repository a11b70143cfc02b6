import { truncateText } from '@/utils/format';
import type { ParsedUrl } from '@/utils/url';

/** `connection` is a transport failure with no recognized cause, such as a reset. */
type FailureKind = 'certificate' | 'connection' | 'other';

/** A failure whose `message` is written for the user. */
export class LookupError extends Error {
  readonly kind: FailureKind;

  constructor(message: string, kind: FailureKind = 'other') {
    super(message);
    this.kind = kind;
  }
}

const MAX_PLATFORM_MESSAGE_LENGTH = 200;

/** What expo/fetch adds around the platform's own message. */
const MESSAGE_DECORATION = /^fetch failed: |UnexpectedException: | \(at ExpoModulesCore\S*\)/g;

/** expo/fetch errors have no code, so the cause is matched in the Java exception or the English iOS text. */
export function convertTransportError(error: unknown, { host, hostname }: ParsedUrl): LookupError {
  const message = error instanceof Error ? error.message : String(error);
  // The message can contain the host name, and the host name can contain any of the matched words.
  const description = message.replaceAll(hostname, '');
  if (/UnknownHostException|hostname could not be found/.test(description)) {
    return new LookupError(`Could not find ${host}: its name did not resolve`);
  }
  if (/ConnectException|Could not connect/.test(description)) {
    return new LookupError(`Could not connect to ${host}`);
  }
  if (/CertPath|SSLPeerUnverified|certificate|Chain validation/i.test(description)) {
    return new LookupError(`The TLS certificate of ${host} was rejected by this device`, 'certificate');
  }
  if (/SSL|TLS/.test(description)) return new LookupError(`Could not make a secure connection to ${host}`);
  const cause = truncateText(message.replace(MESSAGE_DECORATION, ''), MAX_PLATFORM_MESSAGE_LENGTH);
  return new LookupError(`The connection to ${host} failed: ${cause}`, 'connection');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof LookupError ? error.message : 'The answer could not be read';
}
