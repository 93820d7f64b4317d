import type { Game } from '@offcuff/domain';

import type { AnswerResult } from '@/api/games';
import type { NewWord } from '@/stores/wordStore';
import { GAME_LABELS } from '@/wording/labels';

/** The wordbook has no source for games, so their phrases count as writing. */
export function createNewWord(game: Game, phrase: AnswerResult['phrase']): NewWord {
  return { ...phrase, sourceType: 'writing', sourceTitle: GAME_LABELS[game] };
}
