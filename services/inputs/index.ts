import { type AppFocusListener, subscribeToAppFocus } from './appFocus';
import { type Camera, deviceCamera } from './camera';
import { deviceFiles, type Files } from './files';
import { type IncomingValueListener, subscribeToIncomingValues } from './incomingValues';
import { deviceNfc, type Nfc } from './nfc';

/** Each `subscribe` function returns the function that unsubscribes. */
export type InputServices = {
  camera: Camera;
  files: Files;
  nfc: Nfc;
  subscribeToAppFocus(listener: AppFocusListener): () => void;
  subscribeToIncomingValues(listener: IncomingValueListener): () => void;
};

export const deviceInputServices: InputServices = {
  camera: deviceCamera,
  files: deviceFiles,
  nfc: deviceNfc,
  subscribeToAppFocus,
  subscribeToIncomingValues,
};
