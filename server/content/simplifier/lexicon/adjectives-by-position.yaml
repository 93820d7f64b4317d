- context: attributiveAdjective
  examples:
    It was the initial plan.: It was the first plan.
  counterExamples:
    - The reaction was only initial.
    - It shows large variability.
  replacements:
    additional: extra
    aforementioned: above
    aforesaid: above
    annual: yearly
    assorted: different
    best-known: most famous
    burgeoning: growing
    challenging: difficult
    colloquial: informal
    cutting-edge: very modern
    differing: different
    dwindling: shrinking
    enduring: lasting
    ensuing: following
    entire: whole
    erstwhile: former
    escalating: growing
    esteemed: respected
    eventual:
      final: aim, goal, outcome, result
    famed: famous
    far-reaching: broad
    fictional:
      made-up: city, country, language, name, town, village
    foremost: leading
    habitual: usual
    inaugural: first
    indigenous:
      native: animal, forest, language, plant, species, tree
    initial: first
    large: big
    largest: biggest
    miscellaneous: various
    modern-day: modern
    neighboring:
      nearby: area, city, island, town, village
    neighbouring:
      nearby: area, city, island, town, village
    notable:
      important: building, change, difference, example, exception, feature, figure, work
    pecuniary: financial
    potential: possible
    pre-eminent: leading
    preceding: previous
    predominant: main
    preeminent: leading
    present-day: modern
    pressing: urgent
    primary: main
    principal: main
    prolonged: long
    purported: supposed
    putative: supposed
    rapid: fast
    requisite: necessary
    resultant: resulting
    revised: updated
    salutary: helpful
    severe: serious
    sole: only
    state-of-the-art: very modern
    sundry: various
    utmost: greatest
    varying: different
    wealthiest: richest
    well-known: famous
    world-renowned: world-famous
  exceptions:
    annual: account, fifth, first, fourth, general, plant, rate, report, second, sixth, third
    inaugural: address, ball, speech
    initial: capital, condition, cost, expense, letter, offering, value
    large: degree, extent, part, proportion, quantity, scale, uncertainty, variability, variation, very
    potential: energy, opportunity
    primary: and, campaign, cancer, care, cell, cirrhosis, color, colour, decomposition, education,
      election, endpoint, forest, health, industry, infection, key, legislation, market, or,
      prevention, producer, product, production, pupil, school, season, secondary, source, teacher,
      tumor, tumour, vote
    principal: amount, dancer, footage, investigator, officer, payment, photography, researcher, scientist
    rapid: acceptance, cooling, decline, development, eye, recent, series, transit
    severe:
      acute, cold, criticism, cyclone, expression, frost, gale, heat, look, penalty, punishment,
      rain, restriction, sentence, storm, style, test, thunderstorm, tropical, weather, wind, winter
    sole: custody, discretion, ownership, responsibility, right, trader
    well-known: effect, example, fact, issue, measure, method, phenomenon, problem, risk

