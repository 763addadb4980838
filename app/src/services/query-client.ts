import { QueryClient } from '@tanstack/react-query';

// Calls run even when offline, so that they fail at once and can say why.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
