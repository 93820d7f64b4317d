import { doSpansOverlap } from '@offcuff/domain';

import type { Sentence } from '../../text/split-sentences';
import type { CheckerItem } from '../checker-item';
import { applyItems, findAfterCorrections } from '../corrected-text';
import { selectDisjointItems } from '../select-items';
import { type DraftContext, findRuleItems } from './find-rule-items';
import type { RuleIndex } from './rule-index';

type ItemFinder = (sentence: string) => CheckerItem[];

/** Two items this close can be rival corrections of one fault. */
const MAX_RIVAL_GAP = 12;
/** Rivals and hidden faults are found by checking the sentence again, so the cost must be bounded. */
const MAX_RECHECKED_SENTENCE_LENGTH = 500;

/** Returns the rule items of `sentence` in priority order, with paragraph offsets. */
export function findSentenceItems(
  ruleIndex: RuleIndex,
  { text, start }: Sentence,
  context: DraftContext,
): CheckerItem[] {
  const findItems: ItemFinder = (sentence) => findRuleItems(ruleIndex, sentence, context);
  const items =
    text.length <= MAX_RECHECKED_SENTENCE_LENGTH
      ? addHiddenItems(text, findCompatibleItems(text, findItems), findItems)
      : findItems(text);
  return items.map((item) => ({ ...item, start: start + item.start, end: start + item.end }));
}

/** Omits each item that is no longer raised once a nearby item of higher priority is accepted. */
function findCompatibleItems(text: string, findItems: ItemFinder): CheckerItem[] {
  function isSupersededBy(item: CheckerItem, rival: CheckerItem): boolean {
    const reach = { start: item.start - MAX_RIVAL_GAP, end: item.end + MAX_RIVAL_GAP };
    if (doSpansOverlap(item, rival) || !doSpansOverlap(reach, rival)) {
      return false;
    }
    return !findItems(applyItems(text, [rival])).some(({ ruleId }) => ruleId === item.ruleId);
  }

  const items: CheckerItem[] = [];
  for (const item of findItems(text)) {
    if (!items.some((rival) => isSupersededBy(item, rival))) {
      items.push(item);
    }
  }
  return items;
}

/** Adds the grammar faults that appear once `items` are accepted, as in `Most of people uses it`. */
function addHiddenItems(text: string, items: CheckerItem[], findItems: ItemFinder): CheckerItem[] {
  const corrections = selectDisjointItems(items.filter(isCorrection));
  if (corrections.length === 0) {
    return items;
  }
  const hiddenItems = findAfterCorrections(text, corrections, findItems).filter(
    ({ category, start, end, suggestion }) =>
      category === 'grammar' && suggestion !== null && suggestion !== text.slice(start, end),
  );
  return [...hiddenItems.map((item) => mergeExplanations(item, corrections)), ...items];
}

function isCorrection({ category, suggestion }: CheckerItem): boolean {
  return category !== 'tone' && suggestion !== null;
}

/** A hidden item that includes a correction replaces it, so it must explain both changes. */
function mergeExplanations(item: CheckerItem, corrections: CheckerItem[]): CheckerItem {
  const includedItems = corrections.filter((correction) => doSpansOverlap(correction, item));
  const messages = new Set([...includedItems, item].map(({ message }) => message));
  const { start, end, suggestion } = item;
  const message = [...messages].join(' ');
  return { ...(includedItems[0] ?? item), start, end, suggestion, message };
}
