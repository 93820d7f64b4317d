import type { Checker } from '../checker/checker';
import type { CheckerItem } from '../checker/checker-item';
import { isMeaningKept } from './compare-meaning';
import { hasSlip } from './find-slip';
import { GRADING_WORDS } from './grading-words';
import { matchAnswer } from './match-answer';
import { containsWords, normalizeAnswer } from './normalize-answer';
import { hasWrongNounForm } from './noun-forms';
import { parseSentence } from './parse-sentence';
import { CORRECT_VERDICT, createRefusal, type RewriteTask, type Verdict } from './rewrite-task';
import { Thesaurus } from './thesaurus';
import { hasWrongVerbForm } from './verb-forms';

/** Case and punctuation do not count, and formal wording is not a mistake. */
const IGNORED_PATTERNS = new Set([
  'capitalLetter',
  'spacing',
  'missingComma',
  'extraComma',
  'commaSplice',
  'questionMark',
  'wordiness',
  'datedPhrase',
]);
const OPPOSITE_TONES = { formal: 'casual', casual: 'formal' } as const;

type RewriteGrader = (input: { task: RewriteTask; answer: string }) => Promise<Verdict>;

/** Returns a grader that needs no language model. Grading blocks the calling thread. */
export function createRewriteGrader(checker: Pick<Checker, 'checkText'>): RewriteGrader {
  const thesaurus = new Thesaurus();

  return async ({ task, answer }) => {
    const verdict = matchAnswer(task, answer);
    if (verdict) {
      return verdict;
    }
    const reason =
      describeRemainingFault(task, answer) ??
      (await findNewMistake(checker, task, answer))?.message ??
      describeDeparture(thesaurus, task, answer);
    return reason ? createRefusal(reason) : CORRECT_VERDICT;
  };
}

function describeRemainingFault(task: RewriteTask, answer: string): string | null {
  const { faults, acceptedAnswers, targetTone } = task;
  const isUnacceptable = (words: string): boolean =>
    (containsWords(answer, words) || containsSplitVerb(answer, words)) &&
    !acceptedAnswers.some((acceptedAnswer) => containsWords(acceptedAnswer, words));

  if (!targetTone) {
    const fault = faults.find(isUnacceptable) ?? findUntouchedWord(task, answer);
    return fault ? `“${fault}” still needs to change.` : null;
  }
  const wrongTone = OPPOSITE_TONES[targetTone];
  const marker = [...faults, ...GRADING_WORDS[wrongTone]].find(isUnacceptable);
  return marker ? `“${marker}” sounds too ${wrongTone} here.` : null;
}

/** Returns whether `words` are a verb and a particle that `answer` splits: `mix the terms up`. */
function containsSplitVerb(answer: string, words: string): boolean {
  const [verb = '', particle = '', ...otherWords] = normalizeAnswer(words).split(' ');
  return (
    otherWords.length === 0 &&
    GRADING_WORDS.particles.has(particle) &&
    [verb, particle].every((word) => containsWords(answer, word))
  );
}

/** Returns a word that every accepted answer removes, if `answer` keeps it and adds no new word. */
function findUntouchedWord(
  { prompt, acceptedAnswers }: RewriteTask,
  answer: string,
): string | undefined {
  const acceptedText = acceptedAnswers.join(' ');
  const listWordsNotIn = (text: string, otherText: string): string[] =>
    normalizeAnswer(text)
      .split(' ')
      .filter((word) => !GRADING_WORDS.grammar.has(word) && !containsWords(otherText, word));
  const isInAnswer = (word: string): boolean => containsWords(answer, word);

  const removedWords = listWordsNotIn(prompt, acceptedText);
  const addsNothing = listWordsNotIn(answer, prompt).length === 0;
  return addsNothing && removedWords.every(isInAnswer) ? removedWords[0] : undefined;
}

/** A rule that also fires on an accepted answer is not held against the learner. */
async function findNewMistake(
  checker: Pick<Checker, 'checkText'>,
  { acceptedAnswers }: RewriteTask,
  answer: string,
): Promise<CheckerItem | undefined> {
  const acceptedText = acceptedAnswers.join('\n');
  const knownItems = await checker.checkText({ text: acceptedText, mode: 'writing' });
  const items = await checker.checkText({ text: answer, mode: 'writing' });
  return items.find(({ patternId, ruleId, start, end }) =>
    patternId === 'spelling'
      ? !containsWords(acceptedText, answer.slice(start, end))
      : !IGNORED_PATTERNS.has(patternId) && !knownItems.some((item) => item.ruleId === ruleId),
  );
}

function describeDeparture(thesaurus: Thesaurus, task: RewriteTask, answer: string): string | null {
  const parsedAnswer = parseSentence(thesaurus, answer);
  const acceptedAnswers = task.acceptedAnswers.map((text) => parseSentence(thesaurus, text));
  if (!isMeaningKept(parsedAnswer, [parseSentence(thesaurus, task.prompt), ...acceptedAnswers])) {
    return 'We’re not sure that this keeps the meaning. Compare it with the example.';
  }
  if (hasWrongVerbForm(parsedAnswer, acceptedAnswers)) {
    return 'One of the verbs seems to be in the wrong form.';
  }
  if (hasWrongNounForm(parsedAnswer, acceptedAnswers)) {
    return 'Check your nouns: an article or a plural seems to be wrong.';
  }
  return hasSlip(task, parsedAnswer, acceptedAnswers)
    ? 'A small word seems to be missing or in the wrong form.'
    : null;
}
