import { describe, expect, it } from 'vitest';

import { splitSentences } from '../../text/split-sentences';
import { normalizeTypography } from '../../text/tokenize';
import type { CheckerItem } from '../checker-item';
import { applyItems } from '../corrected-text';
import { selectDisjointItems } from '../select-items';
import { findSentenceItems } from './find-sentence-items';
import { loadRuleDefinitions, type RuleDefinition } from './rule-definitions';
import { createRuleIndex } from './rule-index';

const rules = loadRuleDefinitions();
const ruleIndex = createRuleIndex(rules);

/** Runs every rule on `text`, in a draft that `rule` applies to. */
function findItems(rule: RuleDefinition, text: string): CheckerItem[] {
  const context = { type: rule.draftTypes?.[0] ?? 'prompt', audience: rule.audiences?.[0] ?? null };
  return splitSentences(normalizeTypography(text)).flatMap((sentence) =>
    findSentenceItems(ruleIndex, sentence, context),
  );
}

function findOwnItems(rule: RuleDefinition, text: string): CheckerItem[] {
  return selectDisjointItems(findItems(rule, text).filter(({ ruleId }) => ruleId === rule.id));
}

it('gives each rule its own id', () => {
  const ids = rules.map(({ id }) => id);

  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

describe.each(rules.map((rule) => [`${rule.directory}/${rule.id}`, rule] as const))(
  '%s',
  (_title, rule) => {
    it('corrects its example, or flags it if the rule only advises', () => {
      const items = findOwnItems(rule, rule.example);
      const isAdvice = items.every(({ suggestion }) => suggestion === null);

      expect(items).not.toEqual([]);
      expect(normalizeTypography(applyItems(rule.example, items))).toBe(
        normalizeTypography(isAdvice ? rule.example : rule.corrected),
      );
    });

    it('has a corrected example in which no grammar rule finds a fault', () => {
      const items = findItems(rule, rule.corrected).filter(
        ({ category, ruleId }) => category === 'grammar' || ruleId === rule.id,
      );

      expect(items.map(({ ruleId }) => `${ruleId}: ${rule.corrected}`)).toEqual([]);
    });

    it('leaves its counter-examples alone', () => {
      expect(rule.counterExample.filter((text) => findOwnItems(rule, text).length > 0)).toEqual([]);
    });
  },
);
