- context: transitiveVerb
  collocates: [problem, issue, concern, challenge, gap, question, need, risk, shortage, crisis]
  example:
    input: We must address the problem.
    output: We must deal with the problem.
  counterExample: She addressed the crowd.
  replacements:
    address: deal with
    confront: face
    encounter: run into

- context: transitiveVerb
  collocates: [goal, target, aim, objective, level, speed, height, agreement, position, peak]
  example:
    input: They achieved their goal.
    output: They reached their goal.
  counterExample: They achieved very little.
  replacements:
    accomplish: reach
    achieve: reach

- context: transitiveVerb
  collocates:
    [
      method,
      technique,
      strategy,
      approach,
      tool,
      technology,
      tactic,
      mechanism,
      system,
      term,
      model,
      device,
    ]
  example:
    input: They employ a new method.
    output: They use a new method.
  counterExample: They employ ten nurses.
  replacements:
    employ: use

- context: transitiveVerb
  collocates: [fuel, energy, power, electricity, resource, oxygen, memory]
  example:
    input: Cars consume fuel.
    output: Cars use fuel.
  counterExample: Fire consumed the barn.
  replacements:
    consume: use
    generate: produce

- context: transitiveVerb
  collocates: [food, meat, fish, plant, fruit, vegetable, insect, meal, calorie, sugar, salt]
  example:
    input: Pandas consume plants.
    output: Pandas eat plants.
  counterExample: Pandas consume our attention.
  replacements:
    consume: eat

- context: activeVerb
  collocates:
    [
      car,
      good,
      product,
      protein,
      chemical,
      enzyme,
      hormone,
      wine,
      cheese,
      oil,
      steel,
      sound,
      copy,
      model,
      part,
      device,
      toy,
      molecule,
      version,
      film,
      video,
      map,
    ]
  example:
    input: The plant produces cars.
    output: The plant makes cars.
  counterExample: The change produced results.
  replacements:
    create: make
    produce: make
    synthesize: make

- context: transitiveVerb
  collocates:
    [task, test, experiment, analysis, check, calculation, work, job, operation, search, study]
  example:
    input: We performed a test.
    output: We did a test.
  counterExample: We performed a song.
  replacements:
    conduct: do
    perform: do
    undertake: do

- context: activeVerb
  collocates: [cause, age, source, identity, origin, reason, answer]
  example:
    input: We determined the cause.
    output: We found the cause.
  counterExample: Price determines demand.
  replacements:
    determine: find
    establish: find

- context: preposition
  collocates:
    [
      death,
      war,
      release,
      election,
      defeat,
      success,
      attack,
      meeting,
      collapse,
      end,
      announcement,
      resignation,
      retirement,
      departure,
      accident,
      crash,
      victory,
      loss,
      review,
      decision,
      launch,
      investigation,
      vote,
      introduction,
      completion,
      publication,
      arrival,
      outbreak,
      breakup,
      closure,
      dissolution,
      invasion,
      revolution,
      merger,
      acquisition,
      creation,
      formation,
      establishment,
      destruction,
      construction,
      discovery,
      assassination,
      marriage,
      divorce,
      birth,
      graduation,
      return,
      fall,
      rise,
      earthquake,
      fire,
      flood,
      storm,
      disaster,
      trial,
      arrest,
      appointment,
      approval,
      withdrawal,
      surrender,
      signing,
      opening,
      injury,
      surgery,
      treatment,
      battle,
      strike,
      protest,
      referendum,
      inquiry,
      consultation,
      scandal,
      crisis,
      failure,
      removal,
      expiry,
      coup,
    ]
  example:
    input: He left following the war.
    output: He left after the war.
  counterExample: He left following the river.
  replacements:
    following: after
    upon: after

- context: attributiveAdjective
  collocates: [role, part, factor, step, component, element]
  example:
    input: It played a critical role.
    output: It played a key role.
  counterExample: It got a critical review.
  replacements:
    central: key
    critical: key
    essential: key
    instrumental: key
    integral: key
    significant: big

- context: simpleObjectVerb
  collocates:
    [
      evidence,
      information,
      support,
      advice,
      detail,
      example,
      access,
      help,
      data,
      explanation,
      answer,
      insight,
      protection,
      guidance,
      feedback,
      reason,
      clue,
      value,
      care,
      training,
      description,
      overview,
      account,
      estimate,
      opportunity,
      chance,
      money,
      funding,
      assistance,
      warning,
      proof,
    ]
  example:
    input: They provide advice.
    output: They give advice.
  counterExample: They provide tents.
  replacements:
    provide: give
    supply: give

