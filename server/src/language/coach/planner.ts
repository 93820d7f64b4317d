import { countDaysBetween, GAMES, type Goal, type PracticeType } from '@offcuff/domain';

import {
  suggestArticle,
  suggestFreeWriting,
  suggestGame,
  suggestMistakePractice,
  suggestNextConversation,
  suggestPrompt,
  suggestReview,
} from './activities';
import { suggestPreparation } from './events/suggest-preparation';
import { hasPracticed, type LearnerSummary, listUpcomingEvents } from './learner-summary';
import type { MistakeGroup } from './mistake-groups';
import type { Suggestion } from './suggestion';
import { suggestPacePractice, suggestTermUse } from './targeted-conversations';

const PRIORITIES = {
  nearEvent: 150,
  firstPractice: 120,
  distantEvent: 110,
  unpracticedMistake: 100,
  review: 55,
  perDueWord: 2,
  unusedTerm: 70,
  pace: 65,
  practicedMistake: 50,
  routine: 30,
  perIdleDay: 5,
  goalMatch: 8,
  completedToday: -60,
  completedYesterday: -35,
};
const MAX_NEAR_EVENT_DAY_COUNT = 7;
const DISTANT_EVENT_INTERVAL_DAYS = 3;
const MAX_COUNTED_DUE_WORDS = 20;
const MAX_COUNTED_IDLE_DAYS = 10;
const MIN_UNTRIED_IDLE_DAYS = 2;
const MAX_MISTAKE_SUGGESTION_COUNT = 3;
const MISTAKE_REPEAT_INTERVAL_MILLISECONDS = 3 * 24 * 60 * 60 * 1000;

const GOAL_PRACTICE_TYPES: Record<Goal, PracticeType[]> = {
  work: ['writing', 'speaking'],
  study: ['writing', 'reading'],
  dailyLife: ['speaking'],
  exams: ['writing', 'game'],
};

interface Candidate {
  suggestion: Suggestion | null;
  priority: number;
}

/** Returns the activities that are open to the learner, the most useful first. */
export function rankSuggestions(summary: LearnerSummary): [Suggestion, ...Suggestion[]] {
  const candidates = [
    ...listEventCandidates(summary),
    createFirstPracticeCandidate(summary),
    ...[...listMistakeCandidates(summary), ...listTargetedCandidates(summary)].map((candidate) =>
      demoteIfRecent(summary, candidate),
    ),
    ...listRoutineCandidates(summary),
  ];
  const [bestSuggestion = suggestPrompt(summary), ...otherSuggestions] = candidates
    .sort((first, second) => second.priority - first.priority)
    .flatMap(({ suggestion }) => suggestion ?? []);
  return [bestSuggestion, ...otherSuggestions];
}

/** An event leads every day of its last week, and every third day before that. */
function listEventCandidates(summary: LearnerSummary): Candidate[] {
  return listUpcomingEvents(summary).map((event) => {
    const dayCount = countDaysBetween(summary.today, event.startDate);
    const isNear = dayCount <= MAX_NEAR_EVENT_DAY_COUNT;
    const suggestion = suggestPreparation(summary, event);
    const isDue = isNear || dayCount % DISTANT_EVENT_INTERVAL_DAYS === 0;
    const isCompleted = suggestion && countIdleDays(summary, suggestion.target.practiceType) === 0;
    return {
      suggestion: isDue && !isCompleted ? suggestion : null,
      priority: isNear ? PRIORITIES.nearEvent : PRIORITIES.distantEvent,
    };
  });
}

function createFirstPracticeCandidate(summary: LearnerSummary): Candidate {
  const suggestion = {
    ...suggestFreeWriting('email'),
    headline: 'Start your first practice',
    reason: 'Write a short email. What you write shows your coach what to work on next.',
  };
  return {
    suggestion: hasPracticed(summary) ? null : suggestion,
    priority: PRIORITIES.firstPractice,
  };
}

