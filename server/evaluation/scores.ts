import { FEEDBACK_CATEGORIES } from '@offcuff/domain';
import { z } from 'zod';

import { createChecker } from '../src/language/checker/checker';
import type { DraftScores } from '../src/language/checker/scores/calculate-scores';
import { calculateMean } from '../src/speech/statistics';
import { readJsonLines } from './json-lines';

// Usage: eval:scores LEARNER_JSONL EDITED_JSONL, with one `{text}` record a line.

type Scores = DraftScores['scores'];

const recordSchema = z.object({ text: z.string() });
const checker = await createChecker();

async function scoreFile(dataPath = ''): Promise<Scores[]> {
  const scores: Scores[] = [];
  for (const { text: body } of readJsonLines(dataPath, recordSchema)) {
    scores.push((await checker.checkDraft({ body, type: 'prompt', audience: null })).scores);
  }
  return scores;
}

/** `auc` is the share of pairs in which the edited text scores higher; a tie counts as half. */
function compareScores(learnerScores: number[], editedScores: number[]): Record<string, string> {
  const outcomes = learnerScores.flatMap((learnerScore) =>
    editedScores.map((editedScore) => (Math.sign(editedScore - learnerScore) + 1) / 2),
  );
  return {
    learnerMean: calculateMean(learnerScores).toFixed(0),
    editedMean: calculateMean(editedScores).toFixed(0),
    auc: calculateMean(outcomes).toFixed(2),
  };
}

const learnerTexts = await scoreFile(process.argv[2]);
const editedTexts = await scoreFile(process.argv[3]);

console.table(
  FEEDBACK_CATEGORIES.map((category) => ({
    category,
    ...compareScores(
      learnerTexts.map((scores) => scores[category]),
      editedTexts.map((scores) => scores[category]),
    ),
  })),
);
