/**
 * `labels` names the groups of `pattern` in order. The last group is the hash itself and has no label, and a
 * group labeled "Scheme" replaces `name`.
 */
export type PasswordHashScheme = { name: string; pattern: RegExp; labels: string[]; isWeak?: boolean };

/** The formats of crypt(5), the PHC string format, and those of common frameworks and databases. */
export const PASSWORD_HASH_SCHEMES: PasswordHashScheme[] = [
  {
    name: 'bcrypt',
    pattern: /^\$(2[abxy]?)\$(\d\d)\$([./A-Za-z\d]{22})([./A-Za-z\d]{31})$/,
    labels: ['Version', 'Cost', 'Salt'],
  },
  {
    name: 'Argon2',
    pattern: /^\$(argon2(?:id|i|d))\$(?:v=(\d+)\$)?m=(\d+),t=(\d+),p=(\d+)\$([\w+/=]+)\$([\w+/=]+)$/,
    labels: ['Scheme', 'Version', 'Memory (KiB)', 'Iterations', 'Parallelism', 'Salt'],
  },
  {
    name: 'scrypt',
    pattern: /^\$scrypt\$ln=(\d+),r=(\d+),p=(\d+)\$([\w+/.=]+)\$([\w+/.=]+)$/,
    labels: ['Cost', 'Block size', 'Parallelism', 'Salt'],
  },
  {
    name: 'scrypt (Werkzeug)',
    pattern: /^scrypt:(\d+):(\d+):(\d+)\$(\w+)\$([\da-f]+)$/,
    labels: ['Cost', 'Block size', 'Parallelism', 'Salt'],
  },
  {
    name: 'scrypt (Django)',
    pattern: /^scrypt\$(\d+)\$(\w+)\$(\d+)\$(\d+)\$([\w+/=]+)$/,
    labels: ['Cost', 'Salt', 'Block size', 'Parallelism'],
  },
  {
    name: 'scrypt',
    pattern: /^\$7\$([./A-Za-z\d]{11})([./A-Za-z\d]+)\$([./A-Za-z\d]{43})$/,
    labels: ['Encoded parameters', 'Salt'],
  },
  {
    name: 'yescrypt',
    pattern: /^\$g?y\$([./A-Za-z\d]+)\$([./A-Za-z\d]*)\$([./A-Za-z\d]{43})$/,
    labels: ['Encoded parameters', 'Salt'],
  },
  {
    name: 'SHA-512 crypt',
    pattern: /^\$6\$(?:rounds=(\d+)\$)?([^$:\s]{0,16})\$([./A-Za-z\d]{86})$/,
    labels: ['Rounds', 'Salt'],
  },
  {
    name: 'SHA-256 crypt',
    pattern: /^\$5\$(?:rounds=(\d+)\$)?([^$:\s]{0,16})\$([./A-Za-z\d]{43})$/,
    labels: ['Rounds', 'Salt'],
  },
  { name: 'MD5 crypt', pattern: /^\$1\$([^$:\s]{0,8})\$([./A-Za-z\d]{22})$/, labels: ['Salt'], isWeak: true },
  {
    name: 'Apache MD5 (apr1)',
    pattern: /^\$apr1\$([^$:\s]{0,8})\$([./A-Za-z\d]{22})$/,
    labels: ['Salt'],
    isWeak: true,
  },
  {
    name: 'phpass (MD5)',
    pattern: /^\$[HP]\$([./A-Za-z\d])([./A-Za-z\d]{8})([./A-Za-z\d]{22})$/,
    labels: ['Encoded cost', 'Salt'],
    isWeak: true,
  },
  {
    name: 'Drupal 7 (SHA-512)',
    pattern: /^\$S\$([./A-Za-z\d])([./A-Za-z\d]{8})([./A-Za-z\d]{43})$/,
    labels: ['Encoded cost', 'Salt'],
  },
  {
    name: 'PBKDF2 (Django)',
    pattern: /^pbkdf2_(sha\d+)\$(\d+)\$([^$\s]+)\$([\w+/=]+)$/,
    labels: ['Digest', 'Iterations', 'Salt'],
  },
  {
    name: 'PBKDF2 (Werkzeug)',
    pattern: /^pbkdf2:(sha\d+):(\d+)\$(\w+)\$([\da-f]+)$/,
    labels: ['Digest', 'Iterations', 'Salt'],
  },
  {
    name: 'PBKDF2',
    pattern: /^\$pbkdf2(?:-(sha\d+))?\$(?:i=)?(\d+)(?:,l=\d+)?\$([\w+/.=]+)\$([\w+/.=]+)$/,
    labels: ['Digest', 'Iterations', 'Salt'],
  },
  {
    name: 'SCRAM-SHA-256',
    pattern: /^SCRAM-SHA-256\$(\d+):([\w+/=]+)\$([\w+/=]{44}:[\w+/=]{44})$/,
    labels: ['Iterations', 'Salt'],
  },
  { name: 'PostgreSQL MD5', pattern: /^md5([\da-f]{32})$/, labels: [], isWeak: true },
  { name: 'MySQL (SHA-1)', pattern: /^\*([\dA-F]{40})$/, labels: [], isWeak: true },
  {
    name: 'LDAP',
    pattern: /^\{(S?SHA(?:256|384|512)?|S?MD5)\}([A-Za-z\d+/]{22,}={0,2})$/,
    labels: ['Scheme'],
    isWeak: true,
  },
];
