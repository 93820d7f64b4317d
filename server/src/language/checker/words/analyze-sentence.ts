import { isCapitalized } from '../../text/letter-case';
import { type PartOfSpeech, type Token, tokenizeText } from '../../text/tokenize';
import { findLexiconEntry, isPlausibleAs, type LexiconEntry, type OpenClass } from './lexicon';

export interface Word extends Token {
  lowercase: string;
  entry: LexiconEntry | undefined;
  /** Capitalized for a reason other than opening the sentence. */
  isName: boolean;
}

export const SENTENCE_START = '^';
export const SENTENCE_END = '$';

const OPEN_CLASSES: OpenClass[] = ['NOUN', 'VERB', 'ADJ', 'ADV'];
/** Rarer words at the start of a sentence are left as names. */
const MIN_COMMON_WORD_WEIGHT = 3;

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
    return { ...word, partOfSpeech: correctTag(word, tokens[index + 1]) };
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

/** The tagger was trained on correct text, so the lexicon overrules its implausible tags. */
function correctTag(word: Word, nextToken: Token | undefined): PartOfSpeech {
  const { entry, partOfSpeech } = word;
  if (!entry || word.isName) {
    return partOfSpeech;
  }
  const commonestClass = OPEN_CLASSES.reduce((best, candidate) =>
    entry.weights[candidate] > entry.weights[best] ? candidate : best,
  );
  if (partOfSpeech === 'PROPN') {
    const isCommonWord =
      !isCapitalized(word.text) ||
      (entry.weights[commonestClass] >= MIN_COMMON_WORD_WEIGHT &&
        !isCapitalized(nextToken?.text ?? ''));
    return isCommonWord ? commonestClass : partOfSpeech;
  }
  const isImplausible =
    (partOfSpeech === 'VERB' && !isPlausibleAs(entry, 'VERB')) ||
    (partOfSpeech === 'NOUN' && entry.weights.NOUN === 0 && !word.lowercase.endsWith('ing'));
  return isImplausible ? commonestClass : partOfSpeech;
}
