- id: missing-possessive
  patternId: missingWord
  rewrites:
    'i !you&!he&!she&!we&!they* make~|made up [(mind)]': 'my $1'
    'i !you&!he&!she&!we&!they* change~ [(mind)] $|,|about': 'my $1'
    'i !you&!he&!she&!we&!they* do~|try~ [(best)] $|,|to': 'my $1'
    'we !you&!he&!she&!i&!they* do~|try~ [(best)] $|,|to': 'our $1'
    'you|^|please !i&!he&!she&!we&!they* make~ up [(mind)]': 'your $1'
    'he !you&!i&!she&!we&!they* make~|change~ up? [(mind)] $|,|about': 'his $1'
    'she !you&!i&!he&!we&!they* make~|change~ up? [(mind)] $|,|about': 'her $1'
    'slip~|cross~ [(mind)]': 'my $1'
  unless: 'what|which|thing~|work|job|it|that|who|where|when|how _? _? _? do~ best'
  message: This expression needs a word such as “my” or “your” before the noun.
  example: I can’t make up mind.
  corrected: I can’t make up my mind.
  counterExample: It is what we do best.

- id: missing-of-in-phrase
  patternId: verbPreposition
  match:
    - 'keep~|lose~ [(track)] @determiner|@objectPronoun|time|what|how'
    - 'take~ ADJ? [(care|advantage)] the|@possessive|it|them|this|these|everything'
    - 'get~ [(rid)] @determiner|@objectPronoun'
    - 'run~ [(out)] time|money|ideas|space|paper|milk|coffee|stock|battery'
    - 'in [(charge|front|terms|favor)] the|@possessive|this|these|me|us|them'
    - 'on [(behalf|top)] the|@possessive'
    - '^|,|VERB [(instead)] the|a|an|@possessive ADJ* NOUN+ $'
    - 'be~ not? @degreeAdverb|fully? [(aware|proud|capable|afraid|tired)] the|@possessive|this|these ADJ* NOUN&:mostlyNoun $'
  suggestion: '$1 of'
  unless:
    - 'take~ ADJ? care @determiner ADJ* NOUN+ AUX|VERB'
    - 'care|advantage|out this|these|the @timeNoun'
  message: This expression takes “of” before its object.
  example: I keep track my hours.
  corrected: I keep track of my hours.
  counterExample: Take care this evening.
