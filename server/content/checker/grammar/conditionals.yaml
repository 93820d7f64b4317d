- id: will-after-if
  patternId: conditional
  rewrites:
    '^|,|and|but if @baseFormSubject [will (:base&!be&!excuse&!allow&!forgive)]': '$1'
    '^|,|and|but if he|she|it [will (:base&!help)]': '$1.thirdPerson'
    '^ if <singularSubject> [will (:base)]': '$1.thirdPerson'
    '^ if <pluralSubject> [will (:base&!be)]': '$1'
    '^ if @baseFormSubject [will not] :base&!be': do not
    '^ if he|she|it [will not] :base&!be': does not
    '^ if there [will be] a|an|any|no ADJ* :singular': is
    '^ if there [will be] any|no|some? ADJ* :plural': are
    '^ if we|you|they [will be]': are
    '@modal :base !know&!ask&!see&!check&!tell&!wonder&!sure&!confirm&!decide* if @baseFormSubject [will (have|get|need|find|finish)]': '$1'
    'let me|us know if you [will (have|need)]': '$1'
    'in case <subject> [will (:base&!be)]': '$1'
    'provided|providing that? @baseFormSubject [will (:base&!be)]': '$1'
    'as long as @baseFormSubject [will (:base&!be)]': '$1'
    'if <singularSubject> [will be] :participle|ADJ !,* ,': is
    'if <pluralSubject> [will be] :participle|ADJ !,* ,': are
    '^ if <singularSubject> [will not] :base&!be': does not
    '^ if it [will be]': is
    'if anything|something|anyone|someone [will (:base&!be&!help&!do)]': '$1.thirdPerson'
  unless:
    - 'know|ask|see|check|tell|wonder|confirm|decide _? if i|we|they|he|she|it|the'
    - 'know|ask|see|check|tell|wonder|confirm|decide _? if you will !have&!need'
    - 'will be :gerund'
    - 'know if you will have time'
  message: In the “if” part of a real condition, use the present tense, not “will”.
  example: If it will rain, we will move indoors.
  corrected: If it rains, we will move indoors.
  counterExample: I don't know if it will rain.

- id: would-have-after-if
  patternId: conditional
  rewrites:
    'if <subject> [would have] :participle': had
    'if <subject> [would not have] :participle': had not
    'wish~ <subject> [would have] :participle': had
  unless: 'know~|ask~|wonder~|sure|see|doubt me|us? if'
  message: To imagine a different past, use “had” and the past participle after “if” or “wish”.
  example: If we would have known, we would have waited.
  corrected: If we had known, we would have waited.
  counterExample: I wonder if she would have waited.

- id: would-after-if
  patternId: conditional
  rewrites:
    'if i|we|they|he|she|it [would be]': were
    'if i|we|they|he|she|you [would (have)] !:participle&!been&!not': had
    'if i|we|they|he|she [would (:base&!like&!have&!be&!prefer&!rather&!mind&!only&!just)]': '$1.past'
    'if <singularSubject> [would be]': were
    'if <pluralSubject> [would be]': were
    'if <nounPhrase> [would (have)] !:participle&!been&!not': had
    'if <nounPhrase> [would (:base&!like&!have&!be&!prefer)]': '$1.past'
  unless:
    - 'know~|ask~|wonder~|sure|see|doubt|grateful|appreciate|as me|us|him|her|them|it? if'
    - 'would help|be _? if they|you|he|she'
  ifSentenceHas: 'would|could|might _* _* would|could|might'
  message: In the “if” part of an imagined situation, use the past tense, not “would”.
  example: If I would have more time, I would learn Japanese.
  corrected: If I had more time, I would learn Japanese.
  counterExample: I asked if they would help.

- id: third-conditional-result
  patternId: conditional
  rewrites:
    'if <subject> had not? :participle <upToComma> , <subject> would|could|might not? [(:base&!have&!be&!need&!like&!know&!still)]': have $1.participle
    '^ if <subject> had not? :participle <upToComma> , <subject> [had] not? :participle': would have
    '^ if <subject> had not? :participle <upToComma> , <subject> [will] not? have': would
    '^ if @baseFormSubject|he|she [(knew|saw|told|asked|checked|tested|started|left)] <upToComma> , <subject> would|could not? have :participle': had $1.participle
    '^ if <subject> [have|has] not? :participle <upToComma> , <subject> would|could not? have': had
    '^ if <subject> had|would have? :participle <upToComma> , <subject> would|could not? [(:past&:participle&!:base&!had)]': 'have $1'
  unlessSentenceHas: 'now|today|still'
  message: When the “if” part imagines a different past, the result is “would have” and the past participle.
  example: If we had tested it, we would find the bug.
  corrected: If we had tested it, we would have found the bug.
  counterExample: If we had tested it, we would be live now.

- id: second-conditional-result
  patternId: conditional
  rewrites:
    '^ if i were|was you ,? i [will]': would
    '^ if i|we had !:participle&!not&!,+ , i|we [will]': would
    '^ if i [am] you': were
    '^ if <subject> were|knew !,+ , <subject> [will]': would
  message: An imagined situation takes the past tense after “if”, and “would” in the result.
  example: If I were you, I will ask for more time.
  corrected: If I were you, I would ask for more time.
  counterExample: If I have time, I will call.

- id: wish-with-past
  patternId: conditional
  rewrites:
    'i|we wish i|we [can]': could
    'i|we wish i|we [have] !:participle': had
    'i|we wish i|we|it [am|are|is]': were
    'i|we wish i|we [(know|live|speak)]': '$1.past'
    'i|we [wish] you|it|they|everything will|can|are|is': hope
    'i|we wish i|we [would have] !:participle&!been': had
    'i|we wish i|we [(:past&VERB&!had&!could)] !,* yesterday|earlier|last|before': had $1.participle
  message: “Wish” takes a past form for something that is not true. For something possible, use “hope”.
  example: I wish I can join you.
  corrected: I wish I could join you.
  counterExample: I wish you a good trip.

- id: past-after-high-time
  patternId: conditional
  rewrites:
    'it is high|about time <subject> [(:base&!:past&VERB)]': '$1.past'
    'would rather you|we|they|he|she [do not]': did not
  message: After “it is high time” and “I would rather you”, use a past form, even for the present.
  example: It is high time we act.
  corrected: It is high time we acted.
  counterExample: It is time to act.
