import { findFinalName, referToFinalNoun } from '../antecedents';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { isReportingVerb } from '../scope';
import { hasPresentVerb, isAuxiliary, isTensedVerb } from '../verbs';
import {
  containsAny,
  hasCapital,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  joinWords,
  parseWords,
  type Word,
} from '../words';
import { type Aside, describeAside, findAsides, isAdjectivePhrase } from './asides';

/** `They met Ada Ray, a chemist, in May` becomes `They met Ada Ray in May. Ada Ray was a chemist.` */
export function splitNounAside(words: Word[]): string[] | null {
  return (
    findAsides(words, () => true)
      .map(detachNounAside)
      .find(Boolean) ?? null
  );
}

function detachNounAside(aside: Aside): string[] | null {
  const { before, content, after } = aside;
  const clause = parseClause([...before, ...after]);
  const resumesWithVerb =
    isTensedVerb(after[0]) || (hasTag(after[0], 'VERB') && !isGerund(after[0]));
  const text = resumesWithVerb ? findInnerSubject(aside) : findDescribedObject(aside);
  if (clause === null || text === null || hasCapital(content[0])) {
    return null;
  }
  const isPast = clause.isPast && !hasPresentVerb(after);
  const description = describeAside(
    content,
    { ...clause, isPast },
    { text, isPlural: isPluralNoun(before.at(-1)) },
  );
  return description === null
    ? null
    : [`${joinWords(before)} ${joinWords(after)}`, `${text} ${description}`];
}

/** Returns `Ada Ray` for `She said Ada Ray, the mayor, had left`, and likewise after `how` or `that`. */
function findInnerSubject({ before }: Aside): string | null {
  const linkIndex = before.findLastIndex(
    (word) => isReportingVerb(word) || isOneOf(word, ['that', 'how', 'why', 'when']),
  );
  const subject = before.slice(linkIndex + 1);
  const isBareNoun = subject.length === 1 && hasTag(subject[0], 'NOUN');
  return linkIndex > 0 && subject.length > 0 && (isBareNoun || subject.every(hasCapital))
    ? joinWords(subject)
    : null;
}

function findDescribedObject({ before, content, after }: Aside): string | null {
  const continuesClause =
    (hasTag(after[0], 'ADP', 'PART') || isOneOf(after[0], ['that'])) &&
    !containsAny(after.slice(0, 2), ['including', 'such', 'which', 'whom']);
  const isDescription =
    isOneOf(content[0], ['which', 'who', ...GRAMMAR.stateParticiples]) ||
    isAdjectivePhrase(content);
  return continuesClause
    ? (findFinalName(before) ?? (isDescription ? referToFinalNoun(before) : null))
    : null;
}

/** `The suits – they cost £900 – are heavy` becomes `The suits are heavy. They cost £900.` */
export function splitInnerClause(words: Word[]): string[] | null {
  const aside = findAsides(words, () => true).find(
    ({ before, content, after }) =>
      !isComma(words[before.length]) &&
      isIndependentRemark(content) &&
      !hasTag(after[0], 'PUNCT') &&
      parseClause([...before, ...after]) !== null,
  );
  return aside === undefined
    ? null
    : [joinWords([...aside.before, ...aside.after]), joinWords(aside.content)];
}

function isIndependentRemark(content: Word[]): boolean {
  // Words between brackets are nested, which hides their verb.
  const clause = parseClause(parseWords(joinWords(content)));
  const hasClearVerb =
    isOneOf(content[0], GRAMMAR.subjectPronouns) ||
    (isAuxiliary(clause?.verb) && isOneOf(content[0], ['the', 'this', 'these']));
  return clause !== null && hasClearVerb && !content.some(isReportingVerb);
}
