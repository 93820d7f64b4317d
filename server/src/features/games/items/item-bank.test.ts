import { GAMES, LEVELS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { containsWords, normalizeAnswer } from '../../../language/grading/normalize-answer';
import { loadPhraseLexicon } from '../../../language/phrases/phrase-lexicon';
import { createConfusionItems } from './confusion-items';
import { loadItemBank } from './item-bank';
import { readParaphrases } from './paraphrases';

const { items, itemsByPackId, patterns, confusions } = loadItemBank();
const allItems = [items, ...itemsByPackId.values()].flat();
const rewriteItems = allItems.filter(({ game }) => game !== 'pickNatural');

describe('the item bank', () => {
  it.each(GAMES)('has at least 60 written items of %s, at every level', (game) => {
    const writtenItems = items.filter((item) => item.game === game && item.source === 'written');

    expect(writtenItems.length).toBeGreaterThanOrEqual(60);
    expect(new Set(writtenItems.map(({ level }) => level))).toEqual(new Set(LEVELS));
  });

  it.each([...itemsByPackId])('has at least 30 items in the pack %s', (_, packItems) => {
    expect(packItems.length).toBeGreaterThanOrEqual(30);
  });

  it('uses only patterns that the checker knows', () => {
    expect(allItems.filter(({ patternId }) => !patterns.has(patternId))).toEqual([]);
  });

  it('offers three different options in every choice', () => {
    const invalidItems = allItems
      .filter(({ game }) => game === 'pickNatural')
      .filter(({ acceptedAnswers, distractors }) => {
        return new Set([...acceptedAnswers, ...distractors].map(normalizeAnswer)).size !== 3;
      });

    expect(invalidItems).toEqual([]);
  });

  it('has an item for every prompt that has paraphrases', () => {
    const prompts = rewriteItems.map(({ prompt }) => prompt);

    expect([...readParaphrases().keys()].filter((prompt) => !prompts.includes(prompt))).toEqual([]);
  });

  it('has at least three accepted answers for every rewrite', () => {
    const sparseItems = rewriteItems.filter(({ acceptedAnswers }) => acceptedAnswers.length < 3);

    expect(sparseItems.map(({ prompt }) => prompt)).toEqual([]);
  });

  it('offers only phrases that the example answer of a written Tone shift item uses', () => {
    const lexicon = loadPhraseLexicon();
    const invalidItems = allItems
      .filter(({ game, source }) => game === 'toneShift' && source === 'written')
      .filter(({ exampleSentence, phrase }) => {
        return lexicon.findTermUsages(exampleSentence, [phrase.term]).length === 0;
      });

    expect(invalidItems.map(({ phrase }) => phrase.term)).toEqual([]);
  });

  it('has no example answer that keeps a fault', () => {
    const invalidItems = rewriteItems.filter(({ faults, exampleSentence }) =>
      faults.some((fault) => containsWords(exampleSentence, fault)),
    );

    expect(invalidItems.map(({ prompt }) => prompt)).toEqual([]);
  });
});

describe('an item from a sample sentence', () => {
  function createPrompts(text: string) {
    const sampleItems = createConfusionItems(confusions, { text, source: 'library', origin: null });
    return sampleItems.map(({ prompt }) => prompt);
  }

  it.each([
    ['We made a decision.', 'We did a decision.'],
    ['We have made a decision.', 'We have done a decision.'],
    ['Making a decision is hard.', 'Doing a decision is hard.'],
  ])('keeps the verb form and the case of “%s”', (text, faultySentence) => {
    expect(createPrompts(text)).toContain(faultySentence);
  });

  it('is not made from part of a longer word', () => {
    expect(createPrompts('It is a pay rise in factories.')).toEqual([]);
  });
});
