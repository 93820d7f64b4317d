import { findWords, getTermKey, type WordSpan } from '@offcuff/domain';

import { ARTICLES, POSSESSIVES, SUBJECT_PRONOUNS } from '../phrases/word-classes';
import { tokenizeText, type PartOfSpeech, type Token } from '../text/tokenize';
import { listBaseForms } from './base-forms';
import type { SensePartOfSpeech } from './sense';

/** What a sentence reveals about the term that is being defined. */
export interface TermContext {
  /** Lemmas of the other content words. */
  keywords: string[];
  /** Set for a noun, verb, adjective or adverb. */
  partOfSpeech?: SensePartOfSpeech;
  /** Unset at the start of a sentence, where case reveals nothing. */
  letterCase?: 'lowercase' | 'capitalized';
  /** Whether an object stands inside the phrase: `push it back`. */
  isSplit?: boolean;
}

const PARTS_OF_SPEECH_BY_TAG: Partial<Record<PartOfSpeech, SensePartOfSpeech>> = {
  NOUN: 'noun',
  PROPN: 'noun',
  VERB: 'verb',
  ADJ: 'adjective',
  ADV: 'adverb',
};

/** Returns the first word of `sentence` that is `term`, or else an inflection of it. */
export function findTermWord(sentence: string, term: string): WordSpan | undefined {
  const key = getTermKey(term);
  const words = findWords(sentence);
  return (
    words.find(({ text }) => getTermKey(text) === key) ??
    words.find(({ text }) => listBaseForms(getTermKey(text)).some(({ lemma }) => lemma === key))
  );
}

export function createWordContext(sentenceTokens: Token[], word: WordSpan): TermContext {
  const isFirstWord = !sentenceTokens.some(
    ({ start, partOfSpeech }) => start < word.start && partOfSpeech !== 'PUNCT',
  );
  const capitalizedCase = isFirstWord ? undefined : 'capitalized';
  return {
    keywords: listKeywords(sentenceTokens, word.text),
    partOfSpeech: findPartOfSpeech(sentenceTokens, word),
    letterCase: /^\p{Lu}/u.test(word.text) ? capitalizedCase : 'lowercase',
  };
}

/** Returns the distinct lemmas of the content words in `sentenceTokens`, without those of `term`. */
export function listKeywords(sentenceTokens: Token[], term: string): string[] {
  const termWords = new Set(tokenizeText(term).flatMap(({ normal, lemma }) => [normal, lemma]));
  const keywords = sentenceTokens
    .filter(({ partOfSpeech }) => partOfSpeech in PARTS_OF_SPEECH_BY_TAG)
    .filter(({ normal, lemma }) => !termWords.has(normal) && !termWords.has(lemma))
    .map(({ lemma }) => lemma);
  return [...new Set(keywords)];
}

function findPartOfSpeech(tokens: Token[], word: WordSpan): SensePartOfSpeech | undefined {
  const index = tokens.findIndex(({ start, end }) => start === word.start && end === word.end);
  const tag = tokens[index]?.partOfSpeech;
  const previousWord = tokens[index - 1]?.normal ?? '';
  // The tagger often takes a rare verb for an adjective: `we mitigated`.
  const followsSubject = SUBJECT_PRONOUNS.has(previousWord);
  if (tag === 'ADJ' && followsSubject && word.text.endsWith('ed')) {
    return 'verb';
  }
  // It also takes modifiers and nouns for verbs: `an isolated case`, `your address`. `her` can be
  // the object before a verb: `let her address it`.
  const followsDeterminer =
    ARTICLES.has(previousWord) || (POSSESSIVES.has(previousWord) && previousWord !== 'her');
  if (tag === 'VERB' && followsDeterminer) {
    return tokens[index + 1]?.partOfSpeech === 'NOUN' ? 'adjective' : 'noun';
  }
  return tag && PARTS_OF_SPEECH_BY_TAG[tag];
}
