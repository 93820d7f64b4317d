- id: indirect-question-with-be
  patternId: indirectQuestion
  match:
    - '<asking> where|when|what|who|why|how [(is|are|was|were) (@subjectPronoun|this|that)] $|,|?'
    - '<asking> where|when|what|who [(is|are|was|were) (the|@possessive|this ADJ* NOUN|PROPN+ <prepositionalPhrase>?)] $|,|and|so'
    - '<asking> what time [(is) (<subject>)] $'
    - '<asking> how much|long|old|many|far|big NOUN? [(is|are|was|were) (<subject>)] $|,'
    - '<asking> where|when|why|how [(is|are|was|were) (<subject>)] VERB|ADJ|not|so'
    - '<asking> what [(is|are|was|were) (@subjectPronoun)] VERB'
    - 'whether|if [(is|are) (there)] any|a|an|some'
    - 'no matter how ADJ [(is|are|was|were) (<subject>)] ,'
  suggestion: '$2 $1'
  unless: 'what is|was the matter'
  message: 'Inside another sentence, a question keeps the normal order: subject first, then the verb.'
  example: Could you tell me where is the meeting room?
  corrected: Could you tell me where the meeting room is?
  counterExample: Where is the meeting room?

- id: indirect-question-with-auxiliary
  patternId: indirectQuestion
  rewrites:
    '<asking> <questionWord> [do (@baseFormSubject)] :base|ADV': '$1'
    '<asking> <questionWord> [do (<pluralSubject>)] :base&VERB': '$1'
    '<asking> <questionWord> [does (<subject>) (:base)]': '$1 $2.thirdPerson'
    '<asking> <questionWord> [did (<subject>) (:base)]': '$1 $2.past'
    '<asking> <questionWord> [(@modal|have|has) (@subjectPronoun)] :base|:participle|ADV': '$2 $1'
    '<asking> where|when|why|how [(@modal|have|has) (<nounPhrase>)] :base|:participle': '$2 $1'
    '<asking> what time [(@modal) (<nounPhrase>)] :base': '$2 $1'
    '<asking> how|why|where|when [(@modal) (<nounPhrase>)] :base|ADV': '$2 $1'
    '<asking> <questionWord> [do (<nounPhrase>)] :base&:mostlyVerb': '$1'
    '<asking> <questionWord> [(did|does|do|can|will|is|are|was|were|has|have) not (@subjectPronoun)]': '$2 $1 not'
    '<asking> <questionWord> [does (<subject>) (:thirdPerson&!is)] $|and|,': '$1 $2'
    '<asking> <questionWord> [does|did (<subject>) (:past&!:base)]': '$1 $2'
    '<asking> <questionWord> !?+ and how|when|where|why|what [(@modal) (@subjectPronoun)] :base': '$2 $1'
    'depend~ on <questionWord> !?+ and how much|long|many|often [does (it|this) (:base)]': '$1 $2.thirdPerson'
    '<asking> whom|who [(@modal) (i|we)] :base': '$2 $1'
    '<asking> <questionWord> [does (this|that ADJ+ NOUN) (:base)]': '$1 $2.thirdPerson'
    '<asking> how|why|when|where [do (@personNoun&:plural|people)] :base': '$1'
  unless: 'who @modal|have|has it'
  message: Inside another sentence, a question keeps the normal order, and needs no “do”, “does” or “did”.
  example: I wonder when will they reply.
  corrected: I wonder when they will reply.
  counterExample: When will they reply?

