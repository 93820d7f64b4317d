- context: transitiveVerb
  example:
    input: They conducted a survey.
    output: They carried out a survey.
  counterExample: The wire conducts well.
  replacements:
    abolish: end
    aid: help
    allocate: assign
    analyze: study
    anticipate: expect
    assist: help
    attain: reach
    author: write
    authorize: approve
    cease: stop
    combat: fight
    commemorate: honour
    conduct: carry out
    constrain: limit
    contravene: break
    curb: limit
    deem: consider
    defeat: beat
    demonstrate: show
    detect: find
    diminish: reduce
    discover: find
    display: show
    eliminate: remove
    emit: give off
    enact: pass
    endorse: support
    engender: cause
    evade: avoid
    evaluate: assess
    exhibit: show
    expel: force out
    finalize: finish
    foster: encourage
    halt: stop
    hamper: slow
    hinder: slow
    impede: slow
    incorporate: include
    inhibit: limit
    initiate: start
    inspect: check
    instigate: start
    jettison: drop
    lessen: reduce
    notify: inform
    omit: leave out
    oversee: manage
    permit: allow
    proclaim: declare
    prohibit: ban
    protract: extend
    reassess: review
    reconsider: rethink
    reinforce: strengthen
    reinstate: bring back
    remedy: fix
    renovate: fix up
    repair: fix
    repeal: cancel
    request: ask for
    restrict: limit
    retain: keep
    retrieve: get back
    revise: update
    showcase: show
    spearhead: lead
    tackle: deal with
    thwart: block
    transfer: move
    transform: change
    transport: carry
    undermine: weaken
    underscore: highlight
    undertake: carry out
    verify: confirm
    withstand: resist

- context: activeVerb
  example:
    input: She obtained a visa.
    output: She got a visa.
  counterExample: A visa was obtained.
  replacements:
    abut: border
    accomplish: achieve
    adjoin: border
    afflict: affect
    assist: help
    attain: reach
    attempt: try
    attend: go to
    await: wait for
    comprehend: understand
    contemplate: consider
    depart: leave
    detect: find
    eliminate: remove
    emphasize: stress
    enable: allow
    encompass: cover
    encounter: come across
    entail: involve
    feature: include
    garner: get
    induce: cause
    influence: affect
    inhabit: live in
    initiate: start
    investigate: look into
    obtain: get
    permit: allow
    possess: have
    precede: come before
    presage: predict
    procure: get
    receive: get
    resemble: look like
    retain: keep
    signify: mean
    undergo: go through
    undermine: weaken
    underpin: support
    utilize: use
    witness: see

- context: passiveVerb
  example:
    input: The law was enacted in May.
    output: The law was passed in May.
  counterExample: They staged in May.
  replacements:
    acquit of: clear of
    affix to: attach to
    anticipate to: expect to
    appoint as: name as
    associate with: link with
    authorize to: allow to
    award: give
    believe to: think to
    bestow on: give to
    bestow upon: give to
    characterize by: mark by
    classify as: class as
    commend for: praise for
    compel to: force to
    complete: finish
    compose of: make up of
    comprise of: make up of
    conduct in: carry out in
    consider to: think to
    construct: build
    convert into: turn into
    convert to: change to
    convict of: find guilty of
    create by: make by
    create for: make for
    create from: make from
    derive from: take from
    designate as: name as
    detect in: find in
    distribute among: share among
    distribute to: give out to
    divide into: split into
    employ to: use to
    equip with: fit with
    establish by: set up by
    establish in: set up in
    establish on: set up on
    establish to: set up to
    exclude from: leave out of
    expel from: throw out of
    extract from: take from
    fabricate from: make from
    form from: make from
    found by: start by
    hospitalize: take to hospital
    imprison: jail
    incorporate into: add to
    injure: hurt
    insert into: put into
    intend as: mean as
    intend for: mean for
    intend to: mean to
    inter: bury
    issue to: give to
    maintain at: keep at
    observe by: see by
    observe in: see in
    obtain from: take from
    perceive as: see as
    permit to: allow to
    place in: put in
    place into: put into
    place on: put on
    portray as: show as
    portray by: play by
    produce by: make by
    produce for: make for
    produce from: make from
    produce in: make in
    prohibit from: ban from
    provide with: give
    recognize as: see as
    refer to as: call
    regard as: see as
    require for: need for
    restrict to: limit to
    retain in: keep in
    select as: choose as
    separate into: split into
    succeed by: follow by
    transfer to: move to
    transform into: turn into
    transmit to: send to
    transport to: take to
    utilize: use
    view as: see as

- context: intransitiveVerb
  example:
    input: The noise ceased at night.
    output: The noise stopped at night.
  counterExample: It never ceases to amaze me.
  replacements:
    acquiesce: give in
    capitulate: give in
    cease: stop
    collaborate: work together
    commence: start
    convene: meet
    cooperate: work together
    decrease: fall
    depart: leave
    disband: break up
    dwell: live
    elapse: pass
    emigrate: move abroad
    ensue: follow
    flee: run away
    flourish: do well
    function: work
    improve: get better
    increase: grow
    intensify: get stronger
    migrate: move
    occur: happen
    participate: take part
    persevere: keep going
    persist: continue
    perspire: sweat
    prosper: do well
    reconvene: meet again
    recur: happen again
    relocate: move
    reply: answer
    resign: step down
    retaliate: fight back
    skyrocket: rise sharply
    vacillate: hesitate
    vanish: disappear
    worsen: get worse

- context: infinitiveVerb
  example:
    input: We attempted to call.
    output: We tried to call.
  counterExample: They proceeded to the gate.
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
    intend to: plan to
    make a commitment to: promise to
    make a decision to: decide to
    make an attempt to: try to
    make an effort to: try to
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
  example:
    input: The job requires a degree.
    output: The job needs a degree.
  counterExample: The job requires us to travel.
  replacements:
    assist: help
    commence: start
    compose: write
    contain: have
    decrease: lower
    depict: show
    display: show
    identify: find
    implement: put in place
    obtain: get
    purchase: buy
    request: ask for
    require: need
    retain: keep
    select: choose
    symbolize: stand for
    undertake: do
