import { pressControl, waitForText } from '@/scripts/preview/page';
import type { ScreenState } from './screenState';

/** Starts on Home with `scenarios`, then presses each of `controlNames`. */
function createState(name: string, scenarios: string[], ...controlNames: (string | RegExp)[]): ScreenState {
  return {
    name,
    scenarios,
    async preparePage(page) {
      for (const controlName of controlNames) await pressControl(page, controlName);
    },
  };
}

export const INPUT_STATES: ScreenState[] = [
  createState('home-no-nfc', ['nfc-unsupported']),
  createState('scan-live', [], 'Scan Code'),
  createState('scan-torch', [], 'Scan Code', 'Turn torch on'),
  ...['undetermined', 'denied', 'unavailable'].map((state) =>
    createState(`scan-${state}`, [`camera-${state}`], 'Scan Code'),
  ),
  createState('nfc-records', [], 'Read NFC'),
  ...['waiting', 'disabled', 'empty', 'not-ndef', 'timeout', 'failed'].map((state) =>
    createState(`nfc-${state}`, [`nfc-${state}`], 'Read NFC'),
  ),
  createState('open-choice', [], 'Open File/Photo'),
  ...['decoding', 'several-codes', 'no-code', 'too-large', 'binary', 'unreadable'].map((state) =>
    createState(`open-${state}`, [`file-${state}`], 'Open File/Photo', /^Choose a photo/),
  ),
  ...['url', 'image'].map((state): ScreenState => ({
    name: `share-${state}`,
    scenarios: [`share-${state}`],
    preparePage: (page) => waitForText(page, /^Shared/),
  })),
  ...['too-large', 'unreadable'].map((state) => createState(`share-${state}`, [`share-${state}`])),
];
