import { describe, expect, it } from 'vitest';

import { createFakeLanguageModel } from '../../../test/fake-language-model';
import { reviewDraft } from './review-draft';

const DRAFT = { level: 'B2', type: 'email', audience: 'client', title: 'Plan', prompt: null };
const ITEM = { sentenceNumber: 1, patternId: 'fixedPhrase', message: 'Why.', suggestion: 'new' };

async function findQuotedSpans(body, modelItem, existingItems = []) {
  const model = createFakeLanguageModel();
  model.respondWith(() => ({ items: [{ ...ITEM, ...modelItem }] }));
  const items = await reviewDraft(model, { ...DRAFT, body }, existingItems);
  return items.map(({ start, end }) => [start, end]);
}

describe('reviewDraft', () => {
  it('locates a repeated quote in the sentence that the model names', async () => {
    const spans = await findQuotedSpans('We go. We go.', { quote: 'go', sentenceNumber: 2 });

    expect(spans).toEqual([[10, 12]]);
  });

  it('locates a unique quote despite a wrong sentence number', async () => {
    expect(await findQuotedSpans('We go. We run.', { quote: 'run' })).toEqual([[10, 13]]);
  });

  it('matches a straight apostrophe to a curly one', async () => {
    expect(await findQuotedSpans('🎉 It’s late.', { quote: "It's" })).toEqual([[3, 7]]);
  });

  it.each([
    ['is not in the text', { quote: 'absent' }],
    ['is only part of a word', { quote: 'plan' }],
    ['is ambiguous', { quote: 'we' }],
    ['is empty', { quote: ' ' }],
    ['equals its suggestion', { quote: 'planned', suggestion: 'planned' }],
  ])('drops a quote that %s', async (_, modelItem) => {
    expect(await findQuotedSpans('So we planned and we left.', modelItem)).toEqual([]);
  });

  it('drops an item that overlaps an existing one', async () => {
    const spans = await findQuotedSpans('We go home.', { quote: 'go home' }, [
      { start: 6, end: 10 },
    ]);

    expect(spans).toEqual([]);
  });

  it('sends every sentence of a long draft once, in several parts', async () => {
    const model = createFakeLanguageModel();
    model.respondWith(() => ({ items: [] }));

    await reviewDraft(model, { ...DRAFT, body: 'This one has five words. '.repeat(150) }, []);

    expect(model.requests.map(({ input }) => input.sentences.length)).toEqual([70, 70, 10]);
  });
});
