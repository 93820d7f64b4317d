import { findFinalName, referToFinalNoun } from '../antecedents';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { isReportingVerb } from '../scope';
import { containsAny, hasCapital, hasTag, isComma, isOneOf, joinWords, type Word } from '../words';
import { type Aside, describeAside, findAsides } from './asides';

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
    hasTag(after[0], 'ADP', 'PART') &&
    !containsAny(after.slice(0, 2), ['including', 'such', 'which', 'whom']);
  const isDescription = isOneOf(content[0], ['which', 'who', ...GRAMMAR.stateParticiples]);
  const text = findFinalName(before) ?? (isDescription ? referToFinalNoun(before) : null);
  if (clause === null || text === null || !continuesClause || hasCapital(content[0])) {
    return null;
  }
  const description = describeAside(content, clause, {
    text,
    isPlural: isPluralNoun(before.at(-1)),
  });
  return description === null
    ? null
    : [`${joinWords(before)} ${joinWords(after)}`, `${text} ${description}`];
}

/** `The suits – they cost £900 – are heavy` becomes `The suits are heavy. They cost £900.` */
export function splitInnerClause(words: Word[]): string[] | null {
  const aside = findAsides(words, () => true).find(
    ({ before, content, after }) =>
      !isComma(words[before.length]) &&
      isOneOf(content[0], GRAMMAR.subjectPronouns) &&
      parseClause(content) !== null &&
      !content.some(isReportingVerb) &&
      !hasTag(after[0], 'PUNCT') &&
      parseClause([...before, ...after]) !== null,
  );
  return aside === undefined
    ? null
    : [joinWords([...aside.before, ...aside.after]), joinWords(aside.content)];
}
