import { countWords } from '@offcuff/domain';

import { hasFinalAttribution } from './scope';
import {
  splitFinalCircumstance,
  splitFinalMeans,
  splitFinalPurpose,
  splitLeadingPurpose,
} from './splits/adverbials';
import { type BoundaryRule, splitAtBoundary, type SplitRule } from './splits/boundaries';
import {
  splitFinalAppositive,
  splitFinalExamples,
  splitFinalRelative,
} from './splits/final-asides';
import { splitInnerExamples, splitObjectAside, splitSubjectAside } from './splits/inner-asides';
import {
  splitJuxtaposedClause,
  splitLeadingClause,
  splitLinkedClause,
} from './splits/linked-clauses';
import {
  splitAbsolutePhrase,
  splitEarlierAction,
  splitFinalParticiple,
  splitFinalPastParticiple,
  splitLaterAction,
  splitLeadingParticiple,
} from './splits/participles';
import { splitFinding, splitSecondReport } from './splits/reported-speech';
import { splitClassification, splitIndefiniteModifier } from './splits/restrictive-modifiers';
import { splitSecondPredicate } from './splits/shared-subject';
import { parseWords, startSentence } from './words';

const MIN_SPLIT_WORD_COUNT = 9;

const CLAUSE_RULES: BoundaryRule[] = [splitJuxtaposedClause, splitLinkedClause, splitSecondReport];
const PHRASE_RULES: BoundaryRule[] = [
  splitSecondPredicate,
  splitFinalRelative,
  splitFinalParticiple,
  splitFinalExamples,
  splitFinalAppositive,
  splitAbsolutePhrase,
  splitLaterAction,
  splitClassification,
  splitFinalPastParticiple,
  splitIndefiniteModifier,
];
const ADVERBIAL_RULES: BoundaryRule[] = [
  splitFinalCircumstance,
  splitFinalMeans,
  splitFinalPurpose,
];

/** In order of precedence: a rule may assume that the larger structures above it are absent. */
const SPLIT_RULES: SplitRule[] = [
  splitLeadingClause,
  (words) => splitAtBoundary(words, CLAUSE_RULES),
  splitSubjectAside,
  splitLeadingParticiple,
  splitEarlierAction,
  splitInnerExamples,
  splitObjectAside,
  (words) => splitAtBoundary(words, PHRASE_RULES),
  splitLeadingPurpose,
  splitFinding,
  (words) => splitAtBoundary(words, ADVERBIAL_RULES),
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
      return parts.flatMap((part) => splitClauses(startSentence(part.trim())));
    }
  }
  return [statement];
}
