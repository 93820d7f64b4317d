import type { ParsedSentence } from './parse-sentence';
import type { Word } from './word';

/** One word that an answer adds, drops or replaces between two words that it keeps. */
export interface LocalEdit {
  removed: Word | undefined;
  added: Word | undefined;
  /** The words of the answer on each side, nearest first. */
  previousWords: Word[];
  nextWords: Word[];
  /** Whether the reference also shares the second word before it or, failing one, the second after. */
  hasWideContext: boolean;
}

/** A word, or the gap before a word. */
interface Slot {
  word: Word | undefined;
  previousWords: Word[];
  nextWords: Word[];
  context: string;
}

/** Returns the slots that `answer` fills otherwise than each of `references` that has them. */
export function listLocalEdits(answer: ParsedSentence, references: ParsedSentence[]): LocalEdit[] {
  const referenceSlots = references.flatMap(listSlots);
  return listSlots(answer).flatMap(({ word: added, previousWords, nextWords, context }) => {
    const counterparts = referenceSlots.filter((slot) => slot.context === context);
    if (counterparts.some(({ word }) => word?.normal === added?.normal)) {
      return [];
    }
    return counterparts.map((slot) => ({
      removed: slot.word,
      added,
      previousWords,
      nextWords,
      hasWideContext:
        slot.previousWords[1]?.lemma === previousWords[1]?.lemma &&
        (previousWords.length > 1 || slot.nextWords[1]?.lemma === nextWords[1]?.lemma),
    }));
  });
}

function listSlots({ words }: ParsedSentence): Slot[] {
  const createSlot = (startIndex: number, endIndex: number): Slot => ({
    word: words.slice(startIndex, endIndex)[0],
    previousWords: words.slice(0, startIndex).reverse(),
    nextWords: words.slice(endIndex),
    context: `${words[startIndex - 1]?.normal ?? ''}_${words[endIndex]?.normal ?? ''}`,
  });
  return words.flatMap((_, index) => [createSlot(index, index), createSlot(index, index + 1)]);
}
