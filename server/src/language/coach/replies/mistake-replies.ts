import { suggestGame, suggestMistakePractice, suggestPrompt } from '../activities';
import type { GrammarTopic } from '../intents/intent-content';
import type { LearnerSummary } from '../learner-summary';
import type { MistakeGroup } from '../mistake-groups';
import { describeEvidence, joinParagraphs, joinSentences } from '../wording';
import { describeFixedMistakes, formatTitles, listGroups } from './describe-progress';
import type { Reply } from './reply';

/** `skipCount` is the number of mistakes that the learner has just been told about. */
export function answerMistakes(summary: LearnerSummary, skipCount: number): Reply {
  if (skipCount > 0) {
    return answerFurtherMistake(summary, skipCount);
  }
  const [topGroup, ...otherGroups] = listGroups(summary, 'recurring');
  if (topGroup) {
    const text = joinParagraphs(
      `Your most common one is ${formatTitles([topGroup])}. ${describeEvidence(topGroup)}`,
      joinSentences(
        otherGroups.length > 0 && `Also watch ${formatTitles(otherGroups)}.`,
        describeFixedMistakes(summary),
      ),
    );
    return { text, suggestion: suggestMistakePractice(topGroup) };
  }
  const [latestGroup] = listGroups(summary, 'seenOnce');
  if (latestGroup) {
    const text = `Nothing keeps coming back, which is good news. Your latest slip was ${formatTitles([latestGroup])}. ${describeEvidence(latestGroup)}`;
    return { text, suggestion: suggestMistakePractice(latestGroup) };
  }
  const hasEvidence = summary.drafts.length + summary.conversations.length > 0;
  const text = hasEvidence
    ? joinSentences(
        'I see no repeated mistakes in your recent work.',
        describeFixedMistakes(summary),
        'Try something harder.',
      )
    : 'I haven’t seen your English yet. Check a draft or have a conversation, and I’ll keep track of anything that repeats.';
  return { text, suggestion: suggestPrompt(summary) };
}

function answerFurtherMistake({ mistakeGroups }: LearnerSummary, skipCount: number): Reply {
  const group = mistakeGroups.filter(({ status }) => status !== 'fixed')[skipCount];
  return group
    ? {
        text: `Next is ${formatTitles([group])}. ${describeEvidence(group)}`,
        suggestion: suggestMistakePractice(group),
      }
    : { text: 'That’s all I’ve noticed in your recent work.', suggestion: null };
}

export function answerTopic(summary: LearnerSummary, { rule, patternIds }: GrammarTopic): Reply {
  const group = summary.mistakeGroups.find(({ patternId }) => patternIds.includes(patternId));
  if (group) {
    return {
      text: joinParagraphs(rule, describeTopicHistory(group)),
      suggestion: suggestMistakePractice(group),
    };
  }
  return {
    text: joinParagraphs(
      rule,
      'That hasn’t come up in your recent work, but this round practises it.',
    ),
    suggestion: suggestGame('fixSentence', patternIds[0]),
  };
}

function describeTopicHistory(group: MistakeGroup): string {
  return group.status === 'fixed'
    ? `You seem to have fixed ${formatTitles([group])}. A round will keep it that way.`
    : joinSentences(describeEvidence(group), group.occurrences[0]?.message);
}