- context: predicativeAdjective
  examples:
    The food was sufficient.: The food was enough.
  counterExamples:
    - They had a sufficient reason.
  replacements:
    absent from: missing from
    abundant in: common in
    accountable for: responsible for
    accurate:
      correct: figure, information, report
    accustomed to: used to
    acquainted with: familiar with
    adept at: good at
    adjacent to: next to
    advantageous to: good for
    akin to: similar to
    alarmed by: worried by
    amenable to: open to
    analogous to: similar to
    anxious about: worried about
    anxious to: keen to
    apparent: clear
    apparent that: clear that
    apprehensive about: worried about
    appropriate for: right for
    astonished by: amazed by
    attributable to: due to
    averse to: against
    beneficial for: good for
    beneficial to: good for
    certain that: sure that
    challenging: hard
    characteristic of: typical of
    cognizant of: aware of
    comparable to: similar to
    compulsory: required
    concerned about: worried about
    concerned that: worried that
    conducive to: good for
    confident that: sure that
    consistent with: in line with
    content with: happy with
    contiguous with: next to
    contingent on: dependent on
    contingent upon: dependent on
    convinced that: sure that
    critical for: very important for
    crucial for: very important for
    crucial that: very important that
    crucial to: very important to
    deceased: dead
    deleterious to: bad for
    delighted: very happy
    delighted to: very happy to
    delighted with: very happy with
    detrimental to: bad for
    devoid of: without
    difficult: hard
    difficult for: hard for
    difficult to: hard to
    dissatisfied with: not happy with
    dissimilar to: different from
    distinct from: different from
    eager to: keen to
    endemic to: found only in
    enthusiastic about: excited about
    equivalent to: equal to
    essential for: needed for
    essential that: very important that
    essential to: very important to
    evident: clear
    evident from: clear from
    evident in: clear in
    evident that: clear that
    exempt from: free from
    fascinated by: very interested in
    fearful of: afraid of
    fearful that: afraid that
    feasible to: possible to
    forbidden: not allowed
    fortunate to: lucky to
    fraught with: full of
    furious about: very angry about
    greater than:
      more than: number, value
    harmful for: bad for
    harmful to: bad for
    identical: the same
    identical to: the same as
    illegal to: against the law to
    imminent: coming soon
    imperative that: very important that
    inaccurate: not correct
    inadequate: not good enough
    inappropriate for: not right for
    incapable of being: not able to be
    incomplete: not complete
    inconvenient: not convenient
    indicative of: a sign of
    indigenous to: native to
    ineffective: not effective
    influential in: important in
    instrumental in: important in
    insufficient: not enough
    insufficient to: not enough to
    intact:
      not damaged: body, building, house, structure, wall
    integral to: very important to
    invisible to: not visible to
    irrefutable: impossible to deny
    irrelevant: not relevant
    large: big
    larger: bigger
    larger than: bigger than
    mandatory: required
    mindful of: aware of
    mindful that: aware that
    more difficult: harder
    most difficult: hardest
    necessary for: needed for
    obligatory: required
    oblivious to: unaware of
    ongoing: still going on
    optimistic: hopeful
    optimistic about: hopeful about
    permissible: allowed
    permitted: allowed
    pertinent to: relevant to
    pleased with: happy with
    preferable to: better than
    prevalent among: common among
    prevalent in: common in
    probable: likely
    probable that: likely that
    proficient in: good at
    prohibited: not allowed
    punctual: on time
    reliant on: dependent on
    reliant upon: dependent on
    reluctant to: not keen to
    reminiscent of: similar to
    renowned as: famous as
    renowned for: famous for
    replete with: full of
    rife with: full of
    satisfied with: happy with
    sceptical about: doubtful about
    skeptical about: doubtful about
    sufficient: enough
    sufficient for: enough for
    sufficient to: enough to
    suitable for: right for
    susceptible to: easily affected by
    the largest: the biggest
    thrilled to: very happy to
    toxic to: poisonous to
    unacceptable: not acceptable
    unaccustomed to: not used to
    unaffected: not affected
    unaffected by: not affected by
    unaffordable: too expensive
    unavailable: not available
    unaware: not aware
    unaware of: not aware of
    unaware that: not aware that
    uncertain: not certain
    unclear: not clear
    unconnected to: not connected to
    unconvinced: not convinced
    undeniable: impossible to deny
    unfamiliar with: not familiar with
    unfinished: not finished
    unfit for: not fit for
    unhappy with: not happy with
    unharmed: not hurt
    unhurt: not hurt
    unimportant: not important
    uninjured: not hurt
    uninterested in: not interested in
    unknown: not known
    unlikely to: not likely to
    unnecessary: not needed
    unpopular: not popular
    unprepared for: not ready for
    unproven: not proven
    unrealistic: not realistic
    unrelated to: not related to
    unreliable: not reliable
    unresolved: not settled
    unsafe: not safe
    unsuccessful: not successful
    unsuitable for: not right for
    unsuited to: not suited to
    unsure: not sure
    unsure of: not sure of
    unwilling: not willing
    unwilling to: not willing to
    vital: very important
    vital for: very important for
    vital that: very important that
    vital to: very important to
    widespread: common
  exceptions:
    large: too
    optimistic: overly, too
    unclear: exactly
    unknown: to
    vital: absolutely, for, less, more, most, not, to

- context: quantifier
  examples:
    Numerous shops closed.: Many shops closed.
  counterExamples:
    - These numerous shops closed.
  replacements:
    a broad range of: many different
    a considerable amount of: a lot of
    a considerable number of: many
    a fair amount of: quite a lot of
    a good deal of: a lot of
    a great deal of: a lot of
    a great number of: many
    a growing number of: more and more
    a handful of: a few
    a host of: many
    a huge number of: very many
    a large amount of: a lot of
    a large number of: many
    a majority of: most
    a multitude of: many
    a myriad of: many
    a number of: several
    a plethora of: many
    a raft of: many
    a range of: different
    a significant amount of: a lot of
    a significant number of: many
    a slew of: many
    a small amount of: a little
    a small number of: a few
    a small quantity of: a little
    a substantial amount of: a lot of
    a substantial number of: many
    a variety of: different
    a vast number of: very many
    a wealth of: a lot of
    a wide array of: many kinds of
    a wide range of: many different
    a wide variety of: many kinds of
    additional: more
    adequate:
      enough:
        food, funding, information, money, protection, resource, sleep, space, staff, supply, time,
        water
    ample: plenty of
    an abundance of: plenty of
    an increasing number of: more and more
    certain:
      some:
        animal, area, case, cell, circumstance, condition, country, drug, food, gene, group, kind,
        part, people, plant, situation, species, type, word
    considerable:
      a lot of:
        attention, damage, debate, effort, evidence, experience, interest, money, support, time,
        uncertainty, work
    copious: plenty of
    further:
      more:
        action, analysis, attack, change, cut, damage, delay, detail, discussion, evidence, growth,
        help, increase, information, investigation, job, loss, problem, question, research, rise,
        study, talk, test, testing, time, training, work
    growing numbers of: more and more
    increasing numbers of: more and more
    innumerable: countless
    large amounts of: a lot of
    large numbers of: many
    large quantities of: a lot of
    minimal:
      very little: damage, effect, effort, impact, risk, training
    multiple:
      several: attempt, award, copy, country, device, injury, language, layer, level, location,
        occasion, reason, report, site, source, stage, time, user, version, way
    myriad: many
    numerous: many
    sufficient: enough
    the majority of: most
    the overwhelming majority of: almost all
    the vast majority of: almost all
    various: different
    vast amounts of: a lot of
  exceptions:
    a range of: different, other
    a variety of: different, other
    further: be, is