function listMistakeCandidates(summary: LearnerSummary): Candidate[] {
  return summary.mistakeGroups
    .filter(({ status }) => status === 'recurring')
    .slice(0, MAX_MISTAKE_SUGGESTION_COUNT)
    .map((group) => createMistakeCandidate(summary, group));
}

/** A pattern leads until it has been practiced, and again three days later if it has recurred. */
function createMistakeCandidate(summary: LearnerSummary, group: MistakeGroup): Candidate {
  const suggestion = suggestMistakePractice(group);
  if (suggestion.target.practiceType !== 'game') {
    return { suggestion, priority: PRIORITIES.practicedMistake };
  }
  const playedAt = summary.rounds.find(({ patternId }) => patternId === group.patternId)?.playedAt;
  const hasRecurred = !playedAt || playedAt < group.lastSeenAt;
  const isDue =
    !playedAt || summary.now.getTime() - playedAt.getTime() > MISTAKE_REPEAT_INTERVAL_MILLISECONDS;
  return {
    suggestion: hasRecurred || isDue ? suggestion : null,
    priority: hasRecurred && isDue ? PRIORITIES.unpracticedMistake : PRIORITIES.practicedMistake,
  };
}

function listTargetedCandidates(summary: LearnerSummary): Candidate[] {
  const dueWordCount = Math.min(summary.wordbook.dueCount, MAX_COUNTED_DUE_WORDS);
  return [
    {
      suggestion: suggestReview(summary),
      priority: PRIORITIES.review + dueWordCount * PRIORITIES.perDueWord,
    },
    { suggestion: suggestTermUse(summary), priority: PRIORITIES.unusedTerm },
    { suggestion: suggestPacePractice(summary), priority: PRIORITIES.pace },
  ];
}

/** Keeps every kind of practice in use: the longer one has been left, the higher it ranks. */
function listRoutineCandidates(summary: LearnerSummary): Candidate[] {
  const goalPracticeTypes = summary.goals.flatMap((goal) => GOAL_PRACTICE_TYPES[goal]);
  const suggestions = [
    suggestPrompt(summary),
    suggestNextConversation(summary),
    suggestArticle(summary),
    suggestNextGame(summary),
  ];
  return suggestions
    .filter((suggestion) => suggestion !== null)
    .map((suggestion) => {
      const { practiceType } = suggestion.target;
      const idleDayCount = countIdleDays(summary, practiceType);
      const priority =
        PRIORITIES.routine +
        (idleDayCount === 0 ? PRIORITIES.completedToday : idleDayCount * PRIORITIES.perIdleDay) +
        (goalPracticeTypes.includes(practiceType) ? PRIORITIES.goalMatch : 0);
      return { suggestion, priority };
    });
}

export function suggestNextGame(
  { rounds: [lastRound] }: LearnerSummary,
  skipCount = 0,
): Suggestion {
  const lastIndex = GAMES.indexOf(lastRound?.game ?? 'fixSentence');
  return suggestGame(GAMES[(lastIndex + 1 + skipCount) % GAMES.length] ?? 'pickNatural');
}

/** Someone who practices once a day should not get the same type every day. */
function demoteIfRecent(summary: LearnerSummary, { suggestion, priority }: Candidate): Candidate {
  const demotions = [PRIORITIES.completedToday, PRIORITIES.completedYesterday];
  const demotion = suggestion && demotions[countIdleDays(summary, suggestion.target.practiceType)];
  return { suggestion, priority: priority + (demotion ?? 0) };
}

/** A type that was never completed has been idle for about as long as the learner has practiced. */
function countIdleDays({ practiceTotals, today }: LearnerSummary, type: PracticeType): number {
  const lastDate = practiceTotals[type]?.lastDate;
  const sessionCount = Object.values(practiceTotals).reduce(
    (sum, { dayCount }) => sum + dayCount,
    0,
  );
  const dayCount = lastDate
    ? countDaysBetween(lastDate, today)
    : Math.max(sessionCount, MIN_UNTRIED_IDLE_DAYS);
  return Math.min(Math.max(0, dayCount), MAX_COUNTED_IDLE_DAYS);
}
