- id: third-person-pronoun
  patternId: subjectVerbAgreement
  match:
    - 'he|she @midAdverb* [(@presentVerb)]'
    - '<clauseStart> it|this @midAdverb* [(@presentVerb&:mostlyVerb)] !@auxiliary&!VERB&!of|:participle|:gerund'
    - '<clauseStart> it @midAdverb* [(@presentVerb)]'
    - 'and|that|so|, it @midAdverb* [(@presentVerb&VERB|have|do)]'
    - '^ _? _? ,? @sentenceAdverb|addition it [(@presentVerb&VERB|have|do)]'
    - 'the|my second|first|last|other|next one @midAdverb? [(aim|show|need|have|use|seem|contain|allow|focus|do)]'
    - '^ who @midAdverb? [(@presentVerb&VERB&!:participle&!do&!have)] @determiner|@objectPronoun|to'
    - '^ that|this [(sound|look|seem|feel|work|make|depend|mean)] ADJ&:mostlyAdjective|like|sense|for|on|that !AUX&!VERB* $'
  suggestion: '$1.thirdPerson'
  unless:
    - '@modal|do~|to not? he|she|it|this _'
    - '<clauseStart> <subject> and|or|nor he|she _'
    - '@bareInfinitiveVerb that? he|she|it _'
    - 'he|she|it need|dare not'
    - 'smelt|spelt|spilt'
    - 'if|when|because|although this :canBeNoun :thirdPerson'
    - 'this :canBeNoun @midAdverb :thirdPerson'
  unlessSentenceHas: '<pastTime>'
  message: After “he”, “she” or “it”, a present-tense verb ends in -s.
  example: She always check the figures twice.
  corrected: She always checks the figures twice.
  counterExample:
    - Does she check the figures?
    - I suggest that he check the figures.
    - This work is important.
    - She need not worry.

- id: plural-pronoun-verb
  patternId: subjectVerbAgreement
  match:
    - 'i|we|they @midAdverb* [(:thirdPerson&!is)]'
    - '<clauseStart> you @midAdverb* [(:thirdPerson&!is&!:canBeNoun|has|does)]'
    - 'if|when|that|hope|because you [(:thirdPerson&VERB&!is)]'
    - '<clauseStart> you @midAdverb* [(:thirdPerson&!is&VERB)]'
    - 'i|we|they ADV [(:thirdPerson&!is&VERB)]'
    - 'before|after|until|once|as|where|so you [(:thirdPerson&!is&VERB)]'
  suggestion: '$1.base'
  unless: 'NOUN|PROPN i'
  message: After “I”, “you”, “we” or “they”, the verb has no -s.
  example: We has a date.
  corrected: We have a date.
  counterExample: What I want is a date.

- id: pronoun-with-be
  patternId: subjectVerbAgreement
  rewrites:
    'we|they @midAdverb? [is|am]': are
    'we|they @midAdverb? [was]': were
    '<clauseStart> you [is|am]': are
    '<clauseStart> you [was]': were
    '<clauseStart> he|she|it|this [are|am]': is
    '^ he|she|it|i [were]': was
    '<clauseStart> i [is|are]': am
    '<clauseStart> these|those [is]': are
    'when|if|because|although|^ you|we|they [be] ADJ|a|an|:gerund': are
    'because|when|but i [were]': was
  unless:
    - 'if _ be ADJ enough'
    - '^ this are|were @possessive|the|some ADJ* :plural'
  message: 'The form of “be” has to match its subject: I am, it is, they are; it was, they were.'
  example: They was late again.
  corrected: They were late again.
  counterExample: If it were cheaper, we would buy it.

