import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only this process writes to the database, so data is fresh until a
      // mutation invalidates it. The default networkMode pauses when offline.
      queries: {networkMode: 'always', staleTime: Infinity, retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}
