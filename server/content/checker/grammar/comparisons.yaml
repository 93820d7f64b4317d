- id: double-comparative
  patternId: comparison
  match:
    - '[more] :comparative than|$|,|and|to|ADP|NOUN&:singular'
    - '[most] :superlative&!most&!least'
    - '[more] better|worse|easier|faster|cheaper|bigger|harder !:plural'
    - '[more] better|worse :plural'
    - '[more] quieter|cleaner|cheaper|simpler|richer|nicer|longer|older|younger|closer than|$|,|and'
  suggestion: ''
  unless: 'more :comparative&!better&!worse NOUN&:plural'
  message: This word is already a comparative or a superlative, so it needs no “more” or “most”.
  example: The new form is more easier to use.
  corrected: The new form is easier to use.
  counterExample: We need more older volunteers.

- id: short-adjective-comparative
  patternId: comparison
  rewrites:
    '[more (@shortAdjective)] than|$|,|to|and|for|if|because': '$1.comparative'
    'the [most (@shortAdjective)]': '$1.superlative'
    'a|an [more (@shortAdjective)] NOUN': '$1.comparative'
    'be~ much? [(@shortAdjective)] than': '$1.comparative'
    'be~ much? [(important|expensive|difficult|interesting|efficient|useful|effective|convenient|popular|reliable|comfortable)] than': more $1
    '[very] :comparative than|$|,': much
  unless:
    - 'more _ than :mostlyAdjective $|,'
    - 'more|less _ and|or ADJ'
    - 'more good than harm'
    - 'do~ more good'
  message: Short adjectives take -er and -est, and longer ones take “more” and “most”.
  example: This route is more cheap than the train.
  corrected: This route is cheaper than the train.
  counterExample: This route is more reliable than the train.

- id: than-and-as
  patternId: comparison
  rewrites:
    ':comparative [then|as] @determiner|@objectPronoun|NOUN|PROPN|NUM|before|ever|expected|last|ours|mine|yours|usual': than
    'more|less ADJ|ADV? [then] @determiner|@objectPronoun|NOUN|PROPN|NUM|before|ever|expected|last': than
    'more|less ADJ [as|that] the|a|an|@possessive|last|before|expected|mine|ours|yours ADJ* NOUN* $': than
    ':comparative [that] the|@possessive|last|before|expected|mine|ours|yours ADJ* NOUN|one* $': than
    'rather|other [then] !,': than
    'the same NOUN? [than|like]': as
    'the same [with|to|that] mine|yours|ours|before|last': as
    'as ADJ|ADV|much|many NOUN? [than|like]': as
    'twice [more (ADJ) than]': 'as $1 as'
    'be~ not [so] ADJ than': as
    ':comparative|more|less ADJ? in|for|among|at|on <nounPhrase> [as|that|then] in|for|among|at|on': than
    'be~ ADV? :comparative this|last|now|today @timeUnit? [as|that|then] last|before|in|it|yesterday': than
    'more|less|fewer NOUN [as|then] we|i|they|expected|last|before|the|our': than
    'VERB more|less [that] me|him|us|them $': than
    'the [more] ADJ NOUN of all': most
    ':comparative ADJ? NOUN [that] the|@possessive|those ADJ* NOUN? $': than
    ':comparative|more|less ADJ? [that] in|before|ever|usual|others|expected': than
    'be~ the [more] :participle|ADJ of all': most
    ':comparative [that] @subjectPronoun would|had? expected|thought|planned|hoped|wanted|like|expect $|,': than
    'be~ more|less ADJ [that] NOUN|:gerund $': than
    'more|less ADJ NOUN [that] ADJ NOUN $': than
    'more|less|fewer NOUN [that] me|him|her|us|them $': than
    'be~ the [more] ADJ NOUN&:singular in|i|we|ever town|the|have|had|ever': most
  unless:
    - ':comparative as a|an|@timeNoun|NOUN|PROPN|the|you|it'
    - 'as well|soon|long like'
    - 'as more|less|fewer than'
    - 'later|earlier|longer then|as'
    - 'as :comparative|more|less'
    - 'NOUN|ADJ as for'
    - 'if _* :comparative then'
  message: Use “than” after a comparative, and “as” in “the same as” and “as good as”.
  example: The results are better then expected.
  corrected: The results are better than expected.
  counterExample: It works better as a list.

- id: the-more-the-more
  patternId: comparison
  rewrites:
    '^ the :comparative|more|less !,+ , the :comparative|more|less ADJ? [(is|are|will) (<nounPhrase>)] $': '$2 $1'
    '^ [(more)] @subjectPronoun !,+ , the? more|:comparative': 'the $1'
    '^ the more !,+ , [(more|:comparative)] @subjectPronoun|the': 'the $1'
    'more|less NOUN [that] @possessive|the ADJ* @personNoun $': than
    'be~ ADV? :comparative [of] the|@possessive|last|mine|ours': than
    'the :superlative NOUN+ [of] the world|company|country|city|market': in
    '^ the :comparative|more|less !,+ !,* , [(more|less|:comparative)] ADJ|NOUN? @subjectPronoun|the|@possessive': 'the $1'
    '^ [(:comparative|more|less)] ADJ? the !,+ , the :comparative|more|less': 'the $1'
    '^ the more [(@subjectPronoun) (@finiteBe) (ADJ)] , the': '$3 $1 $2'
    'the sooner|earlier|more|bigger|faster ,? the [best] $': better
  unless:
    - 'the :comparative of'
    - ':superlative region|part|area|corner|end of'
  message: 'Check the comparison: “the more…, the better…”, “better than” and “the best in”.'
  example: The more we test, the better is the product.
  corrected: The more we test, the better the product is.
  counterExample:
    - The more we test, the better the product is.
    - It is the poorest region of the country.
