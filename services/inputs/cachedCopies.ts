import { Directory, File, Paths } from 'expo-file-system';

const COPY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** The iOS share extension saves an in-memory image under this prefix, then passes a second copy to the app. */
const SHARED_IMAGE_PREFIX = 'screenshot_';

function deleteEntries(listEntries: () => (File | Directory)[]): void {
  try {
    for (const entry of listEntries()) if (entry.exists) entry.delete();
  } catch {
    // A failed cleanup must neither stop the app from starting nor hide the result of reading a file.
  }
}

/** Deletes the app's own copy at a `file:` URI. An Android `content:` URI is the user's original, and stays. */
export function deleteCopy(uri: string): void {
  if (uri.startsWith('file:')) deleteEntries(() => [new File(uri)]);
}

export function deleteSharedImageCopies(): void {
  deleteEntries(() =>
    Object.values(Paths.appleSharedContainers)
      .flatMap((container) => container.list())
      .filter((entry) => entry.name.startsWith(SHARED_IMAGE_PREFIX)),
  );
}

/** Deletes the copies that are left when the app is killed while reading. */
export function deleteLeftoverCopies(): void {
  deleteEntries(() => COPY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)));
  deleteSharedImageCopies();
}
