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
    analyze: study
    anticipate: expect
    apprehend: arrest
    assemble: put together
    assist: help
    attain: reach
    authorize: approve
    cease: stop
    combat: fight
    commemorate: honour
    complete: finish
    conduct: carry out
    confine: limit
    conserve: save
    constrain: limit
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
    emit: give off
    enact: pass
    endorse: support
    engender: cause
    establish: set up
    evade: avoid
    evaluate: assess
    exhibit: show
    expel: force out
    facilitate: support
    finalize: finish
    formulate: develop
    foster: encourage
    fracture: break
    generate: create
    hamper: slow
    harness: use
    hinder: slow
    impede: slow
    improvise: make up
    indicate: show
    inhibit: limit
    initiate: start
    inspect: check
    instigate: start
    investigate: look into
    lessen: reduce
    leverage: use
    monitor: track
    notify: inform
    nurture: care for
    omit: leave out
    optimize: improve
    oversee: manage
    perceive: see
    permit: allow
    pinpoint: find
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
    repair: fix
    repeal: cancel
    replicate: copy
    request: ask for
    restrict: limit
    resume: restart
    retain: keep
    retrieve: get back
    seize: take
    showcase: show
    spearhead: lead
    streamline: simplify
    surpass: beat
    term: call
    transform: change
    transport: carry
    trigger: set off
    undermine: weaken
    underscore: highlight
    undertake: carry out
    uphold: support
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
    acquire: get
    adjoin: border
    afflict: affect
    attempt: try
    attend: go to
    await: wait for
    confront: face
    crave: long for
    denote: mean
    depart: leave
    derive: get
    descend: go down
    desire: want
    encompass: cover
    encounter: come across
    endure: go through
    entail: involve
    exit: leave
    frequent: visit
    garner: get
    incur: face
    induce: cause
    inhabit: live in
    merit: deserve
    obtain: get
    outstrip: overtake
    possess: have
    precede: come before
    presage: predict
    procure: get
    receive: get
    signify: mean
    undergo: go through
    underpin: support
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
    authorize to: allow to
    believe to: think to
    bestow on: give to
    bestow upon: give to
    categorize: group
    christen: name
    classify as: class as
    compel to: force to
    compose of: make up of
    comprise of: make up of
    confer on: give to
    convict of: find guilty of
    derive from: take from
    endow with: give
    equip with: fit with
    fabricate from: make from
    grant: give
    intend as: mean as
    intend for: mean for
    intend to: mean to
    inter: bury
    obligate to: force to
    oblige to: force to
    observe by: see by
    observe in: see in
    obtain from: take from
    perceive as: see as
    permit to: allow to
    portray as: show as
    portray by: play by
    project to: expect to
    refer to as: call
    regard as: see as
    require for: need for
    view as: see as

- context: intransitiveVerb
  example:
    input: The crash occurred at night.
    output: The crash happened at night.
  counterExample: It occurred to me later.
  replacements:
    abscond: run away
    acquiesce: give in
    capitulate: give in
    cease: stop
    collaborate: work together
    convene: meet
    converse: talk
    cooperate: work together
    disband: break up
    dissipate: fade
    elapse: pass
    ensue: follow
    escalate: grow
    falter: weaken
    function: work
    hasten: hurry
    materialize: appear
    migrate: move
    occur: happen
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
