- id: relative-pronoun-choice
  patternId: relativeClause
  rewrites:
    '@personNoun&!team [which] AUX|VERB': who
    '@determiner ADJ* @countable&!@personNoun&!company&!child&!member&!citizen&!supplier&!vendor&!country [who] AUX|VERB': that
    'everything|all|something|anything|nothing [what] @subjectPronoun|is|was': that
    'the|a|an ADJ* NOUN&:mostlyNoun [what] @subjectPronoun VERB|AUX': that
    ', [what] is|was|means|makes|made|caused|causes|led !?* !?* .': which
    "@personNoun [who 's] NOUN&:mostlyNoun AUX|VERB": whose
    '@personNoun [who|that his|her|their] NOUN AUX|VERB': whose
    'the reason [because]': why
    '@pluralNoun&!@personNoun [what] @presentVerb&VERB|are|can|will': that
    'about|do|know|understand|is|was|of|for [that] what @subjectPronoun': ''
    'NOUN|ADJ , [what] :thirdPerson&VERB @determiner|@objectPronoun !?* !?* .': which
  unless:
    - 'what !,+ , what'
    - ', what _+ and|or @whWord'
    - 'tell~|ask~|show~|teach~|give~|explain~|know~|remind~|inform~|told _? _? _? which|what|who'
    - 'ADP <nounPhrase> which|who'
    - '^ _? _? _? , what'
    - 'no|any idea|clue who'
    - 'pay~|send~|offer~|charge~|owe~|bring~|call~|make~ <nounPhrase> what'
    - 'question what'
    - 'after|of|above all , what'
    - 'an|no|any|some idea what'
    - 'what is more'
  message: Use “who” for people and “which” or “that” for things. “What” cannot refer back to a noun.
  example: Thanks for everything what you did.
  corrected: Thanks for everything that you did.
  counterExample:
    - Tell the client what you did.
    - We have no idea who sent it.
    - Send the customer what they ordered.

- id: relative-which-after-preposition
  patternId: relativeClause
  rewrites:
    'for|about|did|do|is|of|with everything|all [what] @subjectPronoun': that
    '@personNoun !,&!NOUN* , most|many|some|all|none|both|two|three|one|several|half|each of [them|who] AUX&!being|:past&!:participle': whom
    'NOUN&:plural&!@personNoun , most|many|some|all|none|both|two|three|one|several|half|each of [them] AUX&!being': which
  unless: '^ ADP|SCONJ|:gerund !,+ , _ of them'
  message: After “everything” or “all”, use “that”. After “most of”, use “whom” for people.
  example: We hired ten people, most of them are remote.
  corrected: We hired ten people, most of whom are remote.
  counterExample: We hired ten people, most of them remote.

- id: repeated-object-pronoun
  patternId: relativeClause
  match:
    - 'the|a|this ADJ* NOUN+ that|which @personSubject have|has|had? sent|wrote|written|mentioned|bought|requested|ordered|attached|received|made|recommended|discussed|gave|need|use|developed|prepared me|you|us? [it|them] AUX|$|yesterday|last|ADP'
    - '^ the|a|this|all ADJ|the* NOUN+ that|which|who? @personSubject have|has|had? VERB&!@reportingVerb ADP? [it|them|him] is|was|are|were|has|have|will'
    - 'the ADJ* NOUN+ that|which <subject> face|have|need|use|want|like [it] is|was'
    - 'the|these ADJ* @pluralNoun that|which i|we missed|need|bought|sent|mentioned|discussed [them] $|,'
  suggestion: ''
  unless:
    - 'fact|idea|news|reason|hope|proof|evidence|confirmation|sign|time|day|way|@timeNoun that'
    - 'tell~|told|inform~|show~|remind~|assure~ the|a|this'
  message: “That” or “which” already stands for the object, so do not repeat it with a pronoun.
  example: The file that you sent it is empty.
  corrected: The file that you sent is empty.
  counterExample: I told the client that we sent it yesterday.

- id: where-for-places
  patternId: relativeClause
  rewrites:
    'company|office|city|place|team|department|country|university|building|hotel [which|that] i|we|he|she|they work~|live~|study~|stay~ $|,|is|was|has|are': where
    'the way [how] @subjectPronoun': ''
    'where i|we|he|she|they|you work~|live~|stay~ [in|at] $|,|is|was': ''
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
    '^ the|a|this ADJ* NOUN [which] NOUN&:plural&:mostlyNoun|results are|were|have': whose
    '@personNoun [whose] @personSubject VERB': who
    'ADP ADJ? people [which] VERB|AUX': who
  unless:
    - 'know~|tell~|ask~ _? _? which'
    - 'NOUN of ADJ? people which'
  message: Use “who” for a person who does something, and “whose” to say what belongs to someone or something.
  example: I met the engineer whom has built it.
  corrected: I met the engineer who has built it.
  counterExample: I met the engineer whom you recommended.

- id: which-after-comma
  patternId: relativeClause
  match: 'NOUN&!@personNoun|PROPN , [that] is|was|has|are|were !why&!,&!to&!how&!what&!because&!the&!all&!not !,+ , AUX|VERB'
  suggestion: which
  message: Between commas, use “which”, not “that”.
  example: Our office, that is near the station, is new.
  corrected: Our office, which is near the station, is new.
  counterExample: The office that is near the station is new.

- id: who-for-things
  patternId: relativeClause
  match: '@determiner ADJ* @physicalThing|@alwaysCountable&!@personNoun&!company&!country [who] @subjectPronoun|AUX|VERB'
  suggestion: that
  unlessSentenceHas:
    - '@personNoun|PROPN|@indefinitePronoun|those|one|ones|you _* _* who'
    - 'know~|ask~|tell~|decide~|question~|idea|matter~|wonder~|say~|show~ _* _? who'
    - 'NOUN&!@physicalThing&!@alwaysCountable _* _? who'
  message: Use “who” for people, and “that” or “which” for things.
  example: We got rid of the old sofa who we had.
  corrected: We got rid of the old sofa that we had.
  counterExample: I met the man in the car who called you.
