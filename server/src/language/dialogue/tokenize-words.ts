import { isCapitalized } from '../text/letter-case';
import { type Token, tokenizeText } from '../text/tokenize';

/** `front-end`, `CI/CD`, `R&D`, `Node.js` and `C++`, which the tagger splits. */
const COMPOUND_WORD =
  /(?<![\p{L}\p{N}])\p{L}[\p{L}\p{N}]*(?:(?:[-/&]|\.(?=js\b))[\p{L}\p{N}]+|\+\+|#)+/gu;

/** Tokenizes `text`, keeping each compound as one noun and reading a capitalized verb as a name. */
export function tokenizeWords(text: string): Token[] {
  const compounds = [...text.matchAll(COMPOUND_WORD)].map(createCompoundToken);
  const tokens = tokenizeText(text);
  return tokens.flatMap((token, index): Token[] => {
    const compound = compounds.find(({ start, end }) => start <= token.start && token.end <= end);
    if (compound) {
      return compound.start === token.start ? [compound] : [];
    }

    const followsWord = /[\p{L},]/u.test(tokens[index - 1]?.text ?? '');
    const isName = followsWord && token.partOfSpeech === 'VERB' && isCapitalized(token.text);
    return [isName ? { ...token, partOfSpeech: 'PROPN' } : token];
  });
}

export function isWord({ text }: Token): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

function createCompoundToken({ 0: text, index: start }: RegExpExecArray): Token {
  const normal = text.toLowerCase();
  const partOfSpeech = isCapitalized(text) ? 'PROPN' : 'NOUN';
  return { text, normal, lemma: normal, partOfSpeech, start, end: start + text.length };
}
