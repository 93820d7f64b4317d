- id: preposition-to-after-adjective
  patternId: adjectivePreposition
  match:
    - 'be~ not? ADV? equal|equivalent|proportional|parallel|contrary [with|of|than]'
    - 'be~ not? ADV? sensitive|vulnerable|prone|immune|resistant|exposed [of|at|against|with] !@timeNoun&!a&!the&!no'
    - 'be~ not? ADV? relevant|harmful|loyal|faithful [of|with|at] @possessive|the|this|health !@timeNoun'
    - 'be~ not? ADV? close|committed|dedicated|devoted [of|from] @determiner'
  suggestion: to
  message: 'This adjective takes “to”: equal to, sensitive to, close to.'
  example: It is very close from the station.
  corrected: It is very close to the station.
  counterExample: It is far from the station.

- id: preposition-of-after-adjective
  patternId: adjectivePreposition
  match:
    - 'be~ not? ADV? conscious|ashamed|suspicious|envious|worthy|representative [from|to|with] @determiner|:gerund'
    - 'be~ not? ADV? tired|sick|scared|frightened [to] waiting|working|doing|hearing'
    - 'regardless|irrespective [to|from|on]'
  suggestion: of
  message: 'This word takes “of”: conscious of, tired of, regardless of.'
  example: We pay regardless to age.
  corrected: We pay regardless of age.
  counterExample: I am tired from the trip.

- id: preposition-with-after-adjective
  patternId: adjectivePreposition
  match:
    - 'be~ not? ADV? pleased|delighted|impressed|happy|unhappy [of|from] the|@possessive|this|these'
    - 'be~ not? ADV? equipped|acquainted|obsessed|crowded|faced [of|from|to] @determiner|:plural'
    - 'in line|accordance|compliance|keeping [to|of] the|@possessive|this|these'
    - 'be~ in line [to] ADJ :canBeNoun'
  suggestion: with
  message: 'This word takes “with”: pleased with, equipped with, in line with.'
  example: We are pleased of the results.
  corrected: We are pleased with the results.
  counterExample: We are pleased to help.

- id: preposition-from-after-word
  patternId: verbPreposition
  match:
    - 'be~ not? ADV? absent|exempt|distinct|separate [of|to] the|@possessive|this|work|school|tax'
    - 'derive~|stem~&VERB|refrain~|abstain~|withdraw~ [of] @determiner|:gerund'
    - 'distinguish~ <object> [of|with] @determiner'
  suggestion: from
  message: 'This word takes “from”: absent from, derive from, refrain from.'
  example: She was absent of work.
  corrected: She was absent from work.
  counterExample: It is free of charge.

- id: preposition-to-after-verb
  patternId: verbPreposition
  match:
    - 'adhere~|conform~|correspond~|resort~&VERB|amount~&VERB [at|on|in] the|@possessive|these|this ADJ* rules|standards|policy|guidelines|schedule|requirements'
    - 'devote~|dedicate~ @possessive|more|much|some|a? lot? of? time|life|energy|effort [for|on|in] :gerund|@possessive|the|this'
    - 'owe~ <object> [at|for] @personObject'
    - 'relate~&VERB [with] the|this|@possessive ADJ* topic|issue|problem|question'
    - 'introduce~ me|us|you|him|her|them [with|at] @possessive|:name'
  suggestion: to
  message: 'This verb takes “to”: adhere to, devote time to, introduce someone to.'
  example: She devotes her time for teaching.
  corrected: She devotes her time to teaching.
  counterExample: We adhere to the rules.

- id: preposition-with-after-verb
  patternId: verbPreposition
  match:
    - 'interfere~|coincide~|interact~|compete~|sympathize~|negotiate~|communicate~ [to] @possessive|other|each ADJ? competitors|companies|other|work|plans'
    - 'replace~ <object> [for] a|an|another|new ADJ* one|NOUN&:singular&!@timeNoun&!fee&!while&!reason $'
    - 'be~ ADV? charged [of|for] fraud|murder|theft'
  suggestion: with
  message: 'This verb takes “with”: interfere with, replace one thing with another.'
  example: We replaced the router for a new one.
  corrected: We replaced the router with a new one.
  counterExample: We replaced it for a week.

- id: preposition-on-after-word
  patternId: verbPreposition
  match:
    - 'elaborate~|embark~|reflect~&VERB|capitalize~ [about|of] the|this|that|@possessive|a'
    - 'put~|place~ ADJ? emphasis|pressure|restrictions|limits [in|to|at] @determiner|:plural|@personObject'
    - 'waste~ @possessive|much|more|so|too? much? time|money [for|in] things|games|meetings|this|that'
    - 'a|an|the ADJ? ban|tax|restriction~ [for|to|against] smoking|cars|imports|sugar|alcohol|plastic'
  suggestion: on
  message: 'This word takes “on”: elaborate on, put pressure on, a ban on.'
  example: Could you elaborate about this?
  corrected: Could you elaborate on this?
  counterExample: We talked about this.

- id: preposition-for-after-word
  patternId: verbPreposition
  match:
    - 'qualify~|compensate~|opt~|strive~ [to|at|on] a|an|the|this ADJ* discount|refund|loan|grant|option|loss|delay'
    - 'criticize~|praise~|forgive~|punish~|reward~ <person> [of|about|on] :gerund|@possessive'
    - 'be~ not? ADV? known|notorious|renowned [by|of] its|their|his|her ADJ? quality|food|beaches|work|culture'
  suggestion: for
  message: 'This word takes “for”: qualify for, praise someone for, known for.'
  example: They criticized us of being late.
  corrected: They criticized us for being late.
  counterExample: She is known to the police.

- id: preposition-in-after-word
  patternId: nounPreposition
  match:
    - 'have~ ADJ|no|more? confidence|faith|trust [on|to|at|for] @possessive|you|the|them|him'
    - 'take~ ADJ? pride [of|on|for] @possessive|:gerund|the'
    - 'be~ not? ADV? engaged|enrolled|absorbed [on|at] a|the|this ADJ* research|discussion|conversation|activity'
  suggestion: in
  message: 'This word takes “in”: confidence in, take pride in, engaged in.'
  example: We have confidence on your team.
  corrected: We have confidence in your team.
  counterExample: We have the confidence to try.

- id: for-before-person
  patternId: adjectivePreposition
  match: 'it be~ not? @degreeAdverb|more? difficult|easy|hard|impossible|possible|necessary|better [to] <person> to :base'
  suggestion: for
  message: 'Use “for” to say who does the action: “it is hard for them to …”.'
  example: It is difficult to them to return to work.
  corrected: It is difficult for them to return to work.
  counterExample: It is important to me.

- id: write-to-someone
  patternId: verbPreposition
  rewrites:
    'am|are writing [(you)] to|because|about|in|regarding': 'to $1'
    'said|say~|explain~|introduce~ <object>? [for] me|us|him|them that|how|why|what|the': to
    'adapt~ [(the|a)] new environment|culture|situation|country': 'to $1'
  message: This verb takes “to” here.
  example: Could you explain for me how it works?
  corrected: Could you explain to me how it works?
  counterExample: I am writing you a short note.

- id: by-before-agent
  patternId: verbPreposition
  match: 'be~ not? ADV? caused|written|designed|followed|affected|approved|signed|invented|created|painted [of] @determiner|PROPN'
  suggestion: by
  unless: 'approved of'
  message: In the passive, “by” introduces who or what did it.
  example: The problem was caused of a bug.
  corrected: The problem was caused by a bug.
  counterExample: The plan was approved by the board.
