import type { LocalDate, WordSpan } from '@offcuff/domain';

import type { Suggestion } from '../suggestion';
import { joinCueWords } from './compile-cue';
import { findEventMention } from './find-event-mention';
import type { Intent, ReplyContext } from './intent';
import type { Condition, IntentContent } from './intent-content';
import { isFamiliarWord, normalizeMessage } from './normalize-message';

const QUOTATION = /["“«]([^"“”«»]+)["”»]|(?<![\p{L}\p{N}])['‘](.+?)['’](?![\p{L}\p{N}])/gu;
const FINAL_PUNCTUATION = /^[.!]/;

export interface PreviousReply {
  text: string;
  context: ReplyContext | null;
  suggestion: Suggestion | null;
}

export interface ChatState {
  today: LocalDate;
  /** The Coach's latest replies, newest first. */
  previousReplies: PreviousReply[];
}

/** Returns the first rule that `message` satisfies, read as a single request. */
export function matchIntent(content: IntentContent, message: string, chat: ChatState): Intent {
  const words = normalizeMessage(content, message);
  const normalizedText = joinCueWords(words);
  const findCue = (cues: RegExp[]): RegExp | undefined =>
    cues.find((cue) => cue.test(normalizedText));
  const intent: Intent = {
    id: 'unknown',
    subjects: [],
    repeatCount: 0,
    topic: content.topics.find((topic) => words.some(({ text }) => topic.words.includes(text))),
    ...findEventMention(content, message, chat.today),
  };
  const conditions: Record<Condition, boolean> = {
    ...evaluateConditions(intent, chat),
    quotation: listQuotations(message).length > 0,
    familiarWords: words.every(({ text }) => isFamiliarWord(content, text)),
  };

  for (const { id, requires, cues, exceptions, advice } of content.rules) {
    const isApplicable = requires.every((condition) => conditions[condition]);
    const match = isApplicable && findCue(cues)?.exec(normalizedText);
    if (match && !findCue(exceptions)) {
      return { ...intent, id, advice, subjects: extractSubjects(message, words, match) };
    }
  }
  return intent;
}

export function listQuotations(message: string): string[] {
  return [...message.matchAll(QUOTATION)]
    .map(([, doubleQuoted, singleQuoted]) => (doubleQuoted ?? singleQuoted ?? '').trim())
    .filter((quotation) => quotation !== '');
}

function evaluateConditions(
  { dateRange, eventName }: Intent,
  { today, previousReplies: [lastReply] }: ChatState,
): Record<Exclude<Condition, 'quotation' | 'familiarWords'>, boolean> {
  return {
    date: dateRange !== undefined,
    laterDate: dateRange !== undefined && dateRange.startDate > today,
    eventName: eventName !== undefined,
    lastSubject: Boolean(lastReply?.context?.subjects.length),
    lastCard: Boolean(lastReply?.suggestion),
    lastEvent: lastReply?.context?.eventName !== undefined,
    outcomeQuestion: lastReply?.context?.id === 'outcomeQuestion',
  };
}

/** Quotation marks show the subject more exactly than a cue can. */
function extractSubjects(message: string, words: WordSpan[], match: RegExpExecArray): string[] {
  const groupRanges = match.indices?.slice(1) ?? [];
  const quotations = listQuotations(message);
  if (quotations.length > 0 && quotations.length >= groupRanges.length) {
    return quotations;
  }
  const getWordIndex = (offset: number): number =>
    match.input.slice(0, offset).split(' ').length - 1;
  return groupRanges.map(([startOffset, endOffset] = [0, 0]) => {
    const start = words[getWordIndex(startOffset)]?.start;
    const end = words[getWordIndex(endOffset) - 1]?.end;
    const punctuation = FINAL_PUNCTUATION.exec(message.slice(end))?.[0] ?? '';
    return message.slice(start, end) + punctuation;
  });
}
