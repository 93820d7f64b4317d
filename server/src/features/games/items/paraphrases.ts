import { z } from 'zod';

import { readContentDirectory } from '../../../content-files';
import type { LeveledItem } from './game-item';

/** Further correct answers, by the prompt of their item. */
type Paraphrases = Map<string, string[]>;

const paraphrasesSchema = z.record(z.string(), z.array(z.string().min(1)));

export function readParaphrases(): Paraphrases {
  const files = readContentDirectory('games/paraphrases', paraphrasesSchema);
  return new Map(files.flatMap((file) => Object.entries(file)));
}

export function addParaphrases(items: LeveledItem[], paraphrases: Paraphrases): LeveledItem[] {
  return items.map((item) => ({
    ...item,
    acceptedAnswers: [...item.acceptedAnswers, ...(paraphrases.get(item.prompt) ?? [])],
  }));
}
