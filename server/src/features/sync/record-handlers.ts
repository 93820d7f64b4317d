import { finishedArticleHandler } from '../articles/finished-articles';
import { draftHandler } from '../drafts/draft-records';
import { scheduleHandler } from '../words/schedule-records';
import { usageHandler } from '../words/usage-records';
import { wordHandler } from '../words/word-records';
import { feedbackHandler, itemStateHandler } from '../writing/feedback-records';
import { practiceHandler } from './practice-records';
import type { RecordHandler } from './record-handler';
import { settingsHandler, timeZoneHandler } from './settings-records';

/** A push applies its mutations in this order of types. */
export const RECORD_HANDLERS: RecordHandler[] = [
  settingsHandler,
  timeZoneHandler,
  wordHandler,
  scheduleHandler,
  usageHandler,
  draftHandler,
  feedbackHandler,
  itemStateHandler,
  practiceHandler,
  finishedArticleHandler,
];

export function findRecordHandler(type: string): RecordHandler | undefined {
  return RECORD_HANDLERS.find((handler) => handler.type === type);
}
