- id: comma-after-linking-word
  patternId: missingComma
  match:
    - '^ [(@sentenceAdverb)] @subjectPronoun|there|@determiner|if|when|in|many|most|people|please|@indefinitePronoun|as|for|by|with|NOUN&:plural'
    - '^ [(first|second|third)] @subjectPronoun|there|the|let'
    - '^ for [(example|instance)] !PUNCT&!$'
    - '^ in [(addition|conclusion|fact|general|summary|short|contrast|particular|reality|brief)] @subjectPronoun|there|@determiner|if|when|many|most|people|NOUN&:plural'
    - '^ in my [(opinion|view|experience|case)] !PUNCT&!$&!of&!as&!with'
    - '^ on the other|one [(hand)] !PUNCT&!$'
    - '^ on the [(contrary|whole)] @subjectPronoun|there|@determiner'
    - '^ as a [(result|consequence)] !PUNCT&!$&!of'
    - '^ first of [(all)] !PUNCT&!$'
    - '^ all in [(all)] !PUNCT&!$'
    - '^ to sum [(up)] @subjectPronoun|there'
    - '^ to [(conclude|summarize)] @subjectPronoun|there'
    - '^ to be [(honest|fair|clear)] @subjectPronoun|there|the'
    - '^ in other [(words)] !PUNCT&!$'
    - '^ of [(course)] @subjectPronoun|there|@determiner'
    - '^ by the [(way)] @subjectPronoun|there|@determiner|AUX'
    - '^ from my point of [(view)] !PUNCT&!$'
    - '^ for this|these|that [(reason~)] @subjectPronoun|there|@determiner|people|many'
    - '^ in this|that [(case|way|situation)] @subjectPronoun|there|@determiner|people'
    - '^ last but not [(least)] !PUNCT&!$'
    - '^ at the same [(time)] @subjectPronoun|there|the'
    - '^ [(yes|no|well)] i|we|it|you AUX|VERB'
    - '^ [(however|therefore|moreover|furthermore|nevertheless|consequently|unfortunately|secondly|firstly|thirdly)] NOUN|PROPN|@indefinitePronoun|even|not|after|during|on|at|from|because|although|while|to|since'
    - '^ in [(addition|conclusion)] NOUN|ADJ|PROPN'
    - '^ [(yes|no)] that|this|there is'
    - '^ [(thus|hence|nowadays|finally|besides|meanwhile|fortunately)] even|although|while|because|after|people|more'
    - '^ what is [(more)] @subjectPronoun|there|the'
    - '^ that is to [(say)] @subjectPronoun|there|the'
    - '^ thus|so|and|but|therefore ,? in my [(opinion|view)] @subjectPronoun|there|@determiner'
  suggestion: '$1,'
  unless:
    - 'however many|you|we|they|i|he|she _ _? _? _? ,'
    - 'besides|overall @determiner|NOUN|:gerund'
    - 'also|finally|actually|generally|similarly in|for|by|with|as'
    - '^ hence the'
    - '^ unfortunately|fortunately|luckily|sadly for'
    - '^ otherwise @subjectPronoun @modal'
  message: Put a comma after a linking word or phrase that opens a sentence.
  example: However the costs are higher.
  corrected: However, the costs are higher.
  counterExample:
    - However hard we try, the costs rise.
    - Hence the delay.

