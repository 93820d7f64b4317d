- id: plural-after-quantifier
  patternId: nounNumber
  rewrites:
    "many|several|various|numerous|few|multiple|these|those|@pluralNumber ADJ* [(@countable|@timeUnit&:singular&!second&!quarter|type|kind|point|place|area|dollar|euro)] !NOUN&!PROPN&!ADJ&!'s&!:gerund&!:plural&!and&!or&!:mostlyNoun&!-": '$1.plural'
    'many|several|various|numerous|few|@pluralNumber ADJ* [(NOUN&:singular&:known&:mostlyNoun&:lowercase&!@collective&!@massNoun&!@singularMassNoun&!@timeNoun&!@unitSymbol)] $|,|ADP|AUX|that|which|who': '$1.plural'
    'many|several|few|three|four|five [time] !NOUN&!ADJ': times
    'a lot|couple|number|variety of ADJ* [(@countable)] $|,|ADP|to|that|which|who|AUX': '$1.plural'
    'both [(part|party|side|option|case|team|group|method|version|company|country)] $|,|AUX|ADP': '$1.plural'
    'one of the most? ADJ+ [(part|factor|cause|step|source|challenge|market|sector)] ADP|that|$': '$1.plural'
    'all the? [(employee|student|participant|customer|member|document|detail)] AUX|$|,': '$1.plural'
    'many|several|most|few [(@personNoun&:singular&!@collective&!people&!@indefinitePronoun)] think~|believe~|want~|say~|prefer~|have|are|do': '$1.plural'
    'most|all|many of the|@possessive [(@personNoun&:singular&!@collective&!people&!@indefinitePronoun|kid)] AUX|VERB': '$1.plural'
    'range|variety|number|kinds|types of [(service|product|option|topic|subject|skill|tool)] $|,|ADP|AUX': '$1.plural'
    'for|have~|give~ some|different|other [(reason|example|question)] :': '$1.plural'
    '<clauseStart> [(scientist|researcher|student|expert|customer|employee|teacher|parent)] @midAdverb? think|believe|say|agree|assume|argue|claim|are|have': '$1.plural'
    'at|in|for|of|enjoy~|like~ solving|making|meeting|asking [(problem|friend|decision|mistake|question)] $|,|and': '$1.plural'
    'most|other [(student|employee|customer|driver|parent|teacher|child)] are|were|have|think|want': '$1.plural'
    'many|several|few|@pluralNumber ADJ* [(@countable|@timeUnit&:singular&!second&!quarter)] and|or @subjectPronoun|one|the|then': '$1.plural'
    'more and more [(@countable&!@collective)] VERB|AUX|$': '$1.plural'
    'NUM&:digits&!:year&!1 [(@personNoun&:singular&!@collective&!people|unit|item|page|word|dollar|euro)] $|,|ADP': '$1.plural'
    'from|in|of|with|between|among different|various [(@countable&!@collective|area|field|background|place)] $|,|ADP': '$1.plural'
    'from|in|to|with|of other [(country|city|culture|company|student|language)] $|,': '$1.plural'
    'a lot|number|couple|variety of ADJ* [(place|area|type|kind|point)] $|,|such|to|that|where': '$1.plural'
    'the number of ADJ? [(@countable&!@collective)] $|,|AUX|in|on|has': '$1.plural'
    'all|most|both of? the|@possessive [(@alwaysCountable&!way&!place&!company&!country&!city)] are|were|have': '$1.plural'
    "people|children 's [(life)] $|,|ADP|AUX|easier|better": '$1.plural'
    'their daily|everyday|own? [(life)] are|were|have': '$1.plural'
    'finish~|complete~|continue~|during @possessive [(study)] at|in university|college|school|:name': '$1.plural'
    'several|various|many [(part|tool|step|group|piece)] $|,|and|ADP': '$1.plural'
    'learn~|try~|do~ new|different|many [(thing)] $|,|and': '$1.plural'
    'most|many of? [(@personNoun&:singular&!@collective&!people&!@indefinitePronoun|foreigner)] @midAdverb VERB': '$1.plural'
    'a lot of [(@countable&!@collective&!company&!opportunity&!change&!paper&!work)] such|like|and VERB|as|@subjectPronoun': '$1.plural'
    '<clauseStart> some|most|other|all ADJ* [(@countable&!@collective|@personNoun&:singular&!@collective&!people&!@indefinitePronoun)] @midAdverb? are|were|have|@presentVerb&VERB&:mostlyVerb&!like': '$1.plural'
    'there are some|no|other ADJ* [(@countable&!@collective)] $|,|which|that|who|ADP': '$1.plural'
    '<clauseStart> [(@personNoun&:singular&!@collective&!people&!@indefinitePronoun&!father&!mother&!man&!woman)] @midAdverb? are|were': '$1.plural'
    'be~|turn~ not? ADV? NUM&!one&!1 [(year|month|week)] old !NOUN&!ADJ&!PROPN': '$1.plural'
    'of|have~|with|has @pluralNumber ADJ* [(@alwaysCountable)] and a|an|NUM': '$1.plural'
    'all [(@alwaysCountable&!company&!way&!place&!thing&!@physicalThing|requirement|employee|customer)] $': '$1.plural'
    '@pluralNumber ADJ* [(@countable)] a|per|every|each|this|last|next @timeNoun': '$1.plural'
    'VERB|ADP|AUX|^ the|these|those? @pluralNumber|many|several ADJ* [(NOUN&:singular&:lowercase&!:gerund&!@collective&!@massNoun&!@singularMassNoun&!@unitSymbol&!@timeNoun|part|family)] $|,|ADP|this|last|next|today|yesterday': '$1.plural'
    'VERB|ADP these|those ADJ* [(NOUN&:singular&:lowercase&:mostlyNoun&!:gerund&!@collective&!@massNoun&!@singularMassNoun)] $|,|ADP': '$1.plural'
    '^ many|several|both|@pluralNumber ADJ* [(@countable|family|side|name|pound)] VERB&:past|@modal|are|were|have': '$1.plural'
    'a? thousand|hundred|million|dozen [(@countable&!@collective)] $|,|ADP': '$1.plural'
    'these|those|the|for @pluralNumber [(term|night|department|thing|@timeUnit&:singular&!second&!quarter)] $|,|together': '$1.plural'
    '^ @pluralNumber|many|several|these|both ADJ* [(NOUN&:singular&:lowercase&!@collective&!@massNoun&!@unitSymbol)] are|were|have': '$1.plural'
    '^ all the [(@personNoun&:singular&!@collective&!people)] VERB|AUX': '$1.plural'
    'VERB|ADP some [(question|example|suggestion|mistake|tip|comment)] $|,|for|about|with|during|on': '$1.plural'
    'been|done|tried|told|seen|visited|said|called there|it|you|this|that|him|her|them? many [time] $|,|before': times
    'have~|has|got @pluralNumber [(meeting|building|training|booking)] $|today|tomorrow|on|at|this': '$1.plural'
    '^ these|those [(result|report|plan|answer|request|feature|issue|document|project|change)] are|were': '$1.plural'
  unless:
    - 'ADP|a|an|the @pluralNumber :singular VERB|:participle'
    - 'NOUN|PROPN|:name|NUM NUM !@timeUnit'
    - 'a|an @pluralNumber'
    - 'many|those|these|several|few :mostlyVerb'
    - 'these|those report|plan|result|answer|request|list|link|feature|update|challenge|issue|document|copy|project|contract !are&!were'
    - 'a|an|the|@possessive @pluralNumber @timeUnit old|long'
    - 'a lot of company'
    - 'NUM in NUM'
    - 'many music|work'
    - 'both NOUN and'
    - 'bacteria|criteria|phenomena|data|media|alumni|fungi|algae'
    - 'the|this|that|each|every|per NUM'
    - 'PROPN|page|chapter|room|version|level|phase|step|grade|day|year|week|figure|table|section|number|top|at NUM'
    - 'a lot of paper|change|material|work|room'
    - '$|£|€|SYM NUM'
    - 'first|other|last|these|those @pluralNumber point|report|work|study|change|test|result|answer|cause to|in|at|on|from'
    - 'save~|spend~|waste~|lose~|take~|took|have~|need~ many time'
    - 'teams|groups of NUM'
    - 'many|several|few :base @possessive|the'
  message: After this word, the noun is plural.
  example: We tested several option before choosing.
  corrected: We tested several options before choosing.
  counterExample:
    - We tested several design options.
    - They found many bacteria in it.
    - I saw many change their minds.

