- id: indirect-question-with-be
  patternId: indirectQuestion
  match:
    - '<asking> where|when|what|who|why|how [(is|are|was|were) (@subjectPronoun|this|that)] $|,|?'
    - '<asking> where|when|what|who [(is|are|was|were) (the|@possessive|this ADJ* NOUN|PROPN+ <prepositionalPhrase>?)] $|,|and|so'
    - '<asking> what time [(is) (<subject>)] $'
    - '<asking> how much|long|old|many|far|big NOUN? [(is|are|was|were) (<subject>)] $|,'
    - '<asking> where|when|why|how [(is|are|was|were) (<subject>)] VERB|ADJ|not|so'
    - '<asking> what [(is|are|was|were) (@subjectPronoun)] VERB'
  suggestion: '$2 $1'
  unless: 'what is|was the matter'
  message: 'Inside another sentence, a question keeps the normal order: subject first, then the verb.'
  example: Could you tell me where is the meeting room?
  corrected: Could you tell me where the meeting room is?
  counterExample: Where is the meeting room?

- id: indirect-question-with-auxiliary
  patternId: indirectQuestion
  rewrites:
    '<asking> <questionWord> [do (i|you|we|they)] :base|ADV': '$1'
    '<asking> <questionWord> [do (<pluralSubject>)] :base&VERB': '$1'
    '<asking> <questionWord> [does (<subject>) (:base)]': '$1 $2.thirdPerson'
    '<asking> <questionWord> [did (<subject>) (:base)]': '$1 $2.past'
    '<asking> <questionWord> [(@modal|have|has) (@subjectPronoun)] :base|:participle|ADV': '$2 $1'
    '<asking> where|when|why|how [(@modal|have|has) (<nounPhrase>)] :base|:participle': '$2 $1'
    '<asking> what time [(@modal) (<nounPhrase>)] :base': '$2 $1'
    '<asking> how|why|where|when [(@modal) (<nounPhrase>)] :base|ADV': '$2 $1'
    '<asking> <questionWord> [do (<nounPhrase>)] :base&:mostlyVerb': '$1'
  unless: 'who @modal|have|has it'
  message: Inside another sentence, a question keeps the normal order, and needs no “do”, “does” or “did”.
  example: I wonder when will they reply.
  corrected: I wonder when they will reply.
  counterExample: When will they reply?

- id: direct-question-order
  patternId: questionForm
  rewrites:
    '^ why|where|when|how|what [(i|you|we|they|he|she|it) (@modal|@finiteBe)] !not&!,&!AUX !,&!is&!was* !,&!is&!was* ?': '$2 $1'
    '^ why|where|how|what [(i|you|we|they|he|she|it) (did|do|does) not] !,* !,* ?': '$2n''t $1'
    '^ why|where|how|what [(i|you|we|they) (:base&VERB&!:past)] !,&!AUX* !,&!AUX* ?': do $1 $2
    '^ why|where|how|what [(i|you|we|they|he|she) (:past&VERB&!:base)] !,&!AUX* !,&!AUX* ?': did $1 $2.base
    '^ why|where|how|what [(he|she|it|this) (:thirdPerson&VERB)] !,&!AUX* !,&!AUX* ?': does $1 $2.base
    '^ how much|long|many|often NOUN? [(it|this) (:thirdPerson&VERB)] !,&!AUX* ?': does $1 $2.base
    '^ how much|long|many|often NOUN? [(i|you|we|they|it) (@modal|have)] VERB|been !,* ?': '$2 $1'
    '^ how much|long|many|often NOUN? [(i|you|we|they) (:base&VERB&!have)] !,&!AUX* ?': do $1 $2
    '^ what [means (<object>)] ?': does $1 mean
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