- id: comma-after-opening-clause
  patternId: missingComma
  match:
    - '<sentenceLeadIn> <clauseOpener> <subject> @midAdverb? AUX|VERB <clauseRest> [(NOUN|PROPN|ADJ|ADV|VERB&:participle|VERB&:gerund|it|them|me|us|him|NUM|this|@indefinitePronoun)] i|we|he|she|they|please|there&PRON @midAdverb? AUX|VERB'
    - '<sentenceLeadIn> <clauseOpener> <subject> @midAdverb? AUX|VERB <clauseRest> [(NOUN|PROPN|ADJ|ADV|them|me|us|him|@indefinitePronoun)] you|it @modal|@finiteBe|have~|do~|need~'
    - '<sentenceLeadIn> <clauseOpener> <subject> @modal|have~? [(VERB)] i|we|he|she|they|please AUX|VERB'
    - '^ <clauseOpener> <subject> AUX|VERB <clauseRest> [(NOUN&!@personNoun|ADJ|ADV)] the|@possessive ADJ* NOUN+ <prepositionalPhrase>? @modal|@finiteBe'
    - '^ <clauseOpener> <subject> AUX|VERB <clauseRest> [(NOUN|ADJ)] then <subject> AUX|VERB'
    - '<sentenceLeadIn> if|when|although|because|while|once <subject> @midAdverb? AUX|VERB <clauseRest> [(NOUN|ADJ|PROPN)] it|you :thirdPerson&VERB|@presentVerb&VERB'
    - '<sentenceLeadIn> if|when|although <subject> AUX|VERB <clauseRest> [(NOUN&!@personNoun|ADJ)] the|@possessive ADJ* NOUN :thirdPerson&:mostlyVerb'
    - '<sentenceLeadIn> if|when <subject> @midAdverb? AUX|VERB <clauseRest> and|or DET? ADJ? [(NOUN)] i|we|he|she|they|it @modal'
    - '<sentenceLeadIn> if|when|although <subject> @midAdverb? AUX|VERB <clauseRest> [(NOUN&!@personNoun|ADJ)] people|students|everyone|nobody @modal|@finiteBe'
    - '<sentenceLeadIn> if|when|although|though|because|while|as|since|once <subject> @midAdverb? AUX|VERB <clauseRest> [(NOUN&!@personNoun&!@timeNoun|ADJ|it|them)] @possessive|the|this|these ADJ* NOUN+ @midAdverb? @modal|has|have|:thirdPerson&VERB|:past&VERB&!:participle'
    - '<sentenceLeadIn> if|when <subject> @midAdverb? AUX|VERB <clauseRest> [(NOUN|ADJ|it|them)] do not :base'
    - '^ if [(necessary|possible|so|not|needed)] @subjectPronoun|please AUX|VERB'
    - '^ the more|:comparative <clauseRest> @subjectPronoun AUX? [(VERB|AUX)] the more|less|:comparative'
    - '<sentenceLeadIn> if|when|although|because|while|as|since|once <subject> @midAdverb? AUX|VERB <clauseRest> to :base <clauseRest> [(NOUN|ADJ|it|them)] the|@possessive ADJ* NOUN+ <prepositionalPhrase>? @modal'
    - '<sentenceLeadIn> if|when|although|while <subject> @midAdverb? AUX|VERB <clauseRest> and|or <clauseRest> [(NOUN|ADJ|it|them)] i|we|he|she|they|you @midAdverb? AUX'
    - '<sentenceLeadIn> if|when <subject> @midAdverb? AUX|VERB <clauseRest> [(NOUN|ADJ|ADV|it|them)] you|it @midAdverb|just|probably @presentVerb&VERB|:thirdPerson&VERB|AUX'
    - '<sentenceLeadIn> if|when|although|though <subject> @finiteBe|do~|have~|@modal not? [(ADJ|not|VERB)] you|it|there @modal|@finiteBe'
  suggestion: '$1,'
  unless:
    - '@reportingVerb|sure|wish~|thing~|way|time|reason|what|everything|something|all|how|then|where|moment|day i|we|he|she|they|you|it|there'
    - '!^&!,&!so&!but&!and&!example&!instance&!@sentenceAdverb so|when|because @subjectPronoun|there'
    - '^ if|when|because|although !,+ <upToComma> , <subject> AUX|VERB'
    - '^ when|while AUX'
    - 'how|what|why|where the|@possessive'
    - ':comparative then the|@possessive'
    - '@possessive own _ these|this|the'
    - 'all the _ this|these|the'
    - '!^ @whWord&!when i|we|he|she|they|you|it'
  message: Put a comma after an opening clause with “if”, “when” or “although”.
  example: When we arrived at the office we called the client.
  corrected: When we arrived at the office, we called the client.
  counterExample:
    - If you think we should wait, tell me.
    - If you like the plan we made, we can start.

