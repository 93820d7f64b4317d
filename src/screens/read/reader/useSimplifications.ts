import { countWords, READING_LIMITS } from '@offcuff/domain';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ConnectionError } from '@/api/errors';
import { type Simplification, simplifySentence } from '@/api/reading';
import { useOnReconnect } from '@/hooks/useOnReconnect';
import { useUserScope } from '@/hooks/useUserScope';
import type { CachedArticle } from '@/stores/articleCache';

export type SimplifyState = { isHidden: boolean } & (
  | { status: 'loading' }
  | { status: 'tooLong' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; result: Simplification }
);

export interface Simplifications {
  statesBySentence: ReadonlyMap<string, SimplifyState>;
  showSimplification(sentence: string): void;
  hideSimplification(sentence: string): void;
}

/**
 * Results are saved with the article's offline copy, so each sentence is requested once. A request
 * that had no connection is repeated when the connection returns.
 */
export function useSimplifications({ article, simplifications }: CachedArticle): Simplifications {
  const { api, articleCache } = useUserScope();
  const [statesBySentence, setStatesBySentence] = useState(
    () =>
      new Map<string, SimplifyState>(
        simplifications.map(({ sentence, isHidden, ...result }) => [
          sentence,
          { status: 'ready', result, isHidden },
        ]),
      ),
  );

  function setState(sentence: string, state: SimplifyState): void {
    setStatesBySentence((states) => new Map(states).set(sentence, state));
    if (state.status === 'ready') {
      void articleCache.saveSimplification(article, {
        ...state.result,
        sentence,
        isHidden: state.isHidden,
      });
    }
  }

  function requestSimplification(sentence: string): void {
    setState(sentence, { status: 'loading', isHidden: false });
    simplifySentence(api, { sentence, articleId: article.id }).then(
      (result) => {
        setState(sentence, { status: 'ready', result, isHidden: false });
        AccessibilityInfo.announceForAccessibility(result.simplifiedSentence);
      },
      (error: unknown) => setState(sentence, { status: 'failed', error, isHidden: false }),
    );
  }

  useOnReconnect(() => {
    for (const [sentence, state] of statesBySentence) {
      if (state.status === 'failed' && state.error instanceof ConnectionError && !state.isHidden) {
        requestSimplification(sentence);
      }
    }
  });

  return {
    statesBySentence,
    showSimplification(sentence) {
      const state = statesBySentence.get(sentence);
      if (state && state.status !== 'failed') {
        setState(sentence, { ...state, isHidden: false });
      } else if (countWords(sentence) > READING_LIMITS.maxSimplifyWordCount) {
        setState(sentence, { status: 'tooLong', isHidden: false });
      } else {
        requestSimplification(sentence);
      }
    },
    hideSimplification(sentence) {
      const state = statesBySentence.get(sentence);
      if (state) {
        setState(sentence, { ...state, isHidden: true });
      }
    },
  };
}
