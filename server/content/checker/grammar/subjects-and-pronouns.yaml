- id: repeated-subject
  patternId: pronoun
  match:
    - '^ the|@possessive|this ADJ* NOUN? @personNoun&:singular [he|she] AUX|VERB !VERB&!AUX&!ADP&!to !AUX&!VERB* $'
    - '^ the|@possessive|this ADJ* NOUN&:singular&!@timeNoun&!reason&!way&!moment&!thing&!fact&!problem [it] is|was|has ADV? ADJ|a|an !AUX* $'
    - '^ the|@possessive|these|many|some? ADJ* people|students|employees|companies|customers [they] are|have|do|can|will !AUX&!VERB* $'
    - '<clauseStart> the|@possessive|these|many|some|most ADJ* people|students|employees|companies|customers|parents [they] VERB|AUX !AUX&!VERB|:gerund* $'
    - 'that|because|but|think|if the|@possessive ADJ* NOUN? NOUN&:singular&!@timeNoun&!reason&!way&!moment&!thing&!fact&!problem [it] is|was|has !AUX&!VERB+ $'
    - '^ the|@possessive|this ADJ* NOUN? NOUN&:singular&!@timeNoun&!reason&!way&!moment&!thing&!fact&!problem [it] is|was|has|:thirdPerson&VERB !AUX&!VERB+ $'
    - '^ the|@possessive|these ADJ* NOUN? @pluralNoun&!@timePlural&!reasons&!ways&!things [they] are|were !AUX&!VERB+ $'
    - '^ @possessive ADJ* @personNoun&:singular [he|she] :thirdPerson&VERB|:past&VERB <verblessEnd>'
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
    - 'because|but [(seems|depends)] that|on'
    - '^ <opener> , [(is)] not? @degreeAdverb? important|necessary|possible|difficult|easy|better|clear|essential to|that'
    - 'make~|find~ [(easier|difficult|hard|possible|impossible|easy|harder)] to|for'
    - ', because [(is)] :comparative|not|too|very'
    - '^ [(seems|looks)] that|like|as'
    - 'because|but|so|although|if [(is|was)] not? a|an|very|too|so|really'
    - '^ <clauseOpener> !,+ <upToComma> , [(is)] not? @degreeAdverb? ADJ to|that'
    - 'said|says|think|thought|know|believe|told that [(is|was)] not a|an ADJ NOUN'
    - '^ and|but|so? [(does)] not matter if|whether|how|what|where'
    - 'tell~|know|say me|us? when|if|whether [(is)] more|most? convenient|possible|ready|ok'
    - '^ [(is|was)] not? still? raining|snowing|getting|ok|okay|fine|late|cold|hot|too|very <verblessEnd>'
  suggestion: 'it $1'
  unless:
    - 'NOUN|PRON that|but is|was'
    - 'what|which|who|that|NOUN do? @baseFormSubject think|believe is'
    - 'be~ made|found'
    - 'is|was|and|or|, _? _? _? _? but is|was'
    - 'VERB|AUX _* _* but|so is|was'
    - ', i|we think|believe is'
  unlessSentenceHas: '?'
  message: An English clause needs a subject. Use “it” when there is no other.
  example: Is important to test the backup.
  corrected: It is important to test the backup.
  counterExample: Is it important to test the backup?

