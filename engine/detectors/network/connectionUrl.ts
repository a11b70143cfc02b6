import type { NamedValue } from '@/engine/shared/members/namedValues';
import { parseQueryParameters } from '@/engine/shared/members/queryParameters';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { type Connection, findEngineName, parseEndpoints } from './connection';
import { parseSemicolonPairs } from './connectionKeywords';
import { splitAtFirst } from './link';

const URL_PREFIX = /^(jdbc:|r2dbc:)?([a-z][a-z\d+_]{1,30})(?::[a-z]{2,12})?:\/\//i;
/** JDBC drivers for embedded databases take a location without `//`, as in `jdbc:h2:mem:test`. */
const EMBEDDED_JDBC_URL = /^jdbc:([a-z\d]{2,20}):([^;]+)/i;
const ORACLE_URL = /^jdbc:oracle:(?:thin|oci):(?:([^/@]+)\/(.+))?@([^@]+)$/i;
/** `user:password@`, but not `host:port` with an `@` in a later option. */
const CREDENTIALS = /^[^:/?;@[]*:(?!\d+(?:[/?;,]|$))[^@]*@/;
/** The Go MySQL driver: `user:password@tcp(host:port)/database`. */
const GO_MYSQL_DSN = /^(\S*@)?tcp\(([^\s)]+)\)(\/\S*)$/;

function createOption(name: string, rawValue: string): NamedValue {
  return { name, value: decodePercentEncoding(rawValue), rawValue };
}

/** Parses what follows `://`. The URL parser rejects host lists and the unescaped passwords that people paste. */
function parseLocation(engine: string, text: string): Connection {
  const credentialsLength = CREDENTIALS.exec(text)?.[0].length ?? 0;
  const optionsIndex = credentialsLength + text.slice(credentialsLength).search(/[?;][\w.-]{1,64}=|$/);
  const location = text.slice(0, optionsIndex);
  const atIndex = location.lastIndexOf('@');
  const [user, password] = splitAtFirst(location.slice(0, Math.max(0, atIndex)), ':');
  const [hosts, database] = splitAtFirst(location.slice(atIndex + 1), '/');
  const optionsText = text.slice(optionsIndex);
  return {
    engine,
    endpoints: parseEndpoints(decodePercentEncoding(hosts)),
    options: [
      ...[
        createOption('database', database),
        createOption('user', user),
        createOption('password', password),
      ].filter(({ value }) => value !== ''),
      ...(optionsText.startsWith(';') ? parseSemicolonPairs(optionsText) : parseQueryParameters(optionsText)),
    ],
  };
}

function readDescriptorValue(descriptor: string, keywordPattern: string): string {
  return new RegExp(`\\((?:${keywordPattern}) ?= ?([^()]+)\\)`, 'i').exec(descriptor)?.[1] ?? '';
}

/** Rewrites `host:port:SID`, `//host:port/service` or a TNS descriptor as `host:port/service`. */
function normalizeOracleAddress(address: string): string {
  if (!address.startsWith('(')) return address.replace(/^(?:tcps?:)?\/\//, '').replace(/:(?=[a-z])/i, '/');
  const port = readDescriptorValue(address, 'PORT');
  return `${readDescriptorValue(address, 'HOST')}${port && `:${port}`}/${readDescriptorValue(address, 'SERVICE_NAME|SID')}`;
}

function parseJdbcWithoutSlashes(text: string): Connection | null {
  const [, user = '', password = '', address] = ORACLE_URL.exec(text) ?? [];
  if (address) return parseLocation('Oracle', `${user}:${password}@${normalizeOracleAddress(address)}`);
  const [prefix, driver = '', location = ''] = EMBEDDED_JDBC_URL.exec(text) ?? [];
  if (prefix === undefined) return null;
  return {
    engine: findEngineName(driver) ?? `JDBC ${driver}`,
    endpoints: [],
    options: [createOption('database', location), ...parseSemicolonPairs(text.slice(prefix.length))],
  };
}

/** Parses a database or broker URL, a JDBC URL or a Go MySQL DSN. Returns null for any other text. */
export function parseConnectionUrl(text: string): Connection | null {
  const [prefix, javaPrefix, scheme = ''] = URL_PREFIX.exec(text) ?? [];
  if (prefix !== undefined) {
    const engine = findEngineName(scheme) ?? (javaPrefix ? `JDBC ${scheme}` : null);
    const location = text.slice(prefix.length);
    // Only the options after a semicolon may contain spaces.
    return engine && /^[^\s;]+(?:;|$)/.test(location) ? parseLocation(engine, location) : null;
  }
  const [, userInfo = '', hosts, path] = GO_MYSQL_DSN.exec(text) ?? [];
  return hosts ? parseLocation('MySQL', userInfo + hosts + path) : parseJdbcWithoutSlashes(text);
}
