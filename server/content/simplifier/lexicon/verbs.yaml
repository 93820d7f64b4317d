- context: verb
  example:
    input: Staff utilised the tool.
    output: Staff used the tool.
  counterExample: They joined the Assist programme.
  replacements:
    abate: ease
    abbreviate: shorten
    abduct: kidnap
    abhor: hate
    abridge: shorten
    accelerate: speed up
    accentuate: highlight
    acclimatize: adjust
    accomplish: achieve
    accumulate: build up
    adjudicate: judge
    admonish: warn
    adorn: decorate
    aggravate: worsen
    allay: calm
    alleviate: ease
    alter: change
    amalgamate: merge
    amass: gather
    ameliorate: improve
    amend: change
    annihilate: destroy
    annul: cancel
    antagonize: anger
    appease: calm
    appraise: assess
    ascend: climb
    ascertain: find out
    assail: attack
    assassinate: murder
    assuage: ease
    astonish: amaze
    astound: amaze
    attenuate: weaken
    augment: increase
    avert: prevent
    awaken: wake
    baffle: confuse
    befuddle: confuse
    begin: start
    behold: see
    belittle: put down
    bellow: shout
    bemoan: complain about
    bequeath: leave
    berate: scold
    beseech: beg
    besiege: surround
    bewilder: confuse
    bolster: strengthen
    brandish: wave
    broaden: widen
    burgeon: grow
    castigate: criticise
    censure: criticise
    chastise: scold
    cherish: love
    chide: scold
    christen: name
    circumvent: get around
    clamber: climb
    cleanse: clean
    clutch: hold
    coalesce: merge
    coerce: force
    collaborate: work together
    collide: crash
    commence: begin
    commend: praise
    comprehend: understand
    compute: calculate
    conceal: hide
    concoct: invent
    concur: agree
    confer with: talk with
    confiscate: take away
    congregate: gather
    conjecture: guess
    construct: build
    construe: interpret
    contaminate: pollute
    contemplate: consider
    convalesce: recover
    corroborate: confirm
    counteract: counter
    curtail: limit
    deceive: trick
    decelerate: slow down
    decipher: work out
    decompose: break down
    decry: criticise
    deduce: work out
    defraud: cheat
    delineate: outline
    demolish: knock down
    denigrate: criticise
    depict: show
    deplete: use up
    deride: mock
    designate as: name as
    despise: hate
    deteriorate: get worse
    detest: hate
    detonate: explode
    devastate: destroy
    devise: create
    devour: eat up
    diminish: decrease
    disband: break up
    discard: throw away
    disclose: reveal
    discontinue: stop
    disintegrate: fall apart
    dismantle: take apart
    dispatch: send
    dispel: end
    disregard: ignore
    disseminate: spread
    divulge: reveal
    dupe: trick
    dwindle: shrink
    elucidate: explain
    embellish: decorate
    emulate: copy
    encircle: surround
    endanger: threaten
    enhance: improve
    enlarge: expand
    enlighten: inform
    enquire: ask
    enrage: anger
    entice: tempt
    enumerate: list
    envisage: imagine
    envision: imagine
    eradicate: wipe out
    erect: build
    eschew: avoid
    espouse: support
    evict: force out
    evince: show
    exacerbate: worsen
    exasperate: annoy
    excavate: dig up
    exclaim: shout
    exhale: breathe out
    exhilarate: excite
    exhume: dig up
    expedite: speed up
    expend: spend
    explicate: explain
    expunge: erase
    exterminate: wipe out
    extinguish: put out
    extol: praise
    extricate: free
    falsify: fake
    feign: fake
    flabbergast: amaze
    fling: throw
    flourish: do well
    flout: ignore
    fluctuate: vary
    foresee: predict
    forfeit: lose
    fortify: strengthen
    frighten: scare
    glean: gather
    gratify: please
    heighten: increase
    holler: shout
    hoodwink: trick
    humiliate: shame
    hurl: throw
    imitate: copy
    impair: weaken
    imperil: threaten
    implore: beg
    inaugurate: open
    incarcerate: jail
    incinerate: burn
    incite: stir up
    infuriate: anger
    ingest: swallow
    inhale: breathe in
    inquire: ask
    insinuate: hint
    interrogate: question
    intersect: cross
    intimidate: scare
    inundate: flood
    invigorate: energise
    jeopardize: threaten
    lambaste: criticise
    lament: regret
    laud: praise
    lengthen: extend
    liberate: free
    loathe: hate
    lure: attract
    malfunction: fail
    manufacture: make
    mesmerize: fascinate
    mimic: copy
    misconstrue: misunderstand
    mitigate: reduce
    modernize: update
    modify: change
    mollify: calm
    necessitate: require
    nourish: feed
    nullify: cancel
    obfuscate: obscure
    obliterate: destroy
    obstruct: block
    occur after: happen after
    occur because: happen because
    occur before: happen before
    occur during: happen during
    occur if: happen if
    occur when: happen when
    orchestrate: organise
    oscillate: swing
    oust: remove
    outlaw: ban
    outperform: beat
    overhaul: rework
    overthrow: remove
    pacify: calm
    perish: die
    perpetrate: commit
    perplex: confuse
    peruse: read
    pilfer: steal
    placate: calm
    plummet: fall sharply
    plunder: rob
    ponder: consider
    postpone: delay
    postulate: suggest
    proliferate: spread
    prolong: extend
    promulgate: announce
    protrude: stick out
    pulverize: crush
    purchase: buy
    quantify: measure
    quarrel: argue
    quell: stop
    quiver: shake
    ratify: approve
    ravage: destroy
    raze: destroy
    reaffirm: confirm
    reappear: come back
    reassign: move
    rebuff: reject
    rebuke: criticise
    recollect: remember
    reconstruct: rebuild
    rectify: fix
    recuperate: recover
    redeploy: move
    refine: improve
    refurbish: do up
    regain: get back
    regulate: control
    reimburse: repay
    reiterate: repeat
    rejoice: celebrate
    rejuvenate: refresh
    relinquish: give up
    relish: enjoy
    relocate: move
    remunerate: pay
    renounce: give up
    replenish: refill
    reply: answer
    reprimand: tell off
    repudiate: reject
    rescind: cancel
    reside: live
    resurrect: revive
    retaliate: fight back
    revere: admire
    revitalize: revive
    revoke: cancel
    revolutionize: transform
    ridicule: mock
    sabotage: damage
    safeguard: protect
    salvage: save
    savour: enjoy
    scour: search
    scrutinize: examine
    select: choose
    sever: cut
    shrug off: ignore
    shudder: shake
    shun: avoid
    slaughter: kill
    slay: kill
    snatch: grab
    soothe: calm
    spurn: reject
    squander: waste
    startle: surprise
    stipulate: state
    stymie: block
    subside: ease
    substantiate: prove
    summarize: sum up
    supersede: replace
    supplant: replace
    surmise: guess
    surmount: overcome
    swindle: cheat
    tarnish: damage
    terminate: end
    terrify: scare
    thrive: do well
    thwart: block
    topple: bring down
    traverse: cross
    tremble: shake
    truncate: shorten
    unearth: uncover
    unify: unite
    unleash: release
    unveil: reveal
    upend: overturn
    utilize: use
    vacate: leave
    vanish: disappear
    vanquish: defeat
    venerate: honour
    vex: annoy
    vilify: attack
    wane: fade
    weep: cry
    wither: dry up
    wreck: destroy
