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
    resolve: solve

- context: transitiveVerb
  collocates: [goal, target, aim, objective, level, speed, height, agreement, position, peak]
  example:
    input: They achieved their goal.
    output: They reached their goal.
  counterExample: They achieved very little.
  replacements:
    accomplish: reach
    achieve: reach
    fulfil: meet
    fulfill: meet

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
    adopt: take up
    deploy: use
    employ: use
    exploit: use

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

- context: transitiveVerb
  collocates: [crop, rice, wheat, plant, vegetable, fruit, coffee, tea, cotton, grape, maize, corn]
  example:
    input: They cultivate rice.
    output: They grow rice.
  counterExample: They cultivate an image.
  replacements:
    cultivate: grow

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
    fabricate: make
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
    execute: do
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
    pinpoint: find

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
  collocates: [injury, damage, loss, wound]
  example:
    input: She sustained injuries.
    output: She had injuries.
  counterExample: She sustained the pace.
  replacements:
    experience: have
    incur: have
    sustain: have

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
    marginal: small
    marked: clear
    modest: small
    radical: big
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
    bar: ban
    dissuade: discourage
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