- id: comma-after-opening-phrase
  patternId: missingComma
  match:
    - '^ in order to :base <clauseRest> [(NOUN|ADJ|ADV|it|them)] @personSubject AUX|VERB'
    - '^ to :base&VERB <clauseRest> [(NOUN|ADJ|this|it|that)] @baseFormSubject @modal|need|have'
    - '^ after|before|by|despite|without|while|when :gerund <clauseRest> [(NOUN|PROPN|ADJ|ADV|it|them|this|that)] @personSubject AUX|VERB'
    - '^ according|due|thanks to @determiner? ADJ* NOUN|PROPN* [(NOUN|PROPN|this)] @subjectPronoun|there|the'
    - '^ because of @determiner? ADJ* NOUN* [(NOUN|this|that)] @subjectPronoun|there'
    - '^ based on @determiner? ADJ* NOUN* [(NOUN|this|that)] @subjectPronoun'
    - '^ despite|as|regarding|unlike @determiner ADJ* NOUN* [(NOUN)] i|we|he|she|they AUX|VERB'
    - '^ as [(discussed|mentioned|requested|agreed|promised|expected)] @subjectPronoun|please|the'
    - '^ as mentioned|stated|shown|discussed [(above|earlier|before|below)] @subjectPronoun|please|the'
    - '<sentenceLeadIn> in order to :base <clauseRest> [(NOUN|ADJ)] there|it|the|people|many NOUN* AUX'
    - '<sentenceLeadIn> by|after|before|while|when|without :gerund <clauseRest> [(NOUN|this|that|it)] it|there @modal|is|are'
    - '<sentenceLeadIn> as mentioned|stated|shown|discussed|said [(above|earlier|before)] @subjectPronoun|there'
  suggestion: '$1,'
  unless: 'thing~|way|time|reason @personSubject'
  unlessSentenceHas: ','
  message: Put a comma after a long opening phrase, before the main clause.
  example: After reading your report I have two questions.
  corrected: After reading your report, I have two questions.
  counterExample: After lunch I have two calls.

- id: comma-before-but
  patternId: missingComma
  match:
    - '^ <longClause> [(NOUN|ADJ|ADV|VERB|PROPN|it|them)] but i|we|he|she|they|it|you|there @midAdverb? AUX|VERB'
    - '^ !,&!SCONJ+ <upToComma> [(NOUN|ADJ|PROPN)] so i|we|he|she|they|it @finiteBe|have~|do~|:past&!could&!would|need'
  suggestion: '$1,'
  unless:
    - '^ _? _? _? _? but|so'
    - 'sorry but'
  message: When “but” or “so” joins two full clauses, a comma before it helps the reader.
  example: We tested the new version on all of our older office laptops yesterday but it still crashes.
  corrected: We tested the new version on all of our older office laptops yesterday, but it still crashes.
  counterExample: It is small but it works.

- id: comma-splice
  patternId: commaSplice
  rewrites:
    '^ <subject> AUX|VERB !,&!SCONJ+ !,&!SCONJ* [, (however|therefore|moreover|nevertheless|furthermore|otherwise|consequently) ,?] @subjectPronoun|there|the|this': '; $1,'
    '^ <subject> AUX|VERB !,&!SCONJ+ !,&!SCONJ* [(NOUN|ADJ) (however|therefore)] @subjectPronoun AUX|VERB': '$1; $2,'
  unless:
    - 'however , the|this _* ,'
    - '@reportingVerb , however|therefore'
    - 'is|was , however'
  message: “However” and “therefore” cannot join two sentences with a comma. Use a semicolon or a full stop.
  example: The plan is good, however it costs too much.
  corrected: The plan is good; however, it costs too much.
  counterExample: The plan, however, costs too much.

