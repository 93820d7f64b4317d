- term: bottom line
  kind: idiom
  partOfSpeech: noun
  definition: the most important fact
  example: The bottom line is that we can’t afford it.
  otherSenses:
    - definition: a company’s final profit or loss
      example: Higher rents will hurt our bottom line.
  register: neutral
  level: B2
  goals: [work]

- term: top line
  kind: jargon
  partOfSpeech: noun
  definition: a company’s total sales
  example: The top line grew by six per cent.
  register: neutral
  level: C1
  goals: [work]

- term: break even
  kind: idiom
  partOfSpeech: verb
  definition: to make neither a profit nor a loss
  example: We expect to break even next year.
  register: neutral
  level: B2
  goals: [work]

- term: in the red
  kind: idiom
  partOfSpeech: adjective
  definition: losing money or in debt
  example: The shop has been in the red since May.
  literalUse:
    cues: [dress, car, shirt, coat, box]
    example: Who is the woman in the red coat?
  register: neutral
  level: B2
  goals: [work]

- term: in the black
  kind: idiom
  partOfSpeech: adjective
  definition: making a profit
  example: We’re finally back in the black.
  literalUse:
    cues: [dress, car, shirt, coat, box]
    example: He is in the black car.
  register: neutral
  level: C1
  goals: [work]

- term: cash flow
  kind: collocation
  partOfSpeech: noun
  definition: the money moving into and out of a business
  example: Late payments hurt our cash flow.
  register: neutral
  level: B2
  goals: [work]

- term: return on investment
  variants: [ROI]
  kind: jargon
  partOfSpeech: noun
  definition: the profit compared with what was spent
  example: The return on investment was excellent.
  register: neutral
  level: B2
  goals: [work]

- term: profit margin
  kind: collocation
  partOfSpeech: noun
  definition: the part of the price that is profit
  example: Profit margins are thin in retail.
  register: neutral
  level: B2
  goals: [work]

- term: burn rate
  kind: jargon
  partOfSpeech: noun
  definition: how fast a company spends its money
  example: We must lower our burn rate.
  register: neutral
  level: C1
  goals: [work]

- term: runway
  kind: jargon
  partOfSpeech: noun
  definition: the time a company has before its money runs out
  example: The startup has a year of runway left.
  register: neutral
  level: C1
  goals: [work]

- term: overheads
  variants: [overhead costs]
  kind: jargon
  partOfSpeech: noun
  definition: regular running costs such as rent
  example: Working from home cut our overheads.
  register: neutral
  level: C1
  goals: [work]

- term: balance sheet
  kind: collocation
  partOfSpeech: noun
  definition: a statement of what a company owns and owes
  example: The firm has a strong balance sheet.
  register: neutral
  level: B2
  goals: [work]

- term: balance the books
  kind: idiom
  partOfSpeech: verb
  definition: to make sure spending is not more than income
  example: We cut travel to balance the books.
  register: neutral
  level: C1
  goals: [work]

- term: cook the books
  kind: idiom
  partOfSpeech: verb
  definition: to change accounts dishonestly
  example: He was fired for cooking the books.
  register: informal
  level: C1
  goals: [work]

- term: crunch the numbers
  variants: [crunch numbers, run the numbers]
  kind: idiom
  partOfSpeech: verb
  definition: to do a lot of calculations
  example: I’ve crunched the numbers and it’s affordable.
  register: informal
  level: B2
  goals: [work]

- term: back-of-the-envelope
  kind: idiom
  partOfSpeech: adjective
  definition: quickly and roughly calculated
  example: It’s only a back-of-the-envelope estimate.
  register: neutral
  level: C1
  goals: [work]

- term: cut costs
  kind: collocation
  partOfSpeech: verb
  definition: to reduce spending
  example: We moved offices to cut costs.
  register: neutral
  level: B1
  goals: [work]

- term: cut back
  variants: [cut back on]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to spend or use less
  example: We’re cutting back on travel.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: cut your losses
  kind: idiom
  partOfSpeech: verb
  definition: to stop before you lose even more
  example: It’s time to cut our losses and close the shop.
  register: neutral
  level: C1
  goals: [work]

- term: tighten your belt
  kind: idiom
  partOfSpeech: verb
  definition: to spend less than before
  example: Every department has to tighten its belt.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: foot the bill
  kind: idiom
  partOfSpeech: verb
  definition: to pay for something expensive
  example: Who’s going to foot the bill?
  register: neutral
  level: C1
  goals: [work, dailyLife]

- term: on a shoestring
  variants: [shoestring budget]
  kind: idiom
  partOfSpeech: adverb
  definition: with very little money
  example: They made the film on a shoestring.
  register: informal
  level: C1
  goals: [work]

- term: over budget
  kind: expression
  partOfSpeech: adjective
  definition: costing more than planned
  example: The project is ten per cent over budget.
  register: neutral
  level: B1
  goals: [work]

- term: tight budget
  kind: collocation
  partOfSpeech: noun
  definition: a very limited amount of money
  example: We’re on a tight budget this year.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: bang for your buck
  variants: [bang for the buck]
  kind: idiom
  partOfSpeech: noun
  definition: value for the money spent
  example: Email gives you the most bang for your buck.
  register: informal
  level: C1
  goals: [work]

- term: value for money
  kind: collocation
  partOfSpeech: noun
  definition: good quality for the price
  example: The basic plan is great value for money.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: cost-effective
  kind: expression
  partOfSpeech: adjective
  definition: giving good results for the money
  example: Trains are more cost-effective than flights.
  register: neutral
  level: B2
  goals: [work, exams]

- term: make a profit
  variants: [turn a profit]
  kind: collocation
  partOfSpeech: verb
  definition: to earn more than you spend
  example: We made a small profit last year.
  register: neutral
  level: B1
  goals: [work]

