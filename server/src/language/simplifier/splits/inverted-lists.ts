import { conjugateVerb } from '../../text/inflection';
import { GRAMMAR } from '../grammar';
import {
  hasCapital,
  hasTag,
  isGerund,
  isOneOf,
  isVerbal,
  joinWords,
  parseWords,
  type Word,
} from '../words';

const MIN_PERSON_COUNT = 3;

/** `Joining the club were A, B and C` becomes `Several people joined the club. They were A, B and C.` */
export function splitInvertedList(words: Word[]): string[] | null {
  // With its capital, the participle is tagged as a name.
  const participle = parseWords(`they were ${words[0]?.normal}`).at(-1);
  const verbIndex = words.findIndex((word) => isOneOf(word, ['were']));
  const complement = words.slice(1, Math.max(0, verbIndex));
  const list = words.slice(verbIndex + 1);
  if (participle === undefined || !isGerund(participle) || complement.length === 0) {
    return null;
  }
  const isSimpleComplement = !complement.some(
    (word) => isVerbal(word) || hasTag(word, 'PUNCT', 'CCONJ'),
  );
  return isSimpleComplement && isListOfPeople(list)
    ? [
        `several people ${conjugateVerb(participle.lemma).past} ${joinWords(complement)}`,
        `they were ${joinWords(list)}`,
      ]
    : null;
}

/** Only a title or an initial shows that the names are those of people, not of firms. */
function isListOfPeople(words: Word[]): boolean {
  const personCount = words.filter(
    (word) => /^\p{Lu}\.$/u.test(word.text) || isOneOf(word, GRAMMAR.personTitles),
  ).length;
  return (
    personCount >= MIN_PERSON_COUNT &&
    words.every((word) => hasCapital(word) || hasTag(word, 'PUNCT', 'CCONJ'))
  );
}
