import { countDaysBetween, DAYS_PER_WEEK, TARGET_WPM } from '@offcuff/domain';

import { findPartner, suggestConversation } from './activities';
import type { LearnerSummary } from './learner-summary';
import type { Suggestion } from './suggestion';
import { formatPastDate } from './wording';

/** A term is suggested for the first conversation after it was saved, and not again. */
export function suggestTermUse(summary: LearnerSummary): Suggestion | null {
  const { unusedTerm, goals, today, practiceTotals } = summary;
  const scenario = goals.includes('work') ? 'meeting' : 'smallTalk';
  const conversation = suggestConversation(summary, scenario);
  const partner = findPartner(summary, scenario);
  if (!unusedTerm || !conversation || !partner) {
    return null;
  }
  const hasSpokenSince = (practiceTotals.speaking?.lastDate ?? '') > unusedTerm.addedDate;
  if (hasSpokenSince || countDaysBetween(unusedTerm.addedDate, today) > DAYS_PER_WEEK) {
    return null;
  }
  return {
    ...conversation,
    headline: `Use “${unusedTerm.term}” in a ${scenario === 'meeting' ? 'meeting' : 'chat'}`,
    reason: `You saved it ${formatPastDate(unusedTerm.addedDate, today)} and haven’t used it yet. Try it on ${partner.shortName}.`,
    subtitle: `Try to use “${unusedTerm.term}”`,
  };
}

/** Not after small talk, so that a slow or fast speaker gets other conversations too. */
export function suggestPacePractice(summary: LearnerSummary): Suggestion | null {
  const [lastConversation] = summary.conversations;
  const wpm = lastConversation?.scenario === 'smallTalk' ? null : lastConversation?.averageWpm;
  const conversation = suggestConversation(summary, 'smallTalk');
  if (!wpm || !conversation || (wpm >= TARGET_WPM.min && wpm <= TARGET_WPM.max)) {
    return null;
  }
  return {
    ...conversation,
    headline: wpm < TARGET_WPM.min ? 'Pick up your pace' : 'Slow down a little',
    reason: `You last spoke at ${wpm} words a minute. Aim for ${TARGET_WPM.min}–${TARGET_WPM.max} in an easy chat.`,
  };
}
