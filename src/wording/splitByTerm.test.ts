import { splitByTerm } from './splitByTerm';

function markTerm(sentence, term) {
  return splitByTerm(sentence, term)
    .map(({ text, isTerm }) => (isTerm ? `[${text}]` : text))
    .join('');
}

it.each([
  ['marks a phrase in any case', 'Push back on it.', 'push back', '[Push] [back] on it.'],
  ['marks a split phrase', 'We pushed it back.', 'push back', 'We [pushed] it [back].'],
  ['marks a form that drops an e', 'Keep chasing.', 'chase', 'Keep [chasing].'],
  ['marks a form that doubles a letter', 'It stopped.', 'stop', 'It [stopped].'],
  ['marks a form that changes a y', 'She tried.', 'try', 'She [tried].'],
  ['marks an irregular form', 'She took it on.', 'take on', 'She [took] it [on].'],
  ['skips a placeholder', 'Keep me posted.', 'keep someone posted', '[Keep] me [posted].'],
  ['skips a false start', 'Push. Now push back.', 'push back', 'Push. Now [push] [back].'],
  ['ignores words in two sentences', 'Push. Go back.', 'push back', 'Push. Go back.'],
  ['ignores a longer word', 'An article.', 'art', 'An article.'],
  ['ignores half a phrase', 'Push the door.', 'push back', 'Push the door.'],
  ['ignores a term with no letters', 'Fine.', '++', 'Fine.'],
])('%s', (_, sentence, term, expectedText) => {
  expect(markTerm(sentence, term)).toBe(expectedText);
});
