import { createHash } from 'node:crypto';

import type { Goal, Level } from '@offcuff/domain';

import { PHRASE_KINDS, readPhrases, type Phrase } from '../../language/phrases/phrase-entries';

const PAGE_SIZE = 20;

interface PhraseFilter {
  /** A phrase must serve at least one. Undefined accepts every phrase, and so for `level`. */
  goals?: readonly Goal[];
  level?: Level;
}

interface PhrasePage {
  phrases: Phrase[];
  nextCursor: string | null;
}

/** Returns every phrase in a fixed order that mixes the topics of the content files. */
export function readPhraseCatalog(): Phrase[] {
  return readPhrases()
    .map((phrase) => ({ phrase, hash: createHash('sha256').update(phrase.term).digest() }))
    .sort((first, second) => first.hash.compare(second.hash))
    .map(({ phrase }) => phrase);
}

export function listPhrases(catalog: Phrase[], filter: PhraseFilter, offset: number): PhrasePage {
  const phrases = interleaveKinds(catalog.filter((phrase) => matchesFilter(phrase, filter)));
  const nextOffset = offset + PAGE_SIZE;
  return {
    phrases: phrases.slice(offset, nextOffset),
    nextCursor: nextOffset < phrases.length ? String(nextOffset) : null,
  };
}

function matchesFilter(phrase: Phrase, { goals, level }: PhraseFilter): boolean {
  const servesGoal = goals?.some((goal) => phrase.goals.includes(goal)) ?? true;
  return servesGoal && (level === undefined || phrase.level === level);
}

/** Returns one phrase of each kind in turn, for as long as each kind lasts. */
function interleaveKinds(phrases: Phrase[]): Phrase[] {
  return PHRASE_KINDS.flatMap((kind) =>
    phrases.filter((phrase) => phrase.kind === kind).map((phrase, rank) => ({ phrase, rank })),
  )
    .sort((first, second) => first.rank - second.rank)
    .map(({ phrase }) => phrase);
}
