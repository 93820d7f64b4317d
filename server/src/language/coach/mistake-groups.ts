import type { FeedbackCategory, TextSpan } from '@offcuff/domain';

import { groupItems } from '../../collections/group-items';
import type { MistakePattern } from '../checker/patterns';

const MIN_RECURRING_COUNT = 2;
/** A pattern is fixed after this many drafts and conversations without it. */
const MIN_CLEAN_SESSION_COUNT = 4;

type SourceType = 'writing' | 'speaking';

/** A checked draft or an ended conversation. */
export interface PracticeSession {
  sourceType: SourceType;
  sourceId: string;
  createdAt: Date;
}

/** Its span refers to `sentence`. */
export interface MistakeOccurrence extends PracticeSession, TextSpan {
  id: string;
  patternId: string;
  sentence: string;
  suggestion: string | null;
  message: string;
}

export interface MistakeGroup {
  patternId: string;
  title: string;
  category: FeedbackCategory;
  status: 'recurring' | 'seenOnce' | 'fixed';
  /** Newest first, and never empty. */
  occurrences: MistakeOccurrence[];
  writingCount: number;
  speakingCount: number;
  lastSeenAt: Date;
  /** Later sessions without the pattern, of the types in which it has occurred. */
  cleanDraftCount: number;
  cleanConversationCount: number;
}

const STATUS_ORDER: MistakeGroup['status'][] = ['recurring', 'seenOnce', 'fixed'];

/** Groups `occurrences`, which are newest first. Recurring and frequent patterns come first. */
export function groupMistakes(
  occurrences: MistakeOccurrence[],
  sessions: PracticeSession[],
  patterns: ReadonlyMap<string, MistakePattern>,
): MistakeGroup[] {
  return groupItems(occurrences, ({ patternId }) => patternId)
    .flatMap(([patternId, groupOccurrences]) => {
      const pattern = patterns.get(patternId);
      return pattern ? [createGroup(pattern, groupOccurrences, sessions)] : [];
    })
    .filter(({ status, occurrences }) => status !== 'fixed' || isRecurring(occurrences))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
        second.occurrences.length - first.occurrences.length,
    );
}

function createGroup(
  { id, title, category }: MistakePattern,
  occurrences: MistakeOccurrence[],
  sessions: PracticeSession[],
): MistakeGroup {
  const lastSeenAt = new Date(Math.max(...occurrences.map(({ createdAt }) => createdAt.getTime())));
  const cleanSessions = sessions.filter(
    (session) =>
      session.createdAt > lastSeenAt &&
      occurrences.some(({ sourceType }) => sourceType === session.sourceType) &&
      !occurrences.some(({ sourceId }) => sourceId === session.sourceId),
  );
  const openStatus = isRecurring(occurrences) ? 'recurring' : 'seenOnce';

  return {
    patternId: id,
    title,
    category,
    status: cleanSessions.length >= MIN_CLEAN_SESSION_COUNT ? 'fixed' : openStatus,
    occurrences,
    writingCount: countSources(occurrences, 'writing'),
    speakingCount: countSources(occurrences, 'speaking'),
    lastSeenAt,
    cleanDraftCount: countSources(cleanSessions, 'writing'),
    cleanConversationCount: countSources(cleanSessions, 'speaking'),
  };
}

function isRecurring(occurrences: MistakeOccurrence[]): boolean {
  return occurrences.length >= MIN_RECURRING_COUNT;
}

function countSources(sources: PracticeSession[], type: SourceType): number {
  return sources.filter(({ sourceType }) => sourceType === type).length;
}
