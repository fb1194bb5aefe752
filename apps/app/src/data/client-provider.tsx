import type { Client } from '@crm/client';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ClientContext } from './client-context';

/** The queries' cache lives and dies with the client, so one account's never shows in another. */
export function ClientProvider({
  client,
  children,
}: {
  client: Client;
  children: ReactNode;
}): ReactNode {
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } }));
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ClientContext>
  );
}
