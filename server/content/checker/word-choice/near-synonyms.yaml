- id: remember-remind
  patternId: confusedWords
  match: '[remember~] me|us|him|them to|that|about|of|the|what|when'
  suggestion: remind~
  unless:
    - 'remember~ me|us to @possessive|:name'
    - 'do|will|you|they|he|she|people|i not? @midAdverb? remember~ me|us|him|them when|the|that'
  message: You “remember” something yourself. You “remind” another person.
  phrase:
    term: remind someone
    definition: to help someone remember
  example: Please remember me to send the file.
  corrected: Please remind me to send the file.
  counterExample: Do you remember me?

- id: continue-the-same
  patternId: confusedWords
  match:
    - 'NOUN|it|everything [continue~] the same $|,|as|so'
    - 'NOUN|it|everything [continue~] open|closed|unchanged|high|low|stable|available $|,|until'
  suggestion: stay~
  message: For a state that does not change, use “stay” or “remain”.
  phrase:
    term: stay the same
    definition: to not change
  example: The deadline continues the same.
  corrected: The deadline stays the same.
  counterExample: The meeting continues tomorrow.

- id: say-an-opinion
  patternId: verbCollocation
  match: '[say~|tell~] @possessive own? opinion~|view~|feelings|thoughts|ideas @phraseEnd|clearly'
  suggestion: express~
  message: You “express” or “give” an opinion.
  phrase:
    term: express an opinion
    definition: to say what you think
  example: It is important to say your opinion.
  corrected: It is important to express your opinion.
  counterExample: They say your opinion matters.

- id: open-horizons
  patternId: verbCollocation
  match: '[open~|enlarge~] @possessive horizons'
  suggestion: broaden~
  message: The usual phrase is “broaden your horizons”.
  phrase:
    term: broaden your horizons
    definition: to widen your experience and knowledge
  example: Travel can open your horizons.
  corrected: Travel can broaden your horizons.
  counterExample: Travel can open your eyes.

- id: travel-as-count-noun
  patternId: confusedWords
  rewrites:
    'a|short|long|business|this|each|every ADJ? [travel] $|,|was|is|to': trip
    'short|long|business|several|two|many [travels] $|,|ADP|instead': trips
  unless:
    - 'long|short|business travel'
    - 'this|each|every travel to'
  message: “Travel” is the activity in general. One journey there and back is a “trip”.
  phrase:
    term: a trip
    definition: a journey to a place and back
  example: People drive even for short travels.
  corrected: People drive even for short trips.
  counterExample: Business travel is expensive.

- id: coined-word
  patternId: confusedWords
  rewrites:
    '[increasement]': increase
    '[significatively]': significantly
    '[significative]': significant
    '[automatize~]': automate~
    '[planificate~]': plan~
    '[planification]': planning
    '[consumism]': consumerism
    '[valorate~]': value~
    '[electronical]': electronic
    '[specifical]': specific
    '[unpractical]': impractical
    '[destinated]': intended
    '[undoubtfully]': undoubtedly
    '[comparation~]': comparison~
    '[crowdy]': crowded
    '[relationed with|to]': related to
    '[preconize~]': recommend~
  message: This word is rare or not used in English. Here is the usual one.
  example: We saw a significative change.
  corrected: We saw a significant change.
  counterExample: We saw a significant change.

- id: place-for-space
  patternId: confusedWords
  match: 'have~|is|not only|enough|more [place] for NUM|everyone|everybody|all'
  suggestion: space
  message: An area that is free to use is “space” or “room”. A “place” is a location.
  example: The room has only place for twenty people.
  corrected: The room has only space for twenty people.
  counterExample: There is no place for rudeness here.

- id: remind-remember
  patternId: confusedWords
  match:
    - 'can|could|do|did not [remind] @possessive|the|what|where|how|if|whether name|@subjectPronoun|number|date|title|password'
    - '^ please? [remind] to :base'
  suggestion: remember
  message: You “remember” something yourself. “Remind” needs another person after it.
  phrase:
    term: remember to
    definition: to not forget to do something
  example: Please remind to bring your laptop.
  corrected: Please remember to bring your laptop.
  counterExample: Please remind Tom to bring his laptop.

- id: enter-a-company
  patternId: verbCollocation
  match: 'i|he|she [entered] the|this|our|a|an ADJ? company|firm in|as|last|after'
  suggestion: joined
  message: When you start a job, you “join” a company.
  phrase:
    term: join a company
    definition: to start working there
  example: I entered the company in 2015.
  corrected: I joined the company in 2015.
  counterExample: I entered the building at nine.

- id: be-under-stress
  patternId: verbCollocation
  match: 'i|we|they|people|students [get~|receive~] a? lot? of? much? stress from|at|because|when'
  suggestion: feel~
  message: You “feel” stress, or you are “under” stress.
  phrase:
    term: be under stress
    definition: to feel worried because of pressure
  example: I receive a lot of stress at work.
  corrected: I feel a lot of stress at work.
  counterExample: The first syllable receives stress.

- id: cost-expensive
  patternId: adjectiveCollocation
  match: 'NOUN|it|this|they [costs] @degreeAdverb expensive|cheap $|,'
  suggestion: is
  message: Something “is” expensive, or it “costs” a lot.
  example: The course costs very expensive.
  corrected: The course is very expensive.
  counterExample: The course costs a lot.

- id: well-worth
  patternId: adjectiveCollocation
  match: 'be~ [very] worth :gerund|it|a|the'
  suggestion: well
  message: The usual phrase is “well worth”.
  phrase:
    term: well worth
    definition: certainly good enough for the time or money
  example: The book is very worth reading.
  corrected: The book is well worth reading.
  counterExample: The book is well worth reading.

- id: say-about
  patternId: confusedWords
  match: 'author|article|text|book|paper|lecture|speaker [say~] about NUM|the|@possessive|how'
  suggestion: talk~
  unless: 'what|nothing|something|anything|lot|much|things|little|everything|all|that _? _? _? _? say~ about'
  message: You “talk about” a subject. “Say” needs the words that are said.
  phrase:
    term: talk about
    definition: to have as a subject
  example: The author says about the risks.
  corrected: The author talks about the risks.
  counterExample: I read what the author says about the risks.

- id: tight-budget
  patternId: adjectiveCollocation
  match: 'a|our|my very? [short|narrow] budget @phraseEnd'
  suggestion: tight
  message: A budget with little to spare is “tight” or “limited”.
  phrase:
    term: a tight budget
    definition: very little money to spend
  example: We have a short budget.
  corrected: We have a tight budget.
  counterExample: We had a short budget meeting.

- id: strong-possibility
  patternId: adjectiveCollocation
  match: 'a very? [big|high|large] possibility that|of'
  suggestion: strong
  message: A likely event is a “strong possibility”, or there is a “good chance” of it.
  phrase:
    term: a strong possibility
    definition: something that is likely
  example: There is a big possibility that he will leave.
  corrected: There is a strong possibility that he will leave.
  counterExample: There is a high probability of rain.
