import type { Token } from '../text/tokenize';
import type { Answer } from './analyze-answer';
import { findCues } from './cues';
import type { DialogueContent } from './dialogue-content';
import type { DialogueSetting, DialogueState } from './dialogue-state';
import { findFactRule } from './facts';
import { findQuestionForm, findQuestionTopic } from './questions';
import type { ReplyBuilder } from './reply-builder';
import { tokenizeWords } from './tokenize-words';

/** These occur in most note prefixes, so they identify no fact. */
const GENERIC_LEMMAS = ['you', 'your', 'be', 'have', 'to', 'in', 'on', 'for', 'as'];

/** Answers the learner's question, if there is one. */
export function answerQuestion(
  setting: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
  memoryNotes: string[],
): void {
  const { content, persona } = setting;
  const { questionTokens } = answer;
  if (questionTokens.length === 0) {
    return;
  }
  if (answer.hasSignal('memoryRequest')) {
    const note = findRequestedNote(content, questionTokens, [
      ...memoryNotes,
      ...reply.state.newNotes,
    ]);
    reply.addRepeatableLine(note ? [note] : persona.lines.forgotten);
    return;
  }
  reply.addRepeatableLine(listAnswers(setting, reply.state, questionTokens));
}

/** Prefers what the persona has to say on the topic, then a reply that suits the question's form. */
function listAnswers(
  { content, persona }: DialogueSetting,
  { plannedQuestion }: DialogueState,
  questionTokens: Token[],
): string[] {
  const form = findQuestionForm(content, questionTokens);
  if (form?.name === 'preference' && findCues(questionTokens, persona.dislikes).length > 0) {
    return persona.lines.dislike;
  }

  const returnedTopic = plannedQuestion ? plannedQuestion.topic : 'wellbeing';
  const topic =
    findQuestionTopic(content, questionTokens) ??
    (form?.name === 'returned' ? returnedTopic : undefined);
  const topicAnswer = topic && !form?.overridesTopic && persona.answers[topic];
  return topicAnswer ? [topicAnswer] : (form?.replies ?? persona.lines.deflection);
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