- id: one-of-plural
  patternId: nounNumber
  match:
    - 'one|each|some|many of the|@possessive|these|those most? ADJ* [(NOUN&:singular&!@collective&!@massNoun&:mostlyNoun|@countable&!@collective|place|area|part|sport|point)] $|,|ADP|AUX|that|which|who|@subjectPronoun'
    - 'one of the most|best|biggest ADJ* NOUN [(NOUN&:singular&@countable)] $|,|ADP|that'
    - 'one of the :superlative|most ADJ? [(company|team|family|group|government)] in|of|that|$'
    - 'both|all|most|several|two|three of the|@possessive|these ADJ* [(@personNoun&:singular&!@collective&!people|@alwaysCountable)] are|were|have'
  suggestion: '$1.plural'
  unless:
    - 'some of'
    - 'NOUN , NOUN|ADJ'
    - 'of the world'
  message: After “one of”, the noun is plural, because you choose from several.
  example: This is one of our biggest client.
  corrected: This is one of our biggest clients.
  counterExample: This is one of our client projects.

- id: singular-after-determiner
  patternId: nounNumber
  rewrites:
    "every|each|another ADJ* [(@pluralNoun&!people)] !NOUN&!'s": '$1.singular'
    'a|an [(@pluralNoun&!people&!@uncountablePlural&:mostlyNoun)] $|,|AUX|ADP': '$1.singular'
    'every|each [people]': person
    'a|an ADJ+ [(files|marks|scores|results|changes|reports|tests|costs|plans|needs|questions)] $|,|and': '$1.singular'
    'a|an [(products|problems|questions|ideas|things|students|reasons|mistakes)] and|that|which|to': '$1.singular'
    'is|was|as|am a|an ADJ+ [(@pluralNoun&!people&!@uncountablePlural&:mostlyNoun)] $|,|ADP|AUX|that|to': '$1.singular'
    'is|was|as|am|be a|an ADJ* [people] $|,|who|and': person
    'another|every|each ADJ* [(@pluralNoun&!people)] right now': '$1.singular'
    'VERB|AUX|@objectPronoun ADP? a|an|one NOUN&:singular? [(@pluralNoun&!people&!@uncountablePlural)] $|,|ADP|to|tomorrow|today|yesterday|every': '$1.singular'
    'ADP a|an NOUN&:singular? [(@pluralNoun&!people&!@uncountablePlural&:mostlyNoun)] $': '$1.singular'
    'this|one|a|an|next [(@timePlural&!ages|mornings|afternoons|evenings|weekends)] $|,|ADP|ago|or|and|to': '$1.singular'
    '^ this|that|a|an|one ADJ* [(@pluralNoun&!people&!@uncountablePlural)] is|was|has': '$1.singular'
    "a|an|one|every ADJ* [(women|men|children|feet|teeth)] !NOUN&!'s": '$1.singular'
    'on|for|to|with|in|spend~|spent|notice~|need~|have~ a|an|one [(@pluralNoun&!people&!@uncountablePlural&!@timePlural)] this|that|in|on|to <verblessEnd>': '$1.singular'
  unless:
    - 'few|many|couple|dozen|hundred|thousand|million _? :plural'
    - ':plural|they|we each'
    - 'each other'
    - 'another @pluralNumber|NUM'
    - 'top-ten|top-five'
    - 'a|an ADJ* few|NUM|lot|couple|dozen|many ADJ|NOUN* :plural'
    - '@reportingVerb|suppose~|say~|hope~|ensure~ a|an|one'
    - 'a|an ADJ? NOUN :thirdPerson&!:mostlyNoun'
    - 'a|an ADJ :thirdPerson&!:canBeNoun'
    - 'a|an ADJ? ways|works|barracks|innings|gallows|whiles|lots'
    - 'one :thirdPerson&VERB'
    - 'the next @timePlural'
    - 'it|that one :thirdPerson'
    - 'a thumbs up|down'
  message: After “a”, “each”, “every” or “another”, the noun is singular.
  example: Every students has a mentor.
  corrected: Every student has a mentor.
  counterExample: We meet every few weeks.

