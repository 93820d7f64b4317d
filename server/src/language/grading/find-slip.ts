import { diffArrays } from 'diff';

import type { Token } from '../text/tokenize';
import { GRADING_WORDS } from './grading-words';
import { containsWords } from './normalize-answer';
import { listLemmas, listWordPairs, type ParsedSentence } from './parse-sentence';
import type { RewriteTask } from './rewrite-task';

/** An answer that differs from an accepted one by more words is worded in its own way. */
const MAX_CHANGED_WORD_COUNT = 4;
const MIN_SCRAMBLED_WORD_COUNT = 4;
const MIN_KEPT_PAIR_SHARE = 0.4;
const NUMBER_ENDINGS: [ending: RegExp, plain: string][] = [
  [/ (?:am|is|are)$/, ' be'],
  [/ was$/, ' were'],
  [/ has$/, ' have'],
  [/ does$/, ' do'],
  [/(?<=\w{3})s$/, ''],
];

interface Edit {
  /** The unchanged words since the previous edit. */
  precedingWords: string[];
  removed: Token[];
  added: Token[];
}

/**
 * Returns whether `answer` nearly copies an accepted answer, but with a slip of grammar or with its
 * words scrambled. The checker misses many of these, because it has no model sentence.
 */
export function hasSlip(
  task: RewriteTask,
  answer: ParsedSentence,
  acceptedAnswers: ParsedSentence[],
): boolean {
  return hasAgreementSlip(answer, acceptedAnswers) || isFaultyCopy(task, answer, acceptedAnswers);
}

/** Returns whether a pair of words differs from an accepted pair only in number: `four module`. */
function hasAgreementSlip(answer: ParsedSentence, acceptedAnswers: ParsedSentence[]): boolean {
  const acceptedPairs = acceptedAnswers.flatMap(listWordPairs);
  return listWordPairs(answer)
    .filter((_, index) => mustAgree(answer.tokens[index], answer.tokens[index + 1]))
    .filter((pair) => !acceptedPairs.includes(pair))
    .some((pair) => acceptedPairs.map(removeNumber).includes(removeNumber(pair)));
}

/** After `here` or `there`, a verb agrees with the noun that follows, which may have changed. */
function mustAgree(first: Token | undefined, second: Token | undefined): boolean {
  const isVerb = second?.partOfSpeech === 'VERB' || second?.partOfSpeech === 'AUX';
  return first?.partOfSpeech === 'NUM' || (isVerb && !/^t?here$/.test(first?.normal ?? ''));
}

function removeNumber(pair: string): string {
  return NUMBER_ENDINGS.reduce((text, [ending, plain]) => text.replace(ending, plain), pair);
}

function isFaultyCopy(
  task: RewriteTask,
  answer: ParsedSentence,
  acceptedAnswers: ParsedSentence[],
): boolean {
  const [closestEdits = []] = acceptedAnswers
    .map(({ tokens }) => listEdits(tokens, answer.tokens))
    .sort((first, second) => countChangedWords(first) - countChangedWords(second));
  if (countChangedWords(closestEdits) > MAX_CHANGED_WORD_COUNT) {
    return isScrambled(task, answer);
  }
  const acceptedPairs = acceptedAnswers.flatMap(listWordPairs);
  if (listWordPairs(answer).every((pair) => acceptedPairs.includes(pair))) {
    return false;
  }
  // Edits one word apart may belong together: `allows you to export`, `lets you export`.
  const followsClosely = (index: number): boolean =>
    index > 0 && closestEdits[index]?.precedingWords.length === 1;
  return closestEdits
    .filter((_, index) => !followsClosely(index) && !followsClosely(index + 1))
    .some((edit) => isSlip(task, edit));
}

function listEdits(expectedTokens: Token[], actualTokens: Token[]): Edit[] {
  const changes = diffArrays(expectedTokens, actualTokens, {
    comparator: (first, second) => first.normal === second.normal,
  });
  let edit: Edit = { precedingWords: [], removed: [], added: [] };
  const edits = [edit];
  for (const { value: tokens, added, removed } of changes) {
    if (added || removed) {
      edit[added ? 'added' : 'removed'].push(...tokens);
    } else {
      edit = { precedingWords: tokens.map(({ text }) => text), removed: [], added: [] };
      edits.push(edit);
    }
  }
  return edits.filter(({ removed, added }) => removed.length + added.length > 0);
}

function countChangedWords(edits: Edit[]): number {
  return edits.flatMap(({ removed, added }) => [...removed, ...added]).length;
}

function isSlip(task: RewriteTask, edit: Edit): boolean {
  const changedTokens = [...edit.removed, ...edit.added];
  if (changedTokens.length === 1) {
    const addsArticle = edit.added.some(({ partOfSpeech }) => partOfSpeech === 'DET');
    return !addsArticle && changedTokens.every(({ normal }) => GRADING_WORDS.grammar.has(normal));
  }
  return isFormChange(edit) || isWrongCorrection(task, edit);
}

/** An infinitive's `to` is part of its form: `decided to renew`, `decided renewing`. */
function isFormChange({ removed, added }: Edit): boolean {
  const [removedLemmas = [], addedLemmas = []] = [removed, added].map((tokens) => {
    const words = tokens.filter(({ normal }) => normal !== 'to');
    return words.length === 1 ? words.flatMap(listLemmas) : [];
  });
  return removedLemmas.some((lemma) => addedLemmas.includes(lemma));
}

/** Returns whether the preposition that fixes the fault was replaced by yet another. */
function isWrongCorrection(
  { prompt, targetTone }: RewriteTask,
  { precedingWords, removed, added }: Edit,
): boolean {
  const previousWord = precedingWords.at(-1) ?? '';
  const isOnePreposition = (tokens: Token[]): boolean =>
    tokens.length === 1 && tokens.every(({ partOfSpeech }) => partOfSpeech === 'ADP');
  return (
    targetTone === null &&
    isOnePreposition(removed) &&
    isOnePreposition(added) &&
    containsWords(prompt, previousWord) &&
    ![...removed, ...added].some(({ text }) => containsWords(prompt, `${previousWord} ${text}`))
  );
}

function isScrambled({ acceptedAnswers }: RewriteTask, answer: ParsedSentence): boolean {
  const isAccepted = (words: string): boolean =>
    acceptedAnswers.some((acceptedAnswer) => containsWords(acceptedAnswer, words));
  const pairs = listWordPairs(answer);
  return (
    answer.tokens.length >= MIN_SCRAMBLED_WORD_COUNT &&
    answer.tokens.every(({ text }) => isAccepted(text)) &&
    pairs.filter(isAccepted).length < pairs.length * MIN_KEPT_PAIR_SHARE
  );
}
