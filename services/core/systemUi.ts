import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '@/types/settings';

export type SystemUi = {
  /** Makes the keyboard, scroll indicators and system sheets follow the app's appearance. */
  applyAppearance(appearance: Appearance): void;
  /** Sets the color of the window behind the screens. */
  setBackgroundColor(color: string): void;
};

export const deviceSystemUi: SystemUi = {
  applyAppearance(appearance) {
    SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
  setBackgroundColor(color) {
    void setBackgroundColorAsync(color);
  },
};
