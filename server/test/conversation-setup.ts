import type { ConversationDetail } from '../src/features/conversations/schemas';
import type { Reply, StartRequest } from '../src/features/conversations/socket-events';
import { connectClient, type ConversationClient } from './conversation-client';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

export interface ConnectedLearner {
  learner: TestUser;
  client: ConversationClient;
}

export async function connectLearner(server: TestServer): Promise<ConnectedLearner> {
  const learner = await server.createLearner();
  return { learner, client: await connectClient(server.url, learner.accessToken) };
}

/** Signs up a learner and starts a conversation. */
export async function beginConversation(
  server: TestServer,
  request?: Partial<StartRequest>,
): Promise<ConnectedLearner & { opening: Reply }> {
  const { learner, client } = await connectLearner(server);
  return { learner, client, opening: await client.startConversation(request) };
}

export async function typeTurns(client: ConversationClient, turnCount: number): Promise<void> {
  for (let turnNumber = 1; turnNumber <= turnCount; turnNumber += 1) {
    await client.typeTurn(`This is my answer number ${turnNumber}, and it is long enough.`);
  }
}

export async function getConversation(
  learner: TestUser,
  conversationId: string,
): Promise<ConversationDetail> {
  return (await learner.api.get(`/conversations/${conversationId}`).expect(200)).body;
}
