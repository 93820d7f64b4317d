import type { Checker } from '../../checker/checker';
import type { CheckerItem } from '../../checker/checker-item';
import { containsWords } from '../normalize-answer';
import type { RewriteTask } from '../rewrite-task';

export type TextChecker = Pick<Checker, 'checkText'>;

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

/** Returns the checker's first item in `answer` that it does not also find in an accepted answer. */
export async function findNewMistake(
  checker: TextChecker,
  { acceptedAnswers }: RewriteTask,
  answer: string,
): Promise<CheckerItem | undefined> {
  const items = await checker.checkText({ text: answer, mode: 'writing' });
  for (const item of items.filter(({ patternId }) => !IGNORED_PATTERNS.has(patternId))) {
    const words = answer.slice(item.start, item.end);
    const text = acceptedAnswers.filter((accepted) => containsWords(accepted, words)).join('\n');
    const knownItems = await checker.checkText({ text, mode: 'writing' });
    if (!knownItems.some(({ ruleId }) => ruleId === item.ruleId)) {
      return item;
    }
  }
  return undefined;
}
