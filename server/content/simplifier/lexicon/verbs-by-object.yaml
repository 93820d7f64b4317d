- context: transitiveVerb
  examples:
    We must address the problem.: We must deal with the problem.
    They achieved their goal.: They reached their goal.
    They employ a new method.: They use a new method.
    Cars consume fuel.: Cars use fuel.
    Pandas consume plants.: Pandas eat plants.
    We performed a test.: We did a test.
    The trials were conducted in May.: The trials were carried out in May.
  counterExamples:
    - She addressed the crowd.
    - They achieved very little.
    - They employ ten nurses.
    - Fire consumed the barn.
    - Pandas consume our attention.
    - We performed a song.
    - They address the problem child.
  replacements:
    abandon:
      give up: attempt, career, effort, fight, hope, idea, search, struggle
      drop: plan, policy, project, proposal, scheme
    achieve:
      reach: agreement, aim, goal, height, level, objective, peak, position, speed, target
    address:
      deal with:
        cause, challenge, complaint, concern, crisis, difficulty, gap, inequality, issue, matter,
        need, poverty, problem, question, risk, shortage, situation, threat, weakness
    administer:
      give: dose, drug, injection, medicine, treatment, vaccine
      run: fund, program, programme, scheme
    allocate:
      set aside: fund, funding, money, time
    assemble:
      put together: team
    assess:
      judge: application, case, claim
    attain:
      reach: goal, level
    breach:
      break:
        agreement, ban, ceasefire, code, contract, guideline, law, order, regulation, requirement,
        rule, sanction, standard, term, treaty
    calculate:
      work out: age, amount, cost, distance, number, rate, size, value
    capture:
      catch: animal, criminal, fish, suspect, thief
    carry out:
      do: analysis, check, experiment, job, research, study, survey, test, work
    come up with:
      think of: idea, name
      find: answer, explanation, solution, way
    complete:
      finish: book, building, construction, course, degree, education, investigation, job, journey,
        mission, novel, project, race, review, season, study, task, tour, training, work
    compose:
      write: letter, march, music, opera, piece, poem, score, song, symphony
    conduct:
      do: analysis, business, check, experiment, research, search, study, survey, test, work
      carry out:
        assessment, attack, audit, inquiry, inspection, interview, investigation, operation, poll,
        raid, review, trial
    construct:
      build:
        bridge, building, canal, castle, church, dam, facility, factory, fort, highway, house, line,
        machine, model, nest, pipeline, plant, railway, road, school, ship, stadium, station,
        structure, temple, tower, tunnel, wall
    consume:
      use: electricity, energy, fuel, memory, oxygen, power, resource
      eat: calorie, diet, fish, food, fruit, insect, meal, meat, plant, prey, salt, sugar, vegetable
      drink: alcohol, beer, coffee, milk, tea, wine
    deploy:
      send: force, officer, police, ship, soldier, troop
    detain:
      hold: activist, journalist, man, people, person, protester, suspect, woman
    detect:
      find:
        abnormality, bacteria, cancer, chemical, difference, disease, error, evidence, fault, fraud,
        infection, leak, mutation, planet, problem, sign, trace, tumor, tumour, virus
    draw up:
      make: list, plan
    eliminate:
      remove: barrier, duplication, error, hazard, need, possibility, risk, tariff, threat, uncertainty
      end: abuse, corruption, discrimination, hunger, poverty, violence
      cut: job, position, waste
    emit:
      give off: dioxide, fume, gas, heat, light, methane, radiation, smell, smoke
    employ:
      use:
        approach, device, mechanism, method, model, strategy, system, tactic, technique, technology,
        term, tool
    enact:
      pass: act, bill, law, legislation, statute
    erect:
      build: barrier, building, church, fence, house, monument, temple, tower, wall
      put up: sign, statue, tent
    establish:
      set up: academy, agency, association, bank, base, board, body, branch, business, camp, center,
        centre, charity, church, club, college, colony, commission, committee, company, council,
        court, department, factory, firm, foundation, fund, government, group, headquarters,
        hospital, institute, institution, laboratory, mission, museum, network, office,
        organization, post, program, programme, project, scheme, school, settlement, society,
        station, system, task, team, trust, union, university
    evaluate:
      judge: performance, quality, success
    fund:
      pay for: project, research, scheme, study, trial, work
    generate:
      make: electricity, energy, heat, money, power, profit
      create: demand, excitement, growth, image, interest, job, waste, wealth
    implement:
      carry out: change, decision, measure, plan, policy, program, programme, project, proposal,
        recommendation, reform, strategy
    impose:
      bring in: ban, curfew, restriction, rule, sanction, tariff
    increase:
      raise: age, awareness, cost, fee, level, likelihood, limit, output, pay, pressure, price,
        probability, production, productivity, profile, rate, salary, spending, standard, tax,
        temperature, wage
    issue:
      give: advice, guidance, instruction, order, warning
    launch:
      start:
        appeal, business, campaign, career, initiative, inquiry, investigation, petition, program,
        programme, project, review, scheme, search, war
    leverage:
      use: asset, data, experience, network, pool, resource, skill, strength, talent, technology
    observe:
      see: change, decrease, difference, effect, increase, pattern, phenomenon, trend
    perform:
      do: analysis, assessment, calculation, check, duty, exercise, experiment, job, operation,
        procedure, scan, search, study, surgery, task, test, trick, work
    produce:
      make:
        acid, aircraft, album, antibody, beer, bread, car, cheese, chemical, chip, cloth, compound,
        copy, device, drug, electricity, engine, enzyme, film, food, fuel, gas, glass, good, honey,
        hormone, image, insulin, item, map, material, milk, model, molecule, noise, paper, part,
        picture, plastic, product, protein, prototype, record, sound, steel, substance, toy, unit,
        vaccine, vehicle, version, weapon, wine
      cause: damage, effect, flooding, reaction, symptom
    propose:
      suggest:
        alternative, approach, change, explanation, idea, mechanism, method, name, solution, theory,
        way
    put forward:
      suggest: explanation, idea, plan, solution, theory
    recover:
      find: body
    reduce:
      cut: accident, amount, bill, borrowing, budget, bureaucracy, capacity, carbon, congestion,
        consumption, cost, crime, death, debt, deficit, delay, dioxide, emission, error,
        expenditure, expense, fee, footprint, hour, inflation, injury, loss, number, output,
        paperwork, pollution, poverty, price, production, rate, sentence, spending, staff, subsidy,
        supply, tax, time, traffic, unemployment, use, wage, waste, workforce, workload
      lower:
        barrier, burden, chance, cholesterol, concentration, demand, exposure, incidence, level,
        likelihood, pressure, probability, risk, speed, stress, temperature
    reject:
      turn down: appeal, application, bid, deal, invitation, offer, plan, proposal, request, system
    repay:
      pay back: debt, loan, money
    replicate:
      repeat: experiment, study, success
    resolve:
      solve: crisis, mystery, problem
      settle: conflict, difference, dispute, issue, matter
    roll out:
      bring in: plan, program, programme, scheme, service, set, system, technology
    sack:
      fire: boss, coach, employee, executive, manager, staff, worker
    scrap:
      drop: charge, fee, idea, limit, plan, policy, project, proposal, requirement, rule, scheme,
        target, tax
    seize:
      take: chance, city, control, land, opportunity, power, territory, town
    sponsor:
      pay for: research, study, trial
    submit:
      send in: application, bid, data, entry, evidence, form, plan, proposal, report, request
    tackle:
      deal with:
        behavior, behaviour, cause, challenge, concern, crisis, debt, deficit, difficulty, issue,
        problem, question, shortage, subject, task, threat, topic
      fight: abuse, blaze, corruption, crime, disease, fire, fraud, inequality, obesity, piracy,
        pollution, poverty, racism, spam, terrorism, violence
    terminate:
      end: agreement, contract, employment, lease, pregnancy, program, programme, relationship, service
    transmit:
      send: data, datum, image, information, message, picture, signal
      spread: disease, infection, virus
    transport:
      carry: blood, cargo, coal, equipment, food, good, material, oil, oxygen, passenger, people,
        shuttle, supply, troop, water
    undertake:
      do: analysis, research, study, task, training, work
      carry out: assessment, investigation, project, reform, repair, review, survey
    unearth:
      dig up: bone, fossil, remains
    violate:
      break: agreement, ban, ceasefire, code, contract, guideline, law, order, promise, regulation,
        requirement, rule, sanction, standard, term, treaty
    weather:
      get through: crisis, event, recession, storm
    withdraw:
      take back: claim, offer
  exceptions:
    allocate: to
    deploy: against
    impose: by, on, upon
    increase: of, that, with
    issue: by, gale, storm, with
    produce: by
    reduce: to
    scrap: council

