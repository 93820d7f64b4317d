import { capitalizeText, isCapitalized } from '../text/letter-case';
import { type PartOfSpeech, type Token, tokenizeText } from '../text/tokenize';
import { correctTags } from './correct-tags';

/** A token, or a whole hyphenated compound, with what is needed to rebuild the sentence. */
export interface Word {
  text: string;
  normal: string;
  lemma: string;
  partOfSpeech: PartOfSpeech;
  hasSpaceBefore: boolean;
  isQuoted: boolean;
  /** Inside brackets or quotation marks, the marks included, or the comma of `May 3, 2010`. */
  isNested: boolean;
}

const OPENING_BRACKETS = ['(', '['];
const CLOSING_BRACKETS = [')', ']'];
const QUOTATION_MARK = /^["“”'‘’]$/;
const DASH = /^(?:[—–]|--?)$/;

export function parseWords(text: string): Word[] {
  let bracketDepth = 0;
  let quotationDepth = 0;
  return correctTags(mergeCompounds(tokenizeText(text), text)).map((token) => {
    const isQuotationMark = QUOTATION_MARK.test(token.text);
    const opensQuotation = isQuotationMark && /^[\s(—]?$/.test(text.charAt(token.start - 1));
    quotationDepth += Number(opensQuotation);
    bracketDepth += Number(OPENING_BRACKETS.includes(token.text));
    const word: Word = {
      text: token.text,
      normal: token.normal,
      lemma: token.lemma,
      partOfSpeech: token.partOfSpeech,
      hasSpaceBefore: /\s/.test(text.charAt(token.start - 1)),
      isQuoted: quotationDepth > 0,
      isNested: quotationDepth > 0 || bracketDepth > 0 || isDateComma(token, text),
    };
    quotationDepth -= Number(quotationDepth > 0 && isQuotationMark && !opensQuotation);
    bracketDepth -= Number(bracketDepth > 0 && CLOSING_BRACKETS.includes(token.text));
    return word;
  });
}

function isDateComma({ text: mark, start }: Token, text: string): boolean {
  return (
    mark === ',' &&
    /\p{Lu}\p{Ll}+\.? \d\d?$/u.test(text.slice(0, start)) &&
    /^, \d{4}\b/.test(text.slice(start))
  );
}

/** Merges `well-known` and `and/or` into one token each, so that no rule edits a part of them. */
function mergeCompounds(tokens: Token[], text: string): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = mergedTokens.at(-1);
    const seam = text.slice(Math.max(0, token.start - 2), token.start + 2);
    if (previous?.end === token.start && /[\p{L}\d][-–/][\p{L}\d]/u.test(seam)) {
      const compound = text.slice(previous.start, token.end);
      const normal = compound.toLowerCase();
      const partOfSpeech = hasTag(token, 'NOUN', 'PROPN', 'NUM') ? token.partOfSpeech : 'ADJ';
      mergedTokens.pop();
      mergedTokens.push({
        ...previous,
        text: compound,
        end: token.end,
        normal,
        lemma: normal,
        partOfSpeech,
      });
    } else {
      mergedTokens.push(token);
    }
  }
  return mergedTokens;
}

export function joinWords(words: Word[]): string {
  return words
    .map((word) => (word.hasSpaceBefore ? ` ${word.text}` : word.text))
    .join('')
    .trim();
}

/** Joins the phrases of a new sentence, any of which may be empty. */
export function joinParts(...parts: string[]): string {
  return parts.filter(Boolean).join(' ');
}

export function hasTag(
  word: Pick<Word, 'partOfSpeech'> | undefined,
  ...tags: PartOfSpeech[]
): boolean {
  return word !== undefined && tags.includes(word.partOfSpeech);
}

export function isOneOf(word: Word | undefined, normals: readonly string[]): boolean {
  return word !== undefined && normals.includes(word.normal);
}

export function containsAny(words: Word[], normals: readonly string[]): boolean {
  return words.some((word) => isOneOf(word, normals));
}

export function startsWithPhrase(words: Word[], phrase: string): boolean {
  return phrase.split(' ').every((normal, index) => words[index]?.normal === normal);
}

export function isComma(word: Word | undefined): boolean {
  return word?.text === ',' && !word.isNested;
}

export function isDash(word: Word | undefined): boolean {
  return word !== undefined && DASH.test(word.text) && !word.isNested;
}

export function hasCapital(word: Word | undefined): boolean {
  return word !== undefined && isCapitalized(word.text);
}

/** Returns the index of the nearest word before `index` that is not an adverb or `not`, or -1. */
export function findPreviousIndex(words: Word[], index: number): number {
  return words.slice(0, index).findLastIndex((word) => !isAdverbial(word));
}

export function isAdverbial(word: Word): boolean {
  return hasTag(word, 'ADV') || word.normal === 'not';
}

/** Upper-cases the first letter, unless the word has capitals of its own, as `mRNA` has. */
export function startSentence(text: string): string {
  return /^\p{Ll}+\p{Lu}/u.test(text) ? text : capitalizeText(text);
}

/** Joins `words` for use inside a sentence: only a name or `I` keeps its initial capital. */
export function embedWords(words: Word[]): string {
  const text = joinWords(words);
  const keepsCapital = hasTag(words[0], 'PROPN') || !/^(?:A\b|\p{Lu}\p{Ll})/u.test(text);
  return keepsCapital ? text : text.charAt(0).toLowerCase() + text.slice(1);
}

/** Undoes the capital of `part`, a new sentence made from `sourceWords`, unless it starts a name. */
export function embedPart(part: string, sourceWords: Word[]): string {
  const words = parseWords(part);
  const index = sourceWords.findLastIndex((word) => word.text === words[0]?.text);
  if (index === -1) {
    return part.charAt(0).toLowerCase() + part.slice(1);
  }
  return index === 0 ? embedWords(words) : part;
}

export function isVerbal(word: Word | undefined): boolean {
  return hasTag(word, 'VERB', 'AUX');
}

export function isGerund(word: Word | undefined): boolean {
  return isVerbal(word) && word?.normal.endsWith('ing') === true && word.normal !== word.lemma;
}
