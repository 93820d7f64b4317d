- id: despite-of
  patternId: linkingWord
  rewrites:
    'despite [of]': ''
    'in spite [(the|this|@possessive|:gerund)]': 'of $1'
    '[despite|despite of? that] @subjectPronoun|there AUX|VERB': although
    '[despite of?] i|we|he|she|they|there AUX|VERB': although
    '[in spite of] i|we|he|she|they AUX|VERB': although
    '[despite] it is|was|has|had': although
    '[despite] the|@possessive ADJ* NOUN+ is|was|are|were|has|have|had !,': although
    '[because of] i|we|he|she|they|there AUX|VERB': because
    '[due to] i|we|he|she|they|there AUX|VERB': because
    '[because] the|@possessive ADJ* NOUN&:mostlyNoun $': because of
    '^ [although] the|@possessive ADJ* NOUN&:mostlyNoun , <subject> AUX|VERB': despite
    '[during] i|we|he|she|they AUX|VERB': while
    '^ [although] the|@possessive ADJ* :canBeNoun&NOUN , i|we|he|she|they|the': despite
    '[because of] the|@possessive ADJ* NOUN+ is|was|are|were not? ADV? ADJ $|,': because
    '[due|owing to] @determiner ADJ* NOUN+ @finiteBe not? @degreeAdverb|more ADJ': because
    '^ [due|owing to] @determiner? ADJ* NOUN+ @finiteBe|has|have|had !,* ,': because
    '^ [because of] the|@possessive ADJ* NOUN+ @finiteBe|has|have|had !,* ,': because
    'VERB|ADJ [due|owing to] @determiner ADJ* NOUN+ :past&VERB|has|had a|an|the|@possessive|no|some': because
    'AUX ADV? VERB|ADJ [due|owing to] @determiner ADJ* NOUN+ @finiteBe !,* $': because
    'AUX ADV? VERB|ADJ [because of] @determiner ADJ* NOUN+ :past&VERB|has|had a|an|the|@possessive|no|some': because
    'afraid|sure|aware|sorry [of|about] i|we|he|she|they AUX|VERB': that
    'sure [about] that|it is|was ADJ $': whether
  unless:
    - 'despite that @subjectPronoun'
    - '!^ despite the|@possessive'
    - 'in despite of'
    - 'who|that|which|what AUX _? _? due|owing|because to|of'
  message: “Despite”, “because of” and “during” go before a noun. “Although”, “because” and “while” go before a clause.
  example: Despite of the delay, we finished on time.
  corrected: Despite the delay, we finished on time.
  counterExample: In spite of the delay, we finished on time.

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
    'nobody|nothing [(can|could|will) not] :base': '$1'
    'not @midAdverb? :base|:participle [none] NOUN': any
    'not be [no] NOUN|:gerund': any
    'wait~|stay~ @nonVerb* until <subject> [do not] :base': ''
    'never [did not (:base)]': '$1.past'
  unless: 'not do|say nothing'
  message: English uses one negative word in a clause.
  example: We didn't find nothing in the logs.
  corrected: We didn't find anything in the logs.
  counterExample: We found nothing in the logs.

- id: negative-form
  patternId: negation
  rewrites:
    '@baseFormSubject [no|not] :base&VERB&!be&!@modal': do not
    'he|she|it [no|not (:base&VERB|:thirdPerson&VERB)]': 'does not $1.base'
    'not !,&!but&!and&!only&!SCONJ&!that&!VERB|:base|:participle+ [too] $': either
    '^ [anybody|anyone (did|does|can) not]': 'nobody $1'
    'neither <nounPhrase> [or]': nor
    'for [not] :base&VERB': so as not to
    'not :base <object>? [also] $': either
    '<clauseStart> <singularSubject> [not (:base&VERB&!be&!@modal)]': 'does not $1'
    '<clauseStart> <pluralSubject> [not (:base&VERB&!be&!@modal)]': 'do not $1'
    'to [do not] :base': not
  unless:
    - 'AUX|not|or|and|if|why @subjectPronoun no|not'
    - 'AUX not @subjectPronoun'
    - 'VERB it|you no|not'
    - '^ AUX|@whWord|let'
    - 'not :base|:participle too'
    - 'not _* to _* too'
    - 'why <nounPhrase> not'
    - '@bareInfinitiveVerb that <nounPhrase> not'
    - '@modal @subjectPronoun not'
  message: 'Check the negative: “do not” before a verb, “not… either”, and “neither… nor”.'
  example: I haven't seen the report too.
  corrected: I haven't seen the report either.
  counterExample: I have seen the report too.

- id: although-but
  patternId: linkingWord
  match:
    - '^ although|though|while !,&!but+ !,&!but* !,&!but* , [but|however] <subject>'
    - '^ even though|if !,&!but+ !,&!but* !,&!but* , [but] <subject>'
    - '^ because|since|as !,+ <upToComma> , [so] <subject> AUX|VERB'
    - '^ despite !,+ !,* , [but] <subject>'
  suggestion: ''
  unless:
    - 'as a|an|the|well|for|of|such'
    - 'since NUM|then|last'
    - '^ as usual|always|i|we|you'
  message: One linking word is enough to join two clauses.
  example: Although it was late, but we kept working.
  corrected: Although it was late, we kept working.
  counterExample:
    - It was late, but we kept working.
    - As usual I was late, so I took a taxi.

- id: linking-word-form
  patternId: linkingWord
  rewrites:
    '^|, [even] @subjectPronoun AUX|VERB !,+ , <subject>': even though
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
    ', [even] @subjectPronoun @finiteBe not? ADJ': even though
    'between NUM [to|until] NUM': and
    'besides [of]': ''
    '^ [by] this|that|these reason~ ,': for
    '[for that] <subject> can|could :base': so that
    'know|ask|wonder [that] whether': ''
    '[by mean] of': by means
    '^ if [yes] ,': so
    'every time [when] @subjectPronoun': ''
    'in addition [of] that|this ,': to
    '[instead] simply|just|only :gerund': instead of
    '^ [why because]': because
    '[in despite of]': despite
    '^ [it is] why @subjectPronoun': that is
  unless:
    - 'is|very|more|deeply concerning'
    - 'kind|best|warm|my regards'
    - 'reason~|grateful|sorry|responsible|thank~|thanks|and|but|^ _? for that'
    - 'know that whether _* _* ,'
  message: 'Check this linking phrase: its usual form is slightly different.'
  example: Regarding to your question, the answer is yes.
  corrected: Regarding your question, the answer is yes.
  counterExample: With regard to your question, the answer is yes.
