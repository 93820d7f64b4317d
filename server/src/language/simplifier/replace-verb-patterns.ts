import { conjugateVerb, type VerbForms } from '../text/inflection';
import { isPastForm } from './clauses';
import { GRAMMAR } from './grammar';
import {
  containsAny,
  findPreviousIndex,
  hasCapital,
  hasTag,
  isGerund,
  isOneOf,
  joinWords,
  parseWords,
  type Word,
} from './words';

const MAX_OBJECT_WORD_COUNT = 6;

/** `It enables us to pay` becomes `It lets us pay`: the plain verb needs no link after its object. */
export function replaceVerbPattern(statement: string): string {
  const words = parseWords(statement);
  return words.map((_, index) => rewriteAt(words, index)).find(Boolean) ?? statement;
}

function rewriteAt(words: Word[], index: number): string | null {
  const verb = words[index];
  const pattern = GRAMMAR.verbPatterns.find(({ verbs }) => verbs.includes(verb?.lemma ?? ''));
  if (
    verb === undefined ||
    pattern === undefined ||
    !hasTag(verb, 'VERB') ||
    verb.isQuoted ||
    hasCapital(verb)
  ) {
    return null;
  }
  const after = words.slice(index + 1);
  const linkIndex = after.findIndex((word) => word.normal === pattern.link);
  const object = after.slice(0, Math.max(0, linkIndex));
  const complement = after.slice(linkIndex + 1);
  const previous = words[findPreviousIndex(words, index)];
  const isPassive = isPastForm(verb) && previous?.lemma === 'be';
  if (isPassive || !isShortObject(object) || !isComplement(complement, pattern.link)) {
    return null;
  }
  const text = conjugateVerb(pattern.plainVerb)[getVerbForm(verb, previous)];
  return joinWords([...words.slice(0, index), { ...verb, text }, ...object, ...complement]);
}

function isShortObject(words: Word[]): boolean {
  return (
    words.length <= MAX_OBJECT_WORD_COUNT &&
    hasTag(words.at(-1), 'NOUN', 'PROPN', 'PRON') &&
    words.every((word) => hasTag(word, 'DET', 'ADJ', 'NOUN', 'PROPN', 'PRON', 'NUM')) &&
    !words.some((word) => GRAMMAR.infinitiveHeads.includes(word.lemma)) &&
    !containsAny(words, GRAMMAR.linkedNouns)
  );
}

/** A repeated link (`to pay and to leave`) would be left behind, and `made it be` is clumsy. */
function isComplement(words: Word[], link: string): boolean {
  const repeatsLink = words.some(
    (word, index) => word.normal === link && hasTag(words[index - 1], 'CCONJ', 'PUNCT'),
  );
  const [first] = words;
  const hasExpectedTag =
    link === 'to'
      ? hasTag(first, 'VERB') && first?.normal === first?.lemma
      : hasTag(first, 'DET', 'NOUN', 'ADJ');
  return hasExpectedTag && !repeatsLink;
}

function getVerbForm(verb: Word, previous: Word | undefined): keyof VerbForms {
  if (isGerund(verb)) {
    return 'gerund';
  }
  if (isPastForm(verb)) {
    return isOneOf(previous, ['has', 'have', 'had', 'having']) ? 'participle' : 'past';
  }
  return verb.normal === verb.lemma ? 'base' : 'thirdPerson';
}
