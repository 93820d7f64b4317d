- level: C1
  patternId: literalTranslation
  situation: You open a discussion.
  sentence: '[According to me], the proposal underestimates the cost of training.'
  corrections: [In my opinion, In my view, To my mind]
  explanation: “According to” reports other people. For yourself, say “in my view”.
  phrase: { term: in my view, definition: used to give your opinion }

- level: C1
  patternId: verbCollocation
  situation: You write up a study.
  sentence: It is too early to [take conclusions] from such a small sample.
  corrections: [draw conclusions, draw any conclusions, reach conclusions]
  explanation: You “draw” conclusions from evidence.
  phrase: { term: draw conclusions, definition: to decide what the facts mean }

- level: C1
  patternId: wordOrder
  situation: You praise a supplier.
  sentence: Not [only they delivered] early, but they also cut the price.
  corrections: [only did they deliver]
  explanation: After an opening “not only”, the helping verb comes before the subject.
  phrase: { term: not only, definition: used to stress that two things are true }

- level: C1
  patternId: falseFriend
  situation: You plan for risks.
  sentence: We have set aside some money to cover [eventual delays], though we expect none.
  corrections: [possible delays, any delays, potential delays]
  explanation: “Eventual” means final. For something that may happen, say “possible”.
  phrase: { term: set aside, definition: to keep for a purpose }

- level: C1
  patternId: verbPattern
  situation: You explain a missed target.
  sentence: The strike [prevented us to ship] the order on time.
  corrections: [prevented us from shipping, stopped us from shipping, kept us from shipping]
  explanation: You prevent someone “from” doing something.
  phrase: { term: prevent someone from, definition: to stop a person doing something }

- level: C1
  patternId: gerundOrInfinitive
  situation: You weigh up an upgrade.
  sentence: It is not [worth to rewrite] the whole system for one client.
  corrections: [worth rewriting]
  explanation: “Worth” takes the -ing form.
  phrase: { term: worth doing, definition: useful enough to justify the effort }

- level: C1
  patternId: adjectiveCollocation
  situation: You review a paper.
  sentence: The authors provide [heavy evidence] that sleep improves memory.
  corrections: [strong evidence, compelling evidence, convincing evidence]
  explanation: Evidence is “strong” or “compelling”.
  phrase: { term: compelling evidence, definition: facts that make you believe something }

- level: C1
  patternId: fixedExpression
  situation: You compare two offers.
  sentence: The salary is lower, but [in the other hand] the hours are flexible.
  corrections: [on the other hand]
  explanation: The phrase is “on the other hand”.
  phrase: { term: on the other hand, definition: used to give the opposite side }

- level: C1
  patternId: verbPreposition
  situation: You describe a course.
  sentence: The programme [consists in] four modules and a dissertation.
  corrections: [consists of, comprises, is made up of]
  explanation: A whole “consists of” its parts.
  phrase: { term: consist of, definition: to be made from }

- level: C1
  patternId: confusedWords
  situation: You assess a policy.
  sentence: The new rules will [not effect] existing customers.
  corrections: [not affect, not apply to, have no effect on]
  explanation: “Affect” is the usual verb. “Effect” is the noun.
  phrase: { term: have an effect on, definition: to change or influence }

- level: C1
  patternId: verbPattern
  situation: You push for a decision.
  sentence: It is high time we [will update] our security policy.
  corrections: [updated, revised]
  explanation: “It is high time” takes a past form, although it is about now.
  phrase: { term: it is high time, definition: something should have been done already }

- level: C1
  patternId: verbCollocation
  situation: You chair a meeting.
  sentence: Several engineers have [lifted concerns] about the deadline.
  corrections: [raised concerns, expressed concerns, voiced concerns]
  explanation: You “raise” or “voice” concerns.
  phrase: { term: raise concerns, definition: to say that you are worried about something }

- level: C1
  patternId: falseFriend
  situation: You discuss data protection.
  sentence: Medical records are [sensible data] and must be encrypted.
  corrections: [sensitive data, sensitive, confidential data]
  explanation: “Sensible” means wise. Private information is “sensitive”.
  phrase: { term: sensitive data, definition: information that must be kept private }

- level: C1
  patternId: verbPreposition
  situation: You write a literature review.
  sentence: Most earlier studies [emphasise on] the role of income.
  corrections: [emphasise, focus on, put the emphasis on, stress]
  explanation: The verb “emphasise” takes no preposition. Only the noun takes “on”.
  phrase: { term: put the emphasis on, definition: to treat as most important }

- level: C1
  patternId: relativeClause
  situation: You report good news.
  sentence: The client renewed the contract, [what surprised] everyone.
  corrections: [which surprised, and that surprised]
  explanation: To comment on a whole clause, use “which”.
  phrase: { term: take someone by surprise, definition: to happen when a person does not expect it }

- level: C1
  patternId: fixedExpression
  situation: You defend an estimate.
  sentence: Our forecast [takes in account] the rising cost of energy.
  corrections: [takes into account, takes account of, allows for, considers]
  explanation: The phrase is “take into account”.
  phrase: { term: take into account, definition: to consider when you decide }

- level: C1
  patternId: gerundOrInfinitive
  situation: You negotiate a contract.
  sentence: We are [committed to reduce] our emissions by 2030.
  corrections: [committed to reducing, committed to cutting]
  explanation: This “to” is a preposition, so the -ing form follows.
  phrase: { term: be committed to, definition: to have promised firmly to do something }

- level: C1
  patternId: verbCollocation
  situation: You assess a product.
  sentence: The prototype failed to [fill the expectations] of our investors.
  corrections: [meet the expectations, live up to the expectations, fulfil the expectations]
  explanation: You “meet” or “live up to” expectations.
  phrase: { term: live up to expectations, definition: to be as good as people hoped }

- level: C1
  patternId: verbPreposition
  situation: You explain a weak result.
  sentence: The report [lacks of] a clear recommendation.
  corrections: [lacks, is missing, does not have]
  explanation: 'The verb “lack” takes no “of”. The noun does: “a lack of”.'
  phrase: { term: a lack of, definition: not enough of }

- level: C1
  patternId: verbPattern
  situation: You state a preference.
  sentence: I would rather you [not to share] these figures with the press.
  corrections: [did not share, not share]
  explanation: “Would rather” with another person takes a past form.
  phrase: { term: would rather, definition: would prefer }
