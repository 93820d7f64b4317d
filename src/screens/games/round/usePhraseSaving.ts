import type { AnswerResult } from '@/api/games';
import { useSaveWord } from '@/hooks/useSaveWord';
import { useWordsByTermKey } from '@/hooks/useWords';
import { GAME_LABELS } from '@/wording/labels';
import { type Game, getTermKey } from '@offcuff/domain';

interface PhraseSaving {
  isSaved: boolean;
  savePhrase(): void;
}

export function usePhraseSaving(game: Game, phrase: AnswerResult['phrase']): PhraseSaving {
  const saveWord = useSaveWord();
  return {
    isSaved: useWordsByTermKey().has(getTermKey(phrase.term)),
    savePhrase: () =>
      saveWord({ ...phrase, sourceType: 'writing', sourceTitle: GAME_LABELS[game] }),
  };
}