- id: adverb-before-object
  patternId: wordOrder
  rewrites:
    '@subjectPronoun|not|to|@modal like~|enjoy~|appreciate~|love~ [very much (<object>)] $|,|and|but|because': '$1 very much'
    '@subjectPronoun [(like~|enjoy~|love~) very much] :gerund|to': really $1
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
    '@subjectPronoun [(always|never|usually|often|already) (@finiteBe)] ADJ|VERB|DET|ADP|ADV': '$2 $1'
    '@subjectPronoun [(always|never) (will|can|would|should|must)] :base': '$2 $1'
    '@subjectPronoun [(always|never|already) (have|has)] :participle&VERB|been': '$2 $1'
    '^ [(always) (i|we|he|she|they)] VERB': '$2 $1'
    '@subjectPronoun [(not) (@modal)] :base': '$2 $1'
    '@subjectPronoun [(have|has|do|does|did) not still]': still $1 not
    '@subjectPronoun [yet (have|has) not]': still $1 not
    '@subjectPronoun will [(:base&VERB) (probably|definitely|also|never|always)] @determiner|@objectPronoun': '$2 $1'
    '@subjectPronoun have|has [(:participle&VERB) (already|never|just|always)] @determiner|@objectPronoun': '$2 $1'
    'i|we|they [(do) not (never)]': '$2'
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
    'a|an [so (ADJ)] NOUN': very $1
    '[so (ADJ&!many&!much&!few&!little)] NOUN&:plural&:mostlyNoun that|$': such $1
    '[so a|an] ADJ NOUN': such a
    '[a|an such] ADJ? NOUN': such a
    '[(the|@possessive) all] NOUN&:plural': all $1
    '[(NUM) (last|next|first)] @timePlural': '$2 $1'
    'is|was|had|have [so (ADJ&!many&!much&!few&!little)] @alwaysCountable|day|experience|team !NOUN': such a $1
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
  suggestion: '$2 $1'
  message: 'With this phrasal verb, a pronoun goes in the middle: set it up, call you back.'
  example: I will set up it tomorrow.
  corrected: I will set it up tomorrow.
  counterExample: I will set up the account tomorrow.

- id: inversion-after-negative
  patternId: wordOrder
  rewrites:
    '^ not only [(@subjectPronoun) (@finiteBe|@modal)]': '$2 $1'
    '^ not only [(he|she|it) (:thirdPerson&VERB)]': does $1 $2.base
    '^ not only [(i|we|they|you) (:base&VERB)]': do $1 $2
    '^ not only [(@subjectPronoun) (:past&VERB)]': did $1 $2.base
    '^ never|rarely|seldom before? [(@subjectPronoun) (have|has|had|@modal)]': '$2 $1'
    '^ only then|later [(@subjectPronoun) (:past&VERB)]': did $1 $2.base
    '^ under no circumstances [(<subject>) (@modal)]': '$2 $1'
    '^ not only [(<nounPhrase>) (@finiteBe|@modal)] !,+ !,* , but? it|they|he|she': '$2 $1'
    '^ not only [(<nounPhrase>) (:past&VERB)] !,+ !,* , but? it|they|he|she': did $1 $2.base
    '^ not only [(<singularSubject>) (:thirdPerson&VERB)] !,+ !,* , but? it|he|she': does $1 $2.base
    '^ not only [(<pluralSubject>) (:base&VERB)] !,+ !,* , but? they': do $1 $2
    '^ not only [(@subjectPronoun) (have|has|had)] :participle': '$2 $1'
    '^ never|rarely|seldom|little [(i|we|they|you) (:base&VERB)]': do $1 $2
    '^ never|rarely|seldom|little [(@subjectPronoun) (:past&VERB)]': did $1 $2.base
    '^ no sooner [(<subject>) (had)]': '$2 $1'
    '^ hardly|scarcely [(<subject>) (had)]': '$2 $1'
    '^ only after|when !,+ !,* [(i|we|they|he|she) (realized|understood|noticed|discovered|found|learned)]': did $1 $2.base
  message: After a negative opening such as “Not only” or “Never”, the auxiliary comes before the subject.
  example: Not only it is cheaper, it is also faster.
  corrected: Not only is it cheaper, it is also faster.
  counterExample: It is not only cheaper.

- id: double-comparative
  patternId: comparison
  match:
    - '[more] :comparative than|$|,|and|to|ADP|NOUN&:singular'
    - '[most] :superlative&!most&!least'
    - '[more] better|worse|easier|faster|cheaper|bigger|harder !:plural'
  suggestion: ''
  unless: 'more better|:comparative NOUN&:plural'
  message: This word is already a comparative or a superlative, so it needs no “more” or “most”.
  example: The new form is more easier to use.
  corrected: The new form is easier to use.
  counterExample: We need more older volunteers.

- id: short-adjective-comparative
  patternId: comparison
  rewrites:
    '[more (@shortAdjective)] than|$|,|to|and|for|if|because': '$1.comparative'
    'the [most (@shortAdjective)]': '$1.superlative'
    'a|an [more (@shortAdjective)] NOUN': '$1.comparative'
    'be~ much? [(@shortAdjective)] than': '$1.comparative'
    'be~ much? [(important|expensive|difficult|interesting|efficient|useful|effective|convenient|popular|reliable|comfortable)] than': more $1
    '[very] :comparative than|$|,': much
  unless:
    - 'more _ than ADJ'
    - 'more|less _ and|or ADJ'
    - 'more good than harm'
    - 'do~ more good'
  message: Short adjectives take -er and -est, and longer ones take “more” and “most”.
  example: This route is more cheap than the train.
  corrected: This route is cheaper than the train.
  counterExample: This route is more reliable than the train.

