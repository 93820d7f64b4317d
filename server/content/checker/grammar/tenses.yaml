- id: perfect-with-past-time
  patternId: tenseChoice
  rewrites:
    '[have|has (@midAdverb?) (:participle&!been&!got)] @beforePastTime* <pastTime>': '$1 $2.past'
    '^ NUM|a? few? <pastTime> ,? <subject> [have|has (@midAdverb?) (:participle&!been&!got)]': '$1 $2.past'
    '[have|has not (:participle&!been&!got)] @beforePastTime* <pastTime>': 'did not $1.base'
    '^ when [have|has (<subject>) (:participle&VERB)]': 'did $1 $2.base'
  unless:
    - '@modal not? have'
    - 'to have'
    - 'the|this|since|until|over last'
    - "yesterday|@timeUnit|@weekday 's"
    - '<nounPhrase> @subjectPronoun _ yesterday|last'
    - 'on|versus|against|with|beaten|matched last'
    - 'since _ have'
  unlessSentenceHas: 'since'
  message: With a finished time such as “yesterday” or “last week”, use the past simple.
  example: I have sent the invoice yesterday.
  corrected: I sent the invoice yesterday.
  counterExample: I have sent three invoices in the last week.

- id: been-with-past-time
  patternId: tenseChoice
  rewrites:
    'i|he|she|it|NOUN&:singular [have|has been] ADV|first? VERB&:participle? @beforePastTime* <pastTime>': was
    'we|they|you|NOUN&:plural [have been] ADV|first? VERB&:participle? @beforePastTime* <pastTime>': were
  unless:
    - 'the|this|since|until|over last'
    - "yesterday|@timeUnit|@weekday 's"
    - 'been to'
  unlessSentenceHas: 'since'
  message: With a finished time such as “last week” or “in 2019”, use “was” or “were”.
  example: The company has been founded in 2012.
  corrected: The company was founded in 2012.
  counterExample: The company has been growing since 2012.

- id: present-with-past-time
  patternId: tenseChoice
  match:
    - '^ NUM|a? few? <pastTime> ,? i|we|he|she|they [(:base&!:past&VERB|:thirdPerson&VERB)]'
    - '^ i|we|he|she|they [(:base&!:past&VERB&!@reportingVerb&!remember&!need&!want&!guess&!apologize&!regret&!appreciate&!miss&!like&!love|:thirdPerson&VERB&!@reportingVerb)] @beforePastTime&!about&!PRON|@personObject|@possessive* <pastTime> $|,|and|but'
    - 'and|but <pastTime> ,? i|we|he|she|they [(:base&!:past&VERB)]'
    - '^ NUM|a? few? <pastTime> ,? <singularSubject> suddenly|@midAdverb? [(:base&!:past&VERB|:thirdPerson&VERB)]'
    - '^ when i|we was|were !,+ , i|we @midAdverb? [(:base&!:past&VERB&!remember&!think&!guess&!believe&!recall&!know&!suppose)]'
    - '^ at that time ,? i|we|he|she|they [(:base&!:past&VERB&!remember&!think)]'
    - '^ NUM|a? few? <pastTime> ,? i|we|they [(have)] a|an|no|some|to|NUM'
    - '^ NUM|a? few? <pastTime> ,? he|she [(has)] a|an|no|some|to|NUM'
    - ',|but|because i|we|he|she|they [(forget|send|see|meet|go|speak|buy|call|finish|receive|get|make|take|have&VERB)] to? VERB? @beforePastTime&!about&!PRON|@objectPronoun|@possessive* yesterday $'
    - '^ sales|prices|profits|costs [(rise|fall|grow|increase|drop|double)] by NUM _? _? <pastTime> $'
  suggestion: '$1.past'
  unless:
    - 'the|since|until last'
    - ', i|we _ ,'
  message: The time is in the past, so the verb should be too.
  example: Last week we launch the new site.
  corrected: Last week we launched the new site.
  counterExample:
    - I remember last week.
    - We launch the product in 2090.

