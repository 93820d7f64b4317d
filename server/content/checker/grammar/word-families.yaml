- id: noun-for-related-verb
  patternId: wordForm
  match:
    - 'a|an|@possessive&!her|the|any|no|some ADJ&!:comparative? [(@verbWithNoun)] $|,|ADP|AUX|that'
    - 'a|an ADJ? NOUN&:singular [(@verbWithNoun)] about|of|from|$'
    - 'a|an ADJ [(@verbWithNoun)] !NOUN'
  suggestion: '$1.noun'
  unless:
    - 'the|some|any ADJ'
    - 'some|any @verbWithNoun'
    - 'make~|let~|help~|see~|watch~|hear~|have~|do~|@modal|that a|an ADJ? NOUN @verbWithNoun'
  message: This position needs a noun, and this word is the verb.
  example: We got a customer complain about the noise.
  corrected: We got a customer complaint about the noise.
  counterExample: I heard a customer complain about the noise.

- id: verb-for-related-noun
  patternId: wordForm
  match:
    - '@subjectPronoun|NOUN @modal&AUX not? @midAdverb? [(@nounWithVerb)] !AUX&!VERB&!NOUN'
    - '^|, please [(@nounWithVerb)] !AUX&!NOUN&!,'
    - '^ @modal @personSubject please? [(@nounWithVerb)] !AUX&!NOUN'
    - '<clauseStart> i|we|they @midAdverb? [(@nounWithVerb)] @determiner|@objectPronoun|ADP'
    - 'need~|want~|able|try~|like|going|decide~|have~|let~ to [(@nounWithVerb)] @determiner|@objectPronoun'
    - '@subjectPronoun do~ not [(@nounWithVerb)] !NOUN'
  suggestion: '$1.verb'
  unless: '@whWord|how NOUN? @modal'
  message: This position needs a verb, and this word is the noun.
  example: Could you confirmation the date?
  corrected: Could you confirm the date?
  counterExample: How will investment affect prices?

- id: adjective-for-related-noun
  patternId: wordForm
  match:
    - '@modal not? @midAdverb? be more|less? [(@nounWithAdjective)] for|to|$|,|if'
    - 'be~|feel~|seem~|look~|become~ not? very|so|too|quite|extremely [(@nounWithAdjective)] !NOUN'
    - 'i|you|we|he|she|they @finiteBe not? @degreeAdverb|more? [(@nounWithAdjective)] for|to|of|about|with|on|at|that|$|,'
    - '^ @finiteBe you|we|they|he|she [(@nounWithAdjective)] !NOUN'
    - 'it is|was not? [(@nounWithAdjective&!luck)] for|to'
    - 'a|an really|very|quite|extremely [(@nounWithAdjective)] NOUN|:canBeNoun'
    - 'a|an [(danger|importance|difficulty|success|convenience|beauty)] situation|person|place|decision|question|thing|job|task|time|day|city|woman|man'
  suggestion: '$1.adjective'
  unless:
    - 'there _? _? _? be~'
    - 'result|aim|goal|key|priority|factor|benefit|word|focus|concern|issue|problem @modal _? be'
  message: This position needs an adjective, and this word is the noun.
  example: Tuesday would be convenience for me.
  corrected: Tuesday would be convenient for me.
  counterExample: There will be difficulty for everyone.

- id: noun-for-related-adjective
  patternId: wordForm
  match:
    - '@possessive&!her [(@adjectiveWithNoun)] $|AUX|of|in|for|to|on'
    - 'the [(@adjectiveWithNoun)] of|between'
    - 'a|an|no ADJ? [(@adjectiveWithNoun&!creative&!independent)] $|between|of'
    - 'lack|sense|level|lot of [(@adjectiveWithNoun)] $|AUX|in|for'
    - 'take~|have~|need~|lack~|improve~|increase~|gain~|show~ [(@adjectiveWithNoun&!available&!secure)] $|for|in'
    - 'a|an big|great|huge|real|complete [(@adjectiveWithNoun)] $|,'
  suggestion: '$1.noun'
  unless:
    - 'a|an|no ADJ&:comparative|more|less|most|little|bit @adjectiveWithNoun'
    - 'no different'
  message: This position needs a noun, and this word is the adjective.
  example: Please tell me your available for next week.
  corrected: Please tell me your availability for next week.
  counterExample: The second plan is no different.

- id: adjective-after-be
  patternId: wordForm
  match: '<clauseStart> <subject> @finiteBe not? @degreeAdverb? [(@mannerAdverb)] $'
  suggestion: '$1.adjective'
  message: After “be”, use the adjective, not the adverb.
  example: The rule is unfairly.
  corrected: The rule is unfair.
  counterExample: She was treated unfairly.
