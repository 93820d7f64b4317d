import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isFact } from '../scope';
import { isTensedVerb } from '../verbs';
import {
  containsAny,
  embedWords,
  hasTag,
  isAdverbial,
  isComma,
  isOneOf,
  isVerbal,
  joinParts,
  joinWords,
  parseWords,
  startSentence,
  type Word,
} from '../words';
import type { StatementSplitter } from './boundaries';

const MIN_FINDING_WORD_COUNT = 20;
/** The length of `However,`. */
const MAX_LINK_WORD_COUNT = 2;

/** `The trial showed that A` becomes `A. This is what the trial showed.` A claim is never detached. */
export function splitFinding(words: Word[], splitStatement: StatementSplitter): string[] | null {
  const clause = parseClause(words);
  const thatIndex = clause?.predicate.findIndex((word) => word.normal === 'that') ?? -1;
  if (clause === null || thatIndex === -1 || words.length < MIN_FINDING_WORD_COUNT) {
    return null;
  }
  const { opener, subject, predicate } = clause;
  const verbGroup = predicate.slice(0, thatIndex);
  const finding = predicate.slice(thatIndex + 1);
  const source = [
    ...subject.filter((word, index) => !isComma(word) || index < subject.length - 1),
    ...verbGroup,
  ];
  const isSource =
    opener.length <= MAX_LINK_WORD_COUNT &&
    subject.length > 1 &&
    !subject.slice(0, -1).some(isComma) &&
    isFact([...opener, ...source]);
  const link = chooseLink(verbGroup);
  const findingText = joinParts(joinWords(opener), joinWords(finding));
  // After two sentences, `This` would cover only the second.
  return isSource &&
    link !== null &&
    standsAlone(finding) &&
    splitStatement(findingText).length === 1
    ? [findingText, `${link} ${embedWords(source)}`]
    : null;
}

/** Returns the opener that keeps the strength of the evidence, or null unless the verb reports any. */
function chooseLink(verbGroup: Word[]): string | null {
  const isActive =
    verbGroup.every((word) => isVerbal(word) || isAdverbial(word)) &&
    !containsAny(verbGroup, ['is', 'was', 'been', 'also']);
  const lemma = isActive ? (verbGroup.at(-1)?.lemma ?? '') : '';
  if (GRAMMAR.factiveVerbs.includes(lemma)) {
    return 'this is what';
  }
  return GRAMMAR.evidenceVerbs.includes(lemma) ? 'at least, this is what' : null;
}

/** A pronoun may refer to the source, `would` takes its tense, and a link may end the finding. */
function standsAlone(finding: Word[]): boolean {
  const hasSecondClause = finding.some(
    (word, index) =>
      hasTag(word, 'CCONJ') &&
      (isComma(finding[index - 1]) ||
        isOneOf(finding[index + 1], ['that']) ||
        isTensedVerb(finding[index + 1])),
  );
  return (
    parseClause(parseWords(startSentence(joinWords(finding)))) !== null &&
    !hasSecondClause &&
    !containsAny(finding, [...GRAMMAR.anaphoricPronouns, 'would', 'should', 'but', ':', ';'])
  );
}
