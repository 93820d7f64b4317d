- id: comma-after-linking-word
  patternId: missingComma
  match:
    - '^ [(however|therefore|moreover|furthermore|nevertheless|nonetheless|consequently|meanwhile|additionally|firstly|secondly|thirdly|lastly|finally|unfortunately|fortunately|actually|besides|otherwise|similarly|likewise|personally|honestly|obviously|hopefully|basically|overall|also|nowadays|anyway|luckily|sadly|surprisingly|interestingly|generally|indeed|instead|thus|hence)] @subjectPronoun|there|@determiner|if|when|in|many|most|people|please|@indefinitePronoun|as|for|by|with|NOUN&:plural'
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
    - '^ [(yes|no|well|sure|sorry)] i|we|it|you'
  suggestion: '$1,'
  unless:
    - 'however many|you|we|they|i|he|she _ _? _? _? ,'
    - 'besides|overall @determiner|NOUN|:gerund'
    - 'also|finally|actually|generally|similarly in|for|by|with|as'
    - 'sorry i|we|you|it'
  message: Put a comma after a linking word or phrase that opens a sentence.
  example: However the costs are higher.
  corrected: However, the costs are higher.
  counterExample: However hard we try, the costs rise.

- id: comma-after-opening-clause
  patternId: missingComma
  match:
    - '^ and|but|so? <clauseOpener> <subject> @midAdverb? AUX|VERB <clauseRest> [(NOUN|PROPN|ADJ|ADV|VERB&:participle|VERB&:gerund|it|them|me|us|him|NUM|this|@indefinitePronoun)] i|we|he|she|they|please|there&PRON @midAdverb? AUX|VERB'
    - '^ and|but|so? <clauseOpener> <subject> @midAdverb? AUX|VERB <clauseRest> [(NOUN|PROPN|ADJ|ADV|them|me|us|him|@indefinitePronoun)] you|it @modal|@finiteBe|have~|do~|need~'
    - '^ <clauseOpener> <subject> @modal|have~? [(VERB)] i|we|he|she|they|please AUX|VERB'
    - '^ <clauseOpener> <subject> AUX|VERB <clauseRest> [(NOUN&!@personNoun|ADJ|ADV)] the|@possessive ADJ* NOUN+ <prepositionalPhrase>? @modal|@finiteBe'
    - '^ <clauseOpener> <subject> AUX|VERB <clauseRest> [(NOUN|ADJ)] then <subject> AUX|VERB'
  suggestion: '$1,'
  unless:
    - '@reportingVerb|sure|wish~|thing~|way|time|reason|what|everything|something|all|how|so|then|when|where|because|moment|day i|we|he|she|they|you|it|there'
    - '^ if|when|because|although !,+ !,* !,* , <subject> AUX|VERB'
    - '^ when|while AUX'
  message: Put a comma after an opening clause with “if”, “when” or “although”.
  example: If you have any questions please let me know.
  corrected: If you have any questions, please let me know.
  counterExample:
    - If you think we should wait, tell me.
    - If you like the plan we made, we can start.

- id: comma-after-opening-phrase
  patternId: missingComma
  match:
    - '^ in order to :base <clauseRest> [(NOUN|ADJ|ADV|it|them)] i|we|you|he|she|they AUX|VERB'
    - '^ to :base&VERB <clauseRest> [(NOUN|ADJ|this|it|that)] i|we|you|they @modal|need|have'
    - '^ after|before|by|despite|without|while|when :gerund <clauseRest> [(NOUN|PROPN|ADJ|ADV|it|them|this|that)] i|we|you|he|she|they AUX|VERB'
    - '^ according|due|thanks to @determiner? ADJ* NOUN|PROPN* [(NOUN|PROPN|this)] @subjectPronoun|there|the'
    - '^ because of @determiner? ADJ* NOUN* [(NOUN|this|that)] @subjectPronoun|there'
    - '^ based on @determiner? ADJ* NOUN* [(NOUN|this|that)] @subjectPronoun'
    - '^ despite|as|regarding|unlike @determiner ADJ* NOUN* [(NOUN)] i|we|he|she|they AUX|VERB'
    - '^ as [(discussed|mentioned|requested|agreed|promised|expected)] @subjectPronoun|please|the'
    - '^ as mentioned|stated|shown|discussed [(above|earlier|before|below)] @subjectPronoun|please|the'
  suggestion: '$1,'
  unless: 'thing~|way|time|reason i|we|you|he|she|they'
  unlessSentenceHas: ','
  message: Put a comma after a long opening phrase, before the main clause.
  example: After reading your report I have two questions.
  corrected: After reading your report, I have two questions.
  counterExample: After lunch I have two calls.

- id: comma-before-but
  patternId: missingComma
  match:
    - '^ !,&!SCONJ+ !,* !,* [(NOUN|ADJ|ADV|VERB|PROPN|it|them)] but i|we|he|she|they|it|you|there @midAdverb? AUX|VERB'
    - '^ !,&!SCONJ+ !,* !,* [(NOUN|ADJ|PROPN)] so i|we|he|she|they|it @finiteBe|have~|do~|:past&!could&!would|need'
  suggestion: '$1,'
  unless:
    - '^ _? _? _? _? but|so'
    - 'sorry but'
  message: Put a comma before “but” or “so” when it joins two full clauses.
  example: We tested the new version yesterday but it still crashes.
  corrected: We tested the new version yesterday, but it still crashes.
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
  suggestion: ''
  unless:
    - ', _? _? _? ,'
    - 'in fact ,'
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

- id: question-mark
  patternId: questionMark
  rewrites:
    '^ could|can|would|will|do|did|does|are|is|have|should you|we|i|it|there|they|he|she !,&!please&!if&!kindly+ !,&!please* !,&!please* [(_) .]': '$1?'
    '^ what|where|when|why|how do|does|did|can|should|will|would|are|is @subjectPronoun !,* !,* [(_) .]': '$1?'
    '^ i wonder|wondered if|whether|why|what !,+ !,* [(_) ?]': '$1.'
  unless:
    - '^ do|have it'
    - '-|--|—|:'
    - '^ should you|we|i|it|they|there'
  message: A direct question ends with a question mark, and a statement with a full stop.
  example: Do you have time on Friday.
  corrected: Do you have time on Friday?
  counterExample: Should you need help, call me.

- id: capital-for-names
  patternId: capitalLetter
  match:
    - '[(@weekday&:lowercase|@language&:lowercase|@country&:lowercase&!china&!turkey)]'
    - '[(january|february|april|june|july|september|october|november|december)]'
    - '[(american~|european~|british|african~|asian~|indian~|canadian~|australian~|mexican~|brazilian~)]'
    - 'in|since|until|of|last [(march&:lowercase|may&:lowercase|august&:lowercase)] $|,|NUM'
  suggestion: '$1.capitalized'
  unless: 'french fries|press'
  message: Days, months, countries, languages and nationalities start with a capital letter.
  example: See you on monday.
  corrected: See you on Monday.
  counterExample: See you next week.
