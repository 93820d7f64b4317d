import { z } from 'zod';

import { loadItemBank } from '../src/features/games/items/item-bank';
import { createChecker } from '../src/language/checker/checker';
import { matchAnswer } from '../src/language/grading/match-answer';
import { createRewriteGrader } from '../src/language/grading/rewrite-grader';
import { readJsonLines } from './json-lines';

// Usage: eval:grading ANSWERS_JSONL, with one `{prompt, answer, isValid, kind}` record a line.

const recordSchema = z.object({
  prompt: z.string(),
  answer: z.string(),
  isValid: z.boolean(),
  kind: z.string(),
});

const records = readJsonLines(process.argv[2] ?? '', recordSchema);
const { items, itemsByPackId } = loadItemBank();
const bankItems = [items, ...itemsByPackId.values()].flat();
const gradeRewrite = createRewriteGrader(await createChecker());

const results: { group: string; isGradedAsLabeled: boolean }[] = [];
for (const { prompt, answer, isValid, kind } of records) {
  const task = bankItems.find((item) => item.prompt === prompt);
  if (!task) {
    throw new Error(`No game item has the prompt ${prompt}`);
  }
  const { isCorrect, reason } = await gradeRewrite({ task, answer });
  const isListed = matchAnswer(task, answer)?.isCorrect === true;
  const group = isValid
    ? `valid, ${isListed ? 'in' : 'not in'} the accepted list`
    : `wrong, ${kind}`;
  results.push({ group, isGradedAsLabeled: isCorrect === isValid });
  if (isCorrect !== isValid) {
    console.log(`${group}: ${prompt} → ${answer} (${reason ?? 'accepted'})`);
  }
}

console.table(
  [...new Set(results.map(({ group }) => group))].sort().map((group) => {
    const groupResults = results.filter((result) => result.group === group);
    return {
      group,
      answerCount: groupResults.length,
      gradedAsLabeledCount: groupResults.filter((result) => result.isGradedAsLabeled).length,
    };
  }),
);
