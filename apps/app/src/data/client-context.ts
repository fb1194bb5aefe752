import type { Client } from '@crm/client';
import { createContext, use } from 'react';

/** Provided above every signed-in screen, once the account's first page has arrived. */
export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('This screen needs a signed-in member');
  return client;
}
