import type { ServerContext } from '../../context';
import {
  groupMistakes,
  type MistakeGroup,
  type PracticeSession,
} from '../../language/coach/mistake-groups';
import { listRecentConversations } from '../conversations/history';
import { listRecentMistakes } from '../mistakes/history';
import { listFirstChecks } from '../writing/feedback-store';

const SESSION_COUNT = 12;
/** A shorter conversation says too little to show that a mistake has stopped. */
const MIN_EVIDENCE_TURN_COUNT = 3;

/** Its lists of sessions are newest first. */
interface PracticeHistory {
  drafts: Awaited<ReturnType<typeof listFirstChecks>>;
  conversations: Awaited<ReturnType<typeof listRecentConversations>>;
  mistakeGroups: MistakeGroup[];
}

export async function loadPracticeHistory(
  { database, content }: ServerContext,
  userId: string,
): Promise<PracticeHistory> {
  const [drafts, conversations, mistakes] = await Promise.all([
    listFirstChecks(database, userId, SESSION_COUNT),
    listRecentConversations(database, userId, SESSION_COUNT),
    listRecentMistakes(database, userId),
  ]);
  const sessions = listSessions(drafts, conversations);
  const mistakeGroups = groupMistakes(mistakes, sessions, content.itemBank.patterns);
  return { drafts, conversations, mistakeGroups };
}

function listSessions(
  drafts: PracticeHistory['drafts'],
  conversations: PracticeHistory['conversations'],
): PracticeSession[] {
  const draftSessions = drafts.map(
    ({ draftId, checkedAt }) =>
      ({ sourceType: 'writing', sourceId: draftId, createdAt: checkedAt }) as const,
  );
  const conversationSessions = conversations
    .filter(({ isSample, userTurnCount }) => !isSample && userTurnCount >= MIN_EVIDENCE_TURN_COUNT)
    .map(
      ({ id, endedAt }) => ({ sourceType: 'speaking', sourceId: id, createdAt: endedAt }) as const,
    );
  return [...draftSessions, ...conversationSessions];
}
