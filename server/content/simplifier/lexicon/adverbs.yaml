- context: adverb
  example:
    input: Prices rose rapidly.
    output: Prices rose quickly.
  counterExample: The rapidly rising price fell.
  replacements:
    abruptly: suddenly
    additionally: also
    adversely: badly
    afresh: again
    amicably: peacefully
    anew: again
    annually: yearly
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
    fervently: passionately
    flawlessly: perfectly
    formerly: once
    frantically: desperately
    frequently: often
    genuinely: really
    gradually: slowly
    grudgingly: unwillingly
    habitually: usually
    hastily: quickly
    hurriedly: quickly
    illicitly: illegally
    immensely: greatly
    impeccably: perfectly
    inadvertently: accidentally
    incessantly: constantly
    incorrectly: wrongly
    increasingly: more and more
    indisputably: certainly
    indubitably: certainly
    infrequently: rarely
    instantaneously: instantly
    intermittently: occasionally
    invariably: always
    jointly: together
    joyfully: happily
    judiciously: wisely
    largely: mostly
    lately: recently
    lawfully: legally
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
    overseas: abroad
    overtly: openly
    painstakingly: carefully
    partially: partly
    particularly: especially
    patently: clearly
    perpetually: constantly
    potentially: possibly
    precisely: exactly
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

- context: degreeAdverb
  example:
    input: The test is extremely long.
    output: The test is very long.
  counterExample: The test is extremely well made.
  replacements:
    awfully: very
    comparatively: fairly
    decidedly: clearly
    eminently: very
    enormously: very
    entirely: completely
    exceedingly: very
    exceptionally: very
    excessively: too
    extraordinarily: very
    extremely: very
    highly: very
    hugely: very
    immensely: very
    incredibly: very
    marginally: slightly
    moderately: fairly
    overly: too
    practically: almost
    relatively: fairly
    remarkably: very
    seemingly: apparently
    severely: seriously
    somewhat: rather
    terribly: very
    tremendously: very
    unduly: too
    utterly: completely
    virtually: almost
    vitally: very

- context: comparativeAdverb
  example:
    input: It is considerably colder.
    output: It is much colder.
  counterExample: It grew considerably and fast.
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
    somewhat: slightly
    substantially: much
    vastly: much

- context: beforeNumber
  example:
    input: It costs approximately 50 euros.
    output: It costs about 50 euros.
  counterExample: It is approximately correct.
  replacements:
    a period of: ''
    approximately: about
    at the age of: at age
    by the year: by
    circa: about
    in excess of: more than
    in the year: in
    nearly: almost
    of the order of: about
    on the order of: about
    roughly: about
    since the year: since
    until the year: until
    upwards of: more than
    virtually: almost

- context: beforeVerb
  example:
    input: It was originally built in May.
    output: It was first built in May.
  counterExample: It was blue originally.
  replacements:
    considerably: greatly
    continuously: constantly
    dramatically: greatly
    drastically: greatly
    exclusively: only
    generally: usually
    gradually: slowly
    gravely: seriously
    initially: first
    likewise: also
    nevertheless: still
    nonetheless: still
    normally: usually
    originally: first
    promptly: quickly
    severely: seriously
    significantly: greatly
    substantially: greatly
    thereafter: later
    virtually: almost

- context: filler
  example:
    input: The plan actually worked.
    output: The plan worked.
  counterExample: The plan did not actually work.
  replacements:
    actually: ''
    basically: ''
    duly: ''
    in actual fact: ''
    in fact: ''
    indeed: ''
    of course: ''
    quite simply: ''
    truly: ''

- context: clauseEnd
  example:
    input: They spoke simultaneously.
    output: They spoke at the same time.
  counterExample: They simultaneously spoke.
  replacements:
    accidentally: by accident
    adequately: well enough
    annually: each year
    beforehand: before
    concurrently: at the same time
    considerably: a lot
    deliberately: on purpose
    dramatically: a lot
    drastically: a lot
    eventually: in the end
    excessively: too much
    globally: around the world
    gradually: bit by bit
    hereafter: from now on
    immediately: right away
    initially: at first
    intentionally: on purpose
    manually: by hand
    mistakenly: by mistake
    nationwide: across the country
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