- id: this-and-these
  patternId: nounNumber
  rewrites:
    "ADP|^ [this] ADJ* @pluralNoun&:mostlyNoun&!@uncountablePlural !NOUN&!'s&!is&!was&!has": these
    'VERB [this] ADJ* @pluralNoun&:mostlyNoun&!@uncountablePlural $|,|ADP|to': these
    '[this] kinds|types|sorts of': these
    '[these] kind|type|sort of ADJ? :singular': this
    'these [(kind|type|sort)] of ADJ? :plural': '$1.plural'
    'all|many|different|various|several|two|three [(kind|type|sort)] of': '$1.plural'
    '^|ADP|that [this] ADJ? results|findings|changes|issues|figures|numbers|reports|documents|features|studies|days|questions|tasks :base&!:canBeNoun|are|were|have|show|$|,': these
    'ADP|VERB [these|those] ADJ* @alwaysCountable $|,|is|was': this
    '^ [this] are|were @possessive|the|ADJ|not|some': these
    '^ [those] ADJ* @countable&!@collective is|was|has': that
    '^ [these] ADJ* @countable&!@collective is|was|has': this
  unless:
    - 'this @timePlural ago|earlier|later'
    - 'a|an ADV? different'
    - 'this week|month|year|day ends|starts'
    - 'different kind|type|sort of ADJ? @massNoun|music|:gerund'
    - 'this many|several times'
  message: “This” goes with a singular noun, and “these” with a plural one.
  example: We must deal with this problems first.
  corrected: We must deal with these problems first.
  counterExample: This causes problems.