- id: plural-subject
  patternId: subjectVerbAgreement
  rewrites:
    '<clauseStart> <pluralSubject> <prepositionalPhrase>* @midAdverb? [is]': are
    '<clauseStart> <pluralSubject> <prepositionalPhrase>* @midAdverb? [was]': were
    '<clauseStart> <pluralSubject> <prepositionalPhrase>* @midAdverb? [(has|does)]': '$1.base'
    '<clauseStart> <pluralSubject> @midAdverb? [(:thirdPerson&:mostlyVerb&!is)] !@auxiliary': '$1.base'
    '<clauseStart> <pluralSubject> <prepositionalPhrase>* @midAdverb? [(:thirdPerson&!is)] @determiner|@objectPronoun|to&PART': '$1.base'
    '<clauseStart> many|most|some|all|both|several of the|these|those|@possessive <modifiers> :plural&!@singularInS [is]': are
    'people|children|women|men @midAdverb? [(:thirdPerson&VERB&!is|has|does)]': '$1.base'
    '<clauseStart> <pluralSubject> who|that|which VERB|AUX !,&!AUX&!VERB&!SCONJ&!that&!who&!which&!CCONJ* [is]': are
    '<clauseStart> <pluralSubject> who|that|which VERB|AUX !,&!AUX&!VERB&!SCONJ&!that&!who&!which&!CCONJ* [(has|needs|tends)]': '$1.base'
    '^ <pluralSubject> that|which? @baseFormSubject have? :past|:participle me|us|you? <pastTime>? [is]': are
    '^ <pluralSubject> that|which? @baseFormSubject have? :past|:participle me|us|you? <pastTime>? [was]': were
    '^ both <nounPhrase> and <nounPhrase> [is]': are
    '^ both <nounPhrase> and <nounPhrase> [was]': were
    '^ both <nounPhrase> and <nounPhrase> [has]': have
    '^ @possessive|the @personNoun and @possessive|the? @personNoun|i [is|am]': are
    '^ @possessive|the @personNoun and @possessive|the? @personNoun|i [was]': were
    '^ @possessive|the @personNoun and @possessive|the? @personNoun|i [has]': have
    '<clauseStart> the police|criteria|phenomena [is]': are
    '<clauseStart> a number|lot|couple|few of? ADJ* NOUN? @pluralNoun [is]': are
    '<clauseStart> a number|lot|couple|few of? ADJ* NOUN? @pluralNoun [was]': were
    '<clauseStart> a number|lot|couple|few of? ADJ* NOUN? @pluralNoun [has]': have
    '<clauseStart> the|a majority|rest of the|@possessive? ADJ* NOUN&:plural [(:thirdPerson&!is&VERB|has)]': '$1.base'
    '<clauseStart> NUM percent|% of the|@possessive? ADJ* @pluralNoun [(has|does|:thirdPerson&!is&VERB)]': '$1.base'
    '<clauseStart> NUM percent|% of the|@possessive? ADJ* @pluralNoun [is]': are
    '<clauseStart> NUM percent|% of the|@possessive? ADJ* @pluralNoun [was]': were
    '<afterClause> <pluralSubject> @midAdverb? [was]': were
    '<afterClause> <pluralSubject> @midAdverb? [is]': are
    '<afterClause> <pluralSubject> @midAdverb? [(has|does|:thirdPerson&:mostlyVerb&!is)]': '$1.base'
    '<clauseStart> <pluralSubject> who|that|which do? not? VERB <clauseRest> @frequencyAdverb [(:thirdPerson&VERB&!is)]': '$1.base'
    '^ @personNoun|PROPN and i [has]': have
    'reason why <pluralSubject> [(:thirdPerson&!is)] is|was': '$1.base'
    '<clauseStart> both|many|several|few of them|us|these|those [is]': are
    '<clauseStart> both|many|several|few|most|some of them|us|these|those [(has|does|:thirdPerson&VERB&!is)]': '$1.base'
    '<clauseStart> most|many|some|all|several of the|@possessive ADJ* @pluralNoun [(has|does|:thirdPerson&:mostlyVerb&!is)]': '$1.base'
    '^ <pluralSubject> who|that VERB <clauseRest> [has] NOUN|DET|ADJ': have
    '<clauseStart> the|these|many|most|some|all|@possessive? ADJ* people|children <prepositionalPhrase>* @midAdverb? [(has|does|:thirdPerson&VERB&!is)]': '$1.base'
    '<clauseStart> the|these|many|most|some|all|@possessive? ADJ* people|children <prepositionalPhrase>* @midAdverb? [is]': are
    'how|why <pluralSubject> [(:thirdPerson&VERB&!is)] $|,': '$1.base'
    '<clauseStart> most|many|some|all|several of the|@possessive ADJ* @pluralNoun <prepositionalPhrase>? [was]': were
    '<clauseStart> the? half|most|majority|all of them|us|people [(:thirdPerson&VERB&!is|has|does)]': '$1.base'
    '^ <pluralSubject> now|today [(:thirdPerson&VERB&!is)]': '$1.base'
  unless:
    - '^ :gerund'
    - 'ADP|:gerund|to @determiner? ADJ* people|children|women|men'
    - 'NUM dollars|euros|pounds|miles|kilometers'
    - 'how many'
    - 'how|what|why|whether <pluralSubject> <prepositionalPhrase>+'
    - 'quarters|thirds|fifths|lots|loads|tons of'
    - 'ADP|NUM NOUN|ADJ|PROPN* people|children|women|men'
    - '^ windows|teams|payments|operations|accounts|communications|maps|docs|sheets is|has|was'
    - 'that|because :gerund&VERB'
    - 'reading|watching <nounPhrase> and <nounPhrase> is'
    - '^ how|why|where the|@possessive NOUN :thirdPerson is|was'
  message: The subject is plural, so the verb needs its plural form.
  example: The results of the survey is clear.
  corrected: The results of the survey are clear.
  counterExample:
    - The list of results is long.
    - Managing people is hard.
    - Teams is slow today.
    - How the system works is unclear.

