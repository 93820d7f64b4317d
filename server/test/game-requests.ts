import { eq } from 'drizzle-orm';
import type { Test } from 'supertest';

import type { GameRound, RoundRequest } from '../src/features/games/schemas';
import { gameRounds } from '../src/features/games/tables';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

export async function startRound(learner: TestUser, request: RoundRequest): Promise<GameRound> {
  return (await learner.api.post('/ai/games').send(request).expect(200)).body;
}

export function answerItem(
  learner: TestUser,
  { roundId, items }: GameRound,
  itemIndex: number,
  answer: string,
): Test {
  const itemId = items[itemIndex]?.id;
  return learner.api.post(`/games/${roundId}/answers`).send({ itemId, answer });
}

/** Reads the key from the database, since the API reveals it only after an answer. */
export async function getExpectedAnswer(
  server: TestServer,
  { roundId }: GameRound,
  itemIndex: number,
): Promise<string> {
  const [round] = await server.context.database
    .select()
    .from(gameRounds)
    .where(eq(gameRounds.id, roundId));
  return round?.items[itemIndex]?.acceptedAnswers[0] ?? '';
}

/** Starts a round and answers every item correctly. */
export async function playRound(
  server: TestServer,
  learner: TestUser,
  request: RoundRequest,
): Promise<void> {
  const round = await startRound(learner, request);
  for (const itemIndex of round.items.keys()) {
    const expectedAnswer = await getExpectedAnswer(server, round, itemIndex);
    await answerItem(learner, round, itemIndex, expectedAnswer).expect(200);
  }
}
