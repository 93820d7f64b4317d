import { findNextQuestion, isClosing } from './agenda';
import { analyzeAnswer, type Answer, findQuestionTopic } from './analyze-answer';
import type { DialogueReply, DialogueSetting, DialogueState } from './dialogue-state';
import { chooseFollowUp } from './follow-ups';
import type { LineKind } from './persona-definitions';
import { ReplyBuilder } from './reply-builder';

/** In a longer answer, "I'm not sure" or "pardon" is part of a real answer. */
const MAX_REMARK_WORD_COUNT = 10;
const MIN_DETAILED_WORD_COUNT = 30;
/** Said even where the persona would otherwise go straight to an answer or a prompt for more. */
const PERSONAL_REACTIONS: LineKind[] = ['greeting', 'positive', 'negative'];

/** Replies to `answerText` with no model. `remainingReplyCount` includes this reply. */
export function createGuidedReply(
  setting: DialogueSetting,
  state: DialogueState,
  answerText: string,
  remainingReplyCount: number,
): DialogueReply {
  const { lines } = setting.persona;
  const reply = new ReplyBuilder(state);
  const answer = analyzeAnswer(setting.content, answerText);
  const isRemark = answer.statementWordCount <= MAX_REMARK_WORD_COUNT;

  if (!answer.isIntelligible || (isRemark && answer.hasSignal('repeatRequest'))) {
    if (repeatOpenQuestion(setting, reply, answer)) return reply.buildReply();
  } else if (isRemark && answer.hasSignal('farewell') && reply.addLine(lines.farewell)) {
    return reply.buildReply();
  } else if (isRemark && answer.hasSignal('unsure')) {
    reply.addLine(lines.unsure);
  } else if (answer.hasSignal('distress')) {
    reply.addLine(lines.sympathy);
  } else if (respondToAnswer(setting, reply, answer, remainingReplyCount)) {
    return reply.buildReply();
  }

  askNextQuestion(setting, reply, remainingReplyCount);
  return reply.buildReply();
}

/** Repeats a question once, with an example answer if the learner asked. Returns false after that. */
function repeatOpenQuestion(
  { persona }: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
): boolean {
  const { openQuestion, followUpKinds } = reply.state;
  if (!openQuestion || followUpKinds.includes('repeat')) {
    reply.addLine(persona.lines.unsure);
    return false;
  }
  reply.addLine(answer.isIntelligible ? persona.lines.repeat : persona.lines.unintelligible);
  reply.addText(openQuestion.text);
  reply.askFollowUp('repeat', openQuestion.text, openQuestion.phrase);
  return true;
}

/** Reacts to the answer and to any question in it. Returns true if it also asked a follow-up. */
function respondToAnswer(
  setting: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
  remainingReplyCount: number,
): boolean {
  const { lines } = setting.persona;
  const followUp = isClosing(remainingReplyCount)
    ? undefined
    : chooseFollowUp(setting, reply, answer);
  const reaction = chooseReaction(answer, reply.state);
  const isPersonal = PERSONAL_REACTIONS.includes(reaction);
  const isChallenge = followUp && followUp.kind !== 'subject' && followUp.kind !== 'probe';

  if (answer.questionTokens.length > 0) {
    if (isPersonal) reply.addLine(lines[reaction]);
    answerQuestion(setting, reply, answer);
  } else if (followUp?.kind === 'tooShort') {
    reply.addLine(isPersonal ? lines[reaction] : lines.tooShort);
  } else if (!isChallenge && !reply.addLine(lines[reaction])) {
    reply.addLine(lines.neutral);
  }

  if (followUp) reply.askFollowUp(followUp.kind, followUp.text, followUp.phrase);
  return followUp !== undefined;
}

function chooseReaction(answer: Answer, state: DialogueState): LineKind {
  const isPositive = answer.hasSignal('positive');
  const isNegative = answer.hasSignal('negative');
  const askedFor = state.followUpKinds.at(-1) ?? state.plannedQuestion?.expects;
  if (isPositive !== isNegative) return isPositive ? 'positive' : 'negative';
  if (answer.hasSignal('greeting')) return 'greeting';
  if (askedFor === 'figure' && answer.hasFigure) return 'figure';
  return answer.statementWordCount >= MIN_DETAILED_WORD_COUNT ? 'detailed' : 'neutral';
}

function answerQuestion(
  { content, persona }: DialogueSetting,
  reply: ReplyBuilder,
  answer: Answer,
): void {
  const returnedTopic = answer.hasSignal('returnedQuestion')
    ? (reply.state.plannedQuestion?.topic ?? 'wellbeing')
    : undefined;
  const topic = findQuestionTopic(content, answer.questionTokens) ?? returnedTopic;
  const personaAnswer = topic && persona.answers[topic];
  if (!personaAnswer || !reply.addLine([personaAnswer])) {
    reply.addLine(persona.lines.deflection);
  }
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
