- context: adverb
  examples:
    Prices rose rapidly.: Prices rose quickly.
  counterExamples:
    - The rapidly rising price fell.
    - It perhaps will not sell.
  replacements:
    abruptly: suddenly
    accurately:
      correctly: identify, predict
    additionally: also
    adversely: badly
    afresh: again
    amicably: peacefully
    anew: again
    appropriately: properly
    candidly: honestly
    cautiously: carefully
    ceaselessly: constantly
    cheerfully: happily
    chiefly: mainly
    colloquially: informally
    commonly: often
    conceivably: possibly
    concisely: briefly
    consequently: therefore
    continually: constantly
    courageously: bravely
    courteously: politely
    covertly: secretly
    currently: now
    customarily: usually
    doubtless: surely
    effortlessly: easily
    enormously: greatly
    entirely: completely
    erroneously: wrongly
    essentially: basically
    exclusively: only
    expeditiously: quickly
    extensively:
      widely: study, travel, use
    faithfully:
      exactly: copy, reproduce
    fervently: passionately
    flawlessly: perfectly
    formerly:
      once: a, an, called, known, owned, the
    frantically: desperately
    frequently: often
    genuinely: really
    gradually: slowly
    grudgingly: unwillingly
    habitually: usually
    hastily: quickly
    heavily:
      badly: damaged
    hurriedly: quickly
    illicitly: illegally
    immensely: greatly
    impeccably: perfectly
    inadvertently: accidentally
    incessantly: constantly
    incorrectly: wrongly
    increasingly:
      more and more:
        aware, clear, common, competitive, complex, concerned, dangerous, dependent, difficult,
        expensive, frustrated, important, interested, likely, popular, sophisticated, unlikely,
        worried
    indisputably: certainly
    indubitably: certainly
    infrequently: rarely
    instantaneously: instantly
    intermittently: occasionally
    invariably: always
    joyfully: happily
    judiciously: wisely
    largely: mostly
    lately: recently
    lawfully: legally
    mainly: mostly
    manifestly: clearly
    merely: only
    meticulously: carefully
    mistakenly: wrongly
    nearly: almost
    nowadays: today
    occasionally: sometimes
    oftentimes: often
    ordinarily: usually
    ostensibly: apparently
    overtly: openly
    painstakingly: carefully
    partially: partly
    particularly: especially
    patently: clearly
    perpetually: constantly
    potentially: possibly
    precisely:
      exactly: because, how, the, what, when, where, why
    predominantly: mostly
    predominately: mostly
    primarily: mainly
    principally: mainly
    profoundly: deeply
    promptly: quickly
    prudently: wisely
    purportedly: supposedly
    rapidly: quickly
    readily: easily
    resolutely: firmly
    routinely: regularly
    seldom: rarely
    solely: only
    sorrowfully: sadly
    speedily: quickly
    sporadically: occasionally
    staunchly: strongly
    steadfastly: firmly
    stringently: strictly
    subsequently: later
    succinctly: briefly
    surreptitiously: secretly
    swiftly: quickly
    thrice: three times
    tremendously: greatly
    truthfully: honestly
    typically: usually
    undoubtedly: certainly
    unfailingly: always
    unhurriedly: slowly
    unintentionally: accidentally
    unjustly: unfairly
    unlawfully: illegally
    unquestionably: certainly
    utterly: completely
    vehemently: strongly
    wholly: fully
  exceptions:
    commonly: known, most
    continually: the
    entirely: almost, on
    exclusively: almost, not, speak, speaking
    largely: due
    lately: of
    nearly: very
    potentially: can, could
    readily: accept, acknowledge, admit, agree, apparent, available, concede
    solely: responsible

- context: degreeAdverb
  examples:
    The test is extremely long.: The test is very long.
  counterExamples:
    - The test is extremely well made.
  replacements:
    awfully: very
    comparatively: fairly
    decidedly: clearly
    eminently: very
    enormously: very
    entirely: completely
    exceedingly: very
    excessively: too
    extraordinarily: very
    extremely: very
    highly: very
    hugely: very
    immensely: very
    incredibly: very
    marginally: slightly
    overly: too
    practically: almost
    relatively: fairly
    severely: seriously
    terribly: very
    tremendously: very
    unduly: too
    utterly: completely
    virtually: almost
    vitally: very
  exceptions:
    highly:
      acclaimed, anticipated, charged, classified, developed, educated, enriched, flawed, held,
      inflected, paid, placed, predatory, prized, publicized, qualified, ranked, rated, recommended,
      regarded, regimented, respected, rooted, specialized, superfluous, trained, valued
    relatively:
      few, intact, little, more, prime, unaffected, unchanged, undisturbed, unexplored, unharmed,
      unknown, unscathed, untouched
    utterly: the
    virtually: a, all, an, every, no

