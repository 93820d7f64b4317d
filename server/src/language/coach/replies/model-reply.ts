import { SCENARIOS } from '@offcuff/domain';
import { z } from 'zod';

import { readContentText } from '../../../content-files';
import type { LanguageModel } from '../../../providers/language-model';
import { truncateText } from '../../text/truncate-text';
import { suggestConversation, suggestFreeWriting, suggestPrompt } from '../activities';
import { calculateIssueRate, type LearnerSummary, listUpcomingEvents } from '../learner-summary';
import { rankSuggestions } from '../planner';
import type { Suggestion } from '../suggestion';
import type { Reply } from './reply';

const INSTRUCTIONS = readContentText('prompts/coach-reply.md');
const MAX_OUTPUT_TOKENS = 400;
const MAX_REPLY_LENGTH = 1500;
/** Below the app's 15-second request timeout. */
const TIMEOUT_MILLISECONDS = 12_000;
const MAX_MISTAKE_GROUP_COUNT = 6;
const MAX_EXAMPLE_LENGTH = 300;

interface ChatTranscript {
  /** Oldest first. */
  messages: { role: string; text: string }[];
  message: string;
}

/** Holds an open chat. The model chooses a card by id, so it cannot offer one that is not listed. */
export async function generateModelReply(
  languageModel: LanguageModel,
  summary: LearnerSummary,
  chat: ChatTranscript,
): Promise<Reply> {
  const suggestions = listOfferedSuggestions(summary);
  const cards = suggestions.map(({ title, subtitle, reason }, index) => ({
    id: `card${index + 1}`,
    title,
    subtitle,
    reason,
  }));
  const cardIds = cards.map(({ id }) => id);

  const { text, cardId } = await languageModel.generateObject({
    taskName: 'coach_reply',
    instructions: INSTRUCTIONS,
    input: { learner: describeLearner(summary), cards, ...chat },
    outputSchema: z.object({
      text: z.string().trim().min(1).max(MAX_REPLY_LENGTH),
      cardId: z.enum(cardIds).nullable(),
    }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    timeoutMilliseconds: TIMEOUT_MILLISECONDS,
  });
  return { text, suggestion: suggestions.find((_, index) => cardIds[index] === cardId) ?? null };
}

/** The planner's ranking, then the activities that an upcoming event may call for. */
function listOfferedSuggestions(summary: LearnerSummary): Suggestion[] {
  return [
    ...rankSuggestions(summary),
    ...SCENARIOS.flatMap((scenario) => suggestConversation(summary, scenario) ?? []),
    suggestFreeWriting('email'),
    suggestFreeWriting('essay'),
    suggestPrompt(summary, { goals: ['exams'] }),
  ];
}

function describeLearner(summary: LearnerSummary): Record<string, unknown> {
  const { level, goals, today, streakDays, coins, practiceTotals, wordbook } = summary;
  return {
    level,
    goals,
    today,
    streakDays,
    coins,
    practiceTotals,
    wordbook,
    upcomingEvents: listUpcomingEvents(summary),
    issuesPer100WordsNewestFirst: summary.drafts.map((draft) => calculateIssueRate([draft])),
    conversationsNewestFirst: summary.conversations.map(({ averageWpm, fillerCount }) => ({
      averageWpm,
      fillerCount,
    })),
    mistakes: summary.mistakeGroups
      .slice(0, MAX_MISTAKE_GROUP_COUNT)
      .map(({ title, status, occurrences }) => ({
        title,
        status,
        count: occurrences.length,
        example: truncateText(occurrences[0]?.sentence ?? '', MAX_EXAMPLE_LENGTH),
      })),
  };
}
