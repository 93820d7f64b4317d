- context: transitiveVerb
  examples:
    They halted the work.: They stopped the work.
  counterExamples:
    - They demonstrated in Leeds.
  replacements:
    amend: change
    analyze: study
    assist: help
    author: write
    cease: stop
    combat: fight
    constrain: limit
    contravene: break
    curb: limit
    deem: consider
    demonstrate: show
    discover: find
    display: show
    donate: give
    endorse: support
    engender: cause
    evade: avoid
    halt: stop
    initiate: start
    inspect: check
    instigate: start
    jettison: drop
    lessen: reduce
    manufacture: make
    omit: leave out
    oust: force out
    proclaim: declare
    prohibit: ban
    reinstate: bring back
    remedy: fix
    repair: fix
    repeal: cancel
    restrict: limit
    retain: keep
    showcase: show
    spearhead: lead
    verify: confirm
  exceptions:
    analyze: blood, by, sample, to
    assist: in, suicide
    combat: mission, operation, role, troop
    deem: as, that
    demonstrate: against, method, methodology, outside, successfully, technique, technology
    discover: herself, himself, themselves
    donate: blood, kidney, organ
    evade: tax
    halt: at
    manufacture: case, consent, crisis, evidence, industry, job, output, plant, process, sector
    prohibit: to
    repair: relation, relationship
    retain: attorney, by, lawyer

- context: activeVerb
  examples:
    She obtained a visa.: She got a visa.
  counterExamples:
    - A visa was obtained.
    - We saw three preceding forces.
  replacements:
    abolish: get rid of
    abut: border
    accomplish: achieve
    adjoin: border
    afflict: affect
    assist: help
    attain: reach
    attend: go to
    await: wait for
    calculate: work out
    comprehend: understand
    deceive: trick
    defeat: beat
    depart: leave
    diminish: reduce
    emphasize: stress
    enable: allow
    encompass: cover
    endanger: threaten
    entail: involve
    impair: weaken
    incorporate: include
    inhabit: live in
    initiate: start
    investigate: look into
    mimic: copy
    obtain: get
    outlaw: ban
    possess: have
    precede: come before
    presage: predict
    procure: get
    receive: get
    recollect: remember
    regain: get back
    resemble: look like
    retain: keep
    signify: mean
    utilize: use
  exceptions:
    abolish: and, assembly, council, job, office, or, post
    attain: comprehension, degree, independence, knowledge, licence, license, success, understanding
    attend: physician
    await: her, him, me, them, trial, us, you
    calculate: and
    deceive: herself, himself, themselves
    defeat: amendment, bill, motion, object, proposal, purpose
    depart: life
    enable: with
    incorporate: in, into, it, them
    investigate: crime, death, murder, police
    possess: cannabis, cocaine, drug, firearm, gun, of, weapon
    precede: her, him
    receive: end, guest, visitor
    regain: composure, consciousness, ground, momentum, steam
    resemble: closely, more, most, strongly

- context: passiveVerb
  examples:
    The law was enacted in May.: The law was passed in May.
  counterExamples:
    - They staged in May.
  replacements:
    accomplish by: do by
    accomplish through: do through
    acquit of: clear of
    affix to: attach to
    allocate to: give to
    anticipate: expect
    appoint as: name as
    associate with: link with
    authorize to: allow to
    award to: give to
    believe to: think to
    bestow on: give to
    bestow upon: give to
    categorize as: class as
    characterize by: mark by
    classify as: class as
    commend for: praise for
    compel to: force to
    complete: finish
    compose of: make up of
    comprise of: make up of
    conceal by: hide by
    conduct in: carry out in
    consider to: think to
    construct between: build between
    construct by: build by
    construct in: build in
    construct on: build on
    construct to: build to
    construct with: build with
    convert into: turn into
    convert to: change to
    convict of: find guilty of
    create from: make from
    derive from: take from
    detain by: hold by
    detect in: find in
    dismiss from: remove from
    dispatch to: send to
    distribute among: share among
    distribute to: give out to
    divide into: split into
    earmark for: set aside for
    embed in: set in
    employ to: use to
    equip with: fit with
    erect in: put up in
    erect on: put up on
    establish by: set up by
    establish in: set up in
    establish on: set up on
    establish to: set up to
    estimate to: think to
    evacuate from: move out of
    evict from: force out of
    exclude from: leave out of
    expel from: throw out of
    extract from: take from
    fabricate from: make from
    form from: make from
    grant to: give to
    hospitalize: take to hospital
    imprison: jail
    incorporate into: build into
    injure: hurt
    insert into: put into
    intend as: mean as
    intend for: mean for
    inter: bury
    issue to: give to
    maintain at: keep at
    observe at: see at
    observe by: see by
    observe in: see in
    observe on: see on
    perceive as: see as
    permit to: allow to
    place in: put in
    place into: put into
    place on: put on
    portray as: show as
    portray by: play by
    predict to: expect to
    produce from: make from
    produce in: make in
    prohibit from: ban from
    provide with: give
    recognize as: see as
    reconsider: look at again
    refer to as: call
    regard as: see as
    relegate to: move down to
    rename as: rename
    require for: need for
    restrict to: limit to
    retain in: keep in
    retrieve from: take from
    select as: choose as
    select for: choose for
    separate into: split into
    store in: keep in
    submit to: send to
    succeed by: follow by
    summon to: call to
    transfer to: move to
    transform into: turn into
    transmit to: send to
    transport by: carry by
    transport from: carry from
    transport to: take to
    unearth in: dig up in
    view as: see as
  exceptions:
    complete: application, by, form, pass, questionnaire, survey
    convert to: catholicism, christianity, islam, judaism
    derive from: name, word
    produce in: response
    recognize as: formally, legally, officially
    regard as: to

