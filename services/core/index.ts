import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { type Clipboard, deviceClipboard } from './clipboard';
import { deviceHaptics, type Haptics } from './haptics';
import { deviceSystemUi, type SystemUi } from './systemUi';

export type CoreServices = {
  storage: KeyValueStore;
  clipboard: Clipboard;
  haptics: Haptics;
  systemUi: SystemUi;
  /** Returns a random version 4 UUID. */
  createId(): string;
};

export const deviceCoreServices: CoreServices = {
  storage: AsyncStorage,
  clipboard: deviceClipboard,
  haptics: deviceHaptics,
  systemUi: deviceSystemUi,
  createId: randomUUID,
};