- context: activeVerb
  examples:
    The plant produces cars.: The plant makes cars.
    We established the cause.: We found the cause.
    She completed her degree.: She finished her degree.
    He assumed control.: He took control.
    It gained attention.: It got attention.
    They established a company.: They set up a company.
  counterExamples:
    - The change produced results.
    - Price determines demand.
    - She completed the form.
    - He assumed the worst.
    - It gained weight.
    - They established the facts.
  replacements:
    absorb:
      take in:
        carbon, dioxide, energy, heat, information, light, moisture, nutrient, oxygen, sunlight,
        water
    accept:
      take: job
    accommodate:
      hold: guest, passenger, people, spectator
    accomplish:
      reach: aim, goal, objective, target
    achieve:
      get: grade, result, score
      reach: balance, consensus, majority, maturity, peak, rank, status
      win: fame, independence, victory
    acquire:
      gain: experience, knowledge, reputation, skill
      buy: business, company, firm, share, stake
      get: citizenship, information, licence, license, nickname, weapon
      learn: language, skill
    activate:
      switch on: alarm, device, gene, system
    adjust:
      change: behavior, behaviour, level, plan, position, price, rate, schedule, setting, size
    adopt:
      take: approach, attitude, line, name, position, stance, view
      use: method, strategy, tactic, technique
      pass: resolution
    advocate:
      support: approach, change, policy, reform, use
    amass:
      build up: collection, debt, fortune, wealth
    ascend:
      climb: hill, mountain, stair
    assemble:
      put together: coalition, collection, group, team
    assess:
      judge: ability, effectiveness, performance, quality, success, value
      study: effect, impact
    assume:
      take: command, control, form, leadership, name, office, position, power, responsibility, role,
        throne, title
    attract:
      get: attention, support
    axe:
      cut: job, service
    boost:
      improve:
        confidence, economy, efficiency, growth, health, morale, performance, productivity, safety,
        security
      raise: capacity, demand, earnings, export, income, level, number, output, price, production,
        productivity, profit, rate, revenue, sale, share, spending, turnout
    clarify:
      explain: meaning, point, position, rule, situation
    clinch:
      win: championship, place, title, victory
    compile:
      collect: data, evidence, information, list, sample, signature
    concede:
      give away: penalty
    conclude:
      end: career, season, speech, tour, visit
    confront:
      face: challenge, concern, crisis, difficulty, fact, fear, issue, problem, reality, shortage,
        threat, truth
    consult:
      talk to: adviser, doctor, expert, lawyer, solicitor, specialist
    contain:
      have:
        alcohol, amount, article, caffeine, calorie, cell, chapter, chemical, clause, collection,
        detail, drug, element, error, fat, file, gas, gene, image, information, ingredient, level,
        library, list, material, mistake, number, page, picture, protein, record, reference, room,
        salt, song, story, sugar, track, vitamin, water, word
    convey:
      give: impression, information, message, sense
    create:
      make:
        album, character, copy, design, device, file, film, hole, image, list, map, material, model,
        noise, object, pattern, picture, piece, plan, product, record, shape, sound, system, tool,
        version, video, work
    cultivate:
      grow: crop, plant, rice, wheat
    decline:
      turn down: appeal, application, bid, invitation, offer, proposal, request
    defer:
      delay: decision, payment
    deliver:
      give: lecture, presentation, speech, talk
    deter:
      keep away: animal, bird, herbivore, insect, intruder, pest, predator, thief
    determine:
      decide: fate, future, outcome, winner
    devastate:
      destroy: area, city, community, crop, forest, home, town, village
    develop:
      create:
        app, application, approach, device, drug, material, method, model, plan, process, product,
        program, programme, robot, software, solution, style, system, technique, technology, test,
        theory, tool, treatment, vaccine, version, way
      get: allergy, asthma, cancer, dementia, diabetes, disease, illness, infection, symptom, virus
      build: career, relationship
    dispense:
      give out: aid, blanket, copy, food, leaflet, mask, money, supply, water
    distribute:
      give out: aid, blanket, copy, food, leaflet, mask, money, supply, water
    ditch:
      drop: charge, fee, idea, law, limit, plan, policy, project, rule, scheme, target, tax
    elevate:
      raise: demand, income, level, number, output, price, production, profit, rate, sale, spending
    embrace:
      accept: change, idea, technology
    emulate:
      copy: style
    encounter:
      run into: difficulty, obstacle, problem, trouble
      meet: opposition, resistance
      come across: term, word
    endure:
      go through: hardship, ordeal, pain, period
    enter:
      go into: building, city, hospital, house, kitchen, room, town, water
    establish:
      find: age, cause, difference, identity, origin, reason, source
      build: relation, relationship, reputation
      make: contact
    examine:
      look at: case, change, claim, data, datum, difference, effect, evidence, impact, issue, link,
        possibility, problem, question, relationship, role, way
      study: bone, fossil, image, record, remains, sample
    exceed:
      go over: budget, limit, maximum, target, threshold
      beat: expectation, forecast, record
    execute:
      carry out: attack, order, plan, strategy, task
    exhibit:
      show: behavior, behaviour, pattern, sign, symptom
    experience:
      have: difficulty, pain, problem, symptom, trouble
    exploit:
      take advantage of: flaw, gap, hole, loophole, opportunity, vulnerability, weakness
    explore:
      look at:
        effect, idea, issue, link, option, possibility, question, relationship, role, theme, topic,
        way
    express:
      show: anger, confidence, disappointment, emotion, frustration, gratitude, interest, support,
        surprise, sympathy, willingness
      give: opinion, view
    fabricate:
      make up: evidence, story
    facilitate:
      help: communication, cooperation, development, growth, learning, recovery, trade
    feature:
      have:
        building, camera, cast, character, collection, design, display, engine, garden, interface,
        mix, number, pool, range, room, scene, screen, song, system, track, variety
    file:
      make: complaint
    finance:
      pay for:
        campaign, construction, deal, operation, program, programme, project, purchase, research,
        study, takeover, war
    forecast:
      expect: drop, fall, growth, increase, loss, profit, rise
    forge:
      build: alliance, career, link, partnership, relationship, tie
    formulate:
      create: plan, policy, strategy, theory
    foster:
      encourage: collaboration, competition, cooperation, creativity, development, growth, innovation
    fulfil:
      meet: condition, criterion, demand, need, obligation, requirement, standard
      do: duty
    fulfill:
      meet: condition, criterion, demand, need, obligation, requirement, standard
      do: duty
    gain:
      get: access, advantage, approval, attention, degree, entry, experience, information, insight,
        permission, recognition, reputation, support, understanding
      win: independence, respect, seat, trust, vote
    garner:
      get: attention, review, support, vote
      win: award, praise
    generate:
      bring in: income, revenue
      make: power
    grant:
      give: access, approval, licence, license, permission, right
    hamper:
      slow: development, effort, growth, investigation, progress, recovery, rescue, search, work
    harness:
      use: energy, power, technology
    highlight:
      show: benefit, danger, difference, difficulty, extent, importance, need, value, weakness
    hinder:
      slow: development, effort, growth, progress, recovery, work
    illustrate:
      show: danger, difference, difficulty, effect, extent, importance, need, point, power, problem
    impede:
      slow: development, flow, growth, progress, recovery
    induce:
      cause: change, death, effect, pain, reaction, response, sleep, stress
    influence:
      affect: ability, behavior, behaviour, choice, climate, decision, development, growth, health,
        outcome, price, rate, result, weather
    infringe:
      break: agreement, ban, ceasefire, contract, law, promise, regulation, rule, sanction, term, treaty
    install:
      put in: camera, equipment, heating, kitchen, lift, pipe, toilet
    issue:
      make: apology, appeal, plea, statement, threat
    lodge:
      make: appeal, complaint
    lure:
      attract: buyer, customer, investor, shopper, tourist, visitor
    maintain:
      keep: balance, confidence, contact, control, discipline, focus, grip, independence, interest,
        lead, level, link, momentum, order, pace, peace, position, presence, rate, record,
        relationship, secrecy, share, silence, speed, stability, standard, status, temperature, tie,
        trust, value, weight
    minimize:
      limit: cost, damage, danger, effect, harm, impact, loss, risk, waste
    monitor:
      track: change, growth, movement, performance, progress, trend
      check: health, level, pressure, quality, temperature
      watch: situation
    mount:
      start: campaign, challenge
    obscure:
      hide: face, fact, sun, truth
    observe:
      follow: custom, guideline, rule, tradition
    occupy:
      take up: area, room, space
    operate:
      run: bus, business, company, flight, hotel, network, route, school, service, shop, station,
        store, train
    outline:
      set out: detail, plan, policy, proposal, reason, step, strategy, vision
    oversee:
      manage: construction, development, operation, production, project, work
    pinpoint:
      find: cause, gene, location, problem, source
    pledge:
      promise: aid, help, money, support
    portray:
      play: character, role
    pose:
      create: difficulty, problem
    predict:
      expect: decline, drop, fall, growth, increase, rise, slowdown
    preserve:
      keep: balance, order, peace
      protect: culture, environment, forest, freedom, habitat, heritage, right, species, wildlife
    prevent:
      stop: loss, spread
    promote:
      support: cooperation, democracy, development, growth, health, learning, peace, trade
      encourage: competition, use
    prompt:
      cause:
        anger, complaint, concern, controversy, criticism, debate, fear, outcry, outrage, panic,
        protest, riot, row, speculation, worry
      lead to: call, change, inquiry, investigation, question, review
    provoke:
      cause:
        anger, complaint, concern, controversy, criticism, debate, fear, outcry, outrage, panic,
        protest, reaction, riot, row, speculation, worry
    pursue:
      follow: course, dream, policy, strategy
      study: subject
    recall:
      remember: childhood, day, detail, event, experience, incident, moment, name, time
    recover:
      get back: cost, debt, loss, money
    recruit:
      hire: employee, engineer, nurse, staff, teacher, worker
    reflect:
      show: belief, change, concern, desire, difference, fact, importance, lack
    regulate:
      control: activity, appetite, expression, flow, growth, level, pressure, sleep, temperature
    reinforce:
      strengthen: belief, idea, impression, message, position, view, wall
    restore:
      bring back: calm, confidence, democracy, hearing, order, peace, stability, trust
    retrieve:
      get: data, datum, file, information
    revise:
      change: estimate, figure, forecast, law, plan, policy, rule, theory, view
    satisfy:
      meet: condition, criterion, demand, need, obligation, requirement, standard
    secure:
      get: access, approval, attention, contract, deal, experience, funding, job, loan, money,
        permission, place, recognition, release, support
      win: majority, seat, victory
    seek:
      ask for:
        advice, approval, assistance, comment, compensation, damages, feedback, guidance, help,
        information, permission, support, view
      look for:
        alternative, answer, buyer, employment, food, job, opportunity, partner, shelter, solution,
        way, work
    shed:
      cut: job
    slash:
      cut: budget, cost, emission, job, price, rate, spending, tax, workforce
    solicit:
      ask for: advice, donation, feedback, fund, money
    spark:
      cause:
        anger, complaint, concern, controversy, crisis, criticism, debate, fear, outcry, outrage,
        panic, protest, riot, row, speculation, violence, worry
      start: blaze, fire, war
    spur:
      encourage: demand, development, growth, innovation, investment, spending
    step up:
      increase: effort, pressure, production, security
    stimulate:
      encourage: debate, demand, development, growth, innovation, interest, investment, spending
      help: economy
    suffer:
      have: attack, breakdown, stroke
    surpass:
      beat: expectation, record
    sustain:
      suffer: burn, casualty, damage, injury, loss, wound
      support: life
      keep up: momentum, pace
    synthesize:
      make:
        car, cheese, chemical, copy, device, enzyme, film, good, hormone, map, model, molecule, oil,
        part, product, protein, sound, steel, toy, version, video, wine
    thwart:
      stop: attack, attempt, plan, plot
    transfer:
      move: data, datum, file, fund, money, operation, patient, prisoner, production
    transform:
      change: economy, industry, life, society, way
    trigger:
      set off:
        alarm, attack, collapse, crisis, debate, explosion, protest, reaction, release, response,
        war
      cause: accident, anger, change, complaint, concern, controversy, criticism, debate, disease,
        earthquake, fall, fear, landslide, outcry, outrage, panic, protest, recession, speculation,
        symptom, tsunami, worry
    undergo:
      have:
        chemotherapy, examination, operation, procedure, scan, surgery, test, therapy, transplant,
        treatment
      go through: change, crisis, period, phase, process, training, transformation, transition
    underline:
      show: danger, difference, fact, gap, importance, need, problem, risk, role, value
    undermine:
      weaken:
        argument, authority, confidence, credibility, democracy, economy, effort, position, support,
        trust
    underscore:
      show: danger, difficulty, fact, importance, need, problem, risk
    unearth:
      dig up: bone, fossil, remains, skeleton
    unveil:
      present: budget, design, manifesto, plan, policy, proposal, strategy
      show: device, handset, model, phone, product, prototype
    voice:
      show: support
    withdraw:
      pull out: force, soldier, troop
      take out: cash, money
    withhold:
      hold back: information, money, payment
    witness:
      see: accident, attack, birth, change, decline, event, growth, incident, increase, rise
    yield:
      give: answer, clue, evidence, information, insight, result
  exceptions:
    contain: solution
    develop: of, with
    forecast: will
    gain: of
    secure: of
    seek: out

