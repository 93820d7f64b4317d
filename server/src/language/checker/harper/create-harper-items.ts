import { isCapitalized } from '../../text/letter-case';
import type { CheckerItem } from '../checker-item';
import type { HarperLint } from './harper-linter';
import type { HarperRuleGroup } from './harper-rules';

/** Turns the lints of `groups` into items with our messages. A lint needs a correction to count. */
export function createHarperItems(
  paragraph: string,
  lints: HarperLint[],
  groups: HarperRuleGroup[],
): CheckerItem[] {
  return lints.flatMap(({ ruleName, start, end, suggestion }): CheckerItem[] => {
    const group = groups.find(({ rules }) => rules.includes(ruleName));
    if (!group || suggestion === undefined || start === end) return [];
    if (suggestion === paragraph.slice(start, end)) return [];
    const isInsideName =
      isCapitalized(paragraph.slice(start)) && /\p{L}/u.test(paragraph.charAt(start - 2));
    if (isInsideName) return [];
    return [
      {
        start,
        end,
        category: 'grammar',
        message: group.message,
        suggestion,
        ruleId: `harper/${ruleName}`,
        patternId: group.patternId,
        phrase: null,
      },
    ];
  });
}
