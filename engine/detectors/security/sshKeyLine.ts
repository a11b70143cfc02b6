import { decodeTruncatedBase64 } from '@/engine/shared/base64';
import { readSshKeyBlob, type SshKeyBlob } from './sshKeyBlob';

/** A line of a `.pub` file, of `authorized_keys` (with `options`) or of `known_hosts` (with `hosts`). */
export type SshKeyLine = { blob: SshKeyBlob; comment?: string; options?: string; hosts?: string };

const KEY_PATTERN = /(?:^|\s)(?:sk-)?(?:ssh|ecdsa)-[\w@.-]{3,60}\s{1,8}(AAAA[A-Za-z\d+/]+)=*/;
const OPTIONS_PATTERN = /="|^(?:no-|restrict\b|cert-authority\b|verify-required\b)/;
/** One token, after an optional marker such as `@revoked`. A trailing colon makes it a YAML key instead. */
const PREFIX_PATTERN = /^(?:@[a-z-]+ )?\S*[^\s:=-]=?$/;
const MAX_LINE_LENGTH = 16_384;

export function parseSshKeyLine(line: string): SshKeyLine | null {
  const match = line.length <= MAX_LINE_LENGTH ? KEY_PATTERN.exec(line) : null;
  if (!match) return null;
  const prefix = line.slice(0, match.index).trim();
  const prefixWithoutStrings = prefix.replaceAll('\\"', '').replace(/"[^"]*"/g, '""');
  if (prefix !== '' && !PREFIX_PATTERN.test(prefixWithoutStrings)) return null;

  const bytes = decodeTruncatedBase64(match[1] ?? '');
  const blob = bytes && readSshKeyBlob(bytes);
  if (!blob) return null;
  const comment = line.slice(match.index + match[0].length).trim();
  return OPTIONS_PATTERN.test(prefix) ? { blob, comment, options: prefix } : { blob, comment, hosts: prefix };
}
