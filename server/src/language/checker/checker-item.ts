import type { Audience, DraftType, FeedbackCategory, TextSpan } from '@offcuff/domain';

export interface CheckerDraft {
  body: string;
  type: DraftType;
  audience: Audience | null;
}

export interface Phrase {
  term: string;
  definition: string;
}

/** One piece of feedback. Its span is never empty. */
export interface CheckerItem extends TextSpan {
  category: FeedbackCategory;
  message: string;
  /** Replaces the span; an empty string deletes it. Null is advice without a rewrite. */
  suggestion: string | null;
  /** Names the rule that raised the item. */
  ruleId: string;
  /** The stable, learner-facing group that the mistake history counts. */
  patternId: string;
  /** The base form of the correction, where it is worth saving to a wordbook. */
  phrase: Phrase | null;
}
