import { createFeedback } from '@test/writingFixtures';

import { splitIntoLines } from './splitIntoLines';

const [item = null] = createFeedback().items;

describe('splitIntoLines', () => {
  it('leaves the space beside a word out of its highlight', () => {
    expect(splitIntoLines([{ text: 'about ', item }])).toEqual([
      [
        { text: 'about', item },
        { text: ' ', item: null },
      ],
    ]);
  });

  it('divides a highlight that holds a line break between its lines', () => {
    expect(splitIntoLines([{ text: 'Hello,\nThe', item }])).toEqual([
      [{ text: 'Hello,', item }],
      [{ text: 'The', item }],
    ]);
  });
});
