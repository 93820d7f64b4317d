import { getTermKey } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import type { AnswerPhrase } from '../../language/dialogue/scenario-plans';
import { findFillers } from '../../speech/fillers';
import { countWrittenOccurrences } from '../mistakes/history';
import { requirePersona } from '../personas/service';
import { listSavedTerms } from '../words/service';
import { findTermUsages } from '../words/usages';
import type { Issue, Summary } from './schemas';
import type { Conversation, Turn } from './store';
import { calculateAverageWpm, type RankedIssues, rankIssues } from './top-issues';

const SUGGESTED_PHRASE_COUNT = 3;

/** The part of a summary that follows from the transcript alone. */
export type TranscriptSummary = Omit<Summary, 'coinsEarned' | 'newMemoryNotes'>;

export async function summarizeTranscript(
  context: ServerContext,
  conversation: Conversation,
  turns: Turn[],
): Promise<TranscriptSummary> {
  const { id: conversationId, personaId, scenario } = conversation;
  const userTurns = turns.filter(({ speaker }) => speaker === 'user');
  const farewells = requirePersona(context, personaId).lines.farewell;
  const [issues, suggestedPhrases] = await Promise.all([
    listIssues(context, conversation, userTurns),
    userTurns.length > 0 ? suggestPhrases(context, conversation, turns) : [],
  ]);

  return {
    conversationId,
    personaId,
    scenario,
    userTurnCount: userTurns.length,
    averageWpm: calculateAverageWpm(userTurns),
    fillerCount: userTurns.flatMap(({ text }) => findFillers(text)).length,
    ...issues,
    suggestedPhrases,
    usedGoalTerms: listUsedGoalTerms(turns),
    farewell: farewells[userTurns.length % farewells.length] ?? '',
    isSample: userTurns.some(({ isSample }) => isSample),
  };
}

export function listUsedGoalTerms(turns: Turn[]): string[] {
  return [...new Set(turns.flatMap(({ tips }) => tips?.usedGoalTerms ?? []))];
}

async function listIssues(
  context: ServerContext,
  { id, userId }: Conversation,
  userTurns: Turn[],
): Promise<RankedIssues> {
  const writtenCounts = await countWrittenOccurrences(context.database, userId, id);
  const { topIssues, otherCorrections } = rankIssues(userTurns, writtenCounts);
  return {
    topIssues: await Promise.all(topIssues.map((issue) => addMissingDefinition(context, issue))),
    otherCorrections,
  };
}

/** Suggests phrases that suit the questions asked and that the learner has neither used nor saved. */
async function suggestPhrases(
  context: ServerContext,
  { userId, dialogueState }: Conversation,
  turns: Turn[],
): Promise<AnswerPhrase[]> {
  const candidates = [
    ...dialogueState.askedPhrases,
    ...dialogueState.agenda.map(({ phrase }) => phrase),
  ];
  const text = turns.flatMap((turn) => (turn.speaker === 'user' ? turn.text : [])).join('\n');
  const terms = candidates.map(({ term }) => term);
  const [savedTerms, usages] = await Promise.all([
    listSavedTerms(context.database, userId),
    findTermUsages(context, text, terms),
  ]);

  const knownKeys = new Set([...savedTerms, ...usages.map(({ term }) => term)].map(getTermKey));
  return candidates
    .filter(({ term }, index) => terms.indexOf(term) === index && !knownKeys.has(getTermKey(term)))
    .slice(0, SUGGESTED_PHRASE_COUNT);
}

async function addMissingDefinition({ workers }: ServerContext, issue: Issue): Promise<Issue> {
  const { phrase } = issue;
  if (!phrase || phrase.definition !== '') {
    return issue;
  }
  const { senses } = await workers.dictionary.runTask('defineTerm', {
    term: phrase.term,
    sentence: phrase.example,
  });
  return { ...issue, phrase: { ...phrase, definition: senses[0]?.definition ?? '' } };
}
