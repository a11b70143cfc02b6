/** Header parameters from RFC 7515, RFC 7516 and RFC 7518. */
export const HEADER_PARAMETER_NAMES = new Map([
  ['alg', 'Algorithm'],
  ['enc', 'Content encryption'],
  ['zip', 'Compression'],
  ['typ', 'Type'],
  ['cty', 'Content type'],
  ['kid', 'Key ID'],
  ['jku', 'Key set URL'],
  ['jwk', 'Public key'],
  ['x5u', 'Certificate URL'],
  ['x5c', 'Certificate chain'],
  ['x5t', 'Certificate SHA-1'],
  ['x5t#S256', 'Certificate SHA-256'],
  ['crit', 'Critical parameters'],
  ['epk', 'Ephemeral public key'],
  ['p2s', 'Salt'],
  ['p2c', 'Iterations'],
]);

/** Claims whose value is a NumericDate: seconds since the Unix epoch. */
export const TIME_CLAIM_NAMES = new Map([
  ['exp', 'Expires'],
  ['nbf', 'Not before'],
  ['iat', 'Issued'],
  ['auth_time', 'Signed in'],
  ['updated_at', 'Profile updated'],
]);

/** The claims in the IANA registry whose names need explaining. */
export const CLAIM_NAMES = new Map([
  ...TIME_CLAIM_NAMES,
  ['iss', 'Issuer'],
  ['sub', 'Subject'],
  ['aud', 'Audience'],
  ['jti', 'Token ID'],
  ['azp', 'Authorised party'],
  ['sid', 'Session ID'],
  ['acr', 'Authentication level'],
  ['amr', 'Authentication methods'],
  ['at_hash', 'Access token hash'],
  ['c_hash', 'Code hash'],
  ['cnf', 'Key confirmation'],
  ['act', 'Actor'],
  ['htm', 'HTTP method'],
  ['htu', 'HTTP URL'],
]);

/** "Issuer (iss)" for a `key` that is in `names`, otherwise `key` itself. */
export function formatJoseLabel(key: string, names: Map<string, string>): string {
  const name = names.get(key);
  return name === undefined ? key : `${name} (${key})`;
}
