import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  COACH_MESSAGES_QUERY_KEY,
  type CoachMessage,
  type CoachMessagePage,
  type CoachRequest,
  fetchCoachMessages,
} from '@/api/coach';
import { CURSOR_PAGING } from '@/api/cursorPaging';
import { useUserScope } from '@/hooks/useUserScope';

/** The query's data is the loaded messages, newest first. */
export function useCoachMessages(): UseInfiniteQueryResult<CoachMessage[]> {
  const { api } = useUserScope();
  return useInfiniteQuery({
    queryKey: COACH_MESSAGES_QUERY_KEY,
    queryFn: ({ pageParam }) => fetchCoachMessages(api, pageParam),
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap(({ messages }) => messages),
  });
}

/** Shows a stored message and its reply without fetching every loaded page again. */
export async function addExchange(
  queryClient: QueryClient,
  { requestId, text }: CoachRequest,
  reply: CoachMessage,
): Promise<void> {
  const queryKey = COACH_MESSAGES_QUERY_KEY;
  await queryClient.cancelQueries({ queryKey });
  const history = queryClient.getQueryData<InfiniteData<CoachMessagePage>>(queryKey);
  const [newestPage, ...olderPages] = history?.pages ?? [];
  if (!newestPage || newestPage.messages.some(({ id }) => id === reply.id)) {
    return queryClient.invalidateQueries({ queryKey });
  }
  const question: CoachMessage = { ...reply, id: requestId, role: 'user', text, suggestion: null };
  const messages = [reply, question, ...newestPage.messages];
  queryClient.setQueryData(queryKey, {
    ...history,
    pages: [{ ...newestPage, messages }, ...olderPages],
  });
}