- id: number-word-plural
  patternId: nounNumber
  rewrites:
    'NUM|few|several [(hundreds|thousands|millions|billions) of?] ADJ? NOUN': '$1.singular'
    'NUM [percents]': percent
    'a|an [(NUM) (@timePlural|pages|dollars|stars|steps)] :canBeNoun&:singular&!@timeNoun&!ADP&!ADV': '$1-$2.singular'
    'a|an [(NUM) (@timeUnit) old] NOUN': '$1-$2.singular-old'
  unless:
    - 'tens|hundreds of'
    - 'in|for|after|within a NUM @timePlural @modal'
  message: A number word or a measure before a noun has no plural -s.
  example: We have two millions of users.
  corrected: We have two million users.
  counterExample: We have millions of users.

- id: people-plural
  patternId: nounNumber
  match:
    - 'many|some|young|old|most [peoples] !of'
    - 'many|some|few|several|most|@pluralNumber [persons]'
    - 'why|that|because|when|if [peoples] VERB|AUX'
    - 'of|the|other|some|these|those [persons] who|that'
    - 'team|group of NUM [peoples]'
    - '@pluralNumber|NUM&:digits [peoples] $|,|ADP&!of|VERB|AUX'
    - "many|several [person] !NOUN&!'s"
  suggestion: people
  message: The usual plural of “person” is “people”, with no -s.
  example: Many peoples work from home.
  corrected: Many people work from home.
  counterExample: The peoples of Europe speak many languages.

