subjectPronouns: [i, we, you, he, she, it, they]
objectPronouns: [me, us, you, him, her, it, them, itself, himself, herself, themselves]
possessives: [my, our, your, his, her, its, their]
modals: [will, would, can, could, may, might, must, shall, should]
presentAuxiliaries: [am, is, are, has, have, do, does]
pastAuxiliaries: [was, were, had, did]
pluralAuxiliaries: [are, were, have, do]
subordinators: [that, which, who, whom, whose, what, where, when, why, how, if, whether, because, although, though, while, whilst, unless, whereas]
negations: [not, "no", never, neither, nor, none, nobody, nothing, without, hardly, rarely, few]
hedges: [perhaps, possibly, probably, likely, unlikely, apparently, allegedly, reportedly, supposedly, seems, seem, seemed, appears, appear, thought, believed, expected, said]

# What follows one of these may be hypothetical, so it cannot stand as a fact of its own.
conditions: [if, unless, whether, provided, suppose, assuming, whenever]

# A subject with one of these names nothing that a later sentence could refer to.
nonReferringWords: ["no", not, none, nobody, nothing, neither, few, each, every, any, anyone, everyone, only, there, what, or]

# Base forms. A clause after one of these is someone's claim, and stays attached to the claimant.
reportingVerbs: [say, tell, state, claim, argue, suggest, believe, think, report, add, warn, explain, note, insist, allege, announce, estimate, predict, expect, hope, fear, feel, write, conclude, find, show, propose, admit, deny, assume, agree, judge, confirm, hypothesize, recommend, ask]

# Base forms. After a comma, the participle gives the result of the whole clause: “, making…”.
resultVerbs: [make, cause, lead, result, allow, enable, force, prompt, create, mean, suggest, indicate, give, bring, leave, put, reduce, increase, raise, prevent, help, ensure, spark, trigger, mark, reflect, end, provide, produce, improve, lower, limit, let, kill, injure, destroy, damage, represent, highlight, link, connect, form]

# Base forms. After a comma, the participle has the subject of the clause: “, saying…”.
subjectVerbs: [say, add, note, argue, claim, cite, call, describe, warn, explain, insist, state, become, win, earn, score, reach, receive, sell, play, serve, finish, beat, defeat, replace, use, work, write, move, travel, arrive, return, appear, cover, offer, take, focus, peak, lose, gain, join, spend]

# Participles that describe the subject as it is, and those that tell an event in its past.
stateParticiples: [known, called, named, located, situated, based, titled, entitled, owned, nicknamed, considered, abbreviated, spelled]
eventParticiples: [born, founded, established, built, created, formed, released, published, launched, written, directed, produced, designed, developed, opened, introduced, completed, discovered, constructed, recorded, signed, elected, educated, raised, invented, composed]

irregularPlurals: [people, men, women, children, police, mice, teeth, feet, bacteria, criteria]

# The head of “a number of firms” is not what the phrase refers to.
partitiveNouns: [number, lot, majority, minority, range, variety, couple, total, percent, half, part, kind, type, sort, series, set, amount, rest, pair, proportion, quarter, third]

# As an appositive, one of these sums up the whole clause: “, a move that…”.
summaryNouns: [move, decision, step, increase, rise, drop, fall, decrease, change, process, trend, fact, result, figure, record, feat, practice, phenomenon, achievement, event, finding, approach]

# A subject with one of these heads can be called “it”.
inanimateNouns: [act, agency, agreement, airport, album, analysis, approach, area, article, attack, award, bank, battle, bill, book, brand, bridge, building, business, campaign, castle, cell, center, channel, church, city, college, company, country, dam, design, device, disease, district, document, drug, economy, engine, event, experiment, factory, festival, film, fire, firm, fund, game, genus, group, hospital, hotel, house, hurricane, idea, industry, island, lake, language, law, letter, library, line, list, machine, magazine, market, method, mission, model, mountain, movie, municipality, museum, name, network, newspaper, novel, organization, paper, park, place, plan, planet, plant, poem, policy, process, product, program, project, protein, province, region, report, research, river, road, route, rule, satellite, scheme, school, service, ship, show, site, software, song, spacecraft, state, station, storm, story, strategy, street, structure, study, survey, system, technique, technology, term, test, theory, tool, tournament, tower, town, treaty, university, valley, version, village, virus, war, website, word, work]

# These open a clause as well as a phrase.
clausePrepositions: [after, before, as, since, until, once]

# Base forms. An object of one of these may not exist, or may stand for a whole kind.
intensionalWords: [need, want, seek, require, look, search, prefer, like, avoid, ban, target, affect, favor, reject, prevent, exclude, than, more, most, only, to, all, any, as]

# Base forms. The passive of one of these, with its agent, can be made active.
actionVerbs: [adopt, approve, attack, build, buy, capture, carry, choose, commission, complete, compose, conduct, construct, create, defeat, describe, design, destroy, develop, direct, discover, draw, edit, establish, film, find, form, found, fund, govern, head, host, introduce, invent, kill, launch, lead, make, manage, manufacture, name, occupy, open, operate, organize, own, paint, perform, play, present, produce, propose, publish, purchase, record, release, replace, rule, run, sell, sign, sponsor, succeed, sing, use, win, write]

monthsAndDays: [january, february, march, april, may, june, july, august, september, october, november, december, monday, tuesday, wednesday, thursday, friday, saturday, sunday, christmas]
# The tagger often misreads these conjunctions, and takes these verbs for nouns.
clauseOpeners: [although, though, whereas, while, whilst, unless]
infinitiveVerbs: [aim, aims, hope, hopes, need, needs, plan, plans]

timeUnits: [second, seconds, minute, minutes, hour, hours, day, days, week, weeks, month, months, year, years, decade, decades, century, centuries]

# “to” and one of these states a purpose, unless a word of infinitiveHeads precedes it.
purposeVerbs: [avoid, boost, celebrate, encourage, ensure, help, improve, prevent, promote, protect, provide, raise, reduce, support, test, allow, enable, increase, create, make, give, show, study, measure, find, investigate, determine, tackle, address, keep, stop, mark, build]
infinitiveHeads: [ability, able, agreement, aim, allow, ask, attempt, be, call, capacity, cause, chance, commitment, decision, duty, effort, enable, encourage, enough, expect, failure, first, force, get, goal, have, help, invite, lead, need, obligation, opportunity, order, permission, permit, persuade, plan, potential, power, pressure, promise, prompt, proposal, require, responsibility, right, take, teach, tell, time, too, urge, want, way]

separableParticles: [up, out, off, down, back, away, together, in, on, over]

# The link after a clause, and the opener of the new sentence. The first match wins.
# BE stands for “is” or “was”.
clauseLinks:
  and so: so
  and yet: but
  and therefore: so
  and thus: so
  and: ""
  but: but
  yet: but
  so that: that way,
  so: so
  even though: but
  although: but
  though: but
  whereas: but
  however ,: but
  while: meanwhile,
  whilst: meanwhile,
  since: this BE because
  because: this BE because
  after which: after that,
  after: this BE after
  at which point: at that point,
  where: there,
  when: at that time,

# These open a phrase that can stand after “This is” or “This was”.
phraseLinks: [because of, due to, owing to, thanks to, despite, in spite of, as a result of, in response to, as part of, after]

# The link before the first clause, and the opener of the second sentence.
leadingClauseLinks:
  even though: but
  although: but
  though: but
  whereas: but
  because: so
  while: at the same time,
  whilst: at the same time,
  after: then
