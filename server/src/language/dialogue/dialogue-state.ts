import type { Scenario } from '@offcuff/domain';

import type { DialogueContent } from './dialogue-content';
import type { PersonaDefinition } from './persona-definitions';
import type { AnswerPhrase, Question } from './scenario-plans';

export interface AgendaQuestion extends Question {
  /** The subject of the question's stage. */
  subject: string;
  /** True if the persona should signal a change of subject first. */
  needsTransition?: boolean;
  /** Said instead of one of the persona's own transitions. */
  transition?: string;
}

/** Plain JSON, stored with the conversation, so that any process can produce the next reply. */
export interface DialogueState {
  /** Planned questions not yet asked, in order. */
  agenda: AgendaQuestion[];
  closingQuestions: AgendaQuestion[];
  /** Said once, before the first planned question. */
  introduction: string | null;
  /** The last planned question. Null before the first. */
  plannedQuestion: AgendaQuestion | null;
  /** The planned question or follow-up that awaits an answer. */
  openQuestion: { text: string; phrase: AnswerPhrase } | null;
  /** What was asked since `plannedQuestion`. */
  followUpKinds: string[];
  /** The phrases of the planned questions asked so far. */
  askedPhrases: AnswerPhrase[];
  /** Questions and lines of this conversation, oldest first. */
  usedLines: string[];
  /** `usedLines` of the previous conversation in this scenario. */
  earlierLines: string[];
  /** Subjects of the stages that the learner has answered. */
  coveredSubjects: string[];
  /** Topics of `dialogue/topics.yaml` that either speaker has raised. */
  coveredTopics: string[];
  /** What the learner has said about themselves in this conversation. */
  newNotes: string[];
}

export interface DialogueSetting {
  content: DialogueContent;
  persona: PersonaDefinition;
  scenario: Scenario;
}

export interface Hint {
  example: string;
  phrase: { term: string; definition: string } | null;
}

export interface DialogueReply {
  text: string;
  hint: Hint | null;
  state: DialogueState;
}

export function createHint({ term, definition, example }: AnswerPhrase): Hint {
  return { example, phrase: { term, definition } };
}
