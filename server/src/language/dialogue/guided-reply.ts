import { findNextQuestion, isClosing } from './agenda';
import { analyzeAnswer, type Answer } from './analyze-answer';
import { answerQuestion } from './answer-question';
import type { DialogueReply, DialogueSetting, DialogueState } from './dialogue-state';
import { chooseFollowUp } from './follow-ups';
import type { LineKind } from './persona-definitions';
import { ReplyBuilder } from './reply-builder';

/** In a longer answer, "I'm not sure" or "pardon" is part of a real answer. */
const MAX_REMARK_WORD_COUNT = 10;
const MIN_DETAILED_WORD_COUNT = 30;
/** Said even where the persona would otherwise go straight to an answer or a prompt for more. */
const PERSONAL_REACTIONS: LineKind[] = ['greeting', 'positive', 'negative'];

interface GuidedInput {
  answerText: string;
  memoryNotes: string[];
  /** Includes this reply. */
  remainingReplyCount: number;
}

/** Replies to the learner's answer with no model. */
export function createGuidedReply(
  setting: DialogueSetting,
  state: DialogueState,
  input: GuidedInput,
): DialogueReply {
  const { lines } = setting.persona;
  const reply = new ReplyBuilder(state);
  const answer = analyzeAnswer(setting.content, input.answerText);
  const isRemark = answer.statementWordCount <= MAX_REMARK_WORD_COUNT;
  const isFarewell = isRemark ? answer.hasSignal('farewell') : answer.endsWithSignal('farewell');

  if (!answer.isIntelligible || (isRemark && answer.hasSignal('repeatRequest'))) {
    if (repeatOpenQuestion(setting, reply, answer)) {
      return reply.buildReply();
    }
  } else if (isFarewell && reply.addLine(lines.farewell)) {
    return reply.buildReply();
  } else if (isRemark && answer.hasSignal('timeRequest') && reply.addLine(lines.waiting)) {
    return reply.buildReply();
  } else if (isRemark && answer.hasSignal('unsure')) {
    reply.addLine(lines.unsure);
  } else if (answer.hasSignal('distress')) {
    reply.addLine(lines.sympathy);
  } else if (answer.statementWordCount === 0) {
    answerQuestion(setting, reply, answer, input.memoryNotes);
    if (returnToOpenQuestion(setting, reply, input.remainingReplyCount)) {
      return reply.buildReply();
    }
  } else if (respondToAnswer(setting, reply, answer, input)) {
    return reply.buildReply();
  }

  askNextQuestion(setting, reply, input.remainingReplyCount);
  return reply.buildReply();
}

/** Repeats a question once, with an example answer if the learner asked. Returns false after that. */
function repeatOpenQuestion(
  { persona }: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
): boolean {
  const isRepeated = askAgain(
    reply,
    answer.isIntelligible ? persona.lines.repeat : persona.lines.unintelligible,
  );
  if (!isRepeated) {
    reply.addLine(persona.lines.unsure);
  }
  return isRepeated;
}

/** Asks again after the learner has replied with only a question. Returns false to move on. */
function returnToOpenQuestion(
  { persona }: DialogueSetting,
  reply: ReplyBuilder,
  remainingReplyCount: number,
): boolean {
  // A question with no probe, such as "Any questions for me?", is answered by a question.
  const needsAnswer =
    Boolean(reply.state.plannedQuestion?.probe) && !isClosing(remainingReplyCount);
  return needsAnswer && askAgain(reply, persona.lines.backToQuestion);
}

function askAgain(reply: ReplyBuilder, introductions: string[]): boolean {
  const { openQuestion, followUpKinds } = reply.state;
  if (!openQuestion || followUpKinds.includes('repeat')) {
    return false;
  }
  reply.addLine(introductions);
  reply.addText(openQuestion.text);
  reply.askFollowUp('repeat', openQuestion.text, openQuestion.phrase);
  return true;
}

/** Reacts to the answer and to any question in it. Returns true if it also asked a follow-up. */
function respondToAnswer(
  setting: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
  { memoryNotes, remainingReplyCount }: GuidedInput,
): boolean {
  const { lines } = setting.persona;
  const followUp = isClosing(remainingReplyCount)
    ? undefined
    : chooseFollowUp(setting, reply, answer);
  const reaction = chooseReaction(answer, reply.state);
  const isPersonal = PERSONAL_REACTIONS.includes(reaction);
  const isChallenge = followUp && followUp.kind !== 'subject' && followUp.kind !== 'probe';

  if (answer.questionTokens.length > 0) {
    if (isPersonal) {
      reply.addLine(lines[reaction]);
    }
    answerQuestion(setting, reply, answer, memoryNotes);
  } else if (followUp?.kind === 'tooShort') {
    reply.addLine(isPersonal ? lines[reaction] : lines.tooShort);
  } else if (!isChallenge && !reply.addLine(lines[reaction])) {
    reply.addLine(lines.neutral);
  }

  if (followUp) {
    reply.askFollowUp(followUp.kind, followUp.text, followUp.phrase);
  }
  return followUp !== undefined;
}

function chooseReaction(answer: Answer, state: DialogueState): LineKind {
  const isPositive = answer.hasSignal('positive');
  const isNegative = answer.hasSignal('negative');
  const askedFor = state.followUpKinds.at(-1) ?? state.plannedQuestion?.expects;
  if (isPositive !== isNegative) {
    return isPositive ? 'positive' : 'negative';
  }
  if (answer.hasSignal('greeting')) {
    return 'greeting';
  }
  if (askedFor === 'figure' && answer.hasFigure) {
    return 'figure';
  }
  return answer.statementWordCount >= MIN_DETAILED_WORD_COUNT ? 'detailed' : 'neutral';
}

function askNextQuestion(
  setting: DialogueSetting,
  reply: ReplyBuilder,
  remainingReplyCount: number,
): void {
  const { lines } = setting.persona;
  const question = findNextQuestion(setting, reply.state, remainingReplyCount);
  if (remainingReplyCount === 1) {
    reply.addLine(lines.lastQuestion);
  } else if (question.needsTransition) {
    reply.addLine(lines.transition);
  }
  reply.askPlannedQuestion(question);
}