- id: perfect-with-since
  patternId: tenseChoice
  rewrites:
    '@baseFormSubject [am|are (:gerund)] @nonVerb* since <startTime>': 'have been $1'
    'he|she|it|NOUN [is (:gerund)] @nonVerb* since <startTime>': 'has been $1'
    '@baseFormSubject|:plural [am|are] @nonVerb|:gerund* since <startTime>': have been
    '<clauseStart> he|she|it|this [is] @nonVerb&!@timeUnit&!time* since <startTime>': has been
    '^ <singularSubject> [is] @nonVerb&!@timeUnit&!time&!:superlative&!first&!most* since <startTime>': has been
    '<clauseStart> i|we|they [(work|live|know|study|have|use|teach|own|wait|manage|lead|run|play)] @nonVerb&!:participle* since <startTime>': 'have $1.participle'
    '<clauseStart> he|she [(works|lives|knows|studies|uses|teaches|owns|manages|leads|runs)] @nonVerb* since <startTime>': 'has $1.participle'
    'i|we|they [do|did not (:base)] @nonVerb* since <startTime>': 'have not $1.participle'
    '^ since <startTime> ,? i|we|they [am|are]': have been
    '^ since <startTime> ,? i|we|they [(:base&VERB&!:participle)]': 'have $1.participle'
    '^ <singularSubject> [is (:gerund)] @nonVerb* since <startTime>': 'has been $1'
    '^ <pluralSubject> [are (:gerund)] @nonVerb* since <startTime>': 'have been $1'
    '^ <singularSubject> [(grew|increased|rose|fell|changed|improved|doubled|decreased|dropped|grows|increases|exists|operates|works)] @nonVerb* since <startTime>': 'has $1.participle'
    '^ <pluralSubject> [(grew|increased|rose|fell|changed|improved|doubled|decreased|dropped)] @nonVerb* since <startTime>': 'have $1.participle'
    '^ i|we|they [(worked|lived|knew|studied|used)] @nonVerb* since <startTime>': 'have $1.participle'
    '^ since <startTime> , <singularSubject> [(:past&VERB)]': 'has $1.participle'
    '^ since <startTime> , <pluralSubject> [(:past&VERB)]': 'have $1.participle'
    '^ since <startTime> , i|we|they [(:past&VERB)]': 'have $1.participle'
    '<afterClause> i|we|they [(work|live|know|study|use|teach)] @nonVerb&!:participle* since <startTime>': 'have $1.participle'
  unless:
    - 'first|:superlative|most _* since'
    - 'since yesterday|@weekday|@month AUX'
    - 'since we|i started|moved late|early|the'
    - 'having a|an|this|@possessive ADJ? car|house|flat|dog|cat|phone|laptop|job'
  message: For something that began in the past and is still true, use the present perfect with “since”.
  example: I am working here since 2021.
  corrected: I have been working here since 2021.
  counterExample: I am leaving since it is late.

- id: since-with-duration
  patternId: timePreposition
  rewrites:
    '@baseFormSubject [am|are (:gerund) (@nonVerb*) since|from (<duration>)] !ago': have been $1 $2 for $3
    'he|she|it [is (:gerund) (@nonVerb*) since (<duration>)] !ago': has been $1 $2 for $3
    'i|we|they [(work|live|know|study|use|teach) (@nonVerb*) since (<duration>)] !ago': have $1.participle $2 for $3
    'i|we|they [am|are (@nonVerb*) since (<duration>)] !ago': have been $1 for $2
    '[since] <duration> !ago&!before&!after&!AUX&!VERB&!of': for
    'have~ been? :participle|:gerund _? _? _? [from] <duration> $': for
    '[during] NUM|many|several @timePlural !of': for
    '[during] a long time': for
    'have|has|had !,&!CCONJ* !,&!CCONJ* [since (<duration>) ago]': for $1
  message: Use “for” with a length of time, and “since” with the moment when it began.
  example: We have worked together since three years.
  corrected: We have worked together for three years.
  counterExample: We have worked together since 2019.

