import { countWords } from '@offcuff/domain';

import { type BoundaryRule, splitAtBoundary, type SplitRule } from './splits/boundaries';
import { splitFinalAppositive, splitFinalExamples, splitFinalParticiple, splitFinalRelative } from './splits/final-modifiers';
import { splitJuxtaposedClause, splitLeadingClause, splitLinkedClause } from './splits/linked-clauses';
import { hasFinalAttribution, splitSecondReport } from './splits/reported-speech';
import { splitSecondPredicate } from './splits/shared-subject';
import { splitLeadingParticiple, splitSubjectAside } from './splits/subject-asides';
import { capitalizeText, parseWords } from './words';

const MIN_SPLIT_WORD_COUNT = 12;

const CLAUSE_RULES: BoundaryRule[] = [splitJuxtaposedClause, splitLinkedClause, splitSecondReport];
const PHRASE_RULES: BoundaryRule[] = [
  splitSecondPredicate,
  splitFinalRelative,
  splitFinalParticiple,
  splitFinalExamples,
  splitFinalAppositive,
];

/** In order of precedence: a rule may assume that the larger structures above it are absent. */
const SPLIT_RULES: SplitRule[] = [
  splitLeadingClause,
  (words) => splitAtBoundary(words, CLAUSE_RULES),
  splitSubjectAside,
  splitLeadingParticiple,
  (words) => splitAtBoundary(words, PHRASE_RULES),
];

/** Divides `statement` into shorter ones. Neither it nor the results have final punctuation. */
export function splitClauses(statement: string): string[] {
  const wordCount = countWords(statement);
  const words = parseWords(statement);
  if (wordCount < MIN_SPLIT_WORD_COUNT || hasFinalAttribution(words)) {
    return [statement];
  }
  for (const rule of SPLIT_RULES) {
    const parts = rule(words);
    if (parts?.every((part) => countWords(part) < wordCount)) {
      return parts.flatMap((part) => splitClauses(capitalizeText(part.trim())));
    }
  }
  return [statement];
}
