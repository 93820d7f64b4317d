import { countDaysBetween, type LocalDate } from '@offcuff/domain';

import type { LearnerSummary } from '../learner-summary';
import { suggestActivity } from '../named-activities';
import type { Suggestion } from '../suggestion';
import { describeCountdown } from './describe-event';
import { type EventPlan, findEventPlan, type PreparationStep } from './event-plans';
import type { LearnerEvent } from './learner-event';

/** Returns today's step towards `event`. If that has nothing to open, it returns the rehearsal. */
export function suggestPreparation(
  summary: LearnerSummary,
  event: LearnerEvent,
): Suggestion | null {
  const plan = findEventPlan(event.name);
  const steps = plan ? [selectStep(plan, event, summary.today), plan.rehearsal] : [];
  const suggestions = steps.flatMap((step) => {
    const suggestion = suggestActivity(summary, step);
    const reason = `${describeCountdown(event, summary.today)} ${step.advice}`;
    return suggestion ? { ...suggestion, headline: step.headline, reason } : [];
  });
  return suggestions[0] ?? null;
}

/** The steps run in their order and repeat, so that the rehearsal falls on the day before. */
function selectStep(
  { steps, rehearsal, finalStep }: EventPlan,
  { startDate, endDate }: LearnerEvent,
  today: LocalDate,
): PreparationStep {
  if (today === startDate && today === endDate) {
    return finalStep;
  }
  const cycle = [...steps, rehearsal];
  return cycle.at(-countDaysBetween(today, startDate) % cycle.length) ?? rehearsal;
}
