import { describe, expect, it } from 'vitest';

import { repairEdit } from './repair-edit';

/** Replaces the bracketed part of `markedText` with the repaired `suggestion`. */
function applyRepairedEdit(markedText: string, suggestion: string): string {
  const text = markedText.replace(/[[\]]/g, '');
  const span = { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 };
  const edit = repairEdit(text, { ...span, suggestion });
  return text.slice(0, edit.start) + edit.suggestion + text.slice(edit.end);
}

describe('repairEdit', () => {
  it.each([
    [
      'changes the article before the edit',
      'It is a [big] issue.',
      'urgent',
      'It is an urgent issue.',
    ],
    ['changes the article before a deletion', 'It is a [big] issue.', '', 'It is an issue.'],
    [
      'chooses the article in a suggestion',
      'She is [engineer].',
      'a engineer',
      'She is an engineer.',
    ],
    ['keeps the opening capital', '[Despite] it rained.', 'although', 'Although it rained.'],
    ['moves the capital after a deletion', '[Well], we agree.', '', 'We agree.'],
    ['leaves one space after a deletion', 'We discuss [about] it.', '', 'We discuss it.'],
    ['leaves no space before punctuation', 'Send it [back].', '', 'Send it.'],
    ['keeps a space in place of a comma', 'I think[,] that works.', '', 'I think that works.'],
    ['splits a contraction', "I['m agree].", 'agree', 'I agree.'],
    ['rebuilds an irregular negative', "It [does]n't work.", 'will', "It won't work."],
  ])('%s', (_title, markedText, suggestion, expected) => {
    expect(applyRepairedEdit(markedText, suggestion)).toBe(expected);
  });
});
