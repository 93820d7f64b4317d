- context: intransitiveVerb
  examples:
    Prices increased in May.: Prices went up in May.
    The cost of fuel increased in May.: The cost of fuel went up in May.
    The accident occurred at night.: The accident happened at night.
  counterExamples:
    - Silicon occurs in sand.
    - The minister declined politely.
  replacements:
    accumulate:
      build up:
        debt, dust, evidence, fat, gas, heat, ice, pressure, sediment, snow, stress, toxin, waste,
        water
    arise:
      come up: difficulty, issue, opportunity, problem, question, topic
    conclude:
      end: episode, film, meeting, novel, season, series, story, tour, trial, war
    continue:
      go on:
        battle, conflict, debate, dispute, fight, fighting, investigation, process, protest, search,
        strike, talk, trend, violence, war
    decline:
      fall:
        amount, attendance, consumption, cost, demand, earnings, employment, export, fee, import,
        income, inflation, level, membership, number, output, population, pressure, price,
        production, profit, rate, revenue, risk, sale, share, speed, spending, tax, temperature,
        unemployment, value, wage
    dip:
      fall: amount, cost, demand, earnings, export, fee, import, income, inflation, level, number,
        output, pressure, price, production, profit, rate, revenue, risk, sale, share, speed,
        spending, tax, temperature, unemployment, wage
    dwindle:
      fall: number, population, sale, stock, supply, support
    emerge:
      appear: crack, pattern, problem, sign, species, symptom, technology, trend
    expand:
      grow: business, city, company, economy, industry, market, network, population, sector, town, trade
    expire:
      run out: contract, deal, lease, licence, license, passport, patent, permit, visa, warranty
      end: agreement, ban, ceasefire, offer, term
    function:
      work: body, brain, cell, device, government, heart, machine, market, organ, society, system
    increase:
      go up:
        amount, bill, cost, fee, income, inflation, level, number, pressure, price, profit, rate,
        rent, revenue, risk, salary, sale, speed, tax, temperature, unemployment, value, wage
      grow:
        activity, competition, concern, consumption, debt, deficit, demand, economy, export, gap,
        import, interest, investment, output, popularity, population, production, size, spending,
        support, tension, trade, traffic, use
    intensify:
      get stronger: competition, cyclone, depression, hurricane, pressure, storm, wind
    occur:
      happen:
        accident, attack, battle, birth, breakthrough, case, change, collapse, collision, crash,
        damage, death, decline, delay, disaster, division, earthquake, episode, error, eruption,
        event, explosion, extinction, failure, fire, flood, flooding, growth, impact, incident,
        increase, infection, injury, killing, landslide, loss, mistake, murder, mutation, outbreak,
        problem, process, quake, reaction, shift, shooting, storm, thing, this, transition,
        transmission
    operate:
      work: brain, device, machine, mechanism, process, sensor, system, technology
    originate:
      start: custom, fire, idea, practice, tradition
    plunge:
      fall fast:
        amount, cost, demand, earnings, export, fee, import, income, inflation, level, number,
        output, pressure, price, production, profit, rate, revenue, risk, sale, share, speed,
        spending, tax, temperature, unemployment, wage
    rotate:
      turn: blade, disc, earth, planet, wheel
    slump:
      fall: amount, cost, demand, earnings, export, fee, import, income, inflation, level, number,
        output, pressure, price, production, profit, rate, revenue, risk, sale, share, speed,
        spending, tax, temperature, unemployment, wage
    soar:
      rise fast:
        amount, cost, demand, earnings, export, fee, import, income, inflation, level, number,
        output, pressure, price, production, profit, rate, revenue, risk, sale, share, speed,
        spending, tax, temperature, unemployment, wage
    surge:
      jump: amount, cost, demand, earnings, export, fee, import, income, inflation, level, number,
        output, pressure, price, production, profit, rate, revenue, risk, sale, share, speed,
        spending, tax, temperature, unemployment, wage
    tumble:
      fall: amount, cost, demand, earnings, export, fee, import, income, inflation, level, number,
        output, pressure, price, production, profit, rate, revenue, risk, sale, share, speed,
        spending, tax, temperature, unemployment, wage
  exceptions:
    arise: from, out
    conclude: that
    continue: as, with
    emerge: as, from, that
    function: as
    intensify: beyond, into
    occur: to
    operate: at, on
    plunge: by, into, to
    soar: by, to

- context: clauseVerb
  examples:
    The survey revealed that few people cook.: The survey showed that few people cook.
    She acknowledged that it was late.: She admitted that it was late.
  counterExamples:
    - The singer revealed that she was ill.
    - The report revealed nothing.
    - They ensure good levels of care in the homes that are open.
  replacements:
    acknowledge: admit
    allege: claim
    anticipate: expect
    assert: claim
    believe: think
    caution: warn
    comment: say
    concede: admit
    conclude:
      find: analysis, inquiry, investigation, report, research, review, study, survey
    contend: argue
    demonstrate: show
    determine:
      find: analysis, investigation, investigator, report, research, researcher, scientist, study, team
    discover: find
    emphasize: stress
    ensure: make sure
    explain:
      say: he, she, spokesman, spokeswoman
    hypothesize: suggest
    illustrate: show
    indicate:
      suggest: analysis, data, datum, document, evidence, experiment, figure, finding, image,
        investigation, poll, record, remains, report, research, result, review, scan, statistic,
        study, survey, test, this, work
    note:
      say: author, critic, he, reviewer, she
    opine: say
    posit: suggest
    presume: assume
    recall: remember
    reckon: think
    remark: say
    reveal:
      show: analysis, data, datum, document, evidence, experiment, figure, finding, image,
        investigation, poll, record, report, research, result, review, scan, statistic, study,
        survey, test, work
    speculate: suggest
    state: say
    suspect:
      think: expert, police, researcher, scientist
    theorize: suggest
  exceptions:
    assert: authority, control, dominance, right
    believe: cannot, hard, herself, himself, in, themselves, yourself
    concede: defeat, goal, penalty, point, try
    state: fund, government, law, official, only, the
