- id: article-before-profession
  patternId: missingArticle
  match:
    - "i|he|she|you am|is|was|are|were|became @midAdverb|not? [(ADJ* NOUN? @profession)] !NOUN&!'s&!PROPN"
    - 'work~|job|career|position|role|experience as [(ADJ* NOUN? @profession|manager|assistant)] !NOUN&!of'
    - 'become~|be [(ADJ* @profession&!expert)] $|,|and|in|at'
  suggestion: a $1
  unless:
    - ':name'
    - 'expert in|at'
  message: In English, a job or a role needs “a” or “an”.
  example: She is engineer at a bank.
  corrected: She is an engineer at a bank.
  counterExample: They are engineers at a bank.

- id: article-before-countable
  patternId: missingArticle
  match:
    - '@transitiveVerb&VERB|have~ [(@degreeAdverb? ADJ* @alwaysCountable)] $|,|ADP|to|that|because|tomorrow|today|yesterday'
    - '@finiteBe|be|been not|also|still|just|always|definitely? [(very|really|totally|completely? ADJ+ @alwaysCountable)] $|,|ADP|to|that|because|and'
    - 'there is|was [(ADJ* @alwaysCountable)] $|,|ADP'
    - 'such [(ADJ* @alwaysCountable)] $|,|ADP|that|AUX'
    - 'give~|send~|offer~ @personObject [(ADJ* @alwaysCountable|call|hand)] $|,|ADP|to'
    - '@modal|to :base&VERB&!be [(ADJ+ @alwaysCountable)] $|,|ADP|to|that'
    - 'send~|attach~|need~|make~|keep~|have~ @personObject? [(ADJ* copy)] of'
    - 'it|this|that|he|she|i @finiteBe not? [(@alwaysCountable&!place)] $|,|of|for|that'
    - '@finiteBe not? [(waste)] of'
    - '@finiteBe|have~ [(very ADJ NOUN&:singular&@countable)] $|,|ADP|and'
    - '@transitiveVerb&VERB [(very? ADJ+ @alwaysCountable&!place&!way&!thing&!reason)] and|but @subjectPronoun|VERB'
    - 'earn~|get~|pay~|offer~ [(good|high|low|decent|better|higher salary)] $|,|and|but'
    - 'is|was not [(@alwaysCountable&!place)] but'
    - 'have~ got [(very? ADJ|new+ @alwaysCountable)] $|,|ADP|to|and'
    - 'earn~|gain~|build~ [(very? ADJ+ reputation)] $|,|ADP'
    - 'with|have~|hold~|get~ [(ADJ* degree)] in'
  suggestion: 'a $1'
  unless:
    - '@definiteAdjective _? @alwaysCountable'
    - '@determiner ADJ* NOUN? need|find|book|schedule|meeting'
    - 'no|any|one _? @alwaysCountable'
    - 'good reason'
    - 'take~ ADJ? advantage'
    - '@determiner _ car|list|link|plan|report'
    - '@determiner ADJ? :participle'
    - 'take~|keep~|make~|give~ company|place|way'
    - 'have~ reason'
    - ':name'
    - 'are|were @midAdverb? very? ADJ+'
    - 'take~ issue'
    - 'a|an ADJ|VERB+ @alwaysCountable'
    - 'VERB&:gerund|VERB&:participle @alwaysCountable of'
    - 'become~ ADJ? @profession|leader|partner|owner of|at'
    - '@determiner ADJ|NOUN|VERB* :gerund NOUN'
    - ':ordinal place'
    - 'is|was|am|are @midAdverb? leader|owner|partner of'
    - '@finiteBe really|totally|completely|very ADJ NOUN AUX'
    - 'learn~ ADJ* thing'
    - 'see~|find~ reason'
    - 'pure|sheer chance'
  message: A singular countable noun needs a word such as “a” or “the” before it.
  example: I have question about the contract.
  corrected: I have a question about the contract.
  counterExample:
    - I have questions about the contract.
    - She wrote an open letter to us.

