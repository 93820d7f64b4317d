subjectPronouns: [i, we, you, he, she, it, they]
objectPronouns: [me, us, you, him, her, it, them, itself, himself, herself, themselves]
possessives: [my, our, your, his, her, its, their]
modals: [will, would, can, could, may, might, must, shall, should]
presentAuxiliaries: [am, is, are, has, have, do, does]
pastAuxiliaries: [was, were, had, did]
pluralAuxiliaries: [are, were, have, do]
subordinators: [that, which, who, whom, whose, what, where, when, why, how, if, whether, because, although, though, while, whilst, unless, whereas]
negations: [not, "no", never, neither, nor, none, nobody, nothing, without, hardly, rarely, few]
hedges: [perhaps, possibly, probably, likely, unlikely, apparently, allegedly, reportedly, supposedly, seems, seem, seemed, appears, appear, thought, believed, expected, said]

# What follows one of these may be hypothetical, so it cannot stand as a fact of its own.
conditions: [if, unless, whether, provided, suppose, assuming, either, whenever]

# A subject with one of these names nothing that a later sentence could refer to.
nonReferringWords: ["no", not, none, nobody, nothing, neither, few, each, every, any, anyone, everyone, only, there, what, or]

# Base forms. A clause after one of these is someone's claim, and stays attached to the claimant.
reportingVerbs: [say, tell, state, claim, argue, suggest, believe, think, report, add, warn, explain, note, insist, allege, announce, estimate, predict, expect, hope, fear, feel, write, conclude, find, show, propose, admit, deny, assume, agree, judge, confirm, hypothesize, recommend, ask]

# Base forms. After a comma, the participle gives the result of the whole clause: “, making…”.
resultVerbs: [make, cause, lead, result, allow, enable, force, prompt, create, mean, suggest, indicate, give, bring, leave, put, reduce, increase, raise, prevent, help, ensure, spark, trigger, mark, reflect, end, provide, produce, improve, lower, limit, let, kill, injure, destroy, damage, represent, highlight, link, connect, form]

# Base forms. After a comma, the participle has the subject of the clause: “, saying…”.
subjectVerbs: [say, add, note, argue, claim, cite, call, describe, warn, explain, insist, state, become, win, earn, score, reach, receive, sell, play, serve, finish, beat, defeat, replace, use, work, write, move, travel, arrive, return, appear, cover, offer, take, focus, peak, lose, gain, join, spend]

# Participles that describe the subject as it is, and those that tell an event in its past.
stateParticiples: [known, called, named, located, situated, based, titled, entitled, owned, nicknamed, considered, abbreviated, spelled]
eventParticiples: [born, founded, established, built, created, formed, released, published, launched, written, directed, produced, designed, developed, opened, introduced, completed, discovered, constructed, recorded, signed, elected, educated, raised, invented, composed]

irregularPlurals: [people, men, women, children, police, mice, teeth, feet, bacteria, criteria]

# The head of “a number of firms” is not what the phrase refers to.
partitiveNouns: [number, lot, majority, minority, range, variety, couple, total, percent, half, part, kind, type, sort, series, set, amount, rest, pair, proportion, quarter, third]

# As an appositive, one of these sums up the whole clause: “, a move that…”.
summaryNouns: [move, decision, step, increase, rise, drop, fall, decrease, change, process, trend, fact, result, figure, record, feat, practice, phenomenon, achievement, event, finding, approach]

separableParticles: [up, out, off, down, back, away, together, in, on, over]

# The link after a clause, and the opener of the new sentence. The first match wins.
clauseLinks:
  and so: so
  and yet: but
  and therefore: so
  and thus: so
  and: ""
  but: but
  yet: but
  so: so
  even though: but
  although: but
  though: but
  whereas: but
  however ,: but
  while: meanwhile,
  whilst: meanwhile,
  because: this is because
  after which: after that,
  at which point: at that point,
  where: there,
  when: at that time,

# The link before the first clause, and the opener of the second sentence.
leadingClauseLinks:
  even though: but
  although: but
  though: but
  whereas: but
  because: so
