- context: transitiveVerb
  example:
    input: They conducted a survey.
    output: They carried out a survey.
  counterExample: The wire conducts well.
  replacements:
    abolish: end
    adjust: change
    advocate: support
    aid: help
    allocate: assign
    analyze: study
    anticipate: expect
    apprehend: arrest
    assemble: put together
    assess: judge
    assist: help
    attain: reach
    author: write
    authorize: approve
    axe: cut
    cease: stop
    clarify: explain
    combat: fight
    commemorate: honour
    compile: put together
    condemn: strongly criticise
    conduct: carry out
    confine: limit
    conserve: save
    constrain: limit
    contradict: go against
    contravene: break
    convert: change
    curb: limit
    deem: consider
    defeat: beat
    demonstrate: show
    denounce: strongly criticise
    detain: hold
    detect: find
    diminish: reduce
    discover: find
    display: show
    ditch: drop
    dub: call
    elicit: draw out
    eliminate: remove
    emit: give off
    enact: pass
    endorse: support
    engender: cause
    erode: wear away
    evade: avoid
    evaluate: assess
    examine: look at
    exhibit: show
    expel: force out
    facilitate: support
    finalize: finish
    formulate: develop
    foster: encourage
    fracture: break
    generate: create
    halt: stop
    hamper: slow
    harness: use
    hinder: slow
    impede: slow
    improvise: make up
    incorporate: include
    indicate: show
    inhibit: limit
    initiate: start
    inspect: check
    instigate: start
    jettison: drop
    lessen: reduce
    leverage: use
    mandate: require
    monitor: track
    notify: inform
    nurture: care for
    omit: leave out
    optimize: improve
    outline: describe
    oversee: manage
    overturn: reverse
    perceive: see
    permit: allow
    pinpoint: find
    proclaim: declare
    prohibit: ban
    propel: push
    protract: extend
    publicize: advertise
    quash: stop
    reassess: review
    rebut: deny
    reconsider: rethink
    redress: correct
    reinforce: strengthen
    reinstate: bring back
    remedy: fix
    renovate: fix up
    repair: fix
    repeal: cancel
    request: ask for
    restrict: limit
    resume: restart
    retain: keep
    retract: take back
    retrieve: get back
    revise: update
    scrap: drop
    showcase: show
    slash: cut
    spearhead: lead
    streamline: simplify
    surpass: beat
    tackle: deal with
    thwart: block
    transfer: move
    transform: change
    transport: carry
    trigger: set off
    undermine: weaken
    underscore: highlight
    undertake: carry out
    unveil: show
    upgrade: improve
    verify: check
    vow: promise
    withhold: hold back
    withstand: resist

- context: activeVerb
  example:
    input: She obtained a visa.
    output: She got a visa.
  counterExample: A visa was obtained.
  replacements:
    abut: border
    accompany: go with
    accomplish: achieve
    acknowledge: accept
    acquire: get
    adjoin: border
    afflict: affect
    assemble: put together
    assist: help
    attain: reach
    attempt: try
    attend: go to
    await: wait for
    comprehend: understand
    confront: face
    contemplate: consider
    crave: long for
    depart: leave
    descend: go down
    desire: want
    detect: find
    eliminate: remove
    emphasize: stress
    enable: allow
    encompass: cover
    encounter: come across
    entail: involve
    evoke: bring to mind
    exit: leave
    feature: include
    garner: get
    generate: create
    implement: carry out
    incur: face
    induce: cause
    influence: affect
    inhabit: live in
    initiate: start
    investigate: look into
    merit: deserve
    obtain: get
    outstrip: overtake
    permit: allow
    possess: have
    precede: come before
    presage: predict
    procure: get
    receive: get
    resemble: look like
    retain: keep
    reveal: show
    signify: mean
    surpass: beat
    undergo: go through
    undermine: weaken
    underpin: support
    utilize: use
    utter: say
    witness: see
    yield: produce

- context: passiveVerb
  example:
    input: The law was enacted in May.
    output: The law was passed in May.
  counterExample: They staged in May.
  replacements:
    acquit of: clear of
    adjourn: pause
    affix to: attach to
    anticipate to: expect to
    appoint: name
    appoint as: name as
    associate with: link with
    authorize to: allow to
    award: give
    believe to: think to
    bestow on: give to
    bestow upon: give to
    characterize by: mark by
    christen: name
    classify as: class as
    commend for: praise for
    compel to: force to
    complete: finish
    compose of: make up of
    comprise of: make up of
    conduct in: carry out in
    confer on: give to
    consider to: think to
    construct: build
    convert into: turn into
    convert to: change to
    convict of: find guilty of
    create by: make by
    create for: make for
    create from: make from
    derive from: take from
    describe as: call
    designate as: name as
    detect in: find in
    distribute among: share among
    distribute to: give out to
    divide into: split into
    eliminate from: remove from
    employ to: use to
    endow with: give
    equip with: fit with
    establish by: set up by
    establish in: set up in
    establish on: set up on
    establish to: set up to
    examine: study
    exclude from: leave out of
    expel from: throw out of
    extract from: take from
    fabricate from: make from
    form from: make from
    found by: start by
    hospitalize: take to hospital
    identify in: find in
    implement in: carry out in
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
    maintain in: keep in
    observe: see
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
    position: place
    produce by: make by
    produce for: make for
    produce from: make from
    produce in: make in
    prohibit from: ban from
    project to: expect to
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
    abscond: run away
    acquiesce: give in
    capitulate: give in
    cease: stop
    collaborate: work together
    commence: start
    convene: meet
    converse: talk
    cooperate: work together
    decline: fall
    decrease: fall
    depart: leave
    disband: break up
    disembark: get off
    dissipate: fade
    dwell: live
    elapse: pass
    emigrate: move abroad
    ensue: follow
    escalate: grow
    falter: weaken
    flee: run away
    flourish: do well
    function: work
    hasten: hurry
    improve: get better
    increase: grow
    intensify: get stronger
    materialize: appear
    migrate: move
    occur: happen
    participate: take part
    persevere: keep going
    persist: continue
    perspire: sweat
    plunge: fall sharply
    procrastinate: delay
    prosper: do well
    rebound: recover
    recede: move back
    reconvene: meet again
    recur: happen again
    relocate: move
    reply: answer
    resign: step down
    resurface: reappear
    retaliate: fight back
    retreat: move back
    skyrocket: rise sharply
    slump: fall sharply
    stagnate: stall
    subside: ease
    triumph: win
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
    battle to: fight to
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
    labour to: work hard to
    make a commitment to: promise to
    make a decision to: decide to
    make an attempt to: try to
    make an effort to: try to
    neglect to: fail to
    omit to: fail to
    opt to: choose to
    pledge to: promise to
    proceed to: go on to
    profess to: claim to
    purport to: claim to
    resolve to: decide to
    scramble to: rush to
    seek to: try to
    strive to: try hard to
    take action to: act to
    take measures to: act to
    take steps to: act to
    undertake to: promise to
    venture to: dare to
    vie to: compete to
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
    constitute: make up
    contain: have
    decrease: lower
    demand: ask for
    depict: show
    display: show
    exceed: go over
    generate: create
    identify: find
    implement: put in place
    increase: raise
    indicate: show
    maintain: keep
    obtain: get
    purchase: buy
    reduce: cut
    request: ask for
    require: need
    retain: keep
    seek: look for
    select: choose
    symbolize: stand for
    undertake: do
