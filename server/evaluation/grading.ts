import { z } from 'zod';

import type { GameItem } from '../src/features/games/items/game-item';
import { createChecker } from '../src/language/checker/checker';
import { matchAnswer } from '../src/language/grading/match-answer';
import { createRewriteGrader } from '../src/language/grading/rewrite-grader';
import { TONES } from '../src/language/grading/rewrite-task';
import { drawSample } from './draw-sample';
import { readJsonLines } from './json-lines';
import { loadRewriteItems } from './rewrite-items';

const USAGE = `Usage: eval:grading ANSWERS_JSONL
       eval:grading sample COUNT SEED
Each line of ANSWERS_JSONL is {prompt, answer, isValid, kind}, with the prompt's targetTone if it has one.`;

const answerSchema = z.object({
  prompt: z.string(),
  targetTone: z.enum(TONES).nullish(),
  answer: z.string(),
  isValid: z.boolean(),
  kind: z.string(),
});

type LabeledAnswer = z.infer<typeof answerSchema>;

const itemsBySource = loadRewriteItems();

/** Prints `count` prompts, taking the sources in turn. The same `seed` gives the same prompts. */
function printSample(count: number, seed: string): void {
  const getKey = ({ game, prompt }: GameItem): string => `${game} ${prompt}`;
  const sample = [...itemsBySource.values()]
    .flatMap((items) =>
      drawSample(items, { count, seed, getKey }).map((item, rank) => ({ item, rank })),
    )
    .sort((first, second) => first.rank - second.rank)
    .slice(0, count)
    .map(({ item }) => item);
  // Shuffled, so that a writer who alternates kinds of answer does not pair a kind with a source.
  for (const item of drawSample(sample, { count, seed: `${seed} order`, getKey })) {
    const { game, prompt, situation, targetTone } = item;
    console.log(JSON.stringify({ game, prompt, instruction: situation, targetTone }));
  }
}

function findItem({ prompt, targetTone }: LabeledAnswer): { source: string; task: GameItem } {
  for (const [source, items] of itemsBySource) {
    const task = items.find(
      (item) => item.prompt === prompt && (!targetTone || item.targetTone === targetTone),
    );
    if (task) {
      return { source, task };
    }
  }
  throw new Error(`No game item has the prompt ${prompt}`);
}

/** Prints each answer that is not graded as labeled, and then the counts of each group. */
async function printAgreement(dataPath: string): Promise<void> {
  const gradeRewrite = createRewriteGrader(await createChecker());
  const results: { group: string; isGradedAsLabeled: boolean }[] = [];
  for (const labeledAnswer of readJsonLines(dataPath, answerSchema)) {
    const { prompt, answer, isValid, kind } = labeledAnswer;
    const { source, task } = findItem(labeledAnswer);
    const { isCorrect, reason } = await gradeRewrite({ task, answer });
    const label = isValid ? 'valid' : 'wrong';
    const listing = matchAnswer(task, answer)?.isCorrect ? 'in' : 'not in';
    const detail = isValid ? `${listing} the accepted list` : kind;
    for (const group of [label, `${label}, ${detail}`, `${label}, source ${source}`]) {
      results.push({ group, isGradedAsLabeled: isCorrect === isValid });
    }
    if (isCorrect !== isValid) {
      console.log(`${label}, ${detail}: ${prompt} → ${answer} (${reason ?? 'accepted'})`);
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
}

const [command, count, seed] = process.argv.slice(2);
if (command === 'sample' && Number(count) > 0 && seed) {
  printSample(Number(count), seed);
} else if (command && command !== 'sample') {
  await printAgreement(command);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
