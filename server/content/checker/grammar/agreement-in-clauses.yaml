- id: there-is-plural
  patternId: subjectVerbAgreement
  rewrites:
    'there [is&!:contracted] @midAdverb? so|too? many|several|few|numerous|@pluralNumber !@timePlural': are
    "there [is] @midAdverb? some|no|any? ADJ* @pluralNoun !NOUN&!'s": are
    'there [is&!:contracted] a lot|few|couple of? ADJ* @pluralNoun !NOUN': are
    'there [was] @midAdverb? so|too? many|several|few|numerous|@pluralNumber': were
    "there [was] @midAdverb? some|no|any? ADJ* @pluralNoun !NOUN&!'s": were
    'there [was] a lot|few|couple of? ADJ* @pluralNoun !NOUN': were
    'there [has] been many|several|@pluralNumber': have
    'there [has] been some|no? ADJ* @pluralNoun !NOUN': have
    'there [are] a|an ADJ&!few&!good&!great* @countable&!@collective !NOUN&!and&!,': is
    'there [are] some|no|much? @uncountable !NOUN&!and&!,': is
    'there [have] been a|an ADJ&!few&!good* NOUN&:singular&!@collective !NOUN&!and&!,': has
    'there [were] a|an ADJ&!few&!good* @countable&!@collective !NOUN&!and&!,': was
    'there [are] a lot of @massNoun !NOUN': is
    'there [are] too|so much': is
    'there [is&!:contracted] about|around|over|only|also NUM&!one&!1 ADJ? @pluralNoun&!@timePlural': are
    'there [was not] any|many ADJ? @pluralNoun !NOUN': weren't
    'there [is not] any|many ADJ? @pluralNoun !NOUN': aren't
    'there [are] a lot of @uncountable|work|time|noise|water $|ADP|today|to|here': is
  unless:
    - 'there is|was _? _? _? @uncountablePlural'
    - 'there is|was no|some? ADJ* need|means|point'
    - 'is&:contracted lots|loads|tons'
    - 'lots|loads|tons of ADV? ADJ* :singular|news'
    - 'been lots of ADV? ADJ|VERB* news'
  message: After “there”, the verb matches the noun that follows it.
  example: There is many reasons for the delay.
  corrected: There are many reasons for the delay.
  counterExample:
    - There is a reason for the delay.
    - There was lots of interest.

- id: relative-verb
  patternId: subjectVerbAgreement
  rewrites:
    '@pluralNoun who|that|which @midAdverb? [(:thirdPerson&!is&VERB|has|does)]': '$1.base'
    '@pluralNoun who|that|which [is&!:contracted]': are
    '@pluralNoun who [was]': were
    'a|an|every ADJ* NOUN&:singular&!@collective who|that|which @midAdverb? [(@presentVerb&VERB&:mostlyVerb|have|do)]': '$1.thirdPerson'
    'someone|anyone|everyone|person who @midAdverb? [(@presentVerb&VERB|have|do)]': '$1.thirdPerson'
    'people|those|students|employees who @midAdverb? [(:thirdPerson&!is)]': '$1.base'
    'the|this first|only|best ADJ* NOUN&:singular&!@collective that|which|who [(@presentVerb&VERB&:mostlyVerb)]': '$1.thirdPerson'
    '!ADP&!and a|an ADJ* NOUN&:singular&!@collective , which @midAdverb|now? [(@presentVerb&VERB|have)]': '$1.thirdPerson'
    'a|an ADJ* NOUN&:singular&!@collective who|that|which [are]': is
    '@pluralNumber|many|several ADJ* @pluralNoun that|which [(:thirdPerson&!is)] @objectPronoun|@determiner': '$1.base'
    '^ another|the|one ADJ* NOUN&:singular&!@collective that|which [(@presentVerb&VERB&:mostlyVerb)]': '$1.thirdPerson'
    ':plural&!@singularInS&:mostlyNoun|pictures that|which [(:thirdPerson&!is)] the|a|an|@possessive|me|us|them|people': '$1.base'
  unless:
    - 'ADP|and|to @determiner|DET? ADJ|NOUN|PROPN|NUM|VERB* NOUN that|which'
    - 'NOUN|one of|with|and <nounPhrase> who'
  message: The verb after “who”, “which” or “that” matches the noun before it.
  example: We need people who understands the market.
  corrected: We need people who understand the market.
  counterExample: We need a list of tasks that is complete.

- id: question-auxiliary
  patternId: subjectVerbAgreement
  rewrites:
    '^ @whWord? [do] not? he|she': does
    '^ @whWord? [do] it|this|anyone|everyone :base&:mostlyVerb': does
    '^ @whWord? [does] not? @baseFormSubject': do
    '^ @whWord? [has] not? @baseFormSubject': have
    '^ @whWord? [is] there any|many|some ADJ* :plural&!@singularInS !NOUN': are
    "here [is&!:contracted] the|some|my|our|@pluralNumber ADJ* NOUN? @pluralNoun !NOUN&!'s": are
    '^ @whWord? [does] not? these|those|the|@possessive ADJ* @pluralNoun :base&VERB': do
  message: The verb has to match the subject that comes after it.
  example: Do she work on Fridays?
  corrected: Does she work on Fridays?
  counterExample: Do it now.
