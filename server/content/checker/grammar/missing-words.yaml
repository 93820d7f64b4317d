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

- id: be-before-complement
  patternId: missingWord
  rewrites:
    '^ the|@possessive|this ADJ* NOUN? NOUN&:singular&!@collective [(@midAdverb? :gerund&VERB)] @particle? again|now|today|well|properly|fine $': 'is $1'
    '^ the|@possessive|this ADJ* NOUN? NOUN&:singular [(not @degreeAdverb? ADJ|:gerund)] <verblessEnd>': 'is $1'
    '^ the|@possessive|this ADJ* NOUN? NOUN&:singular [(@degreeAdverb|still|already|more ADJ&:mostlyAdjective)] <verblessEnd>': 'is $1'
    '^ the|@possessive|these ADJ* NOUN? @pluralNoun [(not|@degreeAdverb|still|already|more ADJ&:mostlyAdjective)] <verblessEnd>': 'are $1'
    '^|sorry|,|but|because|if|and i [(not|@degreeAdverb|still? late|sure|ready|busy|tired|free|happy|sorry|able|afraid|new|ill|sick|hungry)] $|,|ADP|to|that|today|now|tomorrow|here': 'am $1'
    '^|but|because|if we|they [(not|@degreeAdverb|still? :mostlyAdjective&ADJ&!:base&!:past&!traveled)] $|,|ADP|to|that|today|now': 'are $1'
    '^|but|because|if he|she|it [(not|@degreeAdverb|still? :mostlyAdjective&ADJ&!:base&!:past&!traveled)] $|,|ADP|to|that|today|now': 'is $1'
    '^ he|she|it|this|there [(a|an)] <verblessEnd>': 'is $1'
    '^ i [(a|an)]': 'am $1'
    '^ what|where|who|how [(the|@possessive|on|in)] ADJ|@possessive|the? NOUN&:singular <verblessEnd>': 'is $1'
    '@subjectPronoun|NOUN will|should|might|may|must|would not? [(down|here|there|back|away|fine|ok|okay|great|nice|good|busy|better|closed|finished|in|on|at|a|an|very|too)] <verblessEnd>': 'be $1'
    '<openingSingular> [(a|an)] ADJ* NOUN+ <verblessEnd>': 'is $1'
    '<openingSingular> [(ADJ&:mostlyAdjective&!:participle&!:base&!only&!next&!last)] $|for|with|about|today|now': 'is $1'
    '<openingPlural> [(ADJ&:mostlyAdjective&!:participle&!:base)] $': 'are $1'
    '<openingSingular> [(:gerund&VERB&:mostlyVerb&!following&!belonging&!leading&!resulting&!relating)] @particle|to|ADV|on|for <verblessEnd>': 'is $1'
    '<openingPlural> [(:gerund&VERB&:mostlyVerb&!following&!belonging&!leading&!resulting&!relating)] @particle|to|ADV|on|for <verblessEnd>': 'are $1'
    '^ PROPN [(a|an)] ADJ* NOUN+ <verblessEnd>': 'is $1'
    '^ NOUN|PROPN [(@degreeAdverb|not ADJ&:mostlyAdjective)] <verblessEnd>': 'is $1'
    ', it|he|she [(also|still|not|@degreeAdverb ADJ&:mostlyAdjective|:comparative)] $': 'is $1'
    '^|, how|what|where|why [(@possessive|the NOUN&:singular :gerund)]': 'is $1'
    '^|, how|what|where|why|who [(you|we|they :gerund&VERB)]': 'are $1'
    'want~|need~|have~|going|like|try~ to [(:mostlyAdjective&ADJ&!:base&!:participle&!:gerund|on|a|an)] $|time|with|about|for|at|in': 'be $1'
    '^ @indefinitePronoun <prepositionalPhrase> [(@degreeAdverb ADJ)] $': 'is $1'
    '^ this|that [(not|@degreeAdverb ADJ&:mostlyAdjective)] $|,|for|to': 'is $1'
    'think~|thought|because|but|although|that <singularSubject> [(@degreeAdverb|not ADJ&:mostlyAdjective)] $': 'is $1'
  unless:
    - 'AUX|VERB _? _? _? and|, i'
    - '@determiner ADJ? will|might|must'
    - '^ what|where|who|how _* _? .|!'
    - '^ what the hell|heck'
    - '@modal back @determiner|@objectPronoun|ADP|ADV|NOUN|PROPN'
    - '@modal better|down|fine @determiner|@objectPronoun'
    - '@modal in|on|at _? _? :base $'
    - 'would&:contracted better'
    - '^ the|@possessive|this|that|every|these|those _+ _* AUX|:past&VERB|:thirdPerson&VERB'
    - '<openingSingular> _* _* ,|:'
    - ':thirdPerson&!:mostlyNoun a|an|ADJ'
    - '^ that|this sound|look|feel|taste|smell ADJ'
    - '@collective :base a|an'
  message: This sentence needs a form of “be”.
  example: My laptop acting up again.
  corrected: My laptop is acting up again.
  counterExample:
    - I will back you.
    - The team report a problem.

- id: be-in-passive
  patternId: passiveVoice
  rewrites:
    '^ the|@possessive|this ADJ* NOUN? @documentNoun|@event&:singular&!party&!class&!congress|package|parcel|order|flight|problem|bug has|had not? @midAdverb? [(canceled|cancelled|postponed|delayed|delivered|sent|signed|approved|fixed|solved|published|submitted|rescheduled|paid|written)] $|by|until|yet|because': 'been $1'
    '^ the|@possessive|this ADJ* NOUN? @documentNoun|@event&:singular&!party&!class&!congress|package|parcel|order|flight|problem|bug [(canceled|cancelled|postponed|delivered|sent|signed|approved|fixed|solved|published|submitted|rescheduled|paid|written)] yesterday|last|by|on|because <verblessEnd>': 'was $1'
    '^ the|@possessive|this ADJ* NOUN? @documentNoun|package|parcel|order|@event&:singular&!party&!class&!congress will not? [(cancel|postpone|deliver|send|sign|approve|publish|submit|pay|hold)] $|tomorrow|soon|next|by|today': 'be $1.participle'
  message: The subject does not do this action; it receives it. Use the passive, with a form of “be”.
  example: The meeting has cancelled.
  corrected: The meeting has been cancelled.
  counterExample: The client has cancelled.
