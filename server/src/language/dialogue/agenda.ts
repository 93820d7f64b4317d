import { CONVERSATION_LIMITS } from '@offcuff/domain';

import type { AgendaQuestion, DialogueSetting, DialogueState } from './dialogue-state';
import { listKnownFactKinds } from './memory-notes';
import { sortByLeastRecent } from './recency';
import { analyzeScenarioContext, type ScenarioContext } from './scenario-context';
import type { ScenarioPlan, Stage } from './scenario-plans';

/** Enough for a conversation in which the persona asks no follow-up. */
const MAX_AGENDA_LENGTH = CONVERSATION_LIMITS.maxTurnCount / 2;
const CLOSING_QUESTION_COUNT = 2;
const CONTEXT_SUBJECT = 'the details that you shared';

interface DialogueHistory {
  scenarioContext: string | null;
  memoryNotes: string[];
  /** `usedLines` of the learner's recent conversations in this scenario, oldest first. */
  earlierConversations: string[][];
}

/** Plans a conversation. Each stage contributes the questions that were asked least recently. */
export function createDialogueState(
  { content, scenario }: DialogueSetting,
  { scenarioContext, memoryNotes, earlierConversations }: DialogueHistory,
): DialogueState {
  const plan = content.plans[scenario];
  const context = analyzeScenarioContext(content, scenarioContext ?? '');
  const situation = scenario === 'custom' ? context.situation : null;
  const history = earlierConversations.flat();
  const knownFactKinds = listKnownFactKinds(content, memoryNotes);

  const rankQuestions = ({ questions, subject }: Stage): AgendaQuestion[] =>
    sortByLeastRecent(questions, history, ({ text }) => text)
      .filter((question) => !isAnswered(question, knownFactKinds))
      .map((question) => ({ ...question, subject }));
  const selectQuestions = (stage: Stage): AgendaQuestion[] =>
    rankQuestions(stage).slice(0, stage.questionCount);

  const middleStages = plan.stages.slice(1, -1);
  const spareQuestions = middleStages.flatMap((stage) =>
    rankQuestions(stage).slice(stage.questionCount),
  );
  const middleQuestions = middleStages.flatMap((stage) =>
    selectQuestions(stage).map((question, index) => ({
      ...question,
      needsTransition: index === 0,
    })),
  );
  const agenda = [
    ...(situation?.stages ?? plan.stages.slice(0, 1)).flatMap(selectQuestions),
    ...(situation
      ? addOpeningTransition(middleQuestions, plan.rolePlayEnding)
      : interleaveQuestions(createContextQuestions(plan, context.terms, history), middleQuestions)),
    ...sortByLeastRecent(spareQuestions, history, ({ text }) => text),
  ];

  return {
    agenda: agenda.slice(0, MAX_AGENDA_LENGTH),
    closingQuestions: plan.stages.slice(-1).flatMap(selectQuestions),
    introduction: situation?.introduction ?? createIntroduction(plan, context),
    plannedQuestion: null,
    openQuestion: null,
    followUpKinds: [],
    askedPhrases: [],
    usedLines: [],
    earlierLines: earlierConversations.at(-1) ?? [],
    coveredSubjects: [],
    coveredTopics: [],
    newNotes: [],
  };
}

/** `remainingReplyCount` includes the reply that is being composed. */
export function isClosing(remainingReplyCount: number): boolean {
  return remainingReplyCount <= CLOSING_QUESTION_COUNT;
}

/** Returns the next planned question, postponing any that the conversation has covered in passing. */
export function findNextQuestion(
  { content }: DialogueSetting,
  state: DialogueState,
  remainingReplyCount: number,
): AgendaQuestion {
  const knownFactKinds = listKnownFactKinds(content, state.newNotes);
  const isCovered = (question: AgendaQuestion): boolean =>
    isAnswered(question, knownFactKinds) || state.coveredTopics.includes(question.topic ?? '');
  const [question] = isClosing(remainingReplyCount)
    ? [...state.closingQuestions, ...state.agenda]
    : [...state.agenda.filter((candidate) => !isCovered(candidate)), ...state.agenda];
  if (!question) {
    throw new Error(`agenda is empty, remainingReplyCount=${remainingReplyCount}`);
  }
  return question;
}

export function markQuestionAsked(state: DialogueState, question: AgendaQuestion): DialogueState {
  const isOtherQuestion = ({ text }: AgendaQuestion): boolean => text !== question.text;
  return {
    ...state,
    agenda: state.agenda.filter(isOtherQuestion),
    closingQuestions: state.closingQuestions.filter(isOtherQuestion),
    introduction: null,
    plannedQuestion: question,
    openQuestion: { text: question.text, phrase: question.phrase },
    followUpKinds: [],
    askedPhrases: [...state.askedPhrases, question.phrase],
    usedLines: [...state.usedLines, question.text],
  };
}

function isAnswered({ skipIfKnown }: { skipIfKnown?: string }, knownFactKinds: string[]): boolean {
  return skipIfKnown !== undefined && knownFactKinds.includes(skipIfKnown);
}

/** Pairs each template with its own term, preferring a pairing that has not been asked. */
function createContextQuestions(
  { contextQuestions }: ScenarioPlan,
  terms: string[],
  history: string[],
): AgendaQuestion[] {
  const unusedTemplates = new Set(contextQuestions);
  return terms.slice(0, contextQuestions.length).flatMap((term) => {
    const pairings = [...unusedTemplates].map((template) => ({
      template,
      text: template.text.split('{term}').join(term),
    }));
    const [pairing] = sortByLeastRecent(pairings, history, ({ text }) => text);
    if (!pairing) {
      return [];
    }
    unusedTemplates.delete(pairing.template);
    return [{ ...pairing.template, text: pairing.text, subject: CONTEXT_SUBJECT }];
  });
}

function addOpeningTransition(questions: AgendaQuestion[], transition?: string): AgendaQuestion[] {
  return questions.map((question, index) => (index === 0 ? { ...question, transition } : question));
}

function interleaveQuestions(first: AgendaQuestion[], second: AgendaQuestion[]): AgendaQuestion[] {
  return second.flatMap((question, index) => [...first.slice(index, index + 1), question]);
}

function createIntroduction(plan: ScenarioPlan, { role, terms }: ScenarioContext): string | null {
  const [term] = terms;
  if (role && plan.roleIntroduction) {
    return plan.roleIntroduction.split('{role}').join(role);
  }
  if (term && plan.termIntroduction) {
    return plan.termIntroduction.split('{term}').join(term);
  }
  return null;
}
