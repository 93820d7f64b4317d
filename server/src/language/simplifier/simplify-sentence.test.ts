import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { simplifySentence } from './simplify-sentence';

describe('simplifySentence', () => {
  it.each([
    [
      'makes a passive with an agent active',
      'It was painted in 1890 by Ada Ray.',
      'Ada Ray painted it in 1890.',
    ],
    ['keeps the adverb of a passive', 'It was later sold by Ada Ray.', 'Ada Ray later sold it.'],
    ['makes a cause the subject', 'The flood was caused by a storm.', 'A storm caused the flood.'],
    ['moves a link to the front', 'The cost, however, was high.', 'But the cost was high.'],
    [
      'moves a long opener after the main clause',
      'After the great storm of 1963, ice closed the port.',
      'Ice closed the port after the great storm of 1963.',
    ],
    [
      'puts an inverted subject first',
      'Among the guests were two poets.',
      'Two poets were among the guests.',
    ],
    ['removes a name in another script', 'Athens (Αθήνα) is a big city.', 'Athens is a big city.'],
    [
      'removes a bracketed example',
      'Bring a snack (e.g. an apple) to class.',
      'Bring a snack to class.',
    ],
    [
      'makes a perfect passive active',
      'The film has been praised by Ada Ray.',
      'Ada Ray has praised the film.',
    ],
    ['drops the link of a formal verb', 'The app enables users to pay.', 'The app lets users pay.'],
    ['removes an empty opener', 'Needless to say, it rained.', 'It rained.'],
    ['inflects a past tense', 'She purchased a car.', 'She bought a car.'],
    ['inflects a participle', 'They have selected a site.', 'They have chosen a site.'],
    [
      'repairs the article of a replaced phrase',
      'It is considered an enormous house.',
      'It is seen as a huge house.',
    ],
    ['repairs the article', 'It was an enormous house.', 'It was a huge house.'],
    [
      'keeps a replaced quantifier before a replaced noun',
      'There were a number of fatalities.',
      'There were several deaths.',
    ],
    [
      'keeps a hedge, a number and a negation',
      'It may not cost approximately $3,000.',
      'It may not cost about $3,000.',
    ],
  ])('%s', (_, sentence, expected) => {
    expect(simplifySentence(sentence)).toBe(expected);
  });

  it.each([
    ['a plain sentence', 'We went home.'],
    ['a passive with a deadline', 'It was built by the end of May.'],
    ['an agent that refers to the subject', 'The boys were raised by their mother.'],
    ['a mass use of a count noun', 'They blamed human error.'],
    ['a passive of allow', 'They were allowed time to rest.'],
    ['a mass noun after a quantifier', 'They keep a wide range of information.'],
    ['a limiting remark', 'We share the records (with consent) every year.'],
    ['a name', 'She works for Enormous Purchase Ltd.'],
    ['a quoted term', 'He called it an “arduous” job.'],
    ['a fixed term', 'She teaches at a primary school.'],
    ['a pronoun after a particle', 'They relinquished it.'],
  ])('returns %s unchanged', (_, sentence) => {
    expect(simplifySentence(sentence)).toBe(sentence);
  });

  it('returns text for any sequence of words and punctuation', () => {
    const pieces = [
      'the',
      'firm',
      'Ada Ray',
      'purchased',
      'was',
      'and',
      'which',
      'making',
      'by',
      '12',
      ',',
      ';',
      '—',
      '(',
      ')',
      '“',
      '”',
      '.',
    ];
    const sentences = fc.array(fc.constantFrom(...pieces), {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    });

    fc.assert(
      fc.property(sentences, (words) => {
        expect(simplifySentence(words.join(' '))).toMatch(/^(?!.*(?:undefined|null)).+$/);
      }),
    );
  });
});
