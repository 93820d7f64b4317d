import type { FeedbackCategory } from '@offcuff/domain';

import type { DraftText } from '../structure/draft-outline';
import { SCORE_FACTORS, type ScoreEvidence } from './score-factors';
import { measureTextFeatures } from './text-features';

export interface DraftScores {
  /** Integers from 0 to 100. */
  scores: Record<FeedbackCategory, number>;
  /** One to four sentences for the learner: the item count, then the largest other losses. */
  scoreReasons: Record<FeedbackCategory, string[]>;
}

interface CategoryScore {
  score: number;
  reasons: string[];
}

const MAX_SCORE = 100;
const MAX_FACTOR_REASONS = 3;
const MIN_REPORTED_LOSS = 0.02;

/** The fraction of a score that one item costs in a text of `REFERENCE_WORD_COUNT` words. */
const ITEM_LOSSES: Record<FeedbackCategory, number> = {
  grammar: 0.1,
  wordChoice: 0.11,
  tone: 0.17,
  structure: 0.13,
};
const REFERENCE_WORD_COUNT = 100;
// Keeps one item from dominating the score of a very short text.
const MIN_EFFECTIVE_WORD_COUNT = 70;

const CATEGORY_NAMES: Record<FeedbackCategory, string> = {
  grammar: 'grammar',
  wordChoice: 'word choice',
  tone: 'tone',
  structure: 'structure',
};

/** Scores `draft` from its feedback `items` and its measured features. See docs/scores.md. */
export function calculateScores(
  draft: DraftText,
  items: { category: FeedbackCategory }[],
): DraftScores {
  const itemCounts = mapCategories(
    (category) => items.filter((item) => item.category === category).length,
  );
  const features = measureTextFeatures(draft);
  const evidence: ScoreEvidence = {
    ...features,
    type: draft.type,
    audience: draft.audience,
    errorRatio: (itemCounts.grammar + itemCounts.wordChoice) / Math.max(1, features.wordCount),
  };
  const results = mapCategories((category) =>
    scoreCategory(category, itemCounts[category], evidence),
  );
  return {
    scores: mapCategories((category) => results[category].score),
    scoreReasons: mapCategories((category) => results[category].reasons),
  };
}

function scoreCategory(
  category: FeedbackCategory,
  itemCount: number,
  evidence: ScoreEvidence,
): CategoryScore {
  const effectiveWordCount = Math.max(evidence.wordCount, MIN_EFFECTIVE_WORD_COUNT);
  const itemDensity = (itemCount * REFERENCE_WORD_COUNT) / effectiveWordCount;
  const itemScore = MAX_SCORE * (1 - ITEM_LOSSES[category]) ** itemDensity;
  const losses = SCORE_FACTORS.map(({ measureSeverity, weights, reason }) => ({
    fraction: measureSeverity(evidence) * (weights[category] ?? 0),
    reason,
  }));
  const factorReasons = losses
    .filter(({ fraction }) => fraction >= MIN_REPORTED_LOSS)
    .sort((first, second) => second.fraction - first.fraction)
    .slice(0, MAX_FACTOR_REASONS)
    .map(({ reason }) => reason);
  return {
    score: Math.round(losses.reduce((score, { fraction }) => score * (1 - fraction), itemScore)),
    reasons: [describeItemCount(category, itemCount, evidence.wordCount), ...factorReasons],
  };
}

function describeItemCount(
  category: FeedbackCategory,
  itemCount: number,
  wordCount: number,
): string {
  const quantity = itemCount === 0 ? 'No' : itemCount;
  const noun = itemCount === 1 ? 'suggestion' : 'suggestions';
  return `${quantity} ${CATEGORY_NAMES[category]} ${noun} in ${wordCount} words.`;
}

function mapCategories<Value>(
  getValue: (category: FeedbackCategory) => Value,
): Record<FeedbackCategory, Value> {
  return {
    grammar: getValue('grammar'),
    wordChoice: getValue('wordChoice'),
    tone: getValue('tone'),
    structure: getValue('structure'),
  };
}