- id: comma-before-that
  patternId: extraComma
  match:
    - '@subjectPronoun @midAdverb? think~|believe~|know~|hope~|say~|feel~|mean~|agree~|understand~|notice~|realize~ [,] that <subject> AUX|VERB'
    - 'sure|clear|important|fact|means|shows|note|confirm [,] that <subject> AUX|VERB'
    - 'let me|us know [,] if|whether|when|what'
    - 'not know|sure [,] if|whether|why|how|what|when|where'
    - 'tell|ask me|us|you [,] if|whether|that'
    - '^ please [,] :base'
    - '^ although|because [,] <subject> AUX|VERB'
    - 'such as [,] NOUN|ADJ|DET'
    - '^ people|those|everyone|anyone [,] who'
    - 'everything|something|anything|thing~ [,] that|what @subjectPronoun'
    - 'i|we think|hope|believe|guess [,] @subjectPronoun|this|there AUX|VERB'
    - 'to know|ask|discuss|understand [,] if|whether|what|when|why|how|where'
    - 'such as [:] _'
    - 'so ADJ|ADV [,] that @subjectPronoun'
    - ':comparative|more|less ADJ|NOUN? [,] than'
    - '^ dear [,] :name'
  suggestion: ''
  unless:
    - ', _? _? _? ,'
    - 'in fact ,'
    - ', i|we think|hope|believe|guess ,'
    - 'AUX|VERB|NOUN i|we think|hope|believe|guess ,'
    - ', if|when !,+ ,'
  message: English uses no comma here.
  example: I think, that we should wait.
  corrected: I think that we should wait.
  counterExample: The plan, I think, is fine.

- id: comma-after-greeting
  patternId: missingComma
  match: '^ thank [(you)] :name $'
  suggestion: '$1,'
  message: Put a comma before the name of the person you are speaking to.
  example: Thank you Maria.
  corrected: Thank you, Maria.
  counterExample: Thank you for coming.

- id: comma-after-opening-prepositional-phrase
  patternId: missingComma
  match:
    - '^ so|but|and? in|at|on|for|during|with|from|by|without|after|throughout|over @determiner ADJ* NOUN* <prepositionalPhrase>? ADP? @determiner? ADJ|NOUN+ [(NOUN|PROPN)] i|we|he|she|they|you|there&PRON|it AUX|VERB'
    - "^ in|during @determiner|today 's? ADJ* [(world|society|lecture|passage|essay|report|study|situation|end|meantime|future|past)] @subjectPronoun|there|the|people"
    - '^ as far as i am [(concerned)] !PUNCT&!$'
    - '^ as we|you all? can? [(know|see)] @subjectPronoun|there|the'
    - '^ to my [(surprise|knowledge|mind)] !PUNCT&!$'
    - '^ in simple [(words|terms)] !PUNCT&!$'
    - '^ [(eventually|ultimately|initially|typically|clearly|frankly|naturally|accordingly|alternatively|specifically|importantly|ideally|recently|currently)] @subjectPronoun|there|the|some|many|most|people'
    - '^ in the case of <nounPhrase>? [(NOUN|PROPN)] the|@subjectPronoun|there'
    - '^ in a|an ADJ|NOUN [(NOUN)] the ADJ? NOUN AUX'
    - '^ from my own|personal? [(experience|perspective)] @subjectPronoun|there|the|when'
    - '^ in this [(case|way)] NOUN&:mostlyNoun AUX|VERB'
    - '^ in the case of ADJ [(NOUN)] the|@subjectPronoun|there'
  suggestion: '$1,'
  unless:
    - 'thing~|way|time|reason|moment|day @personSubject'
    - '^ ADP !,+ <upToComma> , <subject> AUX|VERB'
  message: A comma after the opening phrase shows where the main clause starts.
  example: In this report we compare three options.
  corrected: In this report, we compare three options.
  counterExample: In the report we sent, there are three options.

- id: comma-before-which
  patternId: missingComma
  match:
    - '[(NOUN|PROPN|ADJ|ADV|down)] which means|meant that|we|i|you|they|it|the|there'
    - '[(NOUN|ADJ|ADV)] which is why'
    - '[(NOUN|ADJ)] which makes|made it|me|us|them ADJ|ADV'
    - '[(NOUN&:lowercase|ADJ)] especially in|for|when|if|with|during|at'
    - '[(NOUN&:lowercase|ADJ)] whereas'
    - 'in|to|from|visit~|called|at|was|is [(PROPN)] which is|was|has'
    - '[(NOUN)] which was|is a|an very? ADJ surprise|shame|pity|mistake|problem|pleasure'
    - '@possessive [(father|mother|wife|husband)] who'
  suggestion: '$1,'
  unless:
    - 'a|an ADJ* NOUN which makes|made'
    - 'AUX ADV? ADJ especially'
    - 'the|a|an ADJ|NOUN|PROPN* ADP PROPN which'
  message: This part only adds a comment, so put a comma before it.
  example: The server was down which means that we lost orders.
  corrected: The server was down, which means that we lost orders.
  counterExample: We need a tool which makes it easy.