- id: the-before-unique-word
  patternId: missingArticle
  match:
    - 'ADP|VERB|AUX|^ [(same)] !$&!here&!to&!for&!goes'
    - '@finiteBe|be|been|ADP [(best|worst|biggest|largest|highest|lowest|fastest|easiest|main|only&ADJ)] NOUN&:singular&!practice&!friend&!interest&!case'
    - 'is|was|be [(most)] ADJ NOUN&:singular'
    - 'one of [(most|best|biggest|largest|main|:superlative)] ADJ|NOUN'
    - 'is|was|for [(first|second|last)] time !NOUN'
    - 'in|to|from|of|across [(us&:name|usa|uk|eu|uae|netherlands|philippines)] !NOUN&!PROPN&!ADJ'
    - 'on|over|use~|to|from|through [(internet)] !NOUN'
    - '^ [(main|only&ADJ|biggest|best)] reason|problem|issue|goal|purpose|advantage|thing|way is|for|why|to|of'
    - '^ [(most)] important thing|reason|factor|point'
    - '^ [(majority|number|purpose|aim|rest|goal)] of'
    - 'in|around|over|across [(world)] $|,|ADP|AUX'
    - 'protect~|for|harm~|damage~|on [(environment)] $|,|ADP|AUX|and'
    - '^ [(results|findings|aim|purpose|goal|data)] of this|our|the study|survey|experiment|paper|research|analysis'
    - 'in|over|during|for [(last|past)] NUM|few @timePlural|decade'
    - 'in|since|during [(:ordinal|nineteenth|twentieth|twenty-first)] century'
    - 'ADP|VERB [(following)] NOUN&:plural :|$'
    - 'is|was [(first|second|third|last|only)] NOUN&:singular&!time&!place&!name&!@timeNoun to|that|in|of|who'
    - 'in|to|from|across|of [(united states|kingdom|nations)] !NOUN'
    - 'in|to|from|across|of [(european|czech union|republic|commission)] !NOUN'
    - 'in|to|from|across|of [(middle east)] !NOUN'
    - '^ [(united states|kingdom|nations)] AUX|VERB'
    - '^ [(uk|usa|eu|netherlands|internet)] is|has|was|will'
    - 'thank~ you? for [(ADJ? information|update|invitation|opportunity|reminder|reply|response|explanation|clarification)] $|,|to'
    - 'of|in|with|to|from|on [(contract|report|project|client|meeting|document|presentation)] $|yesterday|today|tomorrow'
    - 'of|with|by|via|without|about|for|and|that|because [(internet)] $|,|ADP|AUX|has'
    - 'of|to|about [(environment|world)] $|,'
    - 'is|was|are|were [(:superlative&!best&!most&!least|best)] NOUN|one in|of|that|i|we'
    - "%|percent|most|half|part|rest of [(population|world|country)] !NOUN&!'s"
    - '^|and [(next|following)] day|morning ,? @subjectPronoun :past'
    - '^ [(first|second|third|last)] reason|point|problem|thing|step|advantage|difference is|was|i|that'
    - '^ [(number|price|cost|quality|importance|role|result|amount)] of the|a|this|these|@possessive'
    - 'for|to|in|at|with [(position|role)] of ADJ|PROPN'
    - 'give~|send~|have~|find~ _? all [(information|details)] that|you|i|we'
    - 'sorry|apologies|apologize~|thank~ you? for [(late|quick|prompt|fast|delayed|detailed|kind)] reply|response|answer'
    - 'sorry|apologies|apologize~ for [(delay|confusion|inconvenience|mistake|misunderstanding)] $|,|and|in'
    - 'from|in|with|to [(marketing|sales|design|support|finance|engineering|product|development|legal)] team|department $|,|ADP|and'
  suggestion: 'the $1'
  unless:
    - 'at|with best|worst|highest|lowest'
    - '@finiteBe only'
    - 'out|breach|terms|type|kind|sort|point|end of contract|project|meeting|document|company|report|client|presentation'
    - 'on|in contract|report|company'
    - 'VERB|ADJ|NOUN|PRON to contract|report|project|document|meeting'
    - 'environment&:name'
    - 'best effort'
    - 'type~|kind~|sort~|form~|level~|system~|branch~|head~|department|ministry|change~|terms|lack|size|density|member~|loss|role|years of environment|government|population|world'
    - 'access|speed|lack|no|free|phone|tv|television|cable|electricity _? internet'
    - 'all|some|many|most|both|none|each|one of us'
    - 'lose~|change~|keep~|reach~|meet~ it is&:contracted _'
  message: 'Use “the” when there is only one: the same, the best, the first, the internet.'
  example: We had same problem last year.
  corrected: We had the same problem last year.
  counterExample: We had that same problem last year.

