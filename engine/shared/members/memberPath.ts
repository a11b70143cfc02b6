import { truncateText } from '@/utils/format';

const MAX_PATH_LENGTH = 200;

/**
 * Appends an object `key` or array index to `parentPath`, as in `items[0].id`. A long `parentPath` is
 * truncated, so that deep nesting costs linear time and the last key stays readable.
 */
export function joinPath(parentPath: string, key: string | number): string {
  const path = truncateText(parentPath, MAX_PATH_LENGTH);
  if (typeof key === 'number') return path + '[' + key + ']';
  return path === '' ? key : path + '.' + key;
}
