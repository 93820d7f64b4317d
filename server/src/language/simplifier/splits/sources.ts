import { type Clause, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import {
  containsAny,
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  startSentence,
  startsWithPhrase,
  type Word,
} from '../words';
import { findAsides, startsWithVerb } from './asides';
import type { StatementSplitter } from './boundaries';

/** `According to a new study, A` and `A, according to a new study` gain `This is according to…` */
export function splitSource(words: Word[], splitStatement: StatementSplitter): string[] | null {
  const isLeading = startsWithPhrase(words, 'according to');
  const commaIndex = isLeading ? words.findIndex(isComma) : words.findLastIndex(isComma);
  const before = words.slice(0, commaIndex);
  const after = words.slice(commaIndex + 1);
  const [source, claim] = isLeading ? [before, after] : [after, before];
  const clause = commaIndex === -1 ? null : parseClause(claim);
  // A comma may continue the source's name, and a pronoun may refer to the source.
  const dependsOnSource =
    isLeading &&
    (clause?.opener.length !== 0 ||
      clause.subject.some(isComma) ||
      containsAny(clause.subject, GRAMMAR.anaphoricPronouns) ||
      hasObjectPronoun(clause));
  if (
    clause === null ||
    dependsOnSource ||
    hasWritersAside(claim) ||
    !startsWithPhrase(source, 'according to') ||
    hasTag(source.at(-1), 'PRON')
  ) {
    return null;
  }
  const parts = splitStatement(startSentence(joinWords(claim)));
  const subject = parts.length > 1 ? 'all this' : 'this';
  return [...parts, `${subject} is according to ${joinWords(source.slice(2))}`];
}

/** `All this` would credit the source with a `, which…,` that the writer added. */
function hasWritersAside(claim: Word[]): boolean {
  return findAsides(claim, startsWithVerb).some(({ content }) =>
    isOneOf(content[0], ['which', 'who']),
  );
}

/** `their` can only refer to the subject if that is plural. Any other pronoun may refer to the source. */
function hasObjectPronoun({ subject, predicate }: Clause): boolean {
  const hasPluralSubject = isPluralNoun(subject.at(-1));
  return predicate.some(
    (word) =>
      isOneOf(word, GRAMMAR.anaphoricPronouns) && !(hasPluralSubject && word.normal === 'their'),
  );
}
