- level: C1
  patternId: verbCollocation
  situation: You discuss new findings.
  sentence: These results [shed light on] how memory works.
  distractors: [pour lamp on, drop light at]
  explanation: Research “sheds light on” a question.
  phrase: { term: shed light on, definition: to help to explain }

- level: C1
  patternId: verbCollocation
  situation: You weigh up two goals.
  sentence: We need to [strike a balance] between speed and safety.
  distractors: [beat a balance, knock a balance]
  explanation: You “strike” a balance.
  phrase: { term: strike a balance, definition: to give two things fair weight }

- level: C1
  patternId: adjectiveCollocation
  situation: You report on a survey.
  sentence: The [vast majority] of users never change the settings.
  distractors: [giant majority, wide most]
  explanation: “Majority” goes with “vast” or “overwhelming”.
  phrase: { term: the vast majority, definition: nearly all }

- level: C1
  patternId: verbCollocation
  situation: You criticise a study.
  sentence: The new data [casts doubt on] their conclusion.
  distractors: [tosses doubt at, makes doubt to]
  explanation: Evidence “casts doubt on” a claim.
  phrase: { term: cast doubt on, definition: to make something seem uncertain }

- level: C1
  patternId: verbCollocation
  situation: You describe a risk.
  sentence: Rising costs [pose a threat] to small firms.
  distractors: [put a threat, do a threat]
  explanation: Something dangerous “poses” a threat.
  phrase: { term: pose a threat, definition: to be a danger }

- level: C1
  patternId: fixedExpression
  situation: You advise care.
  sentence: With legal matters, I’d [err on the side of] caution.
  distractors: [mistake on the side of, err at the part of]
  explanation: “Err on the side of caution” means to choose the safer option.
  phrase: { term: err on the side of caution, definition: to be more careful than may be needed }

- level: C1
  patternId: verbCollocation
  situation: You warn about an exception.
  sentence: A refund now would [set a precedent].
  distractors: [put a precedent, place a precedent]
  explanation: A decision “sets” a precedent for later ones.
  phrase: { term: set a precedent, definition: to become an example for later cases }

- level: C1
  patternId: adjectiveCollocation
  situation: You compare two regions.
  sentence: The north is booming, in [stark contrast] to the south.
  distractors: [bare contrast, stiff contrast]
  explanation: A very clear contrast is “stark” or “sharp”.
  phrase: { term: in stark contrast to, definition: very different from }

- level: C1
  patternId: verbCollocation
  situation: You describe a discovery.
  sentence: Her work [paved the way] for modern vaccines.
  distractors: [tiled the way, floored the road]
  explanation: Early work “paves the way” for later work.
  phrase: { term: pave the way for, definition: to make something possible later }

- level: C1
  patternId: fixedExpression
  situation: You trust a late colleague.
  sentence: Let’s give him the [benefit of the doubt].
  distractors: [profit of the doubt, advantage of the doubt]
  explanation: You give someone “the benefit of the doubt” when you choose to believe them.
  phrase: { term: the benefit of the doubt, definition: trust when you are not sure }

- level: C1
  patternId: verbCollocation
  situation: You report on a long effort.
  sentence: Our investment is starting to [bear fruit].
  distractors: [carry fruit, wear fruit]
  explanation: Effort that succeeds “bears fruit”.
  phrase: { term: bear fruit, definition: to produce good results }

- level: C1
  patternId: adjectiveCollocation
  situation: You question an adviser’s motives.
  sentence: He has a [vested interest] in the sale.
  distractors: [dressed interest, vesting interest]
  explanation: A “vested interest” is a personal reason to want a result.
  phrase: { term: a vested interest, definition: a personal reason for wanting something }

- level: C1
  patternId: verbCollocation
  situation: You talk about burnout.
  sentence: The long hours are [taking their toll] on the team.
  distractors: [making their toll, charging their fee]
  explanation: Something harmful “takes its toll” over time.
  phrase: { term: take its toll, definition: to cause harm slowly }

- level: C1
  patternId: fixedExpression
  situation: You describe an election.
  sentence: The result was a [foregone conclusion].
  distractors: [forgotten conclusion, beforehand conclusion]
  explanation: A “foregone conclusion” is certain before it happens.
  phrase: { term: a foregone conclusion, definition: a result that is certain in advance }

- level: C1
  patternId: verbCollocation
  situation: You propose a course.
  sentence: The programme [bridges the gap] between theory and practice.
  distractors: [tunnels the gap, bridges the hole]
  explanation: You “bridge the gap” between two things.
  phrase: { term: bridge the gap, definition: to connect two different things }

- level: C1
  patternId: adjectiveCollocation
  situation: You acknowledge a problem.
  sentence: We are [acutely aware] of the delays.
  distractors: [pointedly aware, heavily aware]
  explanation: “Aware” goes with “acutely”, “keenly” or “well”.
  phrase: { term: acutely aware, definition: very conscious of a problem }

- level: C1
  patternId: verbCollocation
  situation: You explain who pays.
  sentence: Taxpayers will have to [foot the bill].
  distractors: [leg the bill, toe the bill]
  explanation: Whoever “foots the bill” pays, often unwillingly.
  phrase: { term: foot the bill, definition: to pay for something expensive }

- level: C1
  patternId: fixedExpression
  situation: You assess an argument.
  sentence: The theory doesn’t [stand up to scrutiny].
  distractors: [rise up to scrutiny, stand on for scrutiny]
  explanation: A sound idea “stands up to scrutiny”.
  phrase: { term: stand up to scrutiny, definition: to still seem right after careful checking }

- level: C1
  patternId: verbCollocation
  situation: You outline a first phase.
  sentence: This year we will [lay the groundwork] for expansion.
  distractors: [lie the groundwork, lay the floorwork]
  explanation: You “lay” the groundwork.
  phrase: { term: lay the groundwork, definition: to do the early preparation }

- level: C1
  patternId: fixedExpression
  situation: You sum up a near-finished job.
  sentence: '[To all intents and purposes], the migration is complete.'
  distractors: [To all intensive purposes, At all intents and aims]
  explanation: The fixed phrase is “to all intents and purposes”.
  phrase: { term: to all intents and purposes, definition: in every way that matters }