- id: perfect-with-for
  patternId: tenseChoice
  rewrites:
    'i|we|they [am|are (working|living|waiting|studying|learning|trying|using)] @nonVerb* for <duration> now|already': 'have been $1'
    'i|we|they [am|are (waiting|trying|learning|studying|working|living)] @nonVerb* for almost|nearly|over|more|many|several than? NUM|a|an? @timeUnit': 'have been $1'
    'i|we|they [am|are (waiting|learning|working|living)] @nonVerb* for NUM years|weeks|months|hours $|,|and|but': 'have been $1'
    'i|we|they [(know)] <object> for <duration>': have known
    '<clauseStart> i|we|they [(work|live)] @nonVerb* for more? than|over? NUM|many years': 'have $1.participle'
    '^ how long [are you (working|living|studying|learning|waiting)]': 'have you been $1'
    'i|we|they [am|are (learning|studying|working|living|teaching|using|waiting)] @nonVerb* for NUM years': 'have been $1'
    'he|she [is (learning|studying|working|living|teaching)] @nonVerb* for NUM|many years': 'has been $1'
    'he|she [(works|lives)] @nonVerb* for NUM|many years': 'has $1.participle'
    'i [am (working|living)] @nonVerb* during|since NUM years': 'have been $1'
    'i|we|they [am|are (living|working)] @nonVerb* all @possessive life|lives': 'have been $1'
  unlessSentenceHas: 'next|tomorrow'
  message: For something that began in the past and is still true, use the present perfect.
  example: I know her for ten years.
  corrected: I have known her for ten years.
  counterExample:
    - I am staying for two weeks.
    - We are waiting for more data.

- id: perfect-with-yet
  patternId: tenseChoice
  rewrites:
    '@baseFormSubject [did not (receive|hear|finish|decide|get|have|see)] @nonVerb* so far': 'have not $1.participle'
    '^ so far ,? i|we|they [(:base&VERB&!:participle&!@reportingVerb&!like&!love)]': 'have $1.participle'
    'first|second time that? i|we [am|are? (:base&VERB&!:past|:gerund)]': 'have $1.participle'
    'is the first|second|third|fourth time that? i|we [(:base&VERB&!:past&!have)]': 'have $1.participle'
    'i|we still [did not (receive|get|hear|finish|find)]': 'have not $1.participle'
    '@baseFormSubject [did not (receive|get|hear|finish|find)] @nonVerb* till|until now': 'have not $1.participle'
  unless:
    - '!this&!it _ the|my first|second|third time'
    - '^ the first|second time'
    - 'for the first time'
  message: For the time up to now, use the present perfect.
  example: This is the first time I present to the board.
  corrected: This is the first time I have presented to the board.
  counterExample: The first time I present, I will bring notes.

- id: present-after-time-word
  patternId: tenseChoice
  rewrites:
    'as soon as <subject> [will be]': be~
    'when|once|after|before|until|unless @baseFormSubject [will (:base&!be)]': '$1'
    'when|once|after|before|until|unless he|she|it [will (:base)]': '$1.thirdPerson'
    'as soon as @baseFormSubject [will (:base&!be)]': '$1'
    'as soon as he|she|it [will (:base)]': '$1.thirdPerson'
    'when|once|after|before|until|unless|as i [will be]': am
    'when|once|after|before|until|unless we|you|they [will be]': are
    'once|after|before|until|unless <singularSubject> [will (:base)]': '$1.thirdPerson'
    '^ when <singularSubject> [will (:base)]': '$1.thirdPerson'
    'as soon as <singularSubject> [will (:base)]': '$1.thirdPerson'
    'when|once|after|before|until|unless it|he|she [will be]': is
    'once|after|until|unless <singularSubject> [will be]': is
    'as soon as <singularSubject> [will be]': is
    'once|after|until|unless <pluralSubject> [will be]': are
    'once|after|before|until|unless <pluralSubject> [will (:base&!be)]': '$1'
    'by the time @baseFormSubject [will (:base&!be)]': '$1'
    'after|before|until|once the|@possessive|this NOUN? @event|@alwaysCountable [will (end|finish|start|begin|arrive)] $': '$1.thirdPerson'
  unless:
    - 'know~|ask~|tell~|wonder~|confirm~|sure|say~|decide~|idea|about|time|day|@timeNoun|,|see|check|clear|of me|us? when'
    - '!soon as i will'
    - 'advise~|explain~|indicate~|specify~|estimate~|on|and|or|understand~|clarify~|remind~|announce~ me|us? when'
    - 'tell~ you when'
    - 'look~ after <nounPhrase> will'
    - 'is|was when'
    - '<clauseStart> <subject> after <nounPhrase> will'
  message: After “when”, “until” or “as soon as”, English uses the present tense for the future.
  example: I will call you when I will arrive.
  corrected: I will call you when I arrive.
  counterExample:
    - Do you know when you will arrive?
    - Please advise when you will arrive.

