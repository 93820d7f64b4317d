- context: opener
  examples:
    However, prices fell.: But prices fell.
  counterExamples:
    - It may, however, fall.
    - As such, much work is left.
    - Ultimately, they hope to sell it.
  replacements:
    accordingly ,: so
    actually ,: ''
    additionally ,: also,
    admittedly ,: it is true that
    afterward ,: later,
    afterwards ,: later,
    alas ,: sadly,
    alternatively ,: or
    as a consequence ,: so
    as a matter of fact ,: ''
    as a result ,: so
    as regards: as for
    as such ,: so
    at present ,: now,
    basically ,: ''
    be that as it may ,: even so,
    by contrast ,: but
    by the same token ,: in the same way,
    concurrently ,: at the same time,
    consequently: so
    consequently ,: so
    conversely ,: on the other hand,
    crucially ,: importantly,
    currently ,: now,
    despite this ,: even so,
    elsewhere ,: in other places,
    eventually ,: in the end,
    firstly ,: first,
    following this ,: after this,
    for this reason ,: so
    fortunately ,: luckily,
    further ,: also,
    furthermore: also,
    furthermore ,: also,
    generally ,: in general,
    having said that ,: even so,
    hence ,: so
    henceforth ,: from now on,
    however ,: but
    importantly ,: ''
    in actual fact ,: in fact,
    in addition ,: also,
    in conclusion ,: to sum up,
    in contrast ,: but
    in essence ,: basically,
    in fact ,: ''
    in order to: to
    in recent years ,: recently,
    in spite of this ,: even so,
    in summary ,: in short,
    in the interim ,: meanwhile,
    in the meantime ,: meanwhile,
    in total ,: in all,
    indeed ,: ''
    initially: at first
    initially ,: at first,
    interestingly ,: ''
    it emerged that: it came out that
    it goes without saying that: ''
    it is estimated that: it is thought that
    it is important to note that: note that
    it is interesting to note that: ''
    it is worth noting that: note that
    it must be said that: ''
    it should be noted that: note that
    lastly ,: finally,
    likewise ,: in the same way,
    moreover: also,
    moreover ,: also,
    needless to say ,: ''
    nevertheless: still,
    nevertheless ,: still,
    nonetheless: still,
    nonetheless ,: still,
    normally ,: usually,
    notably ,: ''
    nowadays ,: today,
    obviously ,: ''
    of course ,: ''
    on the other hand ,: but
    originally ,: at first,
    perhaps: maybe
    predictably ,: as expected,
    presently ,: now,
    previously ,: before that,
    prior to this ,: before this,
    regarding: as for
    regrettably ,: sadly,
    secondly ,: second,
    significantly ,: ''
    similarly ,: in the same way,
    simultaneously ,: at the same time,
    subsequently: later
    subsequently ,: later,
    that being said ,: even so,
    the fact is that: ''
    the fact of the matter is that: ''
    thereafter ,: after that,
    therefore ,: so
    thereupon: then
    thirdly ,: third,
    thus ,: so
    thus far ,: so far,
    to date ,: so far,
    to that end ,: to do that,
    to this end ,: to do this,
    typically ,: usually,
    undoubtedly ,: certainly,
    unfortunately ,: sadly,
    unsurprisingly ,: as expected,
    what is more ,: also,
    whilst: while
    with regard to: as for
    with respect to: as for
    yet ,: but
  exceptions:
    perhaps: more, most, not, surprisingly, the, unsurprisingly

- context: conjunction
  examples:
    We left due to the fact that it rained.: We left because it rained.
  counterExamples:
    - It sold well in the event.
  replacements:
    at such time as: when
    by virtue of the fact that: because
    despite the fact that: although
    due to the fact that: because
    during the time that: while
    for the reason that: because
    in light of the fact that: because
    in order that: so that
    in spite of the fact that: although
    in the event that: if
    in view of the fact that: because
    notwithstanding the fact that: although
    on condition that: if
    on the condition that: if
    owing to the fact that: because
    provided that: as long as
    until such time as: until
    whereas: while
    whereupon: and then
    whilst: while
  exceptions:
    despite the fact that: also, is, was
    whereas: that

- context: inObjectList
  examples:
    We sell tea as well as coffee.: We sell tea and coffee.
  counterExamples:
    - She sings as well as her sister.
  replacements:
    as well as: and

- context: restrictivePronoun
  examples:
    It is a law which protects birds.: It is a law that protects birds.
  counterExamples:
    - It is a law, which is good.
    - It was her last film which will open in May.
  replacements:
    which: that

- context: passiveRelative
  examples:
    They sell tools that are made in Leeds.: They sell tools made in Leeds.
  counterExamples:
    - Tools that are made in Leeds sell well.
  replacements:
    that are: ''
    that is: ''
    that was: ''
    that were: ''
    which are: ''
    which is: ''
    which was: ''
    which were: ''
    who are: ''
    who is: ''
    who was: ''
    who were: ''

- context: possessiveRelative
  examples:
    She bought a house that has a garden.: She bought a house with a garden.
  counterExamples:
    - She bought a house that has a garden and is cheap.
  replacements:
    that contain: with
    that contains: with
    that has: with
    that have: with
    which contain: with
    which contains: with
    which has: with
    which have: with
  exceptions:
    that has: chance, effect, impact, role
    that have: chance, effect, impact, role
    which has: chance, effect, impact, role
    which have: chance, effect, impact, role

- context: correlative
  examples:
    It is sold in both France and Spain.: It is sold in France and Spain.
  counterExamples:
    - She thanked both sides and the judge.
  replacements:
    both: ''
  exceptions:
    both: between

- context: prepositionalRelative
  examples:
    It is a game in which players build towns.: It is a game where players build towns.
    I like the way in which she talks.: I like the way she talks.
  counterExamples:
    - It is a language in which she writes.
  replacements:
    in which:
      where:
        area, book, building, case, city, competition, condition, country, culture, environment,
        episode, event, experiment, film, game, house, market, method, model, novel, place,
        procedure, process, program, programme, region, room, scene, situation, society, state,
        story, study, system, technique, test, town, trial, video, world
      when: era, month, period, season, time, week, year
      '': way

- context: finalConjunction
  examples:
    She said it was cheap, although it was old.: She said it was cheap, but it was old.
  counterExamples:
    - The car, although it was old, was cheap.
  replacements:
    ', although': ', but'
    ', though': ', but'
    ', yet': ', but'
