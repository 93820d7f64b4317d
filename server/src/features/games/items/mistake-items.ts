import type { Database } from '../../../db/database';
import { type CorrectedMistake, listCorrectedMistakes } from '../../mistakes/corrected-mistakes';
import { createConfusionItems } from './confusion-items';
import { createCorrectionItems } from './correction-items';
import type { GameItem } from './game-item';
import type { ItemBank } from './item-bank';

const MAX_MISTAKE_COUNT = 40;
const MAX_SENTENCE_LENGTH = 220;
const ORIGINS = { writing: 'From your writing', speaking: 'From your conversation' };

/** Returns items of every game from the learner's latest mistakes, newest first. */
export async function listMistakeItems(
  database: Database,
  itemBank: ItemBank,
  query: { userId: string; patternId?: string },
): Promise<GameItem[]> {
  const mistakes = await listCorrectedMistakes(database, {
    ...query,
    count: MAX_MISTAKE_COUNT,
    maxSentenceLength: MAX_SENTENCE_LENGTH,
  });
  return mistakes.flatMap((mistake) => createMistakeItems(itemBank, mistake));
}

function createMistakeItems(itemBank: ItemBank, mistake: CorrectedMistake): GameItem[] {
  const source = { source: 'mistake', origin: ORIGINS[mistake.sourceType] } as const;
  const rewriteItems = createCorrectionItems({
    ...source,
    situation: 'Make your own sentence sound natural.',
    patternId: mistake.patternId,
    faultySentence: mistake.sentence,
    correctedSentence: mistake.correctedSentence,
    exampleSentence: mistake.fullyCorrectedSentence,
    explanation: mistake.message,
    phrase: itemBank.phrasesByRuleId.get(mistake.ruleId) ?? null,
  });
  const pickItems = createConfusionItems(itemBank.confusions, {
    ...source,
    text: mistake.fullyCorrectedSentence,
  }).filter(({ game }) => game === 'pickNatural');
  return [...rewriteItems, ...pickItems];
}
