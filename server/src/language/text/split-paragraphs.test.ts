import { describe, expect, it } from 'vitest';

import { normalizeLine, splitParagraphs } from './split-paragraphs';

describe('splitParagraphs', () => {
  it.each([
    ['splits at blank lines', 'One.\n\n \n\nTwo.', ['One.', 'Two.']],
    ['reads CRLF and a byte order mark', '\uFEFFOne.\r\n\r\nTwo.\r\n', ['One.', 'Two.']],
    ['joins a wrapped sentence', 'We will meet\non Monday.', ['We will meet on Monday.']],
    [
      'joins a full line to a capitalized word',
      'The whole team agreed to meet again on\nMonday, and nobody was happy about it.\nIt rained.',
      ['The whole team agreed to meet again on Monday, and nobody was happy about it. It rained.'],
    ],
    [
      'ends a wrapped paragraph at a short line',
      'The whole team agreed to meet again on\nMonday.\nNobody was very happy about the plan.',
      ['The whole team agreed to meet again on Monday.', 'Nobody was very happy about the plan.'],
    ],
    [
      'keeps a heading apart',
      'Next steps\nThe whole team agreed to meet again.',
      ['Next steps', 'The whole team agreed to meet again.'],
    ],
    [
      'keeps list items apart',
      'Please bring the following things with you:\n- a pen\n2. a notebook',
      ['Please bring the following things with you:', '- a pen', '2. a notebook'],
    ],
    [
      'keeps a numbered heading apart from a full line',
      'The whole team agreed to meet again.\n2.1 Next steps\nNobody was happy about the plan.',
      [
        'The whole team agreed to meet again.',
        '2.1 Next steps',
        'Nobody was happy about the plan.',
      ],
    ],
    [
      'keeps a section name apart from a full title',
      'How software teams learn from failure\nAbstract\nWe asked them.',
      ['How software teams learn from failure', 'Abstract', 'We asked them.'],
    ],
    [
      'joins a wrapped line that starts with a number',
      'The whole team agreed to interview the\n12 Canadian students who had taken\npart.',
      ['The whole team agreed to interview the 12 Canadian students who had taken part.'],
    ],
    [
      'removes a page number from the middle of a sentence',
      'The whole team agreed to meet again on the\n\n14\n\nfirst Monday.',
      ['The whole team agreed to meet again on the first Monday.'],
    ],
    ['keeps a number between short lines', 'Apples\n3\nPears', ['Apples', '3', 'Pears']],
    ['removes a hyphen that a wrap added', 'an inter-\nnational team', ['an international team']],
    ['joins the parts of a rare word', 'no no-\ntifications', ['no notifications']],
    ['joins a fragment to a short word', 'seldom quanti-\nfied', ['seldom quantified']],
    ['keeps the hyphen of a compound', 'a well-\nknown team', ['a well-known team']],
  ])('%s', (_title, text, expectedParagraphs) => {
    expect(splitParagraphs(text)).toEqual(expectedParagraphs);
  });

  it('continues a sentence across a running head and its page number', () => {
    const page = Array(5).fill('the trees were measured once a week, and');
    const lines = [...page, '12', 'Okafor et al.', ...page, '13', 'Okafor et al.', 'so on.'];

    expect(splitParagraphs(lines.join('\n'))).toEqual([[...page, ...page, 'so on.'].join(' ')]);
  });

  it('takes long lines as paragraphs', () => {
    const paragraph = 'The whole team agreed to meet again. '.repeat(5).trim();

    expect(splitParagraphs(`${paragraph}\n${paragraph}`)).toEqual([paragraph, paragraph]);
  });
});

describe('normalizeLine', () => {
  it('removes control characters and expands ligatures', () => {
    expect(normalizeLine(' the\u0000 ﬁrst\u00A0 of\u00ADfer\t')).toBe('the first offer');
  });

  it('keeps an emoji whole', () => {
    expect(normalizeLine('Great news 🎉')).toBe('Great news 🎉');
  });
});
