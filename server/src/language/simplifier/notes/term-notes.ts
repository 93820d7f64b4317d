import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { hasTag, joinWords, parseWords, startSentence } from '../words';

const ABBREVIATION = /^\p{Lu}{2,6}s?$/u;
const MINOR_WORD = /^(?:of|for|and|the|on|in|&)$/;
const FINAL_MEASURE = new RegExp(
  String.raw`(?<=^| )\d[\d,.]* (?:${GRAMMAR.measureUnits.join('|')})$`,
);
const CITATION = /^\p{Lu}[\p{L} .&-]+, \d{4}(?:; \p{Lu}[\p{L} .&-]+, \d{4})*$/u;
const FIGURE_REFERENCE = /^(?:see )?((?:Figure|Table) \w+)$/;

/** `the World Trade Organization (WTO)`. It stays if the sentence goes on to use it. */
export function describeAbbreviation(
  before: string,
  content: string,
  after: string,
): string | null {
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
export function describeConversion(before: string, content: string): string | null {
  const measure = FINAL_MEASURE.exec(before)?.[0];
  // The measure may end a range (`5 to 8 km`) or a compound (`5 feet 8 inches`).
  const isRange = /\d (?:to|and|[–-]|feet|ft) \S+ \S+$/.test(before);
  return measure !== undefined && !isRange && FINAL_MEASURE.exec(content)?.index === 0
    ? `Here, ${measure} is ${content}.`
    : null;
}

/** `…in most cells (Ray and Osei, 2004).` Mid-sentence, a citation supports only a part. */
export function describeCitation(_: string, content: string, after: string): string | null {
  const figure = FIGURE_REFERENCE.exec(content)?.[1];
  if (figure !== undefined) {
    return `See ${figure}.`;
  }
  const isCitation = CITATION.test(content) && / (?:et al\.|and \p{Lu})/u.test(content);
  return isCitation && after === '.' ? `See ${content}.` : null;
}

/** `most birds (including owls and crows)` */
export function describeExamples(before: string, content: string): string | null {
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

/** `the oncilla (a type of wild cat)` */
export function describeDefinition(before: string, content: string): string | null {
  const [modifier, term] = parseWords(before).slice(-2);
  const isOneWordTerm =
    hasTag(term, 'NOUN') && !isPluralNoun(term) && !hasTag(modifier, 'NOUN', 'PROPN', 'ADJ');
  return isOneWordTerm && /^a (?:type|kind|sort) of /.test(content)
    ? `“${startSentence(term?.text ?? '')}” means ${content}.`
    : null;
}
