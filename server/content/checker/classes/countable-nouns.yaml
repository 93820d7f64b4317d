# Never uncountable, so the singular needs a determiner.
alwaysCountable: >-
  actor ad advantage advertisement agenda airport album algorithm announcement apartment apology
  app appointment article aspect assignment attachment attempt bag bakery balcony bargain barrier
  basket bathroom beach bedroom bicycle bike bill bin biscuit blanket blog boat bonus book bottle
  bottleneck box boy bracelet breakthrough bridge brochure browser bucket bug building button cafe
  calculator calendar camera campaign candidate car career castle catalog catch-up category
  ceremony certificate challenge chance chapter charger chart check-in checklist city classroom
  clinic clock clue coat coin colleague column comeback commute company competitor complaint
  compliment component computer concept concert conference container cottage country cousin cup
  cupboard dashboard database deadline decade decision degree demo deposit desk device diagram
  dictionary dilemma diploma disadvantage discount dish dissertation document documentary dog
  drawback drawer employer engine envelope episode essay estimate event exam example excuse
  extension factor factory fan farm feature fee fence festival flat flaw folder follow-up
  framework fridge friend gallery gap garage garden gift girl glance glimpse goal graph guest
  gym habit hat headache headline highway hint hobby hostel hotel house hurdle hypothesis
  idea illusion incentive incident indicator internship interview invoice island issue jacket job
  joke journey keyboard kick-off kitchen ladder lamp landlord landslide laptop lawsuit leader
  leaflet lecture lesson letter library licence link list loan loophole machine magazine map meal
  meeting menu message method milestone mirror mistake module monitor mortgage motorbike mountain
  movie museum nap neighbor newsletter newspaper nightmare no-brainer notebook novel obstacle
  opportunity option outage outcome outline overhaul overview owner package paragraph parcel
  partner passenger passport password pathway pen pencil person phenomenon photo photograph
  picture pillow pitfall place plan plate platform player poem poll pool portfolio postcard poster
  presentation printer prize problem product profile program programme project proposal prototype
  puzzle question questionnaire queue quiz quote reason rebate recipe refund reminder report
  reputation request reservation restaurant result river role sandwich scenario scholarship
  screenshot seminar server session setback shelf shirt shortcut shower signature singer situation
  skirt slot smartphone sofa solution song souvenir speaker spreadsheet stadium start-up startup
  station store story stranger suggestion suitcase summary supermarket surge survey sweater sword
  symptom system tablet takeaway task taxi template tent textbook thesis thing threat ticket
  timeline tip toilet tool topic tourist towel toy trade-off tree trend trip tutorial typo
  umbrella vacancy vehicle venue version village visa visitor voucher wallet warehouse warning way
  webinar website wedding wheel window workaround workload workshop
# Countable in nearly every use.
countable: >-
  @alwaysCountable @profession accident activity answer application approach bank benefit branch
  budget cause chair change child citizen class clause client comment consequence contract copy
  course culture customer deal decision-maker definition department difference door draft effect
  email error experiment file flight game item manager material member model offer office page
  paper participant phone position priority reader recommendation reply requirement resource road
  salary sample schedule school seat sentence shop skill source step strategy street subject
  supplier target team technique test tour unit university update user variable vendor video word
# Countable after an adjective, although the bare noun has other uses: “by train”, “in decline”.
countableAfterAdjective: >-
  @alwaysCountable @profession accident account act address adventure affair amount answer
  approach area ask asset assumption attack band battle bonus booking branch break burden
  bus call card chat claim client club conclusion
  contract corner course crisis curve customer date day deal decline decrease
  department description difference draft dream drink drop edge element email
  error exception experiment explanation failure favor field figure file firm flag flight game
  group guess hole holiday image impression increase inquiry introduction item
  lift line look manager margin merger mess method model moment name network night number offer
  office page panel part path penalty period phone piece pity plane point price
  raise recommendation record region relationship reply response reward ride rise rule rumor
  salary sample schedule score seat sentence shift shop shortage sign site slide spot start
  statement step story strategy study success supplier surprise table target team test theory
  train update version view voice walk wall week weekend win word year
