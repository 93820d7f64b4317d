import type { Phrase } from './phrase-entries';
import { tokenizePhraseText, type PhraseToken } from './phrase-tokens';
import {
  ADVERBIAL_PARTICLES,
  ARTICLES,
  OBJECT_PLACEHOLDERS,
  POSSESSIVES,
  PREPOSITIONAL_PARTICLES,
  REFLEXIVES,
} from './word-classes';

export interface WordElement {
  type: 'word';
  text: string;
  isInflectable: boolean;
}

export type SlotElement =
  { type: 'object'; isOptional: boolean } | { type: 'possessive' | 'reflexive' | 'modifiers' };

export type PatternElement = WordElement | SlotElement;

export interface PhrasePattern {
  /** Never starts with a slot. */
  elements: PatternElement[];
  /** A verb is not matched after an article or across a hyphen: `a follow-up` is a noun. */
  isVerb: boolean;
  isIntransitive: boolean;
}

/** With fewer words, a missing object makes a different phrase: `run it by me`, `run by me`. */
const MIN_WORD_COUNT_FOR_OPTIONAL_OBJECT = 3;

export function compilePhrasePattern(phrase: Phrase): PhrasePattern {
  const isVerb = phrase.partOfSpeech === 'verb';
  const isVerbCollocation = isVerb && phrase.kind === 'collocation';
  const inflectsEveryWord = isVerbCollocation || phrase.partOfSpeech === 'noun';
  const isInflectable = (index: number): boolean => inflectsEveryWord || (isVerb && index === 0);
  const elements = parseElements(phrase.term, isInflectable);
  const { isIntransitive } = phrase;

  if (phrase.isSeparable) {
    return { elements: insertOptionalObject(elements), isVerb, isIntransitive };
  }
  return {
    elements: isVerbCollocation ? insertModifiers(elements) : elements,
    isVerb,
    isIntransitive,
  };
}

/** Compiles a term of unknown grammar: every word inflects, and a verb and particle may split. */
export function compileTermPattern(term: string): PhrasePattern {
  const elements = parseElements(term.replace(/^to (?=\S+ )/, ''), () => true);
  const isSeparable = elements.length === 2 && isParticle(elements[1]);
  return {
    elements: isSeparable ? insertOptionalObject(elements) : elements,
    isVerb: false,
    isIntransitive: false,
  };
}

export function listPatternWords({ elements }: PhrasePattern): string[] {
  return elements.filter(isWordElement).map((element) => element.text);
}

function isWordElement(element: PatternElement): element is WordElement {
  return element.type === 'word';
}

function isParticle(element: PatternElement | undefined): boolean {
  return (
    element?.type === 'word' &&
    (PREPOSITIONAL_PARTICLES.has(element.text) || ADVERBIAL_PARTICLES.has(element.text))
  );
}

function parseElements(term: string, isInflectable: (index: number) => boolean): PatternElement[] {
  const tokens = tokenizePhraseText(term.replace(/\b(?:some)?(?:one|body)['’]s\b/gi, 'your'));
  const wordCount = tokens.filter((token) => !OBJECT_PLACEHOLDERS.has(token.normal)).length;
  const isObjectOptional = wordCount >= MIN_WORD_COUNT_FOR_OPTIONAL_OBJECT;

  const elements = tokens.map(
    (token, index): PatternElement =>
      parseSlot(token, isObjectOptional) ?? {
        type: 'word',
        text: token.normal,
        isInflectable: isInflectable(index),
      },
  );
  const firstWordIndex = elements.findIndex(isWordElement);
  return firstWordIndex === -1 ? [] : elements.slice(firstWordIndex);
}

function parseSlot({ normal }: PhraseToken, isObjectOptional: boolean): SlotElement | undefined {
  if (OBJECT_PLACEHOLDERS.has(normal)) {
    return { type: 'object', isOptional: isObjectOptional };
  }
  if (POSSESSIVES.has(normal)) {
    return { type: 'possessive' };
  }
  return REFLEXIVES.has(normal) ? { type: 'reflexive' } : undefined;
}

function insertOptionalObject(elements: PatternElement[]): PatternElement[] {
  return elements.toSpliced(1, 0, { type: 'object', isOptional: true });
}

/** Replaces the article after the verb, so `meet a deadline` matches `met our tight deadlines`. */
function insertModifiers(elements: PatternElement[]): PatternElement[] {
  const hasArticle = elements[1]?.type === 'word' && ARTICLES.has(elements[1].text);
  return elements.toSpliced(1, hasArticle ? 1 : 0, { type: 'modifiers' });
}
