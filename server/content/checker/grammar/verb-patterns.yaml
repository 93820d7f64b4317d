- id: not-before-gerund
  patternId: gerundOrInfinitive
  match: 'for|about|of|by [do not (:base)]'
  suggestion: 'not $1.gerund'
  unless:
    - 'NOUN|PRON @subjectPronoun _ _? for|about|of|by do'
    - 'who|that|which _ _? _? for|about|of|by do'
  message: After a preposition, the negative is “not” and the -ing form.
  example: I apologize for do not reply earlier.
  corrected: I apologize for not replying earlier.
  counterExample: The people I work for do not mind.

- id: gerund-after-about
  patternId: gerundOrInfinitive
  rewrites:
    'opinion|think~|talk~|worried|idea|question|doubts about [to (:base&VERB)]': '$1.gerund'
    'delay [to (answer|reply|respond|send|get)]': 'in $1.gerund'
    'thoughts|worry~|sure|sorry|nervous|excited|serious about [to (:base&VERB)]': '$1.gerund'
  message: Here the verb follows a preposition, so it takes the -ing form.
  example: We talked about to hire a designer.
  corrected: We talked about hiring a designer.
  counterExample: We are about to hire a designer.

- id: no-be-before-active-verb
  patternId: verbForm
  rewrites:
    'it|this|NOUN&:singular [is (occur|happen|appear|exist|seem|contain|consist|belong)]': '$1.thirdPerson'
    'they|:plural [are (occur|happen|appear|exist|seem|contain|consist|belong)]': '$1'
    'them|us|:plural [is|are not agree]': do not agree
  unless:
    - 'do~ is|are'
  message: This word is already a verb, so it does not need “be” before it.
  example: The bug is occur on Mondays.
  corrected: The bug occurs on Mondays.
  counterExample: All it does is appear.

- id: participle-as-adjective
  patternId: verbForm
  match:
    - 'be~|seem~|look~|feel~|get~ not? very|so|really|more|quite|too [(satisfy|confuse|excite|disappoint|surprise|worry|bore|tire|relax|annoy|frustrate|motivate|stress)] $|,|with|about|by|than|and|because'
    - 'it|this|NOUN is|are|was|were not [(support|allow|include|require|implement|install|test|approve|finish|fix|use|update|cover)] on|in|by|yet|anymore|$'
    - 'a|an very|highly|really|more [(experience|qualify|skill|motivate|talent|detail|complicate|organize)] NOUN'
  suggestion: '$1.participle'
  unless:
    - 'there be~ _? _? _? _'
    - 'got more stress'
  message: After “be”, “seem” or “feel”, this word needs its -ed form.
  example: The client seemed very satisfy.
  corrected: The client seemed very satisfied.
  counterExample: There is more stress at work.

- id: shown-as-participle
  patternId: irregularForm
  match: 'is|are|was|were|be|been @midAdverb? [showed]'
  suggestion: shown
  message: The usual past participle of “show” is “shown”.
  example: The results are showed below.
  corrected: The results are shown below.
  counterExample: She showed the results.

- id: active-for-trends
  patternId: passiveVoice
  match: 'sales|demand|population|unemployment|inflation|popularity have|has [been (increased|decreased|grown|dropped)] !by'
  suggestion: '$1'
  message: Sales and demand change by themselves, so the verb is active.
  example: Sales have been increased sharply.
  corrected: Sales have increased sharply.
  counterExample: The limit has been increased.

- id: stranded-preposition
  patternId: verbPreposition
  rewrites:
    '@personNoun that|who? i|we have ever? [(worked)] $': '$1 with'
    'document~|file~|report~|information|details|data that|which? you have? asked [(me|us)] $|,': '$1 for'
  message: 'The verb keeps its preposition at the end: the person I worked with, the file you asked for.'
  example: She is the best manager I have ever worked.
  corrected: She is the best manager I have ever worked with.
  counterExample: It is the hardest I have ever worked.

- id: reported-negative-command
  patternId: verbPattern
  match: 'told|asked|warned|advised|reminded me|us|him|her|them [do not] :base'
  suggestion: not to
  message: To report a negative instruction, use “not to” and the verb.
  example: He told me don’t worry.
  corrected: He told me not to worry.
  counterExample: He told me not to worry.
