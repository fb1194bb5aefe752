type Listener = (state: { type: string; isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

const state = () => ({ type: isConnected ? 'wifi' : 'none', isConnected });

export function addEventListener(listener: Listener) {
  listeners.add(listener);
  listener(state());
  return () => listeners.delete(listener);
}

export const hasSignal = () => isConnected;

export function setSignal(value: boolean) {
  isConnected = value;
  for (const listener of listeners) listener(state());
}
