import type { InputServices } from '@/services/inputs';
import type {
  CameraPermission,
  FileContent,
  IncomingValue,
  NfcReadResult,
  ScannerProps,
} from '@/types/inputs';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';
import { useEffect } from 'react';
import { FakeScanner } from '@/dev/FakeScanner';
import type { Scenarios } from './scenario';

type Scenario = Scenarios[string];

const SAMPLE_URL = 'https://example.com/menu?table=12';
const SAMPLE_WIFI = 'WIFI:T:WPA;S:Office Guest;P:correct-horse-7;;';
const SAMPLE_RECORDS = [
  { label: 'URI record', text: SAMPLE_URL },
  { label: 'Text record', text: 'Asset 4711, rack B2' },
];
const PHOTO_URI = 'sample:photo';

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

function FailingScanner({ onError }: ScannerProps): null {
  useEffect(onError, [onError]);
  return null;
}

export function createBrowserInputServices(): InputServices {
  return {
    camera: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      openSettings: async () => {},
      Scanner: FakeScanner,
    },
    files: {
      pickPhoto: async () => PHOTO_URI,
      pickDocument: async () => 'sample:document',
      consumeFile: async (uri) =>
        uri === PHOTO_URI
          ? { type: 'image', codeTexts: [SAMPLE_WIFI] }
          : { type: 'text', text: '{"service":"orders","host":"10.0.4.17","startedAt":1799755200}' },
      deleteLeftoverCopies() {},
    },
    nfc: {
      isSupported: async () => true,
      readTag: async () => ({ status: 'read', records: SAMPLE_RECORDS }),
      openSettings: async () => {},
    },
    subscribeToAppFocus: () => () => {},
    subscribeToIncomingValues: () => () => {},
  };
}

function createPermissionScenario(permission: CameraPermission): Scenario {
  return ({ camera }) => {
    camera.getPermission = async () => permission;
  };
}

function createNfcScenario(result: NfcReadResult | Promise<never>): Scenario {
  return ({ nfc }) => {
    nfc.readTag = async () => result;
  };
}

function createFileScenario(content: FileContent | Promise<never>): Scenario {
  return ({ files }) => {
    files.consumeFile = async () => content;
  };
}

function createShareScenario(createValue: () => IncomingValue): Scenario {
  return (services) => {
    services.subscribeToIncomingValues = (listener) => {
      listener(createValue());
      return () => {};
    };
  };
}

export const INPUT_SCENARIOS: Scenarios = {
  'camera-undetermined': createPermissionScenario('undetermined'),
  'camera-denied': createPermissionScenario('denied'),
  'camera-unavailable': ({ camera }) => {
    camera.Scanner = FailingScanner;
  },
  'nfc-unsupported': ({ nfc }) => {
    nfc.isSupported = async () => false;
  },
  'nfc-waiting': createNfcScenario(waitForever()),
  'nfc-disabled': createNfcScenario({ status: 'disabled' }),
  'nfc-empty': createNfcScenario({ status: 'empty' }),
  'nfc-not-ndef': createNfcScenario({ status: 'not-ndef' }),
  'nfc-timeout': createNfcScenario({ status: 'timeout' }),
  'nfc-failed': createNfcScenario({ status: 'failed' }),
  'file-decoding': createFileScenario(waitForever()),
  'file-several-codes': createFileScenario({
    type: 'image',
    codeTexts: [SAMPLE_URL, SAMPLE_WIFI, '4006381333931'],
  }),
  'file-no-code': createFileScenario({ type: 'image', codeTexts: [] }),
  'file-too-large': createFileScenario({ type: 'too-large' }),
  'file-binary': createFileScenario({ type: 'not-text', fileTypeName: 'PDF document' }),
  'file-unreadable': ({ files }) => {
    files.consumeFile = () => Promise.reject(new Error('sample read failure'));
  },
  'share-url': createShareScenario(() => ({ type: 'text', text: SAMPLE_URL })),
  'share-image': createShareScenario(() => ({ type: 'file', uri: PHOTO_URI })),
  'share-too-large': createShareScenario(() => ({ type: 'text', text: 'a'.repeat(MAX_INPUT_BYTES + 1) })),
  'share-unreadable': createShareScenario(() => ({ type: 'unreadable' })),
};
