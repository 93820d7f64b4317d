import type { Answer } from './analyze-answer';
import type { DialogueSetting } from './dialogue-state';
import type { ReplyBuilder } from './reply-builder';
import type { AnswerElement, AnswerPhrase } from './scenario-plans';
import { findSubjectQuestions } from './subjects';

const MIN_ANSWER_WORD_COUNT = { interview: 7, meeting: 6, custom: 6, smallTalk: 4 } as const;
/** A longer answer has probably covered the question's probe already. */
const MAX_PROBED_WORD_COUNT = { interview: 9, meeting: 9, custom: 8, smallTalk: 14 } as const;
/** A longer answer to a request for reasons is taken to give some. */
const MAX_UNREASONED_WORD_COUNT = 30;

interface FollowUp {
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
  if (!plannedQuestion?.probe || followUpKinds.length >= setting.persona.followUpLimit) {
    return undefined;
  }
  const probe = reply.findUnusedLine([plannedQuestion.probe]);
  const { phrase, expects } = plannedQuestion;
  const isFirstAnswer = followUpKinds.length === 0;

  // "Three weeks." fully answers a question about a figure.
  const isTooShort = answer.statementWordCount < MIN_ANSWER_WORD_COUNT[setting.scenario];
  if (isTooShort && !(expects === 'figure' && answer.hasFigure)) {
    return isFirstAnswer && probe ? { kind: 'tooShort', text: probe, phrase } : undefined;
  }

  const followUp =
    findMissingElement(setting, reply, answer) ?? findSubjectFollowUp(setting, reply, answer);
  const isBrief = answer.statementWordCount <= MAX_PROBED_WORD_COUNT[setting.scenario];
  if (!followUp && isFirstAnswer && isBrief && probe) {
    return { kind: 'probe', text: probe, phrase };
  }
  return followUp;
}

function findMissingElement(
  { content, persona }: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
): FollowUp | undefined {
  const { plannedQuestion, followUpKinds } = reply.state;
  const expected = plannedQuestion?.expects;
  if (!expected || followUpKinds.length > 0) {
    return undefined;
  }

  const isStory = expected === 'example' || expected === 'result';
  const elements = isStory && persona.insistsOn ? [expected, persona.insistsOn] : [expected];
  const kind = elements.find((element) => !hasElement(answer, element));
  const text = kind && reply.findUnusedLine(persona.followUps[kind]);
  return kind && text ? { kind, text, phrase: content.followUpPhrases[kind] } : undefined;
}

function hasElement(answer: Answer, element: AnswerElement): boolean {
  if (element === 'figure') {
    return answer.hasFigure;
  }
  if (element === 'reason' && answer.statementWordCount > MAX_UNREASONED_WORD_COUNT) {
    return true;
  }
  return answer.hasSignal(element);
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

  const text = findSubjectQuestions(content, scenario, answer.tokens)
    .filter((questions) => !questions.some((question) => usedLines.includes(question)))
    .flat()
    .find((question) => !earlierLines.includes(question));
  return text ? { kind: 'subject', text, phrase: content.followUpPhrases.subject } : undefined;
}
