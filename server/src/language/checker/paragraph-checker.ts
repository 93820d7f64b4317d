import { doSpansOverlap } from '@offcuff/domain';

import { splitSentences } from '../text/split-sentences';
import type { CheckerItem } from './checker-item';
import { findTypographyItems } from './find-typography-items';
import { createHarperItems } from './harper/create-harper-items';
import { createHarperLinter } from './harper/harper-linter';
import { loadHarperRuleGroups } from './harper/harper-rules';
import { maskLiterals } from './literal-spans';
import { type DraftContext, findRuleItems } from './rules/find-rule-items';
import { loadRuleDefinitions } from './rules/rule-definitions';
import { createRuleIndex } from './rules/rule-index';
import { findSpellingItems, HARPER_SPELLING_RULE } from './spelling/find-spelling-items';
import { analyzeSentence } from './words/analyze-sentence';

/** Returns the candidate items of one normalized line, in priority order. They may overlap. */
export type ParagraphChecker = (text: string, context: DraftContext) => Promise<CheckerItem[]>;

export async function createParagraphChecker(): Promise<ParagraphChecker> {
  const ruleIndex = createRuleIndex(loadRuleDefinitions());
  const harperGroups = loadHarperRuleGroups();
  const lintWithHarper = await createHarperLinter([
    HARPER_SPELLING_RULE,
    ...harperGroups.flatMap(({ rules }) => rules),
  ]);

  return async (text, context) => {
    const { maskedText: paragraph, literalSpans } = maskLiterals(text);
    const sentences = splitSentences(paragraph);
    const lints = await lintWithHarper(paragraph);
    const ruleItems = sentences.flatMap((sentence) =>
      findRuleItems(ruleIndex, { paragraph, words: analyzeSentence(sentence) }, context),
    );
    const items = [
      ...ruleItems.filter(({ suggestion }) => suggestion !== null),
      ...createHarperItems(paragraph, lints, harperGroups),
      ...findSpellingItems(paragraph, lints, new Set(sentences.map(({ start }) => start))),
      ...findTypographyItems(paragraph),
      ...ruleItems.filter(({ suggestion }) => suggestion === null),
    ];
    return items.filter(
      (item) =>
        item.suggestion !== paragraph.slice(item.start, item.end) &&
        !literalSpans.some((span) => doSpansOverlap(span, item)),
    );
  };
}
