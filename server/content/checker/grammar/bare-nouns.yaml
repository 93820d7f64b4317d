- id: article-before-object
  patternId: missingArticle
  match:
    - '@subjectPronoun|@modal|to|not|please|NOUN&:lowercase @midAdverb? VERB&!:gerund&:mostlyVerb @particle? [(@alwaysCountable&NOUN)] @afterNoun'
    - '@subjectPronoun|@modal|to|not|please @midAdverb? VERB&!:gerund|have~ @particle? [(very|much|really? ADJ+ @countableAfterAdjective&!@timeNoun)] @afterNoun'
    - '@subjectPronoun|@modal|to|not|please|AUX @midAdverb? VERB @particle? with|for|on|in|at|about|into|from [(very|much|really? ADJ+ @countableAfterAdjective&!@event)] $'
    - '<subject> @midAdverb? is|was|@finiteBe&:contracted not? @midAdverb? [(very|much|really? ADJ+ NOUN? @countableAfterAdjective&!@timeNoun)] $|,|of|in|for|to|that'
    - 'i|he|she|it|this|that @finiteBe not? [(@alwaysCountable|pity|shame|mess|disaster|success|pleasure|surprise)] $|that|to|,'
    - 'give~|do~|send~|buy~|offer~|owe~|get~ @personObject [(ADJ* @alwaysCountable|favor|lift|ride|drink|ring|second|minute|moment|break)] @afterNoun|home'
    - 'have~|take~|need~|want~|fancy [(break|seat|nap|walk|rest|chat|lift|ride|drink|headache|cold|look)] $|,|with|at|after|before|now|today|tomorrow|and'
    - 'have|has|had|is|learn~|help~|thanks|mean~ [(lot)] $|ADP|to|more'
    - 'is|am|are|was|were|feel~|be [(bit)] ADJ|ADV|of'
    - '@subjectPronoun|@modal|to|not|please @midAdverb? VERB&!:gerund @particle? with|for|across|on|at|into|from? [(very|much|really? ADJ&:mostlyAdjective @countableAfterAdjective&!@timeNoun)] @afterNoun'
    - 'AUX not? @midAdverb? :gerund&VERB @particle? [(ADJ+ NOUN? @alwaysCountable)] @afterNoun'
    - 'NOUN|PROPN :past&VERB|:thirdPerson&VERB @particle|across? [(very? ADJ+ @countableAfterAdjective&!@timeNoun)] @afterNoun'
    - ':gerund&VERB&:mostlyVerb is|was [(very? ADJ+ @countableAfterAdjective&!@timeNoun)] $'
    - 'there is|was [(ADJ* @countableAfterAdjective&!@timeNoun&!reason&!risk&!improvement&!agreement&!discussion&!conversation&!business&!cause&!room&!order&!word&!compromise&!success&!failure&!choice&!surprise&!opportunity)] $|in|on|with|at'
    - 'make~|schedule~|arrange~|book~|reach~|take~ [(call|mess|compromise|deal|effort|difference|choice|impression|note|list|start|while|risk|promise|booking|payment)] $|to|of|for|with'
    - 'all of [(sudden)]'
    - 'within|after|for|in [(hour|week|month|minute|moment)] $|or'
    - 'overdue|time|ask~|wait~|apply~|look~|go~|went for [(ADJ* @alwaysCountable|update|break|walk|drink|chat)] $'
    - 'such [(ADJ+ @countableAfterAdjective&!@timeNoun)] $|,|that'
    - 'make~ [(ADJ effort|choice|commitment|payment|impact)] $|to|on'
    - 'VERB @personObject [(very|really? ADJ+ @alwaysCountable)] @afterNoun'
    - '@subjectPronoun|to|@modal|not @transitiveVerb|issue~|notice~|suggest~|earn~|grab~ [(ADJ* @alwaysCountable|phone|table|promotion|seat)] last|next|this|quickly|urgently|every|for|$'
    - 'you|we|i have|need|got [(minute|second|moment)] $|to|for|,'
    - 'have~|had|was|is|been [(very|really? nice|great|lovely|busy|long|bad|wonderful|terrible|hard day|week|weekend|year)] $|,|at|today|yesterday'
    - 'get~|earn~ [(promotion|raise)] last|this|next|$'
    - 'send~|write~|give~ @personObject [(ADJ* email|text|note|call)] @afterNoun'
    - 'look~|wait~|ask~|apply~|search~ for [(experienced|qualified|skilled|ADJ @profession|@alwaysCountable)] $|to|who|with'
  suggestion: 'a $1'
  unless:
    - '@definiteAdjective _? _? @countableAfterAdjective'
    - ':name'
    - 'take~|took|keep~|make~|give~|change~|part~|leave~|lose~|find~|lead~|see~|have~ company|place|way|reason|issue|advantage|job|country|part|opportunity|chance'
    - 'ADJ? advantage of'
    - 'good|great|little|sufficient reason|company|success|opportunity|impact|difference|choice|design'
    - '@determiner ADJ|NOUN* :canBeNoun&VERB @alwaysCountable'
    - 'become~|elect~|appoint~|name~|call~|turn~|play~|remain~ @alwaysCountable'
    - 'in|on|at|from|into ADJ company|place|way|person|reason|number|price|design|decline|point|date|view'
    - '@countableAfterAdjective to|by|after @countableAfterAdjective'
    - '@finiteBe ADJ? NUM'
    - 'expect~ company'
    - '^ @whWord? AUX @subjectPronoun @alwaysCountable'
    - 'her ADJ* NOUN'
    - 'make~|take~ note|payment|effort of|to|for'
    - '@subjectPronoun :base&!:mostlyVerb @particle'
    - 'ADJ @timeNoun ago|before|after|off'
    - 'do~|talk~|mean~|lose~|win~|bring~|attract~|generate~|for|in|into ADJ business'
    - 'learn~ ADJ thing'
    - 'move~ house'
    - 'make~ every|little|no|more|much|some|less|enough|any ADJ? effort|choice|commitment|payment|impact'
    - 'make~|call~|consider~|find~|keep~ @personObject ADJ+ @alwaysCountable'
    - 'build~|make~|open~|start~|take~|use~|see~ ADJ? table|phone|seat'
    - 'give~ rise'
    - 'fair game'
    - 'change~ plan|job|topic'
    - 'pure|sheer chance'
    - 'take~ effort'
  message: A singular countable noun needs a word such as “a”, “the” or “my” before it.
  example: We carried out survey of 200 users.
  corrected: We carried out a survey of 200 users.
  counterExample:
    - We took advantage of the offer.
    - They are in sharp decline.
    - This is standard procedure.
    - Learning a language takes effort.

