import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MILLISECONDS = 30_000;

/** The time for relative labels. It is kept current while the screen has focus. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNow(new Date());
      updateTime();
      const timer = setInterval(updateTime, UPDATE_INTERVAL_MILLISECONDS);
      const subscription = AppState.addEventListener('change', updateTime);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, []),
  );

  return now;
}