- context: activeVerb
  collocates:
    [
      degree,
      study,
      course,
      work,
      project,
      task,
      race,
      book,
      novel,
      training,
      education,
      construction,
      mission,
      journey,
    ]
  example:
    input: She completed her degree.
    output: She finished her degree.
  counterExample: She completed the form.
  replacements:
    complete: finish

- context: activeVerb
  collocates:
    [control, power, office, command, responsibility, role, position, title, throne, leadership]
  example:
    input: He assumed control.
    output: He took control.
  counterExample: He assumed the worst.
  replacements:
    assume: take

- context: activeVerb
  collocates: [attention, support, access, approval, recognition, experience, permission]
  example:
    input: It gained attention.
    output: It got attention.
  counterExample: It gained weight.
  replacements:
    attract: get
    gain: get
    secure: get

- context: attributiveAdjective
  collocates:
    [change, difference, increase, adjustment, decrease, effect, amount, improvement, rise]
  example:
    input: They made a slight adjustment.
    output: They made a small change.
  counterExample: They made a slight mess.
  replacements:
    dramatic: big
    marked: clear
    modest: small
    slight: small

- context: preposition
  collocates:
    [
      world,
      country,
      region,
      europe,
      asia,
      africa,
      america,
      city,
      state,
      empire,
      island,
      area,
      body,
      nation,
      continent,
      land,
    ]
  example:
    input: It spread throughout the region.
    output: It spread all over the area.
  counterExample: It rained throughout the match.
  replacements:
    throughout: all over

- context: preposition
  collocates: [day, night, summer, winter, century, decade, season, war, career, period]
  example:
    input: It rained throughout the summer.
    output: It rained all through the summer.
  counterExample: It spread throughout the house.
  replacements:
    throughout: all through

- context: activeVerb
  collocates:
    [
      company,
      school,
      system,
      committee,
      office,
      base,
      fund,
      program,
      network,
      government,
      business,
      colony,
      center,
      institute,
      headquarters,
      organization,
      commission,
      court,
      university,
      college,
      camp,
    ]
  example:
    input: They established a company.
    output: They set up a company.
  counterExample: They established the facts.
  replacements:
    establish: set up

- context: preposition
  collocates: [century, decade, era, period, season, summer, winter, spring, autumn, year]
  example:
    input: It grew during the summer.
    output: It grew in the summer.
  counterExample: She slept during the film.
  replacements:
    during: in

- context: attributiveAdjective
  collocates:
    [storm, heat, wind, pressure, feeling, interest, earthquake, competition, light, smell]
  example:
    input: They felt intense heat.
    output: They felt strong heat.
  counterExample: She is an intense person.
  replacements:
    intense: strong

- context: transitiveVerb
  collocates: [from]
  example:
    input: Rain prevented us from playing.
    output: Rain stopped us from playing.
  counterExample: Soap prevents disease.
  replacements:
    preclude: stop
    prevent: stop

- context: filler
  collocates:
    [
      complete,
      launch,
      enter,
      land,
      deploy,
      finish,
      install,
      pass,
      win,
      achieve,
      establish,
      reach,
      develop,
      create,
    ]
  example:
    input: They successfully launched it.
    output: They launched it.
  counterExample: They successfully argued the case.
  replacements:
    successfully: ''

- context: activeVerb
  collocates: [character, role]
  example:
    input: She portrayed the character.
    output: She played the character.
  counterExample: She portrayed the town well.
  replacements:
    portray: play

- context: activeVerb
  collocates:
    [
      service,
      business,
      company,
      train,
      bus,
      flight,
      route,
      store,
      shop,
      hotel,
      network,
      school,
      station,
    ]
  example:
    input: They operate a service.
    output: They run a service.
  counterExample: They operate a crane.
  replacements:
    operate: run

- context: activeVerb
  collocates: [support, interest, concern, sympathy, emotion, anger]
  example:
    input: He expressed support.
    output: He showed support.
  counterExample: He expressed a gene.
  replacements:
    express: show

- context: activeVerb
  collocates: [plan, idea, project, attempt, effort, hope, policy, practice, career, search]
  example:
    input: They abandoned the plan.
    output: They gave up the plan.
  counterExample: They abandoned the dog.
  replacements:
    abandon: give up

