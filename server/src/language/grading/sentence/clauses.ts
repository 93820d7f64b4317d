import { getVerbForms } from '../../checker/words/word-features';
import { GRADING_WORDS } from '../grading-words';
import { isNoun, isVerb, type Word } from './word';

export interface Clause {
  verb: Word;
  auxiliaries: Word[];
  /** The head of the subject first. Empty for an imperative, an infinitive or a gerund. */
  subject: Word[];
  /** The words after the verb, up to the next clause. */
  complement: Word[];
  isPassive: boolean;
  isImperative: boolean;
}

const SUBJECT_PRONOUN = /^(?:i|you|we|they|he|she|it)$/;
const CLAUSE_BOUNDARY_TAGS = ['SCONJ', 'CCONJ', 'VERB', 'AUX', 'INTJ'];
const BEFORE_IMPERATIVE = /^(?:please|kindly)$/;

/** Returns one clause for each main verb. It reads word order only, so it can be wrong. */
export function listClauses(words: Word[]): Clause[] {
  const clauses = words.flatMap((word, index) =>
    isMainVerb(word, words.slice(index + 1))
      ? createClause(word, words.slice(0, index), words[index + 1])
      : [],
  );
  return clauses.map((clause, index) => {
    const nextClause = clauses[index + 1];
    const nextWords = nextClause ? [nextClause.verb, ...nextClause.subject] : [];
    const endIndex = Math.min(words.length, ...nextWords.map((word) => words.indexOf(word)));
    return { ...clause, complement: words.slice(words.indexOf(clause.verb) + 1, endIndex) };
  });
}

export function isNominal(word: Word): boolean {
  return isNoun(word) || word.partOfSpeech === 'PRON';
}

function isAuxiliary({ lemma, normal }: Word): boolean {
  return ['be', 'have', 'do'].includes(lemma) || GRADING_WORDS.modals.has(normal);
}

function isAdverbial({ partOfSpeech, normal }: Word): boolean {
  return partOfSpeech === 'ADV' || normal === 'not' || BEFORE_IMPERATIVE.test(normal);
}

function isMainVerb(word: Word, nextWords: Word[]): boolean {
  if (!isVerb(word) || GRADING_WORDS.modals.has(word.normal)) {
    return false;
  }
  const nextWord = nextWords.find(
    (other) => !isAdverbial(other) && !SUBJECT_PRONOUN.test(other.normal),
  );
  return !isAuxiliary(word) || !nextWord || !isVerb(nextWord);
}

function createClause(
  verb: Word,
  previousWords: Word[],
  nextWord: Word | undefined,
): Omit<Clause, 'complement'> {
  const leadingWords = previousWords.filter((word) => !isAdverbial(word));
  const groupIndex = leadingWords.findLastIndex((word) => !isAuxiliary(word)) + 1;
  const subject = findSubject(leadingWords.slice(0, groupIndex));
  const invertedWord = leadingWords[groupIndex - 2];
  const isQuestion =
    invertedWord && isAuxiliary(invertedWord) && SUBJECT_PRONOUN.test(subject[0]?.normal ?? '');
  const auxiliaries = [...(isQuestion ? [invertedWord] : []), ...leadingWords.slice(groupIndex)];
  const verbForms = getVerbForms(verb);
  const passiveMarker = leadingWords.at(-1)?.lemma ?? '';
  const isRequest = groupIndex === 0 || BEFORE_IMPERATIVE.test(previousWords.at(-1)?.normal ?? '');
  return {
    verb,
    auxiliaries,
    subject,
    isPassive:
      verbForms.includes('participle') &&
      (['be', 'get'].includes(passiveMarker) ||
        (nextWord?.normal === 'by' && auxiliaries.length === 0)),
    isImperative:
      isRequest &&
      verb.lemma !== 'thank' &&
      subject.length === 0 &&
      verbForms.includes('base') &&
      auxiliaries.every(({ normal }) => normal === 'do'),
  };
}

/** Returns the nouns of the phrase that ends `words`: `people` and `team` in `people in my team`. */
function findSubject(words: Word[]): Word[] {
  const lastWord = words.at(-1);
  if (!lastWord || !isNominal(lastWord)) {
    return [];
  }
  if (!isNoun(lastWord)) {
    return [lastWord];
  }
  const boundaryIndex = words.findLastIndex(
    (word) => CLAUSE_BOUNDARY_TAGS.includes(word.partOfSpeech) || word.partOfSpeech === 'PRON',
  );
  return words.slice(boundaryIndex + 1).filter(isNoun);
}
