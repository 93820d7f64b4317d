- id: singular-subject-only-verb
  patternId: subjectVerbAgreement
  rewrites:
    '^ <singularSubject> <prepositionalPhrase>? @midAdverb? [(@presentVerb&!like&!:participle&VERB)] <verblessEnd>': '$1.thirdPerson'
    '^ the|this|@possessive ADJ* NOUN&:singular&!@collective @midAdverb? [(@presentVerb&!like&!:participle&!:mostlyNoun)] @particle? a|an|the|all|me|us|them|@possessive <verblessEnd>': '$1.thirdPerson'
    '^ the|this|@possessive ADJ* NOUN? @timeNoun&:singular <prepositionalPhrase>? [are] <verblessEnd>': is
    '^ @indefinitePronoun ADJ [have]': has
    '^ :gerund&VERB <object>? <prepositionalPhrase>? @midAdverb? [(take|make|help|save|cost|require|mean|seem)] @determiner|@objectPronoun|time|money|ADJ': '$1.thirdPerson'
    '^ the|this|@possessive ADJ* NOUN&:singular&!@collective [(refer|end|start|begin|run|look|sound|work|go|come|belong|continue|open|close)] to|in|on|at|ADJ|well|like <verblessEnd>': '$1.thirdPerson'
    '^ <singularSubject> <prepositionalPhrase>? [(:base&!:past&!:participle&:oftenVerb&!@modal&!like&!be&!:mostlyAdjective)] ADJ&:mostlyAdjective|a|an|the|me|us|you <verblessEnd>': '$1.thirdPerson'
    '^ NOUN&:singular&:mostlyNoun&!@collective&!@personNoun&!:oftenVerb|PROPN [(@bareVerb&:mostlyVerb)] a|an|the|me|us|you|to <verblessEnd>': '$1.thirdPerson'
    'if|when|whether @weekday|that|this [(work|suit|sound|help)] $|for|you|ADJ': '$1.thirdPerson'
    '^ @whWord? NOUN? [do] <singularSubject> @presentVerb&:oftenVerb @nonVerb* ?': does
    '^|, how|where|what [are] the|@possessive NOUN&:singular&!@collective :gerund|?': is
  unless:
    - 'a lot|number|few|couple'
    - 'bacteria|criteria|phenomena|alumni|fungi|algae|memoranda'
    - '^ DET|ADJ|NOUN|@possessive+ :canBeNoun&!:mostlyVerb of|$'
    - ':mostlyNoun VERB&:canBeNoun&!:mostlyVerb ADP'
    - '^ DET|ADJ|NOUN|@possessive+ work|run|start|end|look to|in|on|at|like DET|@possessive'
    - 'conduct|use|cost|look of'
    - 'PROPN&:name @bareVerb'
    - '^ @whWord? do the|@possessive :singular :plural'
  unlessSentenceHas: '<pastTime>'
  message: The subject is singular, so the verb needs its -s form.
  example: This candidate tick all the boxes.
  corrected: This candidate ticks all the boxes.
  counterExample:
    - The price increase of last year.
    - The price increase of last year.

- id: plural-subject-only-verb
  patternId: subjectVerbAgreement
  rewrites:
    '<clauseStart> <pluralSubject> @midAdverb? [(:thirdPerson&!is&VERB)] <verblessEnd>': '$1.base'
    '^ <pluralSubject> @midAdverb? [(:thirdPerson&!is&VERB)] @nonVerb+ ,': '$1.base'
    '^ <pluralSubject> <prepositionalPhrase> @midAdverb? [(:thirdPerson&!is&VERB&:mostlyVerb&!leaves)] <verblessEnd>': '$1.base'
    '^ ADJ? @timePlural @midAdverb [(:thirdPerson&!is&VERB)]': '$1.base'
    '^|, these|those|both|many|some ADJ* NOUN? :plural [is]': are
    '^ PROPN and PROPN|i [is]': are
    '^ PROPN and PROPN|i [(has|does|:thirdPerson&VERB&!is)]': '$1.base'
    '<clauseStart> <pluralSubject> @midAdverb? [(:thirdPerson&!is&!:canBeNoun&VERB)]': '$1.base'
    '<openingPlural> [(:thirdPerson&!is&:oftenVerb)] too|a|an|the|me|us|ADJ&:mostlyAdjective <verblessEnd>': '$1.base'
    '^ these|those @pluralNoun [(costs|looks|works|needs)] !AUX <verblessEnd>': '$1.base'
    '^ the|@possessive ADJ? sales|savings [(has)] :participle': '$1.base'
    '^ he|she|you|PROPN and @possessive @personNoun [is]': are
    '^ he|she|you|PROPN and @possessive @personNoun [(has|does|:thirdPerson&VERB&!is)]': '$1.base'
  unless:
    - 'NUM dollars|euros|pounds|miles|kilometers'
    - 'quarters|thirds|fifths|lots|loads|tons of'
    - '^ windows|teams|payments|operations|accounts|communications|maps|docs|sheets|:gerund'
    - ':name&:plural'
  message: The subject is plural, so the verb takes no -s.
  example: Long hours often ends in burnout.
  corrected: Long hours often end in burnout.
  counterExample: Ten dollars buys very little.