- id: singular-subject
  patternId: subjectVerbAgreement
  rewrites:
    '<clauseStart> <singularSubject> <prepositionalPhrase>* @midAdverb? [are]': is
    '^ <singularSubject> <prepositionalPhrase>* @midAdverb? [were]': was
    '<clauseStart> <singularSubject> <prepositionalPhrase>* @midAdverb? [(have|do)]': '$1.thirdPerson'
    '<clauseStart> <singularSubject> @midAdverb? [(:base&!:past&!:participle&:mostlyVerb&!be&!like&!@modal)] @determiner|@objectPronoun|to|ADJ|ADV|@preposition&!of|:gerund': '$1.thirdPerson'
    '<clauseStart> <singularSubject> @midAdverb? [(:base&!:past&!be&!like&!@modal&VERB)] a|an|the|@possessive|me|us|him|them|that': '$1.thirdPerson'
    '<clauseStart> <singularSubject> <prepositionalPhrase>+ @midAdverb? [(:base&!:past&!:canBeNoun&VERB&!@modal)]': '$1.thirdPerson'
    '<clauseStart> <singularSubject> <prepositionalPhrase>* @midAdverb? [(depend|consist|seem|contain|include|require|suggest|indicate|belong|provide|allow|show|need|mean|affect|explain|describe)] on|of|to|that|@determiner|@objectPronoun|NUM|several|many|more': '$1.thirdPerson'
    '<clauseStart> ADJ+ @uncountable [(have|do)]': '$1.thirdPerson'
    '<clauseStart> ADJ+ @uncountable [are]': is
    '<clauseStart> ADJ* @uncountable [(show|suggest|indicate|confirm|reveal|support)] that|@determiner': '$1.thirdPerson'
    '^ table|figure|chapter|section|appendix NUM [(show|present|summarize|illustrate|describe|list|compare|give)]': '$1.thirdPerson'
    '<clauseStart> <singularSubject> @midAdverb? [(reveal|examine|explore|investigate|discuss|argue|present|aim|focus|demonstrate|confirm|highlight|offer|cover)] NUM|@determiner|that|to|on|how|whether|several': '$1.thirdPerson'
    '<clauseStart> the|this|our company|government|department|organization [(have)] VERB its': has
    '<clauseStart> a|the ADJ* set|list of <nounPhrase> [were]': was
    '^ @possessive|this company|app|product|tool|system|software|platform [(provide|offer|allow|help|support|let|give)] !of&!AUX&!VERB&!$&!,': '$1.thirdPerson'
    '<clauseStart> history|experience|research|technology|education|knowledge|life|advertising|society|science [(tell|teach|show|give|make|help|allow|bring)] @personObject|people': '$1.thirdPerson'
    'when|if|after|once the? user|customer|client [(click|open|try|select|enter|press|submit|log|want)] !of&!AUX&!NOUN': '$1.thirdPerson'
    '<afterClause> <singularSubject> @midAdverb? [are]': is
    '<clauseStart> <singularSubject> @midAdverb? [(@presentVerb&VERB&!like)] more|less|NUM|many|some|several|much|people|to&PART|about|how|ADV&:lowercase&!@midAdverb': '$1.thirdPerson'
    '<afterClause> <singularSubject> @midAdverb? [(@presentVerb&VERB&!like|have|do)] @determiner|@objectPronoun|to|not|more|:participle': '$1.thirdPerson'
    '<clauseStart> the government|company [(need|want|have)] to': '$1.thirdPerson'
    '<clauseStart> @indefinitePronoun ADJ [(@presentVerb&VERB)]': '$1.thirdPerson'
    '<clauseStart> <singularSubject> @midAdverb? [(become)] ADJ|more|very|a|an': '$1.thirdPerson'
    'worried|afraid|sure|hope|think that <singularSubject> [(@presentVerb&VERB&!like)] it|@determiner|@personObject': '$1.thirdPerson'
    '<clauseStart> the|this study|paper|article|report|research|lecture|passage|author|professor @midAdverb? [(@presentVerb&VERB&!like)] !AUX&!of': '$1.thirdPerson'
    '<clauseStart> <singularSubject> @midAdverb? [(help|need|want|try|tend|seem|focus|lead|depend|lose|make|give|take|get)] to|on|all|no|them|people': '$1.thirdPerson'
    'as|like the|this ADJ? lecturer|professor|author|passage|article|report|study|chart|table|graph [(say|suggest|show|state|explain|mention|indicate)] ,|$|@subjectPronoun': '$1.thirdPerson'
    '<clauseStart> <singularSubject> @midAdverb? [(:base&!:past&!:canBeNoun&!:canBeAdjective&VERB&!@modal&!be)]': '$1.thirdPerson'
    'told|said|heard|thought|knew me|us? that? <singularSubject> [were]': was
    '<openingSingular> <prepositionalPhrase>? @midAdverb? [are]': is
    '<openingSingular> <prepositionalPhrase>? @midAdverb? [were]': was
    '^ ADJ? NOUN&:singular&:mostlyNoun&!@collective&!@personNoun&!@countable&!:gerund @midAdverb? [are]': is
    '^ @weekday [are]': is
    '^ a lot of ADJ? @massNoun [(are)]': is
    '^ lots|a? lot? of ADJ? @massNoun [(go|happen|come|depend)]': '$1.thirdPerson'
    '^ every|each ADJ? NOUN&:singular [(@presentVerb&VERB)] @determiner|to|@objectPronoun': '$1.thirdPerson'
    '^ it all [(@presentVerb&VERB)]': '$1.thirdPerson'
  unless:
    - '@bareInfinitiveVerb that'
    - 'how|why|where|when <singularSubject> do|are <subject>'
    - 'a lot|number|few|couple'
    - 'bacteria|criteria|phenomena|alumni|fungi|algae|memoranda|media|personnel'
    - 'people eat|use|buy|need|have|do'
    - ':mostlyNoun use ADP _+ is|was'
    - 'need that <subject> VERB AUX'
    - 'NOUN offer|need|report|request to <nounPhrase> AUX'
    - 'how much|many _ do'
    - 'that <singularSubject> :base _* _? is|was|be'
    - 'how much|many _ do _'
    - 'the|this NOUN :canBeNoun&!AUX :past|:thirdPerson&VERB|AUX&!be'
    - 'more or less'
  unlessSentenceHas: '<pastTime>'
  message: The subject is singular, so the verb needs its singular form.
  example: The quality of the photos are poor.
  corrected: The quality of the photos is poor.
  counterExample:
    - A number of photos are missing.
    - The team are working late.
    - The bacteria of this cheese were harmless.