- context: intransitiveVerb
  examples:
    The noise ceased at night.: The noise stopped at night.
  counterExamples:
    - It never ceases to amaze me.
    - It was caused by fluctuating prices.
    - Scores improved from 5 to 9.
    - They intervened in June.
  replacements:
    acquiesce: give in
    apologize: say sorry
    capitulate: give in
    cease: stop
    collaborate: work together
    collapse:
      fall down: bridge, building, roof, wall
    commence: start
    convene: meet
    cooperate: work together
    decrease: fall
    depart: leave
    deteriorate: get worse
    disband: break up
    disintegrate: fall apart
    dissipate:
      die out: cyclone, depression, hurricane, storm, system
    dwell: live
    elapse: pass
    emigrate: move abroad
    ensue: follow
    explode: blow up
    flee: run away
    flourish: do well
    fluctuate: go up and down
    improve: get better
    intervene: step in
    occur: happen
    participate: take part
    perish: die
    persevere: keep going
    persist: continue
    perspire: sweat
    plummet: fall fast
    proceed:
      go ahead: deal, plan, project, trial, work
    proliferate: spread
    prosper: do well
    protrude: stick out
    reappear: come back
    reconvene: meet again
    recur: happen again
    relocate: move
    reply: answer
    resign: step down
    resume: start again
    retaliate: fight back
    skyrocket: rise fast
    subside:
      die down: rain, storm, violence, wind
    thrive: do well
    vacillate: hesitate
    vanish: disappear
    worsen: get worse
  exceptions:
    cease: being
    convene: by
    decrease: in
    depart: from
    ensue: from
    explode: growth, in, into, market, number, onto, popularity, population, price, scene, with
    flee: abroad, back, into, to
    improve: at, by, from, how, on, upon, what
    intervene: in
    occur:
      across, along, also, among, around, as, at, between, from, in, mainly, naturally, near, on,
      only, over, throughout, to, widely, with, within
    participate: in
    persist: in, with
    reply: by, directly, with
    resign: herself, himself, to

- context: infinitiveVerb
  examples:
    We attempted to call.: We tried to call.
  counterExamples:
    - They proceeded to the gate.
  replacements:
    appear to: seem to
    aspire to: hope to
    attempt to: try to
    begin to: start to
    commence to: start to
    consent to: agree to
    contrive to: manage to
    decline to: refuse to
    desire to: want to
    elect to: choose to
    endeavor to: try to
    endeavour to: try to
    hasten to: hurry to
    have a tendency to: tend to
    have an obligation to: have to
    have the intention to: plan to
    make a commitment to: promise to
    make a decision to: decide to
    make an attempt to: try to
    make an effort to: try to
    neglect to: fail to
    opt to: choose to
    pledge to: promise to
    proceed to: go on to
    profess to: claim to
    purport to: claim to
    seek to: try to
    strive to: try hard to
    take measures to: act to
    take steps to: act to
    vow to: promise to
    wish to: want to
    yearn to: long to

- context: simpleObjectVerb
  examples:
    The job requires a degree.: The job needs a degree.
  counterExamples:
    - The job requires us to travel.
    - They are in order of decreasing heat.
  replacements:
    locate: find
    request: ask for
    require: need
    symbolize: stand for
  exceptions:
    locate: at, foot, in, kilometer, kilometre, km, meter, metre, mile, near, on
    request: any
    require: act, all, law, regulation, rule, section

- context: linkingVerb
  examples:
    Prices will remain high.: Prices will stay high.
  counterExamples:
    - Only two rooms remain.
  replacements:
    appear: seem
    remain: stay
  exceptions:
    appear: alive
    remain:
      able, likely, one, possible, responsible, unable, unanswered, uncertain, unclear, unknown,
      unlikely, unresolved, unsolved

- context: passiveObjectVerb
  examples:
    She was awarded a medal.: She was given a medal.
  counterExamples:
    - They were awarded for their work.
  replacements:
    award: give
    grant: give
