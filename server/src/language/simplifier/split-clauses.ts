import { splitFinalRole } from './splits/final-roles';
import { isAuxiliary } from './verbs';
import { countWords } from '@offcuff/domain';

import { hasFinalAttribution } from './scope';
import { splitAbsolutePhrase, splitLeadingAbsolutePhrase } from './splits/absolute-phrases';
import { splitAffiliation } from './splits/affiliations';
import { type BoundaryRule, splitAtBoundary, type SplitRule } from './splits/boundaries';
import { splitClassification } from './splits/classifications';
import { splitAfterConnective } from './splits/connectives';
import { splitCorrelative } from './splits/correlatives';
import { splitFinalExamples, splitInnerExamples } from './splits/examples';
import { splitFinalAdverbial, splitFinalComment } from './splits/final-adverbials';
import { splitFinalAppositive } from './splits/final-appositives';
import {
  splitFinalParticiple,
  splitFinalPastParticiple,
  splitLinkedParticiple,
} from './splits/final-participles';
import { splitFinalRelative } from './splits/final-relatives';
import { splitFinding } from './splits/findings';
import { splitInnerClause, splitNounAside } from './splits/inner-asides';
import { splitInvertedList } from './splits/inverted-lists';
import { splitCommaSplice, splitJuxtaposedClause } from './splits/juxtaposed-clauses';
import { splitLeadingAdverbial } from './splits/leading-adverbials';
import { splitLeadingAppositive } from './splits/leading-appositives';
import { splitLeadingClause, splitLeadingConcession } from './splits/leading-clauses';
import {
  splitEarlierAction,
  splitLeadingParticiple,
  splitSpeechOccasion,
} from './splits/leading-participles';
import { splitLinkedClause } from './splits/linked-clauses';
import { splitFinalList, splitInnerList } from './splits/lists';
import { splitReport, splitSecondReport } from './splits/reported-speech';
import { splitIndefiniteModifier } from './splits/restrictive-modifiers';
import { splitSecondAdjective } from './splits/second-adjectives';
import { splitSecondInfinitive } from './splits/second-infinitives';
import { splitSecondObject } from './splits/second-objects';
import { splitSecondPredicate } from './splits/second-predicates';
import { splitSource } from './splits/sources';
import { splitNameAside, splitSubjectAside } from './splits/subject-asides';
import { splitVerbSeries } from './splits/verb-series';
import { isDash, isOneOf, parseWords, startSentence, type Word } from './words';

const MIN_SPLIT_WORD_COUNT = 9;
const CONTRAST = /^but /i;
/** The openers that refer to the end of the previous sentence, and those that refer to its subject. */
const ENDING_REFERENCE = /^(?:this|these|examples|there,|in it,) /;
const SUBJECT_REFERENCE = /^(?:but |then |so )?(?:it|they) /;

const CLAUSE_RULES: BoundaryRule[] = [
  splitJuxtaposedClause,
  splitCommaSplice,
  splitLinkedClause,
  splitSecondReport,
];
const PHRASE_RULES: BoundaryRule[] = [
  splitSecondPredicate,
  splitSecondInfinitive,
  splitSecondAdjective,
  splitVerbSeries,
  splitFinalRelative,
  splitFinalParticiple,
  splitFinalExamples,
  splitFinalAppositive,
  splitFinalRole,
  splitAbsolutePhrase,
  splitLinkedParticiple,
  splitFinalComment,
  splitFinalList,
  splitSecondObject,
  splitClassification,
  splitFinalPastParticiple,
  splitIndefiniteModifier,
];

/** These keep every part of a claim attributed to its source. */
const ATTRIBUTION_RULES: SplitRule[] = [splitSource, splitReport];

/** An aside in the subject is background, which the final `, she said` need not cover. */
const ATTRIBUTED_CLAIM_RULES: SplitRule[] = [...ATTRIBUTION_RULES, splitSubjectAside];
/** In order of precedence: a rule may assume that the larger structures above it are absent. */
const SPLIT_RULES: SplitRule[] = [
  splitSpeechOccasion,
  splitAffiliation,
  ...ATTRIBUTION_RULES,
  splitLeadingClause,
  splitLeadingConcession,
  splitInvertedList,
  splitCorrelative,
  (words) => splitAtBoundary(words, CLAUSE_RULES),
  splitSubjectAside,
  splitNameAside,
  splitLeadingParticiple,
  splitLeadingAppositive,
  splitLeadingAbsolutePhrase,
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
  if (wordCount < MIN_SPLIT_WORD_COUNT || endsInSummary(words)) {
    return [statement];
  }
  for (const rule of hasFinalAttribution(words) ? ATTRIBUTED_CLAIM_RULES : SPLIT_RULES) {
    const parts = rule(words, splitClauses);
    if (parts?.every((part) => countWords(part) < wordCount)) {
      return parts.flatMap((part, index) =>
        splitPart(startSentence(part.trim()), parts[index + 1]),
      );
    }
  }
  return [statement];
}

/** Divides `part` further, unless `nextPart` would lose its antecedent or repeat a `But`. */
function splitPart(part: string, nextPart = ''): string[] {
  const subparts = splitClauses(part);
  const keepsEnding = subparts.at(-1)?.split(' ').at(-1) === part.split(' ').at(-1);
  const addsSubject =
    /, (?:which|who) /.test(part) || (!keepsEnding && /^This /.test(subparts.at(-1) ?? ''));
  const losesAntecedent =
    (ENDING_REFERENCE.test(nextPart) && !keepsEnding) ||
    (SUBJECT_REFERENCE.test(nextPart) && addsSubject);
  const repeatsContrast = subparts.some(
    (subpart, index) => CONTRAST.test(subpart) && CONTRAST.test(subparts[index + 1] ?? nextPart),
  );
  return losesAntecedent || repeatsContrast ? [part] : subparts;
}

/** `– all well-paid jobs` sums up every clause before it. */
function endsInSummary(words: Word[]): boolean {
  const dashIndex = words.findLastIndex(isDash);
  const ending = words.slice(dashIndex + 1);
  return (
    dashIndex !== -1 &&
    isOneOf(ending[0], ['all', 'both']) &&
    !isOneOf(ending[1], ['of']) &&
    !ending.some(isAuxiliary)
  );
}
