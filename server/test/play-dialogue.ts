import { CONVERSATION_LIMITS, type Scenario } from '@offcuff/domain';

import { createDialogueState } from '../src/language/dialogue/agenda';
import { loadDialogueContent } from '../src/language/dialogue/dialogue-content';
import type { DialogueReply, DialogueState } from '../src/language/dialogue/dialogue-state';
import { createGuidedOpening } from '../src/language/dialogue/guided-opening';
import { createGuidedReply } from '../src/language/dialogue/guided-reply';
import {
  loadPersonaDefinitions,
  type PersonaDefinition,
} from '../src/language/dialogue/persona-definitions';
import { recordAnswer } from '../src/language/dialogue/record-answer';

export const content = loadDialogueContent();
export const personas = loadPersonaDefinitions();

interface DialogueOptions {
  personaId: string;
  scenario: Scenario;
  answers?: string[];
  scenarioContext?: string;
  memoryNotes?: string[];
  earlierConversations?: string[][];
}

interface PlayedDialogue {
  /** The opening, then one reply per answer. */
  replies: DialogueReply[];
  lastText: string;
  state: DialogueState;
}

export function getPersona(personaId: string): PersonaDefinition {
  const persona = personas.find(({ id }) => id === personaId);
  if (!persona) {
    throw new Error(`unknown personaId=${personaId}`);
  }
  return persona;
}

/** Plays a guided conversation with no server. */
export function playDialogue(options: DialogueOptions): PlayedDialogue {
  const { scenario, answers = [], memoryNotes = [], earlierConversations = [] } = options;
  const setting = { content, persona: getPersona(options.personaId), scenario };
  const history = {
    scenarioContext: options.scenarioContext ?? null,
    memoryNotes,
    earlierConversations,
  };

  let reply = createGuidedOpening(setting, createDialogueState(setting, history), memoryNotes);
  const replies = [reply];
  for (const answer of answers) {
    const remainingReplyCount = CONVERSATION_LIMITS.maxTurnCount / 2 - replies.length;
    const state = recordAnswer(content, reply.state, answer);
    reply = createGuidedReply(setting, state, {
      answerText: answer,
      memoryNotes,
      remainingReplyCount,
    });
    replies.push(reply);
  }
  return { replies, lastText: reply.text, state: reply.state };
}
