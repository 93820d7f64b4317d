import { countWords, READING_LIMITS, type TextSpan } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { splitSentences } from '../../language/text/split-sentences';
import { getZipfFrequency } from '../../language/text/word-frequency';
import { isLibrarySentence } from '../articles/service';
import { cacheSimplification, findCachedSimplification } from './cache';
import { findChanges } from './changes';
import { selectEngine } from './engines';

interface SimplifyRequest {
  sentence: string;
  articleId?: string | null;
}

interface HardWord {
  term: string;
  definition: string;
}

interface Simplification {
  simplifiedSentence: string;
  changes: TextSpan[];
  hardWords: HardWord[];
}

const MAX_HARD_WORD_COUNT = 3;

export async function simplifySentence(
  context: ServerContext,
  userId: string,
  request: SimplifyRequest,
): Promise<Simplification> {
  const { sentence } = request;
  assertSimplifiable(sentence);
  const simplifiedSentence = await getSimplifiedSentence(context, userId, request);
  return {
    simplifiedSentence,
    changes: findChanges(sentence, simplifiedSentence),
    hardWords: simplifiedSentence === sentence ? await listHardWords(context, sentence) : [],
  };
}

function assertSimplifiable(sentence: string): void {
  const wordCount = countWords(sentence);
  const { maxSimplifyWordCount } = READING_LIMITS;
  if (wordCount === 0) {
    throw new ApiError(400, 'emptySentence', 'Choose a sentence to simplify.');
  }
  if (wordCount > maxSimplifyWordCount) {
    const message = `Simplify works on sentences of up to ${maxSimplifyWordCount} words. This one has ${wordCount}.`;
    throw new ApiError(400, 'sentenceTooLong', message);
  }
  if (splitSentences(sentence.replace(/\s+/g, ' ')).length > 1) {
    throw new ApiError(400, 'multipleSentences', 'Simplify works on one sentence at a time.');
  }
}

async function getSimplifiedSentence(
  context: ServerContext,
  userId: string,
  { sentence, articleId }: SimplifyRequest,
): Promise<string> {
  const engine = selectEngine(context);
  const isShared = articleId && (await isLibrarySentence(context.database, articleId, sentence));
  const entry = { engineVersion: engine.version, ownerId: isShared ? null : userId, sentence };
  const cachedSentence = await findCachedSimplification(context.database, entry);
  if (cachedSentence !== null) {
    return cachedSentence;
  }
  const simplifiedSentence = await engine.simplifySentence(sentence);
  await cacheSimplification(context, entry, simplifiedSentence);
  return simplifiedSentence;
}

/** Rarest first. A phrase has no frequency of its own, so it precedes the words. */
async function listHardWords(context: ServerContext, sentence: string): Promise<HardWord[]> {
  const { glossary } = await context.workers.dictionary.runTask('annotateSentence', sentence);
  return glossary
    .sort((first, second) => getZipfFrequency(first.term) - getZipfFrequency(second.term))
    .slice(0, MAX_HARD_WORD_COUNT)
    .map(({ term, definition }) => ({ term, definition }));
}
