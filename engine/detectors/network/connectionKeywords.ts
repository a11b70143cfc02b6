import type { NamedValue } from '@/engine/shared/members/namedValues';
import { type Connection, type Endpoint, findEngineName, parseEndpoints } from './connection';
import { splitAtFirst } from './link';

/** ADO.NET and ODBC: `Name=value;`, where quotes or braces protect a semicolon in the value. */
const SEMICOLON_PAIR =
  /(?:^|;)\s*([a-z][\w .]{0,40})= *("(?:[^"]|"")*"|'(?:[^']|'')*'|\{(?:[^}]|\}\})*\}|[^;]*)/gi;
/** libpq: `name=value` separated by spaces, with single quotes and backslash escapes. */
const SPACE_PAIR = /(?:^| )([a-z_]{1,40})=('(?:[^'\\]|\\.)*'|\S*)/g;

const HOST_KEY =
  /^(?:server|data source|host|hostname|hostaddr|address|addr|network address|(?:account)?endpoint)$/i;
const DATABASE_EVIDENCE =
  /^(?:database|dbname|initial catalog|user id|username|uid|pwd|integrated security|trusted_connection|driver|provider|version|(?:account|sharedaccess)key|accesskey|secret)$/i;
/** StackExchange.Redis: `host:port,host:port,name=value`. */
const REDIS_HOSTS = /^(?:[\w.-]{1,253}:\d{1,5},){1,20}(?=(?:password|ssl|abortConnect|user)=)/i;
const PDO_PREFIX = /^([a-z]{3,10}):(?=\w+=)/;

/** A keyword that only one product uses, or the name of its driver. */
const ENGINE_HINTS: [hint: RegExp, name: string][] = [
  [/AccountEndpoint=/i, 'Azure Cosmos DB'],
  [/AccountName=|BlobEndpoint=/i, 'Azure Storage'],
  [/Endpoint=sb:/i, 'Azure Service Bus'],
  [/\.azconfig\.io/i, 'Azure App Configuration'],
  [/\.azure-devices\.net/i, 'Azure IoT Hub'],
  [/Driver=\{?PostgreSQL|Port=5432\b/i, 'PostgreSQL'],
  [/Driver=\{?MySQL|Port=3306\b/i, 'MySQL'],
  [/SQL Server|Initial Catalog=|Trusted_Connection=|TrustServerCertificate=|Encrypt=|,1433\b/i, 'SQL Server'],
];

function removeQuotes(rawValue: string): string {
  if (!/^(?:".*"|'.*'|\{.*\})$/.test(rawValue)) return rawValue;
  const closingCharacter = rawValue.slice(-1);
  return rawValue.slice(1, -1).replaceAll(closingCharacter + closingCharacter, closingCharacter);
}

export function parseSemicolonPairs(text: string): NamedValue[] {
  return [...text.matchAll(SEMICOLON_PAIR)].map(([, name = '', rawValue = '']) => ({
    name: name.trim(),
    value: removeQuotes(rawValue.trim()),
    rawValue: rawValue.trim(),
  }));
}

function parseSpacePairs(text: string): NamedValue[] {
  return [...text.matchAll(SPACE_PAIR)].map(([, name = '', rawValue = '']) => ({
    name,
    value: rawValue.replace(/^'(.*)'$/, '$1').replace(/\\(.)/g, '$1'),
    rawValue,
  }));
}

/** SQL Server writes `tcp:host,1433`, and Azure services write a URL. */
function parseServer(server: string): Endpoint[] {
  const urlAuthority = /^[a-z]+:\/\/([^/]*)/i.exec(server)?.[1];
  return parseEndpoints(urlAuthority ?? server.replace(/^tcp:/i, '').replace(/, ?(\d+)$/, ':$1'));
}

function createConnection(engine: string, pairs: NamedValue[]): Connection {
  const hostPair = pairs.find(({ name }) => HOST_KEY.test(name));
  return {
    engine,
    endpoints: parseServer(hostPair?.value ?? ''),
    options: pairs.filter((pair) => pair !== hostPair),
  };
}

function parseLibpqKeywords(text: string): Connection | null {
  const isLibpq = /^(?:host|hostaddr|dbname|user|port)=/.test(text) && /(?:^| )dbname=/.test(text);
  return isLibpq && /^[^;]* \w+=/.test(text) ? createConnection('PostgreSQL', parseSpacePairs(text)) : null;
}

function parseRedisKeywords(text: string): Connection | null {
  const [hosts] = REDIS_HOSTS.exec(text) ?? [];
  if (hosts === undefined) return null;
  const options = text
    .slice(hosts.length)
    .split(',')
    .map((option) => splitAtFirst(option, '='))
    .map(([name, value]) => ({ name, value }));
  return { engine: 'Redis', endpoints: parseEndpoints(hosts), options };
}

function parseSemicolonKeywords(text: string): Connection | null {
  const [prefix = '', driver = ''] = PDO_PREFIX.exec(text) ?? [];
  if (!text.includes(';') || !/^[a-z][\w ]{0,40}=/i.test(text.slice(prefix.length))) return null;
  const pairs = parseSemicolonPairs(text.slice(prefix.length));
  const hasKey = (pattern: RegExp): boolean => pairs.some(({ name }) => pattern.test(name));
  const isDatabase = hasKey(HOST_KEY) && hasKey(DATABASE_EVIDENCE);
  if (!isDatabase && !hasKey(/^(?:AccountKey|SharedAccessSignature|DSN)$/i)) return null;
  const engine = findEngineName(driver) ?? ENGINE_HINTS.find(([hint]) => hint.test(text))?.[1];
  return createConnection(engine ?? 'Database', pairs);
}

/** Parses the keyword syntaxes of ADO.NET, ODBC, Azure, PDO, libpq and Redis. Null for any other text. */
export function parseConnectionKeywords(text: string): Connection | null {
  return parseLibpqKeywords(text) ?? parseRedisKeywords(text) ?? parseSemicolonKeywords(text);
}
