import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

// The default timer would let Home draw its old figure for a frame after a save.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

// Everything is read from the phone itself, so nothing goes stale or waits for a network.
function createLocalClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, structuralSharing: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function LocalQueryProvider({ children }: PropsWithChildren): ReactNode {
  const [client] = useState(createLocalClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
