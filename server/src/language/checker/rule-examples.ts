import type { FeedbackCategory } from '@offcuff/domain';

import type { Phrase } from './checker-item';
import { loadRuleDefinitions } from './rules/rule-definitions';

export interface RuleExample {
  ruleId: string;
  patternId: string;
  category: FeedbackCategory;
  faultySentence: string;
  correctedSentence: string;
  explanation: string;
  phrase: Phrase | null;
}

/** Returns the example of each rule, except those whose explanation quotes the matched text. */
export function loadRuleExamples(): RuleExample[] {
  return loadRuleDefinitions()
    .filter(({ message }) => !/\$\d/.test(message))
    .map((rule) => ({
      ruleId: rule.id,
      patternId: rule.patternId,
      category: rule.category,
      faultySentence: rule.example,
      correctedSentence: rule.corrected,
      explanation: rule.message,
      phrase: rule.phrase ?? null,
    }));
}
