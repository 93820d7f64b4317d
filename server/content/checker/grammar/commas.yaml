- id: comma-after-opening-prepositional-phrase
  patternId: missingComma
  match:
    - '^ so|but|and? in|at|on|for|during|with|from|by|without|after|throughout|over @determiner ADJ* NOUN* <prepositionalPhrase>? ADP? @determiner? ADJ|NOUN+ [(NOUN|PROPN)] i|we|he|she|they|you|there&PRON|it AUX|VERB'
    - '^ in|during @determiner|today ''s? ADJ* [(world|society|lecture|passage|essay|report|study|situation|end|meantime|future|past)] @subjectPronoun|there|the|people'
    - '^ as far as i am [(concerned)] !PUNCT&!$'
    - '^ as we|you all? can? [(know|see)] @subjectPronoun|there|the'
    - '^ to my [(surprise|knowledge|mind)] !PUNCT&!$'
    - '^ in simple [(words|terms)] !PUNCT&!$'
    - '^ [(eventually|ultimately|initially|typically|clearly|frankly|naturally|accordingly|alternatively|specifically|importantly|ideally|recently|currently)] @subjectPronoun|there|the|some|many|most|people'
  suggestion: '$1,'
  unless:
    - 'thing~|way|time|reason|moment|day i|we|you|he|she|they'
    - '^ ADP !,+ !,* !,* , <subject> AUX|VERB'
  message: A comma after the opening phrase shows where the main clause starts.
  example: In this report we compare three options.
  corrected: In this report, we compare three options.
  counterExample: In the report we sent, there are three options.

- id: comma-before-which
  patternId: missingComma
  match:
    - '[(NOUN|PROPN|ADJ|ADV|down)] which means|meant that|we|i|you|they|it|the|there'
    - '[(NOUN|ADJ|ADV)] which is why'
    - '[(:name&PROPN)] which is|was|has'
    - '[(NOUN|ADJ)] which makes|made it|me|us|them ADJ|ADV'
    - '[(NOUN&:lowercase|ADJ)] especially in|for|when|if|with|during|at'
    - '[(NOUN&:lowercase|ADJ)] whereas'
  suggestion: '$1,'
  unless:
    - 'a|an ADJ* NOUN which makes|made'
    - 'AUX ADV? ADJ especially'
  message: This part only adds a comment, so put a comma before it.
  example: The server was down which means that we lost orders.
  corrected: The server was down, which means that we lost orders.
  counterExample: We need a tool which makes it easy.

- id: commas-around-linking-word
  patternId: missingComma
  rewrites:
    '^ <nounPhrase> [(however)] AUX|VERB': ', $1,'
    'NOUN|ADJ [(for example|instance)] $': ', $1'
  message: Put commas around “however” or “for example” inside a sentence.
  example: The new plan however is cheaper.
  corrected: The new plan, however, is cheaper.
  counterExample: The new plan, however, is cheaper.

- id: comma-before-and
  patternId: missingComma
  match: '^ !,&!SCONJ&!and+ !,&!and&!SCONJ* _ _ _ _ _ _ [(NOUN|ADJ|ADV|PROPN)] and this|it will|is|means|makes|has|would|can'
  suggestion: '$1,'
  unless:
    - ', _* and'
    - 'and _* _* and'
  message: When “and” joins two long clauses, a comma before it helps the reader.
  example: We moved all our services to the new cluster and this will cut our costs.
  corrected: We moved all our services to the new cluster, and this will cut our costs.
  counterExample: It is small and it is fast.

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
  match: '^ i|we|it|this|he|she|they AUX|VERB !,&!SCONJ&!CCONJ&!@whWord&!@reportingVerb&!not+ !,&!SCONJ&!CCONJ&!@whWord&!@reportingVerb* [, (i|we|it|he|she|they|this&PRON)] AUX|VERB&!@reportingVerb&!guess&!suppose&!promise&!add~&!write~&!explain~&!tell~ !,&!CCONJ+ !,&!CCONJ* $'
  suggestion: '. $1.capitalized'
  unless:
    - '^ i|we know|think|mean|admit|guess'
    - 'sorry|afraid ,'
    - ';|so'
  unlessSentenceHas: '"|“|”|?'
  message: A comma alone cannot join two full sentences. Use a full stop, or add a linking word.
  example: We tested the new version, it works well.
  corrected: We tested the new version. It works well.
  counterExample: When we tested the new version, it worked well.
