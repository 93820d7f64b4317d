import { parseClause } from '../clauses';
import { referToClauseSubject } from '../references';
import { isAssertion } from '../scope';
import { isAuxiliary } from '../verbs';
import { isComma, isVerbal, joinWords, startsWithPhrase, type Word } from '../words';

/** `It sells not only tea but also cake` becomes `It sells tea. It also sells cake.` */
export function splitCorrelative(words: Word[]): string[] | null {
  const firstIndex = words.findIndex((_, index) =>
    startsWithPhrase(words.slice(index), 'not only'),
  );
  const secondIndex = words.findIndex((_, index) =>
    startsWithPhrase(words.slice(index), 'but also'),
  );
  if (firstIndex === -1 || secondIndex < firstIndex) {
    return null;
  }
  const before = words.slice(0, firstIndex);
  const firstItem = words.slice(
    firstIndex + 2,
    secondIndex - Number(isComma(words[secondIndex - 1])),
  );
  const secondItem = words.slice(secondIndex + 2);
  const clause = parseClause([...before, ...firstItem]);
  const reference = clause && referToClauseSubject(clause);
  const verbs = clause?.predicate.slice(0, -firstItem.length) ?? [];
  const isParallel = isVerbal(firstItem[0]) === isVerbal(secondItem[0]);
  if (
    reference === null ||
    !isParallel ||
    !verbs.every(isVerbal) ||
    !isAssertion(before) ||
    secondItem.some(isComma)
  ) {
    return null;
  }
  const [verb, ...otherVerbs] = verbs;
  const verbText = isAuxiliary(verb)
    ? `${verb?.text} also ${joinWords(otherVerbs)}`
    : `also ${joinWords(verbs)}`;
  return [
    joinWords([...before, ...firstItem]),
    `${reference.text} ${verbText.trim()} ${joinWords(secondItem)}`,
  ];
}
