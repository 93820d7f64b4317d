# Formal verbs whose plain equivalent suits only one pattern: verb, object, link, complement.
- verbs: [allow, enable, permit]
  link: to
  complement: infinitive
  plainVerb: let
  keepsLink: false
  example:
    input: The app enables users to pay
    output: The app lets users pay
  counterExample: They were allowed time to rest

- verbs: [cause, compel]
  link: to
  complement: infinitive
  plainVerb: make
  keepsLink: false
  example:
    input: Frost caused the pipe to burst
    output: Frost made the pipe burst
  counterExample: Frost caused damage to roads

- verbs: [instruct]
  link: to
  complement: infinitive
  plainVerb: tell
  keepsLink: true
  example:
    input: She instructed the staff to leave
    output: She told the staff to leave
  counterExample: She instructed pupils in music

- verbs: [prompt]
  link: to
  complement: infinitive
  plainVerb: lead
  keepsLink: true
  example:
    input: The loss prompted the bank to act
    output: The loss led the bank to act
  counterExample: It prompted a decision to close

- verbs: [prevent, preclude]
  link: from
  complement: gerund
  plainVerb: stop
  keepsLink: true
  example:
    input: Rain prevented us from playing
    output: Rain stopped us from playing
  counterExample: It prevents damage from frost

- verbs: [prohibit, bar]
  link: from
  complement: gerund
  plainVerb: ban
  keepsLink: true
  example:
    input: The law prohibits them from selling it
    output: The law bans them from selling it
  counterExample: The law prohibits imports from Peru

- verbs: [provide, supply, furnish]
  link: with
  complement: noun
  plainVerb: give
  keepsLink: false
  example:
    input: It provides pupils with a meal
    output: It gives pupils a meal
  counterExample: It provides meals with care and with speed

- verbs: [describe]
  link: as
  complement: noun
  plainVerb: call
  keepsLink: false
  example:
    input: She described the plan as a mistake
    output: She called the plan a mistake
  counterExample: She described the town as it was

- verbs: [regard, perceive, view]
  link: as
  complement: noun
  plainVerb: see
  keepsLink: true
  example:
    input: They regard the plan as a threat
    output: They see the plan as a threat
  counterExample: They viewed the house as it burned

- verbs: [depict, portray]
  link: as
  complement: noun
  plainVerb: show
  keepsLink: true
  example:
    input: The film portrays him as a hero
    output: The film shows him as a hero
  counterExample: He was portrayed as a hero

- verbs: [transform, convert]
  link: into
  complement: noun
  plainVerb: turn
  keepsLink: true
  example:
    input: They converted the barn into a house
    output: They turned the barn into a house
  counterExample: They converted the penalty

- verbs: [divide]
  link: into
  complement: noun
  plainVerb: split
  keepsLink: true
  example:
    input: They divide the class into two groups
    output: They split the class into two groups
  counterExample: The issue divides the class

- verbs: [transport]
  link: to
  complement: noun
  plainVerb: carry
  keepsLink: true
  example:
    input: Ships transport the coal to the port
    output: Ships carry the coal to the port
  counterExample: They use public transport to the port
