import { countFiniteVerbs, hasOpenScope, isAuxiliary, isPlainStatement, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { containsAny, hasTag, isComma, isOneOf, joinWords, startsWithPhrase, type Word } from '../words';
import type { Boundary } from './boundaries';

/** `A; B` and `A: B` become `A. B.` */
export function splitJuxtaposedClause({ separator, left, right }: Boundary): string | null {
  if (separator === 'comma' || separator === 'none' || hasOpenScope(left)) {
    return null;
  }
  const isList = separator === 'semicolon' && left.some((word) => word.text === ':');
  const startsWithLink = hasTag(right[0], 'CCONJ', 'SCONJ', 'ADP');
  const clause = parseClause(right);
  return clause === null || clause.subject.some(isComma) || isList || startsWithLink ? null : joinWords(right);
}

/** `A, but B` becomes `A. But B.`, and likewise for every entry of `clauseLinks`. */
export function splitLinkedClause(boundary: Boundary): string | null {
  const { left, right } = boundary;
  const link = Object.entries(GRAMMAR.clauseLinks).find(([phrase]) => startsWithPhrase(right, phrase));
  if (link === undefined || hasOpenScope(left)) {
    return null;
  }
  const [phrase, opener] = link;
  const rest = right.slice(phrase.split(' ').length);
  const clause = parseClause(rest);
  if (clause === null || clause.subject.some(isComma) || isComma(rest[0])) {
    return null;
  }
  return isLinkDetachable(phrase, boundary, clause.subject, clause.verb) ? `${opener} ${joinWords(rest)}` : null;
}

function isLinkDetachable(phrase: string, { separator, left, right }: Boundary, subject: Word[], verb: Word): boolean {
  switch (phrase) {
    case 'and': {
      // Without a comma, `and` may join two nouns, and the verb may belong to a clause around both.
      const hasClearSubject =
        isOneOf(subject[0], GRAMMAR.subjectPronouns) ||
        (isOneOf(subject[0], ['the', 'this', 'there', ...GRAMMAR.possessives]) && isAuxiliary(verb));
      return separator !== 'none' || (hasClearSubject && countFiniteVerbs(left) === 1);
    }
    case 'but':
      return !containsAny(left, ['only', 'just']) && !containsAny(right.slice(0, 2), ['also', 'rather']);
    case 'because':
      return isPlainStatement(left) && countFiniteVerbs(left) === 1 && !hasTag(left.at(-1), 'ADV', 'AUX', 'CCONJ');
    case 'where':
    case 'when':
      return isPlainStatement(left) && hasTag(left.at(-1), phrase === 'where' ? 'PROPN' : 'NUM') && !right.some(isComma);
    default:
      return true;
  }
}

/** `Although A, B` becomes `A. But B.`, and likewise for every entry of `leadingClauseLinks`. */
export function splitLeadingClause(words: Word[]): string[] | null {
  const link = Object.entries(GRAMMAR.leadingClauseLinks).find(([phrase]) => startsWithPhrase(words, phrase));
  if (link === undefined) {
    return null;
  }
  const [phrase, opener] = link;
  const commaIndex = words.findIndex(isComma);
  const first = words.slice(phrase.split(' ').length, commaIndex);
  const second = words.slice(commaIndex + 1);
  const firstClause = parseClause(first);
  const secondClause = parseClause(second);
  if (commaIndex === -1 || firstClause === null || secondClause === null) {
    return null;
  }
  // The comma may be inside a list, and a pronoun may point forward to the second subject.
  const isCommaAmbiguous = [...secondClause.opener, ...secondClause.subject].some(isComma);
  const pointsForward =
    isOneOf(firstClause.subject[0], ['he', 'she', 'they']) && !hasTag(secondClause.subject[0], 'PRON');
  return isCommaAmbiguous || pointsForward ? null : [joinWords(first), `${opener} ${joinWords(second)}`];
}
