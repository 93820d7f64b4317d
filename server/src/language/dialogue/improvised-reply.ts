import type { Level } from '@offcuff/domain';
import { z } from 'zod';

import type { LanguageModel } from '../../providers/language-model';
import { truncateText } from '../text/truncate-text';
import { findNextQuestion, markQuestionAsked } from './agenda';
import {
  createHint,
  type DialogueReply,
  type DialogueSetting,
  type DialogueState,
} from './dialogue-state';
import { mergeMemoryNotes } from './memory-notes';

const MAX_OUTPUT_TOKENS = 400;
const TIMEOUT_MILLISECONDS = 25_000;
// With the context and the memory, these limits keep a request inside a 4,000-token window.
const MAX_TRANSCRIPT_TURN_COUNT = 8;
const MAX_EARLIER_TURN_LENGTH = 500;
const MAX_LATEST_TURN_LENGTH = 2000;
const MAX_CONTEXT_LENGTH = 3000;

const outputSchema = z.object({
  reply: z.string().trim().min(1).max(600),
  asksPlannedQuestion: z.boolean(),
  exampleAnswer: z.string().max(300),
  learnerFact: z.string().max(160).nullable(),
});

type Transcript = { speaker: string; text: string }[];

interface ImprovisationInput {
  level: Level;
  scenarioContext: string | null;
  memoryNotes: string[];
  transcript: Transcript;
  /** Includes this reply. */
  remainingReplyCount: number;
}

/** Asks `languageModel` for the next turn along the plan. Rejects with a `ProviderError`. */
export async function createImprovisedReply(
  languageModel: LanguageModel,
  setting: DialogueSetting,
  state: DialogueState,
  input: ImprovisationInput,
): Promise<DialogueReply> {
  const { content, persona, scenario } = setting;
  const question = findNextQuestion(setting, state, input.remainingReplyCount);
  const output = await languageModel.generateObject({
    taskName: 'persona_reply',
    instructions: content.modelInstructions,
    input: {
      persona: { name: persona.name, character: persona.character },
      scenario,
      scenarioContext:
        input.scenarioContext && truncateText(input.scenarioContext, MAX_CONTEXT_LENGTH),
      level: input.level,
      memoryNotes: mergeMemoryNotes(content, input.memoryNotes, state.newNotes),
      transcript: shortenTranscript(input.transcript),
      plannedQuestion: question.text,
      isLastReply: input.remainingReplyCount === 1,
    },
    outputSchema,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    timeoutMilliseconds: TIMEOUT_MILLISECONDS,
  });

  const example = normalizeOutput(output.exampleAnswer);
  const improvisedHint = example ? { example, phrase: null } : null;
  const fact = normalizeOutput(output.learnerFact ?? '');
  const facts = input.transcript.length > 0 && /^Your?\b/.test(fact) ? [fact] : [];
  return {
    text: normalizeOutput(output.reply),
    hint: output.asksPlannedQuestion ? createHint(question.phrase) : improvisedHint,
    state: {
      ...(output.asksPlannedQuestion ? markQuestionAsked(state, question) : state),
      newNotes: mergeMemoryNotes(content, state.newNotes, facts),
    },
  };
}

/** The latest turn keeps more, because a long answer often ends with a question. */
function shortenTranscript(transcript: Transcript): Transcript {
  return transcript.slice(-MAX_TRANSCRIPT_TURN_COUNT).map((turn) => {
    const maxLength = turn === transcript.at(-1) ? MAX_LATEST_TURN_LENGTH : MAX_EARLIER_TURN_LENGTH;
    return { speaker: turn.speaker, text: truncateText(turn.text, maxLength) };
  });
}

/** A memory note is one line, and a spoken turn has no layout. */
function normalizeOutput(text: string): string {
  return text.replaceAll(/\s+/g, ' ').trim();
}
