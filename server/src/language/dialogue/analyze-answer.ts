import { countWords } from '@offcuff/domain';

import { splitSentences } from '../text/split-sentences';
import type { Token } from '../text/tokenize';
import { getZipfFrequency } from '../text/word-frequency';
import { type CueMatch, findAffirmedCues, findCues } from './cues';
import type { DialogueContent, Signal } from './dialogue-content';
import { tokenizeWords } from './tokenize-words';

const MIN_ENGLISH_ZIPF = 3;
const MIN_ENGLISH_WORD_RATIO = 0.4;
/** Transcripts and quick typing often lack the question mark. */
const QUESTION_OPENING =
  /^(?:(?:what|where|when|why|how|who) (?:do|does|did|is|are|would|will|can|about)|(?:do|did|are|have|would|could|can) you)\b/i;

export interface Answer {
  tokens: Token[];
  /** Words outside the learner's own questions. */
  statementWordCount: number;
  /** The sentences in which the learner asks something. Empty if there are none. */
  questionTokens: Token[];
  isIntelligible: boolean;
  hasFigure: boolean;
  hasSignal(signal: Signal): boolean;
  endsWithSignal(signal: Signal): boolean;
}

export function analyzeAnswer(content: DialogueContent, text: string): Answer {
  const tokens = tokenizeWords(text);
  const questions = splitSentences(text).filter((sentence) => isQuestion(sentence.text));
  const questionWordCount = countWords(questions.map((question) => question.text).join(' '));
  const lastWordIndex = tokens.findLastIndex(isWord);
  const findSignal = (signal: Signal): CueMatch[] =>
    findAffirmedCues(tokens, content.signals[signal].cues);
  return {
    tokens,
    statementWordCount: countWords(text) - questionWordCount,
    questionTokens: tokens.filter((token) =>
      questions.some(({ start, end }) => start <= token.start && token.start < end),
    ),
    isIntelligible: isMostlyEnglish(tokens),
    hasFigure: tokens.some(
      ({ partOfSpeech, normal }) => partOfSpeech === 'NUM' && normal !== 'one',
    ),
    hasSignal: (signal) => findSignal(signal).length > 0,
    endsWithSignal: (signal) => findSignal(signal).some(({ endIndex }) => endIndex > lastWordIndex),
  };
}

export function findQuestionTopic(content: DialogueContent, tokens: Token[]): string | undefined {
  return content.topics.find(({ cues }) => findCues(tokens, cues).length > 0)?.topic;
}

function isWord({ text }: Token): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

function isQuestion(sentence: string): boolean {
  return sentence.endsWith('?') || (QUESTION_OPENING.test(sentence) && !/[.!]$/.test(sentence));
}

/** Capitalized Latin words and numbers count as English, because a name is a valid answer. */
function isMostlyEnglish(tokens: Token[]): boolean {
  const words = tokens.filter(isWord);
  const englishWords = words.filter(
    ({ text, normal }) => /^[A-Z\d]/.test(text) || getZipfFrequency(normal) >= MIN_ENGLISH_ZIPF,
  );
  return englishWords.length > words.length * MIN_ENGLISH_WORD_RATIO;
}
