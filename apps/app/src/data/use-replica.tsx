import type { Client } from '@crm/client';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { createSlot, type Slot } from '@/platform/slot';
import { useClient } from './client-context';

const RelayContext = createContext<Slot<number> | null>(null);

/** Follows one part of the replica. `select` must answer the same value until that part changes. */
export function useReplica<Value>(select: (replica: Client['replica']) => Value): Value {
  const { replica } = useClient();
  const { subscribe } = use(RelayContext) ?? replica;
  return useSyncExternalStore(subscribe, () => select(replica));
}

interface PauseUpdatesProps {
  isPaused: boolean;
  children: ReactNode;
}

/** Spares a screen that is out of sight every change, and catches it up before it is seen again. */
export function PauseUpdates({ isPaused, children }: PauseUpdatesProps): ReactNode {
  const { replica } = useClient();
  const [relay] = useState(() => createSlot(0));
  useLayoutEffect(() => {
    if (isPaused) return;
    const passOn = () => relay.set(relay.get() + 1);
    passOn();
    return replica.subscribe(passOn);
  }, [isPaused, relay, replica]);
  return <RelayContext value={relay}>{children}</RelayContext>;
}