- context: attributiveAdjective
  collocates:
    [
      problem,
      question,
      principle,
      right,
      idea,
      understanding,
      concept,
      unit,
      rule,
      need,
      skill,
      part,
    ]
  example:
    input: It is a fundamental question.
    output: It is a basic question.
  counterExample: It needs fundamental reform.
  replacements:
    fundamental: basic

- context: activeVerb
  collocates: [risk, threat, danger, hazard, problem, challenge]
  example:
    input: Smoke poses a risk.
    output: Smoke creates a risk.
  counterExample: She poses a question.
  replacements:
    pose: create

- context: activeVerb
  collocates:
    [law, rule, agreement, treaty, ban, contract, promise, ceasefire, sanction, regulation, term]
  example:
    input: They violated the law.
    output: They broke the law.
  counterExample: They violated the tomb.
  replacements:
    breach: break
    infringe: break
    violate: break

- context: activeVerb
  collocates: [need, requirement, condition, criterion, demand, standard, obligation]
  example:
    input: It fulfils the conditions.
    output: It meets the conditions.
  counterExample: It fulfils a dream.
  replacements:
    fulfil: meet
    fulfill: meet
    satisfy: meet

- context: activeVerb
  collocates:
    [
      economy,
      growth,
      confidence,
      performance,
      productivity,
      health,
      morale,
      security,
      safety,
      efficiency,
    ]
  example:
    input: It boosted confidence.
    output: It improved confidence.
  counterExample: It boosted the signal.
  replacements:
    boost: improve

- context: activeVerb
  collocates:
    [number, sale, price, production, income, profit, demand, spending, output, level, rate]
  example:
    input: It boosted sales.
    output: It raised sales.
  counterExample: It boosted the rocket.
  replacements:
    boost: raise
    elevate: raise

- context: activeVerb
  collocates: [importance, need, fact, problem, risk, danger, role, difference, value, gap]
  example:
    input: It highlights the problem.
    output: It shows the problem.
  counterExample: It highlights the word.
  replacements:
    highlight: show
    underline: show

- context: activeVerb
  collocates: [form, application, report, request, proposal, claim, plan, bid, entry, complaint]
  example:
    input: She submitted the form.
    output: She sent in the form.
  counterExample: She submitted her will to fate.
  replacements:
    submit: send in

- context: activeVerb
  collocates: [offer, proposal, request, application, invitation, bid, appeal]
  example:
    input: They rejected the offer.
    output: They turned down the offer.
  counterExample: They rejected the organ.
  replacements:
    decline: turn down
    reject: turn down

- context: activeVerb
  collocates: [ban, tax, limit, restriction, sanction, rule, curfew, tariff, fee]
  example:
    input: They imposed a ban.
    output: They brought in a ban.
  counterExample: They imposed their will.
  replacements:
    impose: bring in

- context: activeVerb
  collocates:
    [
      campaign,
      project,
      program,
      programme,
      investigation,
      inquiry,
      review,
      scheme,
      initiative,
      business,
      service,
      attack,
    ]
  example:
    input: They launched a campaign.
    output: They started a campaign.
  counterExample: They launched a rocket.
  replacements:
    launch: start

- context: activeVerb
  collocates: [food, leaflet, aid, supply, copy, money, mask, water, blanket]
  example:
    input: They distributed food.
    output: They gave out food.
  counterExample: They distributed the load.
  replacements:
    dispense: give out
    distribute: give out

- context: activeVerb
  collocates: [cost, risk, damage, impact, effect, loss, harm, waste, danger]
  example:
    input: It minimises the risk.
    output: It limits the risk.
  counterExample: It minimises the window.
  replacements:
    minimize: limit

- context: activeVerb
  collocates:
    [
      growth,
      health,
      development,
      use,
      change,
      cooperation,
      understanding,
      eating,
      awareness,
      learning,
      peace,
      trade,
    ]
  example:
    input: It promotes growth.
    output: It supports growth.
  counterExample: It promotes a film.
  replacements:
    promote: support
    stimulate: support

- context: activeVerb
  collocates: [benefit, importance, value, need]
  example:
    input: We recognise the value.
    output: We see the value.
  counterExample: We recognise the face.
  replacements:
    recognize: see

- context: activeVerb
  collocates: [progress, change, result, quality, performance, effect, impact, risk]
  example:
    input: They observed a change.
    output: They saw a change.
  counterExample: They observed the law.
  replacements:
    observe: see

