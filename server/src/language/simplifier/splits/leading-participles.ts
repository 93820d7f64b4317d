import { isReportingVerb } from '../scope';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToSubject } from '../references';
import { hasTag, isComma, isGerund, isOneOf, joinWords, type Word } from '../words';
import { makeFinite } from './finite-phrases';
import { describeWithParticiple } from './participle-descriptions';

/** `Founded in 1990, the firm makes toys` becomes `The firm was founded in 1990. It makes toys.` */
export function splitLeadingParticiple(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const phrase = clause?.opener.slice(0, -1) ?? [];
  const reference = clause && referToSubject(clause.subject);
  // These often dangle: in `Born in Rome, her career began…` the career was not born.
  const mayDangle =
    isOneOf(phrase[0], ['based']) || isOneOf(clause?.subject[0], ['i', ...GRAMMAR.possessives]);
  if (clause === null || reference === null || mayDangle || phrase.some(isComma)) {
    return null;
  }
  const description = describeWithParticiple(phrase, clause, reference);
  return description === null
    ? null
    : [
        `${joinWords(clause.subject)} ${description}`,
        `${reference.text} ${joinWords(clause.predicate)}`,
      ];
}

/** `After leaving school, he sold cars` becomes `He left school. Then he sold cars.` */
export function splitEarlierAction(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const [link, ...phrase] = clause?.opener.slice(0, -1) ?? [];
  if (
    clause === null ||
    !isOneOf(link, ['after']) ||
    !isGerund(phrase[0]) ||
    phrase.some(isComma)
  ) {
    return null;
  }
  const reference = referToSubject(clause.subject);
  if (
    reference === null ||
    !clause.isPast ||
    isOneOf(phrase[0], ['having']) ||
    isOneOf(clause.subject[0], GRAMMAR.possessives)
  ) {
    return null;
  }
  const firstSentence = makeFinite(
    { ...reference, text: joinWords(clause.subject) },
    phrase,
    clause,
  );
  return firstSentence === null
    ? null
    : [firstSentence, `then ${reference.text} ${joinWords(clause.predicate)}`];
}

/** `Speaking at the launch, Ada Ray said A` becomes `Ada Ray spoke at the launch. Ada Ray said A.` */
export function splitSpeechOccasion(words: Word[]): string[] | null {
  const commaIndex = words.findIndex(isComma);
  const occasion = words.slice(1, Math.max(0, commaIndex));
  const clause =
    isOneOf(words[0], ['speaking']) && hasTag(occasion[0], 'ADP', 'PART')
      ? parseClause(words.slice(commaIndex + 1))
      : null;
  const reference = clause && referToSubject(clause.subject);
  if (
    clause === null ||
    reference === null ||
    clause.opener.length > 0 ||
    clause.subject.some(isComma)
  ) {
    return null;
  }
  // `Speaking of…` and `Speaking as…` name no occasion.
  return isReportingVerb(clause.verb) && clause.isPast && !isOneOf(occasion[0], ['of', 'as'])
    ? [
        `${joinWords(clause.subject)} spoke ${joinWords(occasion)}`,
        `${reference.text} ${joinWords(clause.predicate)}`,
      ]
    : null;
}
