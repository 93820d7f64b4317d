import { detachSpeakerDescription } from '../detach-speaker';
import { parseClause } from '../clauses';
import { findNameAfterTitle } from '../references';
import { isTimePhrase } from '../time-phrases';
import {
  embedWords,
  isComma,
  isOneOf,
  isVerbal,
  joinParts,
  joinWords,
  parseWords,
  startSentence,
} from '../words';

/**
 * `After the match, coach Ada Ray told Avon News: ` becomes
 * `Coach Ada Ray spoke to Avon News after the match. Ada Ray said: `. Other text is returned as it is.
 */
export function splitQuotationIntroduction(text: string): string {
  const [, introduction = '', punctuation = ''] = /^(.+)([,:] ["“])$/.exec(text) ?? [];
  const { mainText, notes } = detachSpeakerDescription(introduction);
  if (notes.length > 0) {
    return [...notes, mainText + punctuation].join(' ');
  }
  const clause = parseClause(parseWords(introduction));
  const name = clause && findNameAfterTitle(clause.subject);
  if (clause === null || name === null || clause.subject.some(isComma)) {
    return text;
  }
  const [verb, ...listener] = clause.predicate;
  const occasion = clause.opener.slice(0, -1);
  const hasListener = isOneOf(verb, ['told']) && listener.length > 0 && !listener.some(isVerbal);
  const hasOccasion = isComma(clause.opener.at(-1)) && isTimePhrase(occasion);
  const isSpeech = hasListener || (isOneOf(verb, ['said']) && listener.length === 0 && hasOccasion);
  if (!isSpeech || (clause.opener.length > 0 && !hasOccasion)) {
    return text;
  }
  const event = joinParts(
    joinWords(clause.subject),
    hasListener ? 'spoke to' : 'spoke',
    joinWords(listener),
    embedWords(occasion),
  );
  return `${startSentence(event)}. ${name} said${punctuation}`;
}
