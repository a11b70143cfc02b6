import '@expo/metro-runtime';
import { App } from '@/AppRoot';
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';
import { createBrowserServices } from './browserServices';
import { createPhoneServices } from './phoneServices';

const pendingServices =
  Platform.OS === 'web' ? createBrowserServices() : Promise.resolve(createPhoneServices());

function AppWithServices(): ReactElement {
  return <App services={use(pendingServices)} />;
}

function DevelopmentApp(): ReactElement {
  return (
    <Suspense>
      <AppWithServices />
    </Suspense>
  );
}

registerRootComponent(DevelopmentApp);
