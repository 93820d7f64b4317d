import type { Answer } from './analyze-answer';
import type { DialogueSetting } from './dialogue-state';
import {
  isAnsweredBy,
  isAnticipatedBy,
  isClosedQuestion,
  isSelfContained,
} from './persona-questions';
import type { ReplyBuilder } from './reply-builder';
import type { AnswerElement, AnswerPhrase } from './scenario-plans';
import { findSubjectQuestions } from './subjects';

const MIN_ANSWER_WORD_COUNT = { interview: 7, meeting: 6, custom: 6, smallTalk: 4 } as const;
/** A longer answer has probably covered the question's probe already. */
const MAX_PROBED_WORD_COUNT = { interview: 9, meeting: 9, custom: 8, smallTalk: 10 } as const;
/** A longer answer may give its reason or its result in words that no cue lists. */
const MAX_INCOMPLETE_WORD_COUNT = { reason: 15, result: 20 } as const;

export interface FollowUp {
  kind: AnswerElement | 'tooShort' | 'subject' | 'probe';
  text: string;
  phrase: AnswerPhrase;
}

/** Returns the follow-up that `answer` invites, or undefined if the plan should move on. */
export function chooseFollowUp(
  setting: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
): FollowUp | undefined {
  const { plannedQuestion, followUpKinds } = reply.state;
  const answeredKinds = followUpKinds.filter((kind) => kind !== 'repeat');
  const isAtLimit = answeredKinds.length >= setting.persona.followUpLimit;
  if (!plannedQuestion?.probe || isAtLimit || answer.statesSignal('denial')) {
    return undefined;
  }

  const subjectFollowUp = findSubjectFollowUp(setting, reply, answer);
  if (answeredKinds.length > 0) {
    return subjectFollowUp;
  }
  const probe = findProbe(setting, reply, answer);
  if (answer.statementWordCount < MIN_ANSWER_WORD_COUNT[setting.scenario]) {
    return probe;
  }
  return findMissingElement(setting, reply, answer) ?? subjectFollowUp ?? probe;
}

export function isStoryElement(element: AnswerElement | undefined): boolean {
  return element === 'example' || element === 'result';
}

function findProbe(
  { content, scenario }: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
): FollowUp | undefined {
  const { plannedQuestion } = reply.state;
  const text = plannedQuestion?.probe && reply.findUnusedLine([plannedQuestion.probe]);
  if (!text || answer.statementWordCount > MAX_PROBED_WORD_COUNT[scenario]) {
    return undefined;
  }
  const isRedundant = isAnsweredBy(content, text, answer) || isAnticipatedBy(text, answer);
  const followsDigression = answer.questionTokens.length > 0;
  if (isRedundant || (followsDigression && !isSelfContained(content, text))) {
    return undefined;
  }

  const isTooShort =
    answer.statementWordCount < MIN_ANSWER_WORD_COUNT[scenario] &&
    !answer.isConcrete &&
    !isClosedQuestion(content, plannedQuestion.text);
  return { kind: isTooShort ? 'tooShort' : 'probe', text, phrase: plannedQuestion.phrase };
}

function findMissingElement(
  { content, persona }: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
): FollowUp | undefined {
  const expected = reply.state.plannedQuestion?.expects;
  // After the persona has answered a question, its "Why?" would seem to be about that.
  if (!expected || answer.questionTokens.length > 0) {
    return undefined;
  }

  const elements: AnswerElement[] = expected === 'result' ? ['example', 'result'] : [expected];
  if (persona.insistsOn && isStoryElement(expected) && answer.statesSignal('improvement')) {
    elements.push(persona.insistsOn);
  }
  const kind = elements.find((element) => !hasElement(answer, element));
  const text = kind && reply.findUnusedLine(persona.followUps[kind]);
  return kind && text ? { kind, text, phrase: content.followUpPhrases[kind] } : undefined;
}

/** Errs towards true, because asking for what was just said is worse than not asking. */
function hasElement(answer: Answer, element: AnswerElement): boolean {
  if (element === 'example') {
    return answer.isNarrative || answer.hasFigure || answer.statesSignal('time');
  }
  if (element === 'figure') {
    return answer.hasFigure || answer.statesSignal('time');
  }
  return (
    answer.statementWordCount > MAX_INCOMPLETE_WORD_COUNT[element] ||
    answer.statesSignal(element) ||
    answer.statesSignal('improvement')
  );
}

function findSubjectFollowUp(
  { content, scenario }: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
): FollowUp | undefined {
  const { followUpKinds, usedLines, earlierLines } = reply.state;
  if (followUpKinds.includes('subject')) {
    return undefined;
  }

  const text = findSubjectQuestions(content, scenario, answer.statementTokens)
    .filter((questions) => !questions.some((question) => usedLines.includes(question)))
    .flat()
    .find(
      (question) => !earlierLines.includes(question) && !isAnsweredBy(content, question, answer),
    );
  return text ? { kind: 'subject', text, phrase: content.followUpPhrases.subject } : undefined;
}
