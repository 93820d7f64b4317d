import { randomUUID } from 'node:crypto';

import type { Level } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import { deleteOldestRows } from '../../db/delete-oldest-rows';
import { ApiError } from '../../http/api-error';
import { runUserTransaction } from '../accounts/user-transaction';
import { getUnlockedItemIds } from '../unlocks/service';
import { listSeenSentences } from './history';
import { listItemQuotas, listPackQuotas, type RoundPlan } from './item-quotas';
import type { LeveledItem } from './items/game-item';
import type { GameRound, RoundRequest } from './schemas';
import { selectItems } from './select-items';
import { gameRounds } from './tables';
import { createItemView } from './views';

const MAX_ROUND_COUNT = 10_000;

export async function createRound(
  context: ServerContext,
  { userId, level }: { userId: string; level: Level },
  { game, packId, patternId }: RoundRequest,
): Promise<GameRound> {
  if (patternId && !context.content.itemBank.patterns.has(patternId)) {
    throw new ApiError(404, 'patternNotFound', 'We couldn’t find that kind of mistake.');
  }
  const plan = { userId, level, game, patternId: patternId ?? undefined };
  const quotas = packId
    ? listPackQuotas(await requirePackItems(context, plan, packId), level)
    : await listItemQuotas(context, plan);

  return runUserTransaction(context, userId, async ({ database, now, version }) => {
    const seenSentences = await listSeenSentences(database, userId, game);
    const roundId = randomUUID();
    const items = selectItems(quotas, seenSentences).map((item) => ({
      ...item,
      id: randomUUID(),
      verdict: null,
    }));
    await database
      .insert(gameRounds)
      .values({ id: roundId, userId, game, packId, patternId, items, playedAt: now, version });
    await deleteOldestRows(database, gameRounds, {
      userId,
      orderColumn: gameRounds.version,
      keptCount: MAX_ROUND_COUNT,
    });
    return { roundId, items: items.map(createItemView) };
  });
}

async function requirePackItems(
  { database, content }: ServerContext,
  { userId, game }: RoundPlan,
  packId: string,
): Promise<LeveledItem[]> {
  const packItems = content.itemBank.itemsByPackId.get(packId);
  if (!packItems) {
    throw new ApiError(404, 'packNotFound', 'We couldn’t find that pack.');
  }
  const unlockedIds = await getUnlockedItemIds(database, userId, 'gamePack');
  if (!unlockedIds.has(packId)) {
    throw new ApiError(403, 'packLocked', 'Unlock this pack to play it.');
  }
  if (packItems.some((item) => item.game !== game)) {
    throw new ApiError(400, 'packGameMismatch', 'This pack is for a different game.');
  }
  return packItems;
}
