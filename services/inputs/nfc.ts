import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';
import type { NfcReadResult } from '@/types/inputs';
import { decodeNdefRecords } from './ndef';

export type Nfc = {
  isSupported(): Promise<boolean>;
  /**
   * Waits for one tag, for at most a minute, and never rejects. The caller must abort `signal` when it is
   * done with NFC, also after a result.
   */
  readTag(signal: AbortSignal): Promise<NfcReadResult>;
  /** Opens the NFC switch in the system settings. Only Android has one. */
  openSettings(): Promise<void>;
};

/** Android has no timeout of its own. This one matches that of iOS. */
const READ_TIMEOUT_MILLISECONDS = 60_000;

const REQUEST_OPTIONS = {
  alertMessage: 'Hold the top of your phone near the tag.',
  // Outside reader mode Android delivers the tag as an intent, whose URI would reach the router as a link.
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V,
};

/** Suspends Android's tag dispatch until `signal` aborts. It would open the link on a tag that is still in range. */
function enableReaderMode(signal: AbortSignal): Promise<void> {
  // Unregistering fails only if the activity is gone, which ends reader mode too.
  signal.addEventListener('abort', () => void NfcManager.unregisterTagEvent().catch(() => {}));
  return NfcManager.registerTagEvent(REQUEST_OPTIONS);
}

async function requestTag(): Promise<NfcReadResult> {
  const technology = await NfcManager.requestTechnology(NfcTech.Ndef, REQUEST_OPTIONS);
  if (!technology) return { status: 'not-ndef' };
  const records = decodeNdefRecords((await NfcManager.getTag())?.ndefMessage ?? []);
  return records.length > 0 ? { status: 'read', records } : { status: 'empty' };
}

async function runSession(signal: AbortSignal): Promise<NfcReadResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const interruption = new Promise<NfcReadResult>((resolve) => {
    timer = setTimeout(() => resolve({ status: 'timeout' }), READ_TIMEOUT_MILLISECONDS);
    signal.addEventListener('abort', () => resolve({ status: 'canceled' }));
  });
  try {
    return await Promise.race([requestTag(), interruption]);
  } finally {
    clearTimeout(timer);
    await NfcManager.cancelTechnologyRequest();
  }
}

export const deviceNfc: Nfc = {
  isSupported: () => NfcManager.isSupported(),
  async readTag(signal) {
    try {
      await NfcManager.start();
      if (!(await NfcManager.isEnabled())) return { status: 'disabled' };
      if (Platform.OS === 'android' && !signal.aborted) await enableReaderMode(signal);
      return signal.aborted ? { status: 'canceled' } : await runSession(signal);
    } catch (error) {
      if (error instanceof NfcError.UserCancel) return { status: 'canceled' };
      return { status: error instanceof NfcError.Timeout ? 'timeout' : 'failed' };
    }
  },
  async openSettings() {
    await NfcManager.goToNfcSetting();
  },
};