- id: direct-question-order
  patternId: questionForm
  rewrites:
    '^ why|where|when|how|what [(@subjectPronoun) (@modal|@finiteBe)] !not&!,&!AUX !,&!is&!was* !,&!is&!was* ?': '$2 $1'
    '^ why|where|how|what [(@subjectPronoun) (did|do|does) not] <upToComma> ?': "$2n't $1"
    '^ why|where|how|what [(@baseFormSubject) (:base&VERB&!:past)] !,&!AUX* !,&!AUX* ?': 'do $1 $2'
    '^ why|where|how|what [(@personSubject) (:past&VERB&!:base)] !,&!AUX* !,&!AUX* ?': 'did $1 $2.base'
    '^ why|where|how|what [(he|she|it|this) (:thirdPerson&VERB)] !,&!AUX* !,&!AUX* ?': 'does $1 $2.base'
    '^ how much|long|many|often NOUN? [(it|this) (:thirdPerson&VERB)] !,&!AUX* ?': 'does $1 $2.base'
    '^ how much|long|many|often NOUN? [(@baseFormSubject|it) (@modal|have)] VERB|been !,* ?': '$2 $1'
    '^ how much|long|many|often NOUN? [(@baseFormSubject) (:base&VERB&!have)] !,&!AUX* ?': 'do $1 $2'
    '^ what [means (<object>)] ?': 'does $1 mean'
    '^ who [(you|we|they) (are|were)] :gerund !,* ?': '$2 $1'
    '^ why|where|when|how [(the|@possessive|this ADJ* NOUN+) (@modal|@finiteBe|has|have)] !,&!AUX* ?': '$2 $1'
    '^ why|where|when|how [(<singularSubject>) (:thirdPerson&VERB&!is)] @nonVerb* ?': 'does $1 $2.base'
    '^ why|where|when|how [(<pluralSubject>) (@presentVerb&VERB)] @nonVerb* ?': 'do $1 $2'
    '^ why|where|when|how [(<nounPhrase>) (:past&VERB&!:base)] @nonVerb* ?': 'did $1 $2.base'
    '^ what time [(<singularSubject>) (:thirdPerson&!is)] @nonVerb* ?': 'does $1 $2.base'
    '^ [do|does (@subjectPronoun) (can|could|will|would|should)] :base': '$2 $1'
    '^ who|what [(you|we|they) (:past&VERB&!:base)] ADP ?': 'did $1 $2.base'
  unless:
    - '^ how about|come'
    - '^ how many|much the|@possessive|NOUN|ADJ NOUN? VERB|AUX !@subjectPronoun'
  message: In a direct question, an auxiliary verb such as “do”, “is” or “can” comes before the subject.
  example: When we can expect the delivery?
  corrected: When can we expect the delivery?
  counterExample: When we can, we deliver early.

- id: what-like
  patternId: questionForm
  match:
    - '[how] @subjectPronoun|this look~ like'
    - '[how] do~|will|would <subject> look like'
    - '[how] <nounPhrase> @modal? look~ like'
    - '^ [how] do you call'
    - '[how] do you think about|of'
    - '[how] is it|this|that called'
    - 'know~|learn~|imagine|understand~|see|wonder~ [how] it is|was|feels like'
    - '^|, [which] kind|sort of :plural|NOUN do|does|should|would|will'
  suggestion: what
  message: English uses “what” with “look like”, “call” and “think about”.
  example: Show me how it looks like.
  corrected: Show me what it looks like.
  counterExample: Show me how it looks.

- id: question-tag
  patternId: questionForm
  match:
    - '^ you|we|they are !,&!not+ , [is not it] ?'
    - '^ you|we|they :base&VERB|:past&VERB|will|have|can !,+ , [is not it] ?'
  suggestion: right
  message: A question tag repeats the subject and auxiliary verb. “Right?” works after any statement.
  example: You are coming tomorrow, isn't it?
  corrected: You are coming tomorrow, right?
  counterExample: It is late, isn't it?

- id: indirect-yes-no-question
  patternId: indirectQuestion
  rewrites:
    'asked|wonder~|know|ask me|us|him|her|you? [(is|are|was|were|can|could|will|would|have|has) (@subjectPronoun|there)] !,&!$': if $2 $1
    'asked|wonder~|know me|us|him|her? [do (@baseFormSubject)] :base': if $1
    'asked|wonder~|know me|us|him|her? [did (@subjectPronoun) (:base)]': if $1 $2.past
  unless:
    - '@baseFormSubject know is|was|are|were'
    - 'NOUN|what|all @subjectPronoun know|asked|ask'
  message: Report a yes-or-no question with “if”, and put the subject before the verb.
  example: I wonder can I join the call.
  corrected: I wonder if I can join the call.
  counterExample: Can I join the call?

- id: subject-question
  patternId: questionForm
  match:
    - '^ who [did (:base&VERB&:mostlyVerb)] @determiner|@objectPronoun'
    - '^ what [did (happen)]'
  suggestion: '$1.past'
  rewrites:
    'what|who [did (went|came|took|gave|broke|fell)]': '$1'
  message: When “who” or “what” is the subject of a question, there is no “did”.
  example: Who did send this email?
  corrected: Who sent this email?
  counterExample: Who did you email?

- id: subject-before-gerund
  patternId: questionForm
  match: '^ how is|are [(going) (the|@possessive ADJ* NOUN+)] ?'
  suggestion: '$2 $1'
  message: In a question, the subject goes between “is” and the -ing form.
  example: How is going your project?
  corrected: How is your project going?
  counterExample: How is it going?

- id: question-tag-with-there
  patternId: questionForm
  rewrites:
    '^ there is !,&!not&!no+ , is not [it] ?': there
    '^ there are !,&!not&!no+ , [is|are not it|they] ?': aren't there
  message: A question tag repeats the subject, and here the subject is “there”.
  example: There is a bus at six, isn’t it?
  corrected: There is a bus at six, isn’t there?
  counterExample: It is late, isn’t it?
