- id: adverb-before-object
  patternId: wordOrder
  rewrites:
    '@subjectPronoun|not|to|@modal like~|enjoy~|appreciate~|love~ [very much (<object>)] $|,|and|but|because': '$1 very much'
    '@subjectPronoun [(like~|enjoy~|love~) very much] :gerund|to': 'really $1'
    'speak~|know~|understand~ [(very? well|fluently) (<nounPhrase>)] $|,|and|but|because': '$2 $1'
    'speak~ [(very? well|fluently) (@language)]': '$2 $1'
    '@subjectPronoun [(:base&VERB|:thirdPerson&VERB|:past&VERB) (always|never|usually|often|sometimes|also)] @determiner|@objectPronoun|to&PART|NOUN': '$2 $1'
    '@subjectPronoun [(have|has) (always|never|usually|often|sometimes)] a|an|NOUN&!:participle|to': '$2 $1'
    'send~|finish~|submit~|receive~|discuss~|review~|check~ you|me|us? [(tomorrow|today|yesterday|later|soon) (the|@possessive ADJ* NOUN+)] $|,': '$2 $1'
    'read~|check~|review~|finish~|solve~|fix~|explain~ [(carefully|quickly|immediately|clearly) (the|@possessive|this ADJ* NOUN+)] $|,': '$2 $1'
    ':base&VERB|:past&VERB|:thirdPerson&VERB [(significantly|greatly|dramatically|considerably|completely|regularly|carefully|quickly|immediately|successfully|easily|frequently|directly|correctly) (the|@possessive|this|these|a|an ADJ* NOUN+)] $|,': '$2 $1'
    ':base&VERB|:past&VERB|:thirdPerson&VERB [(very|really|quite|so well|much) (the|@possessive|this|these ADJ* NOUN+)] $|,|and|but|because': '$2 $1'
    ':base&VERB|:past&VERB|:thirdPerson&VERB [(very|more|quite ADV&:lowercase&!much&!often) (the|@possessive|this|these ADJ* NOUN+)] $|,': '$2 $1'
    'like~|enjoy~|use~|help~|appreciate~ [(a lot) (the|@possessive|this|these ADJ* NOUN+)] $|,': '$2 $1'
    ':base&VERB|:thirdPerson&VERB [(every day|week|month|morning) (the|@possessive ADJ* NOUN+)] $|,': '$2 $1'
    'need~|want~|require~ [(urgently|really) (a|an|the|some|@possessive ADJ* NOUN+)] $|,': '$2 $1'
    'have~ [(every day|week|month|morning|@weekday) (a|an ADJ* NOUN+)] $|,|ADP': '$2 $1'
    '^ @subjectPronoun [(yesterday|tomorrow) (VERB|will <object>)] $': '$2 $1'
    '^ @subjectPronoun [(have|has) (also)] a|an|some|NUM': '$2 $1'
    'not :base&VERB [(at all) (it|this|that|them)] $': '$2 $1'
    'send~|give~|show~|bring~ [to (me|us) (the|@possessive|a|an ADJ* NOUN+)] $': '$1 $2'
  unless:
    - '@finiteBe'
    - '@reportingVerb _ that'
    - 'never to'
    - 'VERB _ the|this|a ADJ* @timeNoun|way'
    - 'look~|seem~|remain~|stay~|become~|feel~ very|so|quite|more'
  message: In English an adverb does not go between a verb and its object.
  example: I like very much this idea.
  corrected: I like this idea very much.
  counterExample: I very much like this idea.

- id: frequency-adverb-position
  patternId: wordOrder
  rewrites:
    '@subjectPronoun [(always|never|usually|already) (@finiteBe)] ADJ|VERB|DET|ADP|ADV': '$2 $1'
    '@subjectPronoun [(always|never) (will|can|would|should|must)] :base': '$2 $1'
    '@subjectPronoun [(always|never|already) (have|has)] :participle&VERB|been': '$2 $1'
    '^ [(always) (i|we|he|she|they)] VERB': '$2 $1'
    '@subjectPronoun [(not) (@modal)] :base': '$2 $1'
    '@subjectPronoun [(have|has|do|does|did) not still]': 'still $1 not'
    '@subjectPronoun [yet (have|has) not]': 'still $1 not'
    '@subjectPronoun will [(:base&VERB) (probably|definitely|also|never|always)] @determiner|@objectPronoun': '$2 $1'
    '@subjectPronoun have|has [(:participle&VERB) (already|never|just|always)] @determiner|@objectPronoun': '$2 $1'
    'i|we|they [(do) not (never)]': '$2'
    '@personSubject [(also) (can|will)] :base': '$2 $1'
    '@subjectPronoun [(also) (@finiteBe)] ADJ|DET|VERB|ADV': '$2 $1'
    '@modal [(be) (always|never|also|probably|definitely)] ADJ|DET|VERB|able|ADP': '$2 $1'
    '@subjectPronoun have|has [(been) (always|never|already)] ADJ|DET|VERB|ADP': '$2 $1'
    '@subjectPronoun have|has [(:participle&VERB) (already)] the|@possessive': '$2 $1'
  unless: 'AUX @subjectPronoun'
  message: Words such as “always” and “never” go after “be” or an auxiliary, and before any other verb.
  example: She always is on time.
  corrected: She is always on time.
  counterExample: She always arrives on time.

