- context: verb
  example:
    input: Staff utilised the tool.
    output: Staff used the tool.
  counterExample: They joined the Assist programme.
  replacements:
    abbreviate: shorten
    abduct: kidnap
    abhor: hate
    abridge: shorten
    accelerate: speed up
    acclimatize: adjust
    accomplish: achieve
    accumulate: build up
    adorn: decorate
    aggravate: worsen
    alleviate: ease
    alter: change
    amalgamate: merge
    amass: gather
    ameliorate: improve
    annihilate: destroy
    ascertain: find out
    assail: attack
    astonish: amaze
    astound: amaze
    avert: prevent
    awaken: wake
    baffle: confuse
    befuddle: confuse
    begin: start
    bellow: shout
    bemoan: complain about
    berate: scold
    beseech: beg
    bewilder: confuse
    bolster: strengthen
    brandish: wave
    broaden: widen
    burgeon: grow
    castigate: criticise
    chastise: scold
    chide: scold
    circumvent: get around
    clamber: climb
    coerce: force
    collaborate: work together
    collide: crash
    commence: begin
    commend: praise
    comprehend: understand
    compute: calculate
    conceal: hide
    concur: agree
    confer with: talk with
    confiscate: take away
    congregate: gather
    construct: build
    construe: interpret
    contaminate: pollute
    convalesce: recover
    corroborate: confirm
    curtail: limit
    deceive: trick
    decelerate: slow down
    deduce: work out
    demolish: knock down
    depict: show
    deplete: use up
    deride: mock
    despise: hate
    deteriorate: get worse
    detest: hate
    devastate: destroy
    devise: create
    diminish: decrease
    disband: break up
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
    encircle: surround
    endanger: threaten
    enhance: improve
    enlarge: expand
    enquire: ask
    enrage: anger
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
    exhale: breathe out
    exhilarate: excite
    exhume: dig up
    expedite: speed up
    explicate: explain
    expunge: erase
    exterminate: wipe out
    extinguish: put out
    extol: praise
    extricate: free
    feign: fake
    flabbergast: amaze
    flourish: do well
    fluctuate: vary
    fortify: strengthen
    frighten: scare
    gratify: please
    heighten: increase
    holler: shout
    hoodwink: trick
    hurl: throw
    imitate: copy
    impair: weaken
    imperil: threaten
    implore: beg
    incarcerate: jail
    incinerate: burn
    infuriate: anger
    inhale: breathe in
    inquire: ask
    inundate: flood
    jeopardize: threaten
    lambaste: criticise
    laud: praise
    liberate: free
    loathe: hate
    manufacture: make
    mesmerize: fascinate
    mimic: copy
    misconstrue: misunderstand
    mitigate: reduce
    modernize: update
    modify: change
    mollify: calm
    necessitate: require
    obliterate: destroy
    obstruct: block
    occur after: happen after
    occur because: happen because
    occur before: happen before
    occur during: happen during
    occur if: happen if
    occur when: happen when
    oust: remove
    outlaw: ban
    overthrow: remove
    perish: die
    perpetrate: commit
    perplex: confuse
    peruse: read
    pilfer: steal
    placate: calm
    plummet: fall sharply
    ponder: consider
    postpone: delay
    proliferate: spread
    prolong: extend
    protrude: stick out
    pulverize: crush
    purchase: buy
    quantify: measure
    quarrel: argue
    quiver: shake
    ratify: approve
    raze: destroy
    reaffirm: confirm
    reappear: come back
    rebuff: reject
    rebuke: criticise
    recollect: remember
    rectify: fix
    recuperate: recover
    refine: improve
    regain: get back
    regulate: control
    reimburse: repay
    reiterate: repeat
    relinquish: give up
    relocate: move
    remunerate: pay
    replenish: refill
    reply: answer
    repudiate: reject
    rescind: cancel
    reside: live
    retaliate: fight back
    revere: admire
    revitalize: revive
    revoke: cancel
    ridicule: mock
    safeguard: protect
    savour: enjoy
    scrutinize: examine
    select: choose
    shudder: shake
    slay: kill
    spurn: reject
    squander: waste
    startle: surprise
    stymie: block
    summarize: sum up
    supersede: replace
    supplant: replace
    surmount: overcome
    tarnish: damage
    terminate: end
    thrive: do well
    thwart: block
    traverse: cross
    tremble: shake
    unearth: uncover
    unify: unite
    utilize: use
    vanish: disappear
    vanquish: defeat
    venerate: honour
    vex: annoy
    weep: cry
