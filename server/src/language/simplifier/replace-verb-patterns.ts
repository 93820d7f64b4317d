import { z } from 'zod';

import { readContentFile } from '../../content-files';
import { conjugateVerb, type VerbForms } from '../text/inflection';
import { GRAMMAR } from './grammar';
import { isPastForm } from './verbs';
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

const verbPatternSchema = z.strictObject({
  verbs: z.array(z.string()),
  link: z.string(),
  complement: z.enum(['infinitive', 'gerund', 'noun']),
  plainVerb: z.string(),
  keepsLink: z.boolean(),
  example: z.strictObject({ input: z.string(), output: z.string() }),
  counterExample: z.string(),
});

type VerbPattern = z.infer<typeof verbPatternSchema>;

export const VERB_PATTERNS = readContentFile(
  'simplifier/verb-patterns.yaml',
  z.array(verbPatternSchema),
);

const COMPLEMENT_TESTS = {
  // Only a main verb: `made it be` is clumsy.
  infinitive: (word) => hasTag(word, 'VERB') && word.normal === word.lemma,
  gerund: isGerund,
  noun: (word) => hasTag(word, 'DET', 'NOUN', 'ADJ', 'NUM'),
} satisfies Record<VerbPattern['complement'], (word: Word) => boolean>;

const MAX_OBJECT_WORD_COUNT = 6;
const OPENING_QUOTATION_MARK = /^["“‘]$/;

/** Replaces a verb together with the link after its object: `enables us to pay` becomes `lets us pay`. */
export function replaceVerbPattern(statement: string): string {
  const words = parseWords(statement);
  return words.map((_, index) => rewriteAt(words, index)).find(Boolean) ?? statement;
}

function rewriteAt(words: Word[], index: number): string | null {
  const verb = words[index];
  const pattern = VERB_PATTERNS.find(({ verbs }) => verbs.includes(verb?.lemma ?? ''));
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
  if (
    isPassive ||
    !isShortObject(object) ||
    ownsLink(object, pattern) ||
    !isComplement(complement, pattern)
  ) {
    return null;
  }
  const text = conjugateVerb(pattern.plainVerb)[getVerbForm(verb, previous)];
  const rest = pattern.keepsLink ? after : [...object, ...complement];
  return joinWords([...words.slice(0, index), { ...verb, text }, ...rest]);
}

function isShortObject(words: Word[]): boolean {
  return (
    words.length <= MAX_OBJECT_WORD_COUNT &&
    hasTag(words.at(-1), 'NOUN', 'PROPN', 'PRON') &&
    words.every((word) => hasTag(word, 'DET', 'ADJ', 'NOUN', 'PROPN', 'PRON', 'NUM'))
  );
}

/** The link may belong to a noun of the object: `allowed time to rest`, `provided links with`. */
function ownsLink(object: Word[], { link }: VerbPattern): boolean {
  const ownsInfinitive =
    link === 'to' && object.some((word) => GRAMMAR.infinitiveHeads.includes(word.lemma));
  return ownsInfinitive || containsAny(object, GRAMMAR.linkedNouns);
}

/** A repeated link (`to pay and to leave`) would be left behind when the first one goes. */
function isComplement(words: Word[], { link, complement, keepsLink }: VerbPattern): boolean {
  const repeatsLink = words.some(
    (word, index) =>
      word.normal === link && (complement === 'noun' || hasTag(words[index - 1], 'CCONJ', 'PUNCT')),
  );
  const first = words.find((word) => !OPENING_QUOTATION_MARK.test(word.text));
  return first !== undefined && COMPLEMENT_TESTS[complement](first) && (keepsLink || !repeatsLink);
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
