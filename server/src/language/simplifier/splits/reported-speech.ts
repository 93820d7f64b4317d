import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToSubject } from '../references';
import { hasFinalAttribution, isFact, isReportingVerb } from '../scope';
import { isPastForm } from '../verbs';
import {
  containsAny,
  embedPart,
  hasTag,
  isAdverbial,
  isComma,
  isDash,
  isOneOf,
  isVerbal,
  joinParts,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import { type Boundary, splitAtBoundary } from './boundaries';
import { splitLinkedClause } from './linked-clauses';

interface Report {
  opener: Word[];
  speaker: Word[];
  verbGroup: Word[];
  claim: Word[];
}

/** The sentence of a second clause, unless its opener cannot follow `said that`. */
const SECOND_CLAIM = /^(?!so |there,|in it,|that way,)(?:(but|meanwhile,) )?(.+)$/;

/** `She said that A and that B` becomes `She said that A. She also said that B.` */
export function splitSecondReport({ left, leftClause, right }: Boundary): string | null {
  const { subject, verb, predicate } = leftClause;
  const reference = referToSubject(subject);
  const isReport =
    predicate[0] === verb && isReportingVerb(verb) && isOneOf(predicate[1], ['that']);
  const hasOneReport = left.filter((word) => word.normal === 'that').length === 1;
  const isSecondReport =
    startsWithPhrase(right, 'and that') && parseClause(right.slice(2)) !== null;
  return isReport && hasOneReport && isSecondReport && reference !== null
    ? `${reference.text} also ${verb.text} ${joinWords(right.slice(1))}`
    : null;
}

/** Splits the claim of `She said A but B` or `A but B, she said`, and attributes every part. */
export function splitReport(words: Word[]): string[] | null {
  const report = hasFinalAttribution(words) ? parseFinalReport(words) : parseLeadingReport(words);
  const reference = report && referToSubject(report.speaker);
  if (report === null || reference === null || !isDivisibleClaim(report.claim)) {
    return null;
  }
  const { opener, speaker, verbGroup, claim } = report;
  const [firstPart, secondPart] = splitAtBoundary(claim, [splitLinkedClause]) ?? [];
  const [, link = '', secondClaim] = SECOND_CLAIM.exec(secondPart?.trim() ?? '') ?? [];
  if (
    firstPart === undefined ||
    secondClaim === undefined ||
    !isFact([...opener, ...speaker, ...verbGroup.slice(0, -1)])
  ) {
    return null;
  }
  const verbText = `${joinWords(verbGroup)} that`;
  const isAddition = link === '' && verbGroup.length === 1 && !secondClaim.startsWith('this ');
  return [
    joinParts(joinWords([...opener, ...speaker]), verbText, embedPart(firstPart, words)),
    joinParts(
      link === 'but' ? link : '',
      reference.text,
      isAddition ? 'also' : '',
      secondClaim.startsWith('that ') ? joinWords(verbGroup) : verbText,
      secondClaim,
    ),
  ];
}

/** An aside may be the writer's own, and a condition may cover every part. */
function isDivisibleClaim(claim: Word[]): boolean {
  const hasAside = claim.some(
    (word, index) =>
      (isComma(word) || isDash(word) || word.text === ';') &&
      !hasTag(claim[index + 1], 'CCONJ', 'SCONJ'),
  );
  return !hasAside && !containsAny(claim, GRAMMAR.conditions);
}

function parseLeadingReport(words: Word[]): Report | null {
  const clause = parseClause(words);
  const verbIndex = clause?.predicate.findIndex(isClaimVerb) ?? -1;
  if (clause === null || verbIndex === -1) {
    return null;
  }
  const verbGroup = clause.predicate.slice(0, verbIndex + 1);
  const rest = clause.predicate.slice(verbIndex + 1);
  const claim = isOneOf(rest[0], ['that']) ? rest.slice(1) : rest;
  const isActive =
    verbGroup.every((word) => isVerbal(word) || isAdverbial(word)) &&
    !verbGroup.some((word) => word.lemma === 'be');
  // `, but B` may be the writer's own remark, and `and left` may be the speaker's next action.
  const mayLeaveClaim = claim.some(
    (word, index) =>
      hasTag(word, 'CCONJ') &&
      (isComma(claim[index - 1]) ||
        claim.slice(index + 1).some(isReportingVerb) ||
        hasSameTense(claim[index + 1], clause.verb)),
  );
  return isActive && !mayLeaveClaim && parseClause(claim) !== null
    ? { opener: clause.opener, speaker: clause.subject, verbGroup, claim }
    : null;
}

function parseFinalReport(words: Word[]): Report | null {
  const commaIndex = words.findLastIndex(isComma);
  const ending = words.slice(commaIndex + 1);
  const verbGroup = ending.filter(isVerbal);
  const speaker = ending.filter((word) => !isVerbal(word));
  const claim = words.slice(0, commaIndex);
  const isPlainTag =
    verbGroup.length === 1 &&
    verbGroup.every(isClaimVerb) &&
    !speaker.some((word) => hasTag(word, 'ADP', 'ADV', 'SCONJ', 'CCONJ'));
  return isPlainTag && !hasTag(claim[0], 'CCONJ', 'ADV')
    ? { opener: [], speaker, verbGroup, claim }
    : null;
}

function isClaimVerb(word: Word): boolean {
  return hasTag(word, 'VERB') && !word.isNested && GRAMMAR.claimVerbs.includes(word.lemma);
}

function hasSameTense(word: Word | undefined, verb: Word): boolean {
  return word !== undefined && isVerbal(word) && isPastForm(word) === isPastForm(verb);
}
