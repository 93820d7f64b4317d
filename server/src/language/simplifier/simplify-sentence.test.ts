import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { simplifySentence } from './simplify-sentence';

describe('simplifySentence', () => {
  it.each([
    [
      'coordination',
      'The shop opened early on Monday, but nobody came before noon.',
      'The shop opened early on Monday. But nobody came before noon.',
    ],
    [
      'a semicolon',
      'The north had a dry summer; the south had heavy rain.',
      'The north had a dry summer. The south had heavy rain.',
    ],
    [
      'a leading concession',
      'Although the test was long, most students passed it in May.',
      'The test was long. But most students passed it in May.',
    ],
    [
      'a reason',
      'The bank closed the old branch because the rent was too high.',
      'The bank closed the old branch. This was because the rent was too high.',
    ],
    [
      'a second predicate',
      'The nurses left the ward at six and took the last bus home.',
      'The nurses left the ward at six. They took the last bus home.',
    ],
    [
      'a final relative clause',
      'The bank cut its rates in May, which helps people with loans.',
      'The bank cut its rates in May. This helps people with loans.',
    ],
    [
      'a relative clause in the subject',
      'The bridge, which opened in 1932, carries two lines of trains.',
      'The bridge opened in 1932. It carries two lines of trains.',
    ],
    [
      'an appositive in the subject',
      'Ada Ray, a teacher from Leeds, runs the club on Fridays.',
      'Ada Ray is a teacher from Leeds. Ada Ray runs the club on Fridays.',
    ],
    [
      'a final appositive',
      'The police later spoke to Ada Ray, a teacher from Leeds.',
      'The police later spoke to Ada Ray. Ada Ray was a teacher from Leeds.',
    ],
    [
      'an appositive after a name',
      'We spoke to Ada Ray, a local teacher, on the first day.',
      'We spoke to Ada Ray on the first day. Ada Ray was a local teacher.',
    ],
    [
      'a parenthesis in the subject',
      'The tower (built in 1410) is the oldest part of the town.',
      'The tower was built in 1410. It is the oldest part of the town.',
    ],
    [
      'life dates',
      'Ada Ray (1 May 1901 – 2 June 1980) was a Welsh painter.',
      'Ada Ray was a Welsh painter. Ada Ray lived from 1 May 1901 to 2 June 1980.',
    ],
    [
      'an abbreviation',
      'The World Trade Organization (WTO) met in the city last week.',
      'The World Trade Organization met in the city last week. WTO is short for World Trade Organization.',
    ],
    [
      'a unit conversion',
      'The children walked 5 miles (8 km) to school every day.',
      'The children walked 5 miles to school every day. Here, 5 miles is 8 km.',
    ],
    [
      'a native name',
      'Munich (German: München) is the home of a famous beer festival.',
      'Munich is the home of a famous beer festival. In German, the name is München.',
    ],
    [
      'examples in the subject',
      'Some birds, such as owls and nightjars, are active at night.',
      'Some birds are active at night. These birds include owls and nightjars.',
    ],
    [
      'a relative clause after an object',
      'They sold the house, which had no roof, to a local builder.',
      'They sold the house to a local builder. The house had no roof.',
    ],
    [
      'a description after a speaker',
      '“It was a good year,” said Ada Ray, head of sales.',
      '“It was a good year,” said Ada Ray. Ada Ray is head of sales.',
    ],
    [
      'a description before a quotation',
      'Ada Ray, a local teacher, said: “It was a good year.”',
      'Ada Ray said: “It was a good year.” Ada Ray is a local teacher.',
    ],
    [
      'a second passive',
      'The book was written in a month and published in the spring.',
      'The book was written in a month. It was published in the spring.',
    ],
    [
      'a participle of result',
      'Snow closed the only road, leaving the village short of food.',
      'Snow closed the only road. This left the village short of food.',
    ],
    [
      'a participle under a modal',
      'The strike could close the port, leaving the island short of food.',
      'The strike could close the port. This could leave the island short of food.',
    ],
    [
      'a leading participle',
      'Built in 1410, the tower is the oldest part of the town.',
      'The tower was built in 1410. It is the oldest part of the town.',
    ],
    [
      'an absolute phrase',
      'The match ended in a draw, with the visitors scoring twice.',
      'The match ended in a draw. The visitors scored twice.',
    ],
    [
      'an earlier action',
      'After leaving school in 1990, she sold cars in her home town.',
      'She left school in 1990. Then she sold cars in her home town.',
    ],
    [
      'a later action',
      'She sold cars in her home town before moving to Leeds.',
      'She sold cars in her home town. Then she moved to Leeds.',
    ],
    [
      'examples',
      'The shop sells many kinds of drinks, including tea and coffee.',
      'The shop sells many kinds of drinks. These include tea and coffee.',
    ],
    [
      'a classification',
      'Avonby is a small town that has a market on Fridays.',
      'Avonby is a small town. It has a market on Fridays.',
    ],
    [
      'a new referent',
      'The town built a dam that holds enough water for two years.',
      'The town built a dam. This dam holds enough water for two years.',
    ],
    [
      'a means',
      'The workers saved a lot of money by sharing one car every day.',
      'The workers saved a lot of money. They did this by sharing one car every day.',
    ],
    [
      'a purpose',
      'The city closed the old coast road to protect the birds on the beach.',
      'The city closed the old coast road. The aim was to protect the birds on the beach.',
    ],
    [
      'two reported claims',
      'She said that the plan was late and that the cost was high.',
      'She said that the plan was late. She also said that the cost was high.',
    ],
    [
      'a finding',
      'The second trial showed that a short walk after every meal lowers the level of sugar in the blood of most older people.',
      'A short walk after every meal lowers the level of sugar in the blood of most older people. The second trial showed this.',
    ],
    [
      'a quotation, inside its marks',
      '“The shop opened early on Monday, but nobody came before noon,” she said.',
      '“The shop opened early on Monday. But nobody came before noon,” she said.',
    ],
  ])('splits %s', (_, sentence, expected) => {
    expect(simplifySentence(sentence)).toBe(expected);
  });

  it.each([
    [
      'makes a passive with an agent active',
      'It was painted in 1890 by Ada Ray.',
      'Ada Ray painted it in 1890.',
    ],
    ['moves a link to the front', 'The cost, however, was high.', 'But the cost was high.'],
    [
      'moves a long opener after the main clause',
      'After the great storm of 1963, ice closed the port.',
      'Ice closed the port after the great storm of 1963.',
    ],
    [
      'removes a bracketed example',
      'Bring a snack (e.g. an apple) to class.',
      'Bring a snack to class.',
    ],
    ['inflects a past tense', 'She purchased a car.', 'She bought a car.'],
    ['inflects a participle', 'They have selected a site.', 'They have chosen a site.'],
    ['repairs the article', 'It was an enormous house.', 'It was a huge house.'],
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
    ['a reported claim', 'The minister said the plan was late and the cost was too high.'],
    ['a final attribution', 'The plan was late, and the cost was far too high, she said.'],
    ['a condition', 'If it rains on Monday, the match is off and we stay at home.'],
    ['a negated reason', 'She did not leave the team because the pay was too low.'],
    ['a list', 'He left with some bread, an iron pot, and a knife taken from the cook.'],
    ['a restrictive clause', 'We need a tool that works on every phone in the office.'],
    ['a subject with no referent', 'Nobody left the ward at six and took the last bus home.'],
    ['a question', 'Did the shop open early on Monday, and did anyone come?'],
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