- context: simpleObjectVerb
  examples:
    They provide advice.: They give advice.
    It provides a service.: It offers a service.
  counterExamples:
    - They provide tents.
    - It provides a dam.
  replacements:
    supply:
      give:
        access, account, advice, answer, assistance, care, chance, clue, data, description, detail,
        estimate, example, explanation, feedback, funding, guidance, help, information,
        insight, money, opportunity, overview, proof, protection, reason, support, training, value,
        warning

- context: prepositionalVerb
  examples:
    They complied with the rules.: They followed the rules.
  counterExamples:
    - She embarked on a ferry.
  replacements:
    comply with:
      follow:
        agreement, ban, code, guideline, instruction, law, legislation, order, policy, regulation,
        request, requirement, rule, standard, treaty
    contribute to:
      add to: confusion, congestion, cost, feeling, pollution, pressure, problem, sense, stress, warming
    embark on:
      start: campaign, career, course, journey, mission, plan, program, programme, project, series,
        study, tour
    engage in:
      take part in: activity, conversation, debate, dialogue, discussion, protest, sport, talk
    recover from:
      get over: flu, illness, shock
    respond to:
      answer: e-mail, email, letter, message, query, question, survey

- context: singleComplementVerb
  examples:
    They identified the cause.: They found the cause.
    We provide advice.: We give advice.
  counterExamples:
    - They identified the problem, after a year, as rust.
    - They provide the greatest number of people with work.
  replacements:
    identify:
      find:
        area, cause, danger, difference, error, factor, flaw, gap, gene, link, molecule, mutation,
        need, opportunity, pattern, problem, protein, risk, saving, solution, source, variant, way,
        weakness
    provide:
      give: access, account, advice, aid, answer, assistance, assurance, background, chance, clue,
        comfort, confirmation, context, data, datum, description, detail, estimate, evidence,
        example, explanation, feedback, funding, grant, guidance, help, hope, idea, incentive,
        indication, information, insight, instruction, list, measure, money, number, opportunity,
        overview, picture, power, proof, protection, reason, relief, summary, support, training,
        update, warning
      offer: alternative, benefit, choice, education, glimpse, option, service, solution, view, way
