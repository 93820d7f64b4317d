- context: countNoun
  example:
    input: They sold the residences.
    output: They sold the homes.
  counterExample: She has a residence permit.
  replacements:
    abnormality: problem
    abode: home
    accolade: award
    accomplishment: achievement
    adherent: follower
    adjustment: change
    adolescent: teenager
    advancement: advance
    adversary: enemy
    affliction: illness
    aficionado: fan
    aide: assistant
    ailment: illness
    allegation: claim
    alteration: change
    altercation: fight
    amendment: change
    anecdote: story
    antagonist: enemy
    aperture: opening
    appellation: name
    appraisal: review
    artefact: object
    artifact: object
    aspect: part
    aspiration: hope
    assailant: attacker
    assertion: claim
    assessment: review
    assumption: belief
    attendee: guest
    attorney: lawyer
    automobile: car
    aviator: pilot
    backlash: angry reaction
    benefactor: donor
    beverage: drink
    blaze: fire
    blunder: mistake
    boulder: large rock
    brawl: fight
    breakthrough: big step forward
    brochure: booklet
    burglary: break-in
    cadaver: body
    calamity: disaster
    cataclysm: disaster
    catastrophe: disaster
    characteristic: feature
    chasm: gap
    clergyman: priest
    collision: crash
    commencement: start
    compendium: collection
    component: part
    concept: idea
    conflagration: fire
    confrontation: clash
    conjecture: guess
    consequence: effect
    consignment: delivery
    constraint: limit
    contraption: device
    contusion: bruise
    conundrum: puzzle
    corporation: company
    corpse: dead body
    counterfeit: fake
    crevice: crack
    critique: review
    culprit: guilty person
    debacle: disaster
    defect: fault
    deity: god
    delineation: outline
    detainee: prisoner
    detractor: critic
    dignitary: official
    disagreement: argument
    disciple: follower
    discrepancy: difference
    disparity: gap
    domicile: home
    downturn: slowdown
    drawback: downside
    duration: length
    dwelling: home
    dwelling place: home
    edifice: building
    educator: teacher
    emblem: symbol
    emotion: feeling
    employee: worker
    emporium: shop
    enhancement: improvement
    enigma: mystery
    enthusiast: fan
    entrepreneur: business owner
    epoch: era
    error: mistake
    excursion: trip
    facet: side
    facsimile: copy
    fallacy: false idea
    fatality: death
    feat: achievement
    felony: serious crime
    festivity: celebration
    fiasco: disaster
    flaw: fault
    fluctuation: change
    foe: enemy
    fortress: fort
    framework: system
    gadget: device
    gratuity: tip
    grievance: complaint
    hallmark: sign
    hazard: danger
    hiatus: break
    hindrance: obstacle
    homicide: killing
    hue: colour
    hypothesis: idea
    imitation: copy
    impediment: barrier
    imperfection: flaw
    implication: effect
    inaccuracy: mistake
    inception: start
    incision: cut
    incursion: raid
    indication: sign
    infant: baby
    inferno: huge fire
    infraction: offence
    inhabitant: resident
    initiative: project
    inmate: prisoner
    innovation: new idea
    installment: part
    instalment: part
    instructor: teacher
    insurgent: rebel
    insurrection: revolt
    intermission: break
    itinerary: travel plan
    journey: trip
    juncture: point
    laboratory: lab
    laceration: cut
    lawsuit: court case
    layperson: non-expert
    legislator: lawmaker
    limitation: limit
    locale: place
    locality: area
    luminary: star
    malady: illness
    maneuver: move
    manifestation: sign
    manner: way
    manoeuvre: move
    manufacturer: maker
    mariner: sailor
    massacre: mass killing
    medication: medicine
    melody: tune
    menace: threat
    merchant: trader
    methodology: method
    metropolis: big city
    misapprehension: misunderstanding
    misconception: wrong idea
    misgiving: doubt
    mishap: accident
    mixture: mix
    modification: change
    moniker: name
    moratorium: temporary ban
    motion picture: film
    motorist: driver
    narrative: story
    nation: country
    newcomer: new arrival
    notification: notice
    notion: idea
    novice: beginner
    objective: goal
    obligation: duty
    obstacle: barrier
    occurrence: event
    odor: smell
    odour: smell
    offender: criminal
    omen: sign
    onset: start
    onslaught: attack
    option: choice
    orator: speaker
    ordeal: terrible experience
    ordinance: law
    outcome: result
    pact: deal
    paradigm: model
    pastime: hobby
    pathogen: germ
    penitentiary: prison
    peril: danger
    perimeter: edge
    periphery: edge
    perpetrator: criminal
    phase: stage
    photograph: photo
    physician: doctor
    pinnacle: peak
    pitfall: danger
    pledge: promise
    ploy: trick
    precaution: safety step
    predicament: problem
    prerequisite: requirement
    prohibition: ban
    proponent: supporter
    proportion: share
    proposal: plan
    proprietor: owner
    protagonist: main character
    prototype: early model
    pseudonym: false name
    purchaser: buyer
    purveyor: seller
    quandary: problem
    quantity: amount
    ramification: effect
    rationale: reason
    receptacle: container
    recollection: memory
    referendum: public vote
    refrigerator: fridge
    region: area
    remainder: rest
    remark: comment
    rendezvous: meeting
    rendition: version
    repercussion: effect
    replica: copy
    reply: answer
    residence: home
    restriction: limit
    reverie: daydream
    rift: split
    roadway: road
    ruse: trick
    scenario: situation
    section: part
    segment: part
    sentiment: feeling
    setback: problem
    shipment: delivery
    shortcoming: weakness
    signatory: signer
    skirmish: fight
    sojourn: stay
    stance: position
    statute: law
    stipulation: condition
    storey: floor
    stratagem: trick
    tactic: method
    tale: story
    tariff: import tax
    technique: method
    telephone: phone
    tempest: storm
    tenet: belief
    terminus: end
    thoroughfare: road
    threshold: limit
    throng: crowd
    timetable: schedule
    tome: book
    topic: subject
    trait: feature
    transformation: change
    transition: change
    tussle: fight
    undertaking: task
    upheaval: disruption
    uprising: revolt
    upsurge: sharp rise
    utterance: remark
    vendor: seller
    venue: place
    verdict: decision
    vestige: trace
    viewpoint: view
    vocalist: singer
    vow: promise
    voyage: journey
    vulnerability: weakness
    wager: bet
    windfall: lucky gain
    wrongdoer: criminal
    youngster: child
    zenith: peak

