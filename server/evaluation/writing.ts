import type { FeedbackCategory } from '@offcuff/domain';
import { z } from 'zod';

import { parseLanguageModelEndpoint } from '../src/config';
import { createChecker } from '../src/language/checker/checker';
import type { CheckerItem } from '../src/language/checker/checker-item';
import { reviewDraft, type ReviewedDraft } from '../src/language/model-review/review-draft';
import { createOpenAiLanguageModel } from '../src/providers/openai-language-model';
import { readJsonLines } from './json-lines';

// Prints one line of predictions for each text: its grammar and word-choice items.

const SCORED_CATEGORIES: FeedbackCategory[] = ['grammar', 'wordChoice'];
const MODEL_CONCURRENCY = 1;
const DRAFT_SETTINGS: Omit<ReviewedDraft, 'body'> = {
  type: 'essay',
  audience: null,
  level: 'B2',
  title: '',
  prompt: null,
};

const [textsPath] = process.argv.slice(2);
if (textsPath === undefined) {
  throw new Error('Usage: npm run --silent eval:writing -- TEXTS_JSONL > PREDICTIONS_JSONL');
}

const checker = await createChecker();
const endpoint = parseLanguageModelEndpoint(process.env);
const languageModel = endpoint && createOpenAiLanguageModel(endpoint, MODEL_CONCURRENCY);

async function findItems(body: string): Promise<CheckerItem[]> {
  const draft = { ...DRAFT_SETTINGS, body };
  const { items } = await checker.checkDraft(draft);
  const modelItems = languageModel ? await reviewDraft(languageModel, draft, items) : [];
  return [...items, ...modelItems].filter(({ category }) => SCORED_CATEGORIES.includes(category));
}

for (const { id, text } of readJsonLines(
  textsPath,
  z.object({ id: z.string(), text: z.string() }),
)) {
  const items = (await findItems(text)).map(({ start, end, suggestion, ruleId }) => ({
    start,
    end,
    suggestion,
    ruleId,
  }));
  console.log(JSON.stringify({ id, items }));
}
