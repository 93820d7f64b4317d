import { doSpansOverlap, type Level } from '@offcuff/domain';
import { z } from 'zod';

import { readContentText } from '../../content-files';
import type { LanguageModel } from '../../providers/language-model';
import type { CheckerDraft, CheckerItem } from '../checker/checker-item';
import { loadPatterns } from '../checker/patterns';
import { selectDisjointItems } from '../checker/select-items';
import type { Sentence } from '../text/split-sentences';
import { locateQuote } from './locate-quote';
import { splitParts } from './split-parts';

const MAX_PART_ITEM_COUNT = 8;
const MAX_FIELD_LENGTH = 300;
const MAX_OUTPUT_TOKENS = 1400;
const BASE_TIMEOUT_MILLISECONDS = 40_000;
const PART_TIMEOUT_MILLISECONDS = 20_000;

const instructions = readContentText('prompts/review-draft.md');
const patterns = loadPatterns();
const patternTitles = Object.fromEntries([...patterns].map(([id, { title }]) => [id, title]));

const modelItemSchema = z.object({
  sentenceNumber: z.number(),
  quote: z.string().max(MAX_FIELD_LENGTH),
  patternId: z.enum([...patterns.keys()]),
  message: z.string().max(MAX_FIELD_LENGTH),
  suggestion: z.string().max(MAX_FIELD_LENGTH).nullable(),
});
const reviewSchema = z.object({ items: z.array(modelItemSchema).max(MAX_PART_ITEM_COUNT) });

export interface ReviewedDraft extends CheckerDraft {
  level: Level;
  title: string;
  prompt: string | null;
}

/** Returns the model's items for `draft`. None overlaps another, or one of `existingItems`. */
export async function reviewDraft(
  languageModel: LanguageModel,
  draft: ReviewedDraft,
  existingItems: CheckerItem[],
): Promise<CheckerItem[]> {
  const { body, level, type, audience, title, prompt } = draft;
  const parts = splitParts(body);

  const reviews = parts.map(async (sentences, partIndex) => {
    const { items } = await languageModel.generateObject({
      taskName: 'review_draft',
      instructions,
      input: {
        level,
        type,
        audience,
        title,
        prompt,
        partNumber: partIndex + 1,
        partCount: parts.length,
        sentences: sentences.map(({ text }, index) => ({ number: index + 1, text })),
        alreadyFlagged: existingItems
          .filter((item) => sentences.some((sentence) => doSpansOverlap(item, sentence)))
          .map(({ start, end }) => body.slice(start, end)),
        patterns: patternTitles,
      },
      outputSchema: reviewSchema,
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      // The parts share one deadline, because they queue behind each other.
      timeoutMilliseconds: BASE_TIMEOUT_MILLISECONDS + PART_TIMEOUT_MILLISECONDS * parts.length,
    });
    return items.flatMap((item) => convertModelItem(item, sentences) ?? []);
  });

  const modelItems = (await Promise.all(reviews)).flat();
  return selectDisjointItems([...existingItems, ...modelItems]).filter(
    (item) => !existingItems.includes(item),
  );
}

/** Returns null for an item that cannot be located, explains nothing or changes nothing. */
function convertModelItem(
  { sentenceNumber, quote, patternId, message, suggestion }: z.output<typeof modelItemSchema>,
  sentences: Sentence[],
): CheckerItem | null {
  const span = locateQuote(quote, sentences, sentenceNumber - 1);
  const pattern = patterns.get(patternId);
  if (!span || !pattern || message.trim() === '' || suggestion?.trim() === quote.trim()) {
    return null;
  }
  return {
    ...span,
    category: pattern.category,
    message,
    suggestion: suggestion?.trim() ?? null,
    ruleId: 'language-model',
    patternId,
    phrase: null,
  };
}
