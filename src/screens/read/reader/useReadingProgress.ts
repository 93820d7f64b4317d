import type { ViewToken } from '@shopify/flash-list';
import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { Article, ArticleParagraph } from '@/api/reading';
import { useUserScope } from '@/hooks/useUserScope';
import { findPosition } from '@/stores/readingStore';

/** Progress moves in whole percentage points, which limits the renders during a scroll. */
const STEP_COUNT = 100;

export interface ReadingProgress {
  /** From 0 to 1. It is a store so that scrolling renders no paragraph again. */
  store: StoreApi<number>;
  /** The paragraph to resume at, or undefined to start at the title. */
  initialIndex: number | undefined;
  trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  savePosition(change: { viewableItems: ViewToken<ArticleParagraph>[] }): void;
}

export function useReadingProgress(article: Article): ReadingProgress {
  const { reading } = useUserScope();
  const [{ store, initialIndex }] = useState(() => {
    const position = findPosition(reading.state.getState(), article.id);
    if (!position || position.isFinished || position.paragraphIndex === 0) {
      return { store: createStore(() => 0), initialIndex: undefined };
    }
    return {
      store: createStore(() => position.progress),
      initialIndex: Math.min(position.paragraphIndex, article.paragraphs.length - 1),
    };
  });

  return {
    store,
    initialIndex,
    trackScroll: ({ nativeEvent }) => store.setState(calculateProgress(nativeEvent)),
    savePosition({ viewableItems }) {
      const paragraphIndex = viewableItems[0]?.index;
      if (typeof paragraphIndex === 'number') {
        reading.savePosition(article, { paragraphIndex, progress: store.getState() });
      }
    },
  };
}

function calculateProgress(event: NativeScrollEvent): number {
  const maxOffset = event.contentSize.height - event.layoutMeasurement.height;
  const fraction = maxOffset > 0 ? event.contentOffset.y / maxOffset : 1;
  // An overscroll reports an offset beyond either end.
  return Math.round(Math.min(1, Math.max(0, fraction)) * STEP_COUNT) / STEP_COUNT;
}