- id: than-and-as
  patternId: comparison
  rewrites:
    ':comparative [then|as] @determiner|@objectPronoun|NOUN|PROPN|NUM|before|ever|expected|last|ours|mine|yours|usual': than
    'more|less ADJ|ADV? [then] @determiner|@objectPronoun|NOUN|PROPN|NUM|before|ever|expected|last': than
    'more|less ADJ [as|that] the|a|an|@possessive|last|before|expected|mine|ours|yours ADJ* NOUN* $': than
    ':comparative [that] the|@possessive|last|before|expected|mine|ours|yours ADJ* NOUN|one* $': than
    'rather|other [then] !,': than
    'the same NOUN? [than|like]': as
    'the same [with|to|that] mine|yours|ours|before|last': as
    'as ADJ|ADV|much|many NOUN? [than|like]': as
    'twice [more (ADJ) than]': as $1 as
    'be~ not [so] ADJ than': as
    ':comparative|more|less ADJ? in|for|among|at|on <nounPhrase> [as|that|then] in|for|among|at|on': than
    'be~ ADV? :comparative this|last|now|today @timeUnit? [as|that|then] last|before|in|it|yesterday': than
    'more|less|fewer NOUN [as|then] we|i|they|expected|last|before|the|our': than
  unless:
    - ':comparative as a|an|@timeNoun|NOUN|PROPN|the|you|it'
    - 'as well|soon|long like'
    - 'as more|less|fewer than'
    - 'later|earlier|longer then|as'
    - 'as :comparative|more|less'
    - 'NOUN|ADJ as for'
  message: Use “than” after a comparative, and “as” in “the same as” and “as good as”.
  example: The results are better then expected.
  corrected: The results are better than expected.
  counterExample: It works better as a list.

- id: relative-pronoun-choice
  patternId: relativeClause
  rewrites:
    '@personNoun&!team [which] AUX|VERB': who
    '@determiner ADJ* @countable&!@personNoun&!company&!child&!member&!citizen&!supplier&!vendor&!country [who] AUX|VERB': that
    'everything|all|something|anything|nothing [what] @subjectPronoun|is|was': that
    'the|a|an ADJ* NOUN&:mostlyNoun [what] @subjectPronoun VERB|AUX': that
    ', [what] is|was|means|makes|made|caused|causes|led !?* !?* .': which
    'NOUN&!@personNoun|PROPN , [that] is|was|has|are|were !why&!,&!to&!how&!what&!because&!the&!all&!not !,+ , AUX|VERB': which
    '@personNoun [who ''s] NOUN&:mostlyNoun AUX|VERB': whose
    '@personNoun [who|that his|her|their] NOUN AUX|VERB': whose
    'the reason [because]': why
  unless:
    - 'what !,+ , what'
    - ', what _+ and|or @whWord'
    - 'tell~|ask~|show~|teach~|give~|explain~|know~|remind~|inform~|told _? _? _? which|what|who'
    - 'ADP <nounPhrase> which|who'
    - '^ _? _? _? , what'
  message: Use “who” for people and “which” or “that” for things. “What” cannot refer back to a noun.
  example: Thanks for everything what you did.
  corrected: Thanks for everything that you did.
  counterExample: Tell the client what you did.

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
    - 'the|a|this ADJ* NOUN+ that|which i|you|we|they|he|she have|has|had? sent|wrote|written|mentioned|bought|requested|ordered|attached|received|made|recommended|discussed|gave|need|use|developed|prepared me|you|us? [it|them] AUX|$|yesterday|last|ADP'
    - '^ the|a|this|all ADJ|the* NOUN+ that|which|who? i|you|we|they|he|she have|has|had? VERB&!@reportingVerb ADP? [it|them|him] is|was|are|were|has|have|will'
  suggestion: ''
  unless:
    - 'fact|idea|news|reason|hope|proof|evidence|confirmation|sign|time|day|way|@timeNoun that'
    - 'tell~|told|inform~|show~|remind~|assure~ the|a|this'
  message: “That” or “which” already stands for the object, so do not repeat it with a pronoun.
  example: The file that you sent it is empty.
  corrected: The file that you sent is empty.
  counterExample: I told the client that we sent it yesterday.

