import { GRAMMAR } from './grammar';
import { countFiniteVerbs, isPastForm } from './verbs';
import { containsAny, hasTag, isComma, isGerund, isOneOf, type Word } from './words';

/** Skips the introductory phrases: `However, in 1990, the…`, and `In 1990 the…`. */
export function findSubjectIndex(words: Word[]): number {
  const openerLength = measureOpener(words);
  return openerLength === 0 ? 0 : openerLength + findSubjectIndex(words.slice(openerLength));
}

function measureOpener(words: Word[]): number {
  const [first, second] = words;
  if (startsWithQuantity(words)) {
    return 0;
  }
  const isAdverb =
    hasTag(first, 'ADV', 'CCONJ') && !isOneOf(first, [...GRAMMAR.subordinators, 'there']);
  if (
    (isAdverb || isOneOf(first, ['today'])) &&
    (hasTag(first, 'CCONJ') || hasTag(second, 'ADP', 'SCONJ') || canStartSubject(second)) &&
    !isComma(second)
  ) {
    return 1;
  }
  const commaIndex = words.findIndex(isComma);
  const firstPhrase = commaIndex === -1 ? words : words.slice(0, commaIndex);
  if (
    hasTag(first, 'ADP') &&
    !isOneOf(first, GRAMMAR.clausePrepositions) &&
    countFiniteVerbs(firstPhrase) > 0
  ) {
    return Math.max(
      0,
      firstPhrase.findIndex((word, index) => startsSecondNounPhrase(word, firstPhrase[index - 1])),
    );
  }
  if (
    isGerund(first) &&
    countFiniteVerbs(firstPhrase) > 0 &&
    !containsAny(firstPhrase, GRAMMAR.subordinators)
  ) {
    return 0;
  }
  const isTimePhrase = isYear(first)
    ? commaIndex === 1
    : commaIndex === 2 && isOneOf(second, GRAMMAR.timeUnits);
  return isTimePhrase || startsWithInterval(words) || canStartOpener(first) ? commaIndex + 1 : 0;
}

function startsSecondNounPhrase(word: Word, previous: Word | undefined): boolean {
  const isPronounOrArticle = isOneOf(word, [
    ...GRAMMAR.subjectPronouns,
    'the',
    'a',
    'this',
    'these',
    'there',
  ]);
  return (
    (isPronounOrArticle && hasTag(previous, 'NOUN', 'PROPN', 'NUM')) ||
    (isYear(previous) && canStartSubject(word)) ||
    (isOneOf(previous, GRAMMAR.timeUnits) && hasTag(word, 'PROPN'))
  );
}

/** `Over 50 people` is a subject, whereas `Around 1990` and `Over 50 years,` are openers. */
export function startsWithQuantity([first, second, third]: Word[]): boolean {
  return (
    isOneOf(first, ['over', 'about', 'around']) &&
    hasTag(second, 'NUM') &&
    !isYear(second) &&
    hasTag(third, 'NOUN', 'NUM', 'SYM') &&
    !isOneOf(third, GRAMMAR.timeUnits)
  );
}

/** `Two days after…` and `A few weeks before…` */
export function startsWithInterval(words: Word[]): boolean {
  const unitIndex = words.findIndex(
    (word) => !hasTag(word, 'NUM') && !isOneOf(word, ['a', 'few', 'several', 'just']),
  );
  return (
    unitIndex > 0 &&
    isOneOf(words[unitIndex], GRAMMAR.timeUnits) &&
    isOneOf(words[unitIndex + 1], ['after', 'before'])
  );
}

export function isYear(word: Word | undefined): boolean {
  return /^\d{4}$/.test(word?.text ?? '');
}

function canStartOpener(word: Word | undefined): boolean {
  return (
    (hasTag(word, 'ADP', 'SCONJ', 'ADV', 'PART', 'CCONJ') &&
      !isOneOf(word, ['there', 'how', 'why', 'that'])) ||
    isOneOf(word, ['due', 'prior', 'today', 'yesterday']) ||
    (word !== undefined && hasTag(word, 'VERB') && (isGerund(word) || isPastForm(word)))
  );
}

export function canStartSubject(word: Word | undefined): boolean {
  return (
    (hasTag(word, 'DET', 'PRON', 'NOUN', 'PROPN', 'ADJ', 'NUM') || isOneOf(word, ['there'])) &&
    !isOneOf(word, [...GRAMMAR.subordinators, 'such', 'due'])
  );
}
