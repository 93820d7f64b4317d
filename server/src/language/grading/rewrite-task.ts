export const TONES = ['formal', 'casual'] as const;
export type Tone = (typeof TONES)[number];

export interface RewriteTask {
  prompt: string;
  /** The words of `prompt` that are wrong, or in the wrong tone. */
  faults: string[];
  /** The first is shown as the example. */
  acceptedAnswers: [string, ...string[]];
  /** Null when the task is to fix a fault. */
  targetTone: Tone | null;
}

export interface Verdict {
  isCorrect: boolean;
  /** Tells the learner why the answer was refused. */
  reason: string | null;
}

export const CORRECT_VERDICT: Verdict = { isCorrect: true, reason: null };

export function createRefusal(reason: string | null): Verdict {
  return { isCorrect: false, reason };
}
