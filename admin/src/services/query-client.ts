import { QueryClient } from '@tanstack/react-query';
import { useConsoleStore } from './console-store';

export const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

useConsoleStore.subscribe(({ session }) => {
  if (!session) queryClient.clear();
});
