import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local and changes only through mutations, which invalidate it.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      // Without `gcTime: 0`, a mutation would retain its input, such as a whole backup.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
