import { countWords } from '@offcuff/domain';

import { GRAMMAR } from './grammar';
import { hasFinalAttribution } from './scope';
import { splitFinalAdverbial, splitFinalComment, splitLeadingAdverbial } from './splits/adverbials';
import { type BoundaryRule, splitAtBoundary, type SplitRule } from './splits/boundaries';
import { splitCorrelative } from './splits/correlatives';
import { splitFinalAppositive, splitFinalExamples, splitFinalList } from './splits/final-asides';
import { splitFinalRelative } from './splits/final-relatives';
import { splitFinding } from './splits/findings';
import {
  splitInnerClause,
  splitInnerExamples,
  splitInnerList,
  splitNameAside,
  splitNounAside,
  splitSubjectAside,
} from './splits/inner-asides';
import {
  splitCommaSplice,
  splitJuxtaposedClause,
  splitLeadingClause,
  splitLeadingConcession,
  splitLinkedClause,
} from './splits/linked-clauses';
import {
  splitAbsolutePhrase,
  splitEarlierAction,
  splitFinalParticiple,
  splitFinalPastParticiple,
  splitLinkedParticiple,
  splitLeadingParticiple,
} from './splits/participles';
import { splitReport, splitSecondReport, splitSource } from './splits/reported-speech';
import { splitClassification, splitIndefiniteModifier } from './splits/restrictive-modifiers';
import {
  splitSecondInfinitive,
  splitSecondPredicate,
  splitVerbSeries,
} from './splits/shared-subject';
import {
  embedPart,
  isComma,
  isOneOf,
  joinWords,
  parseWords,
  startSentence,
  type Word,
} from './words';

const MIN_SPLIT_WORD_COUNT = 9;

const CLAUSE_RULES: BoundaryRule[] = [
  splitJuxtaposedClause,
  splitCommaSplice,
  splitLinkedClause,
  splitSecondReport,
];
const PHRASE_RULES: BoundaryRule[] = [
  splitSecondPredicate,
  splitSecondInfinitive,
  splitVerbSeries,
  splitFinalRelative,
  splitFinalParticiple,
  splitFinalExamples,
  splitFinalAppositive,
  splitAbsolutePhrase,
  splitLinkedParticiple,
  splitFinalComment,
  splitFinalList,
  splitClassification,
  splitFinalPastParticiple,
  splitIndefiniteModifier,
];

/** These keep every part of a claim attributed to its source. */
const ATTRIBUTION_RULES: SplitRule[] = [
  (words) => splitSource(words, splitClauses),
  (words) => splitReport(words, splitClauses),
];

/** In order of precedence: a rule may assume that the larger structures above it are absent. */
const SPLIT_RULES: SplitRule[] = [
  ...ATTRIBUTION_RULES,
  splitLeadingClause,
  splitLeadingConcession,
  splitCorrelative,
  (words) => splitAtBoundary(words, CLAUSE_RULES),
  splitSubjectAside,
  splitNameAside,
  splitLeadingParticiple,
  splitEarlierAction,
  splitInnerExamples,
  splitNounAside,
  splitInnerClause,
  splitInnerList,
  splitLeadingAdverbial,
  splitAfterConnective,
  (words) => splitAtBoundary(words, PHRASE_RULES),
  splitFinding,
  (words) => splitAtBoundary(words, [splitFinalAdverbial]),
];

/** Divides `statement` into shorter ones. Neither it nor the results have final punctuation. */
export function splitClauses(statement: string): string[] {
  const wordCount = countWords(statement);
  const words = parseWords(statement);
  if (wordCount < MIN_SPLIT_WORD_COUNT) {
    return [statement];
  }
  for (const rule of hasFinalAttribution(words) ? ATTRIBUTION_RULES : SPLIT_RULES) {
    const parts = rule(words);
    if (parts?.every((part) => countWords(part) < wordCount)) {
      return parts.flatMap((part) => splitClauses(startSentence(part.trim())));
    }
  }
  return [statement];
}

/** Splits the opener of `However, by doing B, A`, and keeps `However,` in front of `A`. */
function splitAfterConnective(words: Word[]): string[] | null {
  const connective = words.slice(0, isComma(words[1]) ? 2 : 1);
  const rest = words.slice(connective.length);
  const parts = isOneOf(words[0], GRAMMAR.connectives)
    ? (splitSource(rest, splitClauses) ?? splitLeadingAdverbial(rest))
    : null;
  const [firstPart, ...otherParts] = parts ?? [];
  return firstPart === undefined
    ? null
    : [`${joinWords(connective)} ${embedPart(firstPart, words)}`, ...otherParts];
}
