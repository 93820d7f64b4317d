- context: fixedNoun
  examples:
    They asked for assistance.: They asked for help.
  counterExamples:
    - The assistance dog sat down.
  replacements:
    acrimony: bitterness
    adolescents: teenagers
    adversity: hardship
    affluence: wealth
    agriculture: farming
    amazement: surprise
    anguish: pain
    animosity: hatred
    anxieties: worries
    apparel: clothing
    armaments: weapons
    assistance: help
    astonishment: surprise
    attire: clothing
    attributes:
      features: key, physical
    avarice: greed
    belongings: things
    bewilderment: confusion
    bravery: courage
    brevity: shortness
    candor: honesty
    candour: honesty
    cessation: end
    commerce: trade
    comprehension: understanding
    consent:
      permission: without, written
    consternation: alarm
    dearth: lack
    difficulties: problems
    dissemination: spread
    elation: joy
    employment:
      work: find, full-time, paid, part-time, seek
    enjoyment: pleasure
    enmity: hatred
    expenditure: spending
    expenses:
      costs: extra, legal, living, medical, operating
    fervour: passion
    findings: results
    foodstuffs: foods
    fortitude: courage
    funding:
      money: additional, enough, extra, federal, more, public
    garments: clothes
    gratitude: thanks
    guidance: advice
    guidelines:
      rules: strict
    households:
      homes: million
    humankind: humanity
    hypertension: high blood pressure
    imprisonment: time in prison
    indignation: anger
    individuals:
      people: elderly, healthy, older, vulnerable, wealthy, young
    ingenuity: cleverness
    inhabitants: people
    inspections: checks
    instances:
      cases: in, many, several, some, such
    items:
      things: many, such, these
    jubilation: joy
    know-how: skill
    largesse: generosity
    legislation:
      laws: enact, introduce, pass
    lethargy: tiredness
    liberty:
      freedom: individual, personal, religious
    likelihood: chance
    locations: places
    mankind: humanity
    matrimony: marriage
    mayhem: chaos
    measures:
      steps: take, taken, taking, to, took
    mirth: laughter
    negotiations: talks
    nourishment: food
    obstacles:
      problems: major, many, several
    opulence: luxury
    pace:
      speed: faster, rapid, slow, slower, steady
    pandemonium: chaos
    paucity: lack
    penchant: liking
    penury: poverty
    perseverance: determination
    personnel: staff
    perspiration: sweat
    proficiency: skill
    prowess: skill
    pupils: students
    rainfall:
      rain: heavy, torrential
    rancour: bitterness
    regulations: rules
    reimbursement: repayment
    relocation: move
    remnants:
      remains: of
    remorse: regret
    remuneration: pay
    renown: fame
    requirements:
      needs: customer, dietary, energy, food, nutritional, water
    residents:
      people: elderly, local, many, most, some
    scarcity: shortage
    serenity: calm
    severity: seriousness
    siblings: brothers and sisters
    significance: importance
    slumber: sleep
    solace: comfort
    sorrow: sadness
    sorts:
      kinds: of
    specialists: experts
    structures:
      buildings: historic, tall, wooden
    sustenance: food
    tenacity: determination
    terrain:
      ground: flat, rocky, rough
    toddlers: small children
    toil: hard work
    tranquillity: calm
    trepidation: fear
    types:
      kinds: of
    usage: use
    utilization: use
    valour: courage
    velocity: speed
    victories: wins
    vigour: energy
    wastage: waste
    wedlock: marriage
    woes: problems
    wrath: anger
    youngsters: young people
    youths: young people
    zeal: passion
  exceptions:
    agriculture: of
    assistance: public
    commerce: electronic, of
    consent: informed
    expenses: her, his, my, their, travel
    findings: her, his, inquiry, report
    funding: of
    guidance: official, statutory, supplementary, under
    inhabitants: early, original, rural
    items: of, on
    likelihood: all
    locations: urban
    obstacles: to
    pace: fast, rapid
    personnel: military
    pupils: dilated, eye
    regulations: rules
    significance: statistical
    velocity: angular, incident, radial
