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
    'i|we [here] that|you|from': hear
    'to|will [here] from|that|about': hear
    'will|to|please|i [right] to|a|an|back !NOUN&!$': write
    'a|is|was|sounds|so [grate] time|idea|job|day|news|team|$': great
    'do~ not [no] the|what|how|where|if|why|when|who|him|her|that|$': know
    'let me|us [no] $|if|when|what|,|whether': know
    'next|last|this|per [weak] $|,|and': week
    'to|will|can|could [meat] you|the|at|up|with|tomorrow': meet
    'to|will|can [by] a|an|some|it|them $|ADJ|NOUN': buy
    'i|we [red] the|your|it|a|an|that': read
    'to|will|can|please|not [weight] for|until|here|a': wait
    'i|we|he|she|they [new] that|it|the|about|you|nothing': knew
    'an|per|one|half [our] $|ago|later|late': hour
    '@modal|to [brake] the|a|down|it': break
    'of [coarse] $|,': course
    'not|am|are [shore] $|if|that|about|what|whether': sure
    'to|please|will|can [cheek|chick] the|it|your|if|that': check
    '@modal|to [leaf] the|a|early|now|at': leave
    '@modal|to [live] early|now|the|me|it|him|her|them $|office|house|room|meeting|alone|here|on|at': leave
    'you|it|back|them|him|her|me [latter] $|today|,': later
    'are|am|is you|we|they|i|it? not? [read] to start|go|leave|begin|order|help': ready
    'want~|like|need~ to [now] the|what|how|if|when|where|why|more !VERB&!AUX': know
    'have~ not? never|ever? [herd] from|of|about|that|the': heard
    'am|are|is|get~|was|were [board] of|with': bored
    'i|we|he|she|they [past] the|my|his|her|our|their': passed
    '[wen] @subjectPronoun': when
  unless:
    - 'and|or to right'
    - 'the right to right'
    - 'to live the|now|it|early'
    - 'board of directors|trustees|governors'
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