- id: the-before-ordering-word
  patternId: missingArticle
  match:
    - 'VERB|ADP [(last|next|first|second|third|final|previous|main|whole|following)] @alwaysCountable&!place&!thing&!prize&!person&!degree&!way|page|slide|sentence|section|step|draft|bus|train @afterNoun'
    - 'VERB|ADP [(:superlative&!most&!least)] @alwaysCountable&!friend&!place&!picture @afterNoun'
  suggestion: 'the $1'
  unless:
    - ':name'
    - 'at last|first'
    - 'come~|go~|finish~|rank~ last|next|first|second|third'
  message: With a word such as “last”, “next” or “main”, the noun is one particular thing, so it takes “the”.
  example: We will discuss it in next meeting.
  corrected: We will discuss it in the next meeting.
  counterExample: She won first prize.

- id: the-before-known-noun
  patternId: missingArticle
  match:
    - 'VERB|NOUN|PRON|ADJ|AUX to|at|in|from|on|into|near [(airport|station|kitchen|bathroom|bedroom|gym|supermarket|library|beach|fridge|garage|garden|dentist|cinema&:lowercase|spreadsheet|agenda|dashboard|attachment)] $|,|now|today|tomorrow|yesterday'
    - 'at|in|to|from [(office)] today|tomorrow|yesterday|now|early'
    - 'go~|come~|back|get~|drive~ to [(office|doctor|bank)] $|,|ADP'
  suggestion: 'the $1'
  unless:
    - ':name'
    - 'in|to|from|on cinema'
    - 'from _ to'
  message: We use “the” for a place or thing that the listener can identify.
  example: I will meet you at station.
  corrected: I will meet you at the station.
  counterExample: She is at work.
