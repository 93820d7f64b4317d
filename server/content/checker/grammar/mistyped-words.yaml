- id: mistyped-word
  patternId: soundAlikeWord
  rewrites:
    '^|,|you [pleas] $|@baseVerb|send|call|check|help|note': please
    'the|a|@possessive|this [hole] system|thing|project|company|report|process|point|idea|place|house|city|group|class|morning|afternoon|night|month|weekend|book|document|new|lot': whole
    '[own~] me|us|him|them|you NUM|SYM|money': owe~
    '[own~] me|us|him|them|you an|a apology|favor|explanation|drink': owe~
    'fall~ [sleep]': asleep
    'worth the [afford]': effort
    'make~ an|every [afford]': effort
    '[sing~] the|a|this|our|your ADJ? contract|agreement|form|lease|document|petition': sign~
    '@finiteBe|been not? @midAdverb? [planing] to|a|an|on|for': planning
    'as|than [planed]': planned
  message: This is a real word, but it looks like a slip for a similar one.
  example: You still own me twenty quid.
  corrected: You still owe me twenty quid.
  counterExample: They own three flats.

- id: of-for-off
  patternId: soundAlikeWord
  match:
    - 'bite~ [of] more'
    - 'call~|put~|turn~|switch~|pay~|lay~|show~|drop~|rip~ <object> [of] $|,|at|until|because|before|when'
    - 'turn~|switch~|put~|call~|pay~|take~|lay~ [of] the|@possessive'
    - 'a|the|NUM day|days|week|afternoon|time [of] $|,|on|tomorrow|next'
  suggestion: 'off'
  unless:
    - 'DET|ADJ|@possessive|NOUN|in|of turn~|switch~|call~|pay~|take~ of'
    - 'a|the bite of'
    - 'the lay of'
  message: “Off” has two f’s. “Of” is a different word.
  example: Don’t bite of more than you can chew.
  corrected: Don’t bite off more than you can chew.
  counterExample: At the turn of the century, prices rose.

- id: two-prepositions
  patternId: extraPreposition
  match: 'NOUN|VERB about [of] NOUN|@determiner'
  suggestion: ''
  unless: 'think~|go~|come~|set~|bring~ about'
  message: One preposition is enough here.
  example: We had a long discussion about of prices.
  corrected: We had a long discussion about prices.
  counterExample: We had a discussion about prices.