- id: number-of-subject
  patternId: subjectVerbAgreement
  rewrites:
    '<clauseStart> the number|percentage|amount of <nounPhrase> <prepositionalPhrase>? [are]': is
    '<clauseStart> the number|amount of <nounPhrase> <prepositionalPhrase>? [have]': has
    '<clauseStart> the number|amount of <nounPhrase> <prepositionalPhrase>? [were]': was
    '<clauseStart> one|each of <object> [are]': is
    '<clauseStart> one|each of <object> [were]': was
    '<clauseStart> one|each of <object> [(have|do|:base&!:past&!:canBeNoun&VERB)]': '$1.thirdPerson'
    '^ <opener> the number|amount of <nounPhrase> [have]': 'has'
    '@timePlural the number of <nounPhrase> [have] :participle': 'has'
  unless:
    - 'people|they|we|you have is|was'
  message: The subject is the singular word before “of”, so the verb is singular too.
  example: The number of complaints have fallen.
  corrected: The number of complaints has fallen.
  counterExample: A number of complaints have arrived.

- id: everyone-singular
  patternId: subjectVerbAgreement
  rewrites:
    '<clauseStart> @indefinitePronoun else? <prepositionalPhrase>? @midAdverb? [(@presentVerb&VERB|have|do)]': '$1.thirdPerson'
    'everyone|everybody|nobody|everything [are]': is
    'everyone|everybody|nobody|everything [were]': was
    '<afterClause> nobody|everyone|everybody|someone @midAdverb? [(@presentVerb&VERB)]': '$1.thirdPerson'
    'and nobody [(know|want|care|need|like|understand)]': '$1.thirdPerson'
  unless:
    - 'if everyone|everybody|nobody|everything were'
    - 'and everyone|everybody|everything'
  message: Words such as “everyone” and “nobody” take a singular verb.
  example: Everyone know the deadline.
  corrected: Everyone knows the deadline.
  counterExample: Does everyone know the deadline?

