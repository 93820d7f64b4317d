import type { Audience } from '@offcuff/domain';

import { collectWords, type DraftOutline, type OutlineSentence } from './draft-outline';
import { containsPhrase, startsWithPhrase } from './phrase-list';
import { STRUCTURE_MARKERS } from './structure-content';
import type { StructureFinding } from './structure-finding';

const SIGN_OFF_SEARCH_WORDS = 20;
const MAX_SIGNATURE_WORDS = 5;
const MIN_WORDS_FOR_PURPOSE = 40;
const MAX_WORDS_BEFORE_PURPOSE = 100;

// `Maria,` or `Professor Osei:` on a line of its own.
const NAME_AS_GREETING = /^(?:\p{Lu}[\p{L}.’'-]*(?: and| &)? ?){1,4}[,:–—-]$/u;
// `Best, Ana` or `Love, Sam.`
const ONE_WORD_SIGN_OFF = /^(?:Best|Love|Yours)(?:,|[.!]?$)/i;
const SENTENCE_END = /[.!?…]["”’)]?$/;

const DEFAULT_FRAME = { greeting: 'Hello,', signOff: 'Best regards' };
const FRAMES: Record<Audience, typeof DEFAULT_FRAME> = {
  manager: DEFAULT_FRAME,
  client: DEFAULT_FRAME,
  colleague: { greeting: 'Hi,', signOff: 'Best wishes' },
  professor: { greeting: 'Dear Professor,', signOff: 'Kind regards' },
  friend: { greeting: 'Hi,', signOff: 'Take care' },
};

export function inspectEmail(outline: DraftOutline): StructureFinding[] {
  return [...inspectGreeting(outline), ...inspectSignOff(outline), ...inspectPurpose(outline)];
}

function inspectGreeting({ sentences, audience }: DraftOutline): StructureFinding[] {
  const [sentence] = sentences;
  if (!sentence || isGreeting(sentence)) {
    return [];
  }
  const text = `${getFrame(audience).greeting}\n\n`;
  return [{ adviceId: 'missing-greeting', sentence, insertion: { position: 'before', text } }];
}

function inspectSignOff({ sentences, words, audience }: DraftOutline): StructureFinding[] {
  const sentence = sentences.at(-1);
  const hasSignOff =
    containsPhrase(words.slice(-SIGN_OFF_SEARCH_WORDS), STRUCTURE_MARKERS.signOffs) ||
    sentences.some(({ text }) => ONE_WORD_SIGN_OFF.test(text));
  if (!sentence || hasSignOff || isSignature(sentence)) {
    return [];
  }
  const text = `\n\n${getFrame(audience).signOff}`;
  return [{ adviceId: 'missing-sign-off', sentence, insertion: { position: 'after', text } }];
}

function inspectPurpose({ paragraphs, words, audience }: DraftOutline): StructureFinding[] {
  const sentences = paragraphs.flat();
  const lastSentence = sentences.at(-1);
  if (!lastSentence || audience === 'friend' || words.length < MIN_WORDS_FOR_PURPOSE) {
    return [];
  }
  const purposeSentence = sentences.find(statesPurpose);
  if (!purposeSentence) {
    return [{ adviceId: 'missing-purpose', sentence: lastSentence }];
  }
  const background = collectWords(sentences.slice(0, sentences.indexOf(purposeSentence)));
  return background.length > MAX_WORDS_BEFORE_PURPOSE
    ? [{ adviceId: 'late-purpose', sentence: purposeSentence }]
    : [];
}

function getFrame(audience: DraftOutline['audience']): typeof DEFAULT_FRAME {
  return audience ? FRAMES[audience] : DEFAULT_FRAME;
}

function isGreeting({ text, words }: OutlineSentence): boolean {
  return startsWithPhrase(words, STRUCTURE_MARKERS.greetings) || NAME_AS_GREETING.test(text);
}

function isSignature({ text, words }: OutlineSentence): boolean {
  return words.length <= MAX_SIGNATURE_WORDS && !SENTENCE_END.test(text);
}

function statesPurpose({ text, words }: OutlineSentence): boolean {
  return text.endsWith('?') || containsPhrase(words, STRUCTURE_MARKERS.purposes);
}