- context: attributiveAdjective
  collocates:
    [damage, research, work, experience, use, change, knowledge, review, testing, coverage]
  example:
    input: It caused extensive damage.
    output: It caused major damage.
  counterExample: It has extensive gardens.
  replacements:
    extensive: major

- context: attributiveAdjective
  collocates: [power, force, role, culture, player, group, position]
  example:
    input: It is the dominant force.
    output: It is the leading force.
  counterExample: It is a dominant gene.
  replacements:
    dominant: leading

- context: attributiveAdjective
  collocates: [evidence, argument, case, reason]
  example:
    input: They have compelling evidence.
    output: They have strong evidence.
  counterExample: It is a compelling film.
  replacements:
    compelling: strong
    overwhelming: very strong
    persuasive: strong

- context: attributiveAdjective
  collocates: [illness, disease, condition, pain, problem]
  example:
    input: She has a chronic illness.
    output: She has a long-term illness.
  counterExample: He is a chronic liar.
  replacements:
    chronic: long-term

- context: attributiveAdjective
  collocates: [cause, problem, reason, idea, principle, issue, assumption]
  example:
    input: It is an underlying problem.
    output: It is a basic problem.
  counterExample: We found the underlying rock.
  replacements:
    underlying: basic

- context: attributiveAdjective
  collocates:
    [punishment, criticism, condition, winter, penalty, sentence, treatment, measure, word]
  example:
    input: It was a harsh winter.
    output: It was a tough winter.
  counterExample: It was a harsh light.
  replacements:
    harsh: tough

- context: attributiveAdjective
  collocates: [task, problem, question, issue, job, situation, challenge]
  example:
    input: It is a complex task.
    output: It is a difficult task.
  counterExample: It is a complex number.
  replacements:
    complex: difficult
    demanding: difficult

- context: activeVerb
  collocates: [problem, issue, dispute, conflict, crisis]
  example:
    input: They resolved the problem.
    output: They solved the problem.
  counterExample: They resolved the image.
  replacements:
    resolve: solve

- context: activeVerb
  collocates: [debate, protest, outrage, anger, controversy, concern, fear, riot, criticism, row]
  example:
    input: It sparked protests.
    output: It caused protests.
  counterExample: It sparked her imagination.
  replacements:
    prompt: cause
    provoke: cause
    spark: cause

- context: simpleObjectVerb
  collocates:
    [
      service,
      solution,
      alternative,
      benefit,
      option,
      way,
      choice,
      security,
      coverage,
      shelter,
      education,
      model,
      tool,
      resource,
      experience,
      view,
      glimpse,
      basis,
      indication,
    ]
  example:
    input: It provides a service.
    output: It offers a service.
  counterExample: It provides a dam.
  replacements:
    provide: offer

- context: activeVerb
  collocates:
    [
      option,
      possibility,
      idea,
      issue,
      question,
      effect,
      role,
      relationship,
      link,
      topic,
      theme,
      way,
    ]
  example:
    input: They explored the options.
    output: They looked at the choices.
  counterExample: They explored the cave.
  replacements:
    explore: look at

- context: activeVerb
  collocates:
    [
      technique,
      method,
      tool,
      device,
      product,
      system,
      vaccine,
      drug,
      software,
      technology,
      plan,
      model,
    ]
  example:
    input: They developed a new tool.
    output: They created a new tool.
  counterExample: They developed a cough.
  replacements:
    develop: create

- context: activeVerb
  collocates: [number, cost, price, level, amount, risk, chance, rate, pressure, temperature, size]
  example:
    input: It reduced costs to zero.
    output: It lowered costs to zero.
  counterExample: It reduced her to tears.
  replacements:
    reduce: lower

- context: activeVerb
  collocates: [rule, standard, guideline, advice, procedure, custom, tradition]
  example:
    input: They observe the rules.
    output: They follow the rules.
  counterExample: They observe the birds.
  replacements:
    observe: follow

- context: activeVerb
  collocates: [danger, risk, weakness, problem, cause, gap, need]
  example:
    input: They identified risks to health.
    output: They found risks to health.
  counterExample: They identified him to police.
  replacements:
    identify: find

- context: activeVerb
  collocates:
    [
      health,
      quality,
      level,
      standard,
      balance,
      control,
      contact,
      order,
      peace,
      relationship,
      position,
      speed,
      rate,
    ]
  example:
    input: They preserve order in class.
    output: They keep order in class.
  counterExample: They preserve fruit.
  replacements:
    preserve: keep

