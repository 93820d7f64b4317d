import { countDaysBetween, DAYS_PER_WEEK, getTermKey, type LocalDate } from '@offcuff/domain';

import { groupItems } from '../../collections/group-items';
import { formatFrequency } from '../text/format-frequency';
import type { MistakeGroup, MistakeOccurrence } from './mistake-groups';

const MAX_QUOTE_COUNT = 2;
const MAX_QUOTE_LENGTH = 40;
const QUOTE_VERBS = { writing: 'wrote', speaking: 'said' };
const RECENT_DAY_NAMES: Record<number, string> = { 0: 'today', 1: 'yesterday' };

const LIST_FORMAT = new Intl.ListFormat('en-GB');
const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' });

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatList(items: string[]): string {
  return LIST_FORMAT.format(items);
}

export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_FORMAT.format(new Date(date));
}

/** Returns `today`, `yesterday`, `on Tuesday` or `12 days ago`. */
export function formatPastDate(date: LocalDate, today: LocalDate): string {
  const dayCount = Math.max(0, countDaysBetween(date, today));
  return (
    RECENT_DAY_NAMES[dayCount] ??
    (dayCount < DAYS_PER_WEEK ? `on ${formatWeekday(date)}` : `${dayCount} days ago`)
  );
}

/** Joins the sentences that are present. */
export function joinSentences(...sentences: (string | null | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Joins the paragraphs that are present. */
export function joinParagraphs(...paragraphs: (string | null | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Returns, for example, `You wrote “discuss about” twice and said “depends of” once.` */
export function describeEvidence({ category, occurrences }: MistakeGroup): string {
  const quotable = category === 'structure' ? [] : occurrences.filter(isQuotable);
  const quoteCounts = listQuoteCounts(quotable).slice(0, MAX_QUOTE_COUNT);
  const clauses = quoteCounts.map(({ verb, quote, count }, index) => {
    const previous = quoteCounts[index - 1];
    const evidence = `${quote === previous?.quote ? 'it' : `“${quote}”`} ${formatFrequency(count)}`;
    return verb === previous?.verb ? evidence : `${verb} ${evidence}`;
  });
  return clauses.length > 0
    ? `You ${formatList(clauses)}.`
    : `It has come up ${formatFrequency(occurrences.length)}.`;
}

/** Counts each quote in writing and in speech separately, the most frequent first. */
function listQuoteCounts(
  occurrences: MistakeOccurrence[],
): { verb: string; quote: string; count: number }[] {
  return groupItems(occurrences, ({ sourceType }) => QUOTE_VERBS[sourceType])
    .flatMap(([verb, sourceOccurrences]) =>
      groupItems(sourceOccurrences.map(getQuote), getTermKey).map(([termKey, quotes]) => ({
        verb,
        quote: quotes[0] ?? termKey,
        count: quotes.length,
      })),
    )
    .sort((first, second) => second.count - first.count);
}

/** A single word, such as a preposition, is quoted with the word before it. */
function getQuote({ sentence, start, end }: MistakeOccurrence): string {
  const quote = sentence.slice(start, end).trim();
  const previousWord = sentence.slice(0, start).trimEnd().split(/\s/).at(-1) ?? '';
  const needsContext = !quote.includes(' ') && /^[\p{L}’']+$/u.test(previousWord);
  return needsContext ? `${previousWord} ${quote}` : quote;
}

function isQuotable(occurrence: MistakeOccurrence): boolean {
  const quote = getQuote(occurrence);
  return quote.length <= MAX_QUOTE_LENGTH && /\p{L}$/u.test(quote);
}