- context: comparativeAdverb
  examples:
    It is considerably colder.: It is much colder.
  counterExamples:
    - It grew considerably and fast.
  replacements:
    appreciably: noticeably
    considerably: much
    dramatically: much
    drastically: much
    fractionally: slightly
    marginally: slightly
    markedly: much
    modestly: slightly
    progressively: steadily
    significantly: much
    substantially: much
    vastly: much

- context: beforeNumber
  examples:
    It costs approximately 50 euros.: It costs about 50 euros.
  counterExamples:
    - It is approximately correct.
  replacements:
    a further: another
    a maximum of: up to
    a mere: only
    a minimum of: at least
    a period of: ''
    a total of: ''
    an additional: another
    an estimated: about
    approximately: about
    at a speed of: at
    at a temperature of: at
    at the age of: at age
    by the year: by
    circa: about
    dating back to: from
    dating from: from
    dating to: from
    established in: set up in
    in excess of: more than
    in the region of: about
    in the year: in
    nearly: almost
    of the order of: about
    on the order of: about
    over the age of: over
    roughly: about
    since the year: since
    under the age of: under
    until the year: until
    up to a maximum of: up to
    upwards of: more than
    virtually: almost
  exceptions:
    a further: ft
    a maximum of: at, of, to, with
    a total of: from, of, out
    an additional: that
    established in: well

- context: beforeVerb
  examples:
    It was originally built in May.: It was first built in May.
  counterExamples:
    - It was blue originally.
  replacements:
    considerably: greatly
    continuously: constantly
    dramatically:
      greatly: alter, change, expand, improve, increase, reduce
    drastically:
      greatly: alter, change, improve, increase, reduce
    eventually:
      finally: agreed, became, decided, found, reached, won
    formally:
      officially: adopt, announce, approve, declare, end, launch, name, open, recognize
    formerly: once
    generally: usually
    gravely: seriously
    initially: first
    likewise: also
    nevertheless: still
    nonetheless: still
    normally: usually
    originally: first
    previously:
      earlier: announced, denied, said, stated, warned
    severely: seriously
    significantly: greatly
    simply: just
    substantially:
      greatly: alter, change, expand, improve, increase, reduce
    thereafter: later
    ultimately: finally
    virtually: almost
  exceptions:
    generally:
      accepted, agree, agreed, been, believed, conceded, considered, estimated, had, has, have,
      known, recognized, regarded, saw, thought
    initially: appeared, had, intended, may, might, not, opted, refused, remained, seemed, stayed, wanted
    originally:
      based, belonged, came, consisted, destined, focused, going, had, intended, lived, meant, not,
      planned, ran, scheduled, set, stood, stretched, supposed
    severely: cut, punish
    significantly: affected, associated, correlated, decreased, differ, increased, not, reduced, statistically
    simply:
      as, decorated, dressed, explained, expressed, furnished, more, most, not, put, quite, stated,
      very, written
    ultimately: responsible

- context: filler
  examples:
    The plan actually worked.: The plan worked.
  counterExamples:
    - The plan did not actually work.
  replacements:
    actually: ''
    basically: ''
    duly: ''
    in actual fact: ''
    in fact: ''
    in turn: ''
    indeed: ''
    of course: ''
    quite simply: ''
    successfully:
      '': achieve, build, capture, clone, complete, convert, create, deliver, deploy, develop, dock,
        establish, finish, identify, implement, install, integrate, land, launch, pass, produce,
        reach, remove, transfer, win
  exceptions:
    in turn: each

- context: clauseEnd
  examples:
    They spoke simultaneously.: They spoke at the same time.
  counterExamples:
    - They simultaneously spoke.
  replacements:
    accidentally: by accident
    adequately: well enough
    afterward: later
    afterwards: later
    annually: each year
    as well: too
    beforehand: before
    briefly: for a short time
    concurrently: at the same time
    considerably: a lot
    constantly: all the time
    deliberately: on purpose
    dramatically: a lot
    eventually: in the end
    excessively: too much
    globally: around the world
    hereafter: from now on
    immediately: right away
    initially: at first
    intentionally: on purpose
    internationally: around the world
    manually: by hand
    mistakenly: by mistake
    nationwide: across the country
    overseas: abroad
    periodically: from time to time
    previously: before
    repeatedly: many times
    significantly: a lot
    simultaneously: at the same time
    substantially: a lot
    sufficiently: enough
    temporarily: for a time
    thereafter: after that
    unintentionally: by accident
    voluntarily: by choice
    worldwide: around the world
  exceptions:
    annually: times
    as well: as
    globally: by
    immediately: after, before, in, with
    overseas: from
    significantly: differ, not
    simultaneously: with
    substantially: above, below, to
    sufficiently: to
