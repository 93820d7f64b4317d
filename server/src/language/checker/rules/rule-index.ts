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
  /** `pattern` matches only a sentence that has one of the spellings of each. Rarest first. */
  requiredConditions: WordCondition[];
  suggestion: string | undefined;
  unless: TokenPattern[];
  ifSentenceHas: TokenPattern[];
  unlessSentenceHas: TokenPattern[];
}

/** Returns, in priority order, the rules that have a chance of matching `words`. */
export type RuleIndex = (words: Word[]) => CompiledRule[];

/** Indexes each pattern by its rarest required word, so that a sentence tries few patterns. */
export function createRuleIndex(definitions: RuleDefinition[]): RuleIndex {
  const rules = definitions.flatMap(compileRule).map((rule, priority) => ({ ...rule, priority }));
  const unanchoredRules = rules.filter(({ requiredConditions }) => requiredConditions.length === 0);
  const rulesByAnchor = indexBySpelling(rules, (rule) => rule.requiredConditions[0]?.spellings);
  const conditions = new Set(rules.flatMap(({ requiredConditions }) => requiredConditions));
  const conditionsBySpelling = indexBySpelling([...conditions], ({ spellings }) => spellings);

  return (words) => {
    const spellings = new Set(words.flatMap(({ normal, lowercase }) => [normal, lowercase]));
    const metConditions = new Set(listIndexedValues(conditionsBySpelling, spellings));
    const isMet = (condition: WordCondition): boolean => metConditions.has(condition);
    const anchoredRules = listIndexedValues(rulesByAnchor, spellings).filter(
      ({ requiredConditions }) => requiredConditions.every(isMet),
    );
    return [...unanchoredRules, ...new Set(anchoredRules)].sort(
      (first, second) => first.priority - second.priority,
    );
  };
}

function indexBySpelling<Value>(
  values: Value[],
  getSpellings: (value: Value) => string[] | null | undefined,
): Map<string, Value[]> {
  const index = new Map<string, Value[]>();
  for (const value of values) {
    for (const spelling of new Set(getSpellings(value))) {
      const indexedValues = index.get(spelling) ?? [];
      indexedValues.push(value);
      index.set(spelling, indexedValues);
    }
  }
  return index;
}

function listIndexedValues<Value>(index: Map<string, Value[]>, keys: Set<string>): Value[] {
  const values: Value[] = [];
  for (const key of keys) {
    values.push(...(index.get(key) ?? []));
  }
  return values;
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
  return pattern
    .flatMap((element) =>
      element.kind === 'word' && element.minCount > 0 ? element.condition : [],
    )
    .filter(({ spellings }) => spellings)
    .sort((first, second) => getFrequency(first) - getFrequency(second));
}

/** Punctuation has no corpus count, and is as common as the commonest word. */
function getFrequency({ spellings }: WordCondition): number {
  return Math.max(
    ...(spellings ?? []).map((word) => getZipfFrequency(/\w/.test(word) ? word : 'the')),
  );
}
