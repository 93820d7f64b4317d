import { getVerbForms, isPlural } from '../../checker/words/word-features';
import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import type { Clause } from '../sentence/clauses';
import { isNoun, isVerb, joinWords, type Word } from '../sentence/word';

type GrammaticalNumber = 'singular' | 'plural';

const PLURAL_PRONOUN = /^(?:you|we|they)$/;
const SINGULAR_PRONOUN = /^(?:he|she)$/;
const BEFORE_SUBJECT =
  /^(?:but|so|that|because|as|if|when|although|since|why|how|think|hope|believe|know|afraid|sure)$/;

/** Refuses a verb that disagrees with a simple subject: `you needs`, `the contract define`. */
export function checkAgreement({ answer, acceptedAnswers }: Comparison): string | null {
  const acceptedWords = acceptedAnswers.flatMap(({ words }) => words);
  const verb = answer.clauses
    .filter((clause) => hasDisagreement(clause, answer.words))
    .map(({ auxiliaries, verb, subject }) => ({ subject, verb: auxiliaries[0] ?? verb }))
    .filter(
      ({ subject, verb }) => !joinWords(acceptedWords).includes(joinWords([...subject, verb])),
    )
    .find(
      // The tagger takes some nouns for verbs, so after a noun an accepted answer must confirm it.
      ({ subject, verb }) =>
        !subject.some(isNoun) ||
        verb.partOfSpeech === 'AUX' ||
        acceptedWords.some((word) => word.lemma === verb.lemma && isVerb(word)),
    )?.verb;
  return verb ? `“${verb.text}” doesn’t seem to match its subject.` : null;
}

function hasDisagreement({ verb, auxiliaries, subject }: Clause, words: Word[]): boolean {
  const finiteVerb = auxiliaries[0] ?? verb;
  const head = subject.at(-1);
  const subjectNumber = head && getSubjectNumber(head, words.slice(0, words.indexOf(head)));
  const verbNumber = getVerbNumber(finiteVerb);
  return Boolean(subjectNumber && verbNumber && subjectNumber !== verbNumber);
}

/** Returns null unless the noun's phrase opens a clause, since it may be an object or a part of one. */
function getSubjectNumber(head: Word, previousWords: Word[]): GrammaticalNumber | null {
  if (!isNoun(head)) {
    const isObject = head.normal === 'you' && previousWords.at(-1)?.partOfSpeech === 'ADP';
    if (PLURAL_PRONOUN.test(head.normal) && !isObject) {
      return 'plural';
    }
    return SINGULAR_PRONOUN.test(head.normal) ? 'singular' : null;
  }
  const opener = previousWords.findLast(
    ({ partOfSpeech, normal }) =>
      BEFORE_SUBJECT.test(normal) || !/DET|ADJ|NOUN|NUM/.test(partOfSpeech),
  );
  const opensClause = !opener || BEFORE_SUBJECT.test(opener.normal);
  if (!opensClause || !head.entry || GRADING_WORDS.collectiveNouns.has(head.normal)) {
    return null;
  }
  return isPlural(head) ? 'plural' : 'singular';
}

function getVerbNumber(verb: Word): GrammaticalNumber | null {
  const verbForms = getVerbForms(verb);
  if (verbForms.includes('thirdPerson') || verb.normal === 'was') {
    return 'singular';
  }
  const isPresent =
    verbForms.includes('base') && !verbForms.includes('past') && verb.lemma !== 'be';
  const isModal = GRADING_WORDS.modals.has(verb.normal);
  return verb.normal === 'are' || (isPresent && !isModal) ? 'plural' : null;
}
