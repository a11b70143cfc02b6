import withAsyncStorageSize from '@/plugins/withAsyncStorageSize';
import { DATABASE_SIZE_MEGABYTES } from '@/test/fakes/keyValueStore';

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };

test('sets the database size that the storage fake enforces, replacing an earlier value', async () => {
  const config = withAsyncStorageSize({ name: 'Legible', slug: 'legible' });

  const { modResults } = await config.mods.android.gradleProperties({
    ...config,
    modRequest: {},
    modResults: [SIZE_PROPERTY],
  });

  expect(modResults).toEqual([{ ...SIZE_PROPERTY, value: String(DATABASE_SIZE_MEGABYTES) }]);
});
