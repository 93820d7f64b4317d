import {
  type DraftType,
  type Game,
  GAME_LIMITS,
  type Goal,
  type PracticeType,
  type Scenario,
  WORD_LIMITS,
} from '@offcuff/domain';

import type { LearnerSummary } from './learner-summary';
import type { MistakeGroup } from './mistake-groups';
import type { PracticeTarget, Suggestion } from './suggestion';
import { describeEvidence, formatCount, formatPastDate } from './wording';

const GAME_MINUTES = 3;
const REVIEWED_WORDS_PER_MINUTE = 4;

const DRAFT_ACTIVITIES: Record<DraftType, { title: string; minutes: number }> = {
  email: { title: 'Write an email', minutes: 5 },
  essay: { title: 'Write an essay', minutes: 15 },
  prompt: { title: 'Answer a prompt', minutes: 5 },
};

const SCENARIO_ACTIVITIES: Record<Scenario, { title: string; headline: string; minutes: number }> =
  {
    interview: { title: 'Interview', headline: 'Rehearse an interview', minutes: 8 },
    meeting: { title: 'Meeting', headline: 'Speak up in a meeting', minutes: 5 },
    smallTalk: { title: 'Small talk', headline: 'Make some small talk', minutes: 5 },
    custom: { title: 'Rehearsal', headline: 'Rehearse your own situation', minutes: 5 },
  };

const GAME_ACTIVITIES: Record<Game, { title: string; reason: string }> = {
  fixSentence: { title: 'Fix the sentence', reason: 'Five awkward sentences to put right.' },
  pickNatural: {
    title: 'Pick the natural phrase',
    reason: 'Five quick choices to train your ear.',
  },
  toneShift: { title: 'Tone shift', reason: 'Five sentences to make more formal or more casual.' },
};

const GOAL_SCENARIOS: Record<Goal, Scenario[]> = {
  work: ['meeting', 'smallTalk'],
  study: ['smallTalk', 'meeting'],
  dailyLife: ['smallTalk'],
  exams: ['interview'],
};

const ESSAY_GOALS: Goal[] = ['study', 'exams'];

const PUNCTUATION_PATTERN_IDS = new Set([
  'capitalLetter',
  'spacing',
  'missingComma',
  'extraComma',
  'commaSplice',
  'questionMark',
]);

export function suggestFreeWriting(draftType: DraftType): Suggestion {
  const { title, minutes } = DRAFT_ACTIVITIES[draftType];
  return {
    headline: title,
    reason: 'Write it your way, then see how a colleague would put it.',
    title,
    subtitle: 'Feedback on grammar, words and tone',
    minutes,
    target: { practiceType: 'writing', draftType, promptId: null },
  };
}

/** Suggests a prompt of the learner's level for one of `goals`, or free writing if there is none. */
export function suggestPrompt(
  summary: LearnerSummary,
  { goals = summary.goals, skipCount = 0 }: { goals?: Goal[]; skipCount?: number } = {},
): Suggestion {
  const needsEssays = goals.some((goal) => ESSAY_GOALS.includes(goal));
  const prompts = summary.writingPrompts.filter(
    (prompt) =>
      prompt.level === summary.level &&
      prompt.goals.some((goal) => goals.includes(goal)) &&
      (needsEssays || prompt.type !== 'essay'),
  );
  const prompt = selectNext(summary, 'writing', prompts, skipCount);
  if (!prompt) {
    return suggestFreeWriting(goals.includes('exams') ? 'essay' : 'email');
  }
  const lastPractice = describeLastPractice(summary, 'writing', 'had a draft checked');
  return { ...suggestWritingPrompt(prompt), reason: `${lastPractice} Your task: ${prompt.text}` };
}

export function suggestWritingPrompt(prompt: LearnerSummary['writingPrompts'][number]): Suggestion {
  const activity = suggestFreeWriting(prompt.type);
  return {
    ...activity,
    headline: `${activity.title}: ${prompt.title}`,
    subtitle: prompt.title,
    target: { practiceType: 'writing', draftType: prompt.type, promptId: prompt.id },
  };
}

/** Prefers the latest partner, who remembers the learner. */
export function findPartner(
  { personas, conversations }: LearnerSummary,
  scenario: Scenario,
): LearnerSummary['personas'][number] | undefined {
  const candidates = personas.filter(({ scenarios }) => scenarios.includes(scenario));
  const recentPartners = conversations.flatMap(({ personaId }) =>
    candidates.filter(({ id }) => id === personaId),
  );
  return recentPartners[0] ?? candidates[0];
}

