import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { FileContent } from '@/types/inputs';
import { deleteCopy, deleteLeftoverCopies, deleteSharedImageCopies } from './cachedCopies';
import { readFileContent } from './fileContent';
import { scanImage } from './scanImage';

/** Each picker resolves to the URI of a temporary copy, or to null if the user cancels. */
export type Files = {
  pickPhoto(): Promise<string | null>;
  pickDocument(): Promise<string | null>;
  /** Reads a picked or shared file once and deletes the app's copy. Rejects if it is unreadable. */
  consumeFile(uri: string): Promise<FileContent>;
  deleteLeftoverCopies(): void;
};

function readHeader(file: File, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export const deviceFiles: Files = {
  async pickPhoto() {
    // The system picker needs no permission. Full quality keeps narrow bars sharp.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0]?.uri ?? null;
  },
  async pickDocument() {
    // iOS always returns a copy, so requesting another would leave the first one undeleted.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' });
    return assets?.[0]?.uri ?? null;
  },
  async consumeFile(uri) {
    try {
      const file = new File(uri);
      return await readFileContent({
        size: file.size,
        readHeader: (byteCount) => readHeader(file, byteCount),
        readBytes: () => file.bytes(),
        scanImage: () => scanImage(uri),
      });
    } finally {
      deleteCopy(uri);
      deleteSharedImageCopies();
    }
  },
  deleteLeftoverCopies,
};