- id: stative-continuous
  patternId: stativeVerb
  rewrites:
    '@baseFormSubject [am|are (@midAdverb?) (knowing|understanding|believing|wanting|needing|preferring|belonging|owning|agreeing|disagreeing|seeming)] !NOUN&!$|:name': '$1 $2.base'
    '@baseFormSubject [am|are not (knowing|understanding|believing|wanting|needing|agreeing|remembering)]': 'do not $1.base'
    '[is (knowing|believing|wanting|needing|preferring|belonging|owning|containing|consisting|seeming|depending)] !that&!how&!what&!when': '$1.thirdPerson'
    ':plural [are (belonging|containing|consisting)]': '$1.base'
    'i|we|they [am|are having] a|an|some|NUM ADJ* question~|doubt~|car|flat|laptop|brother~|sister~|years|degree|experience|idea~|children': have
    '<singularSubject> [is (including|meaning|requiring|involving|resembling)] @determiner|NUM|that': '$1.thirdPerson'
    '<pluralSubject> [are (depending|seeming|needing|wanting|preferring|knowing)]': '$1.base'
    'they|we|i [am|are not (containing|belonging|including|consisting|seeming|depending)]': 'do not $1.base'
    'it|this|he|she|NOUN&:singular [is not (containing|belonging|knowing|understanding|wanting|needing|seeming|depending)]': 'does not $1.base'
    'have|has [been (knowing|owning|belonging|understanding)]': '$1.participle'
  unless:
    - 'key|part|thing|point|challenge|trick|problem|secret|purpose|goal _? _? is'
    - 'he|she is depending'
  message: This verb describes a state, so it is not normally used in the continuous form.
  example: I am not understanding the second point.
  corrected: I do not understand the second point.
  counterExample: I am having lunch.

- id: habit-present-simple
  patternId: tenseChoice
  rewrites:
    '^ every day|morning|week|@weekday ,? i|we|they [am|are (:gerund)]': '$1.base'
    '^ i|we [am|are (usually|normally) (:gerund&VERB)]': '$1 $2.base'
  message: For a routine, use the present simple.
  example: Every morning I am checking the dashboard.
  corrected: Every morning I check the dashboard.
  counterExample: This morning I am checking the dashboard.

- id: reported-future
  patternId: tenseChoice
  rewrites:
    'by the time <subject> :past !,* , <subject> [has|have] already? :participle': had
    'by next|tomorrow _? , i|we [have] :participle': will have
  message: 'The verb should match the time after “by”: “had done” for the past, “will have done” for the future.'
  example: By the time we arrived, the meeting has ended.
  corrected: By the time we arrived, the meeting had ended.
  counterExample: By the time we arrive, the meeting will have ended.

