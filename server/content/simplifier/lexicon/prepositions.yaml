- context: preposition
  examples:
    We met prior to the vote.: We met before the vote.
  counterExamples:
    - The train is due to leave.
  replacements:
    adjacent to: next to
    alongside:
      next to: building, line, river, road
    amidst: amid
    amongst: among
    as a consequence of: because of
    as a means of: as a way of
    as a result of: because of
    as opposed to: rather than
    at the behest of: at the request of
    at the commencement of: at the start of
    at the conclusion of: at the end of
    at the outset of: at the start of
    atop: on top of
    beneath: under
    by reason of: because of
    by virtue of: because of
    due to: because of
    during:
      in: 1920s, 1930s, 1940s, 1950s, 1960s, 1970s, 1980s, 1990s, 2000s, age, career, episode,
        evening, history, lifetime, month, morning, past, phase, rainy, reign, revolution, stage,
        time, war, week
    during the course of: during
    following:
      after: abolition, adoption, attempt, campaign, complaint, conference, conviction, discussion,
        dispute, eruption, explosion, game, hearing, hurricane, incident, independence, killing,
        landfall, match, move, negotiation, operation, performance, promotion, raid, recommendation,
        reform, relegation, request, row, ruling, sale, season, shooting, spell, split, summit,
        takeover, talk, tour, transfer, tsunami, unification, visit, win
    for the duration of: throughout
    in addition to: besides
    in advance of: before
    in association with: together with
    in close proximity to: close to
    in collaboration with: together with
    in combination with: together with
    in comparison to: compared to
    in comparison with: compared with
    in conjunction with: together with
    in contrast to: unlike
    in contrast with: unlike
    in cooperation with: together with
    in coordination with: together with
    in excess of: more than
    in exchange for: in return for
    in lieu of: instead of
    in light of: because of
    in partnership with: together with
    in place of: instead of
    in proximity to: near
    in spite of: despite
    in tandem with: along with
    in the aftermath of: after
    in the course of: during
    in the lead-up to: before
    in the midst of: in the middle of
    in the run-up to: before
    in the vicinity of: near
    in the wake of: after
    inside of: inside
    irrespective of: regardless of
    notwithstanding: despite
    on account of: because of
    on the outskirts of: on the edge of
    on the subject of: about
    outside of: outside
    over the course of: over
    owing to: because of
    pertaining to: about
    previous to: before
    prior to: before
    subsequent to: after
    the bulk of: most of
    the entirety of: all of
    the majority of: most of
    the remainder of: the rest of
    the vast majority of: almost all of
    throughout:
      all through: 1990s, book, film, history, life, month, process, series, week, year
    under the auspices of: with the support of
    underneath: under
    upon: on
    via: through
    with the aid of: with the help of
    with the exception of: except for
    within:
      in: area, building, cell, city, community, company, country, family, government, group,
        industry, organization, party, population, region, society, system, town
    within the confines of: inside
  exceptions:
    due to: be, change, cost, damage, death, difference, error, is, loss, variation
    in addition to: and
    in exchange for: and
    upon: came, chance, come, fall, fell, happen, happened, it, put, set, stumble, take, thrust, took
    via: italy
    within:
      and, bound, budget, century, day, deadline, decade, distance, earshot, foot, framework, from,
      ft, generation, her, herself, him, himself, hour, inch, it, kilometer, kilometre, km, law,
      lifetime, limit, m, me, mean, means, meter, metre, mi, mile, minute, moment, month, of, or,
      percent, point, range, reach, reason, scope, second, sight, striking, them, time, to,
      touching, us, walking, week, yard, year

