- context: verb
  examples:
    They participated in the trial.: They took part in the trial.
  counterExamples:
    - The Reside In Leeds scheme opened.
    - It was announced that she left.
  replacements:
    abide by: follow
    achieve fame: become famous
    adhere to: stick to
    advocate for: push for
    agree upon: agree on
    announce that: say that
    apologize for: say sorry for
    apologize to: say sorry to
    appeal for: ask for
    arise from: come from
    assess how: check how
    assess whether: check whether
    assist in: help in
    assist with: help with
    attach importance to: value
    bear a resemblance to: resemble
    bring about: cause
    bring an end to: end
    calculate how: work out how
    calculate what: work out what
    calculate when: work out when
    calculate whether: work out whether
    call upon: call on
    capitalize on: make use of
    carry out an analysis of: analyse
    carry out an investigation into: investigate
    carry out research into: study
    claim the lives of: kill
    coalesce into: come together into
    coexist with: live alongside
    collaborate on: work together on
    collaborate with: work with
    come into being: begin
    come into effect: take effect
    come into existence: begin
    come into force: take effect
    come to a close: end
    come to a halt: stop
    come to an end: end
    come to prominence: become well known
    come to the conclusion that: conclude that
    commence operations: start work
    commence with: start with
    concur with: agree with
    conduct an investigation into: investigate
    conduct research into: study
    conduct research on: study
    conform to: follow
    consent to: agree to
    continue to act: keep acting
    continue to ask: keep asking
    continue to attack: keep attacking
    continue to build: keep building
    continue to buy: keep buying
    continue to change: keep changing
    continue to climb: keep climbing
    continue to decline: keep falling
    continue to develop: keep developing
    continue to do: keep doing
    continue to drop: keep dropping
    continue to expand: keep growing
    continue to fall: keep falling
    continue to fight: keep fighting
    continue to give: keep giving
    continue to go: keep going
    continue to grow: keep growing
    continue to help: keep helping
    continue to improve: keep improving
    continue to increase: keep rising
    continue to invest: keep investing
    continue to look: keep looking
    continue to make: keep making
    continue to monitor: keep watching
    continue to move: keep moving
    continue to operate: keep running
    continue to pay: keep paying
    continue to perform: keep performing
    continue to play: keep playing
    continue to produce: keep producing
    continue to provide: keep providing
    continue to publish: keep publishing
    continue to push: keep pushing
    continue to record: keep recording
    continue to rise: keep rising
    continue to run: keep running
    continue to search: keep searching
    continue to sell: keep selling
    continue to serve: keep serving
    continue to spread: keep spreading
    continue to strengthen: keep strengthening
    continue to study: keep studying
    continue to take: keep taking
    continue to teach: keep teaching
    continue to tour: keep touring
    continue to travel: keep travelling
    continue to try: keep trying
    continue to use: keep using
    continue to weaken: keep weakening
    continue to work: keep working
    continue to write: keep writing
    converse with: talk with
    cooperate with: work with
    cope with: deal with
    crack down on: act against
    culminate in: end in
    culminate with: end with
    declare that: say that
    declare war upon: declare war on
    decline by: fall by
    decrease by: fall by
    delight in: enjoy
    delve into: look into
    demonstrate how: show how
    depart for: leave for
    depend upon: depend on
    derive its name from: get its name from
    desist from: stop
    deviate from: move away from
    differentiate between: tell the difference between
    dispense with: do without
    dispose of: get rid of
    distinguish between: tell the difference between
    draw to a close: end
    draw upon: use
    dwell in: live in
    elaborate on: say more about
    elaborate upon: say more about
    emanate from: come from
    embark upon: start
    emigrate to: move to
    enter into an agreement: make an agreement
    enter into force: take effect
    establish whether: find out whether
    evaluate whether: check whether
    examine how: study how
    examine whether: study whether
    excel at: do very well at
    excel in: do very well in
    exert pressure on: put pressure on
    explore how: look at how
    explore whether: look at whether
    fall into disuse: stop being used
    fend off: fight off
    gain access to: get access to
    gain entry to: get into
    gain independence: become independent
    gain popularity: become popular
    gain prominence: become well known
    give a description of: describe
    give an explanation of: explain
    give consideration to: consider
    give rise to: lead to
    grapple with: struggle with
    grind to a halt: stop
    grow in popularity: become more popular
    hail from: come from
    have a preference for: prefer
    have an effect on: affect
    have an impact on: affect
    have an influence on: influence
    have the appearance of: look like
    highlight how: show how
    hinge on: depend on
    identify what: find out what
    identify which: find out which
    illustrate how: show how
    immigrate to: move to
    imply that: suggest that
    indicate how: show how
    indicate whether: show whether
    inquire about: ask about
    inquire into: look into
    inquire whether: ask whether
    insist upon: insist on
    investigate how: study how
    investigate whether: study whether
    lay claim to: claim
    liaise with: work with
    maintain that: argue that
    make a comparison of: compare
    make a contribution to: contribute to
    make a decision about: decide about
    make a decision on: decide on
    make adjustments to: adjust
    make an announcement that: announce that
    make an appearance in: appear in
    make an application for: apply for
    make an assessment of: assess
    make appearances in: appear in
    make changes to: change
    make improvements to: improve
    make mention of: mention
    make preparations for: prepare for
    make reference to: mention
    make use of: use
    migrate from: move from
    migrate to: move to
    opt for: choose
    originate from: come from
    outline how: explain how
    partake in: take part in
    participate in: take part in
    pass away: die
    perform better: do better
    perform poorly: do badly
    perform well: do well
    perform worse: do worse
    pertain to: relate to
    place emphasis on: stress
    play host to: host
    plead for: beg for
    pledge that: promise that
    pose a danger to: threaten
    pose a threat to: threaten
    proceed with: go ahead with
    propose that: suggest that
    provide assistance to: help
    provide protection for: protect
    provide support for: support
    put an end to: end
    put emphasis on: stress
    quarrel with: argue with
    reach a decision on: decide on
    reach an agreement on: agree on
    reach the conclusion that: conclude that
    recall how: remember how
    recall that: remember that
    reflect on: think about
    refrain from: avoid
    relocate from: move from
    relocate to: move to
    rely heavily on: depend heavily on
    rely upon: rely on
    request that: ask that
    reside at: live at
    reside in: live in
    reside outside: live outside
    reside with: live with
    result from: come from
    result in: lead to
    retreat to: move back to
    reveal how: show how
    reveal what: show what
    reveal why: show why
    revert to: go back to
    rise to fame: become famous
    rise to prominence: become well known
    search for: look for
    seek advice: ask for advice
    seek approval: ask for approval
    seek help: ask for help
    seek permission: ask for permission
    shed light on: help explain
    signify that: mean that
    specify how: say how
    specify when: say when
    specify whether: say whether
    specify which: say which
    stave off: hold off
    strive for: work for
    subscribe to:
      sign up to: service
    succumb to:
      give in to: pressure, temptation
    take into account: consider
    take into consideration: consider
    take up residence in: move to
    transition from: change from
    transpire that: turn out that
    usher in: bring in
    verify that: confirm that
    verify whether: check whether
    vie for: compete for
    vow that: promise that
    yearn for: long for
  exceptions:
    adhere to: glass, surface
    announce that: be
    give rise to: that, which
    reflect on: badly, poorly, well

- context: prepositionalVerb
  examples:
    She returned to Leeds.: She went back to Leeds.
  counterExamples:
    - The book was returned to her.
    - It was emerging as far back as May.
  replacements:
    account for:
      make up: cent, fifth, half, percent, quarter, third
    compensate for: make up for
    concentrate on: focus on
    conclude in: end in
    conclude with: end with
    consult with: talk to
    continue until: go on until
    decline from: fall from
    decrease to: fall to
    derive from: come from
    expand to: grow to
    flee to: escape to
    focus upon: focus on
    increase by: rise by
    increase from: rise from
    increase to: rise to
    proceed with: go ahead with
    progress to: move on to
    remain at: stay at
    remain in: stay in
    remain on: stay on
    remain there: stay there
    return from: come back from
    return to: go back to
    stem from: come from
    travel to: go to
    withdraw from: pull out of
    work alongside: work with
  exceptions:
    derive from: tensor
    remain at: minute, second
    remain in:
      day, doubt, effect, existence, force, game, life, minute, money, office, place, question,
      second, time, use, year
    remain on: minute, second, time
    return to: haunt
    withdraw from: account, bank, circulation