- id: backshift-after-past
  patternId: tenseChoice
  rewrites:
    'asked me|us|him|her|them? if|whether i|we|he|she|they [can]': could
    'asked me|us|him|her|them? if|whether i|we|he|she|they [will]': would
    'said|told|promised me|us? that? he|she|they [will] !,* , but <subject> did|never': would
    'thought that? <subject> [will]': would
  unless:
    - 'have|has|had asked|thought'
    - 'the|a thought'
  message: After a past reporting verb, “can” usually becomes “could” and “will” becomes “would”.
  example: I thought the meeting will be shorter.
  corrected: I thought the meeting would be shorter.
  counterExample: I think the meeting will be shorter.

- id: past-perfect-for-earlier
  patternId: tenseChoice
  match:
    - '^ when|before <subject> :past !,* , <subject> [has|have] already :participle'
    - 'realized|discovered|noticed|found that? <subject> [has|have] :participle !,* before|earlier'
  suggestion: had
  rewrites:
    '^ when|by the? time? <subject> arrived|got !,* , <nounPhrase> [already] :participle&VERB': had already
  message: For something that was already complete at a past moment, use “had” and the past participle.
  example: When we arrived, the call has already started.
  corrected: When we arrived, the call had already started.
  counterExample: When we arrive, the call will have started.

- id: present-perfect-for-trends
  patternId: tenseChoice
  rewrites:
    '^ in|over recent|the last|past? few|NUM? years|months|decades ,? <singularSubject> [(increases|grows|changes|becomes|rises|improves|decreases)]': has $1.participle
    '^ in|over recent|the last|past? few|NUM? years|months|decades ,? <pluralSubject> [(increase|grow|change|become|rise|improve|decrease)]': have $1.participle
    '^ in recent years|months ,? there [is|was]': has been
    '^ in recent years|months ,? there [are|were]': have been
    '^ in|over|during|for the last|past few|NUM? @timeUnit ,? <nounPhrase> <prepositionalPhrase>? @midAdverb? [(:thirdPerson&VERB&!is&!has)]': has $1.participle
    '^ in|over|during|for the last|past few|NUM? @timeUnit ,? <nounPhrase> <prepositionalPhrase>? [is (:gerund)]': has been $1
    '^ in|over|during|for the last|past few|NUM? @timeUnit ,? <subject> <prepositionalPhrase>? [are|am (:gerund)]': have been $1
    '^ in|over|during|for the last|past few|NUM? @timeUnit ,? i|we|they|:plural [(:base&VERB&!:participle&!have)]': have $1.participle
    '^ in recent @timePlural ,? <nounPhrase> <prepositionalPhrase>? @midAdverb? [(:thirdPerson&VERB&!is&!has)]': has $1.participle
    '^ so|until|up far|now|to now? ,? <nounPhrase> [(:thirdPerson&VERB&!is&!has&!seems&!looks&!works)]': has $1.participle
    '^ <singularSubject> [(increases|grows|rises|falls|changes|improves|decreases)] ADV? over|in|during the last|past': has $1.participle
  unless: '^ in the last @timeUnit&:singular'
  message: For a change that reaches the present, use the present perfect.
  example: In recent years, the market grows.
  corrected: In recent years, the market has grown.
  counterExample: In recent years, demand has grown.

- id: went-with-past-time
  patternId: tenseChoice
  match: 'i|we|he|she|they [have|has been] to PROPN+ <pastTime>'
  suggestion: went
  unless:
    - 'since _'
  message: With a finished time such as “last year”, say “went to”, not “have been to”.
  example: I have been to London last year.
  corrected: I went to London last year.
  counterExample: I have been to London twice.

- id: past-after-opening-time
  patternId: tenseChoice
  match: '^ <pastTime> ,? i|we|he|she|they [have|has (:base&!:participle&:mostlyVerb)]'
  suggestion: '$1.past'
  rewrites:
    '^ tomorrow ,? i|we|he|she|they [(:past&VERB&!:base&!had&!:canBeNoun)] <verblessEnd>': 'will $1.base'
  message: With a finished time such as “yesterday”, use the past simple.
  example: Yesterday I have send the file.
  corrected: Yesterday I sent the file.
  counterExample: Today I have sent the file.
