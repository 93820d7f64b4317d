import { findLexiconEntry } from '../../checker/words/lexicon';
import { listBaseForms } from '../../dictionary/base-forms';
import type { PartOfSpeech } from '../../text/tokenize';
import { GRADING_WORDS } from '../grading-words';
import { type Clause, listClauses } from './clauses';
import { type TaggedWord, tagWords } from './tag-words';
import { getStem, type RelatedStems, type Thesaurus } from './thesaurus';
import { isNoun, joinWords, type Word } from './word';

const CONTENT_TAGS: PartOfSpeech[] = ['NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV'];
/** The longest term, and how far a particle may be from its verb: `put the meeting off`. */
const MAX_TERM_LENGTH = 4;

export interface ParsedSentence {
  words: Word[];
  clauses: Clause[];
}

interface MultiWordTerm {
  term: string;
  words: TaggedWord[];
}

export function parseSentence(thesaurus: Thesaurus, text: string): ParsedSentence {
  const taggedWords = tagWords(text);
  const multiWordTerms = taggedWords.flatMap((word, index) =>
    listTermsFrom(thesaurus, word, taggedWords.slice(index + 1, index + MAX_TERM_LENGTH)),
  );
  const words = taggedWords.map((word) => {
    const ownTerms = multiWordTerms.filter((term) => term.words.includes(word));
    return createWord(thesaurus, word, ownTerms);
  });
  return { words, clauses: listClauses(words) };
}

function createWord(thesaurus: Thesaurus, word: TaggedWord, multiWordTerms: MultiWordTerm[]): Word {
  const lemmas = listLemmas(word);
  const terms = [...lemmas, ...multiWordTerms.map(({ term }) => term)];
  const opensPhrasalVerb = multiWordTerms.some(
    ({ words: [verb, particle] }) =>
      verb === word && GRADING_WORDS.particles.has(particle?.normal ?? ''),
  );
  const isContent = opensPhrasalVerb || isContentWord(word);
  const wordNetEntries = isContent
    ? terms.map((term) => thesaurus.findWordNetEntry(term, word.partOfSpeech))
    : [];
  return {
    ...word,
    terms,
    stems: terms.map(getStem),
    listed: mergeStems(terms.map((term) => thesaurus.findListedStems(term))),
    wordNet: mergeStems(wordNetEntries),
    isPerson: isNoun(word) && wordNetEntries[0]?.isPerson === true,
    isContent,
  };
}

function mergeStems(lists: RelatedStems[]): RelatedStems {
  return {
    synonyms: lists.flatMap(({ synonyms }) => synonyms),
    opposites: lists.flatMap(({ opposites }) => opposites),
  };
}

/** Tags are unreliable in a faulty sentence, so every base form counts. */
function listLemmas({ lemma, normal, partOfSpeech }: TaggedWord): string[] {
  const baseForms = listBaseForms(normal)
    .filter((form) => form.partOfSpeech !== 'adjective' || /ADJ|ADV/.test(partOfSpeech))
    .map((form) => form.lemma);
  return [...new Set([lemma, normal, ...baseForms.filter((form) => findLexiconEntry(form))])];
}

function isContentWord({ lemma, normal, partOfSpeech }: TaggedWord): boolean {
  const { framing, particles } = GRADING_WORDS;
  return (
    CONTENT_TAGS.includes(partOfSpeech) &&
    !particles.has(normal) &&
    !framing.has(lemma) &&
    !framing.has(normal)
  );
}

/** Returns the terms that `firstWord` opens, whole (`get rid of`) or split (`put it off`). */
function listTermsFrom(
  thesaurus: Thesaurus,
  firstWord: TaggedWord,
  nextWords: TaggedWord[],
): MultiWordTerm[] {
  const lemmas = new Set([
    firstWord.lemma,
    firstWord.normal,
    firstWord.entry?.verbLemma ?? firstWord.lemma,
  ]);
  return [...lemmas].flatMap((lemma) =>
    nextWords.flatMap((lastWord, index) => {
      const otherWords = nextWords.slice(0, index + 1);
      const wholeTerm = `${lemma} ${joinWords(otherWords)}`;
      if (thesaurus.isMultiWordTerm(wholeTerm)) {
        return { term: wholeTerm, words: [firstWord, ...otherWords] };
      }
      const splitTerm = `${lemma} ${lastWord.lemma}`;
      return thesaurus.isListedTerm(splitTerm)
        ? { term: splitTerm, words: [firstWord, lastWord] }
        : [];
    }),
  );
}
