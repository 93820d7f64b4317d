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
    cease: stop
    combat: fight
    commemorate: honour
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
    detain: hold
    detect: find
    diminish: reduce
    discover: find
    display: show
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
    implement: carry out
    improvise: make up
    incorporate: include
    indicate: show
    inhibit: limit
    initiate: start
    inspect: check
    instigate: start
    lessen: reduce
    leverage: use
    mandate: require
    monitor: track
    notify: inform
    nurture: care for
    omit: leave out
    optimize: improve
    oversee: manage
    perceive: see
    permit: allow
    pinpoint: find
    preserve: protect
    proclaim: declare
    prohibit: ban
    propel: push
    protract: extend
    publicize: advertise
    reassess: review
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
    retrieve: get back
    revise: update
    scrap: drop
    seize: take
    showcase: show
    slash: cut
    spearhead: lead
    streamline: simplify
    surpass: beat
    tackle: deal with
    term: call
    transfer: move
    transform: change
    transport: carry
    trigger: set off
    undermine: weaken
    underscore: highlight
    undertake: carry out
    unveil: show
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
    attempt: try
    attend: go to
    await: wait for
    comprise: include
    confront: face
    crave: long for
    depart: leave
    derive: get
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
    frequent: visit
    garner: get
    generate: create
    incur: face
    induce: cause
    influence: affect
    inhabit: live in
    initiate: start
    investigate: look into
    merit: deserve
    obtain: get
    outstrip: overtake
    possess: have
    precede: come before
    presage: predict
    procure: get
    receive: get
    resemble: look like
    retain: keep
    reveal: show
    signify: mean
    undergo: go through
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
    categorize: group
    characterize by: mark by
    christen: name
    classify as: class as
    compel to: force to
    complete: finish
    compose of: make up of
    comprise of: make up of
    confer on: give to
    consider to: think to
    construct: build
    convert into: turn into
    convert to: change to
    convict of: find guilty of
    create by: make by
    create for: make for
    create from: make from
    cultivate: grow
    derive from: take from
    describe as: call
    designate as: name as
    divide into: split into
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
    fabricate from: make from
    form from: make from
    found by: start by
    grant: give
    hospitalize: take to hospital
    imprison: jail
    incorporate into: add to
    injure: hurt
    intend as: mean as
    intend for: mean for
    intend to: mean to
    inter: bury
    issue to: give to
    obligate to: force to
    oblige to: force to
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
    project to: expect to
    provide with: give
    recognize as: see as
    refer to as: call
    regard as: see as
    require for: need for
    restrict to: limit to
    select as: choose as
    separate into: split into
    succeed by: follow by
    transfer to: move to
    transform into: turn into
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
    dissipate: fade
    elapse: pass
    ensue: follow
    escalate: grow
    expand: grow
    falter: weaken
    function: work
    hasten: hurry
    improve: get better
    increase: grow
    intensify: get stronger
    materialize: appear
    migrate: move
    participate: take part
    persevere: keep going
    persist: continue
    perspire: sweat
    procrastinate: delay
    prosper: do well
    rebound: recover
    recede: move back
    reconvene: meet again
    recur: happen again
    relocate: move
    resign: step down
    resurface: reappear
    retreat: move back
    skyrocket: rise sharply
    stagnate: stall
    vacillate: hesitate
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
    endeavor to: try to
    endeavour to: try to
    hasten to: hurry to
    have a tendency to: tend to
    have an obligation to: have to
    have the intention to: plan to
    intend to: plan to
    make a decision to: decide to
    make an attempt to: try to
    make an effort to: try to
    neglect to: fail to
    opt to: choose to
    pledge to: promise to
    proceed to: go on to
    profess to: claim to
    purport to: claim to
    resolve to: decide to
    seek to: try to
    strive to: try hard to
    undertake to: promise to
    vow to: promise to
    wish to: want to
    yearn to: long to

- context: simpleObjectVerb
  example:
    input: The job requires a degree.
    output: The job needs a degree.
  counterExample: The job requires us to travel.
  replacements:
    compose: write
    constitute: make up
    contain: have
    decrease: lower
    demand: ask for
    display: show
    identify: find
    increase: raise
    indicate: show
    maintain: keep
    reduce: cut
    request: ask for
    require: need
    retain: keep
    undertake: do
