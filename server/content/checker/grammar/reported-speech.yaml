- id: backshift-after-past
  patternId: tenseChoice
  rewrites:
    'asked me|us|him|her|them? if|whether i|we|he|she|they [can]': could
    'asked me|us|him|her|them? if|whether i|we|he|she|they [will]': would
    'said|told|promised me|us? that? he|she|they [will] !,* , but <subject> did|never': would
    'thought that? <subject> [will]': would
  unless:
    - 'have|has|had asked|thought'
    - 'the|a thought'
  message: After a past reporting verb, “can” usually becomes “could” and “will” becomes “would”.
  example: I thought the meeting will be shorter.
  corrected: I thought the meeting would be shorter.
  counterExample: I think the meeting will be shorter.

- id: indirect-yes-no-question
  patternId: indirectQuestion
  rewrites:
    'asked|wonder~|know|ask me|us|him|her|you? [(is|are|was|were|can|could|will|would|have|has) (@subjectPronoun|there)] !,&!$': if $2 $1
    'asked|wonder~|know me|us|him|her? [do (i|you|we|they)] :base': if $1
    'asked|wonder~|know me|us|him|her? [did (@subjectPronoun) (:base)]': if $1 $2.past
  unless:
    - 'i|we|you|they know is|was|are|were'
    - 'NOUN|what|all @subjectPronoun know|asked|ask'
  message: Report a yes-or-no question with “if”, and put the subject before the verb.
  example: I wonder can I join the call.
  corrected: I wonder if I can join the call.
  counterExample: Can I join the call?

- id: subject-question
  patternId: questionForm
  match:
    - '^ who [did (:base&VERB&:mostlyVerb)] @determiner|@objectPronoun'
    - '^ what [did (happen)]'
  suggestion: '$1.past'
  message: When “who” or “what” is the subject of a question, there is no “did”.
  example: Who did send this email?
  corrected: Who sent this email?
  counterExample: Who did you email?

- id: the-more-the-more
  patternId: comparison
  rewrites:
    '^ the :comparative|more|less !,+ , the :comparative|more|less ADJ? [(is|are|will) (<nounPhrase>)] $': '$2 $1'
    '^ [(more)] @subjectPronoun !,+ , the? more|:comparative': the $1
    '^ the more !,+ , [(more|:comparative)] @subjectPronoun|the': the $1
    'more|less NOUN [that] @possessive|the ADJ* @personNoun $': than
    'be~ ADV? :comparative [of] the|@possessive|last|mine|ours': than
    'the :superlative NOUN+ [of] the world|company|country|city|market': in
    '^ the :comparative|more|less !,+ !,* , [(more|less|:comparative)] ADJ|NOUN? @subjectPronoun|the|@possessive': the $1
    '^ [(:comparative|more|less)] ADJ? the !,+ , the :comparative|more|less': the $1
    '^ the more [(@subjectPronoun) (@finiteBe) (ADJ)] , the': '$3 $1 $2'
  unless: 'the :comparative of'
  message: 'Check the comparison: “the more…, the better…”, “better than” and “the best in”.'
  example: The more we test, the better is the product.
  corrected: The more we test, the better the product is.
  counterExample: The more we test, the better the product is.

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
