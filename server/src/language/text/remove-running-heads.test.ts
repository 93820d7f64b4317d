import { describe, expect, it } from 'vitest';

import { removeRunningHeads } from './remove-running-heads';

const PAGE = ['one', 'two', 'three', 'four', 'five'];

describe('removeRunningHeads', () => {
  it.each([
    ['a repeated header', ['Urban Ecology Review'], ['Urban Ecology Review']],
    ['a header that ends in its page number', ['Trees and Heat 12'], ['Trees and Heat 13']],
    ['a header that starts with its page number', ['12 Okafor et al.'], ['13 Okafor et al.']],
    [
      'the page number and blank lines beside a header',
      ['', '12', '', 'Trees and Heat'],
      ['Trees and Heat', '13', ''],
    ],
  ])('removes %s', (_title, firstBreak, secondBreak) => {
    const lines = [...PAGE, ...firstBreak, ...PAGE, ...secondBreak, ...PAGE];

    expect(removeRunningHeads(lines)).toEqual([...PAGE, ...PAGE, ...PAGE]);
  });

  it.each([
    ['a repeated sentence', 'Thank you for waiting.'],
    ['a repeated greeting', 'Dear Ms Okafor,'],
    ['a short repeated label', 'Table 2'],
  ])('keeps %s', (_title, line) => {
    const lines = [...PAGE, line, ...PAGE, line, ...PAGE];

    expect(removeRunningHeads(lines)).toEqual(lines);
  });

  it('keeps similar rows of a table', () => {
    const lines = [...PAGE, 'Mean age in years 31', 'Mean age in years 34'];

    expect(removeRunningHeads(lines)).toEqual(lines);
  });

  it('keeps a title that later pages repeat', () => {
    const lines = ['Trees and Heat', ...PAGE, 'Trees and Heat', ...PAGE];

    expect(removeRunningHeads(lines)).toEqual(['Trees and Heat', ...PAGE, ...PAGE]);
  });
});
