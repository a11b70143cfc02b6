import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

function readFields(input) {
  return getFieldValues(findCard(input, 'connection-string'));
}

test('summarizes by engine, database and host', () => {
  expect(inspectInput('postgres://app:hunter2@db.example.com/shop').map((card) => card.summary)).toEqual([
    'PostgreSQL · shop · db.example.com',
  ]);
});

test.each([
  ['PostgreSQL', 'postgresql+psycopg://app:hunter2@db:1234/shop?sslmode=require'],
  ['PostgreSQL', 'jdbc:postgresql://db:1234/shop?user=app&password=hunter2'],
  ['PostgreSQL', "host=db port=1234 dbname=shop user=app password='hunter2'"],
  ['SQL Server', 'Server=tcp:db,1234;Initial Catalog=shop;User ID=app;Password=hunter2;'],
  ['SQL Server', 'jdbc:sqlserver://db:1234;databaseName=shop;user=app;password=hunter2'],
  ['Oracle', 'jdbc:oracle:thin:app/hunter2@db:1234:shop'],
  [
    'Oracle',
    'jdbc:oracle:thin:app/hunter2@(DESCRIPTION=(ADDRESS=(HOST=db)(PORT=1234))(CONNECT_DATA=(SID=shop)))',
  ],
  ['MySQL', 'app:hunter2@tcp(db:1234)/shop'],
  ['MySQL', 'mysql:host=db;port=1234;dbname=shop;user=app;password=hunter2'],
])('reads the %s syntax %s', (engine, input) => {
  expect(readFields(input)).toMatchObject({
    Engine: engine,
    Host: 'db',
    Port: '1234',
    Database: 'shop',
    User: 'app',
    Password: 'hunter2',
  });
});

test.each(['p@ss', 'p#a/ss', 'pa;s=s', 'pa?s=s'])('reads the unescaped password %s', (password) => {
  expect(readFields(`mysql://app:${password}@db/shop`)).toMatchObject({ Host: 'db', Password: password });
});

test('does not take an at sign in an option for the end of the credentials', () => {
  expect(readFields('postgres://db:5432/shop?user=app@tenant')).toMatchObject({
    Host: 'db',
    User: 'app@tenant',
  });
});

test('reads an ODBC value in braces', () => {
  expect(readFields('Server=db;Uid=app;Pwd={a;b}}c}').Password).toBe('a;b}c');
});

test('marks both spellings of a password as secret', () => {
  expect(findCard('redis://:p%40ssword@cache', 'connection-string').secrets).toEqual([
    'p@ssword',
    'p%40ssword',
  ]);
});

test.each([
  'DefaultEndpointsProtocol=https;AccountName=shop;AccountKey=hunter2',
  'cache.example.com:6380,password=hunter2,ssl=True',
])('marks the key in %s as secret', (input) => {
  expect(findCard(input, 'connection-string').secrets).toEqual(['hunter2']);
});

test('nests every host of a replica set', () => {
  const card = findCard('mongodb://a.example.com:27017,[2001:db8::1]:27017/shop', 'connection-string');

  expect(card.children.map((child) => child.kind)).toEqual(['domain', 'ipv6']);
});

test('warns when encryption is off', () => {
  expect(findCard('postgres://db/shop?sslmode=disable', 'connection-string').notices).toEqual([
    { severity: 'warning', message: 'Encryption is turned off' },
  ]);
});

test.each(['name=a;user=b', 'host=web1 port=80 user=pat', 'redis://cache is down again'])(
  'does not read %s as a connection string',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('connection-string');
  },
);

test('marks the secret of an Azure App Configuration string', () => {
  expect(inspectInput('Endpoint=https://shop.azconfig.io;Id=ab;Secret=Zk3x9QpLm2Vb')).toMatchObject([
    { headline: 'Azure App Configuration', secrets: ['Zk3x9QpLm2Vb'] },
  ]);
});
