import type { DialogueSetting } from './dialogue-state';
import { isSelfContained } from './persona-questions';
import type { ReplyBuilder } from './reply-builder';

// Each function returns false if the persona should move on to its next question instead.

/** Says the open question again after one of `introductions`, once per planned question. */
export function repeatQuestion(
  { persona }: DialogueSetting,
  reply: ReplyBuilder,
  introductions: string[],
): boolean {
  const { openQuestion, followUpKinds } = reply.state;
  if (!openQuestion || followUpKinds.includes('repeat')) {
    reply.addLine(persona.lines.withdrawal);
    return false;
  }
  reply.addLine(introductions);
  reply.repeatOpenQuestion();
  return true;
}

/** Explains a planned question with its example answer. A follow-up has none, so it is withdrawn. */
export function explainQuestion({ persona }: DialogueSetting, reply: ReplyBuilder): boolean {
  const { openQuestion, plannedQuestion } = reply.state;
  const isPlanned = plannedQuestion !== null && openQuestion?.text === plannedQuestion.text;
  const explanations = isPlanned
    ? persona.lines.explanation.map((line) =>
        line.replace('{example}', plannedQuestion.phrase.example),
      )
    : [];
  if (!reply.addLine(explanations)) {
    reply.addLine(persona.lines.withdrawal);
    return false;
  }
  reply.repeatOpenQuestion();
  return true;
}

/** Asks again after the learner has replied with only a question of their own. */
export function returnToQuestion(
  { content, persona }: DialogueSetting,
  reply: ReplyBuilder,
): boolean {
  const { openQuestion, plannedQuestion, followUpKinds } = reply.state;
  // A question with no probe, such as "Any questions for me?", is answered by a question.
  if (!openQuestion || !plannedQuestion?.probe || followUpKinds.includes('repeat')) {
    return false;
  }
  if (openQuestion.text !== plannedQuestion.text && !isSelfContained(content, openQuestion.text)) {
    return false;
  }
  reply.addLine(persona.lines.backToQuestion);
  reply.repeatOpenQuestion();
  return true;
}
