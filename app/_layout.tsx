import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootStack } from '@/components/layout/RootStack';
import { AppProviders } from '@/contexts/AppProviders';
import { FONT_FAMILIES } from '@/utils/theme';

/** Catches an error in a provider or listener. `RootStack` catches those in screens. */
export { ErrorScreen as ErrorBoundary } from '@/components/layout/ErrorScreen';

/** Keeps Home behind any screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    [FONT_FAMILIES.text]: PublicSans_400Regular,
    [FONT_FAMILIES.code]: require('@/assets/fonts/JetBrainsMonoNoLigatures.ttf'),
    ...MaterialIcons.font,
  });
  if (!areFontsLoaded && fontError === null) return null;

  return (
    <GestureHandlerRootView>
      <AppProviders>
        <RootStack />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
