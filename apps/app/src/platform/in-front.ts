import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether a person can be looking at this screen: not another tab, screen or app. */
export function useIsInFront(): boolean {
  const isAway = useSyncExternalStore(subscribe, () =>
    ['background', 'inactive'].includes(AppState.currentState ?? ''),
  );
  return useIsFocused() && !isAway;
}
