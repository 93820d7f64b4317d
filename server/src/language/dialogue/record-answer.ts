import { analyzeAnswer, type Answer } from './analyze-answer';
import { findCues } from './cues';
import type { DialogueContent } from './dialogue-content';
import type { AgendaQuestion, DialogueState } from './dialogue-state';
import { extractMemoryNotes } from './facts';
import { mergeMemoryNotes } from './memory-notes';
import { isAnsweredBy } from './persona-questions';

const MAX_NOTED_SUBJECT_COUNT = 2;

/** Returns `state` with the facts of an answer and the subject and topics that it covered. */
export function recordAnswer(
  content: DialogueContent,
  state: DialogueState,
  answerText: string,
): DialogueState {
  const answer = analyzeAnswer(content, answerText);
  const { tokens } = answer;
  const subjects = state.plannedQuestion ? [state.plannedQuestion.subject] : [];
  const topics = content.topics
    .filter(
      ({ topic, cues }) =>
        topic === state.plannedQuestion?.topic || findCues(tokens, cues).length > 0,
    )
    .map(({ topic }) => topic);
  return {
    ...state,
    agenda: postponeAnsweredQuestions(content, state.agenda, answer),
    coveredSubjects: [...new Set([...state.coveredSubjects, ...subjects])],
    coveredTopics: [...new Set([...state.coveredTopics, ...topics])],
    newNotes: mergeMemoryNotes(content, state.newNotes, extractMemoryNotes(content, tokens)),
  };
}

/** Returns the notes to remember: the learner's facts, or else what the conversation was about. */
export function listConversationNotes({ newNotes, coveredSubjects }: DialogueState): string[] {
  if (newNotes.length > 0 || coveredSubjects.length === 0) {
    return newNotes;
  }
  return [
    `You talked about ${coveredSubjects.slice(0, MAX_NOTED_SUBJECT_COUNT).join(', and about ')}.`,
  ];
}

/** Moves to the end those questions of the next stage that `answer` has answered in advance. */
function postponeAnsweredQuestions(
  content: DialogueContent,
  agenda: AgendaQuestion[],
  answer: Answer,
): AgendaQuestion[] {
  const answeredQuestions = agenda.filter(
    ({ subject, text }) => subject === agenda[0]?.subject && isAnsweredBy(content, text, answer),
  );
  return [
    ...agenda.filter((question) => !answeredQuestions.includes(question)),
    ...answeredQuestions,
  ];
}
