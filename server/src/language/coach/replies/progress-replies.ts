import { COIN_REWARDS, CONVERSATION_LIMITS, TARGET_WPM } from '@offcuff/domain';

import {
  suggestArticle,
  suggestGame,
  suggestMistakePractice,
  suggestNextConversation,
  suggestPrompt,
  suggestReview,
} from '../activities';
import { findLatestWpm, hasPracticed, type LearnerSummary } from '../learner-summary';
import { rankSuggestions } from '../planner';
import { formatCount, joinParagraphs, joinSentences } from '../wording';
import {
  describeFixedMistakes,
  describePace,
  describeStreak,
  describeWordbook,
  describeWriting,
  formatTitles,
  listGroups,
} from './describe-progress';
import type { Reply } from './reply';

export function answerProgress(summary: LearnerSummary): Reply {
  const [topGroup] = listGroups(summary, 'recurring');
  const figures = joinSentences(
    describeStreak(summary),
    describeWriting(summary),
    describePace(summary),
    describeWordbook(summary),
  );
  const advice = joinSentences(
    describeFixedMistakes(summary),
    topGroup && `The thing to work on is ${formatTitles([topGroup])}.`,
  );
  const text = figures
    ? joinParagraphs(figures, advice)
    : 'It’s too early to say. After one checked draft or one conversation, I’ll have real figures for you.';
  return {
    text,
    suggestion: topGroup ? suggestMistakePractice(topGroup) : rankSuggestions(summary)[0],
  };
}

export function answerWritingProgress(summary: LearnerSummary): Reply {
  const group = listGroups(summary, 'recurring').find(({ writingCount }) => writingCount > 0);
  const text = joinSentences(
    describeWriting(summary) ??
      'I haven’t seen your writing yet. Check one draft and I’ll tell you.',
    group && `Keep an eye on ${formatTitles([group])}.`,
  );
  return { text, suggestion: group ? suggestMistakePractice(group) : suggestPrompt(summary) };
}

export function answerLevel(summary: LearnerSummary): Reply {
  const text = joinParagraphs(
    `Your practice is set to ${summary.level}, the level that you chose. If it feels too easy or too hard, change it in Settings, behind the gear on Profile.`,
    joinSentences(
      'I can’t assess your level or say how long the next one will take.',
      describeWriting(summary),
    ),
  );
  return { text, suggestion: null };
}

export function answerPace(summary: LearnerSummary): Reply {
  const wpm = findLatestWpm(summary);
  const fillerCount = summary.conversations[0]?.fillerCount ?? 0;
  const text =
    wpm === null
      ? `I haven’t heard you speak yet, and typed turns have no pace. Answer aloud and I’ll compare you with the ${TARGET_WPM.min}–${TARGET_WPM.max} words a minute that listeners find easy.`
      : joinSentences(
          describePace(summary),
          wpm < TARGET_WPM.min && 'Keep going when a word won’t come, and say it another way.',
          wpm > TARGET_WPM.max && 'Try a short pause after each idea.',
          fillerCount > 0 &&
            `You used ${formatCount(fillerCount, 'filler')}, such as “um”. A silent pause does the same job.`,
        );
  return { text, suggestion: suggestNextConversation(summary) };
}

export function answerWords(summary: LearnerSummary): Reply {
  const { wordbook, unusedTerm } = summary;
  if (wordbook.totalCount === 0) {
    return {
      text: 'Your wordbook is empty, so nothing is due. Tap any phrase in an article to save it.',
      suggestion: suggestArticle(summary),
    };
  }
  const text = joinSentences(
    wordbook.dueCount > 0
      ? `You have ${formatCount(wordbook.dueCount, 'word')} due today.`
      : 'Nothing is due today.',
    describeWordbook(summary),
    unusedTerm && `You haven’t used “${unusedTerm.term}” yet, so try it in your next conversation.`,
  );
  const fallback = unusedTerm ? suggestNextConversation(summary) : suggestArticle(summary);
  return { text, suggestion: suggestReview(summary) ?? fallback };
}

export function answerStreak(summary: LearnerSummary): Reply {
  const { streakDays, practiceTotals, today } = summary;
  if (Object.values(practiceTotals).some(({ lastDate }) => lastDate >= today)) {
    return {
      text: `Your streak is ${formatCount(streakDays, 'day')}, and today already counts.`,
      suggestion: null,
    };
  }
  const text =
    streakDays > 0
      ? `Your streak is ${formatCount(streakDays, 'day')}. Finish any practice today to make it ${streakDays + 1}.`
      : 'You have no streak at the moment. Finish any practice today to start one.';
  return { text, suggestion: rankSuggestions(summary)[0] };
}

export function answerCoins(summary: LearnerSummary): Reply {
  const { draft, conversation, review, gameItem } = COIN_REWARDS;
  const text = joinSentences(
    `You have ${formatCount(summary.coins, 'coin')} to spend on speaking partners and game packs.`,
    `You earn ${draft} for a checked draft, ${conversation} for a conversation of ${CONVERSATION_LIMITS.minRewardedUserTurnCount} turns, ${review} for a daily review and ${gameItem} for each right answer in a game.`,
  );
  return { text, suggestion: suggestNextConversation(summary) };
}

export function answerDiscouragement(summary: LearnerSummary): Reply {
  const achievement = hasPracticed(summary)
    ? joinSentences(
        describeStreak(summary),
        describeFixedMistakes(summary),
        describeWordbook(summary),
      )
    : null;
  const text = joinSentences(
    'That feeling is normal at your level, where progress is real but hard to see.',
    achievement,
    'Keep today small.',
  );
  return { text, suggestion: suggestGame('pickNatural') };
}
