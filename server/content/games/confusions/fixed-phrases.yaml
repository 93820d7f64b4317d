# A sample sentence that holds `natural` becomes an item. Each distractor must be wrong in every
# sentence; the first is the one to fix.

- natural: heavy traffic
  distractors: [strong traffic, big traffic]
  patternId: adjectiveCollocation
  explanation: Traffic is “heavy” or “light”.
  definition: many vehicles moving slowly

- natural: heavy workload
  distractors: [strong workload, fat workload]
  patternId: adjectiveCollocation
  explanation: A workload is “heavy” or “light”.
  definition: a lot of work to do

- natural: tight deadline
  distractors: [narrow deadline, thin deadline]
  patternId: adjectiveCollocation
  explanation: A deadline that leaves little time is “tight”.
  definition: a time limit that is hard to meet

- natural: tight budget
  distractors: [narrow budget, close budget]
  patternId: adjectiveCollocation
  explanation: A budget with little to spare is “tight”.
  definition: very little money to spend

- natural: wide range
  distractors: [fat range, thick range]
  patternId: adjectiveCollocation
  explanation: A range is “wide” or “narrow”.
  definition: many different kinds

- natural: responsible for
  distractors: [responsible of, responsible from]
  patternId: adjectivePreposition
  explanation: You are responsible “for” something.
  definition: having the duty of, or being the cause of

- natural: interested in
  distractors: [interested on, interested for]
  patternId: adjectivePreposition
  explanation: You are interested “in” something.
  definition: wanting to know more about

- natural: similar to
  distractors: [similar with, similar than]
  patternId: adjectivePreposition
  explanation: One thing is similar “to” another.
  definition: almost the same as

- natural: the same as
  distractors: [the same than, the same like]
  patternId: comparison
  explanation: “The same” goes with “as”.
  definition: not different from

- natural: more than
  distractors: [more that, more then]
  patternId: comparison
  explanation: A comparison with “more” takes “than”.
  definition: a larger amount than

- natural: less than
  distractors: [less that, less then]
  patternId: comparison
  explanation: A comparison with “less” takes “than”.
  definition: a smaller amount than

- natural: rather than
  distractors: [rather that, rather then]
  patternId: comparison
  explanation: The phrase is “rather than”.
  definition: instead of

- natural: for example
  distractors: [by example, per example]
  patternId: fixedExpression
  explanation: The phrase is “for example”.
  definition: used to introduce an example

- natural: for instance
  distractors: [by instance, per instance]
  patternId: fixedExpression
  explanation: The phrase is “for instance”.
  definition: for example

- natural: such as
  distractors: [such like, such than]
  patternId: fixedExpression
  explanation: Examples follow “such as”.
  definition: for example

- natural: at least
  distractors: [at less, in least]
  patternId: fixedExpression
  explanation: The phrase is “at least”.
  definition: not less than

- natural: in fact
  distractors: [on fact, at fact]
  patternId: fixedExpression
  explanation: The phrase is “in fact”.
  definition: used to add a true or surprising detail

- natural: as a result
  distractors: [like a result, by a result]
  patternId: fixedExpression
  explanation: The phrase is “as a result”.
  definition: because of this

- natural: in addition
  distractors: [on addition, at addition]
  patternId: fixedExpression
  explanation: The phrase is “in addition”.
  definition: also

- natural: in other words
  distractors: [with other words, by other words]
  patternId: fixedExpression
  explanation: The phrase is “in other words”.
  definition: to say it differently

- natural: in conclusion
  distractors: [on conclusion, at conclusion]
  patternId: fixedExpression
  explanation: An ending opens with “in conclusion”.
  definition: used to begin a final point

- natural: on the other hand
  distractors: [in the other hand, by the other hand]
  patternId: fixedExpression
  explanation: The phrase is “on the other hand”.
  definition: used to give the opposite side

- natural: at the same time
  distractors: [on the same time, to the same time]
  patternId: fixedExpression
  explanation: Things happen “at” the same time.
  definition: together

- natural: in the meantime
  distractors: [on the meantime, at the meantime]
  patternId: fixedExpression
  explanation: The phrase is “in the meantime”.
  definition: until then

- natural: in the long run
  distractors: [on the long run, at the long run]
  patternId: fixedExpression
  explanation: The phrase is “in the long run”.
  definition: over a long time

