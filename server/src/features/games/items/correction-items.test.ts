import { describe, expect, it } from 'vitest';

import { createCorrectionItems } from './correction-items';

function createItems(
  faultySentence: string,
  correctedSentence: string,
  patternId: string,
  exampleSentence = correctedSentence,
) {
  return createCorrectionItems({
    source: 'mistake',
    origin: null,
    situation: 'Make your own sentence sound natural.',
    patternId,
    faultySentence,
    correctedSentence,
    exampleSentence,
    explanation: 'This sounds more natural.',
    phrase: null,
  });
}

function listFaults(faultySentence: string, correctedSentence: string, patternId: string) {
  const items = createItems(faultySentence, correctedSentence, patternId);
  return items.filter(({ game }) => game === 'fixSentence').flatMap(({ faults }) => faults);
}

describe('an item from a correction', () => {
  it('ties a missing word to the verb that needs it', () => {
    const faults = listFaults(
      'Please provide us the details.',
      'Please provide us with the details.',
      'verbPreposition',
    );

    expect(faults).toEqual(['provide us the details']);
  });

  it('holds casual words against an answer whatever their neighbors', () => {
    expect(listFaults('I forgot the file lol.', 'I forgot the file.', 'tooCasual')).toEqual([
      'lol',
    ]);
  });

  it.each([
    ['interested in', 'I am interested on the role.', 'I am interested in the role.'],
    ['made a decision', 'We did a decision today.', 'We made a decision today.'],
    ['discuss the role', 'Let us discuss about the role now.', 'Let us discuss the role now.'],
    ['as an engineer', 'I work as engineer here.', 'I work as an engineer here.'],
  ])('offers “%s” as the phrase to save', (expectedTerm, faultySentence, correctedSentence) => {
    const [item] = createItems(faultySentence, correctedSentence, 'collocation');

    expect(item?.phrase.term).toBe(expectedTerm);
  });

  it('keeps another fault of the sentence out of the phrase to save', () => {
    const [item] = createItems(
      'I am working as engineer since May.',
      'I have been working as engineer since May.',
      'tense',
      'I have been working as an engineer since May.',
    );

    expect(item?.phrase.term).toBe('have been working as');
  });

  it('is not made when the correction is a new sentence', () => {
    expect(listFaults('Please hurry up.', 'This is quite urgent.', 'bluntRequest')).toEqual([]);
  });
});
