- id: change-by-amount
  patternId: verbPreposition
  match: 'increase~|decrease~|rise~|fall~|drop~|grow~|decline~|reduce~|improve~ <object>? [of|in|with|for] about|almost|nearly|over|around? NUM %|percent'
  suggestion: by
  unless:
    - '!@auxiliary&!NOUN&!@subjectPronoun&!to&!ADV&!PROPN increase|increases|decrease|rise|fall|drop|decline'
    - 'a|an|the ADJ* NOUN? increase|decrease|rise|fall|drop|decline'
    - 'in _? NUM %|percent of'
  message: Use “by” for the size of a change.
  phrase:
    term: increase by
    definition: to become larger by a stated amount
  example: Sales increased of 10% last year.
  corrected: Sales increased by 10% last year.
  counterExample: We saw an increase of 10% last year.

- id: work-at-company
  patternId: relativeClause
  rewrites:
    'company|office|city|place|team|department|country|university|building|hotel [which|that] i|we|he|she|they work~|live~|study~|stay~ $|,|is|was|has|are': where
    'the way [how] @subjectPronoun': ''
  message: Use “where” for a place in which something happens, and “the way” without “how”.
  example: The company which I work is growing.
  corrected: The company where I work is growing.
  counterExample: The company which I work for is growing.

- id: who-for-people
  patternId: relativeClause
  rewrites:
    '@personNoun&!team , [that] is|was|has|works !why&!,&!to&!how&!what&!because&!all+ , AUX|VERB': who
    '@personNoun [whom] is|was|has|are|were|works|will': who
    'company|team|project|country|product [which|that its] NOUN&:mostlyNoun+ is|are|was|were|has|have': whose
  unless: 'know~|tell~|ask~ _? _? which'
  message: Use “who” for a person who does something, and “whose” to say what belongs to someone or something.
  example: I met the engineer whom has built it.
  corrected: I met the engineer who has built it.
  counterExample: I met the engineer whom you recommended.
