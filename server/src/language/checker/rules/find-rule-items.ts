import type { CheckerDraft, CheckerItem } from '../checker-item';
import { repairEdit } from '../repair-edit';
import { analyzeSentence, type Word } from '../words/analyze-sentence';
import { fillTemplate } from './fill-template';
import { createPatternMatcher, type PatternMatch, type PatternMatcher } from './match-pattern';
import type { RuleDefinition } from './rule-definitions';
import type { CompiledRule, RuleIndex } from './rule-index';
import type { TokenPattern } from './token-pattern';

/** What a text is for. Null for a text that is not a draft. */
export type DraftContext = Pick<CheckerDraft, 'type' | 'audience'> | null;

const UNCONVERTED_CAPTURE = /\$\d(?!\.\w)/;

/** Returns the items of every rule that matches `sentence`, in priority order. They may overlap. */
export function findRuleItems(
  ruleIndex: RuleIndex,
  sentence: string,
  context: DraftContext,
): CheckerItem[] {
  const words = analyzeSentence(sentence);
  const findMatches = createPatternMatcher(words);
  return ruleIndex(words)
    .filter(({ definition }) => fitsContext(definition, context))
    .flatMap((rule) =>
      findAllowedMatches(rule, findMatches).flatMap(
        (match) => createItem(rule, match, sentence, words) ?? [],
      ),
    );
}

function fitsContext({ draftTypes, audiences }: RuleDefinition, context: DraftContext): boolean {
  const fitsType = draftTypes?.some((type) => type === context?.type) ?? true;
  return fitsType && (audiences?.some((audience) => audience === context?.audience) ?? true);
}

function findAllowedMatches(rule: CompiledRule, findMatches: PatternMatcher): PatternMatch[] {
  const matches = findMatches(rule.pattern);
  if (matches.length === 0 || !fitsSentence(rule, findMatches)) {
    return [];
  }
  const exceptions = rule.unless.flatMap(findMatches);
  return matches.filter(
    (match) =>
      !exceptions.some(
        ({ startIndex, endIndex }) => startIndex < match.endIndex && match.startIndex < endIndex,
      ),
  );
}

function fitsSentence(
  { ifSentenceHas, unlessSentenceHas }: CompiledRule,
  findMatches: PatternMatcher,
): boolean {
  const occurs = (pattern: TokenPattern): boolean => findMatches(pattern).length > 0;
  return (
    !unlessSentenceHas.some(occurs) && (ifSentenceHas.length === 0 || ifSentenceHas.some(occurs))
  );
}

function createItem(
  { definition, suggestion }: CompiledRule,
  match: PatternMatch,
  sentence: string,
  words: Word[],
): CheckerItem | null {
  const highlightedWords = words
    .slice(match.marks['['] ?? match.startIndex, match.marks[']'] ?? match.endIndex)
    .filter(({ text }) => text !== '');
  const start = highlightedWords[0]?.start;
  const end = highlightedWords.at(-1)?.end;
  if (start === undefined || end === undefined) {
    return null;
  }
  if (definition.category === 'grammar' && altersName(highlightedWords, suggestion)) {
    return null;
  }

  const item = {
    category: definition.category,
    message: fillTemplate(definition.message, match, words),
    ruleId: definition.id,
    patternId: definition.patternId,
    phrase: definition.phrase ?? null,
  };
  if (suggestion === undefined) {
    return { ...item, start, end, suggestion: null };
  }
  const edit = { start, end, suggestion: fillTemplate(suggestion, match, words) };
  const repairedEdit = repairEdit(sentence, edit);
  const changesText =
    repairedEdit.suggestion !== sentence.slice(repairedEdit.start, repairedEdit.end);
  return changesText ? { ...item, ...repairedEdit } : null;
}

/** A rule may add a word or a comma beside a name, but may not change the name itself. */
function altersName(highlightedWords: Word[], suggestion: string | undefined): boolean {
  return (
    highlightedWords.every(({ isName }) => isName) && !UNCONVERTED_CAPTURE.test(suggestion ?? '')
  );
}
