- id: base-after-to
  patternId: verbForm
  match:
    - '@takesInfinitive|need~|try~|like|going|able|have~|order|how|used|supposed|ought to [(:past&VERB|:thirdPerson&:mostlyVerb)] @determiner|@objectPronoun|ADP|$|ADV'
    - 'want~|need~|decide~|try~|able|have~|refuse~|hope~|manage~|fail~|plan~|like|ought|supposed|order|tend~ to [(:gerund&VERB)]'
    - 'want~|need~|decide~|try~|able|refuse~ to [(changes|works|uses|helps|needs|makes|starts|studies)] @determiner'
    - 'decide~|try~|prefer~|promise~ to not [(:gerund&VERB)]'
    - 'be~ used|designed|intended to [(extracting|measuring|calculating|detecting|predicting|evaluating|estimating|generating|identifying|storing)] ADJ|:plural|@determiner'
    - 'nice|glad|happy|great|good|sorry|pleased|important|necessary|difficult|easy|hard|possible|impossible to [(hearing|seeing|meeting|knowing|finding|getting|making|having)]'
    - 'to [(became|went|took|gave|knew|came|chose|spent|bought|began|wrote|ate|drove|forgot)]'
    - 'to [(:past&VERB&:mostlyVerb&!:base)] @possessive|a|an|the|me|us|them'
    - 'prefer~ to [(:gerund&VERB)]'
    - 'want~|like|need~|have~ to [(thanks)] you'
    - 'on track to [(:gerund&VERB)]'
    - '^ i|we|he|she|they used to [(:gerund&VERB)]'
    - 'want~|need~|like|have~|going|able|try~|decide~|hope~|plan~ to [(:thirdPerson&!is)] a|an|the|@possessive|me|us|them|him|you|it'
    - '<infinitiveLead> to [(:past&!:base&!:canBeAdjective|:past&!:base&VERB)]'
    - '<infinitiveLead> to [(:gerund&VERB&!according&!regarding)] @determiner|@objectPronoun|ADP|$|ADV|that|to'
    - 'to [(:past&!:participle&!:base&!was&!were&!did&!:canBeNoun)]'
    - '@subjectPronoun|@modal|not have~ to [(:past&!:base&VERB)]'
  suggestion: '$1.base'
  unless:
    - 'to :base'
    - '@determiner ADJ? need~|plan~|hope~|order'
    - '@personSubject|@personNoun be~ @midAdverb? used to'
    - 'VERB|AUX _? _? to became|went|took|gave|knew|came|chose|spent|bought|began|wrote|ate|drove|forgot ADV'
    - '@subjectPronoun VERB to became|went|took|gave|knew|came|began'
    - 'NOUN|PROPN|@indefinitePronoun|who|that|which @subjectPronoun? AUX? VERB to :past'
    - 'to lay|found'
    - '@whWord|which|that @subjectPronoun prefer~ to'
    - 'devote~|dedicate~|give~|commit~ _? _? time to'
    - 'NOUN|PROPN|@indefinitePronoun|who|that|which|what @subjectPronoun|PROPN AUX? VERB ADV? to :past'
    - 'going to :gerund&:canBeNoun'
    - 'agree~ to :plural&:canBeNoun $|,|ADP'
  message: After this “to”, use the base form of the verb.
  example: We need to discussing the budget.
  corrected: We need to discuss the budget.
  counterExample:
    - We are used to working late.
    - They agreed to talks.

- id: irregular-verb-confusion
  patternId: irregularForm
  rewrites:
    'have~ [(fallen|felt) down]': fallen down
    '[felt] down|asleep|behind|apart !about': fell
    '[lead] to <nounPhrase> <pastTime>': led
    'have~ [lead] to': led
    'have~ [loss|loose|losed] @determiner': lost
    'be~|have~ [putted]': put
    'i|we|he|she|they|have|has also? [leaded] @determiner': led
    '[felt] through $|at|because|when|after|last': fell
    'prices|costs|sales|rents|temperatures|unemployment|inflation [raised] by|to|$|sharply|again': rose
  unless: 'have~ fallen'
  message: 'Check this irregular verb: fall, fell, fallen; lead, led, led; lose, lost, lost.'
  example: The delay has lead to complaints.
  corrected: The delay has led to complaints.
  counterExample: Delays lead to complaints.

- id: please-base-form
  patternId: verbForm
  rewrites:
    '^|, please [(:gerund&VERB|:past&!:base|:thirdPerson&:mostlyVerb)]': '$1.base'
    '^|, please [to] :base': ''
    'let us [to] :base': ''
    'let us [(:gerund&VERB)]': '$1.base'
    '^|, please kindly [to] :base': ''
    '^|, please [(:thirdPerson&!is)] @determiner|@objectPronoun': '$1.base'
    'let us&:contracted not? [(:thirdPerson&!is|:past&!:base)]': '$1.base'
  message: A request or a suggestion uses the base form of the verb.
  example: Please to confirm your address.
  corrected: Please confirm your address.
  counterExample: Please confirm your address.

- id: passive-with-object
  patternId: passiveVoice
  match: 'i|he|she|we|they [was|were (called|emailed|contacted|phoned|helped|visited|met|thanked|invited)] me|us|him|them'
  suggestion: '$1'
  message: This sentence has an object, so the verb is active and needs no “was” or “were”.
  example: She was called me yesterday.
  corrected: She called me yesterday.
  counterExample: She was called yesterday.

- id: no-to-in-modal-list
  patternId: verbForm
  match: 'should|must|can|could|will not? :base&VERB&!be&!have @nonVerb&!to+ and|or [to] :base&:mostlyVerb'
  suggestion: ''
  message: The modal verb covers both verbs, so the second one has no “to” either.
  example: We should cut costs and to reduce waste.
  corrected: We should cut costs and reduce waste.
  counterExample: We will write to Ana and to Sam.

- id: find-after-auxiliary
  patternId: verbForm
  match:
    - 'could|can|did not [found] the|a|any|it|my|them !company'
    - 'could|can|did not [found] nothing|anything|out|any'
  suggestion: find
  message: After “could not” or “did not”, use the base form “find”. “Found” is its past.
  example: We could not found the cause.
  corrected: We could not find the cause.
  counterExample: He could not found a company.
