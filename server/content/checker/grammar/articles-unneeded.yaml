- id: no-article-in-set-phrase
  patternId: extraArticle
  rewrites:
    'by [the|a] email|car|bus|train|plane|taxi|mistake|chance $|,': ''
    'at [the] home|work $|,': ''
    'go~|come~|get~ back? [to the? home] $|,|ADP&!of|early|late': home
    'have~ [the|a] breakfast|lunch|dinner $|,|with|at|together': ''
    'in [the] general|particular|addition|fact|conclusion ,': ''
    'speak~|learn~|study~|teach~ [the] @language !NOUN&!PROPN&!ADJ': ''
    "in|to|from|visit~ [the] @country !NOUN&!PROPN&!ADJ&!'s&!of&!NUM&!that&!:name": ''
    'see~|meet~|start~|finish~|launch~|you|it|meeting|talk [the] next week|month|year $': ''
    'in|see [the] figure|table|chapter|section|room|appendix NUM': ''
    'on [the] page|line|slide NUM': ''
    '[the] most of the? people|students AUX|VERB': ''
    '[the|a] @possessive ADJ* NOUN': ''
    '[the] both ADP|NOUN&:plural': ''
    'in [the] charge of !the&!a': ''
    'study~|teach~ [the] economics|mathematics|physics|chemistry|biology|engineering|medicine|psychology $|,|at|and': ''
    'meet~|call~|start~|come~|available|you [on the] next @weekday $|,': ''
    'after|before|during [the] lunch|breakfast $|,|i|we|and': ''
    'until|till|by|for|from [the] next @weekday $|,': ''
    '^ [the] last summer|winter|weekend|@weekday ,? @subjectPronoun :past': ''
    'at [the] present , ': ''
    'by [the|a] public transport|transportation': ''
    'go~|went [to|for] shopping|swimming|skiing|camping|fishing|jogging|sightseeing|hiking $|,|with|every|on|at|in|and': ''
    'take~ [a] responsibility|action|care|part for|of|in': ''
    'dear [the] sir|madam|manager|team|editor': ''
    'is|was|are|am [the] one of the :superlative|most': ''
    'be~ not? [a|an] @degreeAdverb? suitable|responsible|interested|able|ready|available|afraid|aware for|in|to|of': ''
    'travel~|go~|went|hours|minutes by [a|the] train|bus|car|plane|taxi and|because|to|from': ''
    'for [the] these|this|those|that NOUN': ''
    'be~|run~|fall~ not? ADV? behind [the] schedule $|,': ''
    'ahead of [the] schedule $|,': ''
  unless:
    - 'hit|struck|run|over by'
    - 'the both of'
    - 'make~ the most'
    - '^ the :name'
    - 'take~ a part'
  unlessSentenceHas: ':past _* the next'
  message: English uses no article here.
  example: The results are in the Table 2.
  corrected: The results are in Table 2.
  counterExample: The results are in the table.

- id: no-article-for-general-ideas
  patternId: extraArticle
  match:
    - "in [the] today 's"
    - 'in [the] modern? society $|,'
    - 'in [the] real|everyday|daily life $|,'
    - '^ [the] global warming AUX|VERB'
    - '^ [the] artificial intelligence AUX|VERB'
    - '^ [the] social media AUX|VERB'
    - 'about|of|on|in [the] artificial intelligence $|,'
    - 'how|that|because [the] social media|networks VERB|AUX'
    - 'invest~|spend~ _? _? in|on [the] education|healthcare|advertising $|,|and'
    - '<clauseStart> [the] @generalNoun&!technology&!progress&!advertising&!society&!science&!love&!health AUX|:thirdPerson&VERB'
    - '^ nowadays|today ,? [the] technology|society|science AUX|:thirdPerson&VERB'
    - '[the] modern technology|society|life $|,|AUX|has|have|:thirdPerson&VERB'
    - '[the] public transport|transportation $|,|AUX|has|instead|because'
    - 'ADP|protect~|love~|enjoy~|destroy~|respect~ [the] nature $|,|AUX'
    - '[the] mankind|humankind'
    - 'development|role|benefit~|member~|part|contribute~|contribution|impact|effect~|problem~|important|useful|good of|in|to|on|for [the] society $|,'
    - 'with the development|progress of [the] technology|society|science ,'
    - '<clauseStart> [the] climate change AUX|VERB'
    - '^ [the] education|pollution is|plays very|an|a|one|important|essential'
  suggestion: ''
  message: When you mean something in general, leave out “the”.
  example: The education is very important for every child.
  corrected: Education is very important for every child.
  counterExample:
    - The education that I received was excellent.
    - The technology has not been tested.

- id: title-without-article
  patternId: extraArticle
  match:
    - '[the] mr.|mrs.|ms.|dr.|mr|mrs|ms|dr :name'
    - 'go~|went|come~|came|get~|drive~ to [the] work|bed $|,|by|at|early|every'
    - 'on [the] @weekday $|,|at|morning|afternoon'
    - 'in [the] :year|@month $|,'
    - '[the] last week|month|year|night , @subjectPronoun :past'
  suggestion: ''
  unless: 'ADP the last'
  message: English uses no “the” before a title and a name, or with days, months and “go to work”.
  example: I think the Mr. Smith will join us.
  corrected: I think Mr. Smith will join us.
  counterExample: The manager will join us.
