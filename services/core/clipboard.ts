import { getStringAsync, setStringAsync } from 'expo-clipboard';

export type Clipboard = {
  /** Resolves to an empty string if the clipboard holds no text or the user refuses the iOS paste prompt. */
  readText(): Promise<string>;
  /** Rejects if the system refuses the text, as Android does for a clip of about 1 MB. */
  writeText(text: string): Promise<void>;
};

export const deviceClipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
};
