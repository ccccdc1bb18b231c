import { infiniteQueryOptions, QueryClient, queryOptions } from '@tanstack/react-query';
import { fetchContent, fetchHistory } from './client';

// By default an offline request waits and is sent later, which must never happen to a publish.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export const contentQuery = queryOptions({ queryKey: ['content'], queryFn: fetchContent });

export const historyQuery = infiniteQueryOptions({
  queryKey: ['history'],
  queryFn: ({ pageParam }) => fetchHistory(pageParam),
  initialPageParam: undefined as number | undefined,
  getNextPageParam: ({ releases, hasMore }) => (hasMore ? releases.at(-1)?.version : undefined),
});
