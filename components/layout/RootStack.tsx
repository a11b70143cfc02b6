import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { IncomingValueListener } from '@/components/inputs/IncomingValueListener';
import { useTheme } from '@/contexts/ThemeContext';
import { ErrorScreen } from './ErrorScreen';

export function RootStack(): ReactElement {
  const { scheme, colors } = useTheme();

  useEffect(() => void SplashScreen.hideAsync(), []);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: 'none',
          contentStyle: { backgroundColor: colors.background },
        }}
        unstable_screenErrorBoundary={ErrorScreen}
      />
      <IncomingValueListener />
    </>
  );
}
