import { Directory, File, Paths } from 'expo-file-system';

const COPY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** The iOS share extension saves an in-memory image under this prefix, then hands over a second copy. */
const SHARED_IMAGE_PREFIX = 'screenshot_';

function deleteEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // A copy that cannot be deleted must not hide the result of reading it. The system purges the cache.
  }
}

/** Deletes the app's own copy at a `file:` URI. An Android `content:` URI is the user's original, and stays. */
export function deleteCopy(uri: string): void {
  if (uri.startsWith('file:')) deleteEntry(new File(uri));
}

/** Deletes the copies that are left when the app is killed while reading, or that no URI points to. */
export function deleteLeftoverCopies(): void {
  for (const name of COPY_DIRECTORY_NAMES) deleteEntry(new Directory(Paths.cache, name));
  deleteSharedImageCopies();
}

export function deleteSharedImageCopies(): void {
  Object.values(Paths.appleSharedContainers)
    .flatMap((container) => container.list())
    .filter((entry) => entry.name.startsWith(SHARED_IMAGE_PREFIX))
    .forEach(deleteEntry);
}
