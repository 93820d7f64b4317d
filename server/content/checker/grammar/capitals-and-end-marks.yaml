- id: question-mark
  patternId: questionMark
  rewrites:
    '^ could|can|would|will|do|did|does|are|is|have|should you|we|i|it|there|they|he|she !,&!please&!if&!kindly+ !,&!please* !,&!please* [(_) .]': '$1?'
    '^ what|where|when|why|how do|does|did|can|should|will|would|are|is @subjectPronoun <upToComma> [(_) .]': '$1?'
    '^ i wonder|wondered if|whether|why|what !,+ !,* [(_) ?]': '$1.'
    ', is|do|does|are|did not it|you|they|we|he|she [.]': '?'
  unless:
    - '^ do|have it'
    - '-|--|—|:'
    - '^ should you|we|i|it|they|there'
  message: A direct question ends with a question mark, and a statement with a full stop.
  example: Do you have time on Friday.
  corrected: Do you have time on Friday?
  counterExample: Should you need help, call me.

- id: capital-for-names
  patternId: capitalLetter
  match:
    - '[(@weekday&:lowercase|@language&:lowercase|@country&:lowercase&!china&!turkey)]'
    - '[(january|february|april|june|july|september|october|november|december)]'
    - '[(american~|european~|british|african~|asian~|indian~|canadian~|australian~|mexican~|brazilian~)]'
    - 'in|since|until|of|last [(march&:lowercase|may&:lowercase|august&:lowercase)] $|,|NUM'
    - 'in|since|until|of|last [(march&:lowercase|august&:lowercase)] and|but|we|i'
  suggestion: '$1.capitalized'
  unless: 'french fries|press'
  message: Days, months, countries, languages and nationalities start with a capital letter.
  example: See you on monday.
  corrected: See you on Monday.
  counterExample: See you next week.

- id: no-capital-mid-sentence
  patternId: capitalLetter
  rewrites:
    '^ @sentenceAdverb|first|second|so [, (the&:name|a&:name|if&:name|it&:name&PRON|we&:name|they&:name|there&:name|when&:name|this&:name|in&:name|you&:name|he&:name|she&:name|my&:name)] :lowercase&!:contracted': ', $1.lowercase'
    '^ for|in|on ADJ|DET|my* NOUN [, (the&:name|if&:name|we&:name|they&:name|there&:name|when&:name|this&:name|you&:name|he&:name|she&:name|my&:name)] :lowercase&!:contracted': ', $1.lowercase'
    '[(because|and|but|that) (the&:name|if&:name|we&:name|they&:name|there&:name|when&:name|this&:name|you&:name|she&:name)] :lowercase&!:contracted': '$1 $2.lowercase'
  unless: ':name and|but|that'
  message: The sentence continues here, so this word has no capital letter.
  example: However, The price is too high.
  corrected: However, the price is too high.
  counterExample: However, The Times disagrees.
