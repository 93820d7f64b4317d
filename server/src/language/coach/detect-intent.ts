import type { WordSpan } from '@offcuff/domain';

import type { GrammarTopic, IntentContent, IntentId } from './intent-content';
import { normalizeMessage } from './normalize-message';

const QUOTATION = /["“«]([^"“”«»]+)["”»]|(?<![\p{L}\p{N}])['‘](.+?)['’](?![\p{L}\p{N}])/gu;
const FINAL_PUNCTUATION = /^[.!]/;
const SUBJECT_INTENT_IDS: Intent['id'][] = ['checkSentence', 'defineTerm'];

export interface Intent {
  id: IntentId | 'unknown';
  /** The terms or the sentence that the question is about, as typed. */
  subjects: string[];
  /** The grammar topic that the message names. */
  topic: GrammarTopic | undefined;
}

/**
 * `previousMessage` is the learner's last message. If it asked about a term or a sentence without
 * giving one, a `message` that is not a new question is taken as that term or sentence.
 */
export function detectIntent(
  content: IntentContent,
  message: string,
  previousMessage = '',
): Intent {
  const intent = matchIntent(content, message);
  const previous = matchIntent(content, previousMessage);
  const isSubjectAwaited =
    SUBJECT_INTENT_IDS.includes(previous.id) && previous.subjects.length === 0;
  const isNewQuestion =
    SUBJECT_INTENT_IDS.includes(intent.id) ||
    (message.endsWith('?') && intent.id !== 'unknown' && intent.id !== 'possibleTerm');

  return isSubjectAwaited && !isNewQuestion
    ? { ...previous, subjects: [listQuotations(message)[0] ?? message] }
    : intent;
}

function matchIntent(content: IntentContent, message: string): Intent {
  const words = normalizeMessage(content, message);
  const normalizedText = words.map(({ text }) => `${text} `).join('');
  const topic = content.topics.find((candidate) =>
    words.some(({ text }) => candidate.words.includes(text)),
  );

  for (const { id, cues } of content.intents) {
    const match = cues.find((cue) => cue.test(normalizedText))?.exec(normalizedText);
    if (match) {
      return { id, subjects: extractSubjects(message, words, match), topic };
    }
  }
  return { id: 'unknown', subjects: [], topic };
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

function listQuotations(message: string): string[] {
  return [...message.matchAll(QUOTATION)]
    .map(([, doubleQuoted, singleQuoted]) => (doubleQuoted ?? singleQuoted ?? '').trim())
    .filter((quotation) => quotation !== '');
}
