import { getClassShare } from '../../checker/words/lexicon';
import { getVerbForms } from '../../checker/words/word-features';
import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import { isVerb, joinWords, type Word } from '../sentence/word';

/** `I` is a subject anywhere. The others are certain to be one only when they open the sentence. */
const OPENING_SUBJECT = /^(?:we|they|he|she|it|there|you)$/;
/** A word that is often a noun may be an object: `need help`. */
const MIN_VERB_SHARE = 0.75;
const NEVER_AFTER_SUBJECT = ['DET', 'ADP', 'ADJ', 'NUM'];

/** Refuses a subject with no verb (`I still waiting`), and an infinitive with no `to` (`try go`). */
export function checkMissingVerb({
  answer,
  answerText,
  acceptedAnswers,
}: Comparison): string | null {
  const acceptedText = joinWords(acceptedAnswers.flatMap(({ words }) => words));
  const words = answer.words.filter(({ partOfSpeech }) => partOfSpeech !== 'ADV');
  const wordAfterGap = words.find((nextWord, index) => {
    const [word, previousWord] = words.slice(0, index).reverse();
    return (
      word !== undefined &&
      !answerText.toLowerCase().includes(`${word.normal},`) &&
      (lacksBe(word, previousWord, nextWord) || lacksTo(word, nextWord)) &&
      !acceptedText.includes(joinWords([word, nextWord]))
    );
  });
  return wordAfterGap ? `A small word seems to be missing before “${wordAfterGap.text}”.` : null;
}

function lacksBe(word: Word, previousWord: Word | undefined, nextWord: Word): boolean {
  const isSubject = previousWord
    ? word.normal === 'i' &&
      !isVerb(previousWord) &&
      previousWord.normal !== 'not' &&
      !endsPair(previousWord, nextWord)
    : OPENING_SUBJECT.test(word.normal) || word.normal === 'i';
  const isQuantifier = /^(?:all|both|each|two)$/.test(nextWord.normal);
  return (
    isSubject &&
    !isQuantifier &&
    (NEVER_AFTER_SUBJECT.includes(nextWord.partOfSpeech) ||
      nextWord.normal === 'not' ||
      getVerbForms(nextWord).includes('gerund'))
  );
}

/** `I` may end a pair of people that is not a subject: `a call with Ana and I on Monday`. */
function endsPair(previousWord: Word, nextWord: Word): boolean {
  return previousWord.normal === 'and' && !getVerbForms(nextWord).includes('gerund');
}

function lacksTo(word: Word, nextWord: Word): boolean {
  return (
    GRADING_WORDS.beforeInfinitive.has(word.lemma) &&
    word.partOfSpeech !== 'NOUN' &&
    nextWord.partOfSpeech === 'VERB' &&
    getVerbForms(nextWord).includes('base') &&
    getClassShare(nextWord.entry, 'VERB') >= MIN_VERB_SHARE
  );
}
