import { isCorpusWord } from '../text/word-frequency';
import { parseClause } from './clauses';
import { GRAMMAR } from './grammar';
import { findComplementHead, isPluralNoun } from './references';
import { hasTag, isOneOf, joinWords, parseWords } from './words';

export interface AnnotatedText {
  mainText: string;
  /** Complete sentences that follow `mainText`. */
  notes: string[];
}

/** Returns the sentence that says what `content` said in brackets between `before` and `after`. */
type NoteRule = (before: string, content: string, after: string) => string | null;

const PARENTHESIS = / \(([^()]+)\)/g;

const DATE = String.raw`(?:\d\d? \p{L}+ |\p{L}+ \d\d?, )?\d{4}`;
const DATE_RANGE = new RegExp(`^(${DATE}) ?[–—-]? ?(${DATE})$`, 'u');
const PERSON_SUFFIX = /(?:[eo]r|ist|ian|ess|man|wright|poet|ect)$/;
const NATIVE_NAME = new RegExp(`^(${GRAMMAR.languages.join('|')}): ([^;:,]+)$`);
const BINOMIAL = /^[A-Z][a-z]+ [a-z]+$/;
const ABBREVIATION = /^\p{Lu}{2,6}s?$/u;
const MINOR_WORD = /^(?:of|for|and|the|on|in|&)$/;
const FINAL_MEASURE = new RegExp(
  String.raw`(?<=^| )\d[\d,.]* (?:${GRAMMAR.measureUnits.join('|')})$`,
);
const CITATION = /^\p{Lu}[\p{L} .&-]+, \d{4}(?:; \p{Lu}[\p{L} .&-]+, \d{4})*$/u;
const FIGURE_REFERENCE = /^(?:see )?((?:Figure|Table) \w+)$/;

const NOTE_RULES: NoteRule[] = [
  describeLifeDates,
  describeNativeName,
  describeScientificName,
  describeAbbreviation,
  describeConversion,
  describeCitation,
  describeExamples,
];

/** Takes the bracketed notes that interrupt `text` out of it, and words each as a sentence. */
export function detachBracketedNotes(text: string): AnnotatedText {
  const notes: string[] = [];
  const mainText = text.replace(PARENTHESIS, (parenthesis, content: string, offset: number) => {
    const before = text.slice(0, offset);
    const after = text.slice(offset + parenthesis.length);
    const note = NOTE_RULES.map((rule) => rule(before, content, after)).find(Boolean);
    if (!note) {
      return parenthesis;
    }
    notes.push(note);
    return '';
  });
  return { mainText, notes };
}

/** `Ada Ray (1901–1980) was a chemist` */
function describeLifeDates(before: string, content: string, after: string): string | null {
  const [, birthDate, deathDate] = DATE_RANGE.exec(content) ?? [];
  const clause = birthDate === undefined ? null : parseClause(parseWords(before + after));
  if (clause === null || joinWords(clause.subject) !== before) {
    return null;
  }
  const head = findComplementHead(clause);
  const isPerson = PERSON_SUFFIX.test(head?.normal ?? '') && !isOneOf(head, GRAMMAR.inanimateNouns);
  return isPerson ? `${before} lived from ${birthDate} to ${deathDate}.` : null;
}

/** `Munich (German: München) is a city` */
function describeNativeName(before: string, content: string, after: string): string | null {
  const [, language, name] = NATIVE_NAME.exec(content) ?? [];
  const clause = language === undefined ? null : parseClause(parseWords(before + after));
  return clause !== null && joinWords(clause.subject) === before
    ? `In ${language}, the name is ${name}.`
    : null;
}

/** `the World Trade Organization (WTO)`. It stays if the sentence goes on to use it. */
function describeAbbreviation(before: string, content: string, after: string): string | null {
  if (!ABBREVIATION.test(content) || after.includes(content)) {
    return null;
  }
  const terms = before.split(' ');
  const fullForm = terms
    .map((_, index) => terms.slice(-index - 1).join(' '))
    .find((ending) => getInitials(ending) === content.replace(/s$/, ''));
  return fullForm === undefined || /['’]s?$/.test(fullForm)
    ? null
    : `${content} is short for ${fullForm}.`;
}

function getInitials(text: string): string {
  return text
    .split(/[ -]/)
    .filter((term) => !MINOR_WORD.test(term))
    .map((term) => term.charAt(0).toUpperCase())
    .join('');
}

/** `5 miles (8 km)` */
function describeConversion(before: string, content: string): string | null {
  const measure = FINAL_MEASURE.exec(before)?.[0];
  // The measure may end a range (`5 to 8 km`) or a compound (`5 feet 8 inches`).
  const isRange = /\d (?:to|and|[–-]|feet|ft) \S+ \S+$/.test(before);
  return measure !== undefined && !isRange && FINAL_MEASURE.exec(content)?.index === 0
    ? `Here, ${measure} is ${content}.`
    : null;
}

/** `…in most cells (Ray and Osei, 2004).` Mid-sentence, a citation supports only a part. */
function describeCitation(_: string, content: string, after: string): string | null {
  const figure = FIGURE_REFERENCE.exec(content)?.[1];
  if (figure !== undefined) {
    return `See ${figure}.`;
  }
  const isCitation = CITATION.test(content) && / (?:et al\.|and \p{Lu})/u.test(content);
  return isCitation && after === '.' ? `See ${content}.` : null;
}

/** `most birds (including owls and crows)` */
function describeExamples(before: string, content: string): string | null {
  const words = parseWords(before);
  const head = words.at(-1);
  const examples = parseWords(content).slice(1);
  const isList =
    content.startsWith('including ') && hasTag(examples[0], 'DET', 'NOUN', 'PROPN', 'ADJ');
  // After a verb or a preposition, the examples may belong to an earlier noun.
  const isOnlyNoun = !words.some((word) => hasTag(word, 'VERB', 'ADP'));
  return isList && isOnlyNoun && isPluralNoun(head)
    ? `These ${head?.text} include ${joinWords(examples)}.`
    : null;
}

/** `The barn owl (Tyto alba) is a species of…` */
function describeScientificName(before: string, content: string, after: string): string | null {
  const isBinomial = BINOMIAL.test(content) && !content.split(' ').every(isCorpusWord);
  return isBinomial &&
    /^ is an? .*\b(?:species|family|genus)\b/.test(after) &&
    !before.includes(',')
    ? `Its scientific name is ${content}.`
    : null;
}
