- id: could-not-able
  patternId: verbForm
  rewrites:
    'i|he|she|it [could not able] to': was not able
    'we|you|they [could not able] to': were not able
    '[can not able to] :base': cannot
    '[(can) be? able to] :base': '$1'
    '[do|does not can] :base': cannot
    '[did|was|were not can|could] :base': could not
  message: “Can”, “could” and “be able to” each carry the meaning alone. Use just one, and put “not” straight after it.
  example: I could not able to upload the report.
  corrected: I was not able to upload the report.
  counterExample: I will not be able to upload the report.

- id: be-before-main-verb
  patternId: verbForm
  rewrites:
    'it|this|he|she|that|which|NOUN&:singular [is&!:contracted (@presentVerb&:mostlyVerb&!:participle&!:canBeAdjective&!like)] @possessive|me|us|them|him|a|an|the': '$1.thirdPerson'
    'it|this|he|she [is (:thirdPerson&:mostlyVerb&!is)] @determiner|@objectPronoun|to|on|that': '$1'
    '@baseFormSubject|people [am|are (@presentVerb&:mostlyVerb&!:participle&!:canBeAdjective&!like)] @determiner|me|us|them|him|to': '$1'
    'i|we|they [was|were (agreed|disagreed)] with|on|to|that': '$1'
    'i|we [am|are graduated] from|in': graduated
    '^ he|she|it [is (:thirdPerson&VERB&!is)] ADP|ADV|very': '$1'
    'it|this|that|NOUN will [be (take|cost|need|depend|help|happen|mean|require)] NUM|a|an|the|me|us|you|on|more|some|time|about': '$1'
    'i|we [am|are (@midAdverb? appreciate|love|prefer|remember)] @determiner|it|you': '$1'
  unless:
    - 'do|did|does|done|to|need|want|can _? is'
    - 'what|all|thing|aim|goal|purpose|objective|plan|idea|job|task|step|solution|way|option|advice|tip|rule|trick|answer|message|suggestion|key _* is'
    - 'we were agreed that'
    - 'am|are|is worry|surprise|concern'
  message: A main verb in a simple tense does not need “am”, “is” or “are” before it.
  example: This is affect their studies.
  corrected: This affects their studies.
  counterExample: All we do is send a reminder.

- id: passive-with-direct-object
  patternId: passiveVoice
  rewrites:
    'NOUN&!@personNoun|it|this [was|were (changed|improved|increased|affected|reduced|caused|created|destroyed)] @possessive ADJ* NOUN&!@timeNoun': '$1'
    'i|we [am|are needed] to be': need
  message: The subject does the action here, so use the active form, with no “be”.
  example: This experience was changed my life.
  corrected: This experience changed my life.
  counterExample: The plan was changed my first week.

- id: have-not-to
  patternId: negation
  rewrites:
    '@baseFormSubject [have not] to :base&VERB': do not have
    'he|she|it [has not] to :base&VERB': does not have
    '@baseFormSubject [no need] to :base': do not need
    'nobody [did not (:base)]': '$1.past'
    '@modal [be not] ADJ|:participle|able': not be
  unless: 'give~|gave|leave~ you no need'
  message: Put “not” after the first auxiliary, add “do” if there is none, and use only one negative.
  example: You no need to pay anything.
  corrected: You do not need to pay anything.
  counterExample: There is no need to pay anything.

- id: do-with-ing-form
  patternId: questionForm
  rewrites:
    '^ @whWord? [does] <subject> doing|going|working|coming|feeling|looking <upToComma> ,? _? ?': is
    '^ @whWord? [do] you|we|they :gerund&VERB <upToComma> ?': are
  unless: 'does <subject> :gerund _* :base&VERB'
  message: A question with an “-ing” form starts with “is” or “are”, not “do”.
  example: How does your sister doing?
  corrected: How is your sister doing?
  counterExample: How does remote working affect you?

- id: question-without-do
  patternId: questionForm
  rewrites:
    '^ also|so|and? ,? [anyone|someone|anybody|somebody (knows|has|wants|needs|remembers)] !:participle <upToComma> <upToComma> ?': 'does anyone $1.base'
    '^ PROPN , when|where|how|why|what [(@subjectPronoun) (@modal|@finiteBe)] <upToComma> ?': '$2 $1'
  message: In a question, the auxiliary comes before the subject. If there is none, add “do” or “does”.
  example: Anyone has experience with this?
  corrected: Does anyone have experience with this?
  counterExample: Has anyone tried this?

- id: gerund-as-subject
  patternId: gerundOrInfinitive
  match: '<sentenceLeadIn> [(study|work|live|travel|learn|use|take|make|have|do|play|read|watch|go|drive|buy|be|get|spend|know)] abroad|@determiner|in|with|@possessive|alone|:plural|@language !,&!VERB&!AUX&!SCONJ&!@whWord&!that&!@subjectPronoun&!CCONJ&!PUNCT&!sure* is|makes|helps|gives|teaches'
  suggestion: '$1.gerund'
  unless:
    - 'work|study|travel|use|play in|with|abroad _* is'
    - 'do the|a|an|this|these|@possessive|:plural'
    - 'have the|a|an|this|these|@possessive|:plural'
    - '^ be|know|read|watch'
  unlessSentenceHas: '?'
  message: When an action is the subject of a sentence, use the “-ing” form.
  example: Take risks teaches you a lot.
  corrected: Taking risks teaches you a lot.
  counterExample: Make sure the door is locked.