/** Takes the scenarios that serve the learner's goals in turn. */
export function suggestNextConversation(summary: LearnerSummary, skipCount = 0): Suggestion | null {
  const scenarios = [...new Set(summary.goals.flatMap((goal) => GOAL_SCENARIOS[goal]))];
  const scenario = selectNext(summary, 'speaking', scenarios, skipCount) ?? 'smallTalk';
  return suggestConversation(summary, scenario);
}

export function suggestConversation(
  summary: LearnerSummary,
  scenario: Scenario,
): Suggestion | null {
  const partner = findPartner(summary, scenario);
  if (!partner) {
    return null;
  }
  const { title, headline, minutes } = SCENARIO_ACTIVITIES[scenario];
  return {
    headline,
    reason: `${describeLastPractice(summary, 'speaking', 'had a conversation')} ${partner.shortName} is ready when you are.`,
    title: `${title} with ${partner.shortName}`,
    subtitle: `About ${minutes} minutes`,
    minutes,
    target: { practiceType: 'speaking', personaId: partner.id, scenario },
  };
}

export function suggestArticle(summary: LearnerSummary, skipCount = 0): Suggestion | null {
  const article = summary.articles[skipCount % summary.articles.length];
  if (!article) {
    return null;
  }
  return {
    headline: 'Pick up some new phrases',
    reason: `Read “${article.title}”, and tap any phrase to save it.`,
    title: article.title,
    subtitle: `${article.minutes} min read at ${summary.level}`,
    minutes: article.minutes,
    target: { practiceType: 'reading', articleId: article.id },
  };
}

export function suggestReview({ wordbook: { dueCount } }: LearnerSummary): Suggestion | null {
  if (dueCount === 0) {
    return null;
  }
  const sessionSize = Math.min(dueCount, WORD_LIMITS.maxReviewSessionSize);
  return {
    headline: `Review ${formatCount(sessionSize, 'word')}`,
    reason: `You have ${dueCount} due today. A quick look now helps you remember for longer.`,
    title: 'Review your words',
    subtitle: `${dueCount} due today`,
    minutes: Math.ceil(sessionSize / REVIEWED_WORDS_PER_MINUTE),
    target: { practiceType: 'review' },
  };
}

export function suggestGame(game: Game, patternId: string | null = null): Suggestion {
  const { title, reason } = GAME_ACTIVITIES[game];
  return {
    headline: `Play ${title}`,
    reason,
    title,
    subtitle: `${GAME_LIMITS.roundItemCount} questions${patternId ? ' on this point' : ''}`,
    minutes: GAME_MINUTES,
    target: { practiceType: 'game', game, patternId },
  };
}

/** Games grade single sentences and ignore punctuation, so other patterns need a new draft. */
export function getMistakeTarget({ category, patternId }: MistakeGroup): PracticeTarget {
  if (category !== 'structure' && !PUNCTUATION_PATTERN_IDS.has(patternId)) {
    return { practiceType: 'game', game: 'fixSentence', patternId };
  }
  const draftType = patternId.startsWith('essay') ? 'essay' : 'email';
  return { practiceType: 'writing', draftType, promptId: null };
}

export function suggestMistakePractice(group: MistakeGroup): Suggestion {
  const target = getMistakeTarget(group);
  const isWriting = target.practiceType === 'writing';
  return {
    ...(isWriting ? suggestFreeWriting(target.draftType) : suggestGame('fixSentence')),
    headline: group.title,
    reason: `${describeEvidence(group)} ${isWriting ? 'Try a new draft with that in mind.' : 'A short round will help you fix it.'}`,
    subtitle: group.title,
    target,
  };
}

/** Moves on to the next of `items` with each day on which `practiceType` was completed. */
function selectNext<Item>(
  { practiceTotals }: LearnerSummary,
  practiceType: PracticeType,
  items: Item[],
  skipCount: number,
): Item | undefined {
  return items[((practiceTotals[practiceType]?.dayCount ?? 0) + skipCount) % items.length];
}

function describeLastPractice(
  { practiceTotals, today }: LearnerSummary,
  practiceType: PracticeType,
  action: string,
): string {
  const lastDate = practiceTotals[practiceType]?.lastDate;
  return lastDate
    ? `You last ${action} ${formatPastDate(lastDate, today)}.`
    : `You haven’t ${action} yet.`;
}
