- term: on the other hand
  kind: expression
  partOfSpeech: adverb
  definition: introduces a different or opposite point
  example: On the other hand, cities offer more jobs.
  register: neutral
  level: B1
  goals: [study, exams]

- term: on the contrary
  kind: expression
  partOfSpeech: adverb
  definition: used to say that the opposite is true
  example: It wasn’t dull; on the contrary, I loved it.
  register: formal
  level: B2
  goals: [study, exams]

- term: in contrast
  variants: [by contrast]
  kind: expression
  partOfSpeech: adverb
  definition: shows a clear difference
  example: In contrast, rural areas lost population.
  register: formal
  level: B2
  goals: [study, exams]

- term: as a result
  kind: expression
  partOfSpeech: adverb
  definition: because of that
  example: As a result, prices fell.
  register: neutral
  level: B1
  goals: [study, exams]

- term: in addition
  kind: expression
  partOfSpeech: adverb
  definition: also
  example: In addition, the scheme creates jobs.
  register: neutral
  level: B1
  goals: [study, exams]

- term: for instance
  kind: expression
  partOfSpeech: adverb
  definition: for example
  example: Some fruits, for instance mangoes, travel badly.
  register: neutral
  level: B1
  goals: [study, exams]

- term: in other words
  kind: expression
  partOfSpeech: adverb
  definition: said in a simpler way
  example: In other words, the plan failed.
  register: neutral
  level: B1
  goals: [study, exams]

- term: in terms of
  kind: expression
  partOfSpeech: phrase
  definition: when talking about one aspect
  example: In terms of cost, trains win.
  register: neutral
  level: B2
  goals: [study, work, exams]

- term: when it comes to
  kind: expression
  partOfSpeech: phrase
  definition: on the subject of
  example: When it comes to health, habits matter most.
  register: neutral
  level: B2
  goals: [study, work, dailyLife, exams]

- term: in light of
  variants: [in the light of]
  kind: expression
  partOfSpeech: phrase
  definition: because of new information
  example: In light of these results, we changed the design.
  register: formal
  level: C1
  goals: [study, work, exams]

- term: in line with
  kind: expression
  partOfSpeech: phrase
  definition: agreeing with or matching
  example: The findings are in line with earlier studies.
  register: formal
  level: C1
  goals: [study, work, exams]

- term: as opposed to
  kind: expression
  partOfSpeech: phrase
  definition: rather than
  example: We measured income as opposed to wealth.
  register: formal
  level: C1
  goals: [study, exams]

- term: regardless of
  kind: expression
  partOfSpeech: phrase
  definition: without being affected by
  example: Everyone may apply, regardless of age.
  register: formal
  level: B2
  goals: [study, exams]

- term: in spite of
  kind: expression
  partOfSpeech: phrase
  definition: although something is true
  example: In spite of the cost, demand is high.
  register: neutral
  level: B1
  goals: [study, exams]

- term: due to
  variants: [owing to]
  kind: expression
  partOfSpeech: phrase
  definition: because of
  example: The fall was due to bad weather.
  register: neutral
  level: B1
  goals: [study, exams]

- term: provided that
  variants: [providing that]
  kind: expression
  partOfSpeech: phrase
  definition: only if
  example: Exams are fair, provided that everyone can prepare.
  register: formal
  level: B2
  goals: [study, exams]

- term: as long as
  kind: expression
  partOfSpeech: phrase
  definition: only if
  example: Any topic is fine as long as you can defend it.
  register: neutral
  level: B1
  goals: [study, dailyLife, exams]

- term: to some extent
  variants: [to a certain extent]
  kind: expression
  partOfSpeech: adverb
  definition: partly
  example: I agree to some extent.
  register: neutral
  level: B2
  goals: [study, exams]

- term: by and large
  kind: idiom
  partOfSpeech: adverb
  definition: generally
  example: By and large, the policy has worked.
  register: neutral
  level: C1
  goals: [study, exams]

- term: on the whole
  kind: expression
  partOfSpeech: adverb
  definition: generally
  example: On the whole, students prefer short lectures.
  register: neutral
  level: B2
  goals: [study, exams]

- term: on balance
  kind: expression
  partOfSpeech: adverb
  definition: after considering both sides
  example: On balance, the benefits outweigh the risks.
  register: formal
  level: C1
  goals: [study, exams]

- term: all things considered
  kind: expression
  partOfSpeech: adverb
  definition: when you think about everything
  example: All things considered, it was a success.
  register: neutral
  level: C1
  goals: [study, exams]

- term: that said
  variants: [having said that]
  kind: expression
  partOfSpeech: adverb
  definition: despite what was just said
  example: That said, the method has limits.
  register: neutral
  level: C1
  goals: [study, work, exams]

- term: by the same token
  kind: expression
  partOfSpeech: adverb
  definition: for the same reason
  example: By the same token, employers must be flexible.
  register: formal
  level: C1
  goals: [study, exams]

