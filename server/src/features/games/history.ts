import type { Game } from '@offcuff/domain';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { listMistakeItems } from './items/mistake-items';
import { gameRounds } from './tables';

const REMEMBERED_ROUND_COUNT = 30;

type FinishedRound = Pick<
  typeof gameRounds.$inferSelect,
  'id' | 'game' | 'packId' | 'patternId' | 'correct' | 'coinsEarned' | 'playedAt'
>;

/** Returns the user's latest finished rounds, newest first. */
export function listRecentRounds(
  database: Database,
  userId: string,
  count: number,
): Promise<FinishedRound[]> {
  const { id, game, packId, patternId, correct, coinsEarned, playedAt, finishedAt } = gameRounds;
  return database
    .select({ id, game, packId, patternId, correct, coinsEarned, playedAt })
    .from(gameRounds)
    .where(and(eq(gameRounds.userId, userId), isNotNull(finishedAt)))
    .orderBy(desc(finishedAt))
    .limit(count);
}

/** Counts the learner's own recent sentences that `fixSentence` can use, of one pattern or of all. */
export async function countMistakeItems(
  { database, content }: Pick<ServerContext, 'database' | 'content'>,
  query: { userId: string; patternId?: string },
): Promise<number> {
  const items = await listMistakeItems(database, content.itemBank, query);
  const fixItems = items.filter(({ game }) => game === 'fixSentence');
  return new Set(fixItems.map(({ exampleSentence }) => exampleSentence)).size;
}

/** Returns the `exampleSentence` of each item in the latest rounds of `game`, newest first. */
export async function listSeenSentences(
  database: Database,
  userId: string,
  game: Game,
): Promise<string[]> {
  const rows = await database
    .select({
      sentences: sql<string[]>`jsonb_path_query_array(${gameRounds.items}, '$[*].exampleSentence')`,
    })
    .from(gameRounds)
    .where(and(eq(gameRounds.userId, userId), eq(gameRounds.game, game)))
    .orderBy(desc(gameRounds.version))
    .limit(REMEMBERED_ROUND_COUNT);
  return rows.flatMap(({ sentences }) => sentences);
}
