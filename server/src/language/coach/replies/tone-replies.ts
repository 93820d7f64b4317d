import { getTermKey } from '@offcuff/domain';

import type { Phrase } from '../../phrases/phrase-entries';
import { capitalizeText } from '../../text/letter-case';
import { suggestGame } from '../activities';
import { joinParagraphs } from '../wording';
import type { Question, Reply } from './reply';
import { describeCorrections, isReportedItem, SENTENCE_REQUEST } from './sentence-replies';

const TONES = {
  formal: {
    audience: 'client',
    opening: 'For a manager or a client, it needs a change.',
    noFaultText:
      'I find nothing too casual or blunt in it, though I know only the common cases. To be safe, ask rather than tell (“Could you…?”), and give a reason.',
  },
  casual: {
    audience: 'friend',
    opening: 'For a friend, it needs a change.',
    noFaultText:
      'I find nothing stiff in it, though I know only the common cases. Contractions and short, everyday verbs make a sentence more relaxed.',
  },
} as const;

const REGISTER_ADVICE: Record<Phrase['register'], string> = {
  informal:
    'is informal. It’s fine with colleagues you know, but use plainer words in a formal email or an essay.',
  neutral: 'is neutral, so it suits both a conversation and a work email.',
  formal: 'is formal. It suits an essay or a careful email, and can sound stiff in a chat.',
};

/** Gives the register of a known phrase, and otherwise checks the wording for its reader. */
export async function answerTone(
  { tools, content, intent }: Question,
  tone: keyof typeof TONES,
): Promise<Reply> {
  const [wording] = intent.subjects;
  if (wording === undefined) {
    return SENTENCE_REQUEST;
  }
  const termKey = getTermKey((await tools.defineTerm(wording)).term);
  const phrase = content.phraseCatalog.find(({ term, variants }) =>
    [term, ...variants].some((candidate) => getTermKey(candidate) === termKey),
  );
  if (phrase) {
    const text = joinParagraphs(
      `“${capitalizeText(phrase.term)}” ${REGISTER_ADVICE[phrase.register]}`,
      `For example: “${phrase.example}”`,
    );
    return { text, suggestion: null };
  }
  const { audience, opening, noFaultText } = TONES[tone];
  const items = await tools.checkEmail(wording, audience);
  return {
    text: items.some(isReportedItem)
      ? `${opening} ${await describeCorrections(tools, wording, items)}`
      : noFaultText,
    suggestion: suggestGame('toneShift'),
  };
}
