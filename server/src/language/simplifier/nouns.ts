import type { Clause } from './clauses';
import { GRAMMAR } from './grammar';
import { hasTag, isOneOf, type Word } from './words';

const PERSON_SUFFIX = /(?:[eo]r|ist|ian|ess|man|wright|poet|ect)$/;
const ABSTRACT_NOUN_SUFFIX = /.{3}(?:[st]ion|ment|ness|ity|ism|ogy|[ae]nce)$/;
const APOSTROPHE = /^['’]$/;

/** Returns `subject` up to its first postmodifier: `the old bridge` in `the old bridge at Avon`. */
export function getHeadPhrase(subject: Word[]): Word[] {
  const endIndex = subject.findIndex(
    (word, index) =>
      index > 0 &&
      ((hasTag(word, 'ADP', 'PUNCT', 'PRON', 'SCONJ') && !APOSTROPHE.test(word.text)) ||
        isOneOf(word, ['to', 'that', 'which']) ||
        (hasTag(word, 'VERB') && hasTag(subject[index - 1], 'NOUN', 'PROPN'))),
  );
  return endIndex === -1 ? subject : subject.slice(0, endIndex);
}

/** Returns `river` for `Avon is a long river in Wales`, and undefined for any other kind of clause. */
export function findComplementHead({ predicate, verb }: Clause): Word | undefined {
  const complement = predicate.slice(predicate.indexOf(verb) + 1);
  const isClassifying = isOneOf(verb, ['is', 'was']) && isOneOf(complement[0], ['a', 'an']);
  const head = getHeadPhrase(complement).at(-1);
  return isClassifying && hasTag(head, 'NOUN') ? head : undefined;
}

/** True if `word` probably names a person: `painter`, `chemist`, `friend`. */
export function isPersonNoun(word: Word | undefined): boolean {
  return (
    isOneOf(word, GRAMMAR.personNouns) ||
    (PERSON_SUFFIX.test(word?.normal ?? '') && !isOneOf(word, GRAMMAR.inanimateNouns))
  );
}

export function isAbstractNoun(word: Word | undefined): boolean {
  return hasTag(word, 'NOUN') && ABSTRACT_NOUN_SUFFIX.test(word?.normal ?? '');
}

/** True if `word` is known to name a thing or a place. */
export function isThingNoun(word: Word | undefined): boolean {
  return isOneOf(word, GRAMMAR.inanimateNouns) || isOneOf(word, GRAMMAR.placeNouns);
}