- natural: on average
  distractors: [in average, at average]
  patternId: fixedExpression
  explanation: The phrase is “on average”.
  definition: usually, taking all cases together

- natural: in advance
  distractors: [on advance, with advance]
  patternId: fixedExpression
  explanation: The phrase is “in advance”.
  definition: before something happens

- natural: at the last minute
  distractors: [on the last minute, to the latest minute]
  patternId: fixedExpression
  explanation: The phrase is “at the last minute”.
  definition: at the latest possible time

- natural: by the way
  distractors: [by the road, at the way]
  patternId: fixedExpression
  explanation: “By the way” adds a new topic.
  definition: used to add something new

- natural: sooner or later
  distractors: [sooner or latter, soon or later]
  patternId: fixedExpression
  explanation: The phrase is “sooner or later”.
  definition: at some time in the future

- natural: as soon as possible
  distractors: [as soon than possible, so soon like possible]
  patternId: fixedExpression
  explanation: The phrase is “as soon as possible”.
  definition: at the earliest time

- natural: pros and cons
  distractors: [pros and contras, pros and againsts]
  patternId: fixedExpression
  explanation: The pair is “pros and cons”.
  definition: advantages and disadvantages

- natural: point of view
  distractors: [point of sight, point of viewing]
  patternId: fixedExpression
  explanation: An opinion is a “point of view”.
  definition: a way of seeing a subject

- natural: cost of living
  distractors: [cost of live, price of alive]
  patternId: fixedExpression
  explanation: The phrase is “cost of living”.
  definition: the money needed for basic things

- natural: in charge of
  distractors: [on charge of, at charge of]
  patternId: fixedExpression
  explanation: You are “in charge of” something.
  definition: responsible for

- natural: in favour of
  distractors: [on favour of, at favour of]
  patternId: fixedExpression
  explanation: You are “in favour of” an idea.
  definition: supporting

- natural: in spite of
  distractors: [despite of, in despite]
  patternId: linkingWord
  explanation: It is “in spite of”, or “despite” alone.
  definition: without being stopped by

- natural: instead of
  distractors: [instead to, instead from]
  patternId: linkingWord
  explanation: “Instead” goes with “of”.
  definition: in place of

- natural: because of
  distractors: [because from, for cause of]
  patternId: linkingWord
  explanation: A noun follows “because of”.
  definition: as a result of

- natural: according to
  distractors: [according with, according of]
  patternId: linkingWord
  explanation: A source follows “according to”.
  definition: as said by

- natural: under pressure
  distractors: [below pressure, beneath pressure]
  patternId: fixedExpression
  explanation: You work “under” pressure.
  definition: in a stressful situation

- natural: behind schedule
  distractors: [back of schedule, after of schedule]
  patternId: fixedExpression
  explanation: Late work is “behind schedule”.
  definition: later than planned

- natural: ahead of schedule
  distractors: [ahead from schedule, in front of schedule]
  patternId: fixedExpression
  explanation: Early work is “ahead of schedule”.
  definition: earlier than planned

- natural: by heart
  distractors: [by the heart, of heart]
  patternId: fixedExpression
  explanation: You learn something “by heart”.
  definition: from memory

- natural: most people
  distractors: [most of people, the most of people]
  patternId: quantifier
  explanation: For people in general, say “most people”, with no “of”.
  definition: the majority of people

- natural: many people
  distractors: [much people, many of people]
  patternId: quantifier
  explanation: “People” is plural, so it takes “many”.
  definition: a large number of people

- natural: a lot of
  distractors: [a lots of, a lot off]
  patternId: quantifier
  explanation: Say “a lot of” or “lots of”.
  definition: many or much

- natural: each other
  distractors: [each others, each another]
  patternId: pronoun
  explanation: “Each other” never changes.
  definition: used when two people do the same thing

- natural: every day
  distractors: [every days, each days]
  patternId: nounNumber
  explanation: “Every” takes a singular noun.
  definition: daily

- natural: every year
  distractors: [every years, each years]
  patternId: nounNumber
  explanation: “Every” takes a singular noun.
  definition: once a year

- natural: at night
  distractors: [in night, on night]
  patternId: timePreposition
  explanation: It is “at night”, but “in the morning”.
  definition: during the night
