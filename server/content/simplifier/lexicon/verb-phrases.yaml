- context: verb
  example:
    input: They participated in the trial.
    output: They took part in the trial.
  counterExample: The Reside In Leeds scheme opened.
  replacements:
    abide by: follow
    acknowledge that: accept that
    adhere to: stick to
    advocate for: push for
    affirm that: confirm that
    allege that: claim that
    allude to: hint at
    anticipate that: expect that
    arise from: come from
    ascribe to: put down to
    assert that: say that
    assist in: help in
    assist with: help with
    bear a resemblance to: resemble
    bear in mind: remember
    believe that: think that
    bring about: cause
    bring an end to: end
    capitalize on: make use of
    carry out an investigation into: investigate
    collaborate on: work together on
    collaborate with: work with
    come into being: begin
    come into effect: start
    come into existence: begin
    come into force: take effect
    come to an end: end
    come to the conclusion that: conclude that
    compensate for: make up for
    comply with: follow
    concede that: admit that
    concentrate on: focus on
    conduct an investigation into: investigate
    conform to: follow
    contend that: argue that
    contend with: deal with
    converse with: talk with
    cooperate with: work with
    cope with: deal with
    correspond to: match
    culminate in: end in
    culminate with: end with
    declare that: say that
    decline by: fall by
    decrease by: fall by
    delve into: look into
    demonstrate that: show that
    depart for: leave for
    depend upon: depend on
    desist from: stop
    determine that: find that
    deviate from: move away from
    differentiate between: tell the difference between
    discover that: find that
    dispose of: get rid of
    distinguish between: tell the difference between
    elaborate on: say more about
    emanate from: come from
    embark on: start
    embark upon: start
    emerge from: come out of
    emigrate to: move to
    engage in: take part in
    ensure that: make sure that
    evolve from: develop from
    evolve into: develop into
    examine how: study how
    examine whether: study whether
    excel at: do very well at
    exert pressure on: put pressure on
    extend from: stretch from
    function as: work as
    give consideration to: consider
    give rise to: lead to
    grapple with: struggle with
    have an effect on: affect
    have an impact on: affect
    have an influence on: influence
    hinge on: depend on
    hypothesize that: suggest that
    immigrate to: move to
    impinge on: affect
    imply that: suggest that
    indicate that: show that
    infer that: conclude that
    inquire about: ask about
    inquire into: look into
    investigate how: study how
    investigate whether: study whether
    liaise with: work with
    maintain that: argue that
    make a contribution to: contribute to
    make an application for: apply for
    make mention of: mention
    make reference to: mention
    make use of: use
    observe that: note that
    opine that: say that
    originate from: come from
    originate in: start in
    partake in: take part in
    participate in: take part in
    pass away: die
    pave the way for: prepare the way for
    pertain to: relate to
    place emphasis on: stress
    posit that: suggest that
    preside over: lead
    presume that: assume that
    provide assistance to: help
    provide protection for: protect
    provide support for: support
    put an end to: end
    reach the conclusion that: conclude that
    reckon that: think that
    refrain from: avoid
    relocate to: move to
    rely upon: depend on
    remark that: say that
    request that: ask that
    reside at: live at
    reside in: live in
    reside with: live with
    resign from: leave
    result from: come from
    result in: lead to
    reveal that: show that
    revert to: go back to
    shed light on: help explain
    signify that: mean that
    specialize in: focus on
    speculate that: guess that
    state that: say that
    stem from: come from
    take into account: consider
    take into consideration: consider
    take possession of: take
    theorize that: suggest that
    transpire that: turn out that
    vie for: compete for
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
    emerge in: appear in
    expand to: grow to
    flee from: run from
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
    remain with: stay with
    return from: come back from
    return to: go back to
    travel to: go to
