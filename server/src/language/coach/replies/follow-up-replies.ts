import type { PracticeType } from '@offcuff/domain';

import { joinParagraphs } from '../wording';
import type { Question, Reply } from './reply';
import { explainCorrections } from './sentence-replies';

const PRACTICE_BENEFITS: Record<PracticeType, string> = {
  writing:
    'Writing gives you time to choose your words, and its feedback shows me which mistakes to work on with you.',
  speaking:
    'Finding words while someone waits is a skill of its own, and it only grows when you do it.',
  reading: 'You meet phrases as people really use them, which makes them easier to use yourself.',
  game: 'It trains you to notice what sounds wrong, so that you catch it in your own English.',
  review: 'Recalling a word just as you start to forget it is what makes it stay.',
};

export async function answerWhy(question: Question): Promise<Reply> {
  const [lastReply] = question.previousReplies;
  const suggestion = lastReply?.suggestion;
  if (question.intent.subjects.length > 0) {
    return explainCorrections(question);
  }
  if (!suggestion) {
    const text =
      'I can’t explain that any further, I’m afraid. I can tell you why I suggested an activity or corrected a sentence.';
    return { text, suggestion: null };
  }
  // A reply that presented the card has already given its reason.
  const isReasonKnown = lastReply.text.includes(suggestion.reason);
  return {
    text: joinParagraphs(
      isReasonKnown ? null : suggestion.reason,
      PRACTICE_BENEFITS[suggestion.target.practiceType],
    ),
    suggestion,
    context: lastReply.context ?? undefined,
  };
}

export function answerAcceptance({ previousReplies: [lastReply] }: Question): Reply {
  return {
    text: 'Good. Tap the card when you’re ready.',
    suggestion: lastReply?.suggestion ?? null,
  };
}
