- context: verb
  example:
    input: Staff utilised the tool.
    output: Staff used the tool.
  counterExample: They joined the Assist programme.
  replacements:
    abate: ease
    abbreviate: shorten
    abhor: hate
    abridge: shorten
    accelerate: speed up
    accomplish: achieve
    accumulate: build up
    adjudicate: judge
    adorn: decorate
    allay: calm
    alleviate: ease
    alter: change
    amalgamate: merge
    amass: gather
    ameliorate: improve
    amend: change
    annihilate: destroy
    annul: cancel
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
    baffle: confuse
    befuddle: confuse
    begin: start
    belittle: put down
    bemoan: complain about
    bequeath: leave
    berate: scold
    beseech: beg
    bewilder: confuse
    bolster: strengthen
    brandish: wave
    broaden: widen
    burgeon: grow
    castigate: criticise
    censure: criticise
    chastise: scold
    chide: scold
    circumvent: get around
    cleanse: clean
    coalesce: merge
    coerce: force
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
    devise: create
    devour: eat up
    diminish: decrease
    discard: throw away
    disclose: reveal
    discontinue: stop
    disintegrate: fall apart
    dismantle: take apart
    dispatch: send
    disregard: ignore
    disseminate: spread
    divulge: reveal
    dupe: trick
    dwindle: shrink
    elucidate: explain
    emulate: copy
    encircle: surround
    enhance: improve
    enlarge: expand
    enquire: ask
    enumerate: list
    envisage: imagine
    envision: imagine
    eradicate: wipe out
    erect: build
    eschew: avoid
    espouse: support
    evince: show
    exacerbate: worsen
    exasperate: annoy
    excavate: dig up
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
    flourish: do well
    fluctuate: vary
    foresee: predict
    forfeit: lose
    fortify: strengthen
    hoodwink: trick
    imitate: copy
    impair: weaken
    imperil: threaten
    implore: beg
    incarcerate: jail
    incinerate: burn
    infuriate: anger
    ingest: swallow
    inquire: ask
    insinuate: hint
    interrogate: question
    intersect: cross
    inundate: flood
    invigorate: energise
    irritate: annoy
    jeopardize: threaten
    lambaste: criticise
    lament: regret
    laud: praise
    lengthen: extend
    liberate: free
    loathe: hate
    malfunction: fail
    manufacture: make
    mimic: copy
    misconstrue: misunderstand
    mitigate: reduce
    modernize: update
    modify: change
    mollify: calm
    necessitate: require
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
    overhaul: rework
    pacify: calm
    perish: die
    perplex: confuse
    peruse: read
    pilfer: steal
    placate: calm
    plummet: fall sharply
    ponder: consider
    postpone: delay
    postulate: suggest
    proliferate: spread
    prolong: extend
    promulgate: announce
    pulverize: crush
    purchase: buy
    quantify: measure
    quell: stop
    ratify: approve
    reassign: move
    rebuff: reject
    rebuke: criticise
    recollect: remember
    reconstruct: rebuild
    rectify: fix
    recuperate: recover
    redeploy: move
    refurbish: do up
    regulate: control
    reimburse: repay
    reiterate: repeat
    rejuvenate: refresh
    relinquish: give up
    relocate: move
    remunerate: pay
    renounce: give up
    replenish: refill
    reprimand: tell off
    repudiate: reject
    rescind: cancel
    resurrect: revive
    retaliate: fight back
    revere: admire
    revitalize: revive
    revoke: cancel
    revolutionize: transform
    ridicule: mock
    safeguard: protect
    salvage: save
    scrutinize: examine
    select: choose
    sever: cut
    shun: avoid
    slay: kill
    spurn: reject
    squander: waste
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
    thrive: do well
    thwart: block
    traverse: cross
    truncate: shorten
    unearth: uncover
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
