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

- id: finish-university
  patternId: literalTranslation
  match: 'i|he|she|we [finish~] the? PROPN+ university|institute|academy'
  suggestion: graduate~ from
  message: You “graduate from” a named university.
  phrase:
    term: graduate from
    definition: to complete a degree at
  example: I finished Kazan Federal University in 2019.
  corrected: I graduated from Kazan Federal University in 2019.
  counterExample: I finished university in 2019.

- id: become-to
  patternId: literalTranslation
  match: '[become~] to :base&VERB&:mostlyVerb'
  suggestion: come~
  message: For a gradual change before a verb, say “come to”. “Become” takes a noun or an adjective.
  phrase:
    term: come to
    definition: to start to feel or do something over time
  example: I became to enjoy the work.
  corrected: I came to enjoy the work.
  counterExample: I became a manager.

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

- id: feel-hard-to
  patternId: literalTranslation
  match: '[feel~ (@degreeAdverb? hard|difficult|easy)] to :base'
  suggestion: 'find~ it $1'
  unless:
    - 'it|this|that|which @midAdverb? feel~'
    - 'NOUN&!@personNoun @modal|@midAdverb? feel~'
  message: A person “finds it hard” to do something.
  phrase:
    term: find it hard to
    definition: to have difficulty doing something
  example: Some students feel hard to adapt.
  corrected: Some students find it hard to adapt.
  counterExample: It feels hard to believe.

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

- id: enter-hospital
  patternId: literalTranslation
  match: 'father|mother|he|she|i|wife|husband|son|daughter [entered] the? hospital $|,|and|last|for|because'
  suggestion: was admitted to
  message: A patient “is admitted to” hospital.
  phrase:
    term: be admitted to hospital
    definition: to be taken in as a patient
  example: My father entered hospital last week.
  corrected: My father was admitted to hospital last week.
  counterExample: My father entered the hospital car park.

- id: myself-as-introduction
  patternId: regionalPhrase
  match: '^ [myself] :name'
  suggestion: I am
  region: Indian English
  message: Elsewhere, people introduce themselves with “I am” or “my name is”.
  example: Myself Priya, from the sales team.
  corrected: I am Priya, from the sales team.
  counterExample: I wrote it myself.

- id: follows-attached
  patternId: literalTranslation
  rewrites:
    '^ [follows|follow attached|enclosed] the|my|our|a': I have attached
    '^ [in attachment|annex] ,? you can|will? find': attached
  message: 'In English the sender is usually the subject: “I have attached …”.'
  phrase:
    term: I have attached
    definition: used to point to a file sent with an email
  example: Follows attached my CV.
  corrected: I have attached my CV.
  counterExample: My CV is attached.

- id: all-the-days
  patternId: literalTranslation
  match: 'VERB|NOUN|it|there [all the (days|weeks|mornings|nights|weekends)] $|,'
  suggestion: 'every $1.singular'
  unless: 'count~|list~|remember~|of|for all the'
  message: For something that repeats, say “every day” or “every week”.
  phrase:
    term: every day
    definition: on each day
  example: I cycle to work all the days.
  corrected: I cycle to work every day.
  counterExample: I was there on all the days that you named.

- id: best-of-our-knowledge
  patternId: fixedExpression
  match: 'to [(my|our) best knowledge]'
  suggestion: 'the best of $1 knowledge'
  message: The fixed phrase is “to the best of our knowledge”.
  phrase:
    term: to the best of my knowledge
    definition: as far as I know
  example: To our best knowledge, this is new.
  corrected: To the best of our knowledge, this is new.
  counterExample: To our knowledge, this is new.

- id: in-a-first-time
  patternId: literalTranslation
  rewrites:
    '^ [in a first time|moment] ,': first
    '^ [in a second time|moment] ,': then
  message: To order steps, say “first” and “then”.
  example: In a first time, I will present the causes.
  corrected: First, I will present the causes.
  counterExample: For the first time, I presented the causes.

