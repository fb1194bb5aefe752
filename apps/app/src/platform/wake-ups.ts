import { addEventListener } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls `wake` when the network changes or the app comes to the front. Returns a way to stop. */
export function onWakeUp(wake: () => void): () => void {
  let network: string | undefined;
  const stopNetwork = addEventListener(({ type, isConnected }) => {
    const previous = network;
    network = `${type}/${isConnected}`;
    // The first call only reports how things stand.
    if (previous && previous !== network) wake();
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
