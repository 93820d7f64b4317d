- id: ing-form-after-be
  patternId: verbForm
  match:
    - '@personSubject|@personNoun @finiteBe not? @midAdverb? [(@bareVerb&!@stativeVerb&!have&!be)] a|an|the|@possessive|it|them|some|this|these !@timeNoun&!following&!next'
    - 'NOUN|PROPN|@subjectPronoun @finiteBe not? @midAdverb? [(@intransitiveVerb&!work&VERB&:known)]'
    - 'have~ not? @midAdverb? been [(@intransitiveVerb&VERB)]'
    - '^ <nounPhrase> is|are not? @midAdverb? [(@bareVerb&!@stativeVerb&!have&!be)] NOUN&:lowercase <verblessEnd>'
    - 'spend~ @determiner|last|all? ADJ? @timeNoun|time [(@bareVerb)]'
  suggestion: '$1.gerund'
  unless:
    - 'do|did|does|done|to|need|want|can _? is|was|are'
    - 'what|all|thing|part|aim|goal|purpose|objective|plan|idea|job|task|step|solution|way|option|advice|tip|rule|trick|answer|message|suggestion|key _* _? is|was'
    - 'who|what|where|how|that|which|whoever|wherever|as @personSubject @finiteBe'
    - 'do _* _* is'
    - 'be~ @midAdverb? appreciate|love|remember|hope'
  message: After “be”, an action in progress takes the -ing form.
  example: They were discuss the budget.
  corrected: They were discussing the budget.
  counterExample: All they did was discuss the budget.

- id: participle-in-verb-group
  patternId: verbForm
  match:
    - '@subjectPronoun|NOUN|PROPN @modal? not? has|have not? @midAdverb* [(@bareVerb&!have&!@nounAfterHave)] it|them|me|us|him|you|each|@particle|yet'
    - '@subjectPronoun has|have not [(:base&VERB&!:participle&!@nounAfterHave&!like|have)]'
    - 'NOUN|PROPN|@subjectPronoun|@indefinitePronoun|to|@modal @finiteBe|be|been|being being? not? @midAdverb? [(@bareVerb&:mostlyVerb&!@stativeVerb&!@intransitiveVerb&!have&!be&!do&!get&!try&!run&!play&!think&!grow&!suffer&!save&!appreciate|@nounLikeVerb&VERB&!change)] $|,|that|because|for|by|today|with|out|down'
    - 'find [(attach|enclose)] the|a|an|@possessive'
    - '@subjectPronoun|NOUN|PROPN @modal? not? has|have not? @midAdverb* [(@bareVerb&:mostlyVerb&!have&!@nounAfterHave)] $'
  suggestion: '$1.participle'
  unless:
    - 'do|did|does|done|to|need|want|can _? is|was|are'
    - 'what|all|thing|aim|goal|purpose|objective|plan|idea|job|task|step|solution|way|option|advice|tip|rule|trick|answer|message|suggestion|key|word _* _? is|was'
    - 'there _? _? be~'
    - 'NOUN|what|all|that|which @subjectPronoun have~|@finiteBe :base'
    - 'do~|@modal&AUX not? @subjectPronoun have'
    - 'have~ not? never|ever? herd'
  message: After “have”, or in the passive, use the past participle.
  example: She has not reply yet.
  corrected: She has not replied yet.
  counterExample: All I want to do is sleep.

- id: be-before-ing-form
  patternId: missingWord
  rewrites:
    '<clauseStart> he|she|it [(not|@midAdverb? :gerund&VERB&!being)] !,&!AUX&!VERB* $|to': 'is $1'
    '<clauseStart> we|they|you [(not|@midAdverb? :gerund&VERB&!being)] !,&!AUX&!VERB* $|to': 'are $1'
    '<clauseStart> i [(not|@midAdverb? :gerund&VERB&!being)]': 'am $1'
    '<clauseStart> <singularSubject> [(going)] to :base&VERB <verblessEnd>': 'is $1'
    '^ there [(bound|going|likely)] to be': 'is $1'
  unless: '@reportingVerb that it|you'
  message: An -ing form needs “am”, “is” or “are” before it.
  example: He not coming today.
  corrected: He is not coming today.
  counterExample: I can see it coming.

- id: will-going-to
  patternId: verbForm
  rewrites:
    'i [will] going to :base': am
    'we|you|they [will] going to :base': are
    'he|she|it|NOUN&:singular [will] going to :base': is
  message: “Going to” follows “am”, “is” or “are”, not “will”.
  example: I will going to call her.
  corrected: I am going to call her.
  counterExample: I will be going to London.
