- context: verb
  example:
    input: They participated in the trial.
    output: They took part in the trial.
  counterExample: The Reside In Leeds scheme opened.
  replacements:
    abide by: follow
    achieve fame: become famous
    adhere to: stick to
    advocate for: push for
    agree upon: agree on
    allege that: claim that
    anticipate that: expect that
    arise from: come from
    assert that: claim that
    assess how: check how
    assess whether: check whether
    assist in: help in
    assist with: help with
    attach importance to: value
    bear a resemblance to: resemble
    believe that: think that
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
    caution that: warn that
    claim the lives of: kill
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
    compensate for: make up for
    concede that: admit that
    concentrate on: focus on
    concur with: agree with
    conduct an investigation into: investigate
    conduct research into: study
    conduct research on: study
    conform to: follow
    contend that: argue that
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
    demonstrate that: show that
    depart for: leave for
    depend upon: depend on
    derive its name from: get its name from
    desist from: stop
    determine that: find that
    deviate from: move away from
    differentiate between: tell the difference between
    discover that: find that
    dispose of: get rid of
    distinguish between: tell the difference between
    draw to a close: end
    draw upon: use
    dwell in: live in
    elaborate on: say more about
    emanate from: come from
    embark on: start
    embark upon: start
    emigrate to: move to
    emphasize that: stress that
    engage in: take part in
    ensure that: make sure that
    enter into an agreement: make an agreement
    enter into force: take effect
    evaluate whether: check whether
    evolve from: develop from
    evolve into: develop into
    examine how: study how
    examine whether: study whether
    excel at: do very well at
    excel in: do very well in
    exert pressure on: put pressure on
    explore how: look at how
    explore whether: look at whether
    express concern about: show concern about
    fall into disuse: stop being used
    fend off: fight off
    function as: work as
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
    hypothesize that: suggest that
    identify what: find out what
    identify which: find out which
    illustrate how: show how
    illustrate that: show that
    immigrate to: move to
    imply that: suggest that
    indicate that: suggest that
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
    opine that: say that
    opt for: choose
    originate from: come from
    originate in: start in
    outline how: explain how
    partake in: take part in
    participate in: take part in
    pass away: die
    pave the way for: prepare the way for
    pay tribute to: honour
    perform better: do better
    perform poorly: do badly
    perform well: do well
    perform worse: do worse
    pertain to: relate to
    place emphasis on: stress
    play host to: host
    pledge that: promise that
    pose a danger to: threaten
    pose a threat to: threaten
    posit that: suggest that
    presume that: assume that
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
    reckon that: think that
    refrain from: avoid
    relocate from: move from
    relocate to: move to
    rely heavily on: depend heavily on
    rely upon: rely on
    remark that: say that
    request that: ask that
    reside at: live at
    reside in: live in
    reside outside: live outside
    reside with: live with
    result from: come from
    result in: lead to
    reveal how: show how
    reveal what: show what
    reveal why: show why
    revert to: go back to
    rise to fame: become famous
    rise to prominence: become well known
    seek advice: ask for advice
    seek approval: ask for approval
    seek help: ask for help
    seek permission: ask for permission
    set foot in: enter
    shed light on: help explain
    signify that: mean that
    state that: say that
    stave off: hold off
    stem from: come from
    strive for: work for
    take into account: consider
    take into consideration: consider
    take up residence in: move to
    theorize that: suggest that
    transition from: move from
    transition to: move to
    transpire that: turn out that
    usher in: bring in
    verify that: confirm that
    verify whether: check whether
    vie for: compete for
    vow that: promise that
    withdraw from: pull out of
    yearn for: long for

- context: prepositionalVerb
  example:
    input: She returned to Leeds.
    output: She went back to Leeds.
  counterExample: The book was returned to her.
  replacements:
    advance to: move on to
    conclude in: end in
    conclude with: end with
    decrease to: fall to
    derive from: come from
    expand to: grow to
    flee to: escape to
    focus upon: focus on
    increase from: rise from
    increase to: rise to
    merge with: join with
    proceed with: go ahead with
    progress to: move on to
    remain at: stay at
    remain in: stay in
    remain on: stay on
    remain there: stay there
    return from: come back from
    return to: go back to
    travel to: go to
