export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type ScannerProps = {
  isTorchOn: boolean;
  /** Called for every frame that shows a code. */
  onScan: (text: string) => void;
  onError: () => void;
};

export type FileContent =
  | { type: 'text'; text: string }
  | { type: 'image'; codeTexts: string[] }
  | { type: 'too-large' }
  /** `fileTypeName` is null if the file has no known signature. */
  | { type: 'not-text'; fileTypeName: string | null };

/** One of several values that the user chooses from, such as an NDEF record. */
export type LabeledValue = { label: string; text: string };

export type NfcReadResult =
  | { status: 'read'; records: LabeledValue[] }
  | { status: 'disabled' | 'canceled' | 'timeout' | 'empty' | 'not-ndef' | 'failed' };

/** What another app shared, or what a `legible://inspect` link carried. */
export type IncomingValue =
  { type: 'text'; text: string } | { type: 'file'; uri: string } | { type: 'unreadable' };

/** An explanation for the user of why an input gave nothing to inspect. */
export type InputFailure = { headline: string; message: string };
