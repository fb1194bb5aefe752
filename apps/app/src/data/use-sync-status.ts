import type { ConnectionState, Outbox } from '@crm/client';
import { useSyncExternalStore } from 'react';
import { useClient } from './client-context';

/** Until `loaded`, a lead that is not on the device may just be late. */
export function useSyncStatus(): { connection: ConnectionState; loaded: boolean } {
  const { connection, loaded } = useClient();
  return {
    connection: useSyncExternalStore(connection.state.subscribe, connection.state.get),
    loaded: useSyncExternalStore(loaded.subscribe, loaded.get),
  };
}

export function useOutbox(): Outbox {
  const { outbox } = useClient();
  return useSyncExternalStore(outbox.subscribe, outbox.get);
}
