import { useSyncExternalStore } from 'react';

export interface Slot<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

/** One value that any code can set and components can follow with `useSlot`. */
export function createSlot<Value>(initial: Value): Slot<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useSlot<Value>(slot: Slot<Value>): Value {
  return useSyncExternalStore(slot.subscribe, slot.get);
}
