import { countWords } from '@offcuff/domain';

import { conjugateVerb } from '../text/inflection';
import { splitSentences } from '../text/split-sentences';
import type { Token } from '../text/tokenize';
import { getZipfFrequency } from '../text/word-frequency';
import { findAffirmedCues, findCues } from './cues';
import type { DialogueContent, Signal } from './dialogue-content';
import { findQuestionForm, findQuestionTopic } from './questions';
import { isWord, tokenizeWords } from './tokenize-words';

const MIN_ENGLISH_ZIPF = 3;
const MIN_ENGLISH_WORD_RATIO = 0.4;
/** Transcripts and quick typing often lack the question mark. */
const QUESTION_OPENING =
  /^(?:(?:what|where|when|why|how|who) (?:do|does|did|is|are|would|will|can|about)|(?:do|did|are|have|would|could|can) you)\b/i;
/** Bounds the time that one turn takes. Only the last question is answered. */
const MAX_QUESTION_COUNT = 5;
const CONCRETE_TAGS = ['NOUN', 'PROPN', 'NUM'];
const TAGS_BEFORE_PAST_VERB = ['PRON', 'NOUN', 'PROPN'];

export interface Answer {
  tokens: Token[];
  /** The sentences in which the learner asks nothing. */
  statementTokens: Token[];
  statementWordCount: number;
  /** The learner's last question. Empty if there is none. */
  questionTokens: Token[];
  isIntelligible: boolean;
  /** True if a statement names a thing, a person or a number: `ok` and `it is good` do not. */
  isConcrete: boolean;
  /** True if a statement tells of something that happened. */
  isNarrative: boolean;
  hasFigure: boolean;
  /** Searches the whole turn. */
  hasSignal(signal: Signal): boolean;
  /** Searches the statements only. */
  statesSignal(signal: Signal): boolean;
}

export function analyzeAnswer(content: DialogueContent, text: string): Answer {
  const tokens = tokenizeWords(text);
  const questions = findQuestions(content, text, tokens);
  const askedTokens = new Set(questions.flat());
  const statementTokens = tokens.filter((token) => !askedTokens.has(token));
  const containsSignal = (someTokens: Token[], signal: Signal): boolean => {
    const { cues, ignoresNegation } = content.signals[signal];
    return (ignoresNegation ? findCues : findAffirmedCues)(someTokens, cues).length > 0;
  };

  return {
    tokens,
    statementTokens,
    statementWordCount: questions.reduce(
      (count, question) => count - countWords(text.slice(question[0]?.start, question.at(-1)?.end)),
      countWords(text),
    ),
    questionTokens: questions.at(-1) ?? [],
    isIntelligible: isMostlyEnglish(tokens),
    isConcrete: statementTokens.some(
      ({ partOfSpeech, lemma }) =>
        CONCRETE_TAGS.includes(partOfSpeech) && !content.vocabulary.emptyNouns.includes(lemma),
    ),
    isNarrative: hasPastVerb(statementTokens) || containsSignal(statementTokens, 'example'),
    hasFigure: statementTokens.some(isFigure),
    hasSignal: (signal) => containsSignal(tokens, signal),
    statesSignal: (signal) => containsSignal(statementTokens, signal),
  };
}

/** `one` is more often a pronoun than a number. */
export function isFigure({ partOfSpeech, normal }: Token): boolean {
  return partOfSpeech === 'NUM' && normal !== 'one';
}

/** Leaves out a rhetorical question: one of no known form or topic, after which the learner goes on. */
function findQuestions(content: DialogueContent, text: string, tokens: Token[]): Token[][] {
  return splitSentences(text)
    .filter((sentence) => isQuestion(sentence.text))
    .slice(-MAX_QUESTION_COUNT)
    .map(({ start, end }) => tokens.filter((token) => start <= token.start && token.start < end))
    .map((sentenceTokens) => removeLeadingStatement(content, sentenceTokens))
    .filter(
      (question) =>
        question.at(-1) === tokens.at(-1) ||
        findQuestionForm(content, question) !== undefined ||
        findQuestionTopic(content, question) !== undefined,
    );
}

function isQuestion(sentence: string): boolean {
  return sentence.endsWith('?') || (QUESTION_OPENING.test(sentence) && !/[.!]$/.test(sentence));
}

/** Returns `and you?` for `I live in Porto, and you?`, whose first clause answers the persona. */
function removeLeadingStatement(content: DialogueContent, sentenceTokens: Token[]): Token[] {
  const lastClause = sentenceTokens.slice(
    sentenceTokens.findLastIndex(({ normal }) => normal === ',') + 1,
  );
  return findQuestionForm(content, lastClause) ? lastClause : sentenceTokens;
}

/** The verb must follow its subject, because `I am interested` has the same form. */
function hasPastVerb(tokens: Token[]): boolean {
  const words = tokens.filter(({ partOfSpeech }) => partOfSpeech !== 'ADV');
  return words.some(
    ({ normal, lemma }, index) =>
      TAGS_BEFORE_PAST_VERB.includes(words[index - 1]?.partOfSpeech ?? '') &&
      normal !== lemma &&
      normal === conjugateVerb(lemma).past,
  );
}

/** Capitalized Latin words and numbers count as English, because a name is a valid answer. */
function isMostlyEnglish(tokens: Token[]): boolean {
  const words = tokens.filter(isWord);
  const englishWords = words.filter(
    ({ text, normal }) => /^[A-Z\d]/.test(text) || getZipfFrequency(normal) >= MIN_ENGLISH_ZIPF,
  );
  return englishWords.length > words.length * MIN_ENGLISH_WORD_RATIO;
}