- id: most-of
  patternId: quantifier
  rewrites:
    'most|some|many|all|few|several [of] NOUN&:plural&:lowercase|people': ''
    '<clauseStart> [the most of] the|@possessive|these|us|them': most of
    '<clauseStart> [the most of] NOUN': most
    '<clauseStart> [the most] people|students|employees|companies|users VERB|AUX': most
    'most|many|none|several|each [(the|@possessive)] ADJ* NOUN+ AUX': 'of $1'
    '^ [most part] of the|@possessive|us|them': most
    '^ [almost] members|workers|parents|children|things': almost all
    'NUM [(%|percent)] people|students|employees|users|customers|respondents|participants': '$1 of'
    '[the most part] of the|@possessive|us|them': most
  unless:
    - 'make~ the most of'
    - 'VERB|ADV|the most the|@possessive'
    - 'of all of'
    - 'for the most part'
  message: Say “most people” in general, and “most of the people” for a particular group.
  example: Most of people prefer short meetings.
  corrected: Most people prefer short meetings.
  counterExample: Most of the people left early.

- id: other-and-another
  patternId: quantifier
  rewrites:
    "[another] ADJ* @pluralNoun&!@timePlural&:mostlyNoun !NOUN&!'s": other
    '[others] NOUN&:plural&:mostlyNoun': other
    '[the another]': the other
    '[an other]': another
    '[each others] !NOUN': each other
    'ADP|have~|is|need~ [other] problem|question|reason|example|option|idea|person|job|way !NOUN': another
    '[a other]': another
    '^ [other] ADJ? thing|factor|point|problem|reason|example|option|advantage|aspect|issue|question !NOUN': another
    'any|some|no [another] NOUN': other
    'have~|got [one another] NOUN&@countable $|,': another
  unless: 'give~|tell~|offer~|show~|teach~|help~ others'
  message: Use “another” with one thing and “other” with several. “Others” stands alone.
  example: We should ask others teams.
  corrected: We should ask other teams.
  counterExample: We should ask the others.

- id: possessive-apostrophe
  patternId: apostrophe
  rewrites:
    '[(todays|yesterdays|tomorrows)] ADJ? NOUN': '$1.possessive'
    'last|next|this [(weeks|months|years)] ADJ? NOUN&!@timeNoun&:mostlyNoun': '$1.possessive'
    '[(peoples|childrens|womens|mens|someones|everyones|anyones)] ADJ? NOUN&:mostlyNoun': '$1.possessive'
    '[(companys|countrys)] NOUN': '$1.possessive'
    'in|of [today] world|society': today's
  unless: 'the last|next'
  message: Use an apostrophe to show that something belongs to a person, a group or a time.
  example: Thanks for joining todays call.
  corrected: Thanks for joining today's call.
  counterExample: Thanks for joining today.

- id: latin-plural
  patternId: nounNumber
  rewrites:
    'a|an|this|each|every|one|another ADJ* [phenomena]': phenomenon
    'a|an|this|each|every|one|another ADJ* [criteria] !are&!NOUN': criterion
    'a|an|this|each|every|one|another ADJ* [(analyses|hypotheses|crises|theses|stimuli|curricula|diagnoses)] !@determiner': '$1.singular'
    'these|those|many|several|both|various|@pluralNumber ADJ* [(phenomenon|criterion|analysis|hypothesis|crisis|thesis|stimulus|diagnosis)] !NOUN&!PROPN': '$1.plural'
  message: 'Words from Latin and Greek keep their own plurals: one criterion, two criteria; one analysis, two analyses.'
  example: Price is only one criteria among many.
  corrected: Price is only one criterion among many.
  counterExample: These criteria are strict.

- id: years-of-experience
  patternId: apostrophe
  match: 'NUM|several|many|few [(years|months)] experience'
  suggestion: '$1 of'
  message: Say “years of experience”, or write “years’ experience” with an apostrophe.
  example: I have five years experience.
  corrected: I have five years of experience.
  counterExample: I have five years of experience.

- id: thousands-of
  patternId: nounNumber
  match: 'VERB|ADP [(hundred|thousand|million|dozen)] of ADJ? :plural'
  suggestion: '$1.plural'
  message: 'Without an exact number, use the plural: hundreds of, thousands of.'
  example: It handles thousand of requests.
  corrected: It handles thousands of requests.
  counterExample: It handles a thousand of them.
