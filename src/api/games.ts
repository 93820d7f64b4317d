import type { Game } from '@offcuff/domain';

import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type GameMenu = Schema<'GameMenu'>;
export type GamePack = Schema<'GamePack'>;
export type GameRound = Schema<'GameRound'>;
export type GameItem = Schema<'GameItem'>;
export type AnswerResult = Schema<'GameAnswerResult'>;

export interface RoundRequest {
  game: Game;
  packId?: string;
  patternId?: string;
}

export const GAMES_QUERY_KEY = ['games'];

export function fetchGameMenu(api: ApiClient): Promise<GameMenu> {
  return unwrapResponse(api.GET('/games'));
}

export function createRound(api: ApiClient, body: RoundRequest): Promise<GameRound> {
  return unwrapResponse(api.POST('/ai/games', { body }));
}

/** Safe to repeat: the server grades an item once and returns that result again. */
export function submitAnswer(
  api: ApiClient,
  roundId: string,
  body: { itemId: string; answer: string },
): Promise<AnswerResult> {
  const params = { path: { roundId } };
  return unwrapResponse(api.POST('/games/{roundId}/answers', { params, body }));
}
