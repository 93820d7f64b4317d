import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { ArticleSummary } from '@/api/reading';
import type { KeyValueStorage } from '@/platform/services';

import { readStoredJson } from './readStoredJson';

const MAX_POSITION_COUNT = 200;

export const TEXT_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

const positionSchema = z.object({
  articleId: z.string(),
  title: z.string(),
  minutes: z.number(),
  paragraphIndex: z.int().nonnegative(),
  /** From 0 to 1. */
  progress: z.number(),
  isFinished: z.boolean(),
});
export type ReadingPosition = z.infer<typeof positionSchema>;

const stateSchema = z.object({
  textSize: z.enum(TEXT_SIZES),
  /** Most recently read first. */
  positions: z.array(positionSchema),
});
type ReadingState = z.infer<typeof stateSchema>;

type PositionChange = Partial<Pick<ReadingPosition, 'paragraphIndex' | 'progress' | 'isFinished'>>;

/** The text size and reading positions of this device. They do not sync. */
export interface ReadingStore {
  state: StoreApi<ReadingState>;
  setTextSize(textSize: TextSize): void;
  savePosition(article: ArticleSummary, change: PositionChange): void;
  removePosition(articleId: string): void;
}

export async function loadReadingStore(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<ReadingStore> {
  const key = `${keyPrefix}reading`;
  const storedState = await readStoredJson(storage, key, stateSchema);
  const state = createStore<ReadingState>(
    () => storedState ?? { textSize: 'medium', positions: [] },
  );
  // A position is not worth an error message. After a failed write it lasts until the app closes.
  state.subscribe((value) => storage.setItem(key, JSON.stringify(value)).catch(() => undefined));

  const listPositionsExcept = (articleId: string): ReadingPosition[] =>
    state.getState().positions.filter((position) => position.articleId !== articleId);

  return {
    state,
    setTextSize: (textSize) => state.setState({ textSize }),
    savePosition({ id: articleId, title, minutes }, change) {
      const position = {
        paragraphIndex: 0,
        progress: 0,
        isFinished: false,
        ...findPosition(state.getState(), articleId),
        articleId,
        title,
        minutes,
        ...change,
      };
      const positions = [position, ...listPositionsExcept(articleId)];
      state.setState({ positions: positions.slice(0, MAX_POSITION_COUNT) });
    },
    removePosition: (articleId) => state.setState({ positions: listPositionsExcept(articleId) }),
  };
}

export function findPosition(state: ReadingState, articleId: string): ReadingPosition | undefined {
  return state.positions.find((position) => position.articleId === articleId);
}
