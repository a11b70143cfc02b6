import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '@/AppRoot';
import { deviceServices } from '@/services';

function ProductionApp(): ReactElement {
  return <App services={deviceServices} />;
}

registerRootComponent(ProductionApp);
