import { getZipfFrequency } from '../../text/word-frequency';
import type { Word } from '../words/analyze-sentence';
import type { RuleDefinition } from './rule-definitions';
import { parseTokenPattern, type TokenPattern } from './token-pattern';
import type { WordCondition } from './word-condition';

/** One pattern of a rule, with its suggestion and the rule's compiled conditions. */
export interface CompiledRule {
  definition: RuleDefinition;
  priority: number;
  pattern: TokenPattern;
  /** Each must hold for some word of a sentence, or `pattern` cannot match it. */
  requiredConditions: WordCondition[];
  suggestion: string | undefined;
  unless: TokenPattern[];
  ifSentenceHas: TokenPattern[];
  unlessSentenceHas: TokenPattern[];
}

/** Returns, in priority order, the rules that have a chance of matching `words`. */
export type RuleIndex = (words: Word[]) => CompiledRule[];

/** Files each pattern under its rarest required word, so that a sentence tries few patterns. */
export function createRuleIndex(definitions: RuleDefinition[]): RuleIndex {
  const unanchoredRules: CompiledRule[] = [];
  const rulesByAnchor = new Map<string, CompiledRule[]>();
  for (const [priority, compiledRule] of definitions.flatMap(compileRule).entries()) {
    const rule = { ...compiledRule, priority };
    const anchors = chooseAnchors(rule.requiredConditions);
    if (!anchors) {
      unanchoredRules.push(rule);
    }
    for (const anchor of anchors ?? []) {
      rulesByAnchor.set(anchor, [...(rulesByAnchor.get(anchor) ?? []), rule]);
    }
  }

  return (words) => {
    const spellings = new Set(words.flatMap(({ normal, lowercase }) => [normal, lowercase]));
    const anchoredRules = [...spellings].flatMap((spelling) => rulesByAnchor.get(spelling) ?? []);
    const isMet = createConditionTest(words);
    return [...unanchoredRules, ...new Set(anchoredRules)]
      .filter(({ requiredConditions }) => requiredConditions.every(isMet))
      .sort((first, second) => first.priority - second.priority);
  };
}

/** Returns whether some word meets a condition. Rules share conditions, so results are cached. */
function createConditionTest(words: Word[]): (condition: WordCondition) => boolean {
  const results = new Map<WordCondition, boolean>();
  return (condition) => {
    const result = results.get(condition) ?? words.some(condition.test);
    results.set(condition, result);
    return result;
  };
}

function compileRule(definition: RuleDefinition): Omit<CompiledRule, 'priority'>[] {
  const conditions = {
    unless: definition.unless.map(parseTokenPattern),
    ifSentenceHas: definition.ifSentenceHas.map(parseTokenPattern),
    unlessSentenceHas: definition.unlessSentenceHas.map(parseTokenPattern),
  };
  const rewrites = [
    ...definition.match.map((source) => [source, definition.suggestion] as const),
    ...Object.entries(definition.rewrites),
  ];
  return rewrites.map(([source, suggestion]) => {
    const pattern = parseTokenPattern(source);
    const requiredConditions = listRequiredConditions(pattern);
    return { definition, pattern, requiredConditions, suggestion, ...conditions };
  });
}

function listRequiredConditions(pattern: TokenPattern): WordCondition[] {
  return pattern.flatMap((element) =>
    element.kind === 'word' && element.minCount > 0 ? [element.condition] : [],
  );
}

function chooseAnchors(conditions: WordCondition[]): string[] | undefined {
  const candidates = conditions.flatMap(({ spellings }) => (spellings ? [spellings] : []));
  return candidates.sort((first, second) => getFrequency(first) - getFrequency(second))[0];
}

/** Punctuation has no corpus count, and is as common as the commonest word. */
function getFrequency(spellings: string[]): number {
  return Math.max(...spellings.map((word) => getZipfFrequency(/\w/.test(word) ? word : 'the')));
}
