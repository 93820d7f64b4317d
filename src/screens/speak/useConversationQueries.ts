import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ConversationDetail,
  type ConversationOverview,
  CONVERSATIONS_QUERY_KEY,
  fetchConversation,
  fetchConversations,
} from '@/api/conversations';
import { CURSOR_PAGING } from '@/api/cursorPaging';
import { useUserScope } from '@/hooks/useUserScope';

/** Lists the learner's conversations, newest first. */
export function useConversationsQuery(): UseInfiniteQueryResult<ConversationOverview[]> {
  const { api } = useUserScope();
  return useInfiniteQuery({
    queryKey: CONVERSATIONS_QUERY_KEY,
    queryFn: ({ pageParam }) => fetchConversations(api, pageParam),
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap(({ conversations }) => conversations),
  });
}

/** Fetches nothing while `conversationId` is undefined. */
export function useConversationQuery(
  conversationId: string | undefined,
): UseQueryResult<ConversationDetail> {
  const { api } = useUserScope();
  return useQuery({
    queryKey: [...CONVERSATIONS_QUERY_KEY, conversationId],
    queryFn: conversationId ? () => fetchConversation(api, conversationId) : skipToken,
  });
}
