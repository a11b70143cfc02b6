import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ServicesProvider } from '@/contexts/ServicesContext';
import type { Services } from '@/services';

// The root layout hides the splash screen once the fonts and settings have loaded.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

/** The whole app. Each entry point passes in its own `services`. */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
