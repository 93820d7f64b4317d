- context: attributiveAdjective
  examples:
    It played a critical role.: It played a key role.
    They made a slight adjustment.: They made a small change.
    They felt intense heat.: They felt strong heat.
    It is a fundamental question.: It is a basic question.
    It caused extensive damage.: It caused major damage.
    It is the dominant force.: It is the leading force.
  counterExamples:
    - It got a critical review.
    - They made a slight mess.
    - She is an intense person.
    - It needs fundamental reform.
    - It has extensive gardens.
    - It is a dominant gene.
    - She has an original mind.
  replacements:
    abnormal:
      unusual: activity, behavior, behaviour, pattern
    accurate:
      correct: answer, information
    actual:
      real: cost, figure, name, number, reason, size, value
    acute:
      serious: problem, shortage
    additional:
      more: adjustment, change, cost, cut, detail, funding, help, information, job, money, staff,
        support, time, work
    adjacent:
      nearby: area, building, land, street, town
    adverse:
      bad: condition, publicity, weather
      harmful: consequence, effect, impact
    agricultural:
      farm:
        animal, equipment, export, laborer, labourer, land, machinery, produce, product, production,
        subsidy, worker
    alternative:
      different: approach, explanation, method, route, view, way
    ambitious:
      bold: goal, plan, project, target
    appropriate:
      proper: action, care, level, procedure, training, treatment
    artificial:
      man-made: island, lake, material
    authentic:
      real: experience
    broad:
      wide: range, variety
    cardiac:
      heart: disease, failure, muscle, problem, surgery
    catastrophic:
      terrible: consequence, damage, earthquake, event, fire, flood, flooding
    central:
      key: factor, role
    chronic:
      long-term: condition, illness, pain, problem
    comparable:
      similar: figure, level, period, product, rate, result, size, study
    compelling:
      strong: argument, case, evidence, reason
    complex:
      difficult: challenge, issue, job, problem, question, situation, task
    comprehensive:
      full: account, assessment, list, picture, range, report, review, set
    confidential:
      secret: document, file, memo, report
      private: data, datum, detail, information
    considerable:
      great: difficulty, effort, importance, influence, interest, power, pressure, skill, success
      large: amount, distance, number, part, proportion, size, sum
    contemporary:
      modern: art, culture, dance, life, music, society, world
    conventional:
      normal: approach, car, engine, method, treatment, way
    critical:
      key: component, element, factor, part, role, step
    decisive:
      clear: victory, win
    demanding:
      difficult: challenge, issue, job, problem, question, situation, task
    dense:
      thick: cloud, fog, forest, jungle, smoke, undergrowth, vegetation
    derelict:
      empty: building, factory, house
    devastating:
      terrible:
        blow, consequence, disease, earthquake, effect, fire, flood, impact, loss, storm, tsunami,
        war
    dire:
      terrible: condition, consequence, situation
    distinct:
      separate: area, category, form, group, kind, part, phase, region, species, stage, type
    distinctive:
      special: feature, style
    dominant:
      leading: culture, force, group, player, position, power, role
    dramatic:
      big: adjustment, amount, change, decline, decrease, difference, drop, effect, fall, growth,
        impact, improvement, increase, reduction, rise, shift
    elderly:
      older: couple, man, parent, patient, people, person, population, relative, resident, woman
    essential:
      key: component, element, factor, feature, ingredient, part, role, step
    extensive:
      major: change, damage, repair, work
      large: area, collection, network, system
    external:
      outside: advice, expert, force, help, influence, investor, pressure, source, support, world
    extraordinary:
      amazing: achievement, career, life, story, talent
    favorable:
      good: condition, impression, result, review, weather
    favourable:
      good: condition, impression, result, review, weather
    fierce:
      strong: competition, critic, criticism, opposition, resistance, wind
    fiscal:
      financial: year
    formidable:
      tough: challenge, opponent, task
    fundamental:
      basic: assumption, concept, difference, fact, flaw, idea, law, need, part, principle,
        property, question, right, rule, skill, truth, understanding, unit
    global:
      world: economy, leader, market, population, power, price, trade
    harsh:
      tough: condition, criticism, measure, penalty, punishment, sentence, treatment, winter, word
    hefty:
      big: bill, fee, fine, increase, price, profit
    ideal:
      perfect: candidate, condition, location, opportunity, place, solution, time, way
    innovative:
      new: approach, design, idea, method, product, solution, technique, way
    instrumental:
      key: component, element, factor, part, role, step
    integral:
      key: component, element, factor, part, role, step
    intense:
      strong:
        competition, criticism, desire, emotion, feeling, heat, interest, opposition, pressure,
        smell, wind
    interim:
      temporary: government, manager, measure, president
    legitimate:
      fair: concern, criticism, question
    major:
      big: blow, boost, challenge, change, city, company, concern, difference, effect, hit, impact,
        increase, mistake, problem, setback, step, success, threat
      important: contribution, influence
    malicious:
      harmful: code, program, software
    marginal:
      small: difference, gain, improvement, increase
    marked:
      clear: adjustment, amount, change, decrease, difference, effect, improvement, increase, rise
    miniature:
      tiny: model, version
    minor:
      small:
        adjustment, amount, change, damage, detail, difference, error, improvement, part, problem,
        role
    modest:
      small: adjustment, amount, change, decrease, difference, effect, gain, growth, improvement,
        increase, number, profit, reduction, rise, size, sum
    municipal:
      city: council, government
    mutual:
      shared: interest
    negative:
      bad: publicity, review
    novel:
      new: approach, design, drug, idea, method, solution, technique, treatment, way
    original:
      first: building, design, edition, owner, plan, version
    outstanding:
      excellent: achievement, example, performance, player, result, service, work
      unpaid: bill, debt, loan
    overall:
      total: amount, cost, number, population, size, spending
    overseas:
      foreign: aid, buyer, company, customer, investment, investor, market, student, visitor, worker
    overwhelming:
      huge: majority, success
      very strong: evidence, support
    peculiar:
      strange: behavior, behaviour, feeling, thing, way
    persistent:
      constant: problem, rumor, rumour
    persuasive:
      strong: argument, case, evidence, reason
    positive:
      good: review
    preliminary:
      early:
        analysis, data, datum, estimate, evidence, figure, finding, report, research, result, stage,
        study, test, work
    premature:
      early: death, end
    prestigious:
      top: award, prize, school, university
    previous:
      earlier:
        agreement, album, analysis, attempt, book, data, datum, decision, edition, effort, episode,
        estimate, evidence, experience, experiment, film, finding, forecast, generation, model,
        record, report, research, result, statement, study, survey, test, theory, trial, version,
        work
    primitive:
      simple: form, tool
    prior:
      earlier: research, study, version, work
    profound:
      deep: respect, sadness, sense, understanding
      big: change, effect, impact, influence
    prominent:
      leading: activist, businessman, critic, expert, figure, lawyer, member, politician, role, scientist
      important: feature, position
    prospective:
      future: employer, student, tenant
    pulmonary:
      lung: cancer, disease, function
    remarkable:
      amazing: ability, achievement, feat, recovery, story, success
    renal:
      kidney: disease, failure, function
    robust:
      strong: demand, economy, evidence, growth, performance, recovery, sale
    significant:
      big:
        advantage, blow, boost, challenge, change, component, drop, element, factor, impact, loss,
        part, problem, role, step, threat
      large: amount, chunk, number, part, portion, proportion, share, sum
      important:
        achievement, building, contribution, development, discovery, event, feature, figure,
        influence, issue, milestone, site, source, work
    slight:
      small: adjustment, amount, change, decrease, difference, effect, improvement, increase, rise
    solitary:
      single: goal
    sophisticated:
      advanced:
        computer, device, equipment, method, model, software, system, technique, technology, tool,
        weapon
    staunch:
      strong: ally, critic, defender, opponent, supporter
    stunning:
      amazing: performance, success, victory, view
    subsequent:
      later: album, analysis, attempt, book, decade, edition, episode, event, film, generation,
        investigation, report, research, season, study, version, work, year
    substantial:
      large: amount, area, body, cost, discount, gain, increase, investment, loss, majority, number,
        part, population, portion, profit, proportion, quantity, reduction, rise, share, stake, sum
      big: change, difference, effect, impact, improvement
    superb:
      great: goal, performance, view
    sweeping:
      major: change, reform
    synthetic:
      man-made: chemical, fiber, fibre, material
    toxic:
      poisonous: chemical, fume, gas, plant, substance
    tremendous:
      huge: amount, effort, energy, growth, impact, increase, number, opportunity, potential, power,
        pressure, success
    tricky:
      hard: problem, question, situation, task
    ultimate:
      final: aim, decision, fate, goal, objective, outcome, purpose, result
    underlying:
      basic: assumption, cause, idea, issue, principle, problem, reason
    unprecedented:
      record: demand, growth, level, number
    unsuccessful:
      failed: application, attack, attempt, bid, campaign, claim, coup, effort
    valuable:
      useful: advice, clue, data, experience, feedback, information, insight, lesson, tool
    viable:
      workable: alternative, option, plan, solution
    vigorous:
      strong: debate, growth, opposition
    vital:
      key: component, element, factor, information, ingredient, issue, part, role, service, step
    widespread:
      wide: support
  exceptions:
    alternative: any, no
    comprehensive: most
    essential: body
    global: advisory, leader
    previous: no
    prominent: role
    significant: issue, statistically

- context: participleAdjective
  examples:
    They face increased costs.: They face higher costs.
  counterExamples:
    - The shop has increased sales.
  replacements:
    declining:
      falling:
        amount, cost, demand, earnings, export, fee, import, income, inflation, level, number,
        output, population, pressure, price, production, profit, rate, revenue, risk, sale, speed,
        spending, tax, temperature, unemployment, wage
    elevated:
      high: level, pressure, rate, risk, temperature
    emerging:
      new: field, technology, threat
    expanding:
      growing: business, economy, industry, market, population
    improved:
      better: access, efficiency, performance, quality, service, understanding, version
    increased:
      higher: amount, consumption, cost, demand, efficiency, fee, income, investment, level, number,
        output, pressure, price, production, productivity, profit, rate, risk, sale, speed,
        spending, tax, temperature, wage
    increasing:
      growing:
        amount, concern, demand, evidence, importance, interest, number, popularity, population,
        pressure, problem, threat, use
    proposed:
      suggested: amendment, change, explanation, name, solution
    reduced:
      lower:
        amount, cost, demand, fee, level, number, pressure, price, production, profit, rate, risk,
        sale, speed, spending, tax, temperature, wage
