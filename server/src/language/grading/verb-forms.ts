import { conjugateVerb } from '../text/inflection';
import type { Token } from '../text/tokenize';
import { GRADING_WORDS } from './grading-words';
import { listWordPairs, type ParsedSentence } from './parse-sentence';

const NEVER_BEFORE_BASE_FORM =
  /\b(?:am|is|are|was|were|be|been|have|has|had|would like|for|in|from|about|by)$/;
const SUBJECT_AFTER_AUXILIARY = /(?<=^(?:wh\w+ |how )?\w+) (?:i|you|we|they|he|she|it)$/;
const SKIPPED_WORDS = ['not', 'please', 'kindly', 'just', 'really', 'already', 'also', 'still'];
const CONDITION =
  /(?:^|(\w+) )(?:if|when|unless|until|once|(?<=\w )after|as soon as)(?: \w+){1,2}$/;

/**
 * Returns whether a verb has a form that the words before it rule out. This is stricter than the
 * checker, because `references` show which words are verbs where the tagger would guess.
 */
export function hasWrongVerbForm(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const referenceTokens = references.flatMap(({ tokens }) => tokens);
  const referencePairs = references.flatMap(listWordPairs);
  const tokens = answer.tokens.filter(({ normal }) => !SKIPPED_WORDS.includes(normal));
  return tokens.some((token, index) => {
    const precedingText = tokens
      .slice(0, index)
      .map(({ normal }) => normal)
      .join(' ');
    const isAttested = referencePairs.includes(`${tokens[index - 1]?.text} ${token.text}`);
    const hasWrongForm =
      isInflectedForBase(token, precedingText) ||
      (NEVER_BEFORE_BASE_FORM.test(precedingText) && isBaseForm(token, referenceTokens));
    return (
      (hasWrongForm && !isAttested) || (token.normal === 'will' && endsInCondition(precedingText))
    );
  });
}

/** `did you sent`, `decided to sending`. */
function isInflectedForBase(
  { normal, lemma, partOfSpeech }: Token,
  precedingText: string,
): boolean {
  if (partOfSpeech !== 'VERB' || normal === lemma) {
    return false;
  }
  if (precedingText.endsWith(' to')) {
    return !GRADING_WORDS.beforePrepositionTo.has(precedingText.split(' ').at(-2) ?? '');
  }
  const previousWord = precedingText.replace(SUBJECT_AFTER_AUXILIARY, '').split(' ').at(-1);
  return GRADING_WORDS.auxiliaries.has(previousWord ?? '');
}

/** A token with another tag counts as a verb only if a reference inflects it as one. */
function isBaseForm({ normal, partOfSpeech }: Token, referenceTokens: Token[]): boolean {
  const isVerb = referenceTokens.some(
    (use) =>
      use.lemma === normal &&
      use.partOfSpeech === 'VERB' &&
      (partOfSpeech === 'VERB' || use.normal !== normal),
  );
  return isVerb && !normal.endsWith('ed') && conjugateVerb(normal).participle !== normal;
}

/** Returns whether `text` ends in a condition or time word and its subject: `when the class`. */
function endsInCondition(text: string): boolean {
  const match = CONDITION.exec(text);
  return match !== null && !GRADING_WORDS.beforeQuestion.has(match[1] ?? '');
}