- term: first and foremost
  kind: expression
  partOfSpeech: adverb
  definition: most importantly
  example: Schools are first and foremost places to learn.
  register: formal
  level: C1
  goals: [study, exams]

- term: last but not least
  kind: expression
  partOfSpeech: adverb
  definition: finally, and just as importantly
  example: Last but not least, I thank my supervisor.
  register: neutral
  level: B2
  goals: [study, exams]

- term: in conclusion
  kind: expression
  partOfSpeech: adverb
  definition: introduces the final point
  example: In conclusion, both sides have merit.
  register: formal
  level: B1
  goals: [study, exams]

- term: needless to say
  kind: expression
  partOfSpeech: adverb
  definition: obviously
  example: Needless to say, the results surprised us.
  register: neutral
  level: C1
  goals: [study, exams]

- term: it goes without saying
  kind: expression
  partOfSpeech: phrase
  definition: it is obvious
  example: It goes without saying that safety comes first.
  register: neutral
  level: C1
  goals: [study, exams]

- term: a case in point
  variants: [case in point]
  kind: idiom
  partOfSpeech: noun
  definition: a clear example
  example: Venice is a case in point.
  register: formal
  level: C1
  goals: [study, exams]

- term: as far as I’m concerned
  kind: expression
  partOfSpeech: phrase
  definition: in my opinion
  example: As far as I’m concerned, homework is useful.
  register: neutral
  level: B2
  goals: [dailyLife, exams]

- term: point of view
  kind: collocation
  partOfSpeech: noun
  definition: an opinion or way of seeing something
  example: From my point of view, the rule is unfair.
  register: neutral
  level: B1
  goals: [study, exams]

- term: in favour of
  variants: [in favor of]
  kind: expression
  partOfSpeech: phrase
  definition: supporting
  example: Most people are in favour of the ban.
  register: neutral
  level: B1
  goals: [study, exams]

- term: at the expense of
  kind: expression
  partOfSpeech: phrase
  definition: while harming something else
  example: Growth came at the expense of nature.
  register: formal
  level: C1
  goals: [study, exams]

- term: by no means
  kind: expression
  partOfSpeech: adverb
  definition: not at all
  example: The matter is by no means settled.
  register: formal
  level: C1
  goals: [study, exams]

- term: let alone
  kind: expression
  partOfSpeech: phrase
  definition: and certainly not
  example: Many can’t afford rent, let alone a house.
  register: neutral
  level: C1
  goals: [study, exams]

- term: in theory
  kind: expression
  partOfSpeech: adverb
  definition: according to ideas, but perhaps not in reality
  example: In theory, anyone can apply.
  register: neutral
  level: B2
  goals: [study, exams]

- term: in practice
  kind: expression
  partOfSpeech: adverb
  definition: in real life
  example: In practice, few people do.
  register: neutral
  level: B2
  goals: [study, exams]

- term: on average
  kind: expression
  partOfSpeech: adverb
  definition: as a typical amount
  example: On average, adults sleep seven hours.
  register: neutral
  level: B1
  goals: [study, exams]

- term: on the rise
  kind: idiom
  partOfSpeech: adjective
  definition: increasing
  example: Obesity is on the rise.
  register: neutral
  level: B2
  goals: [study, exams]

- term: sharp rise
  variants: [sharp increase]
  kind: collocation
  partOfSpeech: noun
  definition: a sudden large increase
  example: The chart shows a sharp rise in exports.
  register: neutral
  level: B2
  goals: [study, exams]

- term: steady decline
  kind: collocation
  partOfSpeech: noun
  definition: a slow, continuous fall
  example: There was a steady decline in sales.
  register: neutral
  level: B2
  goals: [study, exams]

- term: reach a peak
  kind: collocation
  partOfSpeech: verb
  definition: to arrive at the highest point
  example: Unemployment reached its peak in June.
  register: neutral
  level: B2
  goals: [study, exams]

- term: remain stable
  variants: [remain steady]
  kind: expression
  partOfSpeech: verb
  definition: to stay at the same level
  example: Prices remained stable all year.
  register: neutral
  level: B1
  goals: [study, exams]

- term: in the short term
  kind: expression
  partOfSpeech: adverb
  definition: for the near future
  example: In the short term, costs will rise.
  register: neutral
  level: B2
  goals: [study, work, exams]

- term: cost of living
  kind: collocation
  partOfSpeech: noun
  definition: the money needed for basic things
  example: The cost of living keeps rising.
  register: neutral
  level: B1
  goals: [dailyLife, exams]

- term: carbon footprint
  kind: collocation
  partOfSpeech: noun
  definition: the amount of carbon gas that someone causes
  example: Flying increases your carbon footprint.
  register: neutral
  level: B2
  goals: [dailyLife, exams]
