import { readSeedArticles } from '../src/features/articles/seed-articles';
import { isSampleSentence } from '../src/features/articles/service';
import { type Confusion, createConfusionItems } from '../src/features/games/items/confusion-items';
import type { GameItem } from '../src/features/games/items/game-item';
import { loadItemBank } from '../src/features/games/items/item-bank';
import { MAX_WORD_COUNTS } from '../src/features/games/items/library-items';
import { splitSentences } from '../src/language/text/split-sentences';

/**
 * Returns the Fix the sentence and Tone shift items of each source. A rule example becomes an item
 * exactly as a learner's own mistake does, so `rule` stands for both.
 */
export function loadRewriteItems(): Map<string, GameItem[]> {
  const { items, itemsByPackId, ruleItems, confusions } = loadItemBank();
  const bankItems = [items, ...itemsByPackId.values()].flat().filter(isRewrite);
  return new Map([
    ['written', bankItems.filter(({ source }) => source === 'written')],
    ['phrase', bankItems.filter(({ source }) => source === 'phrase')],
    ['library', createLibraryItems(confusions).filter(isRewrite)],
    ['rule', ruleItems],
  ]);
}

function isRewrite({ game }: GameItem): boolean {
  return game !== 'pickNatural';
}

function createLibraryItems(confusions: Confusion[]): GameItem[] {
  return readSeedArticles().flatMap(({ paragraphs, cefr }) =>
    paragraphs
      .flatMap(splitSentences)
      .filter(({ text }) => isSampleSentence(text, { maxWordCount: MAX_WORD_COUNTS[cefr] }))
      .flatMap(({ text }) =>
        createConfusionItems(confusions, { text, source: 'library', origin: null }),
      ),
  );
}
