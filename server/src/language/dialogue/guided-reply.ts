import { findNextQuestion, isClosing } from './agenda';
import { analyzeAnswer, type Answer } from './analyze-answer';
import { answerQuestion } from './answer-question';
import { classifyTurn } from './classify-turn';
import type { DialogueReply, DialogueSetting, DialogueState } from './dialogue-state';
import { chooseFollowUp, type FollowUp } from './follow-ups';
import type { LineKind } from './persona-definitions';
import { chooseReaction } from './reactions';
import { explainQuestion, repeatQuestion, returnToQuestion } from './repeat-question';
import { ReplyBuilder } from './reply-builder';

/** Said even where the persona would otherwise go straight to an answer or a prompt for more. */
const PERSONAL_REACTIONS: LineKind[] = ['greeting', 'positive', 'negative'];

interface GuidedInput {
  answerText: string;
  memoryNotes: string[];
  /** Includes this reply. */
  remainingReplyCount: number;
}

/** Replies to the learner's turn with no model. */
export function createGuidedReply(
  setting: DialogueSetting,
  state: DialogueState,
  input: GuidedInput,
): DialogueReply {
  const reply = new ReplyBuilder(state);
  const isComplete = respondToTurn(setting, reply, input);
  if (!isComplete) {
    askNextQuestion(setting, reply, input.remainingReplyCount);
  }
  return reply.buildReply();
}

/** Returns true if the reply is complete, and false if the next planned question should follow. */
function respondToTurn(setting: DialogueSetting, reply: ReplyBuilder, input: GuidedInput): boolean {
  const { lines } = setting.persona;
  const answer = analyzeAnswer(setting.content, input.answerText);
  const turnKind = classifyTurn(setting.content, answer);

  switch (turnKind) {
    case 'unintelligible':
      return repeatQuestion(setting, reply, lines.unintelligible);
    case 'repeatRequest':
      return repeatQuestion(setting, reply, lines.repeat);
    case 'clarificationRequest':
      return explainQuestion(setting, reply);
    case 'farewell':
      reply.addRepeatableLine(lines.farewell);
      return true;
    case 'timeRequest':
      reply.addRepeatableLine(lines.waiting);
      return true;
    case 'distress':
      reply.addRepeatableLine(lines.sympathy);
      return false;
    case 'alreadySaid':
    case 'unsure':
      reply.addRepeatableLine(lines[turnKind]);
      answerQuestion(setting, reply, answer, input.memoryNotes);
      return false;
    case 'question':
      answerQuestion(setting, reply, answer, input.memoryNotes);
      return !isClosing(input.remainingReplyCount) && returnToQuestion(setting, reply);
    case 'answer':
      return respondToAnswer(setting, reply, answer, input);
  }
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
  const reaction = chooseReaction(setting.content, reply.state, answer);
  const lineKind = PERSONAL_REACTIONS.includes(reaction)
    ? reaction
    : chooseLeadIn(reaction, answer, followUp);

  if (lineKind && !reply.addLine(lines[lineKind])) {
    reply.addLine(lines.neutral);
  }
  answerQuestion(setting, reply, answer, memoryNotes);
  if (followUp) {
    reply.askFollowUp(followUp.kind, followUp.text, followUp.phrase);
  }
  return followUp !== undefined;
}

/** An answer to the learner's question needs no lead-in, and nor does a request for an element. */
function chooseLeadIn(reaction: LineKind, answer: Answer, followUp?: FollowUp): LineKind | null {
  if (answer.questionTokens.length > 0) {
    return null;
  }
  if (followUp?.kind === 'tooShort') {
    return 'tooShort';
  }
  return !followUp || followUp.kind === 'subject' || followUp.kind === 'probe' ? reaction : null;
}

function askNextQuestion(
  setting: DialogueSetting,
  reply: ReplyBuilder,
  remainingReplyCount: number,
): void {
  const { lines } = setting.persona;
  const question = findNextQuestion(setting, reply.state, remainingReplyCount);
  const hasChangedSubject = [...lines.sympathy, ...lines.withdrawal].includes(
    reply.state.usedLines.at(-1) ?? '',
  );
  if (remainingReplyCount === 1) {
    reply.addLine(lines.lastQuestion);
  } else if (question.transition) {
    reply.addLine([question.transition]);
  } else if (question.needsTransition && !hasChangedSubject) {
    reply.addLine(lines.transition);
  }
  reply.askPlannedQuestion(question);
}
