import { isCapitalized } from '../../text/letter-case';
import { type Token, tokenizeText } from '../../text/tokenize';
import { correctTag } from './correct-tag';
import { findLexiconEntry, type LexiconEntry } from './lexicon';

export interface Word extends Token {
  lowercase: string;
  entry: LexiconEntry | undefined;
  /** Capitalized for a reason other than opening the sentence. */
  isName: boolean;
}

export const SENTENCE_START = '^';
export const SENTENCE_END = '$';

/** Returns the words of `sentence` between two empty boundary words. */
export function analyzeSentence(sentence: string): Word[] {
  const tokens = joinCompounds(tokenizeText(sentence).flatMap(splitCannot));
  const firstWordIndex = tokens.findIndex(({ text }) => /[\p{L}\p{N}]/u.test(text));
  const words = tokens.map((token, index): Word => {
    const lowercase = token.text.toLowerCase();
    const word = {
      ...token,
      lowercase,
      entry: findLexiconEntry(lowercase) ?? findLexiconEntry(token.normal),
      isName: index !== firstWordIndex && token.text !== 'I' && isCapitalized(token.text),
    };
    return { ...word, partOfSpeech: correctTag(word, tokens[index - 1], tokens[index + 1]) };
  });
  return [
    createBoundary(SENTENCE_START, 0),
    ...words,
    createBoundary(SENTENCE_END, sentence.length),
  ];
}

function createBoundary(normal: string, offset: number): Word {
  return {
    text: '',
    lowercase: '',
    normal,
    lemma: normal,
    start: offset,
    end: offset,
    partOfSpeech: 'SPACE',
    entry: undefined,
    isName: false,
  };
}

function splitCannot(token: Token): Token[] {
  if (token.normal !== 'cannot') {
    return [token];
  }
  const modalText = token.text.slice(0, 'can'.length);
  const middle = token.start + modalText.length;
  return [
    { ...token, text: modalText, normal: 'can', lemma: 'can', end: middle },
    { ...token, text: 'not', normal: 'not', lemma: 'not', start: middle, partOfSpeech: 'PART' },
  ];
}

/** Makes `follow-up` one token, so that no rule reads its parts as separate words. */
function joinCompounds(tokens: Token[]): Token[] {
  const joinedTokens: Token[] = [];
  for (const token of tokens) {
    const [head, hyphen] = joinedTokens.slice(-2);
    const isAttached = head?.end === hyphen?.start && hyphen?.end === token.start;
    if (!head || hyphen?.text !== '-' || !isAttached || token.partOfSpeech === 'PUNCT') {
      joinedTokens.push(token);
      continue;
    }
    const text = `${head.text}-${token.text}`;
    const normal = text.toLowerCase();
    const isNoun = token.partOfSpeech === 'NOUN' || token.partOfSpeech === 'ADP';
    const partOfSpeech = isNoun ? 'NOUN' : 'ADJ';
    const compound = { text, normal, lemma: normal, start: head.start, end: token.end };
    joinedTokens.splice(-2, 2, { ...compound, partOfSpeech });
  }
  return joinedTokens;
}
