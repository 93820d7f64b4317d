- context: verb
  examples:
    Staff utilised the tool.: Staff used the tool.
  counterExamples:
    - They joined the Assist programme.
    - The trouble with these doctrinal quarrels is clear.
  replacements:
    abbreviate: shorten
    abduct: kidnap
    abhor: hate
    abridge: shorten
    accelerate: speed up
    acclimatize: adjust
    accomplish: achieve
    adorn: decorate
    aggravate: worsen
    alleviate: ease
    alter: change
    amalgamate: merge
    ameliorate: improve
    annihilate: destroy
    ascertain: find out
    assail: attack
    astonish: amaze
    astound: amaze
    avert: prevent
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
    burgeon: grow
    castigate: criticise
    chastise: scold
    chide: scold
    circumvent: get around
    clamber: climb
    coerce: force
    commence: begin
    commend: praise
    comprehend: understand
    compute: calculate
    conceal: hide
    concur: agree
    confer with: talk with
    confiscate: take away
    congregate: gather
    construe: interpret
    convalesce: recover
    corroborate: confirm
    curtail: limit
    decelerate: slow down
    deduce: work out
    demolish: knock down
    depict: show
    deride: mock
    despise: hate
    detest: hate
    devise: create
    disband: break up
    discard: throw away
    disclose: reveal
    discontinue: stop
    dispatch: send
    disregard: ignore
    disseminate: spread
    divulge: reveal
    dupe: trick
    elucidate: explain
    enhance: improve
    enquire: ask
    enrage: anger
    enumerate: list
    envisage: imagine
    envision: imagine
    eradicate: wipe out
    eschew: avoid
    espouse: support
    evince: show
    exacerbate: worsen
    exasperate: annoy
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
    frighten: scare
    gratify: please
    heighten: increase
    holler: shout
    hoodwink: trick
    imitate: copy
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
    mesmerize: fascinate
    misconstrue: misunderstand
    mitigate: reduce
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
    perpetrate: commit
    perplex: confuse
    peruse: read
    pilfer: steal
    placate: calm
    ponder: consider
    postpone: delay
    prolong: extend
    pulverize: crush
    purchase: buy
    quantify: measure
    quarrel: argue
    quiver: shake
    ratify: approve
    raze: destroy
    rebuff: reject
    rebuke: criticise
    recollect: remember
    rectify: fix
    recuperate: recover
    reimburse: repay
    reiterate: repeat
    relinquish: give up
    relocate: move
    remunerate: pay
    replenish: refill
    repudiate: reject
    rescind: cancel
    reside: live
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
    supersede: replace
    supplant: replace
    surmount: overcome
    tarnish: damage
    traverse: cross
    tremble: shake
    unify: unite
    utilize: use
    vanish: disappear
    vanquish: defeat
    venerate: honour
    vex: annoy
    weep: cry
  exceptions:
    accelerate: electron, particle, proton, toward, towards
    aggravate: assault, burglary
    alter: ego
    concur: with
    deduce: not, that
    disclose: to
    dispatch: ball, penalty
    enhance: degradation, fame, power, prestige, reputation, risk
    modify: after, genetically
    obstruct: justice
    purchase: department, manager, of, power
    select: committee, few, for, group