- id: missing-be
  patternId: missingWord
  rewrites:
    '^ i [(@degreeAdverb? sure|afraid|sorry|happy|glad|interested|available|ready|responsible|able|busy|excited|grateful)] !@objectPronoun&!@reflexive&!the': 'am $1'
    '<clauseStart> we|they|you [(@degreeAdverb? sure|afraid|sorry|happy|glad|available|responsible|able|aware|grateful)] ADP|to|that|$': 'are $1'
    '<clauseStart> he|she|it [(very|so|too ADJ)] $|,|to|for|that|and': 'is $1'
    '<clauseStart> it [(important|necessary|possible|difficult|easy)] to|that|for': 'is $1'
    '^ i [(writing|looking|working|going|planning|trying|waiting|wondering|sending)]': 'am $1'
    '^ we|they [(writing|looking|working|going|planning|trying|waiting)]': 'are $1'
    '^ there [(many|several|some)] ADJ* :plural ADP|that|who|why': 'are $1'
    '^ i|we|they [(been)]': 'have $1'
    'if|whether|because|but|think it [(possible|necessary|important|dangerous|expensive|true)] $|,|to|that': 'is $1'
    '<clauseStart> i [(@degreeAdverb? responsible|good|willing|afraid|familiar|proud|aware|capable|suitable|confident|different|similar)] at|for|to|of|with|in|from': 'am $1'
    'and|but i [(willing|able|ready|sure|happy|glad)] to|that': 'am $1'
    'if|when|because we|they|you [(:gerund&VERB)] !,&!AUX&!VERB* $|,': 'are $1'
    '<clauseStart> this [(very|so|too ADJ)] $|,|to|for|that': 'is $1'
    '<clauseStart> <singularSubject> [(very ADJ&:mostlyAdjective)] $|for|to': 'is $1'
    '<clauseStart> <pluralSubject> [(very ADJ&:mostlyAdjective)] $|for|to': 'are $1'
    'that|because|but|and there [(many|several|lots)] of? ADJ* :plural': 'are $1'
    '^|that|because|but there [(a lot)] of ADJ* :plural': 'are $1'
    ',|and|but|because|so i [(@midAdverb? :gerund&VERB&!being)] !,&!AUX&!VERB* $|,|to': 'am $1'
    '^ i [(@midAdverb? :gerund&VERB)]': 'am $1'
    '^ we|they|you [(@midAdverb? :gerund&VERB&!being)]': 'are $1'
    '^ he|she|it [(@midAdverb? :gerund&VERB&!being)]': 'is $1'
    '<clauseStart> i|we|they|you [(@midAdverb? :participle&!:past&!:base&VERB&!born&!gotten&!gone)] @determiner|@objectPronoun|to|that': 'have $1'
  unless:
    - '@reportingVerb that <nounPhrase> very'
    - 'NOUN|PROPN|you|he|she and i'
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
    '^ there [have] @pluralNumber|no|a lot|ADJ? of? :plural': are
    '^|,|because|that [it gives] many|several ADJ? things|reasons|people|ways|possibilities': there are
    '^ [exists] a|an': there is
    '^ [it has] many|several|lots|@pluralNumber of? people in|at': there are
  message: To say that something exists, use “there is” or “there are”.
  example: There have many reasons for this.
  corrected: There are many reasons for this.
  counterExample: There have been many reasons for this.

- id: pronoun-case
  patternId: pronoun
  rewrites:
    '^ [me and (<nounPhrase>)] AUX&!has|VERB&!has': '$1 and I'
    '^ <nounPhrase> and [me|myself] AUX|VERB': I
    'between you and [i]': me
    'for|to|with <nounPhrase> and [i] $|,': me
    'contact|email|call|to|with <nounPhrase> or|and [myself] $|if|,': me
    'of|to|for|with|about|from [they] $|,|ADP': them
    'of|to|for|with|about|from|between|among [we] $|,|ADP': us
    'a|an ADJ? friend|colleague|client of [me]': mine
    '[they] own NOUN&:plural AUX': their
    '^ [me and (<nounPhrase>) has]': '$1 and I have'
    'help~|give~|make~|let~|allow~|tell~|ask~ [they] to|a|an|the|more': them
    'ADP [theirs] NOUN': their
    'ADP|VERB [you] own NOUN': your
    'ADP|VERB [mine] NOUN&:plural|@countable $|,|ADP': my
    'ADP|VERB [yours] NOUN&!@timeNoun': your
    'ADP|VERB [ours] NOUN&!@timeNoun': our
    '^ [me and him] VERB|AUX': he and I
    '^ [me and her] VERB|AUX': she and I
    '^ he|she|you|PROPN and [me] :base|AUX|VERB': I
    '^ [her] and i VERB|AUX': she
    '^ [him] and i VERB|AUX': he
  unless:
    - 'i _* _* myself'
    - 'VERB you own NOUN'
    - 'a|an ADJ* NOUN of mine|yours|ours|theirs'
  message: Use “I”, “we” and “they” as subjects, and “me”, “us” and “them” as objects.
  example: Me and my colleague will attend.
  corrected: My colleague and I will attend.
  counterExample:
    - They invited me and my colleague.
    - A cousin of mine lives in Pune.

- id: unneeded-reflexive
  patternId: pronoun
  rewrites:
    'feel~ [@reflexive] ADJ&!:participle|very|more|so|tired|confident': ''
    'relax~|concentrate~|apologize~|complain~|hurry~ [@reflexive]': ''
    'we|they|you meet~|know~|see~ [ourselves] at|in|on|tomorrow|next': each other
    'i hurt|cut|burned|introduced|enjoyed|taught|blamed|asked|told [me] $|when|with|at|on|and': myself
    'we @modal? meet~|see~ [us] $|at|in|on|tomorrow|next|again': each other
  message: This verb is not reflexive in English.
  example: I feel myself confident about the exam.
  corrected: I feel confident about the exam.
  counterExample: I introduced myself to the team.
