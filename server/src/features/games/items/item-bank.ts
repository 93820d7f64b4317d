import { GAMES } from '@offcuff/domain';

import type { Phrase } from '../../../language/checker/checker-item';
import { loadPatterns, type MistakePattern } from '../../../language/checker/patterns';
import { loadRuleExamples, type RuleExample } from '../../../language/checker/rule-examples';
import { readPhrases } from '../../../language/phrases/phrase-entries';
import { readGamePacks } from '../packs';
import { type Confusion, readConfusions } from './confusion-items';
import { createCorrectionItems } from './correction-items';
import type { GameItem, LeveledItem } from './game-item';
import { addParaphrases, readParaphrases } from './paraphrases';
import { createPhraseItems } from './phrase-items';
import { readPackItems, readWrittenItems } from './written-items';

/** Everything that rounds are made from, apart from the library and the learner's mistakes. */
export interface ItemBank {
  /** The free items: written ones, and those generated from the phrase lexicon. */
  items: LeveledItem[];
  itemsByPackId: Map<string, LeveledItem[]>;
  /** The checker's rule examples. They have no level, so only a round on a pattern uses them. */
  ruleItems: GameItem[];
  confusions: Confusion[];
  patterns: Map<string, MistakePattern>;
  phrasesByRuleId: Map<string, Phrase | null>;
}

export function loadItemBank(): ItemBank {
  const confusions = readConfusions();
  const ruleExamples = loadRuleExamples();
  const paraphrases = readParaphrases();
  const phraseItems = createPhraseItems(readPhrases(), confusions);
  return {
    items: addParaphrases([...GAMES.flatMap(readWrittenItems), ...phraseItems], paraphrases),
    itemsByPackId: new Map(
      readGamePacks().map((pack) => [pack.id, addParaphrases(readPackItems(pack), paraphrases)]),
    ),
    ruleItems: ruleExamples.flatMap(createRuleItems),
    confusions,
    patterns: loadPatterns(),
    phrasesByRuleId: new Map(ruleExamples.map(({ ruleId, phrase }) => [ruleId, phrase])),
  };
}

function createRuleItems(example: RuleExample): GameItem[] {
  const { patternId, faultySentence, correctedSentence, explanation, phrase } = example;
  return createCorrectionItems({
    source: 'written',
    origin: null,
    situation: 'One phrase here sounds wrong.',
    patternId,
    faultySentence,
    correctedSentence,
    exampleSentence: correctedSentence,
    explanation,
    phrase,
  });
}