- id: repeated-subject
  patternId: pronoun
  match:
    - '^ the|@possessive|this ADJ* NOUN? @personNoun&:singular [he|she] AUX|VERB !VERB&!AUX&!ADP&!to !AUX&!VERB* $'
    - '^ the|@possessive|this ADJ* NOUN&:singular&!@timeNoun&!reason&!way&!moment&!thing&!fact&!problem [it] is|was|has ADV? ADJ|a|an !AUX* $'
    - '^ the|@possessive|these|many|some? ADJ* people|students|employees|companies|customers [they] are|have|do|can|will !AUX&!VERB* $'
  suggestion: ''
  message: The sentence already has a subject, so it needs no pronoun as well.
  example: My manager she is very supportive.
  corrected: My manager is very supportive.
  counterExample: The manager she mentioned is very supportive.

- id: missing-it
  patternId: missingWord
  match:
    - '^ [(is|was)] not? @degreeAdverb? important|necessary|possible|impossible|difficult|easy|hard|better|clear|true|essential|obvious|good|normal|likely to|that|for'
    - '^ [(is|was)] not? a|an ADJ* NOUN+ !?* !?* .'
    - 'because|but|if|so|when|think|that&SCONJ [(is|was)] not? @degreeAdverb? important|necessary|possible|impossible|difficult|easy|better|essential|obvious to|that'
    - 'because|if|although|think|believe [(is)] not? @degreeAdverb|a|an|the|ADJ'
    - '^|because|but [(seems|depends)] that|on'
    - '^ <opener> , [(is)] not? @degreeAdverb? important|necessary|possible|difficult|easy|better|clear|essential to|that'
    - 'make~|find~ [(easier|difficult|hard|possible|impossible|easy|harder)] to|for'
    - '^ [(would)] be ADJ|a !?* !?* .'
  suggestion: it $1
  unless:
    - 'NOUN|PRON that|but is|was'
    - 'what|which|who|that|NOUN do? i|we|you|they think|believe is'
    - 'be~ made|found'
  unlessSentenceHas: '?'
  message: An English clause needs a subject. Use “it” when there is no other.
  example: Is important to test the backup.
  corrected: It is important to test the backup.
  counterExample: Is it important to test the backup?

- id: missing-be
  patternId: missingWord
  rewrites:
    '^ i [(@degreeAdverb? sure|afraid|sorry|happy|glad|interested|available|ready|responsible|able|busy|excited|grateful)] !@objectPronoun&!@reflexive&!the': am $1
    '<clauseStart> we|they|you [(@degreeAdverb? sure|afraid|sorry|happy|glad|available|responsible|able|aware|grateful)] ADP|to|that|$': are $1
    '<clauseStart> he|she|it [(very|so|too ADJ)] $|,|to|for|that|and': is $1
    '<clauseStart> it [(important|necessary|possible|difficult|easy)] to|that|for': is $1
    '^ i [(writing|looking|working|going|planning|trying|waiting|wondering|sending)]': am $1
    '^ we|they [(writing|looking|working|going|planning|trying|waiting)]': are $1
    '^ there [(many|several|some)] ADJ* :plural ADP|that|who|why': are $1
    '^ i|we|they [(been)]': have $1
  message: This sentence needs a form of “be” or “have”.
  example: I writing to confirm our meeting.
  corrected: I am writing to confirm our meeting.
  counterExample: I write to clients daily.

- id: there-is-for-have
  patternId: missingWord
  rewrites:
    '^|, there [(has|have)] a|an ADJ* NOUN&:singular': is
    '^|, there [(has|have)] many|several|some|@pluralNumber': are
    '^ [it exists|exist] many|several|some|@pluralNumber': there are
    '^ <prepositionalPhrase> ,? [have|has] many|several ADJ* :plural': there are
  message: To say that something exists, use “there is” or “there are”.
  example: There have many reasons for this.
  corrected: There are many reasons for this.
  counterExample: There have been many reasons for this.

- id: pronoun-case
  patternId: pronoun
  rewrites:
    '^ [me and (<nounPhrase>)] AUX|VERB': '$1 and I'
    '^ <nounPhrase> and [me|myself] AUX|VERB': I
    'between you and [i]': me
    'for|to|with <nounPhrase> and [i] $|,': me
    'contact|email|call|to|with <nounPhrase> or|and [myself] $|if|,': me
    'of|to|for|with|about|from [they] $|,|ADP': them
    'of|to|for|with|about|from [we] $|,|ADP': us
    'a|an ADJ? friend|colleague|client of [me]': mine
    '[they] own NOUN&:plural AUX': their
  unless: 'i _* _* myself'
  message: Use “I”, “we” and “they” as subjects, and “me”, “us” and “them” as objects.
  example: Me and my colleague will attend.
  corrected: My colleague and I will attend.
  counterExample: They invited me and my colleague.