- id: active-after-difficult
  patternId: passiveVoice
  match: 'is|are|was|were @degreeAdverb? difficult|easy|hard to [be (obtained|understood|found|used|solved|implemented|measured|achieved|explained|detected|controlled|learned)]'
  suggestion: '$1.base'
  unless: 'it is|was @degreeAdverb? difficult|easy|hard'
  message: After “easy”, “hard” or “difficult”, use the active infinitive.
  example: Such data is difficult to be obtained.
  corrected: Such data is difficult to obtain.
  counterExample: It is hard to be understood here.

- id: compared-with
  patternId: verbForm
  match: '^ [comparing] with|to <nounPhrase> ,'
  suggestion: compared
  message: The fixed phrase is “compared with” or “compared to”.
  example: Comparing with last year, sales are up.
  corrected: Compared with last year, sales are up.
  counterExample: Comparing prices takes time.

- id: missing-relative-pronoun
  patternId: relativeClause
  rewrites:
    '^ there are|were many|some|several|few|a? lot? of? ADJ* [(@personNoun&:plural|people)] @presentVerb&VERB&:mostlyVerb&!like&!:participle|do|have': '$1 who'
    '^ there are|were many|some|several|few|a? lot? of? ADJ* [(@pluralNoun&!@personNoun)] @presentVerb&VERB&:mostlyVerb&!like&!:participle|can': '$1 that'
    '^ the ADJ? [(people|@personNoun&:plural)] live|work|study ADV|here|there are|were': '$1 who'
  message: After “there are …”, a second verb needs “who” or “that” before it.
  example: There are many people want to study abroad.
  corrected: There are many people who want to study abroad.
  counterExample: There are many people like me.

- id: missing-be-in-passive
  patternId: passiveVoice
  match:
    - '^|because|so|and|but it [(called|located|based|known)] "|“|in|on|as|PROPN'
    - 'after|once|when|until|before the|@possessive paper|report|contract|payment|order|request|application|invoice [(accepted|approved|signed|confirmed|received|published|submitted)] $|,'
  suggestion: 'is $1'
  unless: 'it called in|on|PROPN'
  message: The passive needs a form of “be” before the past participle.
  example: We will ship it after the payment received.
  corrected: We will ship it after the payment is received.
  counterExample: We shipped it after the client approved.

- id: same-tense-after-and
  patternId: tenseChoice
  match:
    - '<clauseStart> i|we|he|she|they @midAdverb? :past&VERB&!:base&!had&!@reportingVerb @nonVerb&!to|@personObject* and then? [(:base&!:past&VERB&:mostlyVerb&!hope&!think&!want&!need&!believe&!know&!look&!agree&!understand&!feel&!like&!expect&!thank&!wonder&!have&!do&!remain&!continue&!appreciate&!recommend&!suggest&!confirm&!apologize&!@modal)] @determiner|@objectPronoun'
    - '^ he|she @midAdverb? :past&VERB @nonVerb&!to|@personObject* and then? [(:base&!:past&VERB&!@modal&!like)] @determiner|@objectPronoun'
    - '^ i|we|he|she|they :past&VERB @nonVerb|@personObject* yesterday|ago and then? [(@bareVerb&!hope&!think&!want&!need&!believe&!know&!look&!agree&!understand&!feel&!expect&!wonder&!have&!do)] @determiner|@objectPronoun'
  suggestion: '$1.past'
  unless:
    - 'help~|see~|watch~|make~|let~|hear~ <object> :base'
    - 'and attach|enclose'
  unlessSentenceHas: 'now|today|still|since'
  message: The first verb is in the past, so the verb after “and” is too.
  example: I called a meeting and divide the work.
  corrected: I called a meeting and divided the work.
  counterExample: I read your email and agree with you.

- id: doubled-past-ending
  patternId: irregularForm
  rewrites:
    '[founded] out': found
    '[felled] asleep|behind|apart|through|ill': fell
    'i|we|he|she|they [grounded] to a halt': ground
    '[wounded] up :gerund': wound
    'it|this|that|NOUN [costed] too|me|us|more|less|a|NUM|SYM|about|only|so': cost
    'have~ not? @midAdverb? [leaved]': left
    'i|we|he|she|they [leaved]': left
  message: This verb is irregular, so its past form has no -ed.
  example: I founded out about the change yesterday.
  corrected: I found out about the change yesterday.
  counterExample: She founded our company.

- id: participle-after-noun
  patternId: verbForm
  match: 'have~|with|are only|just? NUM @timePlural|seats|tickets|places [(remain)]'
  suggestion: '$1.gerund'
  message: To describe what is still there, use “remaining” or “left”.
  example: We have only two minutes remain.
  corrected: We have only two minutes remaining.
  counterExample: Only two minutes remain.