- id: enough-position
  patternId: wordOrder
  rewrites:
    'be~ not? [enough (ADJ)] to|for|$|,': '$1 enough'
    '[(ADJ&:mostlyAdjective) (something|anything|nothing)] $|,|to|about': '$2 $1'
    '[so (ADJ&!many&!much&!few&!little)] NOUN&:plural&:mostlyNoun that|$': 'such $1'
    '[so a|an] ADJ NOUN': such a
    '[a|an such] ADJ? NOUN': such a
    '[(the|@possessive) all] NOUN&:plural': 'all $1'
    '[(NUM) (last|next|first)] @timePlural': '$2 $1'
    'is|was|had|have [so (ADJ&!many&!much&!few&!little)] @alwaysCountable|day|experience|team !NOUN': 'such a $1'
    'is|was [so (ADJ&!many&!much&!few&!little)] NOUN&:singular&!@massNoun&:mostlyNoun|book that': 'such a $1'
  unless:
    - '^|,|and so'
    - 'make~|find~|say~|is|was|mean~ ADJ something|anything|nothing'
    - 'sure|afraid|certain|glad|sorry something|anything|nothing'
  message: 'These words go in a different order in English: good enough, something new, the last two years.'
  example: The draft is not enough clear for the client.
  corrected: The draft is not clear enough for the client.
  counterExample: We have enough clear examples.

- id: pronoun-inside-phrasal-verb
  patternId: wordOrder
  match:
    - 'pick~|set~|give~|back~|sum~|clean~|write~|wake~|bring~|make~ [(up) (it|them|him|me)] $|,|ADP|tomorrow|today|later'
    - 'turn~|switch~|put~|call~ [(off) (it|them)] $|,|ADP|until'
    - 'figure~|sort~|fill~|check~|try~|carry~|point~|work~|print~ [(out) (it|them)] $|,|ADP|and'
    - 'call~|pay~|send~|give~ [(back) (you|me|it|them|him)] $|,|ADP|tomorrow|later'
    - 'VERB [(up|off|out|down|back) (me|us|him|them)] $|tomorrow|today|later|again|yesterday'
  suggestion: '$2 $1'
  unless:
    - 'get~|keep~|stay~|fall~|bounce~|live~|feed~|jump~|roll~|slide~|run~|come~|walk~|climb~|look~|go~ off|down|up me|us|him|them'
    - 'take~|steal~|buy~|borrow~|bought _ off me|us|him|them'
  message: 'With this phrasal verb, a pronoun goes in the middle: set it up, call you back.'
  example: I will set up it tomorrow.
  corrected: I will set it up tomorrow.
  counterExample: I will set up the account tomorrow.

- id: inversion-after-negative
  patternId: wordOrder
  rewrites:
    '^ not only [(@subjectPronoun) (@finiteBe|@modal)]': '$2 $1'
    '^ not only [(he|she|it) (:thirdPerson&VERB)]': does $1 $2.base
    '^ not only [(@baseFormSubject) (:base&VERB)]': do $1 $2
    '^ not only [(@subjectPronoun) (:past&VERB)]': did $1 $2.base
    '^ never|rarely|seldom before? [(@subjectPronoun) (have|has|had|@modal)]': '$2 $1'
    '^ only then|later [(@subjectPronoun) (:past&VERB)]': did $1 $2.base
    '^ under no circumstances [(<subject>) (@modal)]': '$2 $1'
    '^ not only [(<nounPhrase>) (@finiteBe|@modal)] !,+ !,* , but? it|they|he|she': '$2 $1'
    '^ not only [(<nounPhrase>) (:past&VERB)] !,+ !,* , but? it|they|he|she': did $1 $2.base
    '^ not only [(<singularSubject>) (:thirdPerson&VERB)] !,+ !,* , but? it|he|she': does $1 $2.base
    '^ not only [(<pluralSubject>) (:base&VERB)] !,+ !,* , but? they': do $1 $2
    '^ not only [(@subjectPronoun) (have|has|had)] :participle': '$2 $1'
    '^ never|rarely|seldom|little [(@baseFormSubject) (:base&VERB)]': do $1 $2
    '^ never|rarely|seldom|little [(@subjectPronoun) (:past&VERB)]': did $1 $2.base
    '^ no sooner [(<subject>) (had)]': '$2 $1'
    '^ hardly|scarcely [(<subject>) (had)]': '$2 $1'
    '^ only after|when !,+ !,* [(i|we|they|he|she) (realized|understood|noticed|discovered|found|learned)]': did $1 $2.base
  message: After a negative opening such as “Not only” or “Never”, the auxiliary comes before the subject.
  example: Not only it is cheaper, it is also faster.
  corrected: Not only is it cheaper, it is also faster.
  counterExample: It is not only cheaper.