- id: article-in-set-phrase
  patternId: missingArticle
  rewrites:
    'in [(near|long|short)] future|run|term $|,|@subjectPronoun': 'the $1'
    'in [(past|meantime|morning|afternoon|evening)] $|,|@subjectPronoun': 'the $1'
    'at|by|until|before [(end|beginning|start)] of !day&!business&!play': 'the $1'
    'at [(moment)] $|,': 'the $1'
    'on [(other)] hand': 'the $1'
    'on [(contrary|whole)] ,': 'the $1'
    'as [(result|consequence)] ,|of': 'a $1'
    'as [(matter)] of fact': 'a $1'
    'for [(long)] time !NOUN': 'a $1'
    'for [(while)] $|,': 'a $1'
    'take~|have~ [(look)] at': 'a $1'
    'in [(hurry)]': 'a $1'
    '!a&!the&!@determiner&!ADJ&!NOUN [(lot)] of': 'a $1'
    '!a&!the&!@determiner&!ADJ&!NOUN [(couple)] of': 'a $1'
    'play~ [(important|key|crucial|vital|major|significant|big)] role|part': 'a $1'
    'have~ [(ADJ)] impact|effect|influence on': 'a $1'
    'in|for|after|within [(few)] @timePlural': 'a $1'
    '^|VERB [(few)] @timePlural ago': 'a $1'
    'have~ [(few)] questions|comments|suggestions about|on|for|regarding': 'a $1'
    'half [(hour)] ago|$|late': 'an $1'
    'in [a] near future': the
    '^|,|but|and [most time] @subjectPronoun': most of the time
    'at [(same)] time': 'the $1'
    'than|from|with [(other)] $': 'the $1'
    'spend~|for [(whole)] day|week|time|year|life': 'the $1'
    'stored|saved|store~|save~ _? _? in [(database|cloud)] $|,|and': 'the $1'
    'are|were|have~|ask~|and [(few)] questions|things|ideas|reasons|points that|i|we|you|which': 'a $1'
    '[a (quite|rather)] ADJ NOUN&@countable': '$1 a'
    'in [a] right|wrong|same way|direction|place': the
    'have~|do~|get~|finish~|with|hold~ a? [master|masters] degree': master's
    'have~|do~|get~|finish~|with|hold~ a? [bachelor|bachelors] degree': bachelor's
    'on [(large)] scale $|,': 'a $1'
    '@transitiveVerb|on|of [(large|huge|small|great)] amount|number|variety of': 'a $1'
    'in [(south|north|east|west|center|middle)] of': 'the $1'
    '^ [in result] ,': as a result
    '<clauseStart> [the] half of the|them|us|@possessive': ''
    'play~ also [(important|key|crucial|vital|major|significant|big)] role|part': 'a $1'
    'from|on|by|until [(:ordinal)] of @month': 'the $1'
  unless:
    - 'have~ little|no|much|more|less|some|any|such|enough|greater|minimal|limited impact|effect|influence'
    - 'a|an|the|first|next|last half'
  message: This expression needs its article.
  example: I will send it by end of the week.
  corrected: I will send it by the end of the week.
  counterExample: I will send it by Friday.

