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
    aptly: suitably
    candidly: honestly
    cautiously: carefully
    ceaselessly: constantly
    chiefly: mainly
    colloquially: informally
    commonly: often
    conceivably: possibly
    concisely: briefly
    consequently: therefore
    conventionally: usually
    courageously: bravely
    courteously: politely
    covertly: secretly
    currently: now
    customarily: usually
    diligently: carefully
    discreetly: quietly
    effortlessly: easily
    entirely: completely
    erroneously: wrongly
    essentially: basically
    eventually: finally
    evidently: clearly
    expeditiously: quickly
    explicitly: clearly
    fervently: passionately
    formerly: once
    fortuitously: luckily
    frequently: often
    genuinely: really
    gradually: slowly
    habitually: usually
    hastily: quickly
    hitherto: previously
    illicitly: illegally
    inadvertently: accidentally
    incessantly: constantly
    incorrectly: wrongly
    increasingly: more and more
    indubitably: certainly
    infrequently: rarely
    intermittently: occasionally
    invariably: always
    judiciously: wisely
    largely: mostly
    manifestly: clearly
    merely: only
    meticulously: carefully
    mistakenly: wrongly
    nearly: almost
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
    plainly: clearly
    potentially: possibly
    precisely: exactly
    predominantly: mostly
    predominately: mostly
    presently: now
    primarily: mainly
    principally: mainly
    profoundly: deeply
    promptly: quickly
    prudently: wisely
    purportedly: supposedly
    rapidly: quickly
    readily: easily
    reluctantly: unwillingly
    resolutely: firmly
    rigorously: strictly
    routinely: regularly
    seldom: rarely
    solely: only
    speedily: quickly
    sporadically: occasionally
    staunchly: strongly
    steadfastly: firmly
    stringently: strictly
    subsequently: later
    succinctly: briefly
    surreptitiously: secretly
    swiftly: quickly
    thoroughly: fully
    thrice: three times
    typically: usually
    ultimately: finally
    undoubtedly: certainly
    unequivocally: clearly
    unintentionally: accidentally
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
    comparatively: fairly
    decidedly: clearly
    enormously: very
    exceedingly: very
    exceptionally: very
    extraordinarily: very
    extremely: very
    highly: very
    immensely: very
    incredibly: very
    intensely: very
    marginally: slightly
    moderately: fairly
    practically: almost
    reasonably: fairly
    relatively: fairly
    remarkably: very
    severely: seriously
    supremely: very
    tremendously: very
    virtually: almost
    vitally: very

- context: comparativeAdverb
  example:
    input: It is considerably larger.
    output: It is much larger.
  counterExample: It grew considerably.
  replacements:
    appreciably: noticeably
    considerably: much
    dramatically: much
    drastically: much
    fractionally: slightly
    marginally: slightly
    markedly: much
    progressively: steadily
    somewhat: slightly
    substantially: much
    vastly: much

- context: beforeNumber
  example:
    input: It costs approximately 50 euros.
    output: It costs about 50 euros.
  counterExample: It is approximately correct.
  replacements:
    a maximum of: up to
    a minimum of: at least
    a period of: ''
    approximately: about
    at the age of: at age
    circa: about
    in excess of: more than
    in the region of: about
    in the vicinity of: about
    nearly: almost
    of the order of: about
    on the order of: about
    roughly: about
    upwards of: more than
    virtually: almost

- context: beforeVerb
  example:
    input: It was originally built in May.
    output: It was first built in May.
  counterExample: It was blue originally.
  replacements:
    considerably: greatly
    exclusively: only
    extensively: widely
    generally: usually
    gravely: badly
    initially: first
    nevertheless: still
    nonetheless: still
    normally: usually
    originally: first
    presently: now
    severely: badly
    significantly: greatly
    substantially: greatly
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
    literally: ''
    truly: ''