- id: commas-around-linking-word
  patternId: missingComma
  rewrites:
    '^ <nounPhrase> [(however)] AUX|VERB': ', $1,'
    'NOUN|ADJ [(for example|instance)] $': ', $1'
    'NOUN|ADJ [(for example|instance)] the|a|an|@subjectPronoun|if|when|in': ', $1,'
    ', [(for example|instance)] @subjectPronoun|if|when': '$1,'
  message: Put commas around “however” or “for example” inside a sentence.
  example: The new plan however is cheaper.
  corrected: The new plan, however, is cheaper.
  counterExample: The new plan, however, is cheaper.

- id: comma-between-subject-and-verb
  patternId: extraComma
  match:
    - '^ the|@possessive|this|these|all ADJ* NOUN+ <prepositionalPhrase>* [,] @finiteBe|@modal|has|have !@subjectPronoun'
    - '^ the|@possessive|this|these|all|ADJ? ADJ* NOUN+ who|that !,+ !,* [,] @finiteBe|@modal|has|have !@subjectPronoun'
  suggestion: ''
  message: Do not put a comma between a subject and its verb.
  example: The results of the survey, are attached.
  corrected: The results of the survey are attached.
  counterExample: The results, as expected, are good.

- id: joined-sentences
  patternId: commaSplice
  match:
    - '^ i|we|it|this|he|she|they AUX|VERB !,&!SCONJ&!CCONJ&!@whWord&!@reportingVerb&!not+ !,&!SCONJ&!CCONJ&!@whWord&!@reportingVerb* [, (i|we|it|he|she|they|this&PRON)] AUX|VERB&!@reportingVerb&!guess&!suppose&!promise&!add~&!write~&!explain~&!tell~ !,&!CCONJ+ !,&!CCONJ* $'
    - '^ the|@possessive|this|these|many|some|most ADJ* NOUN+ <prepositionalPhrase>? AUX|VERB&!@reportingVerb&!:participle&!:gerund !,&!SCONJ&!CCONJ&!@whWord&!@reportingVerb&!not+ !,&!SCONJ&!CCONJ&!@whWord&!@reportingVerb* [, (i|we|it|he|she|they|this&PRON|there)] @midAdverb? AUX|VERB&!@reportingVerb&!guess&!suppose&!add~&!write~&!explain~&!tell~&!warn~ !,&!CCONJ+ !,&!CCONJ* $'
    - '^ <subject> AUX|VERB !,&!SCONJ+ !,&!SCONJ* [, (that)] is why'
  suggestion: '. $1.capitalized'
  unless:
    - '^ i|we know|think|mean|admit|guess'
    - 'sorry|afraid ,'
    - ';|so'
    - 'tell~ @personObject ,'
    - 'thing|truth|point|fact|problem|question|reason is ,'
  unlessSentenceHas: '"|“|”|?'
  message: A comma alone cannot join two full sentences. Use a full stop, or add a linking word.
  example: We tested the new version, it works well.
  corrected: We tested the new version. It works well.
  counterExample: When we tested the new version, it worked well.

- id: sentence-after-for-example
  patternId: commaSplice
  match: '^ <subject> AUX|VERB <upToComma> [, for example ,?] i|we|he|she|they|you|it AUX|VERB'
  suggestion: '. For example,'
  unless:
    - '^ ADP|:gerund|ADV|to|if|when _* _* , for'
  message: “For example” starts a new sentence here, so a comma alone cannot join it.
  example: There are many benefits, for example we save time.
  corrected: There are many benefits. For example, we save time.
  counterExample: In Spain, for example, we eat late.

- id: apology-and-reason
  patternId: commaSplice
  match: '^ <opener>? ,? i|we will|can not !,&!SCONJ&!CCONJ+ !,&!SCONJ&!CCONJ* [,] i|we have|am|are !,+ $'
  suggestion: because
  unless:
    - 'am|are afraid|sorry|sure'
    - 'have to say|admit'
  message: A comma alone cannot join two full sentences. “Because” shows how they connect.
  example: I cannot come on Monday, I have an exam.
  corrected: I cannot come on Monday because I have an exam.
  counterExample: I cannot come, I am afraid.
