import { findNextQuestion } from './agenda';
import type { DialogueReply, DialogueSetting, DialogueState } from './dialogue-state';
import { findFactRule } from './facts';
import { ReplyBuilder } from './reply-builder';

/** Greets the learner and asks the first question, which is about a memory note where one suits. */
export function createGuidedOpening(
  setting: DialogueSetting,
  state: DialogueState,
  memoryNotes: string[],
): DialogueReply {
  const { content, persona, scenario } = setting;
  const reply = new ReplyBuilder(state);
  const note = chooseNoteToRecall(setting, state, memoryNotes);

  if (note === undefined) {
    reply.addLine(persona.openers[scenario] ?? []);
  } else {
    reply.addLine(persona.lines.welcomeBack);
    reply.addLine(listRecallLines(setting, note));
  }

  // A rehearsal starts with its own situation.
  const factRule = note && scenario !== 'custom' ? findFactRule(content, note) : undefined;
  const recallQuestion = reply.findUnusedLine(factRule?.questions ?? []);
  if (recallQuestion) {
    reply.askFollowUp('recall', recallQuestion, content.followUpPhrases.recall);
  } else {
    reply.askPlannedQuestion(findNextQuestion(setting, state, Infinity));
  }
  return reply.buildReply();
}

/** Prefers the newest fact that was not recalled last time, then any fact, then any note. */
function chooseNoteToRecall(
  setting: DialogueSetting,
  state: DialogueState,
  memoryNotes: string[],
): string | undefined {
  const facts = memoryNotes.filter((note) => findFactRule(setting.content, note)?.questions.length);
  const wasRecalled = (note: string): boolean =>
    listRecallLines(setting, note).some((line) => state.earlierLines.includes(line));
  return facts.findLast((note) => !wasRecalled(note)) ?? facts.at(-1) ?? memoryNotes.at(-1);
}

function listRecallLines({ persona }: DialogueSetting, note: string): string[] {
  const clause = note.charAt(0).toLowerCase() + note.slice(1).replace(/\.$/, '');
  return persona.lines.recall.map((line) => line.split('{fact}').join(clause));
}
