- id: past-after-while
  patternId: tenseChoice
  rewrites:
    '^ <subject> :past&VERB&!:base @nonVerb* while i [am] :gerund|away|ADP': was
    '^ <subject> :past&VERB&!:base @nonVerb* while he|she|it [is] :gerund|away|ADP': was
    '^ <subject> :past&VERB&!:base @nonVerb* while we|they|you [are] :gerund|away|ADP': were
    '^ <subject> was|were :gerund @nonVerb* when <subject> [(@presentVerb&VERB|:thirdPerson&VERB&!is)]': '$1.past'
  unless: 'called|came|stopped|popped|thought|wanted|bought|decided _* while _ am|is|are ADP'
  unlessSentenceHas: 'now|still|today'
  message: The main verb is in the past, so the clause about the same time is too.
  example: She called me while I am driving.
  corrected: She called me while I was driving.
  counterExample: She calls me while I am driving.

- id: present-after-past-start
  patternId: tenseChoice
  rewrites:
    '^ NUM|a? few? <pastTime> ,? i [am]': was
    '^ NUM|a? few? <pastTime> ,? <singularSubject> [is]': was
    '^ NUM|a? few? <pastTime> ,? he|she|it|there [is]': was
    '^ NUM|a? few? <pastTime> ,? we|they|you|there [are]': were
    '^ i [am] @beforePastTime* yesterday $': was
    '^ he|she [is] @beforePastTime* yesterday $': was
    '^ we|they [are] @beforePastTime* yesterday $': were
  unless:
    - 'about|with|over yesterday'
    - '^ in :year'
  message: This happened at a finished time, so use the past tense.
  example: Yesterday I am very busy.
  corrected: Yesterday I was very busy.
  counterExample: I am sorry about yesterday.