- id: a-or-an
  patternId: articleChoice
  rewrites:
    '[a&:lowercase] :vowelSound&:lowercase&:known&!and&!or&!is&!in&!of&!on&!are&!as&!at&!if': an
    '^ [a] :vowelSound&:known&:lowercase&!and&!or&!is': an
    '[an] :lowercase&:known&!:vowelSound&NOUN|:lowercase&:known&!:vowelSound&ADJ|:lowercase&!:vowelSound&ADV': a
    '[a&:lowercase] mba|mvp|sla|hr|it&:name|api|ai|nda|english|american|italian|indian|asian|african|excel': an
    '[an] european|ux|ui|uk|us&:name': a
  unless:
    - 'an historic|historical|herb|herbal|hotel'
    - 'an x-axis|x-ray|n-gram|f-test|e-mail'
    - 'a equals'
    - 'a unary'
    - 'an html|http|sms|mri|lcd|rna|faq'
    - 'a other'
    - 'a access|information|advice|equipment|evidence !NOUN'
    - 'an sms'
  message: 'Use “an” before a vowel sound and “a” before a consonant sound: an hour, a user.'
  example: It took a hour to fix.
  corrected: It took an hour to fix.
  counterExample:
    - It was a useful hour.
    - We need an x-axis.
    - We need an ssh key and a uuid.

- id: the-with-superlative
  patternId: articleChoice
  match:
    - '[a|an] best|worst|biggest|largest|highest|same NOUN&!friend&!practice&!seller&!man&!case&!day'
    - '[a|an] most important|popular|common|difficult NOUN'
  suggestion: the
  unless: 'a worst quality|result~|situation'
  message: Only one thing can be the best or the same, so use “the”.
  example: It was a best decision of the year.
  corrected: It was the best decision of the year.
  counterExample: She is a best friend of mine.

- id: article-before-subject
  patternId: missingArticle
  rewrites:
    '<clauseStart> [(ADJ* @alwaysCountable|@personNoun&:singular&!people&!someone&!anyone&!everyone&!man&!woman|government|author|lecturer)] is|was|has|will|should|can|said|says|told|asked|needs|wants': 'the $1'
    '^ such [(ADJ* @alwaysCountable|situation|approach|system|change)] AUX|VERB': 'a $1'
    '<clauseStart> [(professor|lecturer|teacher|author|manager|client|customer|user|guide|government|passage|lecture)] @midAdverb? :thirdPerson&VERB|:past&VERB|@modal': 'the $1'
    'if|when [(@personNoun&:singular&!@collective&!people&!@indefinitePronoun&!man&!woman&!father&!mother)] do~|has|wants|is|can': 'a $1'
    '^ [(attached)] file|document|report|list|table is|shows|contains|has': 'the $1'
  unless:
    - 'same|next|last|other|many|few|several|such|more|most|one _? NOUN'
    - ':name'
    - 'that :singular'
    - '^ ADJ&!:mostlyAdjective'
    - 'needs :base $'
    - ':gerund&NOUN AUX|VERB'
  message: A singular countable noun needs a word such as “the” or “a” before it.
  example: Client asked for a new date.
  corrected: The client asked for a new date.
  counterExample:
    - Clients asked for a new date.
    - Customer needs change.

- id: article-after-preposition
  patternId: missingArticle
  match:
    - 'as|with|for|like|without|into|in|on|at [(very? ADJ+ @alwaysCountable&!place&!reason&!company&!way)] $|,|ADP|that|which|where'
    - 'in [(ADJ)] way|manner $|,'
    - 'when i|he|she was [(child|student|teenager|kid)]'
    - 'ADP [(very ADJ @countable)] $|,|ADP|and'
    - 'according to [(ADJ+ survey|study|report|article|poll)] ,'
    - 'when i|he|she was [(NOUN? NOUN? student|freshman)] $|,|at|in'
    - 'as [(@profession|child|teenager)] , i'
    - 'work~|live~|stay~|study~ in|at|for [(ADJ+ @alwaysCountable&!place)] and|but|because'
    - 'years|experience|career|started as [(@profession)] $|,'
  suggestion: 'a $1'
  unless:
    - '@definiteAdjective _? NOUN'
    - ':name'
  message: A singular countable noun needs a word such as “a” or “the” before it.
  example: We are looking for simple solution.
  corrected: We are looking for a simple solution.
  counterExample: We are looking for simple solutions.