- id: primordial-essential
  patternId: falseFriend
  match: 'it be~ not? ADV? [primordial] to|that|for'
  suggestion: essential
  message: “Primordial” means “existing since the beginning of time”. For “very important”, say “essential”.
  phrase:
    term: essential
    definition: completely necessary
  example: It is primordial to act now.
  corrected: It is essential to act now.
  counterExample: Life began in a primordial sea.

- id: preoccupation-concern
  patternId: falseFriend
  rewrites:
    'a major|big|serious|growing|real [preoccupation] for': concern
    'be~ @degreeAdverb? [preoccupied] for|because': worried
  message: A “preoccupation” fills your thoughts. For something that worries people, say “concern” or “worried”.
  phrase:
    term: a major concern
    definition: something that worries people a lot
  example: Housing is a major preoccupation for families.
  corrected: Housing is a major concern for families.
  counterExample: He has a preoccupation with detail.

- id: communicable-person
  patternId: falseFriend
  match: '[communicable] person|people|and|man|woman|colleague'
  suggestion: sociable
  unless: 'communicable and non-communicable|infectious|chronic|noncommunicable'
  message: A “communicable” disease passes between people. A person is “sociable” or “a good communicator”.
  phrase:
    term: sociable
    definition: enjoying talking with other people
  example: I am a communicable person.
  corrected: I am a sociable person.
  counterExample: Flu is a communicable disease.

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

- id: have-as-objective
  patternId: literalTranslation
  match: '[have~ as|for an|its? objective|aim|goal|purpose] to'
  suggestion: aim~
  message: In English a study or a report simply “aims to” do something.
  phrase:
    term: aim to
    definition: to have as a purpose
  example: This report has for objective to present the results.
  corrected: This report aims to present the results.
  counterExample: This report has an objective tone.

- id: interrogate-survey
  patternId: falseFriend
  match: 'i|we have? [interrogate~] NUM|the|our|some ADJ? employees|students|customers|users|participants|people'
  suggestion: survey~
  message: The police “interrogate” suspects. Researchers “survey” or “interview” people.
  phrase:
    term: survey
    definition: to ask many people the same questions
  example: We interrogated 300 employees.
  corrected: We surveyed 300 employees.
  counterExample: The police interrogated two people.

- id: globally-overall
  patternId: falseFriend
  match: '^ [globally] ,? the|our results|feedback|project|meeting|presentation is|are|was|were|went'
  suggestion: overall
  message: “Globally” means “all over the world”. For “on the whole”, say “overall”.
  phrase:
    term: overall
    definition: when everything is considered
  example: Globally, the results are good.
  corrected: Overall, the results are good.
  counterExample: Globally, temperatures are rising.

- id: revise-review
  patternId: falseFriend
  rewrites:
    'can|could you [revise] if|whether|that': check
    'i|we|to|please [revise~] if|whether': check~
  message: To “revise” is to change a text or to study for an exam. To make sure of something, you “check” it.
  example: Could you revise if the total is right?
  corrected: Could you check if the total is right?
  counterExample: Could you revise the introduction?

- id: be-free
  patternId: literalTranslation
  match: 'i [have] free all|on|tomorrow|today|this|next'
  suggestion: am
  message: In English you “are” free at a time, or you “have” time off.
  example: I have free on Friday.
  corrected: I am free on Friday.
  counterExample: We have free parking.

- id: in-the-near
  patternId: literalTranslation
  match: 'NOUN [in the near] $|,'
  suggestion: nearby
  message: For “not far away”, say “nearby”.
  phrase:
    term: nearby
    definition: a short distance away
  example: There is a restaurant in the near.
  corrected: There is a restaurant nearby.
  counterExample: We will move in the near future.

- id: place-for-space
  patternId: confusedWords
  match: 'have~|is|not only|enough|more [place] for NUM|everyone|everybody|all'
  suggestion: space
  message: An area that is free to use is “space” or “room”. A “place” is a location.
  example: The room has only place for twenty people.
  corrected: The room has only space for twenty people.
  counterExample: There is no place for rudeness here.
