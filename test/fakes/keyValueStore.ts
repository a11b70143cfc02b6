/** The size that plugins/withAsyncStorageSize.js sets. */
export const DATABASE_SIZE_MEGABYTES = 100;

export const STORAGE_ERROR = new Error('disk I/O error');

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_READABLE_ROW_BYTES = 2 * BYTES_PER_MEGABYTE;

/**
 * AsyncStorage with Android's limits: a write fails when the database is full, and a row over 2 MB can be
 * written but not read. Values pass through UTF-8 and end at a NUL, as a C string in a native module does.
 */
export function createFakeKeyValueStore({
  maxTotalBytes = DATABASE_SIZE_MEGABYTES * BYTES_PER_MEGABYTE,
} = {}) {
  const items = new Map<string, string>();
  const rowSizes = new Map<string, number>();
  let totalBytes = 0;

  function setRowSize(key: string, byteCount: number) {
    const nextTotalBytes = totalBytes - (rowSizes.get(key) ?? 0) + byteCount;
    if (nextTotalBytes > maxTotalBytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    totalBytes = nextTotalBytes;
    rowSizes.set(key, byteCount);
  }

  function readRow(key: string) {
    if ((rowSizes.get(key) ?? 0) > MAX_READABLE_ROW_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return items.get(key) ?? null;
  }

  return {
    items,
    getItem: async (key: string) => readRow(key),
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, readRow(key)] as const),
    async setItem(key: string, value: string) {
      const bytes = Buffer.from(value.split('\0', 1)[0]);
      setRowSize(key, key.length + bytes.length);
      items.set(key, bytes.toString());
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) {
        setRowSize(key, 0);
        items.delete(key);
      }
    },
    getAllKeys: async () => [...items.keys()],
  };
}
