import type { RewriteTask } from './rewrite-task';
import type { ParsedSentence } from './sentence/parse-sentence';

/** What every check of a rewrite reads. */
export interface Comparison {
  task: RewriteTask;
  answerText: string;
  answer: ParsedSentence;
  prompt: ParsedSentence;
  acceptedAnswers: ParsedSentence[];
  /** The prompt and the accepted answers, which all mean the same. */
  references: ParsedSentence[];
}

/** Returns what to tell the learner if the answer fails the check, and null if it passes. */
export type RewriteCheck = (comparison: Comparison) => string | null;
