import { z } from 'zod';

import { readContentText } from '../../content-files';
import type { LanguageModel } from '../../providers/language-model';
import { CORRECT_VERDICT, createRefusal, type RewriteTask, type Verdict } from './rewrite-task';

const MAX_REASON_LENGTH = 300;
const MAX_OUTPUT_TOKENS = 200;
/** Shorter than the app's request timeout, so that the app gets the failure and offers Retry. */
const TIMEOUT_MILLISECONDS = 12_000;

const instructions = readContentText('prompts/grade-rewrite.md');
const gradeSchema = z.object({ reason: z.string().max(MAX_REASON_LENGTH), isCorrect: z.boolean() });

export async function gradeWithModel(
  languageModel: LanguageModel,
  { prompt, faults, acceptedAnswers, targetTone }: RewriteTask,
  answer: string,
): Promise<Verdict> {
  const { isCorrect, reason } = await languageModel.generateObject({
    taskName: 'grade_rewrite',
    instructions,
    input: { prompt, faults, acceptedAnswers, targetTone, answer },
    outputSchema: gradeSchema,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    timeoutMilliseconds: TIMEOUT_MILLISECONDS,
  });
  return isCorrect ? CORRECT_VERDICT : createRefusal(reason.trim() || null);
}
