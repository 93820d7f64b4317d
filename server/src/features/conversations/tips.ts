import { countWords } from '@offcuff/domain';
import { and, eq, isNull } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { findFillers, removeFillers } from '../../speech/fillers';
import { calculateWpm } from '../../speech/pace';
import { findGeneralStressTip } from '../../speech/stress-tips';
import type { SpokenSegment } from '../../speech/turn-transcription';
import { runUserTransaction } from '../accounts/user-transaction';
import { recordMistakes } from '../mistakes/service';
import { findTermUsages, recordTermUsages, type TermUsage } from '../words/usages';
import {
  type Correction,
  createOccurrenceKey,
  describeCorrection,
  rankCorrections,
} from './natural-wording';
import type { Tips } from './schemas';
import { type Conversation, findTurn, type Turn } from './store';
import { turns } from './tables';

interface TurnAnalysis {
  tips: Tips;
  /** The turn without its fillers. The spans of `corrections` refer to it. */
  text: string;
  corrections: Correction[];
  usages: TermUsage[];
}

/**
 * Analyzes a user turn and stores its tips, with the mistakes and the goal usages that they show.
 * If tips were stored meanwhile, returns those. `segments` is empty when the audio is not at hand.
 */
export async function createTips(
  context: ServerContext,
  conversation: Conversation,
  turn: Turn,
  segments: SpokenSegment[] = [],
): Promise<Tips> {
  const { tips, text, corrections, usages } = await analyzeTurn(
    context,
    conversation,
    turn,
    segments,
  );

  return runUserTransaction(context, conversation.userId, async (transaction) => {
    const { rowCount } = await transaction.database
      .update(turns)
      .set({ tips })
      .where(
        and(eq(turns.conversationId, conversation.id), eq(turns.id, turn.id), isNull(turns.tips)),
      );
    if (rowCount === 0) {
      return (await findTurn(transaction.database, conversation.id, turn.id))?.tips ?? tips;
    }
    // A sample transcript is not what the learner said, so it stays out of their history.
    if (!turn.isSample) {
      const source = { sourceType: 'speaking', sourceId: conversation.id } as const;
      const occurrences = corrections.map((correction, rank) => ({
        ...correction,
        occurrenceKey: createOccurrenceKey(turn.id, rank),
      }));
      await recordMistakes(transaction, source, text, occurrences);
      await recordTermUsages(transaction, { ...source, usages });
    }
    return tips;
  });
}

export function isAwaitingTips({ speaker, tips }: Turn): boolean {
  return speaker === 'user' && tips === null;
}

async function analyzeTurn(
  context: ServerContext,
  conversation: Conversation,
  turn: Turn,
  segments: SpokenSegment[],
): Promise<TurnAnalysis> {
  const text = removeFillers(turn.text);
  const goalTerms = conversation.goals.map(({ term }) => term);
  const [items, usages, stress] = await Promise.all([
    context.workers.checker.runTask('checkText', { text, mode: 'speech' }),
    findTermUsages(context, text, goalTerms),
    findStress(context, turn, segments),
  ]);
  const corrections = rankCorrections(items);
  const [naturalWording = null, ...otherWordings] = corrections.map((correction) =>
    describeCorrection(text, correction, corrections),
  );
  const { speakingSeconds } = turn;

  const tips = {
    turnId: turn.id,
    wpm: speakingSeconds === null ? null : calculateWpm(countWords(turn.text), speakingSeconds),
    fillerCount: findFillers(turn.text).length,
    pronNotes: stress?.isFromAudio ? [`Check the stress: ${stress.display}`] : [],
    stress,
    naturalWording,
    otherWordings,
    usedGoalTerms: [...new Set(usages.map(({ term }) => term))],
    isSample: turn.isSample,
  };
  return { tips, text, corrections, usages };
}

async function findStress(
  { workers }: ServerContext,
  turn: Turn,
  segments: SpokenSegment[],
): Promise<Tips['stress']> {
  if (turn.isSample) {
    return null;
  }
  const hint =
    segments.length > 0 ? await workers.speech.runTask('findTurnStressHint', segments) : null;
  const note = hint ?? findGeneralStressTip(turn.text);
  return note && { word: note.word, display: note.display, isFromAudio: hint !== null };
}
