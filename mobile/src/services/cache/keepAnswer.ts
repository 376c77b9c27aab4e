import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** Shows what a write answered. A read that started earlier is called off, since it would put back what was before. */
export async function keepAnswer(queryKey: QueryKey, answer: unknown): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, answer);
}