- id: unneeded-reflexive
  patternId: pronoun
  rewrites:
    'feel~ [@reflexive] ADJ&!:participle|very|more|so|tired|confident': ''
    'relax~|concentrate~|apologize~|complain~|hurry~ [@reflexive]': ''
    'we|they|you meet~|know~|see~ [ourselves] at|in|on|tomorrow|next': each other
  message: This verb is not reflexive in English.
  example: I feel myself confident about the exam.
  corrected: I feel confident about the exam.
  counterExample: I introduced myself to the team.

- id: double-negative
  patternId: negation
  rewrites:
    'not @midAdverb? :base|:participle me|us|you|him|them? [nothing] !but&!short': anything
    'not @midAdverb? :base|:participle ADP? [nobody]': anybody
    'not @midAdverb? :base|:participle [nowhere]': anywhere
    'not @midAdverb? have|need|get|see|find|receive|received|want [no] NOUN|ADJ': any
    'without [no] NOUN|ADJ': any
    'can|could [not hardly]': hardly
    'never :base|:past|:participle [nothing]': anything
    'unless <subject> [do not] :base': ''
  unless: 'not do|say nothing'
  message: English uses one negative word in a clause.
  example: We didn't find nothing in the logs.
  corrected: We didn't find anything in the logs.
  counterExample: We found nothing in the logs.

- id: negative-form
  patternId: negation
  rewrites:
    'i|we|you|they [no|not] :base&VERB&!be&!@modal': do not
    'he|she|it [no|not (:base&VERB|:thirdPerson&VERB)]': does not $1.base
    'not !,&!but&!and&!only&!SCONJ&!that&!VERB|:base|:participle+ [too] $': either
    '^ [anybody|anyone (did|does|can) not]': nobody $1
    'neither <nounPhrase> [or]': nor
    'for [not] :base&VERB': so as not to
  unless:
    - 'AUX|not|or|and|if|why @subjectPronoun no|not'
    - 'AUX not @subjectPronoun'
    - 'VERB it|you no|not'
    - '^ AUX|@whWord|let'
    - 'not :base|:participle too'
    - 'not _* to _* too'
  message: 'Check the negative: “do not” before a verb, “not… either”, and “neither… nor”.'
  example: I haven't seen the report too.
  corrected: I haven't seen the report either.
  counterExample: I have seen the report too.

- id: although-but
  patternId: linkingWord
  match:
    - '^ although|though|while !,&!but+ !,&!but* !,&!but* , [but|however] <subject>'
    - '^ even though|if !,&!but+ !,&!but* !,&!but* , [but] <subject>'
    - '^ because|since|as !,+ !,* !,* , [so] <subject> AUX|VERB'
    - '^ despite !,+ !,* , [but] <subject>'
  suggestion: ''
  unless:
    - 'as a|an|the|well|for|of|such'
    - 'since NUM|then|last'
  message: One linking word is enough to join two clauses.
  example: Although it was late, but we kept working.
  corrected: Although it was late, we kept working.
  counterExample: It was late, but we kept working.

- id: linking-word-form
  patternId: linkingWord
  rewrites:
    '^|, [even] @subjectPronoun AUX|VERB !,+ , <subject>': even though
    '^ [beside] ,|that|this': besides
    '^ [in the other side] ,': on the other hand
    '^ [on the other side] ,': on the other hand
    'regarding [to|about|of]': ''
    'concerning [to|about] DET|@possessive|NOUN': ''
    '[with|in regards to]': with regard to
    '[in case] you have any? questions|doubts ,': if
    'both <nounPhrase> [as well as]': and
    'so [that to] :base': as to
    'in order [for] :base&VERB&:mostlyVerb': to
    'in order [that] :base&VERB&:mostlyVerb': to
    '[such like]': such as
    '[as] for example NOUN': such as
    'the reason !,&!is* !,&!is* is [because]': that
    '^ [at last] , i|we would|want|will': finally
    '^ [at first] , i|we would|want|will|need|should': first
    '^ [firstly of all]': first of all
  unless:
    - 'is|very|more|deeply concerning'
    - 'kind|best|warm|my regards'
  message: 'Check this linking phrase: its usual form is slightly different.'
  example: Regarding to your question, the answer is yes.
  corrected: Regarding your question, the answer is yes.
  counterExample: With regard to your question, the answer is yes.
