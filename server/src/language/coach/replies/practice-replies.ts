import type { DraftType, Scenario } from '@offcuff/domain';

import {
  findPartner,
  suggestConversation,
  suggestFreeWriting,
  suggestGame,
  suggestPrompt,
} from '../activities';
import type { LearnerSummary } from '../learner-summary';
import { rankSuggestions } from '../planner';
import type { Suggestion } from '../suggestion';
import { describeEvidence, formatCount, joinParagraphs } from '../wording';
import { describePace, formatTitles, listGroups } from './describe-progress';
import type { Question, Reply } from './reply';

const DEFAULT_AVAILABLE_MINUTES = 5;

const REHEARSAL_INVITATIONS: Record<Scenario, (partnerName: string) => string> = {
  interview: (name) => `Let’s rehearse it. Paste the job advert and ${name} will ask about it.`,
  meeting: (name) =>
    `Let’s warm up for it. With ${name} you can practise giving an update and disagreeing politely.`,
  smallTalk: (name) =>
    `Small talk gets easier with use. Answer, add one detail, then ask something back. Try it with ${name}.`,
  custom: (name) =>
    `Let’s run through it first. Describe the situation and ${name} will play the other side.`,
};

export function presentSuggestion(suggestion: Suggestion | null): Reply {
  if (!suggestion) {
    return {
      text: 'I have nothing of that kind to offer right now. Ask me what else to practise.',
      suggestion,
    };
  }
  return { text: `${suggestion.headline}. ${suggestion.reason}`, suggestion };
}

/** Offers the best activity that is new, and of another type than the one that was turned down. */
export function answerAlternative({ summary, previousReplies }: Question): Reply {
  const offeredTitles = previousReplies.map(({ suggestion }) => suggestion?.title);
  const declinedType = previousReplies[0]?.suggestion?.target.practiceType;
  const suggestions = rankSuggestions(summary).filter(
    ({ target }) => target.practiceType !== declinedType,
  );
  return presentSuggestion(
    suggestions.find(({ title }) => !offeredTitles.includes(title)) ?? suggestions[0] ?? null,
  );
}

/** Offers the best activity that fits the minutes in the question's subject. */
export function answerShortTime({ summary, intent }: Question): Reply {
  const minutes = Number.parseInt(intent.subjects[0] ?? '') || DEFAULT_AVAILABLE_MINUTES;
  const suggestions = rankSuggestions(summary).filter(
    (suggestion) => suggestion.minutes <= minutes,
  );
  const suggestion =
    suggestions[intent.repeatCount % suggestions.length] ?? suggestGame('pickNatural');
  return {
    text: `This takes about ${formatCount(suggestion.minutes, 'minute')}. ${presentSuggestion(suggestion).text}`,
    suggestion,
  };
}

export function answerRehearsal(summary: LearnerSummary, scenario: Scenario): Reply {
  const partner = findPartner(summary, scenario);
  if (!partner) {
    return presentSuggestion(null);
  }
  const text = joinParagraphs(
    REHEARSAL_INVITATIONS[scenario](partner.shortName),
    describeMistakeToWatch(summary, 'speakingCount') ?? describePace(summary),
  );
  return { text, suggestion: suggestConversation(summary, scenario) };
}

export function answerDraft(
  summary: LearnerSummary,
  draftType: Exclude<DraftType, 'prompt'>,
): Reply {
  const invitation =
    draftType === 'email'
      ? 'Draft it here first. Choose who it’s for, and you’ll see whether the tone fits before you send it.'
      : 'Write or paste it here, and you’ll get feedback on its structure as well as its language.';
  return {
    text: joinParagraphs(invitation, describeMistakeToWatch(summary, 'writingCount')),
    suggestion: suggestFreeWriting(draftType),
  };
}

export function answerExam(summary: LearnerSummary): Reply {
  const text = joinParagraphs(
    'Let’s prepare with an exam-style task. I can’t predict a grade, but I can show you the mistakes to remove.',
    describeMistakeToWatch(summary, 'writingCount'),
    'For the speaking test, ask me for an interview.',
  );
  return { text, suggestion: suggestPrompt(summary, { goals: ['exams'] }) };
}

function describeMistakeToWatch(
  summary: LearnerSummary,
  countField: 'writingCount' | 'speakingCount',
): string | null {
  const group = listGroups(summary, 'recurring').find((candidate) => candidate[countField] > 0);
  return group
    ? `One thing to watch is ${formatTitles([group])}. ${describeEvidence(group)}`
    : null;
}
