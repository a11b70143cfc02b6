import type { NamedValue } from '@/engine/shared/members/namedValues';

export type Endpoint = { host: string; port: string };

/** A connection string before its well-known options are told apart from the others. */
export type Connection = { engine: string; endpoints: Endpoint[]; options: NamedValue[] };

const ENGINE_NAMES: [scheme: RegExp, name: string][] = [
  [/^(?:postgres(?:ql)?|pgsql)$/, 'PostgreSQL'],
  [/^mysql[2x]?$/, 'MySQL'],
  [/^mariadb$/, 'MariaDB'],
  [/^mongodb$/, 'MongoDB'],
  [/^rediss?$/, 'Redis'],
  [/^valkeys?$/, 'Valkey'],
  [/^amqps?$/, 'AMQP'],
  [/^(?:mssql|sqlserver|sqlsrv|jtds)$/, 'SQL Server'],
  [/^oracle$/, 'Oracle'],
  [/^sqlite3?$/, 'SQLite'],
  [/^cockroach(?:db)?$/, 'CockroachDB'],
  [/^clickhouse$/, 'ClickHouse'],
  [/^cassandra$/, 'Cassandra'],
  [/^couchbases?$/, 'Couchbase'],
  [/^(?:neo4j|bolt)$/, 'Neo4j'],
  [/^snowflake$/, 'Snowflake'],
  [/^redshift$/, 'Redshift'],
  [/^db2$/, 'Db2'],
  [/^kafka$/, 'Kafka'],
  [/^nats$/, 'NATS'],
  [/^mqtts?$/, 'MQTT'],
  [/^memcached$/, 'Memcached'],
  [/^smtps?$/, 'SMTP'],
];

/** Returns the product behind a URL `scheme`, ignoring a driver suffix as in `postgresql+psycopg`, or null. */
export function findEngineName(scheme: string): string | null {
  const [baseScheme = ''] = scheme.toLowerCase().split('+');
  return ENGINE_NAMES.find(([pattern]) => pattern.test(baseScheme))?.[1] ?? null;
}

/** Parses a comma-separated list of `host` or `host:port`. */
export function parseEndpoints(text: string): Endpoint[] {
  return text
    .split(',')
    .filter((endpoint) => endpoint !== '')
    .map((endpoint) => {
      const port = /:(\d{1,5})$/.exec(endpoint)?.[1] ?? '';
      return { host: port === '' ? endpoint : endpoint.slice(0, -port.length - 1), port };
    });
}
