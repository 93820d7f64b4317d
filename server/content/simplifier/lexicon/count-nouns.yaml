- context: countNoun
  examples:
    They sold the automobiles.: They sold the cars.
  counterExamples:
    - She has an automobile licence.
    - Turn off the notifications.
    - They studied the aqueous phase.
    - Prices rose in the region.
    - It is the stance of monetary policy.
  replacements:
    abode: home
    accolade: award
    accomplishment: achievement
    adherent: follower
    adjustment:
      change: major, make, minor, slight, small, to
    adolescent: teenager
    advert: ad
    advertisement: ad
    aeroplane: plane
    aficionado: fan
    aide: assistant
    ailment: illness
    airplane: plane
    allegation: claim
    alteration: change
    altercation: fight
    altitude:
      height: of
    ambition:
      goal: lifelong, main, ultimate
    amendment:
      change: proposed, to
    anecdote: story
    appellation: name
    aroma: smell
    aspect:
      part: important, key, of
    aspiration: hope
    assailant: attacker
    assertion: claim
    attorney: lawyer
    automobile: car
    aviator: pilot
    backdrop: background
    beverage: drink
    bicycle: bike
    bid:
      offer: takeover
    blaze: fire
    blunder: mistake
    brawl: fight
    burglary: break-in
    cadaver: body
    calamity: disaster
    carmaker: car maker
    cataclysm: disaster
    catastrophe: disaster
    characteristic:
      feature: common, distinctive, important, key, main, of, physical, unique
    coastline: coast
    commencement: start
    component: part
    concept: idea
    conflagration: fire
    consequence:
      effect:
        economic, environmental, health, long-term, negative, of, possible, potential, serious,
        social, unintended
    consignment: delivery
    constraint: limit
    contraption: device
    contusion: bruise
    conundrum: puzzle
    corporation: company
    corpse: dead body
    crevice: crack
    daybreak: dawn
    debacle: disaster
    decline:
      fall: in, sharp, slight, steep
    decrease:
      fall: in
    deity: god
    detractor: critic
    dilemma:
      hard choice: ethical, moral
    discrepancy: difference
    disparity: difference
    domicile: home
    drawback: problem
    dwelling: home
    dwelling place: home
    eatery: restaurant
    edifice: building
    educator: teacher
    element:
      part: central, crucial, essential, important, key, main, major, vital
    emotion: feeling
    employee: worker
    endeavor: effort
    endeavour: effort
    enhancement: improvement
    enigma: mystery
    enthusiast: fan
    error:
      mistake: costly, factual, grammatical, major, make, serious, spelling
    excursion: trip
    facsimile: copy
    fatality: death
    festivity: celebration
    fiasco: disaster
    firearm: gun
    flaw: fault
    foe: enemy
    footpath: path
    fortress: fort
    fragment: piece
    fragrance: smell
    gadget: device
    glitch: fault
    grievance: complaint
    hamlet: small village
    hazard: danger
    hindrance: obstacle
    holidaymaker: tourist
    homicide: killing
    hue: colour
    hurdle:
      problem: biggest, bureaucratic, final, legal, major, regulatory
    image:
      picture: clear, color, colour, detailed, digital, high-resolution, satellite, sharp
    impact:
      effect:
        big, biggest, direct, economic, environmental, greater, huge, immediate, lasting, long-term,
        major, negative, on, overall, positive, possible, potential, real, serious, significant,
        social
    impediment: barrier
    inception: start
    increase:
      rise: big, further, huge, in, large, of, rapid, sharp, slight, small, steady
    indication: sign
    infant: baby
    inferno: huge fire
    infraction: offence
    initiative:
      project: government, joint, major, new
    inmate: prisoner
    installment:
      part: final, first, latest, second, third
    instalment:
      part: final, first, latest, second, third
    instructor: teacher
    insurgent: rebel
    insurrection: revolt
    intermission: break
    journey: trip
    juncture: point
    laboratory: lab
    laceration: cut
    lavatory: toilet
    layperson: non-expert
    legislator: lawmaker
    lifespan:
      life: long, short
    locale: place
    locality: area
    location:
      place:
        another, different, exotic, good, ideal, new, other, perfect, remote, safe, same, secret,
        single, specific
    malady: illness
    manner: way
    mariner: sailor
    medication: medicine
    melody: tune
    metropolis: big city
    misapprehension: misunderstanding
    misgiving: doubt
    mishap: accident
    mixture: mix
    modification: change
    moniker: name
    motion picture: film
    motorcar: car
    motorist: driver
    nation: country
    necessity:
      need: for
    notion: idea
    novice: beginner
    objective: goal
    obligation:
      duty: legal, moral
    odor: smell
    odour: smell
    omen: sign
    onslaught: attack
    opportunity:
      chance: another, every, first, for, good, great, last, only, perfect, rare, real, second, to
    option:
      choice:
        another, best, better, cheaper, different, few, good, many, no, only, other, several, three,
        two
    orator: speaker
    organization:
      group:
        charitable, environmental, many, non-profit, other, religious, several, such, terrorist,
        these, voluntary
    outcome: result
    pact: deal
    pastime: hobby
    penitentiary: prison
    perception:
      view: public
    peril: danger
    phase: stage
    photograph: photo
    physician: doctor
    pinnacle: peak
    pitfall: danger
    pledge: promise
    ploy: trick
    portion:
      part: eastern, large, lower, northern, of, remaining, small, southern, that, this, upper, western
    predicament: problem
    prerequisite: requirement
    prohibition: ban
    proponent: supporter
    proportion:
      share: of
    proposal: plan
    proprietor: owner
    protagonist: main character
    pundit: expert
    purchaser: buyer
    purveyor: seller
    quake: earthquake
    quandary: problem
    quantity: amount
    ramification: effect
    rationale: reason
    realm:
      world: fantasy, fictional
    receptacle: container
    recollection: memory
    refrigerator: fridge
    region: area
    remainder: rest
    remark: comment
    remedy:
      cure: herbal
    rendezvous: meeting
    repercussion: effect
    replica: copy
    residence: home
    restriction: limit
    retailer:
      store: big, biggest, high-street, large, largest, major, online
    reverie: daydream
    roadway: road
    ruling: decision
    ruse: trick
    scenario:
      situation: different, similar, such, this
    scent: smell
    seafarer: sailor
    section:
      part: eastern, large, lower, middle, northern, of, small, southern, upper, western
    sentiment:
      feeling: similar, this
    setback:
      problem: major, serious
    shoreline: shore
    shortcoming: weakness
    skirmish: fight
    sojourn: stay
    spat: argument
    stance: position
    statute: law
    stipulation: condition
    stratagem: trick
    strategy:
      plan: clear, long-term, national, new
    surge:
      jump: in
    surname: last name
    tale: story
    tavern: pub
    technique: method
    telephone: phone
    television set: TV
    tenet: belief
    terminus:
      end: eastern, northern, southern, western
    thoroughfare: road
    throng: crowd
    timetable: schedule
    tome: book
    topic: subject
    transition:
      change: from, gradual, smooth
    tussle: fight
    uprising: revolt
    upsurge: sharp rise
    vendor: seller
    vessel:
      ship: cargo, merchant, naval
    vestige: trace
    viewpoint:
      view: different
    vocalist: singer
    voyage: journey
    wager: bet
    wristwatch: watch
    wrongdoer: criminal
    zenith: peak
  exceptions:
    altitude: high, low
    aspect: all, ethical, legal, physical, social, technical, where
    attorney: district, general, of
    bicycle: by
    characteristic: flow, of, sexual
    component: chemical, genetic, horizontal, principal, thermal, vertical
    concept: of, under
    consequence: a, as, no, severe
    decline: of
    element: an, chemical, group, heavier, heavy, main, trace
    emotion: show
    employee: and, of
    error: of
    flaw: character
    image: resolution
    impact: that, which, who
    increase: on
    indication: any, every
    initiative: own, the
    journey: emotional, life, own, personal, spiritual, through
    location: urban
    manner: bedside, her, his, mild, their
    nation: first, indian
    objective: military, of, their
    obligation: meet
    opportunity: equal, take, this
    option: available, for, on
    organization: her, his, its, of, political, social, the, their
    outcome: clinical, health, learning, patient, poor, treatment
    phase: aqueous, gas, in, liquid, lunar, mobile, of, out, solid, stationary, vapor, vapour
    portion: equal, generous
    proportion: as, in
    proposal: first, marriage, of, research, serious
    quantity: numerical, unknown
    region: administrative, and, autonomous, brain, central, coding, electoral, of, the, this, whatever
    remark: closing, opening
    residence: in, of, permanent
    retailer: to
    ruling: class, party
    section: cross, experimental, thin
    sentiment: consumer, investor, market
    stance: of
    strategy: for, of
    technique: her, his
    telephone: by
    topic: off, on
    transition: smooth
    voyage: maiden

- context: compoundNoun
  examples:
    They sued the car manufacturer.: They sued the car maker.
  counterExamples:
    - It blocks a blood vessel.
  replacements:
    increase:
      rise: pay, price, rate, tax, temperature, wage
    manufacturer:
      maker:
        aircraft, car, chip, computer, drug, electronics, equipment, handset, hardware, of, phone,
        steel, toy, vehicle
    reduction:
      cut: cost, price, rate, tax
    sector:
      industry: airline, banking, construction, energy, farm, manufacturing, mining, oil, retail,
        technology, telecoms, tourism
    vessel:
      boat: fishing
  exceptions:
    increase: as, toward, towards