- context: betweenNouns
  examples:
    We grow crops such as rice.: We grow crops like rice.
    Cells containing these proteins die.: Cells with these proteins die.
  counterExamples:
    - The noise was such as to wake us.
  replacements:
    accompanied by: along with
    adjacent to: next to
    affected by:
      hit by: crisis, cyclone, disaster, drought, earthquake, flood, flooding, hurricane, recession,
        storm, tsunami
    as opposed to: rather than
    associated with: linked to
    composed of: made of
    comprised of: made up of
    comprising: made up of
    concerning: about
    consisting of: made up of
    containing: with
    coupled with: together with
    equipped with: with
    known as: called
    located at: at
    located in: in
    located near: near
    located on: on
    located within: in
    most notably: especially
    originating from: coming from
    originating in: from
    pertaining to: about
    possessing: with
    referred to as: called
    regarded as: seen as
    regarding: about
    related to: linked to
    residing at: living at
    residing in: living in
    situated at: at
    situated in: in
    situated near: near
    situated on: on
    such as: like
    termed: called
    that is called: called
    that is known as: called
    that is located in: in
    utilizing: using
    which is called: called
    which is known as: called
    which is located in: in
    who are aged: aged
  exceptions:
    associated with: cost, expense
    containing: media, medium, solution
    regarding: as
    related to: animal, family, language, species

- context: preposition
  examples:
    He left following the war.: He left after the war.
    It spread throughout the island.: It spread all over the island.
    It rained throughout the summer.: It rained all through the summer.
    It grew during the summer.: It grew in the summer.
  counterExamples:
    - He left following the river.
    - It rained throughout the match.
    - It spread throughout the house.
    - She slept during the film.
  replacements:
    during:
      in:
        autumn, battle, century, decade, dynasty, empire, era, half, ii, interview, period, quarter,
        renaissance, season, spring, summer, war, winter, year
    following:
      after: accident, acquisition, affair, allegation, announcement, appointment, approval, arrest,
        arrival, assassination, attack, battle, birth, breakup, claim, closure, collapse,
        completion, concern, construction, consultation, coup, crash, creation, crisis, death,
        decision, decline, defeat, departure, destruction, disaster, discovery, dismissal,
        dissolution, divorce, earthquake, election, end, establishment, expiry, failure, fall,
        fight, fire, flight, flood, formation, graduation, illness, injury, inquiry, inspection,
        introduction, invasion, investigation, launch, loss, marriage, meeting, merger, mission,
        opening, outbreak, protest, publication, race, referendum, release, removal, report,
        resignation, result, retirement, return, review, revolution, rise, scandal, signing, storm,
        strike, success, surgery, surrender, treatment, trial, trip, victory, vote, war, withdrawal
    throughout:
      all over:
        africa, america, area, asia, australia, body, britain, canada, china, city, continent,
        country, county, district, empire, england, europe, france, germany, india, ireland, island,
        italy, japan, kingdom, land, nation, province, range, region, scotland, spain, state,
        states, uk, wales, world
      all through: career, century, day, decade, night, period, season, summer, war, winter
    upon:
      after:
        accident, acquisition, announcement, appointment, approval, arrest, arrival, assassination,
        attack, battle, birth, breakup, closure, collapse, completion, construction, consultation,
        coup, crash, creation, crisis, death, decision, defeat, departure, destruction, disaster,
        discovery, dissolution, divorce, earthquake, election, end, establishment, expiry, failure,
        fall, fire, flood, formation, graduation, injury, inquiry, introduction, invasion,
        investigation, launch, loss, marriage, meeting, merger, opening, outbreak, protest,
        publication, referendum, release, removal, resignation, retirement, return, review,
        revolution, rise, scandal, signing, storm, strike, success, surgery, surrender, treatment,
        trial, victory, vote, war, withdrawal

- context: beforePlaceName
  examples:
    They live in northern Spain.: They live in the north of Spain.
  counterExamples:
    - They live in northern Spanish towns.
    - They live in eastern Europe.
  replacements:
    in eastern: in the east of
    in north-eastern: in the north-east of
    in north-western: in the north-west of
    in northeastern: in the northeast of
    in northern: in the north of
    in northwestern: in the northwest of
    in south-eastern: in the south-east of
    in south-western: in the south-west of
    in southeastern: in the southeast of
    in southern: in the south of
    in southwestern: in the southwest of
    in western: in the west of
    within: in
  exceptions:
    in eastern: africa, america, asia, australia, europe
    in northern: africa, america, asia, australia, europe
    in southern: africa, america, asia, australia, europe
    in western: africa, america, asia, australia, europe
    within: and, from, or

- context: beforeYear
  examples:
    It grew during 1994.: It grew in 1994.
  counterExamples:
    - It rained during 3000 matches.
  replacements:
    during: in
