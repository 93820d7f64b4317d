- context: attributiveAdjective
  example:
    input: It was the initial plan.
    output: It was the first plan.
  counterExample: The reaction was only initial.
  replacements:
    additional: extra
    aforementioned: above
    annual: yearly
    approximate: rough
    best-known: most famous
    burgeoning: growing
    colloquial: informal
    concurrent: parallel
    considerable: great
    customary: usual
    cutting-edge: very modern
    distinct: separate
    distinguished: respected
    dwindling: shrinking
    elderly: older
    enduring: lasting
    ensuing: following
    entire: whole
    erstwhile: former
    escalating: growing
    esteemed: respected
    eventual: final
    exterior: outer
    far-reaching: broad
    fictional: made-up
    finest: best
    fledgling: new
    foremost: leading
    forthcoming: coming
    habitual: usual
    impending: coming
    inaugural: first
    indigenous: native
    initial: first
    integral: essential
    interim: temporary
    large: big
    largest: biggest
    lofty: high
    mammoth: huge
    miniature: tiny
    modern-day: modern
    monumental: huge
    mounting: growing
    nascent: new
    neighboring: nearby
    neighbouring: nearby
    notable: important
    novel: new
    ongoing: continuing
    ostensible: apparent
    overarching: overall
    pecuniary: financial
    potential: possible
    pre-eminent: leading
    preceding: previous
    predominant: main
    preeminent: leading
    preliminary: early
    present-day: modern
    pressing: urgent
    previous: earlier
    primary: main
    principal: main
    prior: earlier
    prolonged: long
    prospective: possible
    provisional: temporary
    purported: supposed
    putative: supposed
    renowned: famous
    requisite: necessary
    residual: remaining
    salutary: helpful
    significant: major
    sizable: big
    sole: only
    state-of-the-art: very modern
    subsequent: later
    substantial: large
    supplemental: extra
    supplementary: extra
    sweeping: broad
    upcoming: coming
    wealthiest: richest
    well-known: famous
    youthful: young

- context: predicativeAdjective
  example:
    input: The food was sufficient.
    output: The food was enough.
  counterExample: They had a sufficient reason.
  replacements:
    absent from: missing from
    accustomed to: used to
    adept at: good at
    adequate: good enough
    adjacent to: next to
    advantageous to: good for
    akin to: similar to
    amenable to: open to
    analogous to: similar to
    apparent: clear
    apprehensive about: worried about
    appropriate for: right for
    attributable to: due to
    averse to: against
    beneficial for: good for
    beneficial to: good for
    cognizant of: aware of
    commensurate with: in line with
    comparable to: similar to
    compulsory: required
    concerned about: worried about
    conducive to: good for
    consistent with: in line with
    contiguous with: next to
    contingent on: dependent on
    contingent upon: dependent on
    crucial for: very important for
    crucial to: very important to
    deceased: dead
    deleterious to: bad for
    detrimental to: bad for
    devoid of: without
    difficult: hard
    difficult for: hard for
    difficult to: hard to
    dissimilar to: different from
    distinct from: different from
    eligible to: allowed to
    equivalent to: equal to
    essential: very important
    essential for: needed for
    essential to: very important to
    evident from: clear from
    evident in: clear in
    exempt from: free from
    feasible to: possible to
    fortunate to: lucky to
    fraught with: full of
    identical to: the same as
    imperative: very important
    imperative to: vital to
    inadequate: not good enough
    indicative of: a sign of
    inferior to: worse than
    insufficient: not enough
    large: big
    larger than: bigger than
    mandatory: required
    mindful of: aware of
    more difficult: harder
    most difficult: hardest
    necessary for: needed for
    obligatory: required
    oblivious to: unaware of
    permissible: allowed
    pertinent to: relevant to
    present in: found in
    prevalent among: common among
    prevalent in: common in
    probable: likely
    proficient in: good at
    punctual: on time
    reliant on: dependent on
    reluctant to: unwilling to
    renowned as: famous as
    renowned for: famous for
    replete with: full of
    rife with: full of
    sufficient: enough
    suitable for: right for
    superior to: better than
    susceptible to: easily affected by
    tantamount to: the same as
    the largest: the biggest
    toxic to: poisonous to
    unaware: not aware
    vital for: very important for
    vital to: very important to
    well-known: famous

- context: quantifier
  example:
    input: Numerous firms closed.
    output: Many firms closed.
  counterExample: The numerous firms closed.
  replacements:
    a considerable amount of: a lot of
    a considerable number of: many
    a great deal of: a lot of
    a great number of: many
    a handful of: a few
    a host of: many
    a large amount of: a lot of
    a large number of: many
    a majority of: most
    a multitude of: many
    a myriad of: many
    a number of: several
    a plethora of: many
    a significant amount of: a lot of
    a significant number of: many
    a small amount of: a little
    a small number of: a few
    a small quantity of: a little
    a substantial amount of: a lot of
    a substantial number of: many
    a wide array of: many kinds of
    a wide variety of: many kinds of
    additional: more
    ample: plenty of
    an abundance of: plenty of
    copious: plenty of
    innumerable: countless
    large amounts of: a lot of
    large numbers of: many
    large quantities of: a lot of
    multiple: several
    myriad: many
    numerous: many
    sufficient: enough
    the majority of: most
    the vast majority of: almost all
    various: different
