subjectPronouns: [i, we, you, he, she, it, they]

objectPronouns: [me, us, you, him, her, it, them, itself, himself, herself, themselves]

anaphoricPronouns: [he, she, it, they, him, her, them, his, its, their]

possessives: [my, our, your, his, her, its, their]

quantifiers: [all, both, each, many, most, none, one, several, some, two]

modals: [will, would, can, could, may, might, must, shall, should]

presentAuxiliaries: [am, is, are, has, have, do, does]

pastAuxiliaries: [was, were, had, did]

pluralAuxiliaries: [are, were, have, do]

subordinators:
  [
    that,
    which,
    who,
    whom,
    whose,
    what,
    where,
    when,
    why,
    how,
    if,
    whether,
    because,
    although,
    though,
    while,
    whilst,
    unless,
    whereas,
  ]

negations: [not, 'no', never, neither, nor, none, nobody, nothing, without, hardly, rarely, few]

# What follows one of these may be hypothetical, so it cannot stand as a fact of its own.
conditions: [if, unless, whether, provided, suppose, assuming, whenever]

# A long opener that starts with one of these means the same after the main clause.
movablePrepositions: [in, on, at, during, after, before, since, until]

# A subject with one of these names nothing that a later sentence could refer to.
nonReferringWords:
  [
    'no',
    not,
    none,
    nobody,
    nothing,
    neither,
    few,
    each,
    every,
    any,
    anyone,
    everyone,
    only,
    there,
    what,
    or,
  ]

# These open a clause as well as a phrase.
clausePrepositions: [after, before, as, since, until, once]

# The tagger often misreads these conjunctions, and takes these verbs for nouns.
clauseOpeners: [although, though, whereas, while, whilst, unless]

exampleMarkers: [including, such as]

separableParticles: [up, out, off, down, back, away, together, in, on, over]

# An opener that ties its sentence to the previous one, and so stays in front.
connectives: [however, also, but, and, yet, meanwhile, moreover, furthermore, instead, still, now]

# A sentence that starts with one of these may have its subject after its verb.
locationPrepositions: [among, amongst, behind, beside, beneath, near, opposite]
