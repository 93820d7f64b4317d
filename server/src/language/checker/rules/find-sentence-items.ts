import { doSpansOverlap } from '@offcuff/domain';

import type { Sentence } from '../../text/split-sentences';
import type { CheckerItem } from '../checker-item';
import { applyItems } from '../corrected-text';
import { type DraftContext, findRuleItems } from './find-rule-items';
import type { RuleIndex } from './rule-index';

/** Two items this close can be rival corrections of one fault. */
const MAX_RIVAL_GAP = 12;
/** Testing a rival checks the sentence again, so the cost must be bounded. */
const MAX_RECHECKED_SENTENCE_LENGTH = 500;

/** Returns the rule items of `sentence` in priority order, with paragraph offsets. */
export function findSentenceItems(
  ruleIndex: RuleIndex,
  { text, start }: Sentence,
  context: DraftContext,
): CheckerItem[] {
  /** True if `item` is no longer raised once `rival` is accepted. */
  function isSupersededBy(item: CheckerItem, rival: CheckerItem): boolean {
    const reach = { start: item.start - MAX_RIVAL_GAP, end: item.end + MAX_RIVAL_GAP };
    if (doSpansOverlap(item, rival) || !doSpansOverlap(reach, rival)) {
      return false;
    }
    const remainingItems = findRuleItems(ruleIndex, applyItems(text, [rival]), context);
    return !remainingItems.some(({ ruleId }) => ruleId === item.ruleId);
  }

  const canRecheck = text.length <= MAX_RECHECKED_SENTENCE_LENGTH;
  const items: CheckerItem[] = [];
  for (const item of findRuleItems(ruleIndex, text, context)) {
    if (!canRecheck || !items.some((rival) => isSupersededBy(item, rival))) {
      items.push(item);
    }
  }
  return items.map((item) => ({ ...item, start: start + item.start, end: start + item.end }));
}
