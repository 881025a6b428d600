import {keepPreviousData, QueryClient, useQuery} from '@tanstack/react-query';
import axios from 'axios';

const POLL_INTERVAL_MS = 1500;

const panelQueryClient = new QueryClient();

export function usePolledList<Item>(url: string): Item[] {
  const {data = []} = useQuery(
    {
      queryKey: [url],
      queryFn: async () => (await axios.get<Item[]>(url)).data,
      refetchInterval: POLL_INTERVAL_MS,
      placeholderData: keepPreviousData,
      // The offline switch applies to the app, not to the panel.
      networkMode: 'always',
    },
    panelQueryClient,
  );
  return data;
}
