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

function detachNounAside({ before, content, after }: Aside): string[] | null {
  const clause = parseClause([...before, ...after]);
  const continuesClause =
    (hasTag(after[0], 'ADP', 'PART') || isOneOf(after[0], ['that'])) &&
    !containsAny(after.slice(0, 2), ['including', 'such', 'which', 'whom']);
  const isDescription =
    isOneOf(content[0], ['which', 'who', ...GRAMMAR.stateParticiples]) ||
    isAdjectivePhrase(content);
  const text = findFinalName(before) ?? (isDescription ? referToFinalNoun(before) : null);
  // `She said Ada Ray, the mayor, had left`
  const isReportedSubject =
    text !== null &&
    isReportingVerb(before.at(-1 - text.split(' ').length)) &&
    isTensedVerb(after[0]);
  if (
    clause === null ||
    text === null ||
    !(continuesClause || isReportedSubject) ||
    hasCapital(content[0])
  ) {
    return null;
  }
  const description = describeAside(
    content,
    { ...clause, isPast: clause.isPast && !hasPresentVerb(after) },
    {
      text,
      isPlural: isPluralNoun(before.at(-1)),
    },
  );
  return description === null
    ? null
    : [`${joinWords(before)} ${joinWords(after)}`, `${text} ${description}`];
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