- term: raise capital
  variants: [raise funds, raise money]
  kind: collocation
  partOfSpeech: verb
  definition: to get money from investors or donors
  example: They raised capital to expand.
  register: neutral
  level: B2
  goals: [work]

- term: pay off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to bring a good result after effort
  example: All that practice paid off.
  otherSenses:
    - definition: to finish paying a debt
      example: We paid off the loan early.
  register: neutral
  level: B2
  goals: [work, study, dailyLife]

- term: write off
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to accept that money or a thing is lost
  example: The bank wrote off the debt.
  register: neutral
  level: C1
  goals: [work]

- term: bail out
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to rescue someone with money
  example: The government bailed out the airline.
  register: neutral
  level: C1
  goals: [work]

- term: go under
  variants: [go bust]
  kind: phrasalVerb
  partOfSpeech: verb
  isIntransitive: true
  definition: to fail as a business
  example: Many small shops went under.
  literalUse:
    cues: [bridge, water, tunnel]
    example: The boat went under the bridge.
  register: neutral
  level: C1
  goals: [work]

- term: go public
  kind: expression
  partOfSpeech: verb
  definition: to start selling shares on a stock market
  example: The company went public in June.
  register: neutral
  level: C1
  goals: [work]

- term: stay afloat
  variants: [keep afloat]
  kind: idiom
  partOfSpeech: verb
  definition: to have just enough money to continue
  example: We took a loan to stay afloat.
  register: neutral
  level: C1
  goals: [work]

- term: bring in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to earn money, or to introduce a person or rule
  example: The new service brings in half our revenue.
  register: neutral
  level: B2
  goals: [work]

- term: set aside
  variants: [put aside]
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to keep time or money for a purpose
  example: We set aside ten per cent for surprises.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: factor in
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to include something in a calculation
  example: Did you factor in shipping?
  register: neutral
  level: C1
  goals: [work]

- term: add up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to make a large total, or to make sense
  example: These figures just don’t add up.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: eat into
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to use up part of something valuable
  example: Fees are eating into our profit.
  register: neutral
  level: C1
  goals: [work]

- term: mark up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to raise a price above cost
  example: Shops mark it up by half.
  register: neutral
  level: C1
  goals: [work]

- term: level off
  variants: [level out]
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to stop rising or falling
  example: Prices levelled off in the autumn.
  register: neutral
  level: B2
  goals: [work, exams]

- term: bottom out
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to reach the lowest point
  example: The market bottomed out in March.
  register: neutral
  level: C1
  goals: [work, exams]

- term: bounce back
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to recover after a bad period
  example: Sales bounced back in the spring.
  register: neutral
  level: B2
  goals: [work, dailyLife]

- term: pick up
  kind: phrasalVerb
  partOfSpeech: verb
  isSeparable: true
  definition: to collect someone or something
  example: I’ll pick you up at eight.
  otherSenses:
    - definition: to improve or increase
      example: Business usually picks up in the autumn.
    - definition: to learn something without formal study
      example: She picked up some Italian on holiday.
  register: neutral
  level: B1
  goals: [work, dailyLife]

- term: shoot up
  kind: phrasalVerb
  partOfSpeech: verb
  definition: to rise very quickly
  example: Energy prices shot up last winter.
  register: neutral
  level: B2
  goals: [work, exams]

- term: go through the roof
  kind: idiom
  partOfSpeech: verb
  definition: to rise to a very high level
  example: Demand has gone through the roof.
  register: informal
  level: C1
  goals: [work]

- term: take a hit
  kind: idiom
  partOfSpeech: verb
  definition: to be badly affected
  example: Profits took a hit last quarter.
  register: informal
  level: C1
  goals: [work]

- term: year on year
  variants: [year over year]
  kind: expression
  partOfSpeech: adverb
  definition: compared with the same time last year
  example: Revenue grew eight per cent year on year.
  register: neutral
  level: C1
  goals: [work]

- term: fiscal year
  variants: [financial year]
  kind: collocation
  partOfSpeech: noun
  definition: the twelve months used for a company’s accounts
  example: Our fiscal year ends in March.
  register: formal
  level: B2
  goals: [work]

- term: economies of scale
  kind: collocation
  partOfSpeech: noun
  definition: savings that come from producing more
  example: Big chains enjoy economies of scale.
  register: formal
  level: C1
  goals: [work, study]

- term: sunk cost
  kind: jargon
  partOfSpeech: noun
  definition: money already spent that cannot be recovered
  example: The licence fee is a sunk cost.
  register: formal
  level: C1
  goals: [work]

- term: supply chain
  kind: collocation
  partOfSpeech: noun
  definition: the steps that bring a product from maker to buyer
  example: The storm disrupted our supply chain.
  register: neutral
  level: B2
  goals: [work]

- term: skin in the game
  kind: idiom
  partOfSpeech: noun
  definition: a personal risk in the result
  example: Founders should have skin in the game.
  register: informal
  level: C1
  goals: [work]

- term: headwind
  kind: jargon
  partOfSpeech: noun
  definition: a condition that makes growth harder
  example: Exporters face strong headwinds from tariffs.
  register: neutral
  level: C1
  goals: [work]

- term: out of pocket
  kind: idiom
  partOfSpeech: adjective
  definition: having paid with your own money; in the US, also unreachable
  example: The trip left me fifty pounds out of pocket.
  register: neutral
  level: C1
  goals: [work]

- term: lion’s share
  kind: idiom
  partOfSpeech: noun
  definition: the largest part
  example: Salaries take the lion’s share of the budget.
  register: neutral
  level: C1
  goals: [work, exams]