- context: fixedNoun
  example:
    input: They asked for assistance.
    output: They asked for help.
  counterExample: The assistance dog sat down.
  replacements:
    abolition: end
    acclaim: praise
    accusations: claims
    acrimony: bitterness
    admiration: respect
    adolescence: teenage years
    adversity: hardship
    affection: love
    affluence: wealth
    agriculture: farming
    altitude: height
    amazement: surprise
    ambitions: goals
    ancestry: family roots
    anguish: pain
    animosity: hatred
    apparel: clothing
    armaments: weapons
    assistance: help
    astonishment: surprise
    attire: clothing
    avarice: greed
    beverages: drinks
    bewilderment: confusion
    bravery: courage
    brevity: shortness
    candor: honesty
    candour: honesty
    capabilities: abilities
    categories: groups
    cessation: end
    citizenry: people
    colleagues: co-workers
    commencement: start
    complications: problems
    comprehension: understanding
    confidentiality: privacy
    consensus: agreement
    consternation: alarm
    consumers: customers
    contamination: pollution
    criteria: standards
    dearth: lack
    demise: end
    deterioration: decline
    devastation: destruction
    difficulties: problems
    discussions: talks
    disdain: dislike
    dismay: shock
    dissemination: spread
    distress: suffering
    donations: gifts
    efficacy: effectiveness
    elation: joy
    enjoyment: pleasure
    enmity: hatred
    enthusiasm: excitement
    eradication: removal
    evaluations: reviews
    expansion: growth
    expenditure: spending
    fatalities: deaths
    fervour: passion
    findings: results
    firearms: guns
    foodstuffs: foods
    footage: video
    fortitude: courage
    garments: clothes
    gratitude: thanks
    guidance: advice
    guidelines: rules
    hatred: hate
    havoc: chaos
    hubris: pride
    hypertension: high blood pressure
    impetus: push
    implications: effects
    imprisonment: time in prison
    incarceration: imprisonment
    indignation: anger
    infancy: early childhood
    ingenuity: cleverness
    inhabitants: people
    innovations: new ideas
    inspections: checks
    instances: cases
    jubilation: joy
    know-how: skill
    largesse: generosity
    lethargy: tiredness
    liberty: freedom
    likelihood: chance
    litigation: legal action
    livestock: farm animals
    locations: places
    longevity: long life
    magnitude: size
    malice: ill will
    mayhem: chaos
    melancholy: sadness
    mirth: laughter
    misconduct: bad behaviour
    motives: reasons
    motorists: drivers
    nausea: sickness
    negligence: carelessness
    negotiations: talks
    nourishment: food
    objectives: goals
    opulence: luxury
    origins: roots
    outrage: anger
    pandemonium: chaos
    paucity: lack
    penchant: liking
    penury: poverty
    perceptions: views
    perseverance: determination
    personnel: staff
    perspectives: views
    perspiration: sweat
    populace: people
    prestige: status
    proficiency: skill
    proliferation: spread
    propensity: tendency
    prosperity: wealth
    prowess: skill
    queries: questions
    rainfall: rain
    rancour: bitterness
    regulations: rules
    reign: rule
    reimbursement: repayment
    relocation: move
    remorse: regret
    remuneration: pay
    renown: fame
    resentment: anger
    retaliation: revenge
    revenue: income
    scarcity: shortage
    scepticism: doubt
    scrutiny: examination
    serenity: calm
    severity: seriousness
    siblings: brothers and sisters
    significance: importance
    skepticism: doubt
    slumber: sleep
    snowfall: snow
    solace: comfort
    sorrow: sadness
    specialists: experts
    specimens: samples
    stamina: energy
    supremacy: control
    sustenance: food
    temerity: nerve
    tenacity: determination
    termination: end
    toil: hard work
    tranquillity: calm
    transparency: openness
    transportation: transport
    trepidation: fear
    turmoil: chaos
    unrest: trouble
    utilization: use
    valour: courage
    variations: differences
    velocity: speed
    veracity: truth
    verbiage: wording
    victories: wins
    vigour: energy
    vitality: energy
    weaponry: weapons
    wrath: anger
    wrongdoing: bad behaviour
    zeal: passion
