import { listBaseForms } from '../dictionary/base-forms';
import { tokenizeText, type Token } from '../text/tokenize';

export interface PhraseToken extends Token {
  /** `normal` and every lemma that it could be a verb or noun inflection of. */
  forms: string[];
  /** Whether a hyphen joins this token to the previous one. */
  isHyphenated: boolean;
}

const HYPHEN = /^[-‐‑]$/;

/** Returns the tokens of `text` without the hyphens inside words, so `long-term` is `long term`. */
export function tokenizePhraseText(text: string): PhraseToken[] {
  const tokens = tokenizeText(normalizePunctuation(text));
  const isInnerHyphen = (index: number): boolean =>
    HYPHEN.test(tokens[index]?.text ?? '') &&
    tokens[index - 1]?.end === tokens[index]?.start &&
    tokens[index + 1]?.start === tokens[index]?.end;

  return tokens.flatMap((token, index) =>
    isInnerHyphen(index)
      ? []
      : { ...token, forms: listForms(token.normal), isHyphenated: isInnerHyphen(index - 1) },
  );
}

/** Keeps every offset. The tagger would read the end of `to fit in.` as an abbreviation. */
function normalizePunctuation(text: string): string {
  return text.replace(/[’ʼ´]/g, "'").replace(/\.(?=["'”)]*$)/, '!');
}

function listForms(word: string): string[] {
  const baseForms = listBaseForms(word).filter(({ partOfSpeech }) => partOfSpeech !== 'adjective');
  return [...new Set([word, ...baseForms.map(({ lemma }) => lemma)])];
}
