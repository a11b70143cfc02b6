import { AppState, Platform } from 'react-native';

/** `isFromBackground` is false after a system prompt or panel that only covered the app. */
export type AppFocusListener = (event: { isFromBackground: boolean }) => void;

/** Calls `listener` each time the app regains input focus. */
export function subscribeToAppFocus(listener: AppFocusListener): () => void {
  let isFromBackground = false;

  function notifyListener(): void {
    listener({ isFromBackground });
    isFromBackground = false;
  }

  const changeSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') isFromBackground = true;
    if (state === 'active' && Platform.OS === 'ios') notifyListener();
  });
  // An Android window gains focus after the app becomes active, and the clipboard is unreadable until then.
  const focusSubscription =
    Platform.OS === 'android' ? AppState.addEventListener('focus', notifyListener) : null;

  return () => {
    changeSubscription.remove();
    focusSubscription?.remove();
  };
}
