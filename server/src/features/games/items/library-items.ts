import type { Level } from '@offcuff/domain';

import type { Database } from '../../../db/database';
import { sampleLibrarySentences } from '../../articles/service';
import { type Confusion, createConfusionItems } from './confusion-items';
import type { GameItem } from './game-item';

/** About one sentence in ten holds a confusion. */
const SAMPLED_SENTENCE_COUNT = 100;
export const MAX_WORD_COUNTS: Record<Level, number> = { B1: 16, B2: 20, C1: 22 };

/** Returns `fixSentence` and `pickNatural` items from random library sentences of `level`. */
export async function sampleLibraryItems(
  database: Database,
  confusions: Confusion[],
  level: Level,
): Promise<GameItem[]> {
  const sentences = await sampleLibrarySentences(database, {
    level,
    count: SAMPLED_SENTENCE_COUNT,
    maxWordCount: MAX_WORD_COUNTS[level],
  });
  return sentences.flatMap(({ text, articleTitle }) =>
    createConfusionItems(confusions, { text, source: 'library', origin: `From “${articleTitle}”` }),
  );
}
