import type { LocalDate } from '@offcuff/domain';

/** One day, or the week or month that the learner named instead of a day. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** An interview, exam, presentation, meeting or deadline. */
export interface LearnerEvent extends DateRange {
  /** One of the names in `content/coach/events.yaml`. */
  name: string;
}

/** A move has both. */
export interface EventChange {
  removedEvent?: LearnerEvent;
  addedEvent?: LearnerEvent;
}
