import { QueryClient } from '@tanstack/react-query';

// Screens check the connection and offer Retry themselves, and no result outlives its screen.
const REQUEST_OPTIONS = { retry: false, networkMode: 'always', gcTime: 0 } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS },
  });
}
