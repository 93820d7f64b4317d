import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type ConversationDetail = Schema<'ConversationDetail'>;
export type ConversationOverview = Schema<'ConversationOverview'>;
export type ConversationSummary = Schema<'ConversationSummary'>;
export type ConversationPhrase = Schema<'ConversationPhrase'>;
export type ConversationGoal = Schema<'ConversationGoal'>;
export type ConversationTurn = Schema<'ConversationTurn'>;
export type TurnTips = Schema<'TurnTips'>;

export interface ConversationPage {
  conversations: ConversationOverview[];
  nextCursor: string | null;
}

/** The key of the list, and the prefix of each conversation's key. */
export const CONVERSATIONS_QUERY_KEY = ['conversations'];

export function fetchConversations(api: ApiClient, cursor?: string): Promise<ConversationPage> {
  return unwrapResponse(api.GET('/conversations', { params: { query: { cursor } } }));
}

export function fetchConversation(
  api: ApiClient,
  conversationId: string,
): Promise<ConversationDetail> {
  const params = { path: { conversationId } };
  return unwrapResponse(api.GET('/conversations/{conversationId}', { params }));
}

/** Repeating it returns the same summary and pays no more coins. */
export function endConversation(
  api: ApiClient,
  conversationId: string,
): Promise<ConversationSummary> {
  const params = { path: { conversationId } };
  return unwrapResponse(api.POST('/conversations/{conversationId}/end', { params }));
}
