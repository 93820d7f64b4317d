import { doSpansOverlap } from '@offcuff/domain';

import { splitSentences } from '../text/split-sentences';
import type { CheckerItem } from './checker-item';
import { findAfterCorrections } from './corrected-text';
import { findTypographyItems } from './find-typography-items';
import { maskLiterals } from './literal-spans';
import type { DraftContext } from './rules/find-rule-items';
import { findSentenceItems } from './rules/find-sentence-items';
import { loadRuleDefinitions } from './rules/rule-definitions';
import { createRuleIndex } from './rules/rule-index';
import { selectDisjointItems } from './select-items';
import { findSpellingItems } from './spelling/find-spelling-items';
import { createHarperDictionary } from './spelling/harper-dictionary';

/** Returns the candidate items of one normalized line, in priority order. They may overlap. */
export type ParagraphChecker = (text: string, context: DraftContext) => Promise<CheckerItem[]>;

export async function createParagraphChecker(): Promise<ParagraphChecker> {
  const ruleIndex = createRuleIndex(loadRuleDefinitions());
  const isHarperWord = await createHarperDictionary();

  async function findSurfaceItems(paragraph: string): Promise<CheckerItem[]> {
    const wordItems = await findSpellingItems(paragraph, isHarperWord);
    const typographyItems = findAfterCorrections(paragraph, wordItems, findTypographyItems);
    const itemsAtWords = typographyItems.map((item) => keepWordExplanation(item, wordItems));
    return selectDisjointItems([...itemsAtWords, ...wordItems]);
  }

  return async (text, context) => {
    const { maskedText, literalSpans } = maskLiterals(text);
    const isEditable = (item: CheckerItem): boolean =>
      !literalSpans.some((span) => doSpansOverlap(span, item));

    const surfaceItems = (await findSurfaceItems(maskedText)).filter(isEditable);
    const ruleItems = findAfterCorrections(maskedText, surfaceItems, (paragraph) =>
      splitSentences(paragraph).flatMap((sentence) =>
        findSentenceItems(ruleIndex, sentence, context),
      ),
    ).filter(isEditable);
    return [
      ...ruleItems.filter(({ suggestion }) => suggestion !== null),
      ...surfaceItems,
      ...ruleItems.filter(({ suggestion }) => suggestion === null),
    ];
  };
}

/** A word that needs both a capital and a new spelling is explained as a spelling mistake. */
function keepWordExplanation(item: CheckerItem, wordItems: CheckerItem[]): CheckerItem {
  const wordItem = wordItems.find((candidate) => doSpansOverlap(candidate, item));
  return { ...(wordItem ?? item), start: item.start, end: item.end, suggestion: item.suggestion };
}
