import type { Token } from '../text/tokenize';
import { type Answer, findQuestionTopic } from './analyze-answer';
import type { DialogueContent } from './dialogue-content';
import type { DialogueSetting } from './dialogue-state';
import { findFactRule } from './facts';
import type { ReplyBuilder } from './reply-builder';
import { tokenizeWords } from './tokenize-words';

/** These occur in most note prefixes, so they identify no fact. */
const GENERIC_LEMMAS = ['you', 'your', 'be', 'have', 'to', 'in', 'on', 'for', 'as'];

/** Answers the learner's question from the persona's memory or answers, or else deflects it. */
export function answerQuestion(
  { content, persona }: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
  memoryNotes: string[],
): void {
  const returnedTopic = answer.hasSignal('returnedQuestion')
    ? (reply.state.plannedQuestion?.topic ?? 'wellbeing')
    : undefined;
  const topic = findQuestionTopic(content, answer.questionTokens) ?? returnedTopic;
  const line = answer.hasSignal('memoryRequest')
    ? findRequestedNote(content, answer.questionTokens, [...memoryNotes, ...reply.state.newNotes])
    : topic && persona.answers[topic];
  if (!line || !reply.addLine([line])) {
    reply.addLine(persona.lines.deflection);
  }
}

/** Returns the newest note of the kind that the question names, or of any kind for "about me". */
function findRequestedNote(
  content: DialogueContent,
  questionTokens: Token[],
  notes: string[],
): string | undefined {
  const lemmas = questionTokens
    .map(({ lemma }) => lemma)
    .filter((lemma) => !GENERIC_LEMMAS.includes(lemma));
  const requestedNote = notes.findLast((note) =>
    tokenizeWords(findFactRule(content, note)?.notePrefix ?? '').some(({ lemma }) =>
      lemmas.includes(lemma),
    ),
  );
  const isGeneral = questionTokens.some(({ normal }) => normal === 'me');
  return requestedNote ?? (isGeneral ? notes.at(-1) : undefined);
}
