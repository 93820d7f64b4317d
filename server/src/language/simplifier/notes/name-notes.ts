import { isCorpusWord } from '../../text/word-frequency';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { findComplementHead, isPersonNoun } from '../nouns';
import { hasTag, isOneOf, joinWords, parseWords } from '../words';

const DATE = String.raw`(?:\d\d? \p{L}+ |\p{L}+ \d\d?, )?\d{4}`;
const DATE_RANGE = new RegExp(`^(${DATE}) ?[–—-]? ?(${DATE})$`, 'u');
const BIRTH_DATE = new RegExp(`^born (${DATE}(?: in [^;]+)?)$`, 'u');
const NATIVE_NAME = new RegExp(`^(${GRAMMAR.languages.join('|')}): ([^;:,]+)$`);
const BINOMIAL = /^[A-Z][a-z]+ [a-z]+$/;
const NAME = String.raw`\p{Lu}[\p{L}'’-]*(?: (?:(?:of|the|and|in|for) )*\p{Lu}[\p{L}'’-]*)*`;
const WHOLE_NAME = /^\p{Lu}[\p{L}.'’-]*(?: \p{Lu}[\p{L}.'’-]*)+$/u;
const FINAL_NAME = new RegExp(`(?<= )${NAME}$`, 'u');
const FORMER_NAME = new RegExp(
  `^(?:formerly|previously|originally) (?:called |known as )?(${NAME})$`,
  'u',
);

/** `Ada Ray (1901–1980) was a chemist` */
export function describeLifeDates(before: string, content: string, after: string): string | null {
  const [, birthDate, deathDate] = DATE_RANGE.exec(content) ?? [];
  const clause = birthDate === undefined ? null : parseClause(parseWords(before + after));
  if (clause === null || joinWords(clause.subject) !== before) {
    return null;
  }
  return isPersonNoun(findComplementHead(clause))
    ? `${before} lived from ${birthDate} to ${deathDate}.`
    : null;
}

/** `Ada Ray (born 3 May 1960) is a chemist` */
export function describeBirthDate(before: string, content: string): string | null {
  const date = BIRTH_DATE.exec(content)?.[1];
  const isName = WHOLE_NAME.test(before) && hasTag(parseWords(before)[0], 'PROPN');
  return date === undefined || !isName
    ? null
    : `${before} was born ${/^\d{4}/.test(date) ? 'in' : 'on'} ${date}.`;
}

/** `Munich (German: München) is a city` */
export function describeNativeName(before: string, content: string, after: string): string | null {
  const [, language, name] = NATIVE_NAME.exec(content) ?? [];
  const clause = language === undefined ? null : parseClause(parseWords(before + after));
  return clause !== null && joinWords(clause.subject) === before
    ? `In ${language}, the name is ${name}.`
    : null;
}

/** `The barn owl (Tyto alba) is a species of…` */
export function describeScientificName(
  before: string,
  content: string,
  after: string,
): string | null {
  const isBinomial = BINOMIAL.test(content) && !content.split(' ').every(isCorpusWord);
  return isBinomial &&
    /^ is an? .*\b(?:species|family|genus)\b/.test(after) &&
    !before.includes(',')
    ? `Its scientific name is ${content}.`
    : null;
}

/** `Avon Bank (formerly Ray Bank)` */
export function describeFormerName(before: string, content: string): string | null {
  const name = FINAL_NAME.exec(before)?.[0];
  const formerName = FORMER_NAME.exec(content)?.[1];
  return name === undefined || formerName === undefined
    ? null
    : `${name} was once called ${formerName}.`;
}

/** `the novel Night Train (1937)`. With no such noun, the year may be that of a citation. */
export function describeWorkYear(before: string, content: string): string | null {
  const title = FINAL_NAME.exec(before)?.[0];
  const noun = parseWords(before.slice(0, before.length - (title?.length ?? 0))).at(-1);
  return title !== undefined && /^\d{4}$/.test(content) && isOneOf(noun, GRAMMAR.workNouns)
    ? `${title} is from ${content}.`
    : null;
}