- id: gerund-subject
  patternId: subjectVerbAgreement
  rewrites:
    '^ :gerund&VERB&!following&!remaining&!existing&!missing&!using @determiner <nounPhrase> [are]': is
    '^ learning|having|using|getting|taking|making|doing|studying <nounPhrase> [(help|make|give|allow|require|take|mean|improve)] @objectPronoun|@determiner': '$1.thirdPerson'
    '^ working|living|studying|traveling|travelling|learning|using|having|being|getting|taking|making|spending ADP? <nounPhrase>? ADV? [(have|help|make|give|allow|require|mean|offer)] @objectPronoun|@determiner|many|several|to': '$1.thirdPerson'
    '^ reading|learning|using|having|managing|hiring|reducing|improving|investing|watching|playing ADJ* NOUN&:plural [(improve|help|require|take|make|give)] @objectPronoun|@determiner|time': '$1.thirdPerson'
    '<clauseStart> smoking|advertising|traveling|travelling|reading|exercising|teaching|learning [(cause|help|make|give|improve|lead|affect|reduce|increase|take)] !of&!AUX': '$1.thirdPerson'
    '^ <opener> , living|working|studying|traveling|travelling ADP <nounPhrase> [(have)]': has
  unless:
    - '^ NOUN NOUN'
    - 'that|which|who are|were'
  message: An -ing phrase names one activity, so its verb is singular.
  example: Learning new languages help you at work.
  corrected: Learning new languages helps you at work.
  counterExample: Rising prices are a problem.

- id: uncountable-subject
  patternId: subjectVerbAgreement
  rewrites:
    '^ the? news|information|advice|feedback|equipment|research|economics|mathematics|physics !AUX&!,&!and* [are]': is
    '^ the? news|information|advice|feedback|equipment|research !AUX&!,&!and* [were]': was
    '^ all|some|most|this of? the? information|advice|feedback|equipment|software|evidence [are]': 'is'
  unless:
    - '^ NOUN NOUN'
    - 'that|which|who are|were'
    - '^ the? news|information|advice|feedback|equipment|research :plural|NOUN'
  message: This noun is uncountable, so its verb is singular.
  example: The news are good.
  corrected: The news is good.
  counterExample: The research teams are ready.
