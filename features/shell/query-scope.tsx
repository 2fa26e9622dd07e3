import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

// Calls fail at once when offline, and only the person repeats one, so nothing is sent unasked.
const ONCE = { networkMode: 'always', retry: false } as const;

/** A cache of server replies that ends with the screens inside it. */
export function QueryScope({ children }: { children: ReactNode }) {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: ONCE, mutations: ONCE } }),
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