- context: attributiveAdjective
  collocates:
    [
      study,
      work,
      research,
      version,
      report,
      attempt,
      estimate,
      experiment,
      finding,
      experience,
      generation,
      episode,
      edition,
      model,
      album,
    ]
  example:
    input: It matches previous studies.
    output: It matches earlier studies.
  counterExample: We met the previous weekend.
  replacements:
    previous: earlier

- context: activeVerb
  collocates:
    [
      progress,
      level,
      change,
      performance,
      quality,
      activity,
      movement,
      development,
      growth,
      situation,
      effect,
      trend,
    ]
  example:
    input: They monitor progress closely.
    output: They track progress closely.
  counterExample: They monitor the exam.
  replacements:
    monitor: track

- context: activeVerb
  collocates:
    [
      control,
      order,
      contact,
      balance,
      level,
      position,
      standard,
      relationship,
      stability,
      temperature,
      speed,
      link,
      record,
    ]
  example:
    input: They maintain contact.
    output: They keep contact.
  counterExample: They maintain the roads.
  replacements:
    maintain: keep

- context: activeVerb
  collocates:
    [
      emission,
      waste,
      pollution,
      spending,
      crime,
      poverty,
      debt,
      time,
      consumption,
      use,
      traffic,
      inflation,
      unemployment,
      deficit,
    ]
  example:
    input: They reduced waste.
    output: They cut waste.
  counterExample: They reduced the sauce.
  replacements:
    reduce: cut

- context: activeVerb
  collocates: [price, tax, rate, wage, fee, limit, level, risk, temperature, pressure, cost, chance]
  example:
    input: They increased the price.
    output: They raised the price.
  counterExample: They increased their lead.
  replacements:
    increase: raise

- context: activeVerb
  collocates: [advice, help, support, permission, approval, assistance, information, view, feedback]
  example:
    input: She sought his advice.
    output: She asked for his advice.
  counterExample: She sought revenge.
  replacements:
    seek: ask for

- context: activeVerb
  collocates:
    [
      skill,
      knowledge,
      land,
      licence,
      license,
      reputation,
      nickname,
      taste,
      right,
      property,
      information,
      citizenship,
    ]
  example:
    input: She acquired new skills.
    output: She gained new skills.
  counterExample: She acquired the firm.
  replacements:
    acquire: gain

- context: activeVerb
  collocates: [data, information, evidence, signature, sample, list]
  example:
    input: They compiled the evidence.
    output: They collected the evidence.
  counterExample: They compiled the program.
  replacements:
    compile: collect

- context: activeVerb
  collocates:
    [reaction, response, war, crisis, protest, attack, alarm, debate, explosion, collapse, release]
  example:
    input: It triggered a crisis.
    output: It set off a crisis.
  counterExample: It triggered her.
  replacements:
    trigger: set off

- context: activeVerb
  collocates: [plan, scheme, rule, tax, fee, project, policy, law, idea, charge, limit, target]
  example:
    input: They scrapped the plan.
    output: They dropped the plan.
  counterExample: They scrapped the car.
  replacements:
    scrap: drop
    ditch: drop

- context: activeVerb
  collocates: [limit, target, budget, threshold, maximum]
  example:
    input: They exceeded the limit.
    output: They went over the limit.
  counterExample: They exceeded our hopes.
  replacements:
    exceed: go over

- context: attributiveAdjective
  collocates: [people, person, man, woman, patient, couple, parent, resident, relative, population]
  example:
    input: They help elderly patients.
    output: They help older patients.
  counterExample: They offer elderly care.
  replacements:
    elderly: older

- context: attributiveAdjective
  collocates: [goal, aim, decision, result, outcome, objective, purpose, fate]
  example:
    input: It is the ultimate goal.
    output: It is the final goal.
  counterExample: It is the ultimate holiday.
  replacements:
    ultimate: final

- context: attributiveAdjective
  collocates: [method, approach, way, idea, technique, solution, treatment, drug, design]
  example:
    input: It is a novel approach.
    output: It is a new approach.
  counterExample: It is a novel prize.
  replacements:
    novel: new

- context: attributiveAdjective
  collocates: [type, kind, group, species, category, form, stage, phase, part, area, region]
  example:
    input: There are two distinct groups.
    output: There are two separate groups.
  counterExample: There is a distinct smell.
  replacements:
    distinct: separate
